import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow, SCREEN_CONTENT_STYLE, Section } from '@/components';
import { parseNotation, type Pool } from '@/core';
import { useTheme } from '@/theme';

import { HOW_TO_TOPICS } from './topics';

export function HowToGuide({ onSelectExample }: { onSelectExample: (pool: Pool) => void }) {
  const { colors } = useTheme();
  const selectExample = (formula: string) => {
    const result = parseNotation(formula);
    if (result.ok) onSelectExample(result.pool);
  };
  return (
    <ScrollView contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}>
      {HOW_TO_TOPICS.map(({ title, tips, examples }) => (
        <Section key={title} title={title}>
          <View style={styles.tips}>
            {tips.map(({ icon, text }) => (
              <View key={icon} style={styles.tip}>
                <Icon name={icon} color="accent" />
                <AppText style={styles.tipText}>{text}</AppText>
              </View>
            ))}
          </View>
          {examples.map(({ formula, description }) => (
            <ListRow
              key={formula}
              label={formula}
              caption={description}
              aria-label={`${formula}, ${description}. Try`}
              onPress={() => selectExample(formula)}
              style={[styles.example, { borderTopColor: colors.border }]}
              accessory={
                <View style={styles.accessory}>
                  <AppText variant="captionStrong" color="accent">
                    Try
                  </AppText>
                  <Icon name="chevron-forward" size={14} color="accent" />
                </View>
              }
            />
          ))}
        </Section>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  tips: { gap: 12, paddingVertical: 12 },
  tip: { flexDirection: 'row', gap: 12 },
  tipText: { flex: 1 },
  example: { borderTopWidth: 1, borderRadius: 0 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

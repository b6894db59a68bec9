import { StyleSheet, View } from 'react-native';

import { AppText, Section } from '@/components';

export function AboutSection() {
  return (
    <Section title="About">
      <View style={styles.content}>
        <AppText variant="strong">Tumblewick</AppText>
        <AppText variant="caption" color="textSecondary">
          A general-purpose dice utility, not affiliated with any tabletop game brand. It needs no
          account, shows no ads and keeps everything on this device.
        </AppText>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: 4, paddingVertical: 12 } });

import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import type { RollEntry } from '@/core';

import { buildOutcomeView, TEXT_SEPARATOR } from '../logic/outcomeView';

const MAX_EMPHASIZED_LENGTH = 120;

interface OutcomeTextProps {
  entry: RollEntry;
  numberOfLines?: number;
}

/** An entry's outcome, margin, notes and natural 20 or 1 as running text, if it has any. */
export function OutcomeText({ entry, numberOfLines }: OutcomeTextProps) {
  const view = buildOutcomeView(entry);
  if (!view) return null;
  const { headline, icon, color, margin, notes } = view;
  const isProse = headline.length > MAX_EMPHASIZED_LENGTH;
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={19} color={color} />}
      <AppText
        variant={isProse ? 'body' : 'button'}
        color={isProse ? 'textPrimary' : color}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {headline}
        <AppText color="textSecondary">
          {[margin ? ` ${margin}` : '', ...notes].join(TEXT_SEPARATOR)}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  text: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import type { StageRoll } from '@/data';

/** The totals before the current one, newest at the bottom. */
export function PreviousTotals({ rolls }: { rolls: readonly StageRoll[] }) {
  const totals = rolls.map(({ results }) => `${results[0].total}${results.length > 1 ? '…' : ''}`);
  if (totals.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Previous totals: ${totals.join(', ')}`}
      style={styles.column}
    >
      {totals.map((total, index) => (
        <AppText
          key={index}
          variant={index === 0 ? 'captionStrong' : 'small'}
          color="textSecondary"
          maxFontSizeMultiplier={1}
        >
          {total}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 4,
    right: 16,
    height: 44,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
});

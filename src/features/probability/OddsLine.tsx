import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import type { OutcomeRange, Pool } from '@/core';
import { MAX_STAGE_FONT_SCALE } from '@/theme';

import { formatOddsLine } from './formatOdds';
import { useDistribution } from './useDistribution';

interface OddsLineProps {
  /** Not empty. */
  pool: Pool;
  /** The result of rolling `pool`, or null before a roll. */
  total: number | null;
  outcomes?: readonly OutcomeRange[];
  /** Suspends all computation, so that an animation keeps the thread. */
  isPaused: boolean;
  onPress: () => void;
}

export function OddsLine({ pool, total, outcomes, isPaused, onPress }: OddsLineProps) {
  const text = formatOddsLine(pool, total, useDistribution(pool, isPaused), outcomes);
  return (
    <Touchable aria-label={`Show odds: ${text}`} onPress={onPress} style={styles.line}>
      <Icon name="stats-chart" size={12} color="accent" />
      <AppText
        variant="label"
        color="accent"
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    borderRadius: 8,
  },
  text: { flexShrink: 1, textAlign: 'right' },
});

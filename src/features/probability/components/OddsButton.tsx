import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import type { RollRequest } from '@/core';
import { useRollOdds } from '@/features/rollOdds';
import { MAX_STAGE_FONT_SCALE } from '@/theme';

import { formatOddsLine } from '../logic/formatOdds';

export interface OddsButtonProps {
  request: RollRequest;
  /** The result of rolling `request`, or null before a roll. */
  total: number | null;
  /** Suspends all computation, so that an animation keeps the thread. */
  isPaused: boolean;
  /** Omits the icon and the uppercase style, and allows a second line. */
  isNarrow?: boolean;
  onPress: () => void;
}

export function OddsButton({ request, total, isPaused, isNarrow, onPress }: OddsButtonProps) {
  const text = formatOddsLine(request, total, useRollOdds(request, isPaused));
  return (
    <Touchable aria-label={`Show odds: ${text}`} onPress={onPress} style={styles.button}>
      {!isNarrow && <Icon name="stats-chart" size={12} color="accent" />}
      <AppText
        numberOfLines={isNarrow ? 2 : 1}
        variant="label"
        color="accent"
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
        style={[styles.text, isNarrow && styles.narrowText]}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the title above, and takes only the height of its text.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: -24,
    paddingTop: 24,
    marginBottom: -6,
    paddingBottom: 6,
    borderRadius: 8,
  },
  text: { flexShrink: 1 },
  narrowText: { lineHeight: 13, letterSpacing: 0, textAlign: 'left', textTransform: 'none' },
});

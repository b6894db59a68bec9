import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import { clampNumber } from '@/core';
import { useActions } from '@/data';
import { estimateTextWidth } from '@/features/results';
import { MAX_STAGE_FONT_SCALE, RADII, TEXT_STYLES, THEME_COLORS } from '@/theme';

import type { ResultAction } from '../hooks/useResultAction';

const ICON_SIZE = 16;
const PADDING = 12;
const MIN_WIDTH = 88;
const MAX_WIDTH_RATIO = 0.42;

const LABEL_COLORS = {
  primary: 'textOnGradient',
  accent: 'accent',
  neutral: 'textPrimary',
} as const;

/**
 * Fits the button in a row of `rowWidth` points. A long label wraps at its spaces, and `isNarrow`
 * is true when its longest word needs the space of the icon and the padding.
 */
export function computeActionLayout(
  { label, unavailableReason }: ResultAction,
  rowWidth: number,
  fontScale: number,
): { width: number; isNarrow: boolean } {
  const computeButtonWidth = (text: string) =>
    estimateTextWidth(text, TEXT_STYLES.captionStrong.fontSize * fontScale) +
    ICON_SIZE +
    6 +
    2 * PADDING;
  const reasonWidth = estimateTextWidth(
    unavailableReason ?? '',
    TEXT_STYLES.small.fontSize * fontScale,
  );
  const preferredWidth = Math.max(computeButtonWidth(label), reasonWidth + 2 * PADDING);
  const maxWidth = rowWidth * MAX_WIDTH_RATIO;
  return {
    width: clampNumber(preferredWidth, MIN_WIDTH, maxWidth),
    isNarrow: label.split(' ').some((word) => computeButtonWidth(word) > maxWidth),
  };
}

interface ResultActionButtonProps {
  action: ResultAction;
  isNarrow: boolean;
}

/** An unavailable action shows its reason, and a tap repeats it in a toast. */
export function ResultActionButton({ action, isNarrow }: ResultActionButtonProps) {
  const { label, icon, unavailableReason, testID, run } = action;
  const { showToast } = useActions();
  const variant = unavailableReason ? 'neutral' : action.variant;
  const surfaceStyle = useSurfaceStyle(variant === 'accent' ? 'surfaceSelected' : 'surfaceRaised');
  const color = unavailableReason ? 'textSecondary' : LABEL_COLORS[variant];
  const canWrap = !unavailableReason && label.includes(' ');
  const textProps = {
    color,
    maxFontSizeMultiplier: MAX_STAGE_FONT_SCALE,
    style: styles.text,
  } as const;
  return (
    <Touchable
      testID={testID}
      onPress={() => (unavailableReason ? showToast(`${label}: ${unavailableReason}`) : run())}
      style={[
        styles.button,
        isNarrow && styles.narrow,
        variant === 'primary' ? styles.primary : surfaceStyle,
      ]}
    >
      <View style={styles.lines}>
        <AppText variant="captionStrong" numberOfLines={canWrap ? 2 : 1} {...textProps}>
          {label}
        </AppText>
        {unavailableReason && (
          <AppText variant="small" numberOfLines={1} {...textProps}>
            {unavailableReason}
          </AppText>
        )}
      </View>
      {!unavailableReason && !isNarrow && <Icon name={icon} size={ICON_SIZE} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: PADDING - 2,
    borderRadius: RADII.pill,
  },
  narrow: { paddingHorizontal: 4 },
  primary: { backgroundColor: THEME_COLORS.dark.accent },
  lines: { flexShrink: 1 },
  text: { textAlign: 'center' },
});

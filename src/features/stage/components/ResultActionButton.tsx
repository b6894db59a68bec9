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

/** Returns the button's width in a row of `rowWidth` points. A longer label wraps. */
export function computeActionWidth(
  { label, unavailableReason }: ResultAction,
  rowWidth: number,
  fontScale: number,
): number {
  const contentWidth = Math.max(
    estimateTextWidth(label, TEXT_STYLES.captionStrong.fontSize * fontScale) + ICON_SIZE + 6,
    estimateTextWidth(unavailableReason ?? '', TEXT_STYLES.small.fontSize * fontScale),
  );
  return clampNumber(contentWidth + 2 * PADDING, MIN_WIDTH, rowWidth * MAX_WIDTH_RATIO);
}

/** An unavailable action shows its reason, and a tap repeats it in a toast. */
export function ResultActionButton({ action }: { action: ResultAction }) {
  const { label, icon, unavailableReason, testID, run } = action;
  const { showToast } = useActions();
  const variant = unavailableReason ? 'neutral' : action.variant;
  const surfaceStyle = useSurfaceStyle(variant === 'accent' ? 'surfaceSelected' : 'surfaceRaised');
  const color = unavailableReason ? 'textSecondary' : LABEL_COLORS[variant];
  const textProps = {
    color,
    maxFontSizeMultiplier: MAX_STAGE_FONT_SCALE,
    style: styles.text,
  } as const;
  return (
    <Touchable
      testID={testID}
      onPress={() => (unavailableReason ? showToast(`${label}: ${unavailableReason}`) : run())}
      style={[styles.button, variant === 'primary' ? styles.primary : surfaceStyle]}
    >
      <View style={styles.lines}>
        <AppText variant="captionStrong" numberOfLines={unavailableReason ? 1 : 2} {...textProps}>
          {label}
        </AppText>
        {unavailableReason && (
          <AppText variant="small" numberOfLines={1} {...textProps}>
            {unavailableReason}
          </AppText>
        )}
      </View>
      {!unavailableReason && <Icon name={icon} size={ICON_SIZE} color={color} />}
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
  primary: { backgroundColor: THEME_COLORS.dark.accent },
  lines: { flexShrink: 1 },
  text: { textAlign: 'center' },
});

import { Platform, StyleSheet, Text, View } from 'react-native';

import { AppText, Touchable } from '@/components';
import { STRIKETHROUGH_DELIMITER } from '@/core';
import type { StageRoll } from '@/data';
import { BreakdownText } from '@/features/results';
import { describeRoll, TEXT_SEPARATOR } from '@/features/results/logic/rollText';
import { FONT_FAMILIES, MAX_STAGE_FONT_SCALE, RADII, TEXT_STYLES, useTheme } from '@/theme';

import { computeSummaryLayout, PREVIOUS_TOTALS_WIDTH, TOTAL_GAP } from '../logic/summaryLayout';

const REGULAR_VARIANTS = { total: 'total', notes: 'strong', breakdown: 'body' } as const;
const COMPACT_VARIANTS = {
  total: 'totalCompact',
  notes: 'captionStrong',
  breakdown: 'caption',
} as const;

interface ResultSummaryProps {
  roll: StageRoll;
  isStale: boolean;
  isCompact: boolean;
  width: number;
  fontScale: number;
  onPress: () => void;
}

/** The total, its notes and the breakdown: one target that opens the values sheet. */
export function ResultSummary({
  roll,
  isStale,
  isCompact,
  width,
  fontScale,
  onPress,
}: ResultSummaryProps) {
  const { colors } = useTheme();
  const variants = isCompact ? COMPACT_VARIANTS : REGULAR_VARIANTS;
  const layout = computeSummaryLayout(roll, {
    isCompact,
    isStale,
    width,
    totalFontSize: TEXT_STYLES[variants.total].fontSize,
    breakdownFontSize: TEXT_STYLES[variants.breakdown].fontSize * fontScale,
  });
  const { isInline, totalFontSize } = layout;

  const notes = layout.notes.length > 0 && (
    <AppText
      variant={layout.hasLongNotes ? COMPACT_VARIANTS.notes : variants.notes}
      maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
      numberOfLines={layout.noteLineCount}
      style={styles.shrinking}
    >
      {layout.notes.map(({ text, color }, index) => (
        <Text key={color} style={{ color: colors[color] }}>
          {index > 0 && (isCompact ? TEXT_SEPARATOR : '\n')}
          {text}
        </Text>
      ))}
    </AppText>
  );
  const breakdown = (
    <AppText
      variant={variants.breakdown}
      color="textSecondary"
      maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
      numberOfLines={layout.breakdownLineCount}
      style={[styles.balancedText, !isInline && styles.centeredText]}
    >
      <BreakdownText testID="roll-breakdown" text={layout.breakdown} />
      {layout.showsLink && (
        <Text style={[styles.link, { color: colors.accent }]}>{'  All\u00A0dice'}</Text>
      )}
    </AppText>
  );

  const spokenBreakdown = layout.breakdown.replaceAll(STRIKETHROUGH_DELIMITER, '');
  const regularRowStyle = {
    height: 64 * fontScale,
    marginLeft: layout.hasLongNotes ? 0 : PREVIOUS_TOTALS_WIDTH,
    marginRight: PREVIOUS_TOTALS_WIDTH,
  };
  return (
    <Touchable
      aria-label={`${describeRoll(roll)}. ${spokenBreakdown}. Show all dice`}
      onPress={onPress}
      style={[styles.summary, isCompact && styles.compactSummary]}
    >
      <View style={[styles.totalRow, !isCompact && regularRowStyle]}>
        <AppText
          testID="roll-total"
          variant={variants.total}
          style={[
            styles.centeredText,
            roll.results.length > 1 && styles.shrinking,
            { fontSize: totalFontSize, lineHeight: totalFontSize * 1.1 },
          ]}
        >
          {layout.totalText}
        </AppText>
        {isInline ? (
          <View style={styles.inlineDetails}>
            {notes}
            {breakdown}
          </View>
        ) : (
          notes
        )}
      </View>
      {!isInline && breakdown}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', borderRadius: RADII.small },
  compactSummary: { marginRight: PREVIOUS_TOTALS_WIDTH },
  totalRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: TOTAL_GAP,
  },
  shrinking: { flexShrink: 1 },
  inlineDetails: { flex: 1 },
  balancedText: Platform.select<object>({ web: { textWrap: 'balance' }, default: {} }),
  centeredText: { textAlign: 'center' },
  link: { fontFamily: FONT_FAMILIES.bold },
});

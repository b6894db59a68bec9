import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components';
import { clampNumber, STRIKETHROUGH_DELIMITER } from '@/core';
import type { StageRoll } from '@/data';
import { BreakdownText } from '@/features/results';
import {
  describeRoll,
  fitBreakdown,
  listTotalNotes,
  TEXT_SEPARATOR,
} from '@/features/results/logic/rollText';
import { RADII, TEXT_STYLES, type TextVariant } from '@/theme';

/** The stage is pinned, so its text follows the system text size only this far. */
export const MAX_STAGE_FONT_SCALE = 1.3;

/** Mean advance per character of a breakdown, in em, with an allowance for line wrapping. */
const CHARACTER_WIDTH_EM = 0.52;
const DIGIT_WIDTH_EM = 0.66;
const MIN_TOTAL_FONT_SIZE = 13;

interface ResultSummaryProps {
  roll: StageRoll;
  isStale: boolean;
  isCompact: boolean;
  /** The width available to the summary, in points. */
  width: number;
  /** The width at the top right that the previous totals cover. */
  reservedWidth: number;
  fontScale: number;
  onPress: () => void;
}

function getFontSize(variant: TextVariant): number {
  return TEXT_STYLES[variant].fontSize;
}

/** The total, its notes and the breakdown: one target that opens the values sheet. */
export function ResultSummary({
  roll,
  isStale,
  isCompact,
  width,
  reservedWidth,
  fontScale,
  onPress,
}: ResultSummaryProps) {
  const isRepeat = roll.results.length > 1;
  const isInline = isCompact && !isRepeat;
  const totalVariant = isCompact ? 'totalCompact' : 'total';
  const noteVariant = isCompact ? 'captionStrong' : 'strong';
  const breakdownVariant = isCompact ? 'caption' : 'body';

  const totalText = roll.results.map(({ total }) => total).join(TEXT_SEPARATOR);
  const totalsWidth = width - reservedWidth * (isCompact ? 1 : 2);
  const repeatFontSize = clampNumber(
    totalsWidth / (totalText.length * CHARACTER_WIDTH_EM),
    MIN_TOTAL_FONT_SIZE,
    getFontSize(totalVariant) * 0.7,
  );

  const notes = listTotalNotes(roll);
  if (isStale) notes.push({ text: 'Last roll', color: 'textSecondary' });
  const inlineTotalWidth = totalText.length * DIGIT_WIDTH_EM * getFontSize(totalVariant) + GAP;
  const breakdownWidth = isCompact ? totalsWidth - (isInline ? inlineTotalWidth : 0) : width;
  const lineLength =
    breakdownWidth / (getFontSize(breakdownVariant) * fontScale * CHARACTER_WIDTH_EM);
  // Inline, notes and breakdown share three lines.
  const hasLongNotes = notes.map((note) => note.text).join(TEXT_SEPARATOR).length > lineLength;
  const breakdownLineCount = isCompact && (isRepeat || hasLongNotes) ? 1 : 2;
  const breakdown = fitBreakdown(roll, lineLength * breakdownLineCount);

  const totalElement = (
    <AppText
      testID="roll-total"
      variant={totalVariant}
      numberOfLines={isCompact ? 2 : 4}
      style={
        isRepeat && [styles.totals, { fontSize: repeatFontSize, lineHeight: repeatFontSize * 1.2 }]
      }
    >
      {totalText}
    </AppText>
  );
  const notesElement = notes.length > 0 && (
    <AppText
      variant={noteVariant}
      maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
      numberOfLines={isCompact ? 3 - breakdownLineCount : 3}
      style={styles.notes}
    >
      {notes.map(({ text, color }, index) => (
        <AppText
          key={color}
          variant={noteVariant}
          color={color}
          maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
        >
          {index > 0 && (isCompact ? TEXT_SEPARATOR : '\n')}
          {text}
        </AppText>
      ))}
    </AppText>
  );
  const breakdownElement = (
    <BreakdownText
      testID="roll-breakdown"
      text={breakdown}
      variant={breakdownVariant}
      maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
      numberOfLines={breakdownLineCount}
      style={!isInline && styles.centeredText}
    />
  );

  const spokenBreakdown = breakdown.replaceAll(STRIKETHROUGH_DELIMITER, '');
  return (
    <Touchable
      aria-label={`${describeRoll(roll)}. ${spokenBreakdown}. Show all dice`}
      onPress={onPress}
      style={[styles.summary, isCompact && { marginRight: reservedWidth }]}
    >
      <View
        style={[
          styles.totalRow,
          !isCompact && { height: 64 * fontScale, marginHorizontal: reservedWidth },
        ]}
      >
        {totalElement}
        {isInline ? (
          <View style={styles.inlineDetails}>
            {notesElement}
            {breakdownElement}
          </View>
        ) : (
          notesElement
        )}
      </View>
      {!isInline && breakdownElement}
    </Touchable>
  );
}

const GAP = 10;

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', borderRadius: RADII.small },
  totalRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP },
  totals: { flexShrink: 1, textAlign: 'center' },
  notes: { flexShrink: 1 },
  inlineDetails: { flex: 1 },
  centeredText: { textAlign: 'center' },
});

/** Fits a result into the fixed-height result area by estimating text widths. */
import { clampNumber, formatBreakdown } from '@/core';
import type { StageRoll } from '@/data';
import {
  fitBreakdown,
  listTotalNotes,
  TEXT_SEPARATOR,
  type ResultNote,
} from '@/features/results/logic/rollText';

export const PREVIOUS_TOTALS_WIDTH = 36;
export const TOTAL_GAP = 8;

/** Mean advance per character of a breakdown, in em, with an allowance for line wrapping. */
const CHARACTER_WIDTH_EM = 0.5;
const DIGIT_WIDTH_EM = 0.66;
/** The space that the "All dice" link takes after a shortened breakdown, in characters. */
const LINK_LENGTH = 10;
const MIN_SINGLE_LINE_FONT_SIZE = 15;

export interface SummaryConstraints {
  isCompact: boolean;
  isStale: boolean;
  width: number;
  totalFontSize: number;
  /** Includes the system text scale. */
  breakdownFontSize: number;
}

export interface SummaryLayout {
  /** The breakdown is beside the total instead of under it. */
  isInline: boolean;
  totalText: string;
  totalFontSize: number;
  notes: readonly ResultNote[];
  /** The notes need small type and the full width beside the total. */
  hasLongNotes: boolean;
  noteLineCount: number;
  breakdown: string;
  breakdownLineCount: number;
  showsLink: boolean;
}

/** Fits the totals of a repeat on one line while they stay legible, and else on up to three. */
function fitRepeatFontSize(text: string, width: number, height: number): number {
  const sizes = [1, 2, 3].map((lineCount) => {
    const lineLength = text.length / lineCount + (lineCount > 1 ? 2 : 0);
    return Math.min(width / (lineLength * CHARACTER_WIDTH_EM), height / lineCount / 1.1);
  });
  return clampNumber(sizes[0] >= MIN_SINGLE_LINE_FONT_SIZE ? sizes[0] : Math.max(...sizes), 11, 44);
}

export function computeSummaryLayout(
  roll: StageRoll,
  { isCompact, isStale, width, totalFontSize, breakdownFontSize }: SummaryConstraints,
): SummaryLayout {
  const isRepeat = roll.results.length > 1;
  const isInline = isCompact && !isRepeat;
  const totalText = roll.results.map(({ total }) => total).join(TEXT_SEPARATOR);
  const notes = listTotalNotes(roll);
  if (isStale) notes.push({ text: 'Last roll', color: 'textSecondary' });
  const notesLength = notes.map((note) => note.text).join(TEXT_SEPARATOR).length;
  const characterWidth = breakdownFontSize * CHARACTER_WIDTH_EM;

  const rowWidth = width - PREVIOUS_TOTALS_WIDTH * (isCompact ? 1 : 2);
  const inlineWidth = isInline ? totalText.length * DIGIT_WIDTH_EM * totalFontSize + TOTAL_GAP : 0;
  const lineLength = (isCompact ? rowWidth - inlineWidth : width) / characterWidth;
  const hasLongNotes = notesLength > lineLength;
  // In the compact layout the notes and the breakdown share three lines.
  let lineCapacity = isCompact && (isRepeat || hasLongNotes) ? 1 : 2;
  const needsThirdLine =
    isInline &&
    notes.length === 0 &&
    fitBreakdown(roll, lineLength * lineCapacity) === fitBreakdown(roll, 0);
  if (needsThirdLine) lineCapacity = 2.5;
  const breakdownLineCount = Math.ceil(lineCapacity);
  const maxLength = lineLength * lineCapacity;
  const showsLink = !isInline && fitBreakdown(roll, maxLength) !== formatBreakdown(roll.results[0]);

  return {
    isInline,
    totalText,
    totalFontSize: isRepeat
      ? fitRepeatFontSize(totalText, rowWidth - notesLength * characterWidth, isCompact ? 36 : 64)
      : totalFontSize,
    notes,
    hasLongNotes,
    noteLineCount: isCompact ? 3 - breakdownLineCount : 3 + Number(hasLongNotes),
    breakdown: fitBreakdown(roll, maxLength - (showsLink ? LINK_LENGTH : 0)),
    breakdownLineCount,
    showsLink,
  };
}

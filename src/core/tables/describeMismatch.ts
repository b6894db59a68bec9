import { formatOutcomeBounds } from '../presets/formatOutcome';
import type { TotalBounds } from '../probability/types';
import { formatList } from '../text';
import { describeRow, type Evaluation } from './evaluateCandidate';

const MAX_LISTED_RANGE_COUNT = 4;

/** Lists `sortedRanges`, of which consecutive ones merge: `1 and 13–100`. */
export function formatRanges(sortedRanges: readonly TotalBounds[]): string {
  const mergedRanges: TotalBounds[] = [];
  for (const { min, max } of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (min !== null && lastRange?.max === min - 1) lastRange.max = max;
    else mergedRanges.push({ min, max });
  }
  return formatList(mergedRanges.map(formatOutcomeBounds), MAX_LISTED_RANGE_COUNT);
}

/** Names a skipped line at the first gap, or else the lines on either side of it. */
function locateFirstGap({ candidate, ranges, gaps }: Evaluation): string {
  const upperIndex = ranges.findIndex(({ min }) => min !== null && min > gaps[0].max);
  const upperRow = upperIndex < 0 ? undefined : ranges[upperIndex].entry.row;
  const lowerRow =
    upperIndex === 0 ? undefined : ranges.at(upperRow ? upperIndex - 1 : -1)?.entry.row;
  if (!lowerRow) return `The table starts at line ${describeRow(ranges[0].entry.row)}.`;
  const skippedRow = candidate.skippedRows.find(
    ({ lineNumber }) =>
      lineNumber > lowerRow.lineNumber && lineNumber < (upperRow?.lineNumber ?? Infinity),
  );
  if (skippedRow) return `Line ${describeRow(skippedRow)} has no total.`;
  if (!upperRow) return `The table ends at line ${describeRow(lowerRow)}.`;
  if (upperRow === lowerRow) return `Look at line ${describeRow(lowerRow)}.`;
  return `Look between lines ${describeRow(lowerRow)} and ${describeRow(upperRow)}.`;
}

/** Tells the user which totals and lines keep a valid candidate from matching the formula. */
export function describeMismatch(evaluation: Evaluation): string | null {
  const { gaps, unreachableRanges } = evaluation;
  if (gaps.length > 0) return `No outcome for ${formatRanges(gaps)}. ${locateFirstGap(evaluation)}`;
  if (unreachableRanges.length === 0) return null;
  return `The formula can't roll ${formatRanges(unreachableRanges)}. Look at line ${describeRow(unreachableRanges[0].entry.row)}.`;
}

import {
  computeOutcomeCoverage,
  formatCount,
  formatList,
  formatOutcomeBounds,
  type OutcomeRange,
  type OutcomeTableResult,
  type TotalBounds,
  type TotalRange,
} from '@/core';

const MAX_LISTED_RANGE_COUNT = 4;

function formatRanges(ranges: readonly TotalBounds[]): string {
  return formatList(ranges.map(formatOutcomeBounds), MAX_LISTED_RANGE_COUNT);
}

function listCoverageNotices(outcomes: readonly OutcomeRange[], totalRange: TotalRange): string[] {
  const { gaps, unreachableOutcomes } = computeOutcomeCoverage(outcomes, totalRange);
  const notices: string[] = [];
  // A single outcome is a target number, whose gaps are intentional.
  if (gaps.length > 0 && outcomes.length > 1) {
    notices.push(`${formatRanges(gaps)} ${gaps.length === 1 ? 'has' : 'have'} no outcome.`);
  }
  if (unreachableOutcomes.length > 0) {
    notices.push(`${formatRanges(unreachableOutcomes)} can't be rolled.`);
  }
  return notices;
}

/** Returns the hint of the outcomes field. `totalRange` is null while the formula is invalid. */
export function describeOutcomeTable(
  table: OutcomeTableResult,
  totalRange: TotalRange | null,
): string {
  if (!table.ok) return table.message;
  const { outcomes, headerLines, isAutoNumbered } = table;
  if (outcomes.length === 0) {
    return 'One per line: a total or a range, then what it means. You can paste a whole table or a plain list.';
  }
  const numbering = isAutoNumbered ? `, numbered from ${formatOutcomeBounds(outcomes[0])}` : '';
  return [
    `${formatCount(outcomes.length, 'outcome')}${numbering}.`,
    ...(totalRange ? listCoverageNotices(outcomes, totalRange) : []),
    ...headerLines.map((line) => `Heading skipped: “${line}”.`),
  ].join(' ');
}

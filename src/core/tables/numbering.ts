/** Tells the totals of a table from the numbers in the items of a list. */
import type { TotalRange } from '../probability/types';
import { startsInLowerCase } from './cleanLabel';
import type { Evaluation } from './evaluateCandidate';
import { computeAdjacentFraction } from './rangeSyntax';
import type { Candidate } from './types';

export interface SelectionContext {
  /** The totals of the formula, if there is one. */
  runs: readonly TotalRange[] | undefined;
  rowCount: number;
}

export function computeEntryAdjacency({ entries }: Candidate): number {
  return computeAdjacentFraction(entries.map(({ range }) => range));
}

/** True for `1 goblin`, `2 wolves`, `3 rats`, in which each number agrees with its noun. */
function hasCountedNouns({ entries }: Candidate): boolean {
  return entries.every(({ range, label }) => {
    const isPlural = /^(?:\S+ ){0,2}\S*(?:[^s\s]s|men)\b/.test(label.slice(0, 60));
    return startsInLowerCase(label) && isPlural === (range.min !== 1);
  });
}

function hasLowerCaseLabels({ entries }: Candidate): boolean {
  return entries.every(({ label }) => startsInLowerCase(label));
}

function endsWithNumber({ entries }: Candidate): boolean {
  return entries.every(({ row, label }) => row.cells.length === 1 && row.text.startsWith(label));
}

/** False when bare numbers read better as counts or bonuses: `2 goblins`, `+1 sword`. */
function areBareNumbersTotals(
  evaluation: Evaluation,
  { runs, rowCount }: SelectionContext,
): boolean {
  const { candidate, fit, ranges, unreachableRanges } = evaluation;
  const { entries } = candidate;
  if (entries.every(({ label }) => label === '') || entries.every(({ range }) => range.hasPlusSign))
    return false;
  const adjacency = computeEntryAdjacency(candidate);
  const isOnMostRows = entries.length > rowCount / 2;
  const isLowerCase = hasLowerCaseLabels(candidate);
  if (adjacency < 1 && isLowerCase && (fit === 'exact' || hasCountedNouns(candidate))) return false;
  if (adjacency >= 0.5)
    return isOnMostRows || !isLowerCase || (runs !== undefined && fit === 'exact');
  const isAscending = ranges.every(({ entry }, index) => entry === entries[index]);
  const hasDeliberateGaps = isAscending && fit === 'gaps' && unreachableRanges.length === 0;
  if (isLowerCase) return isOnMostRows && hasDeliberateGaps && runs !== undefined;
  return isOnMostRows && (hasDeliberateGaps || computeAdjacentFraction(ranges) >= 0.3);
}

/** False when the numbers that a layout found are too few or too scattered to be a table's totals. */
export function isNumbering(evaluation: Evaluation, context: SelectionContext): boolean {
  const { candidate, fit, ranges } = evaluation;
  const entryCount = candidate.entries.length;
  if (entryCount === 1) {
    if (candidate.hasBareNumbers && endsWithNumber(candidate)) return false;
    const isOpen = ranges[0].min === null || ranges[0].max === null;
    return context.rowCount <= (isOpen ? 2 : 1);
  }
  // Markdown lets every item of a list have the number 1.
  if (ranges.every(({ min, max }) => min === 1 && max === 1)) return false;
  if (candidate.hasBareNumbers) return areBareNumbersTotals(evaluation, context);
  const isSequence = computeEntryAdjacency(candidate) >= 0.5;
  return entryCount >= context.rowCount / 2 || (isSequence && (fit !== 'gaps' || entryCount > 2));
}

/** True when the text that `evaluation` reads as ranges could also be a list of numbered things. */
export function mayBeList(
  { candidate, fit, ranges }: Evaluation,
  { runs, rowCount }: SelectionContext,
): boolean {
  const { entries, hasBareNumbers, needsConfirmation } = candidate;
  const adjacency = computeEntryAdjacency(candidate);
  if (needsConfirmation && new Set(entries.map(({ row }) => row)).size <= rowCount / 2) return true;
  if (!hasBareNumbers) return adjacency < 0.5 && (fit === 'gaps' || fit === 'invalid');
  const startsAtLowestTotal =
    (ranges[0].min ?? 0) <= 1 || (runs ? fit !== 'gaps' : !hasLowerCaseLabels(candidate));
  return (
    adjacency < 1 || !startsAtLowestTotal || hasCountedNouns(candidate) || endsWithNumber(candidate)
  );
}

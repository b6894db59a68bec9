import { formatOutcomeBounds, quoteExcerpt } from '../presets/formatOutcome';
import { MAX_OUTCOME_COUNT, OUTCOME_LIMIT_MESSAGE } from '../presets/limits';
import {
  findBoundsError,
  findOutcomeError,
  findOverlap,
  sortByMinimum,
} from '../presets/presetValidation';
import type { TotalBounds, TotalRange } from '../probability/types';
import { cleanLabel } from './cleanLabel';
import { computeCoverage } from './coverage';
import { findTitle } from './findTitle';
import { inferFormula, listAlternativeFormulas } from './inferFormula';
import type { Candidate, Entry, Row, TableReading } from './types';

export interface EntryRange extends TotalBounds {
  entry: Entry;
}

/** How the ranges of a candidate relate to the totals, from best to worst. */
export const FITS = ['exact', 'surplus', 'gaps', 'invalid'] as const;

export interface Evaluation {
  candidate: Candidate;
  fit: (typeof FITS)[number];
  /** In ascending order. */
  ranges: EntryRange[];
  gaps: TotalRange[];
  unreachableRanges: EntryRange[];
  /** The message for the user, when `fit` is `invalid`. */
  error?: string;
}

/** The text field shows no line numbers, so a message also quotes the start of the line. */
export function describeRow({ lineNumber, text }: Row): string {
  return `${lineNumber} (${quoteExcerpt(text)})`;
}

/** Returns the total that 0 stands for: the highest face of a D10, D100 or D1000, or 0 itself. */
function resolveZero(entries: readonly Entry[], runs: readonly TotalRange[] | undefined): number {
  const zeroIndex = entries.findIndex(({ range }) => range.min === 0 && range.max !== null);
  if (zeroIndex < 0 || (runs && runs[0].min <= 0)) return 0;
  const maxBound = Math.max(...entries.map(({ range }) => range.max ?? Infinity));
  const isLast = zeroIndex === entries.length - 1 && entries[0].range.min === 1;
  const value =
    entries[zeroIndex].range.zeroValue ?? (isLast ? maxBound + 1 : (runs?.at(-1)?.max ?? 0));
  return [10, 100, 1000].includes(value) && maxBound < value ? value : 0;
}

function listEntryRanges(
  entries: readonly Entry[],
  runs: readonly TotalRange[] | undefined,
): EntryRange[] {
  const zeroValue = resolveZero(entries, runs);
  const ranges: EntryRange[] = [];
  for (const entry of entries) {
    const { min, max, totals } = entry.range;
    if (totals) {
      ranges.push(...totals.map((total) => ({ min: total, max: total, entry })));
    } else if (min === 0 && zeroValue > 0) {
      // `00-09` wraps around: it covers 100, and 1 to 9.
      ranges.push({ min: zeroValue, max: zeroValue, entry });
      if (max !== 0) ranges.push({ min: 1, max, entry });
    } else {
      ranges.push({ min, max, entry });
    }
  }
  return sortByMinimum(ranges);
}

function findRangesError(ranges: readonly EntryRange[]): string | null {
  if (ranges.length > MAX_OUTCOME_COUNT) return OUTCOME_LIMIT_MESSAGE;
  for (const range of ranges) {
    const error = findBoundsError(range);
    if (error) return `Line ${describeRow(range.entry.row)}: ${error}`;
  }
  const overlap = findOverlap(ranges);
  if (!overlap) return null;
  const [lower, upper] = overlap;
  const max = Math.min(lower.max ?? Infinity, upper.max ?? Infinity);
  const sharedTotals = formatOutcomeBounds({ min: upper.min, max: max === Infinity ? null : max });
  const isRestart = lower === ranges[0] && lower.min === upper.min && ranges.length > 3;
  const advice = isRestart ? ' If a second table starts there, save it as its own roll.' : '';
  return `Lines ${describeRow(lower.entry.row)} and ${describeRow(upper.entry.row)} overlap at ${sharedTotals}.${advice}`;
}

function listHeadingRows({ entries, skippedRows }: Candidate): Row[] {
  return skippedRows.filter(({ lineNumber }) => lineNumber <= entries[0].row.lineNumber);
}

function inferCandidateFormula(candidate: Candidate, ranges: readonly EntryRange[]) {
  return inferFormula(
    ranges,
    listHeadingRows(candidate).map(({ text }) => text),
  );
}

/** True when the heading offers several formulas, as in `d6 or d8`, and one has the totals `runs`. */
export function matchesHeadingFormula(
  { candidate, ranges }: Evaluation,
  runs: readonly TotalRange[] = [],
): boolean {
  const formatRuns = (totalRuns: readonly TotalRange[]) =>
    totalRuns.map(formatOutcomeBounds).join();
  return listAlternativeFormulas(ranges, listHeadingRows(candidate).at(-1)?.text).some(
    (alternative) => formatRuns(alternative.runs) === formatRuns(runs),
  );
}

/** Compares `candidate` with the totals in `runs`, or without them, with its own inferred formula. */
export function evaluateCandidate(
  candidate: Candidate,
  runs: readonly TotalRange[] | undefined,
): Evaluation {
  const ranges = listEntryRanges(candidate.entries, runs);
  const error = findRangesError(ranges);
  if (error) return { candidate, ranges, error, fit: 'invalid', gaps: [], unreachableRanges: [] };
  const totalRuns = runs ?? inferCandidateFormula(candidate, ranges)?.runs;
  const coverage = totalRuns
    ? computeCoverage(ranges, totalRuns)
    : { gaps: [], unreachableRanges: [] };
  const exceedsTotals = (ranges.at(-1)?.max ?? -Infinity) > (totalRuns?.at(-1)?.max ?? Infinity);
  const hasSurplus = runs && (coverage.unreachableRanges.length > 0 || exceedsTotals);
  const fit = coverage.gaps.length > 0 ? 'gaps' : hasSurplus ? 'surplus' : 'exact';
  return { candidate, ranges, fit, ...coverage };
}

/** Cleans and validates the labels, which is the costly part of reading a long table. */
export function buildReading(evaluation: Evaluation): TableReading | { error: string } {
  const { candidate, ranges, gaps, unreachableRanges, error } = evaluation;
  if (error) return { error };
  const outcomes = ranges.map(({ min, max, entry }) => ({
    min,
    max,
    label: cleanLabel(entry.label),
  }));
  const invalidIndex = outcomes.findIndex(findOutcomeError);
  if (invalidIndex >= 0) {
    return {
      error: `Line ${describeRow(ranges[invalidIndex].entry.row)}: ${findOutcomeError(outcomes[invalidIndex])}`,
    };
  }
  const unreachableSet = new Set(unreachableRanges);
  return {
    key: [candidate.layoutName, unreachableRanges.length, ...gaps.map(formatOutcomeBounds)].join(
      '/',
    ),
    layoutName: candidate.layoutName,
    outcomes,
    formula: inferCandidateFormula(candidate, ranges)?.formula ?? null,
    title: findTitle(listHeadingRows(candidate)),
    gaps,
    unreachableOutcomes: outcomes.filter((_, index) => unreachableSet.has(ranges[index])),
    skippedLines: candidate.skippedRows.map(({ text }) => text),
  };
}

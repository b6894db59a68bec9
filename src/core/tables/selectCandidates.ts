import type { TotalRange } from '../probability/types';
import { startsInLowerCase } from './cleanLabel';
import { evaluateCandidate, FITS, type Evaluation } from './evaluateCandidate';
import { renumberEntries } from './layouts/list';
import { computeAdjacentFraction, isSingleTotal } from './rangeSyntax';
import type { Candidate } from './types';

interface CandidateSelection {
  /** Best first, and never empty. */
  evaluations: Evaluation[];
  /** False when the user must pick or confirm one of `evaluations`. */
  isCertain: boolean;
}

interface SelectionContext {
  /** The totals of the formula, if there is one. */
  runs: readonly TotalRange[] | undefined;
  rowCount: number;
}

const MAX_CHOICE_COUNT = 6;

function countEntries({ candidate }: Evaluation): number {
  return candidate.entries.length;
}

function computeEntryAdjacency({ entries }: Candidate): number {
  return computeAdjacentFraction(entries.map(({ range }) => range));
}

function countUnlabelledEntries({ candidate }: Evaluation): number {
  return candidate.entries.filter(({ label }) => label.trim() === '').length;
}

/** Among equal fits, the layout that explains more numbers as ranges is the likelier. */
function compareEvaluations(left: Evaluation, right: Evaluation): number {
  return (
    FITS.indexOf(left.fit) - FITS.indexOf(right.fit) ||
    countEntries(right) - countEntries(left) ||
    countUnlabelledEntries(left) - countUnlabelledEntries(right) ||
    (left.candidate.penalty ?? 0) - (right.candidate.penalty ?? 0)
  );
}

function rankCandidates(
  candidates: readonly Candidate[],
  { runs }: SelectionContext,
): Evaluation[] {
  const evaluations = candidates.map((candidate) => evaluateCandidate(candidate, runs));
  const sequences = evaluations.filter(({ candidate }) => computeEntryAdjacency(candidate) >= 0.5);
  const maxEntryCount = Math.max(0, ...sequences.map(countEntries));
  // A layout that fits a part of the text must not hide a mistake in one that explains all of it.
  return evaluations
    .filter(
      (evaluation) =>
        countEntries(evaluation) > 0.6 * maxEntryCount ||
        (evaluation.fit === 'exact' && (runs ?? evaluation.candidate.hasAlternatives)),
    )
    .sort(compareEvaluations);
}

/** True for `1 goblin`, `2 wolves`, `3 rats`, in which each number agrees with its noun. */
function hasCountedNouns({ entries }: Candidate): boolean {
  return entries.every(({ range, label }) => {
    const isPlural = /^(?:\S+ ){0,2}\S*(?:[^s\s]s|men)\b/.test(label.slice(0, 60));
    return startsInLowerCase(label) && isPlural === (range.min !== 1);
  });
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
  const hasLowerCaseLabels = entries.every(({ label }) => startsInLowerCase(label));
  if (adjacency < 1 && hasLowerCaseLabels && (fit === 'exact' || hasCountedNouns(candidate)))
    return false;
  if (adjacency >= 0.5)
    return isOnMostRows || !hasLowerCaseLabels || (runs !== undefined && fit === 'exact');
  const isAscending = ranges.every(({ entry }, index) => entry === entries[index]);
  const hasDeliberateGaps = isAscending && fit === 'gaps' && unreachableRanges.length === 0;
  if (hasLowerCaseLabels) return isOnMostRows && hasDeliberateGaps && runs !== undefined;
  return isOnMostRows && (hasDeliberateGaps || computeAdjacentFraction(ranges) >= 0.3);
}

/** False when the numbers that a layout found are too few or too scattered to be a table's totals. */
function isNumbering(evaluation: Evaluation, context: SelectionContext): boolean {
  const { candidate, fit, ranges } = evaluation;
  const entryCount = countEntries(evaluation);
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

/** True when ranges that cover the totals can be accepted without a question. */
function isConclusive({ candidate, fit, unreachableRanges, ranges }: Evaluation): boolean {
  if (candidate.needsConfirmation || candidate.hasAlternatives) return false;
  // Surplus rows with one total each are a list that was numbered for another formula.
  if (fit === 'surplus') return unreachableRanges.length === 0 || !ranges.every(isSingleTotal);
  return fit === 'exact';
}

function listRenumberings(
  { candidate, fit, ranges }: Evaluation,
  { runs }: SelectionContext,
): Evaluation[] {
  if (!runs || fit === 'exact' || fit === 'invalid') return [];
  const widths = new Set(ranges.map(({ min, max }) => (max ?? Infinity) - (min ?? -Infinity)));
  if (widths.size > 1 || widths.has(Infinity) || computeAdjacentFraction(ranges) < 1) return [];
  const sortedCandidate = { ...candidate, entries: ranges.map(({ entry }) => entry) };
  return renumberEntries(sortedCandidate, runs).map((renumbered) =>
    evaluateCandidate(renumbered, runs),
  );
}

/** True when `evaluation` is worth offering beside `best`, which needs the user's choice. */
function isRival(evaluation: Evaluation, best: Evaluation): boolean {
  if (evaluation.fit === 'gaps' && evaluation.candidate.hasAlternatives) return true;
  return evaluation.fit === best.fit && (best.fit !== 'gaps' || countEntries(evaluation) === 1);
}

/** Keeps the first of the evaluations that give the same rows the same ranges. */
function removeDuplicates(evaluations: readonly Evaluation[]): Evaluation[] {
  const signatures = evaluations.map(({ ranges }) =>
    ranges.map(({ min, max, entry }) => `${min} ${max} ${entry.row.lineNumber}`).join(),
  );
  return evaluations.filter((_, index) => signatures.indexOf(signatures[index]) === index);
}

/**
 * Decides between the layouts with ranges and a plain list. `readLists` is called only when the
 * ranges leave room for doubt.
 */
export function selectCandidates(
  rangeCandidates: readonly Candidate[],
  readLists: () => Candidate[],
  context: SelectionContext,
): CandidateSelection {
  const evaluateLists = () => readLists().map((list) => evaluateCandidate(list, context.runs));
  const ranked = rankCandidates(rangeCandidates, context).filter((evaluation) =>
    isNumbering(evaluation, context),
  );
  const best = ranked.at(0);
  if (!best) {
    const lists = evaluateLists();
    if (isConclusive(lists[0])) return { evaluations: [lists[0]], isCertain: true };
    return { evaluations: [...lists, ...listRenumberings(lists[0], context)], isCertain: false };
  }

  const { candidate } = best;
  const isSingleTarget = ranked.every((evaluation) => countEntries(evaluation) === 1);
  if (isSingleTarget) return { evaluations: [best], isCertain: true };

  const isOrdered = computeEntryAdjacency(candidate) === 1;
  const mayBeList =
    candidate.hasBareNumbers &&
    (!isOrdered || hasCountedNouns(candidate) || endsWithNumber(candidate));
  if (isConclusive(best) && !mayBeList) return { evaluations: [best], isCertain: true };

  const coversTotals = best.fit === 'exact' || best.fit === 'surplus';
  const isSequence = candidate.hasBareNumbers
    ? isOrdered && !mayBeList && best.ranges[0].min === 1
    : computeEntryAdjacency(candidate) >= 0.5;
  const lists =
    isSequence || (coversTotals && !mayBeList)
      ? []
      : evaluateLists().filter(({ fit }) => fit === 'exact');
  const rivals = ranked.filter((evaluation) => evaluation === best || isRival(evaluation, best));
  const evaluations = [
    ...removeDuplicates(rivals).slice(0, MAX_CHOICE_COUNT),
    ...listRenumberings(best, context),
    ...lists,
  ];
  return { evaluations, isCertain: evaluations.length === 1 && isConclusive(best) };
}

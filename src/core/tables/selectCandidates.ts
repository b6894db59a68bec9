import {
  evaluateCandidate,
  FITS,
  matchesHeadingFormula,
  type Evaluation,
} from './evaluateCandidate';
import { renumberEntries } from './layouts/list';
import { computeEntryAdjacency, isNumbering, mayBeList, type SelectionContext } from './numbering';
import { computeAdjacentFraction, isSingleTotal } from './rangeSyntax';
import type { Candidate } from './types';

export interface CandidateSelection {
  /** Best first, and never empty. */
  evaluations: Evaluation[];
  /** False when the user must pick or confirm one of `evaluations`. */
  isCertain: boolean;
}

const MAX_CHOICE_COUNT = 6;

function countEntries({ candidate }: Evaluation): number {
  return candidate.entries.length;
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

/** True when only a candidate with more entries could rank above `evaluation`. */
export function isFlawless(evaluation: Evaluation): boolean {
  const { fit, candidate } = evaluation;
  return fit === 'exact' && !candidate.penalty && countUnlabelledEntries(evaluation) === 0;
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

/** True when ranges that cover the totals can be accepted without a question. */
function isConclusive(evaluation: Evaluation, { runs }: SelectionContext): boolean {
  const { candidate, fit, unreachableRanges, ranges } = evaluation;
  if (candidate.needsConfirmation || candidate.hasAlternatives) return false;
  if (fit === 'surplus' && matchesHeadingFormula(evaluation, runs)) return true;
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
function isAlternative(evaluation: Evaluation, best: Evaluation): boolean {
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
    if (isConclusive(lists[0], context)) return { evaluations: [lists[0]], isCertain: true };
    return { evaluations: [...lists, ...listRenumberings(lists[0], context)], isCertain: false };
  }

  const isSingleTarget = ranked.every((evaluation) => countEntries(evaluation) === 1);
  if (isSingleTarget) return { evaluations: [best], isCertain: true };

  const lists = mayBeList(best, context)
    ? evaluateLists().filter(({ fit }) => fit === 'exact')
    : [];
  if (isConclusive(best, context) && lists.length === 0)
    return { evaluations: [best], isCertain: true };

  const alternatives = ranked.filter(
    (evaluation) => evaluation === best || isAlternative(evaluation, best),
  );
  const evaluations = [
    ...removeDuplicates(alternatives).slice(0, MAX_CHOICE_COUNT),
    ...listRenumberings(best, context),
    ...lists,
  ];
  return { evaluations, isCertain: false };
}

/** Each `find…Error` function returns a message for the user, or null for valid input. */
import { isIntegerInRange } from '../numbers';
import { countCharacters } from '../text';
import { formatOutcome, quoteExcerpt } from './formatOutcome';
import {
  MAX_OUTCOME_BOUND,
  MAX_OUTCOME_COUNT,
  MAX_OUTCOME_LABEL_LENGTH,
  MAX_PRESET_NAME_LENGTH,
  OUTCOME_LIMIT_MESSAGE,
} from './limits';
import type { OutcomeRange } from './types';

type Bounds = Omit<OutcomeRange, 'label'>;

function isValidBound(bound: number | null): boolean {
  return bound === null || isIntegerInRange(bound, -MAX_OUTCOME_BOUND, MAX_OUTCOME_BOUND);
}

function findLengthError(noun: string, text: string, maxLength: number): string | null {
  // Text has no more code points than code units, so short text needs no count.
  const length = text.length > maxLength ? countCharacters(text) : 0;
  if (length <= maxLength) return null;
  return `A ${noun} can have ${maxLength} characters at most; this one has ${length}.`;
}

/** Validates the name of a preset or of a collection. */
export function findNameError(name: string): string | null {
  if (name.trim() === '') return 'Enter a name.';
  return findLengthError('name', name, MAX_PRESET_NAME_LENGTH);
}

export function findBoundsError({ min, max }: Bounds): string | null {
  if (min === null && max === null) return 'A range needs at least one number.';
  if (!isValidBound(min) || !isValidBound(max)) return 'No roll can reach that total.';
  return min !== null && max !== null && min > max
    ? 'Put the lower number of a range first.'
    : null;
}

export function findOutcomeError(outcome: OutcomeRange): string | null {
  const boundsError = findBoundsError(outcome);
  if (boundsError) return boundsError;
  if (outcome.label.trim() === '') return 'Add a label after the range, as in “15+ Hit”.';
  return findLengthError('label', outcome.label, MAX_OUTCOME_LABEL_LENGTH);
}

/** Returns a sorted copy. A range without a minimum comes first. */
export function sortByMinimum<Range extends Bounds>(ranges: readonly Range[]): Range[] {
  const lowest = Number.MIN_SAFE_INTEGER;
  return [...ranges].sort((left, right) => (left.min ?? lowest) - (right.min ?? lowest));
}

/** Returns the first two of `sortedRanges` that share a total. */
export function findOverlap<Range extends Bounds>(
  sortedRanges: readonly Range[],
): [Range, Range] | null {
  const upperIndex = sortedRanges.findIndex(
    ({ min }, index) =>
      index > 0 && (min ?? -Infinity) <= (sortedRanges[index - 1].max ?? Infinity),
  );
  return upperIndex < 0 ? null : [sortedRanges[upperIndex - 1], sortedRanges[upperIndex]];
}

/** Checks the constraints between `outcomes`; `findOutcomeError` checks each one. */
export function findOutcomeTableError(outcomes: readonly OutcomeRange[]): string | null {
  if (outcomes.length > MAX_OUTCOME_COUNT) return OUTCOME_LIMIT_MESSAGE;
  const overlap = findOverlap(sortByMinimum(outcomes));
  return (
    overlap &&
    `${overlap.map((outcome) => quoteExcerpt(formatOutcome(outcome))).join(' and ')} overlap.`
  );
}

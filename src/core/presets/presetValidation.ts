/** Each `find…Error` function returns a message for the user, or null for valid input. */
import { isIntegerInRange } from '../numbers';
import { countCharacters } from '../text';
import { formatOutcome } from './formatOutcome';
import {
  MAX_OUTCOME_BOUND,
  MAX_OUTCOME_COUNT,
  MAX_OUTCOME_LABEL_LENGTH,
  MAX_PRESET_NAME_LENGTH,
} from './limits';
import type { OutcomeRange } from './types';

function findLengthError(noun: string, text: string, maxLength: number): string | null {
  const length = countCharacters(text);
  if (length <= maxLength) return null;
  return `A ${noun} can have ${maxLength} characters at most; this one has ${length}.`;
}

/** Validates the name of a preset or of a collection. */
export function findNameError(name: string): string | null {
  if (name.trim() === '') return 'Enter a name.';
  return findLengthError('name', name, MAX_PRESET_NAME_LENGTH);
}

export function findOutcomeError({ min, max, label }: OutcomeRange): string | null {
  const bounds = [min, max].filter((bound) => bound !== null);
  if (bounds.length === 0) return 'A range needs at least one number.';
  if (!bounds.every((bound) => isIntegerInRange(bound, -MAX_OUTCOME_BOUND, MAX_OUTCOME_BOUND))) {
    return 'No roll can reach that total.';
  }
  if (min !== null && max !== null && min > max) return 'Put the lower number of a range first.';
  if (label.trim() === '') return 'Add a label after the range, as in “15+ Hit”.';
  return findLengthError('label', label, MAX_OUTCOME_LABEL_LENGTH);
}

function hasOverlap(left: OutcomeRange, right: OutcomeRange): boolean {
  return (
    (left.min ?? -Infinity) <= (right.max ?? Infinity) &&
    (right.min ?? -Infinity) <= (left.max ?? Infinity)
  );
}

/** Checks the constraints between `outcomes`; `findOutcomeError` checks each one. */
export function findOutcomeTableError(outcomes: readonly OutcomeRange[]): string | null {
  if (outcomes.length > MAX_OUTCOME_COUNT) {
    return `A roll can have ${MAX_OUTCOME_COUNT} outcomes at most.`;
  }
  for (const [index, outcome] of outcomes.entries()) {
    const other = outcomes.slice(0, index).find((candidate) => hasOverlap(candidate, outcome));
    if (other) return `“${formatOutcome(other)}” and “${formatOutcome(outcome)}” overlap.`;
  }
  return null;
}

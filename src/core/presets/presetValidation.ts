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
import { sortByMinimum } from './outcomeCoverage';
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

function quoteOutcome(outcome: OutcomeRange): string {
  return quoteExcerpt(formatOutcome(outcome));
}

/** Checks the constraints between `outcomes`; `findOutcomeError` checks each one. */
export function findOutcomeTableError(outcomes: readonly OutcomeRange[]): string | null {
  if (outcomes.length > MAX_OUTCOME_COUNT) return OUTCOME_LIMIT_MESSAGE;
  const sortedOutcomes = sortByMinimum(outcomes);
  for (let index = 1; index < sortedOutcomes.length; index++) {
    const [lower, upper] = [sortedOutcomes[index - 1], sortedOutcomes[index]];
    if ((upper.min ?? -Infinity) <= (lower.max ?? Infinity)) {
      return `${quoteOutcome(lower)} and ${quoteOutcome(upper)} overlap.`;
    }
  }
  return null;
}

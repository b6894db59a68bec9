import type { OutcomeRange } from './types';

export function findOutcome(
  outcomes: readonly OutcomeRange[] | undefined,
  total: number,
): OutcomeRange | undefined {
  return outcomes?.find(({ min, max }) => total >= (min ?? total) && total <= (max ?? total));
}

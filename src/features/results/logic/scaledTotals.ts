import { applyScaling, countsSuccesses, type RollEntry } from '@/core';

/** Returns half, rounded down, and double of a sum. Returns null for a count of successes. */
export function computeScaledTotals({
  result,
  outcome,
}: RollEntry): { half: number; double: number } | null {
  if (countsSuccesses(result.pool)) return null;
  return {
    half: applyScaling(outcome.total, { operator: '/', factor: 2 }),
    double: applyScaling(outcome.total, { operator: '*', factor: 2 }),
  };
}

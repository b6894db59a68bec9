import { getFaceValue } from '../dice/rules';
import type { Pool } from '../dice/types';
import { clampNumber } from '../numbers';
import type { PoolDistribution, TotalBounds } from './types';

/**
 * Returns the probability of a total within `bounds`: exactly 0 for an impossible event and exactly
 * 1 for a certain one. A total in a trimmed tail stays possible.
 */
export function getProbability(distribution: PoolDistribution, bounds: TotalBounds): number {
  const { minTotal, probabilities, cumulativeProbabilities, range, totalStep } = distribution;
  const min = Math.max(bounds.min ?? range.min, range.min);
  const max = Math.min(bounds.max ?? range.max, range.max);
  const lowestCandidate = range.min + Math.ceil((min - range.min) / totalStep) * totalStep;
  if (lowestCandidate > max) return 0;
  if (min === range.min && max === range.max) return 1;

  const start = clampNumber(min - minTotal, 0, probabilities.length);
  const end = clampNumber(max - minTotal + 1, 0, probabilities.length);
  const isStored = end - start === max - min + 1;
  if (isStored && probabilities.subarray(start, end).every((value) => value === 0)) return 0;
  const probability = cumulativeProbabilities[end] - cumulativeProbabilities[start];
  return clampNumber(probability, Number.MIN_VALUE, 1 - Number.EPSILON);
}

/** Returns the lowest total whose cumulative probability reaches `level`. */
export function findQuantile(distribution: PoolDistribution, level: number): number {
  let lowIndex = 0;
  let highIndex = distribution.probabilities.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (distribution.cumulativeProbabilities[middleIndex + 1] < level) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return distribution.minTotal + lowIndex;
}

/** Returns the mean of a pool that is a plain sum of dice, and undefined for any other pool. */
export function computePlainMean({
  groups,
  modifier,
  d20Mode,
  expression,
}: Pool): number | undefined {
  if (expression || d20Mode !== 'normal' || groups.some((group) => group.rules)) return undefined;
  return groups.reduce((sum, group) => {
    const dieMean = getFaceValue((group.sides + 1) / 2, group);
    return sum + (group.sign ?? 1) * group.count * dieMean;
  }, modifier);
}

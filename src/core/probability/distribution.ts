import { applyScaling } from '../dice/expression';
import type { Scaling } from '../dice/types';
import type { Distribution, TotalRange } from './types';

/** The probability mass that one trim may remove from each end. */
const MAX_TRIMMED_MASS = 1e-16;

/** A distribution up to this length keeps every nonzero probability. */
export const MAX_UNTRIMMED_LENGTH = 512;

export function countTotals({ min, max }: TotalRange): number {
  return max - min + 1;
}

export function addRanges(left: TotalRange, right: TotalRange): TotalRange {
  return { min: left.min + right.min, max: left.max + right.max };
}

export function scaleRange({ min, max }: TotalRange, factor: number): TotalRange {
  return { min: Math.min(min * factor, max * factor), max: Math.max(min * factor, max * factor) };
}

export function applyRangeScaling(range: TotalRange, scaling: Scaling): TotalRange {
  if (scaling.operator === '*') return scaleRange(range, scaling.factor);
  return { min: applyScaling(range.min, scaling), max: applyScaling(range.max, scaling) };
}

/** Returns the smallest range that contains both arguments. */
export function mergeRanges(left: TotalRange, right: TotalRange): TotalRange {
  return { min: Math.min(left.min, right.min), max: Math.max(left.max, right.max) };
}

export function getStoredRange({ minTotal, probabilities }: Distribution): TotalRange {
  return { min: minTotal, max: minTotal + probabilities.length - 1 };
}

export function allocateDistribution(range: TotalRange): Distribution {
  return { minTotal: range.min, probabilities: new Float64Array(countTotals(range)) };
}

export function createPointMass(total: number, probability = 1): Distribution {
  return { minTotal: total, probabilities: Float64Array.of(probability) };
}

/** Adds `weight` times `source`, with its totals moved by `shift`, into `target`. */
export function addScaled(
  target: Distribution,
  source: Distribution,
  weight: number,
  shift = 0,
): void {
  const input = source.probabilities;
  const output = target.probabilities;
  const offset = source.minTotal + shift - target.minTotal;
  for (let index = input.length - 1; index >= 0; index--) {
    output[offset + index] += weight * input[index];
  }
}

/** Returns a view without a probability of at most `maxMass` at each end. */
export function trimTails(
  { minTotal, probabilities }: Distribution,
  maxMass = probabilities.length > MAX_UNTRIMMED_LENGTH ? MAX_TRIMMED_MASS : 0,
): Distribution {
  let firstIndex = 0;
  let lastIndex = probabilities.length - 1;
  let mass = probabilities[firstIndex];
  while (firstIndex < lastIndex && mass <= maxMass) mass += probabilities[++firstIndex];
  mass = probabilities[lastIndex];
  while (firstIndex < lastIndex && mass <= maxMass) mass += probabilities[--lastIndex];
  return {
    minTotal: minTotal + firstIndex,
    probabilities: probabilities.subarray(firstIndex, lastIndex + 1),
  };
}

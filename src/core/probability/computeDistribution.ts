import { compilePool } from '../dice/expression';
import type { Pool } from '../dice/types';
import { computeGreatestCommonDivisor } from '../numbers';
import { addRanges } from './distribution';
import { computeExpressionDistribution } from './expressionPlan';
import { OPERATIONS_PER_STEP, type Steps } from './slicedTask';
import type { Distribution, PoolDistribution, TotalRange } from './types';
import { TaskCache } from './workLimit';

export interface ComputationOptions {
  /** Aborting rejects the promise. A later call with the same arguments resumes the work. */
  signal?: AbortSignal;
}

const cache = new TaskCache<PoolDistribution>();

export function* summarizeDistribution(
  { minTotal, probabilities }: Distribution,
  range: TotalRange,
): Steps<PoolDistribution> {
  const cumulativeProbabilities = new Float64Array(probabilities.length + 1);
  let mean = 0;
  let totalStep = range.max - range.min;
  for (let index = 0; index < probabilities.length; index++) {
    const probability = probabilities[index];
    cumulativeProbabilities[index + 1] = cumulativeProbabilities[index] + probability;
    mean += (minTotal + index) * probability;
    if (totalStep > 1 && probability > 0) {
      totalStep = computeGreatestCommonDivisor(totalStep, minTotal + index - range.min);
    }
    if ((index + 1) % OPERATIONS_PER_STEP === 0) yield OPERATIONS_PER_STEP;
  }
  return {
    minTotal,
    // The copy releases the larger working buffer.
    probabilities: probabilities.slice(),
    cumulativeProbabilities,
    mean,
    range,
    totalStep: Math.max(1, totalStep),
  };
}

export function* computeTotalDistribution(pool: Pool): Steps<PoolDistribution> {
  const { groups, total } = compilePool(pool);
  const distribution = yield* computeExpressionDistribution(total, groups);
  return yield* summarizeDistribution(distribution, distribution.range);
}

/** The task leaves out the modifier, so that stepping the modifier computes nothing. */
function acquireTask(pool: Pool) {
  const dicePool = { ...pool, modifier: 0 };
  const { groups, total } = compilePool(dicePool);
  return cache.acquireTask(JSON.stringify([groups, total]), computeTotalDistribution(dicePool));
}

function applyModifier(distribution: PoolDistribution, modifier: number): PoolDistribution {
  return {
    ...distribution,
    minTotal: distribution.minTotal + modifier,
    mean: distribution.mean + modifier,
    range: addRanges(distribution.range, { min: modifier, max: modifier }),
  };
}

/**
 * Computes the distribution of the total of one repetition of a valid pool, yielding to the event
 * loop between slices. Resolves to null past the work limit.
 */
export async function computeDistribution(
  pool: Pool,
  { signal }: ComputationOptions = {},
): Promise<PoolDistribution | null> {
  const distribution = await acquireTask(pool).runToCompletion(signal);
  return distribution && applyModifier(distribution, pool.modifier);
}

/**
 * The synchronous form of `computeDistribution`. Returns undefined when the result is not cached
 * and needs more than `maxOperationCount` operations.
 */
export function tryComputeDistribution(
  pool: Pool,
  maxOperationCount: number,
): PoolDistribution | null | undefined {
  const distribution = acquireTask(pool).runWithinBudget(maxOperationCount);
  return distribution && applyModifier(distribution, pool.modifier);
}

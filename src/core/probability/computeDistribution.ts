import { formatFormula } from '../dice/formatFormula';
import type { Pool } from '../dice/types';
import { addRanges, countTotals, MAX_UNTRIMMED_LENGTH } from './distribution';
import { planPool } from './poolPlan';
import { SlicedTask, type Steps } from './slicedTask';
import type { PoolDistribution } from './types';

/** The work limit: a pool with a higher estimated operation count has no distribution. */
const MAX_OPERATION_COUNT = 50_000_000;

const MAX_CACHE_SIZE = 16;

type DistributionTask = SlicedTask<PoolDistribution | null>;

/** Finished and interrupted tasks by formula, least recently used first. */
const cache = new Map<string, DistributionTask>();

interface DistributionOptions {
  /** Aborting rejects the promise. A later call for the same dice resumes the work. */
  signal?: AbortSignal;
}

function* computeDiceDistribution(pool: Pool): Steps<PoolDistribution | null> {
  const { plan, range, omitsCases } = yield* planPool(pool);
  if (plan.cost > MAX_OPERATION_COUNT) return null;

  const { minTotal, probabilities } = yield* plan.execute();
  const { length } = probabilities;
  const cumulativeProbabilities = new Float64Array(length + 1);
  let mean = 0;
  for (let index = 0; index < length; index++) {
    cumulativeProbabilities[index + 1] = cumulativeProbabilities[index] + probabilities[index];
    mean += (minTotal + index) * probabilities[index];
  }
  return {
    minTotal,
    // The copy releases the larger working buffer.
    probabilities: probabilities.slice(),
    cumulativeProbabilities,
    mean,
    range,
    hasExactZeros: !omitsCases && length === countTotals(range) && length <= MAX_UNTRIMMED_LENGTH,
  };
}

function acquireTask(pool: Pool): DistributionTask {
  const key = formatFormula({ ...pool, modifier: 0, repeatCount: 1 });
  const task = cache.get(key) ?? new SlicedTask(computeDiceDistribution(pool));
  cache.delete(key);
  cache.set(key, task);
  if (cache.size > MAX_CACHE_SIZE) {
    const [oldestKey] = cache.keys();
    cache.delete(oldestKey);
  }
  return task;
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
 * Computes the distribution of one repetition of a valid pool, yielding to the event loop between
 * slices. Resolves to null past the work limit.
 */
export async function computeDistribution(
  pool: Pool,
  { signal }: DistributionOptions = {},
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

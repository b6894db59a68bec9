import { useEffect, useState } from 'react';

import {
  computeDistribution,
  tryComputeDistribution,
  type Pool,
  type PoolDistribution,
} from '@/core';

import { startAbortable } from './startAbortable';

/** A few milliseconds of interpreted work, which give everyday pools no pending state. */
const RENDER_OPERATION_BUDGET = 40_000;

/** Longer than the repeat interval of a held button, so that intermediate pools cost nothing. */
const DEBOUNCE_MS = 150;

/** Returns undefined while the distribution of `pool` is pending, and null past the work limit. */
export function useDistribution(pool: Pool, isPaused = false): PoolDistribution | null | undefined {
  const [resolved, setResolved] = useState<{ pool: Pool; distribution: PoolDistribution | null }>();
  const distribution =
    resolved?.pool === pool
      ? resolved.distribution
      : tryComputeDistribution(pool, isPaused ? 0 : RENDER_OPERATION_BUDGET);

  const shouldCompute = distribution === undefined && !isPaused;
  useEffect(() => {
    if (!shouldCompute) return;
    return startAbortable(
      (signal) => computeDistribution(pool, { signal }),
      (result) => setResolved({ pool, distribution: result }),
      DEBOUNCE_MS,
    );
  }, [pool, shouldCompute]);

  return distribution;
}

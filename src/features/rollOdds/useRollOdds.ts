import { useEffect, useState } from 'react';

import type { OutcomeRule, RollRequest } from '@/core';
import {
  computeDistribution,
  computeOutcomeOdds,
  startAbortable,
  tryComputeDistribution,
  tryComputeOutcomeOdds,
  type OutcomeOdds,
  type PoolDistribution,
} from '@/core/probability';

/** A few milliseconds of interpreted work, which give everyday pools no pending state. */
const RENDER_OPERATION_BUDGET = 40_000;

/** Longer than the repeat interval of a held button, so that intermediate pools cost nothing. */
const DEBOUNCE_MS = 150;

const NO_RULES: readonly OutcomeRule[] = [];

type OddsRequest = Pick<RollRequest, 'pool' | 'outcomes' | 'outcomeRules'>;

export interface RollOdds {
  /** Of the total after the `add` rules. */
  distribution: PoolDistribution;
  /** Absent without a target and rules. Null when it alone is past the work limit. */
  outcomeOdds?: OutcomeOdds | null;
}

function isJudged({ pool, outcomeRules }: OddsRequest): boolean {
  return pool.target !== undefined || Boolean(outcomeRules?.length);
}

function tryComputeRollOdds(
  request: OddsRequest,
  maxOperationCount: number,
): RollOdds | null | undefined {
  const { pool, outcomes, outcomeRules = NO_RULES } = request;
  let outcomeOdds;
  if (isJudged(request)) {
    const options = { listsUngradedTotals: outcomes !== undefined };
    outcomeOdds = tryComputeOutcomeOdds(pool, outcomeRules, maxOperationCount, options);
    if (outcomeOdds) return { distribution: outcomeOdds.distribution, outcomeOdds };
    if (outcomeOdds === undefined || outcomeRules.some(({ kind }) => kind === 'add'))
      return outcomeOdds;
  }
  const distribution = tryComputeDistribution(pool, maxOperationCount);
  return distribution && { distribution, outcomeOdds };
}

async function computeRollOdds(request: OddsRequest, signal: AbortSignal) {
  const { pool, outcomes, outcomeRules = NO_RULES } = request;
  const options = { signal, listsUngradedTotals: outcomes !== undefined };
  const outcomeOdds = isJudged(request) && (await computeOutcomeOdds(pool, outcomeRules, options));
  if (!outcomeOdds) await computeDistribution(pool, options);
  // Every result that this reads is now cached.
  return tryComputeRollOdds(request, Infinity);
}

/** Returns undefined while the odds of `request` are pending, and null past the work limit. */
export function useRollOdds(request: OddsRequest, isPaused = false): RollOdds | null | undefined {
  const [resolved, setResolved] = useState<{ request: OddsRequest; odds?: RollOdds | null }>();
  const odds =
    resolved?.request === request
      ? resolved.odds
      : tryComputeRollOdds(request, isPaused ? 0 : RENDER_OPERATION_BUDGET);

  const shouldCompute = odds === undefined && !isPaused;
  useEffect(() => {
    if (!shouldCompute) return;
    return startAbortable(
      (signal) => computeRollOdds(request, signal),
      (result) => setResolved({ request, odds: result }),
      DEBOUNCE_MS,
    );
  }, [request, shouldCompute]);

  return odds;
}

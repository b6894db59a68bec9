import type { RollRequest } from '../rolls/types';
import { computeDistribution, tryComputeDistribution } from './computeDistribution';
import {
  computeOutcomeOdds,
  tryComputeOutcomeOdds,
  type OutcomeOdds,
} from './outcomeOdds/computeOutcomeOdds';
import type { PoolDistribution } from './types';

export type OddsRequest = Pick<RollRequest, 'pool' | 'outcomes' | 'outcomeRules'>;

export interface RollOdds {
  /** Of the total after the `add` rules. */
  distribution: PoolDistribution;
  /** Absent without a target and rules. Null when it alone is past the work limit. */
  outcomeOdds?: OutcomeOdds | null;
}

/** True when the roll has a target or outcome rules. */
export function isJudged({ pool, outcomeRules }: OddsRequest): boolean {
  return pool.target !== undefined || Boolean(outcomeRules?.length);
}

/** The synchronous form of `computeRollOdds`, with the results of `tryComputeDistribution`. */
export function tryComputeRollOdds(
  request: OddsRequest,
  maxOperationCount: number,
): RollOdds | null | undefined {
  const { pool, outcomes, outcomeRules = [] } = request;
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

export async function computeRollOdds(request: OddsRequest, signal: AbortSignal) {
  const { pool, outcomes, outcomeRules = [] } = request;
  const options = { signal, listsUngradedTotals: outcomes !== undefined };
  const outcomeOdds = isJudged(request) && (await computeOutcomeOdds(pool, outcomeRules, options));
  if (!outcomeOdds) await computeDistribution(pool, options);
  // Every result that this reads is now cached.
  return tryComputeRollOdds(request, Infinity);
}

import {
  countsSuccesses,
  findOutcome,
  formatCount,
  formatOutcomeBounds,
  type RollRequest,
} from '@/core';
import {
  computePlainMean,
  formatDecimal,
  formatProbability,
  getProbability,
  getSuccessOdds,
  isJudged,
  type PoolDistribution,
  type RollOdds,
  type TotalBounds,
} from '@/core/probability';

export function formatSuccessCount(successCount: number): string {
  return formatCount(successCount, 'success', 'successes');
}

/** Gives the probability of the table row of `total`, or else of `total` or more. */
function formatTotalOdds(
  request: RollRequest,
  total: number,
  distribution: PoolDistribution,
): string {
  const wideBounds: TotalBounds = findOutcome(request.outcomes, total) ?? { min: total, max: null };
  // A certain event says nothing about the roll.
  const bounds =
    getProbability(distribution, wideBounds) < 1 ? wideBounds : { min: total, max: total };
  const percentText = formatProbability(getProbability(distribution, bounds), 0);
  const boundsText = formatOutcomeBounds(bounds);
  if (!countsSuccesses(request.pool)) return `${percentText} to roll ${boundsText}`;
  const isSingleTotal = bounds.min === bounds.max;
  return `${percentText} for ${isSingleTotal ? formatSuccessCount(total) : `${boundsText} successes`}`;
}

/** Gives the chance to succeed, or else the odds of `total`, which is null before a roll. */
export function formatOddsLine(
  request: RollRequest,
  total: number | null,
  odds: RollOdds | null | undefined,
): string {
  const { pool } = request;
  if (odds === null) return 'Too big for odds';
  const success = getSuccessOdds(odds?.outcomeOdds);
  if (success) return `${formatProbability(success.probability, 0)} to ${success.verb}`;
  if (total !== null) return odds ? formatTotalOdds(request, total, odds.distribution) : 'Odds…';

  const mean = (isJudged(request) ? undefined : computePlainMean(pool)) ?? odds?.distribution.mean;
  if (mean === undefined) return 'Odds…';
  const meanText = formatDecimal(mean, 1);
  return countsSuccesses(pool)
    ? `Avg ${formatSuccessCount(Number(meanText))}`
    : `Average ${meanText}`;
}

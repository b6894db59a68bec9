import {
  computePlainMean,
  countsSuccesses,
  findOutcome,
  formatCount,
  formatOutcomeBounds,
  getProbability,
  type OutcomeRange,
  type Pool,
  type PoolDistribution,
} from '@/core';

/** Exceeds the engine's error, so that an exact tie such as 13.825 always rounds the same way. */
const ROUNDING_BIAS = 1e-7;

/** Formats `value` with at most `fractionDigitCount` decimals and no trailing zeros. */
export function formatDecimal(value: number, fractionDigitCount: number): string {
  const scale = 10 ** fractionDigitCount;
  return `${(Math.sign(value) * Math.round(Math.abs(value) * scale + ROUNDING_BIAS)) / scale}`;
}

/** Formats a percentage that reads 0% or 100% only when `probability` is exactly 0 or 1. */
export function formatProbability(probability: number, fractionDigitCount = 2): string {
  const percent = probability * 100;
  const resolution = 1 / 10 ** fractionDigitCount;
  if (probability > 0 && percent < resolution - ROUNDING_BIAS) return `<${resolution}%`;
  if (probability < 1 && percent > 100 - resolution + ROUNDING_BIAS) return `>${100 - resolution}%`;
  return `${formatDecimal(percent, fractionDigitCount)}%`;
}

export function formatSuccessCount(successCount: number): string {
  return formatCount(successCount, 'success', 'successes');
}

/**
 * After a roll, gives the probability of its outcome's range, or else of `total` or more.
 * `distribution` is undefined while it is being computed, and null past the work limit.
 */
export function formatOddsLine(
  pool: Pool,
  total: number | null,
  distribution: PoolDistribution | null | undefined,
  outcomes?: readonly OutcomeRange[],
): string {
  if (distribution === null) return 'Too big for odds';
  const isSuccessCount = countsSuccesses(pool);
  if (total === null) {
    const mean = computePlainMean(pool) ?? distribution?.mean;
    if (mean === undefined) return 'Odds…';
    const meanText = formatDecimal(mean, 1);
    if (!isSuccessCount) return `Average ${meanText}`;
    return `Avg ${formatSuccessCount(Number(meanText))}`;
  }
  if (!distribution) return 'Odds…';
  const range = findOutcome(outcomes, total) ?? { min: total, max: null };
  const percentText = formatProbability(getProbability(distribution, range), 0);
  return `${percentText} to roll ${formatOutcomeBounds(range)}`;
}

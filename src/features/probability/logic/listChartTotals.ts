import { findQuantile, type PoolDistribution } from '@/core/probability';

/** The probability mass that a chart may leave out at each end. */
const HIDDEN_TAIL_MASS = 1e-3;

/** The tails are charted if they make the chart at most this many times as wide. */
const MAX_WIDTH_RATIO = 1.5;

/** Up to this share of impossible totals is charted as gaps, such as 6 and 12 on `1d6!`. */
const MAX_GAP_SHARE = 0.25;

/** Lists the totals that get a slot in the chart, in ascending order. They include `markedTotal`. */
export function listChartTotals(
  distribution: PoolDistribution,
  markedTotal: number | null,
): number[] {
  const { minTotal, probabilities, range, totalStep } = distribution;
  const bulk = {
    min: Math.min(findQuantile(distribution, HIDDEN_TAIL_MASS), markedTotal ?? Infinity),
    max: Math.max(findQuantile(distribution, 1 - HIDDEN_TAIL_MASS), markedTotal ?? -Infinity),
  };
  const { min, max } =
    range.max - range.min <= (bulk.max - bulk.min) * MAX_WIDTH_RATIO ? range : bulk;
  const totals: number[] = [];
  for (let total = min; total <= max; total += totalStep) totals.push(total);
  const possibleTotals = totals.filter(
    (total) => probabilities[total - minTotal] > 0 || total === markedTotal,
  );
  return possibleTotals.length < totals.length * (1 - MAX_GAP_SHARE) ? possibleTotals : totals;
}

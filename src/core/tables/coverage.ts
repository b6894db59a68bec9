import { compilePool } from '../dice/expression';
import { computeExpressionRange } from '../dice/totalRange';
import type { Expression, Pool, PoolGroup } from '../dice/types';
import { sortByMinimum } from '../presets/presetValidation';
import type { TotalBounds, TotalRange } from '../probability/types';

/** With more runs than this, the totals of an expression are treated as one unbroken range. */
const MAX_RUN_COUNT = 2000;

export function countRunTotals(runs: readonly TotalRange[]): number {
  return runs.reduce((count, { min, max }) => count + max - min + 1, 0);
}

/** Returns the lowest `count` totals of `runs`, continuing past the last run if it must. */
export function listTotals(runs: readonly TotalRange[], count: number): number[] {
  const totals: number[] = [];
  runs.forEach(({ min, max }, index) => {
    const lastTotal = index === runs.length - 1 ? Infinity : max;
    for (let total = min; total <= lastTotal && totals.length < count; total++) totals.push(total);
  });
  return totals;
}

function addRuns(
  leftRuns: readonly TotalRange[],
  rightRuns: readonly TotalRange[],
  sign: number,
): TotalRange[] {
  const sums = leftRuns.flatMap((left) =>
    rightRuns.map(({ min, max }) => ({
      min: left.min + (sign > 0 ? min : -max),
      max: left.max + (sign > 0 ? max : -min),
    })),
  );
  const runs: TotalRange[] = [];
  for (const sum of sortByMinimum(sums)) {
    const lastRun = runs.at(-1);
    if (lastRun && sum.min <= lastRun.max + 1) lastRun.max = Math.max(lastRun.max, sum.max);
    else runs.push(sum);
  }
  return runs;
}

function listExpressionRuns(expression: Expression, groups: readonly PoolGroup[]): TotalRange[] {
  const unbrokenRuns = [computeExpressionRange(expression, groups)];
  if (expression.kind === 'label') return listExpressionRuns(expression.operand, groups);
  if (expression.kind === 'scale' && expression.operator === '*') {
    const operandRuns = listExpressionRuns(expression.operand, groups);
    const count = countRunTotals(operandRuns);
    if (count > MAX_RUN_COUNT) return unbrokenRuns;
    const products = listTotals(operandRuns, count).map((total) => total * expression.factor);
    return products.map((total) => ({ min: total, max: total }));
  }
  if (expression.kind !== 'sum') return unbrokenRuns;
  let runs = [{ min: 0, max: 0 }];
  for (const { sign, operand } of expression.terms) {
    const termRuns = listExpressionRuns(operand, groups);
    if (runs.length * termRuns.length > MAX_RUN_COUNT) return unbrokenRuns;
    runs = addRuns(runs, termRuns, sign);
  }
  return runs;
}

/** Returns the totals of `pool` as ascending runs: 11 to 16, 21 to 26 and so on for a D66. */
export function listTotalRuns(pool: Pool): TotalRange[] {
  const { groups, total } = compilePool(pool);
  return listExpressionRuns(total, groups);
}

/** `ranges` must be sorted and must not overlap. */
export function computeCoverage<Range extends TotalBounds>(
  ranges: readonly Range[],
  runs: readonly TotalRange[],
): { gaps: TotalRange[]; unreachableRanges: Range[] } {
  const gaps: TotalRange[] = [];
  const isReached = new Array<boolean>(ranges.length).fill(false);
  let rangeIndex = 0;
  for (const run of runs) {
    let nextTotal = run.min;
    for (; rangeIndex < ranges.length; rangeIndex++) {
      const range = ranges[rangeIndex];
      const min = range.min ?? -Infinity;
      const max = range.max ?? Infinity;
      if (min > run.max) break;
      if (max < run.min) continue;
      isReached[rangeIndex] = true;
      if (min > nextTotal) gaps.push({ min: nextTotal, max: min - 1 });
      nextTotal = max + 1;
      // The range may also reach the next run.
      if (max > run.max) break;
    }
    if (nextTotal <= run.max) gaps.push({ min: nextTotal, max: run.max });
  }
  return { gaps, unreachableRanges: ranges.filter((_, index) => !isReached[index]) };
}

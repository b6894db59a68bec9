import type { Pool } from '../dice/types';
import { planPool } from '../probability/poolPlan';
import type { TotalRange } from '../probability/types';
import { sortByMinimum } from './presetValidation';
import type { OutcomeRange } from './types';

interface OutcomeCoverage {
  /** The runs of totals without an outcome, in ascending order. */
  gaps: TotalRange[];
  /** The outcomes that lie entirely outside the range of totals. */
  unreachableOutcomes: OutcomeRange[];
}

/** Returns the lowest and highest total of a valid pool, without computing its distribution. */
export function computePlannedRange(pool: Pool): TotalRange {
  const steps = planPool(pool);
  let step = steps.next();
  while (!step.done) step = steps.next();
  const { min, max } = step.value.range;
  return { min: min + pool.modifier, max: max + pool.modifier };
}

/** `outcomes` must not overlap. */
export function computeOutcomeCoverage(
  outcomes: readonly OutcomeRange[],
  totalRange: TotalRange,
): OutcomeCoverage {
  const coverage: OutcomeCoverage = { gaps: [], unreachableOutcomes: [] };
  let nextTotal = totalRange.min;
  for (const outcome of sortByMinimum(outcomes)) {
    const min = outcome.min ?? -Infinity;
    const max = outcome.max ?? Infinity;
    if (max < totalRange.min || min > totalRange.max) {
      coverage.unreachableOutcomes.push(outcome);
      continue;
    }
    if (min > nextTotal) coverage.gaps.push({ min: nextTotal, max: min - 1 });
    nextTotal = max + 1;
  }
  if (nextTotal <= totalRange.max) coverage.gaps.push({ min: nextTotal, max: totalRange.max });
  return coverage;
}

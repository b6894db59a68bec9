import type { ConstantTarget, TargetComparison } from '@/core';

import { formatTarget } from './formatTarget';

const MAX_RECENT_TARGET_COUNT = 5;

/** Keeps the newest distinct targets. `targets` is newest first. */
export function trimRecentTargets(targets: readonly ConstantTarget[]): ConstantTarget[] {
  const targetsByText = new Map(targets.map((target) => [formatTarget(target), target]));
  return [...targetsByText.values()].slice(0, MAX_RECENT_TARGET_COUNT);
}

/**
 * Sorts by comparison and value, so that a target keeps its position when it is used again.
 *
 * @param selectedComparison Unless null, it replaces the comparison of every target.
 */
export function listRecentTargets(
  targets: readonly ConstantTarget[],
  selectedComparison: TargetComparison | null,
): ConstantTarget[] {
  const getRank = ({ comparison }: ConstantTarget) => (comparison === '<=' ? 1 : 0);
  return trimRecentTargets(
    trimRecentTargets(targets)
      .sort((left, right) => getRank(left) - getRank(right) || left.value - right.value)
      .map((target) => ({ ...target, comparison: selectedComparison ?? target.comparison })),
  );
}

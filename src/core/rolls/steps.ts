/** How the previous roll decides the size of a step. */
import {
  appendTerms,
  countsSuccesses,
  doublePoolDice,
  listGroupInfo,
  multiplyPool,
  scalePoolTotal,
  type Pool,
} from '../dice';
import { isSuccessGrade } from '../outcomes';
import type { CriticalEffect, PresetStep } from '../presets/types';
import { appendBonus } from './bonuses';
import type { RollEntry } from './types';

/** How many times a step is rolled, and how many of those follow a critical. */
export interface StepCounts {
  count: number;
  criticalCount: number;
}

/** Returns null when `entry` has neither successful dice nor a grade. */
function countUnits({ result, outcome }: RollEntry, per: 'success' | 'failure'): number | null {
  if (!countsSuccesses(result.pool)) {
    return outcome.grade && Number(isSuccessGrade(outcome.grade) === (per === 'success'));
  }
  // The displayed total, so that a die that counts twice is rolled for twice.
  if (per === 'success') return Math.max(0, outcome.total);
  const groupInfo = listGroupInfo(result.pool);
  return result.groups
    .flatMap(({ dice }, groupIndex) => (groupInfo[groupIndex].isTarget ? [] : dice))
    .filter(({ status, score }) => status === 'counted' && score <= 0).length;
}

/**
 * `chain` holds the entries of the earlier rolls, newest first. Returns null when the step depends
 * on repetitions that have no grade. A single roll without one counts once: the player judges it.
 */
export function computeStepCounts(
  { per }: PresetStep,
  chain: readonly (readonly RollEntry[])[],
): StepCounts | null {
  if (!per || chain.length === 0) {
    const gradedEntries = chain.find((entries) => entries.some(({ outcome }) => outcome.grade));
    const isCritical = gradedEntries?.every(({ outcome }) => outcome.grade === 'critical');
    return { count: 1, criticalCount: isCritical ? 1 : 0 };
  }
  const [entries] = chain;
  const counts = { count: 0, criticalCount: 0 };
  for (const entry of entries) {
    const unitCount = countUnits(entry, per) ?? (entries.length === 1 ? 1 : null);
    if (unitCount === null) return null;
    counts.count += unitCount;
    if (entry.outcome.grade === 'critical') counts.criticalCount += unitCount;
  }
  return counts;
}

export function applyCriticalEffect(pool: Pool, effect: CriticalEffect | undefined): Pool {
  if (!effect) return pool;
  return effect === 'doubleDice'
    ? doublePoolDice(pool)
    : scalePoolTotal(pool, { operator: '*', factor: 2 });
}

/** Returns the one pool that equals the sum of the step's rolls, or null if there is none. */
export function combineStepPools(
  pool: Pool,
  { count, criticalCount }: StepCounts,
  effect: CriticalEffect | undefined,
): Pool | null {
  const normalCount = count - criticalCount;
  if (criticalCount === 0) return multiplyPool(pool, count);
  const multipliedPool = multiplyPool(pool, criticalCount);
  const criticalPool = multipliedPool && applyCriticalEffect(multipliedPool, effect);
  if (normalCount === 0) return criticalPool;
  const normalPool = multiplyPool(pool, normalCount);
  return normalPool && criticalPool && appendTerms(normalPool, criticalPool);
}

/** Like `combineStepPools` for a success count, which takes `bonusPools` once, not once per die. */
export function combineSuccessPools(
  pool: Pool,
  bonusPools: readonly Pool[],
  counts: StepCounts,
  effect: CriticalEffect | undefined,
): Pool | null {
  const isAllCritical = counts.criticalCount === counts.count;
  const criticalCount = isAllCritical ? 0 : counts.criticalCount;
  const combinedPool = combineStepPools(pool, { ...counts, criticalCount }, effect);
  if (!combinedPool) return null;
  const poolWithBonuses = bonusPools.reduce(appendBonus, combinedPool);
  return isAllCritical ? applyCriticalEffect(poolWithBonuses, effect) : poolWithBonuses;
}

import { MAX_DIE_COUNT, STANDARD_SIDES } from './limits';
import type { DieKind, Pool, PoolGroup } from './types';

export const EMPTY_POOL: Pool = { groups: [], modifier: 0, d20Mode: 'normal' };

export const FUDGE_DIE: DieKind = { sides: 3, isFudge: true };

const STANDARD_DIE_IDS = new Map(STANDARD_SIDES.map((sides) => [sides, `std-${sides}`]));

/** Creates a group without rules. A size with no saved `DieType` gets the id `sides-<n>`. */
export function createGroup({ sides, isFudge }: DieKind, count: number, dieId?: string): PoolGroup {
  if (isFudge) return { dieId: 'std-F', sides, count, isFudge };
  return { dieId: dieId ?? STANDARD_DIE_IDS.get(sides) ?? `sides-${sides}`, sides, count };
}

/** Counts the starting dice of one repetition. */
export function countDice({ groups }: Pick<Pool, 'groups'>): number {
  let dieCount = 0;
  for (let index = 0; index < groups.length; index++) dieCount += groups[index].count;
  return dieCount;
}

/** True when one more die per repetition would exceed `MAX_DIE_COUNT`. */
export function isPoolFull(pool: Pool): boolean {
  return (countDice(pool) + 1) * (pool.repeatCount ?? 1) > MAX_DIE_COUNT;
}

export function isSameDieKind(left: DieKind, right: DieKind): boolean {
  return left.sides === right.sides && !left.isFudge === !right.isFudge;
}

export function canMergeGroups(left: PoolGroup, right: PoolGroup): boolean {
  return !left.rules && !right.rules && left.sign === right.sign && isSameDieKind(left, right);
}

/** Merges groups without rules that have the same die and sign, at the first one's index. */
export function mergeGroups(groups: readonly PoolGroup[]): PoolGroup[] {
  const merged: PoolGroup[] = [];
  for (const group of groups) {
    const index = merged.findIndex((candidate) => canMergeGroups(candidate, group));
    if (index < 0) merged.push(group);
    else merged[index] = { ...merged[index], count: merged[index].count + group.count };
  }
  return merged;
}

/** True for exactly one added D20 without rules. */
export function isPlainD20(group: PoolGroup): boolean {
  return group.sides === 20 && group.count === 1 && !group.sign && !group.rules;
}

export function supportsD20Mode({ groups }: Pool): boolean {
  return groups.length <= 1 && groups.every(isPlainD20);
}

/** True when the total is a number of successes: every group has a success rule. */
export function countsSuccesses({ groups }: Pool): boolean {
  for (let index = 0; index < groups.length; index++) {
    if (!groups[index].rules?.success) return false;
  }
  return groups.length > 0;
}

import { listGroupIndices } from './expression';
import { MAX_DIE_COUNT, STANDARD_SIDES } from './limits';
import type { DieKind, Pool, PoolGroup } from './types';

export const EMPTY_POOL: Pool = { groups: [], modifier: 0, d20Mode: 'normal' };

export const FUDGE_DIE: DieKind = { sides: 3, isFudge: true };

const STANDARD_DIE_IDS: Partial<Record<number, string>> = Object.fromEntries(
  STANDARD_SIDES.map((sides) => [sides, `std-${sides}`]),
);

/** Returns the id of a numbered die that has no custom `DieType`. */
export function getDefaultDieId(sides: number): string {
  return STANDARD_DIE_IDS[sides] ?? `sides-${sides}`;
}

/** Creates a group without rules. */
export function createGroup({ sides, isFudge }: DieKind, count: number, dieId?: string): PoolGroup {
  if (isFudge) return { dieId: 'std-F', sides, count, isFudge };
  return { dieId: dieId ?? getDefaultDieId(sides), sides, count };
}

/** Counts the starting dice of one repetition. */
export function countDice({ groups }: Pick<Pool, 'groups'>): number {
  let dieCount = 0;
  for (let index = groups.length - 1; index >= 0; index--) dieCount += groups[index].count;
  return dieCount;
}

/** True when one more die per repetition would exceed `MAX_DIE_COUNT`. */
export function isPoolFull(pool: Pool): boolean {
  return (countDice(pool) + 1) * (pool.repeatCount ?? 1) > MAX_DIE_COUNT;
}

export function isSameDieKind(left: DieKind, right: DieKind): boolean {
  return left.sides === right.sides && !left.isFudge === !right.isFudge;
}

/** Returns the groups that make the total, which precede those of the target. */
export function listTotalGroups({ groups, target }: Pool): readonly PoolGroup[] {
  if (!target || target.expression.kind === 'constant') return groups;
  return groups.slice(0, listGroupIndices(target.expression).at(0));
}

/** True for exactly one added D20 without rules. */
function isPlainD20(group: PoolGroup): boolean {
  return group.sides === 20 && group.count === 1 && !group.sign && !group.rules;
}

export function supportsD20Mode(pool: Pool): boolean {
  const groups = listTotalGroups(pool);
  return groups.length <= 1 && groups.every(isPlainD20);
}

/** True when the total is a number of successes: each of its groups has a success rule. */
export function countsSuccesses(pool: Pool): boolean {
  if (!pool.groups[0]?.rules?.success) return false;
  return pool.groups.length === 1 || listTotalGroups(pool).every((group) => group.rules?.success);
}

/** Immutable pool edits. A result may exceed a limit: callers check it with `findPoolFault`. */
import { createGroup, isPlainD20, mergeGroups, supportsD20Mode } from './pool';
import { applyD20Mode } from './rules';
import type { D20Mode, DieKind, GroupRules, Pool, PoolGroup } from './types';

function normalizeGroup({ sign, rules = {}, ...group }: PoolGroup): PoolGroup {
  const ruleEntries = Object.entries<unknown>({ ...rules }).filter(
    ([, rule]) => rule !== undefined,
  );
  return {
    ...group,
    ...(sign && { sign }),
    ...(ruleEntries.length > 0 && { rules: Object.fromEntries(ruleEntries) }),
  };
}

/** Removes unset fields, merges groups and resets a D20 mode that no longer applies. */
export function normalizePool({ groups, modifier, d20Mode, repeatCount = 1 }: Pool): Pool {
  const pool: Pool = { groups: mergeGroups(groups.map(normalizeGroup)), modifier, d20Mode };
  if (!supportsD20Mode(pool)) pool.d20Mode = 'normal';
  if (repeatCount !== 1 && groups.length > 0) pool.repeatCount = repeatCount;
  return pool;
}

/** Adds one die to the matching group without rules, or starts a group. */
export function addDie(pool: Pool, kind: DieKind, dieId?: string): Pool {
  return normalizePool({ ...pool, groups: [...pool.groups, createGroup(kind, 1, dieId)] });
}

export function replaceGroup(pool: Pool, groupIndex: number, replacement: PoolGroup): Pool {
  const groups = pool.groups.map((group, index) => (index === groupIndex ? replacement : group));
  return normalizePool({ ...pool, groups });
}

export function removeGroup(pool: Pool, groupIndex: number): Pool {
  return normalizePool({ ...pool, groups: pool.groups.filter((_, index) => index !== groupIndex) });
}

/** Lowers or removes the keep and drop rules that `count` dice cannot satisfy. */
function fitRulesToCount(rules: GroupRules, count: number): GroupRules {
  const limitRule = (value: number | undefined, max: number) =>
    Math.min(value ?? 0, max) || undefined;
  const dropLowest = limitRule(rules.dropLowest, count - 1);
  return {
    ...rules,
    keepHighest: limitRule(rules.keepHighest, count),
    keepLowest: limitRule(rules.keepLowest, count),
    dropHighest: limitRule(rules.dropHighest, count - 1 - (dropLowest ?? 0)),
    dropLowest,
  };
}

/** Sets a positive `count` and adjusts the rules that depend on it. */
export function resizeGroup(group: PoolGroup, count: number): PoolGroup {
  const rules = group.rules && fitRulesToCount(group.rules, count);
  return normalizeGroup({ ...group, count, rules });
}

/** A `count` below 1 removes the group. */
export function setGroupCount(pool: Pool, groupIndex: number, count: number): Pool {
  return count < 1
    ? removeGroup(pool, groupIndex)
    : replaceGroup(pool, groupIndex, resizeGroup(pool.groups[groupIndex], count));
}

/**
 * Returns `pool` in `d20Mode`, or null unless it has one plain D20. Beside other dice the mode
 * becomes a keep rule, because only a single D20 can carry a mode.
 */
export function createD20Variation(pool: Pool, d20Mode: D20Mode): Pool | null {
  if (!pool.groups.some(isPlainD20)) return null;
  if (supportsD20Mode(pool)) return { ...pool, d20Mode };
  const groups = pool.groups.map((group) =>
    isPlainD20(group) ? applyD20Mode(group, d20Mode) : group,
  );
  return { ...pool, groups };
}

/** Advantage and disadvantage, as a pool's mode or as a keep rule on its D20. */
import { normalizePool } from './normalizePool';
import { listTotalGroups, supportsD20Mode } from './pool';
import { applyD20Mode, NO_RULES } from './rules';
import { NO_SELECTION } from './selection';
import type { D20Mode, Pool, PoolGroup } from './types';

/** Returns null unless `group` adds the value of exactly one D20. */
function getGroupD20Mode({ sides, count, sign, rules = NO_RULES }: PoolGroup): D20Mode | null {
  const addsDice = rules.explode && rules.explode.mode !== 'compound';
  if (sides !== 20 || sign || addsDice) return null;
  if (count === 1) return 'normal';
  if (count === 2 && rules.keepHighest === 1) return 'advantage';
  return count === 2 && rules.keepLowest === 1 ? 'disadvantage' : null;
}

function findD20GroupIndex(pool: Pool): number {
  return listTotalGroups(pool).findIndex((group) => getGroupD20Mode(group) !== null);
}

/** True when the total has a D20 that advantage and disadvantage can apply to. */
export function hasD20(pool: Pool): boolean {
  return findD20GroupIndex(pool) >= 0;
}

/** Returns the pool's D20 mode, or the one that a keep rule expresses. */
export function getEffectiveD20Mode(pool: Pool): D20Mode {
  const modes = listTotalGroups(pool).map(getGroupD20Mode);
  return modes.find((mode) => mode !== null && mode !== 'normal') ?? pool.d20Mode;
}

/** Replaces the D20 mode with the equivalent keep rule. */
export function expandD20Mode(pool: Pool): Pool {
  const groups = pool.groups.map((group, index) =>
    index === 0 ? applyD20Mode(group, pool.d20Mode) : group,
  );
  return { ...pool, groups, d20Mode: 'normal' };
}

/**
 * Returns `pool` with its first D20 in `d20Mode`, or null unless `hasD20(pool)`. Beside other dice
 * or rules the mode becomes a keep rule, because only a plain, single D20 can carry a mode.
 */
export function createD20Variation(pool: Pool, d20Mode: D20Mode): Pool | null {
  const groupIndex = findD20GroupIndex(pool);
  if (groupIndex < 0) return null;
  const { rules, ...d20Group } = pool.groups[groupIndex];
  const singleD20 = { ...d20Group, count: 1, rules: { ...rules, ...NO_SELECTION } };
  const createPool = (replacement: PoolGroup) => {
    const groups = pool.groups.map((group, index) => (index === groupIndex ? replacement : group));
    return normalizePool({ ...pool, groups, d20Mode: 'normal' });
  };
  const normalPool = createPool(singleD20);
  return supportsD20Mode(normalPool)
    ? { ...normalPool, d20Mode }
    : createPool(applyD20Mode(singleD20, d20Mode));
}

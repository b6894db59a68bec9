import {
  applyD20Mode,
  editGroup,
  formatCount,
  getPoolSelection,
  listTotalGroups,
  NO_SELECTION,
  resizeGroup,
  setPoolScaling,
  setPoolSelection,
  type D20Mode,
  type Pool,
  type PoolGroup,
  type Scaling,
  type Selection,
} from '@/core';

import { describeSelection } from './describePool';

/** Everything that the group sheet has changed. An absent field is unchanged. */
export interface GroupEdit {
  /** Its keep and drop rules may exceed its count, so typing "10" loses no rule at "1". */
  group: PoolGroup;
  label: string | null;
  selection?: Selection | null;
  scaling?: Scaling | null;
}

/** Where one die is kept, an extra die would compete with the others instead of adding to its own. */
function compoundExplosions(group: PoolGroup): PoolGroup {
  const explode = group.rules?.explode;
  if (explode?.mode !== 'separate') return group;
  return { ...group, rules: { ...group.rules, explode: { ...explode, mode: 'compound' } } };
}

/** A D20 with rules cannot carry `d20Mode`, so the mode becomes a keep rule. */
function preserveD20Mode(group: PoolGroup, d20Mode: D20Mode): PoolGroup {
  if (d20Mode === 'normal' || !group.rules || group.count > 1 || group.sign) return group;
  return applyD20Mode(
    compoundExplosions({ ...group, rules: { ...group.rules, ...NO_SELECTION } }),
    d20Mode,
  );
}

export function applyGroupEdit(
  basePool: Pool,
  groupIndex: number,
  { group, label, selection, scaling }: GroupEdit,
): Pool {
  const d20Mode = groupIndex === 0 ? basePool.d20Mode : 'normal';
  let pool = editGroup(
    basePool,
    groupIndex,
    preserveD20Mode(resizeGroup(group, group.count), d20Mode),
    label,
  );
  if (selection !== undefined) pool = setPoolSelection(pool, selection);
  if (getPoolSelection(pool)?.keepHighest === 1) {
    const groups = listTotalGroups(pool).map(compoundExplosions);
    pool = { ...pool, groups: [...groups, ...pool.groups.slice(groups.length)] };
  }
  return scaling === undefined ? pool : setPoolScaling(pool, scaling);
}

/** Returns what `applyGroupEdit` had to change or give up, or null. */
export function describeAdjustment(
  { d20Mode }: Pool,
  groupIndex: number,
  { group }: GroupEdit,
): string | null {
  if (groupIndex === 0 && d20Mode !== 'normal' && (group.count > 1 || group.sign)) {
    return `Now without ${d20Mode}, which needs a single added D20.`;
  }
  const selection = describeSelection(resizeGroup(group, group.count).rules ?? {});
  if (selection === describeSelection(group.rules ?? {})) return null;
  return `Changed to fit ${formatCount(group.count, 'die', 'dice')}: ${selection || 'nothing is dropped'}.`;
}

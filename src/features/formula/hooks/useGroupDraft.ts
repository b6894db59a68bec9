import { useState } from 'react';

import {
  countDice,
  findLabelError,
  findPoolError,
  getPoolScaling,
  getPoolSelection,
  listGroupInfo,
  listTotalGroups,
  MAX_DIE_COUNT,
  normalizeLabel,
  removeGroup,
  resizeGroup,
  supportsPoolSelection,
  type GroupRules,
  type Pool,
  type PoolGroup,
  type Scaling,
  type Selection,
} from '@/core';

import { applyGroupEdit, describeAdjustment, type GroupEdit } from '../logic/groupEdit';

const SET_MEMBER_MESSAGE =
  "These dice can't do that while the roll picks among several kinds of dice.";

/**
 * Edits one group and the rules of its pool. Each edit is applied to `basePool`, which must not
 * change, so `groupIndex` stays correct after the group merges with another, and a later edit
 * separates them again.
 */
export function useGroupDraft(basePool: Pool, groupIndex: number, onChange: (pool: Pool) => void) {
  const baseGroup = basePool.groups[groupIndex];
  const { label: baseLabel, isTarget } = listGroupInfo(basePool)[groupIndex];
  const [edit, setEdit] = useState<GroupEdit>({ group: baseGroup, label: baseLabel });
  const [labelText, setLabelText] = useState(baseLabel ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  const group = resizeGroup(edit.group, edit.group.count);
  const pool = applyGroupEdit(basePool, groupIndex, edit);
  const selection = getPoolSelection(pool);
  const label = normalizeLabel(labelText);

  /** Applies the first valid item of `patches`. If none is valid, the notice names the error. */
  const applyPatches = (patches: readonly Partial<GroupEdit>[]) => {
    const pools = patches.map((patch) =>
      applyGroupEdit(basePool, groupIndex, { ...edit, ...patch }),
    );
    const errors = pools.map(findPoolError);
    const index = errors.indexOf(null);
    if (index < 0) {
      setErrorMessage(errors[0]?.code === 'set-members' ? SET_MEMBER_MESSAGE : errors[0]?.message);
      return;
    }
    setEdit({ ...edit, ...patches[index] });
    setErrorMessage(undefined);
    onChange(pools[index]);
  };

  return {
    group,
    pool,
    isTarget,
    selection,
    offersSelection:
      selection !== null || (listTotalGroups(pool).length > 1 && supportsPoolSelection(pool)),
    scaling: edit.scaling === undefined ? getPoolScaling(basePool) : edit.scaling,
    labelText,
    labelError: label && findLabelError(label)?.message,
    notice: errorMessage ?? describeAdjustment(basePool, groupIndex, edit),
    maxCount:
      Math.floor(MAX_DIE_COUNT / (basePool.repeatCount ?? 1)) -
      countDice(basePool) +
      baseGroup.count,

    updateGroup: (patch: Partial<PoolGroup>) =>
      applyPatches([{ group: { ...edit.group, ...patch } }]),
    updateRules: (...patches: GroupRules[]) =>
      applyPatches(
        patches.map((patch) => ({ group: { ...group, rules: { ...group.rules, ...patch } } })),
      ),
    updateLabel: (text: string) => {
      setLabelText(text);
      const nextLabel = normalizeLabel(text);
      if (!nextLabel || !findLabelError(nextLabel)) applyPatches([{ label: nextLabel || null }]);
    },
    updateSelection: (...selections: (Selection | null)[]) =>
      applyPatches(selections.map((nextSelection) => ({ selection: nextSelection }))),
    updateScaling: (scaling: Scaling | null) => applyPatches([{ scaling }]),
    deleteGroup: () => onChange(removeGroup(basePool, groupIndex)),
  };
}

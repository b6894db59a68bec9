import { useState } from 'react';

import {
  countDice,
  findPoolFault,
  MAX_DIE_COUNT,
  removeGroup,
  replaceGroup,
  resizeGroup,
  type GroupRules,
  type Pool,
  type PoolGroup,
} from '@/core';

/**
 * Edits one group. Each edit is applied to `initialPool` as it was on mount, so `groupIndex` stays
 * correct after the group merges with another, and a later edit separates them again.
 */
export function useGroupDraft(
  initialPool: Pool,
  groupIndex: number,
  onChange: (pool: Pool) => void,
) {
  const [basePool] = useState(initialPool);
  const baseGroup = basePool.groups[groupIndex];
  // Its keep and drop rules may exceed its count, so typing "10" loses no rule at "1".
  const [requestedGroup, setRequestedGroup] = useState(baseGroup);

  const fitGroup = (target: PoolGroup) => resizeGroup(target, target.count);
  const createPool = (target: PoolGroup) => replaceGroup(basePool, groupIndex, target);
  const group = fitGroup(requestedGroup);
  const otherDieCount = countDice(basePool) - baseGroup.count;

  const updateGroup = (patch: Partial<PoolGroup>) => {
    const nextGroup = { ...requestedGroup, ...patch };
    setRequestedGroup(nextGroup);
    onChange(createPool(fitGroup(nextGroup)));
  };

  /** Applies the first valid item of `patches` and returns null, or returns the last one's fault. */
  const updateRules = (patches: readonly GroupRules[]) => {
    let fault = null;
    for (const patch of patches) {
      const rules = { ...group.rules, ...patch };
      fault = findPoolFault(createPool({ ...group, rules }));
      if (fault) continue;
      updateGroup({ rules });
      break;
    }
    return fault;
  };

  return {
    group,
    pool: createPool(group),
    requestedRules: requestedGroup.rules,
    maxCount: Math.floor(MAX_DIE_COUNT / (basePool.repeatCount ?? 1)) - otherDieCount,
    updateGroup,
    updateRules,
    deleteGroup: () => onChange(removeGroup(basePool, groupIndex)),
  };
}

import { useState } from 'react';

import {
  countDice,
  findPoolError,
  formatCount,
  MAX_DIE_COUNT,
  removeGroup,
  replaceGroup,
  resizeGroup,
  type GroupRules,
  type Pool,
  type PoolGroup,
} from '@/core';

import { describeSelection } from '../logic/describePool';

/** Returns null when the count of `group` left `requestedRules` unchanged. */
function describeAdjustment({ count, rules = {} }: PoolGroup, requestedRules: GroupRules = {}) {
  const selection = describeSelection(rules);
  if (selection === describeSelection(requestedRules)) return null;
  return `Changed to fit ${formatCount(count, 'die', 'dice')}: ${selection || 'nothing is dropped'}.`;
}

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
  const [faultMessage, setFaultMessage] = useState<string>();

  const fitGroup = (target: PoolGroup) => resizeGroup(target, target.count);
  const createPool = (target: PoolGroup) => replaceGroup(basePool, groupIndex, target);
  const group = fitGroup(requestedGroup);
  const otherDieCount = countDice(basePool) - baseGroup.count;

  const updateGroup = (patch: Partial<PoolGroup>) => {
    const nextGroup = { ...requestedGroup, ...patch };
    setRequestedGroup(nextGroup);
    setFaultMessage(undefined);
    onChange(createPool(fitGroup(nextGroup)));
  };

  /** Applies the first valid item of `patches`. If none is valid, the notice names the fault. */
  const updateRules = (...patches: GroupRules[]) => {
    const candidates = patches.map((patch) => ({ ...group.rules, ...patch }));
    const faults = candidates.map((rules) => findPoolError(createPool({ ...group, rules })));
    if (faults.includes(null)) updateGroup({ rules: candidates[faults.indexOf(null)] });
    else setFaultMessage(faults[0]?.message);
  };

  return {
    group,
    pool: createPool(group),
    notice: faultMessage ?? describeAdjustment(group, requestedGroup.rules),
    maxCount: Math.floor(MAX_DIE_COUNT / (basePool.repeatCount ?? 1)) - otherDieCount,
    updateGroup,
    updateRules,
    deleteGroup: () => onChange(removeGroup(basePool, groupIndex)),
  };
}

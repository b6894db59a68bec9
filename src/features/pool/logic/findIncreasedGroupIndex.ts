import type { PoolGroup } from '@/core';

/** Returns the index of the first group that is new or has more dice; -1 if none, or on a removal. */
export function findIncreasedGroupIndex(
  previousGroups: readonly PoolGroup[],
  groups: readonly PoolGroup[],
): number {
  if (groups.length < previousGroups.length) return -1;
  return groups.findIndex((group, index) => group.count > (previousGroups.at(index)?.count ?? 0));
}

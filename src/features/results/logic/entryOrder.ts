import type { RollEntry } from '@/core';

/** The display order of a repeated roll's entries. */
export type EntryOrder = 'rolled' | 'descending' | 'ascending';

/** Sorts by total. Equal totals keep their rolled order. */
export function sortEntries(
  entries: readonly RollEntry[],
  order: EntryOrder,
): readonly RollEntry[] {
  if (order === 'rolled') return entries;
  const sign = order === 'ascending' ? 1 : -1;
  return [...entries].sort((left, right) => sign * (left.outcome.total - right.outcome.total));
}

/** Keep and drop rules, which groups and sets share. */
import { getDropCounts } from './rules';
import type { Selection } from './types';

export const NO_SELECTION: Selection = {
  keepHighest: undefined,
  keepLowest: undefined,
  dropHighest: undefined,
  dropLowest: undefined,
};

/** Returns the `items` that `selection` discards. On a tie, the earlier item is the lower. */
export function listDroppedItems<Item extends { value: number }>(
  items: readonly Item[],
  selection: Selection,
): Item[] {
  const { lowest, highest } = getDropCounts(items.length, selection);
  const sortedItems = items.slice().sort((left, right) => left.value - right.value);
  sortedItems.splice(lowest, items.length - lowest - highest);
  return sortedItems;
}

/** Returns the sum of the `values` that `selection` keeps. */
export function sumKeptValues(values: readonly number[], selection: Selection): number {
  const items = values.map((value) => ({ value }));
  for (const item of listDroppedItems(items, selection)) item.value = 0;
  return items.reduce((sum, item) => sum + item.value, 0);
}

/** Lowers or unsets the rules that `count` items cannot satisfy. */
export function fitSelection(selection: Selection, count: number): Selection {
  const limitAmount = (amount: number | undefined, max: number) =>
    Math.min(amount ?? 0, max) || undefined;
  const dropLowest = limitAmount(selection.dropLowest, count - 1);
  return {
    keepHighest: limitAmount(selection.keepHighest, count),
    keepLowest: limitAmount(selection.keepLowest, count),
    dropHighest: limitAmount(selection.dropHighest, count - 1 - (dropLowest ?? 0)),
    dropLowest,
  };
}

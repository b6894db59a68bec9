/** Keep and drop rules, which groups and sets share. */
import { getDropCounts } from './rules';
import type { Selection } from './types';

export const NO_SELECTION: Selection = {
  keepHighest: undefined,
  keepLowest: undefined,
  dropHighest: undefined,
  dropLowest: undefined,
};

/**
 * Returns the dice or members of a valid pool that `selection` discards. On a tie, the earlier item
 * is the lower.
 */
export function listDroppedItems<Item extends { value: number }>(
  items: readonly Item[],
  selection: Selection,
): Item[] {
  const itemCount = items.length;
  const { lowest, highest } = getDropCounts(itemCount, selection);
  // A key encodes (value, index), because a typed array sorts without a comparator callback.
  const sortKeys = new Int32Array(itemCount);
  for (let index = 0; index < itemCount; index++) {
    sortKeys[index] = items[index].value * itemCount + index;
  }
  sortKeys.sort();

  const droppedCount = lowest + highest;
  const keptCount = itemCount - droppedCount;
  const droppedItems = new Array<Item>(droppedCount);
  for (let index = 0; index < droppedCount; index++) {
    const remainder = sortKeys[index < lowest ? index : index + keptCount] % itemCount;
    droppedItems[index] = items[remainder < 0 ? remainder + itemCount : remainder];
  }
  return droppedItems;
}

/** Returns the sum of the `values` that `selection` keeps. */
export function sumKeptValues(values: readonly number[], selection: Selection): number {
  const { lowest, highest } = getDropCounts(values.length, selection);
  const sortedValues = new Float64Array(values).sort();
  let sum = 0;
  for (let rank = lowest; rank < values.length - highest; rank++) sum += sortedValues[rank];
  return sum;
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

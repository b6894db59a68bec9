/** Immutable and idempotent edits of a non-empty list of collections. */
import { MAX_PRESET_NAME_LENGTH } from './limits';
import type { Preset, PresetCollection } from './types';

type Collections = readonly PresetCollection[];

interface Identified {
  id: string;
}

export function removeItem<Item extends Identified>(items: readonly Item[], itemId: string) {
  return items.filter(({ id }) => id !== itemId);
}

/** Replaces the item that has the id of `item`, or else inserts `item` at `index`. */
export function upsertItem<Item extends Identified>(
  items: readonly Item[],
  item: Item,
  index = items.length,
): readonly Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((current) => (current.id === item.id ? item : current))
    : [...items.slice(0, index), item, ...items.slice(index)];
}

export function reorderItem<Item extends Identified>(
  items: readonly Item[],
  itemId: string,
  targetIndex: number,
): readonly Item[] {
  const item = items.find(({ id }) => id === itemId);
  return item ? upsertItem(removeItem(items, itemId), item, targetIndex) : items;
}

/** Falls back to the first collection when `collectionId` is null or no longer exists. */
export function resolveCollection(
  collections: Collections,
  collectionId: string | null,
): PresetCollection {
  return collections.find(({ id }) => id === collectionId) ?? collections[0];
}

export function locatePreset(collections: Collections, presetId: string | undefined) {
  for (const collection of collections) {
    const preset = collection.presets.find(({ id }) => id === presetId);
    if (preset) return { collection, preset };
  }
  return null;
}

export function findPreset(collections: Collections, presetId: string): Preset | undefined {
  return locatePreset(collections, presetId)?.preset;
}

export function mapPresetLists(
  collections: Collections,
  getPresets: (collection: PresetCollection) => readonly Preset[],
): Collections {
  return collections.map((collection) => ({ ...collection, presets: getPresets(collection) }));
}

/** Upserts `preset` into one collection and removes it from the others. */
export function upsertPreset(
  collections: Collections,
  collectionId: string,
  preset: Preset,
  index?: number,
): Collections {
  const targetId = resolveCollection(collections, collectionId).id;
  return mapPresetLists(collections, ({ id, presets }) =>
    id === targetId ? upsertItem(presets, preset, index) : removeItem(presets, preset.id),
  );
}

/** Returns the first of `name (2)`, `name (3)`, … that no sibling has, within the length limit. */
export function createCopyName(name: string, siblings: readonly { name: string }[]): string {
  const usedNames = new Set(siblings.map((sibling) => sibling.name));
  const characters = Array.from(name.replace(/ \(\d+\)$/, ''));
  for (let copyNumber = 2; ; copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const stem = characters.slice(0, MAX_PRESET_NAME_LENGTH - suffix.length).join('');
    if (!usedNames.has(stem + suffix)) return stem + suffix;
  }
}

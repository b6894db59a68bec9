import {
  addMissingVariables,
  createCopyName,
  listDefinitions,
  listUsedVariables,
  type Bonus,
  type Preset,
  type PresetCollection,
  type Variable,
} from '@/core';
import { getUniqueKey, listChangedFields } from '@/core/guards';

import { INITIAL_COLLECTION_NAME } from '../repositories/presetRepository';

export type CollectionItem = Preset | Variable | Bonus;
export type ItemFieldName = keyof (Preset & Variable & Bonus);

export interface CollectionAddition {
  name: string;
  isNewCollection: boolean;
  presets: readonly Preset[];
  variables: readonly Variable[];
  bonuses: readonly Bonus[];
}

/** Two versions of one item. */
export interface ItemConflict {
  local: CollectionItem;
  imported: CollectionItem;
  changedFields: readonly ItemFieldName[];
}

interface CollectionMerge {
  collections: readonly PresetCollection[];
  additions: CollectionAddition[];
  conflicts: ItemConflict[];
}

function listItems({ presets, variables = [], bonuses = [] }: Omit<PresetCollection, 'id'>) {
  return [...presets, ...variables, ...bonuses];
}

function isInitialValue(collections: readonly PresetCollection[]): boolean {
  const [first] = collections;
  return (
    collections.length === 1 &&
    first.name === INITIAL_COLLECTION_NAME &&
    listItems(first).length === 0
  );
}

function selectMissingItems<Item extends CollectionItem>(
  localItems: readonly Item[] = [],
  importedItems: readonly Item[] = [],
): Item[] {
  const localKeys = new Set(localItems.map(getUniqueKey));
  return importedItems.filter((item) => !localKeys.has(getUniqueKey(item)));
}

function appendItems(
  collection: PresetCollection,
  { presets, variables, bonuses }: CollectionAddition,
): PresetCollection {
  return {
    ...addMissingVariables(collection, variables),
    presets: [...collection.presets, ...presets],
    ...(bonuses.length > 0 && { bonuses: [...(collection.bonuses ?? []), ...bonuses] }),
  };
}

/** A preset that the user moved is replaced in `collection`, which can lack its variables. */
function addUsedVariables(
  collection: PresetCollection,
  imported: PresetCollection,
): PresetCollection {
  const presets = collection.presets.filter((preset) => imported.presets.includes(preset));
  return addMissingVariables(
    collection,
    listUsedVariables(imported, presets.flatMap(listDefinitions)),
  );
}

/**
 * Adds the missing collections and items. A preset that exists in any local collection keeps its
 * collection and index, and an item changes only if its imported version is in `replacements`.
 */
export function mergeCollections(
  localCollections: readonly PresetCollection[],
  importedCollections: readonly PresetCollection[],
  replacements: ReadonlySet<CollectionItem> = new Set(),
): CollectionMerge {
  const additions: CollectionAddition[] = [];
  const conflicts: ItemConflict[] = [];
  if (importedCollections.length === 0 || isInitialValue(importedCollections)) {
    return { collections: localCollections, additions, conflicts };
  }

  function resolveConflicts<Item extends CollectionItem>(
    localItems: readonly Item[],
    importedItems: readonly Item[] = [],
  ): Item[] {
    const importedByKey = new Map(importedItems.map((item) => [getUniqueKey(item), item]));
    return localItems.map((local) => {
      const imported = importedByKey.get(getUniqueKey(local)) ?? local;
      const changedFields = listChangedFields(local, imported) as ItemFieldName[];
      if (changedFields.length > 0) conflicts.push({ local, imported, changedFields });
      return replacements.has(imported) ? imported : local;
    });
  }

  const importedPresets = importedCollections.flatMap(({ presets }) => presets);
  // An unused first collection is dropped, so that the names and order of the file are restored.
  const keptCollections = isInitialValue(localCollections) ? [] : localCollections;
  const collections = keptCollections.map((local): PresetCollection => {
    const imported = importedCollections.find(({ id }) => id === local.id);
    return {
      ...local,
      presets: resolveConflicts(local.presets, importedPresets),
      ...(local.variables && { variables: resolveConflicts(local.variables, imported?.variables) }),
      ...(local.bonuses && { bonuses: resolveConflicts(local.bonuses, imported?.bonuses) }),
    };
  });

  const localPresetIds = new Set(
    keptCollections.flatMap(({ presets }) => presets.map(getUniqueKey)),
  );
  for (const imported of importedCollections) {
    let index = keptCollections.findIndex(({ id }) => id === imported.id);
    const isNewCollection = index < 0;
    if (isNewCollection) {
      const name = keptCollections.some((local) => local.name === imported.name)
        ? createCopyName(imported.name, [...collections, ...importedCollections])
        : imported.name;
      index = collections.push({ id: imported.id, name, presets: [] }) - 1;
    }
    const target = collections[index];
    const addition = {
      name: target.name,
      isNewCollection,
      presets: imported.presets.filter(({ id }) => !localPresetIds.has(id)),
      variables: selectMissingItems(target.variables, imported.variables),
      bonuses: selectMissingItems(target.bonuses, imported.bonuses),
    };
    collections[index] = appendItems(target, addition);
    if (isNewCollection || listItems(addition).length > 0) additions.push(addition);
  }
  return {
    collections: collections.map((collection) =>
      importedCollections.reduce(addUsedVariables, collection),
    ),
    additions,
    conflicts,
  };
}

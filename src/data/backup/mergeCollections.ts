import { createCopyName, type PresetCollection } from '@/core';

import { presetRepository } from '../repositories/presetRepository';
import type { Backup } from './backupFormat';

/** Every install starts with this collection, so its id does not identify it across devices. */
const [INITIAL_COLLECTION] = presetRepository.defaultValue;

export interface CollectionAddition {
  name: string;
  isNewCollection: boolean;
  presetNames: readonly string[];
}

interface CollectionMerge {
  collections: readonly PresetCollection[];
  additions: CollectionAddition[];
}

function isInitialValue(collections: readonly PresetCollection[]): boolean {
  return (
    collections.length === 1 &&
    collections[0].name === INITIAL_COLLECTION.name &&
    collections[0].presets.length === 0
  );
}

/** Returns the local collection that `imported` is a copy of. */
export function findLocalCollection(
  localCollections: readonly PresetCollection[],
  imported: PresetCollection,
  backup: Backup,
): PresetCollection | undefined {
  const presetIds = new Set(imported.presets.map(({ id }) => id));
  const sharesPreset = ({ presets }: PresetCollection) =>
    presets.some(({ id }) => presetIds.has(id));
  const matchesById = (local: PresetCollection) => {
    if (local.id !== imported.id) return false;
    if (local.id !== INITIAL_COLLECTION.id || presetIds.size === 0 || sharesPreset(local))
      return true;
    return local.name === imported.name && (backup.kind === 'full' || local.presets.length === 0);
  };
  // An earlier import gave the copy a new id if its own was in use.
  const matchesByContent = (local: PresetCollection) =>
    sharesPreset(local) && !backup.presets.some(({ id }) => id === local.id);
  return localCollections.find(matchesById) ?? localCollections.find(matchesByContent);
}

/** Only adds: a preset whose id exists in any local collection keeps its content and position. */
export function mergeCollections(
  localCollections: readonly PresetCollection[],
  backup: Backup,
  createId: () => string,
): CollectionMerge {
  if (backup.presets.length === 0 || isInitialValue(backup.presets)) {
    return { collections: localCollections, additions: [] };
  }
  // An unused first collection gives way, so that the names and order of the file are restored.
  const keptCollections = isInitialValue(localCollections) ? [] : localCollections;
  const localPresetIds = new Set(
    keptCollections.flatMap(({ presets }) => presets.map(({ id }) => id)),
  );
  const collections = [...keptCollections];
  const additions: CollectionAddition[] = [];

  for (const imported of backup.presets) {
    const presets = imported.presets.filter(({ id }) => !localPresetIds.has(id));
    const local = findLocalCollection(keptCollections, imported, backup);
    const isIdInUse = keptCollections.some(({ id }) => id === imported.id);
    if (presets.length === 0 && (local || isIdInUse)) continue;
    const presetNames = presets.map(({ name }) => name);
    if (local) {
      const index = keptCollections.indexOf(local);
      collections[index] = { ...local, presets: [...collections[index].presets, ...presets] };
      additions.push({ name: local.name, isNewCollection: false, presetNames });
    } else {
      const isNameInUse = keptCollections.some(({ name }) => name === imported.name);
      const name = isNameInUse
        ? createCopyName(imported.name, [...collections, ...backup.presets])
        : imported.name;
      collections.push({ id: isIdInUse ? createId() : imported.id, name, presets });
      additions.push({ name, isNewCollection: true, presetNames });
    }
  }
  return { collections, additions };
}

/** A collection is identified by its id alone, except the first collection of format version 1. */
import type { PresetCollection } from '@/core';

import type { Backup } from './backupFormat';

/** In version 1, the first collection of every device has this id. */
export const LEGACY_COLLECTION_ID = 'default';
const LEGACY_ID_PREFIX = 'v1-';

/** The prefix records that other devices can know the same collection under another id. */
export function replaceLegacyId(createId: () => string): string {
  return LEGACY_ID_PREFIX + createId();
}

function hasLegacyId({ id }: PresetCollection): boolean {
  return id === LEGACY_COLLECTION_ID || id.startsWith(LEGACY_ID_PREFIX);
}

function isLegacyCopy(local: PresetCollection, imported: PresetCollection, kind: Backup['kind']) {
  if (!hasLegacyId(local) && !hasLegacyId(imported)) return false;
  const importedIds = new Set(imported.presets.map(({ id }) => id));
  const sharesPreset = local.presets.some(({ id }) => importedIds.has(id));
  const areFirstCollections = imported.id === LEGACY_COLLECTION_ID && hasLegacyId(local);
  // An earlier import can have appended a copy number to the local name.
  if (sharesPreset) return areFirstCollections || local.name.startsWith(imported.name);
  const isEitherEmpty = importedIds.size === 0 || local.presets.length === 0;
  return (
    local.name === imported.name && (isEitherEmpty || (areFirstCollections && kind === 'full'))
  );
}

/** Returns the collections of `backup` under the ids that they have, or will have, on this device. */
export function assignLocalIds(
  localCollections: readonly PresetCollection[],
  { kind, presets: importedCollections }: Backup,
  createId: () => string,
): PresetCollection[] {
  const claimedIds = new Set(importedCollections.map(({ id }) => id));
  claimedIds.delete(LEGACY_COLLECTION_ID);

  function findLocalCollection(imported: PresetCollection): PresetCollection | undefined {
    return (
      localCollections.find(({ id }) => id === imported.id && id !== LEGACY_COLLECTION_ID) ??
      localCollections.find(
        (local) => !claimedIds.has(local.id) && isLegacyCopy(local, imported, kind),
      )
    );
  }

  /** A full backup keeps the legacy id where it is free, so that a restore changes nothing. */
  function selectNewId({ id: importedId }: PresetCollection): string {
    const isUsable = kind === 'full' && !localCollections.some(({ id }) => id === importedId);
    return importedId !== LEGACY_COLLECTION_ID || isUsable ? importedId : replaceLegacyId(createId);
  }

  /** A new shared collection arrives whole: a preset that another collection holds is copied. */
  function assignPresetIds({ presets }: PresetCollection, id: string, local?: PresetCollection) {
    const presetIds = new Set(
      (local ? [local] : localCollections).flatMap((collection) =>
        collection.presets.map((preset) => preset.id),
      ),
    );
    return presets.map((preset) => {
      // Derived, so that a later file of the same collection finds the copy.
      const copyId = `${preset.id.slice(0, 36)}:${id.slice(-12)}`;
      return presetIds.has(local ? copyId : preset.id) ? { ...preset, id: copyId } : preset;
    });
  }

  return importedCollections.map((imported) => {
    const local = findLocalCollection(imported);
    const id = local?.id ?? selectNewId(imported);
    claimedIds.add(id);
    const presets = kind === 'full' ? imported.presets : assignPresetIds(imported, id, local);
    return { ...imported, id, presets };
  });
}

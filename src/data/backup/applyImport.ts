import { getPresetPool } from '@/core';

import type { DataLayer } from '../createDataLayer';
import { exceedsPresetStorageLimit } from '../repositories/presetRepository';
import { BackupError, type Backup } from './backupFormat';
import { importBackup } from './importBackup';
import { findLocalCollection } from './mergeCollections';
import { replaceConflictingPresets, type PresetConflict } from './presetConflicts';
import { selectImportChanges, type ImportOptions, type ImportPreview } from './previewImport';

async function commitReplacements(
  { stores, actions }: DataLayer,
  conflicts: readonly PresetConflict[],
): Promise<void> {
  const isStored = await stores.presets.commitValue((localCollections) => {
    const collections = replaceConflictingPresets(localCollections, conflicts);
    if (exceedsPresetStorageLimit(collections)) {
      throw new RangeError('the replaced presets exceed the preset storage limit');
    }
    return collections;
  });
  if (!isStored) {
    throw new BackupError(
      "The file's version of your rolls couldn't be saved. Delete some saved rolls or free some space, then import it again.",
    );
  }
  const loadedPresetId = stores.pool.getState().preset?.id;
  const loadedPreset = conflicts.find(({ local }) => local.id === loadedPresetId)?.imported;
  if (loadedPreset) actions.loadPool(getPresetPool(loadedPreset), loadedPreset);
}

function activateImportedCollection({ stores, actions }: DataLayer, backup: Backup): void {
  const imported = backup.presets.at(0);
  const local = imported && findLocalCollection(stores.presets.getValue(), imported, backup);
  if (local) actions.updateSettings({ activeCollectionId: local.id });
}

/**
 * Runs a confirmed import: merges the file, replaces conflicting presets on request, and activates
 * a shared collection. Throws a `BackupError` if a write fails.
 */
export async function applyImport(
  dataLayer: DataLayer,
  preview: ImportPreview,
  options: ImportOptions,
): Promise<void> {
  await importBackup(dataLayer, preview, options);
  if (selectImportChanges(preview, options).changesPresets) {
    await commitReplacements(dataLayer, preview.presetConflicts);
  }
  if (preview.backup.kind === 'collection') activateImportedCollection(dataLayer, preview.backup);
}

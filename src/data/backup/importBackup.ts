import { EMPTY_POOL, formatList } from '@/core';

import type { DataLayer } from '../createDataLayer';
import { exceedsPresetStorageLimit } from '../repositories/presetRepository';
import type { Mutation, PersistedStore } from '../stores/PersistedStore';
import { BackupError, MAX_BACKUP_BYTE_COUNT } from './backupFormat';
import { findUnreadableNames } from './findUnreadableNames';
import { mergeCollections } from './mergeCollections';
import { mergeHistory } from './mergeHistory';
import { parseBackup } from './parseBackup';
import {
  mergeCustomDice,
  previewImport,
  selectImportChanges,
  type ImportOptions,
  type ImportPreview,
} from './previewImport';

/** Resolves to null if the user cancels, and throws a `BackupError` for a refused file. */
export async function pickBackup(dataLayer: DataLayer): Promise<ImportPreview | null> {
  const file = await dataLayer.services.fileTransfer.pickTextFile(MAX_BACKUP_BYTE_COUNT);
  if (file.status === 'cancelled') return null;
  if (file.status === 'too-large') {
    throw new BackupError('This file is over 10 MB, which is too large to be a Tumblewick file.');
  }
  const backup = parseBackup(file.text);
  const unreadableNames = await findUnreadableNames(dataLayer.stores, backup.kind);
  if (unreadableNames.length > 0) {
    throw new BackupError(
      `Your ${formatList(unreadableNames)} couldn't be loaded. Restart the app and try again.`,
    );
  }
  return previewImport(dataLayer, backup);
}

/**
 * Merges into the freshly read value of each key, because another tab may have written since the
 * preview. Each key is one write. Throws a `BackupError` that names the keys left unchanged.
 */
export async function importBackup(
  { stores, services, actions }: DataLayer,
  preview: ImportPreview,
  options: ImportOptions,
): Promise<void> {
  const { backup, settingChanges } = preview;
  const { history, changesSettings } = selectImportChanges(preview, options);
  const failedNames: string[] = [];

  async function commitMutation<Value>(store: PersistedStore<Value>, mutation: Mutation<Value>) {
    const isStored = await store.commitValue(mutation);
    if (!isStored) failedNames.push(store.repository.displayName);
    return isStored;
  }

  // Presets go first: under a nearly full quota they are the hardest data to recreate.
  if (preview.collectionAdditions.length > 0) {
    await commitMutation(stores.presets, (localCollections) => {
      const { collections } = mergeCollections(localCollections, backup, services.createId);
      if (exceedsPresetStorageLimit(collections)) {
        throw new RangeError('the merged collections exceed the preset storage limit');
      }
      return collections;
    });
  }
  if (preview.addedDice.length > 0) {
    await commitMutation(stores.customDice, (dice) => mergeCustomDice(dice, backup));
  }
  if (changesSettings) {
    const isStored = await commitMutation(stores.settings, (settings) => ({
      ...settings,
      ...settingChanges,
    }));
    if (isStored && 'lastPool' in settingChanges)
      actions.loadPool(settingChanges.lastPool ?? EMPTY_POOL);
  }
  if (history.addedCount > 0) {
    await commitMutation(
      stores.history,
      (records) => mergeHistory(records, backup.rolls, history.evictedCount).records,
    );
  }

  if (failedNames.length > 0) {
    throw new BackupError(
      `The file's ${formatList(failedNames)} couldn't be saved. Free some space, then import it again to add what's missing.`,
    );
  }
}

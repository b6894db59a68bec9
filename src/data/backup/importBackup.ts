import { formatList } from '@/core';

import type { DataLayer } from '../createDataLayer';
import type { Mutation, PersistedStore } from '../stores/PersistedStore';
import { BackupError, MAX_BACKUP_BYTE_COUNT } from './backupFormat';
import { findUnloadedNames } from './findUnloadedNames';
import { mergeCollections } from './mergeCollections';
import { mergeHistory } from './mergeHistory';
import { parseBackup } from './parseBackup';
import {
  mergeCustomDice,
  previewImport,
  selectImportChanges,
  validateCollectionLimits,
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
  const unloadedNames = await findUnloadedNames(dataLayer.stores, backup.kind);
  if (unloadedNames.length > 0) {
    throw new BackupError(
      `Your ${formatList(unloadedNames)} couldn't be loaded. Restart the app and try again.`,
    );
  }
  return previewImport(dataLayer, backup);
}

/**
 * Merges into the freshly read value of each key, because another tab may have written since the
 * preview. Each key is one write. Throws a `BackupError` that names the keys left unchanged.
 */
export async function importBackup(
  { stores, actions }: DataLayer,
  preview: ImportPreview,
  options: ImportOptions,
): Promise<void> {
  const { backup, settingChanges } = preview;
  const { history, changesSettings, replacements } = selectImportChanges(preview, options);
  const failedNames: string[] = [];

  async function commitMutation<Value>(store: PersistedStore<Value>, mutation: Mutation<Value>) {
    const isStored = await store.commitValue(mutation);
    if (!isStored) failedNames.push(store.repository.displayName);
    return isStored;
  }

  // Presets go first: under a nearly full quota they are the hardest data to recreate.
  if (preview.collectionAdditions.length > 0 || replacements.size > 0) {
    await commitMutation(stores.presets, (localCollections) => {
      const { collections } = mergeCollections(localCollections, backup.presets, replacements);
      validateCollectionLimits(collections);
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
    if (isStored) actions.restorePool();
  } else if (backup.kind === 'collection' && failedNames.length === 0) {
    actions.updateSettings({ activeCollectionId: backup.presets.at(0)?.id ?? null });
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

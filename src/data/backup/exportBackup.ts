import type { PresetCollection } from '@/core';
import type { Services } from '@/services/types';

import type { DataLayer } from '../createDataLayer';
import type { Stores } from '../stores/createStores';
import { listUnreadableParts } from '../stores/StorageRow';
import { formatBackupFileName, serializeBackup, type Backup } from './backupFormat';
import { LEGACY_COLLECTION_ID, replaceLegacyId } from './collectionIds';

function exportFile(
  services: Services,
  kind: Backup['kind'],
  sections: Partial<Backup>,
): Promise<void> {
  const exportedAt = services.getCurrentDate().toISOString();
  const backup = {
    kind,
    exportedAt,
    settings: null,
    dieTypes: [],
    presets: [],
    rolls: [],
    ...sections,
  };
  return services.fileTransfer.exportTextFile(
    formatBackupFileName(backup),
    serializeBackup(backup),
  );
}

async function readUnreadableSection({ persistedStores }: Stores): Promise<Backup['unreadable']> {
  await Promise.all(persistedStores.map((store) => store.loadRecoveredText()));
  const entries = persistedStores
    .map(
      ({ repository, row }) =>
        [repository.key, listUnreadableParts(row.unreadableData.getState())] as const,
    )
    .filter(([, parts]) => parts.length > 0);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/**
 * Exports the displayed values, which include changes whose write failed. The caller first tells
 * the user about each key that `findUnloadedNames` returns.
 */
export async function exportAllData({ stores, services }: DataLayer): Promise<void> {
  const unreadable = await readUnreadableSection(stores);
  return exportFile(services, 'full', {
    // An import must not offer the displayed defaults as the user's settings.
    settings: stores.settings.hasBeenRead ? stores.settings.getValue() : null,
    dieTypes: stores.customDice.getValue(),
    presets: stores.presets.getValue(),
    rolls: stores.history.getValue(),
    unreadable,
  });
}

/** Stores a unique id for the collection that has the legacy id, and returns it. */
function migrateLegacyId({ stores, services, actions }: DataLayer): string {
  const id = replaceLegacyId(services.createId);
  void stores.presets.updateValue((collections) =>
    collections.map((current) =>
      current.id === LEGACY_COLLECTION_ID ? { ...current, id } : current,
    ),
  );
  if (stores.settings.getValue().activeCollectionId === LEGACY_COLLECTION_ID) {
    actions.updateSettings({ activeCollectionId: id });
  }
  return id;
}

export function exportCollection(
  dataLayer: DataLayer,
  collection: PresetCollection,
): Promise<void> {
  const id = collection.id === LEGACY_COLLECTION_ID ? migrateLegacyId(dataLayer) : collection.id;
  return exportFile(dataLayer.services, 'collection', { presets: [{ ...collection, id }] });
}

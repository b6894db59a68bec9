import type { PresetCollection } from '@/core';
import type { Services } from '@/services/types';

import type { DataLayer } from '../createDataLayer';
import { formatBackupFileName, serializeBackup, type Backup } from './backupFormat';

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

/**
 * Exports the displayed values, which include changes whose write failed. The caller first tells
 * the user about each key that `findUnreadableNames` returns.
 */
export function exportAllData({ stores, services }: DataLayer): Promise<void> {
  return exportFile(services, 'full', {
    // An import must not offer the displayed defaults as the user's settings.
    settings: stores.settings.hasBeenRead ? stores.settings.getValue() : null,
    dieTypes: stores.customDice.getValue(),
    presets: stores.presets.getValue(),
    rolls: stores.history.getValue(),
  });
}

export function exportCollection(services: Services, collection: PresetCollection): Promise<void> {
  return exportFile(services, 'collection', { presets: [collection] });
}

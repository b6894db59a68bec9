import type { PresetCollection } from '@/core';
import { useDataLayer } from '@/data';
import { exportCollection } from '@/data/backup/exportBackup';

export const EXPORT_FAILURE_MESSAGE =
  "The file couldn't be created. Free some space and try again.";

/** Shares a collection from outside the Backup section, and reports a failure with a toast. */
export function useShareCollection() {
  const dataLayer = useDataLayer();
  return (collection: PresetCollection) => {
    exportCollection(dataLayer, collection).catch(() =>
      dataLayer.actions.showToast(EXPORT_FAILURE_MESSAGE),
    );
  };
}

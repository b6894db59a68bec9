import { useState } from 'react';

import type { PresetCollection } from '@/core';
import { useDataLayer } from '@/data';
import {
  BackupError,
  exportAllData,
  exportCollection,
  findUnloadedNames,
  importBackup,
  pickBackup,
  type ImportOptions,
  type ImportPreview,
} from '@/data/backup';

import { EXPORT_FAILURE_MESSAGE } from './useShareCollection';

type BackupDialog =
  | { type: 'share-collection' }
  | { type: 'partial-export'; unloadedNames: readonly string[] }
  | { type: 'import-preview'; preview: ImportPreview }
  | ({ type: 'failure' } & FailureText);

interface FailureText {
  title: string;
  message: string;
}

const EXPORT_FAILURE: FailureText = {
  title: 'Nothing was exported',
  message: EXPORT_FAILURE_MESSAGE,
};
const PICK_FAILURE: FailureText = {
  title: 'Nothing was imported',
  message: "The file couldn't be opened. Save a copy on this device and try again.",
};
const IMPORT_FAILURE: FailureText = {
  title: "The import didn't finish",
  message: "Import the file again to add what's missing.",
};

/** The open dialog of the Backup section, and the operations that lead from one to the next. */
export function useBackupFlow() {
  const dataLayer = useDataLayer();
  const [dialog, setDialog] = useState<BackupDialog | null>(null);

  /** A `BackupError` replaces the message of `failure` with its own. */
  function runOperation(failure: FailureText, operation: () => Promise<void>): void {
    setDialog(null);
    operation().catch((error: unknown) => {
      const { message } = error instanceof BackupError ? error : failure;
      setDialog({ type: 'failure', title: failure.title, message });
    });
  }

  return {
    dialog,
    closeDialog: () => setDialog(null),
    openShareDialog: () => setDialog({ type: 'share-collection' }),
    shareCollection: (collection: PresetCollection) =>
      runOperation(EXPORT_FAILURE, () => exportCollection(dataLayer, collection)),
    startExport: () =>
      runOperation(EXPORT_FAILURE, async () => {
        const unloadedNames = await findUnloadedNames(dataLayer.stores, 'full');
        if (unloadedNames.length > 0) setDialog({ type: 'partial-export', unloadedNames });
        else await exportAllData(dataLayer);
      }),
    confirmPartialExport: () => runOperation(EXPORT_FAILURE, () => exportAllData(dataLayer)),
    startImport: () =>
      runOperation(PICK_FAILURE, async () => {
        const preview = await pickBackup(dataLayer);
        if (preview) setDialog({ type: 'import-preview', preview });
      }),
    confirmImport: (preview: ImportPreview, options: ImportOptions) =>
      runOperation(IMPORT_FAILURE, async () => {
        await importBackup(dataLayer, preview, options);
        dataLayer.actions.showToast(
          preview.backup.kind === 'full' ? 'Backup imported.' : 'Bag imported.',
        );
      }),
  };
}

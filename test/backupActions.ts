import { exportAllData, importBackup, pickBackup, type ImportOptions } from '@/data/backup';
import { DEFAULT_SETTINGS } from '@/data/repositories/settingsRepository';

import type { TestDataLayer } from './createTestDataLayer';
import backupFixture from './fixtures/backupVersion1.json';

const { dieTypes, presets, rolls } = backupFixture;
const settings = { ...DEFAULT_SETTINGS, ...backupFixture.settings };

/** The storage contents of a new install after it imports the version-1 fixture. */
export const STORED_VALUES = { settings, dieTypes, presets, rolls };

/** Returns the text of the version-1 fixture with `fields` replaced. */
export function createBackupText(fields: object = {}): string {
  return JSON.stringify({ ...backupFixture, ...fields });
}

export function getExportedText({ services }: TestDataLayer): string {
  return services.fileTransfer.exportTextFile.mock.lastCall?.[1] ?? '';
}

export async function exportText(dataLayer: TestDataLayer): Promise<string> {
  await exportAllData(dataLayer);
  return getExportedText(dataLayer);
}

export async function previewText(dataLayer: TestDataLayer, text: string) {
  dataLayer.services.fileTransfer.pickTextFile.mockResolvedValueOnce({ status: 'picked', text });
  const preview = await pickBackup(dataLayer);
  if (!preview) throw new Error('pickBackup returned null for a picked file');
  return preview;
}

export async function importText(
  dataLayer: TestDataLayer,
  text: string,
  options?: Partial<ImportOptions>,
) {
  const preview = await previewText(dataLayer, text);
  await importBackup(dataLayer, preview, { ...preview.defaultOptions, ...options });
  await dataLayer.services.storage.waitUntilIdle();
  return preview;
}

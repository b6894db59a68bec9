import type { DieType, PresetCollection, RollRecord } from '@/core';

import type { Settings } from '../repositories/settingsRepository';

export const BACKUP_FORMAT = 'tumblewick';
/** Increment when a file gains a field, because an import ignores fields that it does not know. */
export const BACKUP_VERSION = 2;
export const MAX_BACKUP_BYTE_COUNT = 10_000_000;

/** The sections are named after their storage keys. */
export interface Backup {
  /** `collection`: one collection to give to another user, with every other section empty. */
  kind: 'full' | 'collection';
  exportedAt: string;
  settings: Settings | null;
  dieTypes: readonly DieType[];
  presets: readonly PresetCollection[];
  rolls: readonly RollRecord[];
  /** By storage key, what the exporting app could not read. An import does not apply it. */
  unreadable?: Record<string, unknown>;
}

/** A refused or failed import or export. Its message is shown to the user. */
export class BackupError extends Error {}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

/** Returns `tumblewick-backup-2027-01-08.json`, in local time, or `tumblewick-bag-<name>.json`. */
export function formatBackupFileName({ kind, exportedAt, presets }: Backup): string {
  const date = new Date(exportedAt);
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const parts =
    kind === 'full'
      ? ['backup', ...dateParts.map((part) => String(part).padStart(2, '0'))]
      : ['bag', ...(presets[0].name.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [])];
  return `${[BACKUP_FORMAT, ...parts].join('-')}.json`;
}

export * from './applyImport';
export { BackupError, type Backup } from './backupFormat';
export * from './exportBackup';
export * from './findUnreadableNames';
export { formatList } from '@/core';
export * from './importBackup';
export { selectImportChanges, type ImportOptions, type ImportPreview } from './previewImport';

export { BackupError, type Backup } from './backupFormat';
export * from './exportBackup';
export * from './findUnloadedNames';
export * from './importBackup';
export type { CollectionAddition, ItemConflict, ItemFieldName } from './mergeCollections';
export { selectImportChanges, type ImportOptions, type ImportPreview } from './previewImport';

export * from './BackupSection';
export { useShareCollection } from './useBackupFlow';

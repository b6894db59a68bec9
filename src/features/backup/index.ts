export * from './BackupSection';

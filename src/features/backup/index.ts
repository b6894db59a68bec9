import { createLazyComponent } from '@/components';

/** Lazy, because the bundler loads a module that two screens share at start-up. */
export const BackupSection = createLazyComponent(() =>
  import('./BackupSection').then((module) => module.BackupSection),
);
export { useShareCollection } from './useShareCollection';

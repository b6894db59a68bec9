import { createLazyComponent } from '@/lazy';

export const BackupSection = createLazyComponent('BackupSection');
export { useShareCollection } from './useShareCollection';

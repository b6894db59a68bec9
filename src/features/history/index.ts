import { createLazyComponent } from '@/lazy';

export { useVisibleRollRecords } from './hooks/useVisibleRollRecords';

export const HistoryList = createLazyComponent('HistoryList');
export const RecentRolls = createLazyComponent('RecentRolls', { showsFailure: false });

import { createLazyComponent } from '@/components';

export { useVisibleRollRecords } from './hooks/useVisibleRollRecords';

export const HistoryList = createLazyComponent(() =>
  import('./components/HistoryList').then((module) => module.HistoryList),
);
export const RecentRolls = createLazyComponent(
  () => import('./components/RecentRolls').then((module) => module.RecentRolls),
  { showsFailure: false },
);

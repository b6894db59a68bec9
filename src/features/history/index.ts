export * from './components/HistoryList';
export * from './components/RecentRolls';
export * from './useVisibleRollRecords';

export * from './components/HistoryList';
export * from './useVisibleRollRecords';

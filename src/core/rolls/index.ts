export * from './entryRecords';
export * from './executeRoll';
export * from './presetRequests';
export * from './presetRolls';
export type * from './types';

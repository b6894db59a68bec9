export * from './bonuses';
export * from './entryRecords';
export * from './executeRoll';
export * from './presetRequests';
export * from './presetRolls';
export * from './steps';
export type * from './types';
export * from './variables';

export * from './rollRecords';
export type * from './types';

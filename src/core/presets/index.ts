export * from './findOutcome';
export type * from './types';

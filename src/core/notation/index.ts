export * from './parseNotation';
export type * from './types';

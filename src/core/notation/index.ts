export * from './parseNotation';
export * from './splitRepeatPrefix';
export type * from './types';

export * from './parseNotation';
export * from './splitRepeatPrefix';
export * from './variables';
export type * from './types';

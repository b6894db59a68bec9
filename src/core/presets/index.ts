export * from '../tables/listDiceInText';
export * from './collectionEdits';
export * from './findOutcome';
export * from './formatOutcome';
export * from './limits';
export * from './presetValidation';
export type * from './types';

/** Not re-exported by `@/core`, so that the start-up bundle does not include it. */
export * from './builtInRuleSets';
export * from './describeRule';
export * from './ruleSetQueries';
export type * from './types';

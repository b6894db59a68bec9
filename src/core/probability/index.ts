/** Only lazily loaded code imports this module, so that the start-up bundle does not include it. */
export { computeDistribution, tryComputeDistribution } from './computeDistribution';
export * from './formatProbability';
export * from './outcomeOdds/computeOutcomeOdds';
export * from './outcomeOdds/outcomeRows';
export * from './queries';
export * from './rollOdds';
export * from './startAbortable';
export type * from './types';

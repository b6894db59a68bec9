export { computeDistribution, tryComputeDistribution } from './computeDistribution';
export { countTotals } from './distribution';
export * from './outcomeOdds/computeOutcomeOdds';
export * from './queries';
export type * from './types';

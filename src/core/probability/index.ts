export * from './computeDistribution';
export { countTotals } from './distribution';
export * from './queries';
export type * from './types';

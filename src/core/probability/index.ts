/**
 * Only lazily loaded code imports this module, so that the start-up bundle does not include it. The
 * exports are named because `export *` would evaluate every module at the first use of one.
 */
export { computeDistribution, tryComputeDistribution } from './computeDistribution';
export { formatDecimal, formatProbability } from './formatProbability';
export {
  computeOutcomeOdds,
  tryComputeOutcomeOdds,
  type OutcomeOdds,
  type OutcomeOddsOptions,
} from './outcomeOdds/computeOutcomeOdds';
export {
  compareOutcomeRows,
  getSuccessOdds,
  listOutcomeRows,
  type OutcomeRow,
} from './outcomeOdds/outcomeRows';
export { computePlainMean, findQuantile, getProbability } from './queries';
export {
  computeRollOdds,
  isJudged,
  tryComputeRollOdds,
  type OddsRequest,
  type RollOdds,
} from './rollOdds';
export { startAbortable } from './startAbortable';
export type * from './types';

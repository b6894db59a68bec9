export * from './customDice';
export * from './d20Modes';
export * from './derivedRolls';
export * from './expression';
export * from './expressionEdits';
export { findLabelError, normalizeLabel } from './expressionValidation';
export * from './groupInfo';
export * from './formatBreakdown';
export * from './formatFormula';
export * from './limits';
export * from './modifier';
export { normalizePool } from './normalizePool';
export * from './pool';
export * from './poolArithmetic';
export * from './poolEdits';
export {
  POOL_ERROR_MESSAGES,
  POOL_ERROR_MESSAGES as POOL_FAULT_MESSAGES,
  type PoolError,
} from './poolErrors';
export * from './poolValidation';
export { findPoolError as findPoolFault } from './poolValidation';
export * from './roll';
export * from './rollTiming';
export * from './rules';
export { getMaxDieValue } from './ruleValidation';
export * from './sampling';
export * from './selection';
export * from './totalRange';
export type * from './types';

export { evaluateOutcome, getOutcomeMargin } from './evaluateOutcome';
export { GRADES, hasGradedRule, isSuccessGrade } from './matchRules';
export * from './parseOutcomeRules';
export type * from './types';

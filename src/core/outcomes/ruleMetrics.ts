import type { Metric, OutcomeRule, RuleExpression } from './types';

export function listExpressionMetrics(expression: RuleExpression | string): Metric[] {
  if (typeof expression === 'string' || expression.kind === 'constant') return [];
  if (expression.kind === 'metric') return [expression.metric];
  return [expression.left, expression.right].flatMap(listExpressionMetrics);
}

/** True when `rule` cannot apply to a roll without a target. */
export function requiresTarget(rule: OutcomeRule): boolean {
  return listRuleMetrics(rule).some(({ name }) => name === 'margin' || name === 'target');
}

/** Returns every occurrence of a metric in `rule`, those in its label included. */
export function listRuleMetrics(rule: OutcomeRule): Metric[] {
  if (rule.kind === 'add') return listExpressionMetrics(rule.amount);
  const operands = rule.comparisons.flatMap(({ left, right }) => [left, right]);
  return [...operands, ...rule.labelParts].flatMap(listExpressionMetrics);
}

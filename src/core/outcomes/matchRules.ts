/** Rule semantics, shared by the evaluation of a roll and by the odds. */
import type {
  ArithmeticOperator,
  ComparisonOperator,
  Grade,
  LabelledRule,
  Metric,
  OutcomeRule,
  RuleExpression,
} from './types';

/** From best to worst. */
export const GRADES: readonly Grade[] = ['critical', 'success', 'partial', 'failure', 'fumble'];

export function isSuccessGrade(grade: Grade | null): boolean {
  return grade === 'critical' || grade === 'success' || grade === 'partial';
}

/** Returns null for a value that does not exist. */
export type MetricReader = (metric: Metric) => number | null;

export function compareNumbers(left: number, operator: ComparisonOperator, right: number): boolean {
  if (left === right) return operator === '=' || operator === '>=' || operator === '<=';
  if (left < right) return operator === '<' || operator === '<=' || operator === '!=';
  return operator === '>' || operator === '>=' || operator === '!=';
}

function applyOperator(left: number, operator: ArithmeticOperator, right: number): number {
  if (operator === '+') return left + right;
  if (operator === '-') return left - right;
  return operator === '*' ? left * right : Math.floor(left / right);
}

/** Returns null when a metric does not exist, on a division by 0 and on an overflow. */
export function evaluateRuleExpression(
  expression: RuleExpression,
  readMetric: MetricReader,
): number | null {
  if (expression.kind === 'constant') return expression.value;
  if (expression.kind === 'metric') return readMetric(expression.metric);
  const left = evaluateRuleExpression(expression.left, readMetric);
  const right = evaluateRuleExpression(expression.right, readMetric);
  if (left === null || right === null) return null;
  const value = applyOperator(left, expression.operator, right);
  // `|| 0` maps -0 to 0.
  return Number.isSafeInteger(value) ? value || 0 : null;
}

/** Returns the label of `rule` with its values filled in, or null when the rule does not match. */
function matchRule({ comparisons, labelParts }: LabelledRule, readMetric: MetricReader) {
  for (let index = 0; index < comparisons.length; index++) {
    const comparison = comparisons[index];
    const left = evaluateRuleExpression(comparison.left, readMetric);
    const right = evaluateRuleExpression(comparison.right, readMetric);
    if (left === null || right === null) return null;
    if (!compareNumbers(left, comparison.operator, right)) return null;
  }
  let label = '';
  for (let index = 0; index < labelParts.length; index++) {
    const part = labelParts[index];
    const value = typeof part === 'string' ? part : evaluateRuleExpression(part, readMetric);
    if (value === null) return null;
    label += String(value);
  }
  return label;
}

function createMarginRule(kind: Grade, operator: ComparisonOperator, label: string): LabelledRule {
  const left = { kind: 'metric', metric: { name: 'margin' } } as const;
  const right = { kind: 'constant', value: 0 } as const;
  return { kind, comparisons: [{ left, operator, right }], labelParts: [label] };
}

const PASS_OR_FAIL_RULES = [
  createMarginRule('success', '>=', 'Success'),
  createMarginRule('failure', '<', 'Failure'),
];

export function hasGradedRule(rules: readonly OutcomeRule[]): boolean {
  return rules.some(({ kind }) => kind !== 'note' && kind !== 'add');
}

/** Appends pass or fail to rules without a graded line. Without a target neither line matches. */
export function appendDefaultRules(rules: readonly OutcomeRule[]): readonly OutcomeRule[] {
  return hasGradedRule(rules) ? rules : [...rules, ...PASS_OR_FAIL_RULES];
}

interface RuleMatch {
  /** The sum of the `add` rules. */
  addition: number;
  grade: Grade | null;
  /** The first graded rule that matches and every note that matches, in the order of the rules. */
  lines: { ruleIndex: number; label: string }[];
}

/**
 * Applies `rules` to the roll that `readMetric` describes.
 *
 * @param marginSign The change of the margin when the total grows by 1.
 */
export function matchRules(
  rules: readonly OutcomeRule[],
  readMetric: MetricReader,
  marginSign: number,
): RuleMatch {
  let addition = 0;
  const readAdjustedMetric: MetricReader = (metric) => {
    const value = readMetric(metric);
    if (value === null || metric.label !== undefined) return value;
    if (metric.name === 'total') return value + addition;
    return metric.name === 'margin' ? value + marginSign * addition : value;
  };
  for (let ruleIndex = 0; ruleIndex < rules.length; ruleIndex++) {
    const rule = rules[ruleIndex];
    if (rule.kind === 'add')
      addition += evaluateRuleExpression(rule.amount, readAdjustedMetric) ?? 0;
  }

  let grade: Grade | null = null;
  const lines: RuleMatch['lines'] = [];
  for (let ruleIndex = 0; ruleIndex < rules.length; ruleIndex++) {
    const rule = rules[ruleIndex];
    if (rule.kind === 'add' || (grade && rule.kind !== 'note')) continue;
    const label = matchRule(rule, addition === 0 ? readMetric : readAdjustedMetric);
    if (label === null) continue;
    lines.push({ ruleIndex, label });
    if (rule.kind !== 'note') grade = rule.kind;
  }
  return { addition, grade, lines };
}

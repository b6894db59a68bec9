/** The plain-language reading of outcome rules. */
import type {
  ArithmeticOperator,
  ComparisonOperator,
  LabelledRule,
  Metric,
  OutcomeRule,
  RuleComparison,
  RuleExpression,
} from '../types';

const OPERATOR_SYMBOLS: Record<ArithmeticOperator, string> = {
  '+': '+',
  '-': '−',
  '*': '×',
  '/': '÷',
};

function describeBound(operator: ComparisonOperator, valueText: string): string {
  const isNumber = /^-?\d+$/.test(valueText);
  return {
    '=': isNumber ? valueText : `the same as ${valueText}`,
    '!=': `anything but ${valueText}`,
    '<': `under ${valueText}`,
    '>': `over ${valueText}`,
    '<=': isNumber ? `${valueText} or less` : `at most ${valueText}`,
    '>=': isNumber ? `${valueText} or more` : `at least ${valueText}`,
  }[operator];
}

function describeMetric(metric: Metric): string {
  const scope = metric.label === undefined ? '' : `${metric.label} `;
  switch (metric.name) {
    case 'natural':
      return 'the natural roll';
    case 'dice':
      return `the number of ${scope}dice`;
    case 'count':
      return metric.operator === '='
        ? `the number of ${scope}${metric.value}s`
        : `the number of ${scope}dice showing ${describeBound(metric.operator, `${metric.value}`)}`;
    case 'matches':
      return `the largest set of matching ${scope}dice`;
    case 'highest':
    case 'lowest':
      return `the ${metric.name} ${scope}die`;
    default:
      return `the ${scope}${metric.name}`;
  }
}

function getPrecedence(expression: RuleExpression): number {
  if (expression.kind !== 'operation') return 2;
  return expression.operator === '*' || expression.operator === '/' ? 1 : 0;
}

function describeExpression(expression: RuleExpression, minPrecedence = 0): string {
  if (expression.kind === 'constant') return `${expression.value}`;
  if (expression.kind === 'metric') return describeMetric(expression.metric);
  const precedence = getPrecedence(expression);
  const text = [
    describeExpression(expression.left, precedence),
    OPERATOR_SYMBOLS[expression.operator],
    describeExpression(expression.right, precedence + 1),
  ].join(' ');
  return precedence < minPrecedence ? `(${text})` : text;
}

/** Words a bound on the margin as beating or missing the target. */
function describeMarginBound(operator: ComparisonOperator, value: number): string | undefined {
  if (operator === '>=' || operator === '>') {
    const min = operator === '>' ? value + 1 : value;
    if (min === 0) return 'the roll meets the target';
    if (min > 0) return `the roll beats the target by ${min} or more`;
    return `the roll is no more than ${-min} short of the target`;
  }
  const max = operator === '<' ? value - 1 : value;
  if ((operator !== '<=' && operator !== '<') || max >= 0) return undefined;
  return `the roll misses the target${max < -1 ? ` by ${-max} or more` : ''}`;
}

function describeComparison({ left, operator, right }: RuleComparison): string {
  const isMarginBound =
    left.kind === 'metric' && left.metric.name === 'margin' && right.kind === 'constant';
  return (
    (isMarginBound ? describeMarginBound(operator, right.value) : undefined) ??
    `${describeExpression(left)} is ${describeBound(operator, describeExpression(right))}`
  );
}

/** Returns `When the natural roll is 20`, `Otherwise` or `Add the number of 10s to the total`. */
export function describeRule(rule: OutcomeRule): string {
  if (rule.kind === 'add') return `Add ${describeExpression(rule.amount)} to the total`;
  if (rule.comparisons.length === 0) return 'Otherwise';
  return `When ${rule.comparisons.map(describeComparison).join(' and ')}`;
}

/** Returns the label of `rule` with an ellipsis for each value that a roll fills in. */
export function formatRuleLabel({ labelParts }: LabelledRule): string {
  return labelParts.map((part) => (typeof part === 'string' ? part : '…')).join('');
}

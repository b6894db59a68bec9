export type Grade = 'critical' | 'success' | 'partial' | 'failure' | 'fumble';

export interface RollOutcome {
  /** The roll's total after the `add` rules. */
  total: number;
  grade: Grade | null;
  label: string | null;
  notes: string[];
}

export type ComparisonOperator = '=' | '!=' | '<' | '<=' | '>' | '>=';
export type ArithmeticOperator = '+' | '-' | '*' | '/';

/** A metric of die values. Without `label` it reads every die but the target's. */
export type DiceMetric = { label?: string } & (
  | { name: 'dice' | 'matches' | 'highest' | 'lowest' }
  | { name: 'count'; operator: ComparisonOperator; value: number }
);

/** A number that a rule reads from a roll. */
export type Metric =
  | DiceMetric
  | { name: 'total'; label?: string }
  | { name: 'target' | 'margin' | 'natural'; label?: undefined };

export type RuleExpression =
  | { kind: 'constant'; value: number }
  | { kind: 'metric'; metric: Metric }
  | {
      kind: 'operation';
      operator: ArithmeticOperator;
      left: RuleExpression;
      right: RuleExpression;
    };

export interface RuleComparison {
  left: RuleExpression;
  operator: ComparisonOperator;
  right: RuleExpression;
}

export interface LabelledRule {
  kind: Grade | 'note';
  /** The rule matches when all of them hold. */
  comparisons: readonly RuleComparison[];
  /** Literal text, and expressions that are replaced by their values. */
  labelParts: readonly (string | RuleExpression)[];
}

export interface AdditionRule {
  kind: 'add';
  amount: RuleExpression;
}

export type OutcomeRule = LabelledRule | AdditionRule;

export type OutcomeRulesErrorCode =
  | 'malformed'
  | 'unknown-grade'
  | 'unknown-metric'
  | 'unknown-variable'
  | 'line-limit'
  | 'length-limit';

export interface OutcomeRulesError {
  code: OutcomeRulesErrorCode;
  /** One-based. Blank lines count. */
  lineNumber: number;
  /** Shown to the user. It starts with the line number. */
  message: string;
}

export type OutcomeRulesResult =
  { ok: true; rules: OutcomeRule[] } | { ok: false; error: OutcomeRulesError };

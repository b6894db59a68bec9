import { normalizeNumericText } from '../numbers';
import { evaluateRuleExpression } from './matchRules';
import type {
  ArithmeticOperator,
  ComparisonOperator,
  Metric,
  OutcomeRulesErrorCode,
  RuleComparison,
  RuleExpression,
} from './types';

const MAX_LITERAL = 9_999_999;

export const METRIC_NAMES = [
  'total',
  'target',
  'margin',
  'natural',
  'dice',
  'count',
  'matches',
  'highest',
  'lowest',
] as const satisfies readonly Metric['name'][];

const COMPARISON_OPERATORS: readonly ComparisonOperator[] = ['=', '!=', '<', '<=', '>', '>='];

const TOKEN_ALIASES = new Map([
  ['==', '='],
  ['<>', '!='],
  ['≠', '!='],
  ['=>', '>='],
  ['≥', '>='],
  ['=<', '<='],
  ['≤', '<='],
  ['×', '*'],
  ['÷', '/'],
  ['&', 'and'],
  ['&&', 'and'],
]);

/** Matches a label, a number, a word or variable, a two-character operator, or any other character. */
function createTokenPattern(wordSource: string): RegExp {
  return new RegExp(
    String.raw`\[[^\]]*\]|\d+(?:\.\d+)?|@?${wordSource}|[<>!=]=|=[<>]|<>|&&|\S`,
    'gu',
  );
}

const ASCII_TOKEN_PATTERN = createTokenPattern(String.raw`[A-Za-z_]\w*`);

/** A pattern with Unicode properties takes milliseconds to compile, so ASCII text avoids them. */
function splitTokens(text: string): string[] {
  if (/^[ -~]*$/.test(text)) return text.match(ASCII_TOKEN_PATTERN) ?? [];
  const normalizedText = text.replace(/\[[^\]]*\]|[^[]+/g, (part) =>
    part.startsWith('[') ? part : normalizeNumericText(part).replace(/\p{Cf}/gu, ''),
  );
  return normalizedText.match(createTokenPattern(String.raw`[\p{L}_][\p{L}\p{M}\d_]*`)) ?? [];
}

/** Matches space-separated tokens that are a difference of two literals and nothing more. */
const RANGE_PATTERN = /^(\d+) - (\d+)(?: and| or| \))?$/;

/** Unwinds the parser. `parseOutcomeRules` adds the line number. */
export class RuleSyntaxError extends Error {
  constructor(
    message: string,
    readonly code: OutcomeRulesErrorCode = 'malformed',
  ) {
    super(message);
  }
}

/** A recursive-descent parser for one condition or one expression. */
export class RuleExpressionParser {
  private readonly tokens: string[];
  private index = 0;

  /** @param variables Values by lower-case name. */
  constructor(
    text: string,
    private readonly variables: ReadonlyMap<string, number>,
  ) {
    this.tokens = splitTokens(text).map((token) =>
      token.startsWith('[') ? token : (TOKEN_ALIASES.get(token) ?? token.toLowerCase()),
    );
  }

  get isAtEnd(): boolean {
    return this.index >= this.tokens.length;
  }

  /** Consumes and returns the next token if it is one of `candidates`. */
  acceptToken<Token extends string>(...candidates: readonly Token[]): Token | undefined {
    const token = candidates.find((candidate) => candidate === this.tokens[this.index]);
    if (token) this.index++;
    return token;
  }

  /** Parses the remaining tokens as comparisons joined by `and`. */
  parseCondition(): RuleComparison[] {
    const comparisons: RuleComparison[] = [];
    do {
      const left = this.parseSum();
      const operator = this.acceptToken(...COMPARISON_OPERATORS);
      if (!operator) throw this.createExpectationError('a comparison such as >= 10');
      this.rejectRange();
      comparisons.push({ left, operator, right: this.parseSum() });
    } while (this.acceptToken('and'));
    if (this.acceptToken('or', '|')) {
      throw new RuleSyntaxError('Instead of “or”, write one line for each case.');
    }
    if (!this.isAtEnd) throw this.createExpectationError('“and” or a colon');
    return comparisons;
  }

  /** Parses the remaining tokens as one expression. */
  parseExpression(): RuleExpression {
    const expression = this.parseSum();
    if (!this.isAtEnd) throw this.createExpectationError('one of + - * /');
    return expression;
  }

  createExpectationError(expected: string, code?: OutcomeRulesErrorCode): RuleSyntaxError {
    const previousToken = this.index > 0 ? ` after “${this.tokens[this.index - 1]}”` : '';
    const location = this.isAtEnd ? previousToken : `, not “${this.tokens[this.index]}”`;
    return new RuleSyntaxError(`Expected ${expected}${location}.`, code);
  }

  /** Throws before an ascending pair of literals such as `19-20`, which would subtract. */
  private rejectRange(): void {
    const text = this.tokens.slice(this.index, this.index + 4).join(' ');
    const [, min, max] = RANGE_PATTERN.exec(text) ?? [];
    if (Number(min) < Number(max)) {
      throw new RuleSyntaxError(
        `“${min}-${max}” would subtract. For a range, compare with >= ${min} and with <= ${max}.`,
      );
    }
  }

  private parseSum(): RuleExpression {
    return this.parseOperations(['+', '-'], () =>
      this.parseOperations(['*', '/'], () => this.parseOperand()),
    );
  }

  private parseOperations(operators: ArithmeticOperator[], parseOperand: () => RuleExpression) {
    let left = parseOperand();
    for (let operator; (operator = this.acceptToken(...operators));) {
      left = { kind: 'operation', operator, left, right: parseOperand() };
    }
    return left;
  }

  private parseOperand(): RuleExpression {
    if (this.acceptToken('+')) return this.parseOperand();
    if (this.acceptToken('-')) {
      const right = this.parseOperand();
      if (right.kind === 'constant') return { kind: 'constant', value: 0 - right.value };
      return { kind: 'operation', operator: '-', left: { kind: 'constant', value: 0 }, right };
    }
    if (this.acceptToken('(')) return this.parseParenthesized();
    const metricName = this.acceptToken(...METRIC_NAMES);
    if (metricName) return { kind: 'metric', metric: this.parseMetric(metricName) };
    return { kind: 'constant', value: this.parseConstant() };
  }

  private parseParenthesized(): RuleExpression {
    const expression = this.parseSum();
    if (!this.acceptToken(')')) throw this.createExpectationError('a closing parenthesis');
    return expression;
  }

  private parseConstant(): number {
    const token = this.tokens.at(this.index) ?? '';
    if (/^@./.test(token)) {
      const value = this.variables.get(token.slice(1));
      if (value === undefined) {
        throw new RuleSyntaxError(`There is no stat named ${token}.`, 'unknown-variable');
      }
      this.index++;
      return value;
    }
    if (this.variables.has(token)) {
      throw new RuleSyntaxError(`Write the stat as @${token}.`, 'unknown-metric');
    }
    if (/^\p{L}/u.test(token)) {
      const expected = `a number or one of ${METRIC_NAMES.join(', ')}`;
      throw this.createExpectationError(expected, 'unknown-metric');
    }
    if (!/^\d+$/.test(token)) {
      throw this.createExpectationError('a whole number or a value such as total');
    }
    if (Number(token) > MAX_LITERAL) throw new RuleSyntaxError('A number has 7 digits at most.');
    this.index++;
    return Number(token);
  }

  private parseLabel(): string | undefined {
    const token = this.tokens.at(this.index);
    if (!token?.startsWith('[')) return undefined;
    const label = token.slice(1, -1).trim().replace(/\s+/g, ' ');
    if (!label) throw new RuleSyntaxError('Put a name between [ and ], such as [risk].');
    this.index++;
    return label;
  }

  private parseMetric(name: Metric['name']): Metric {
    const label = this.parseLabel();
    if (name === 'target' || name === 'margin' || name === 'natural') {
      if (label) throw new RuleSyntaxError(`“${name}” takes no [name].`);
      return { name };
    }
    const scope = label ? { label } : {};
    if (name !== 'count') return { name, ...scope };

    if (!this.acceptToken('(')) {
      throw new RuleSyntaxError('Say which dice to count, such as count(=1) or count(>=5).');
    }
    const operator = this.acceptToken(...COMPARISON_OPERATORS) ?? '=';
    this.rejectRange();
    const value = evaluateRuleExpression(this.parseParenthesized(), () => null);
    if (value === null) throw new RuleSyntaxError('count( ) needs a fixed number or a stat.');
    return { name, ...scope, operator, value };
  }
}

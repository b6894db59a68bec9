import { countCharacters } from '../text';
import { GRADES } from './matchRules';
import { RuleExpressionParser, RuleSyntaxError } from './RuleExpressionParser';
import type { LabelledRule, OutcomeRule, OutcomeRulesResult } from './types';

export const MAX_RULE_COUNT = 32;
/** Also bounds the recursion depth of the parser and the evaluator. */
const MAX_LINE_LENGTH = 400;
/** These two bound the size of the history: a record holds its label and all of its notes. */
const MAX_RULE_LABEL_LENGTH = 120;
const MAX_NOTES_LENGTH = 600;

const LINE_KINDS = [...GRADES, 'note', 'add'] as const;

/** Captures the text before the first colon outside a `[label]`, the colon, and the rest. */
const LINE_PATTERN = /^((?:\[[^[\]]*\]|[^[:：]|\[(?![^[\]]*\]))*)([:：]?)([^]*)$/;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
/** Splitting a label by it leaves the expressions at the odd indices. */
const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;

type Variables = ReadonlyMap<string, number>;

function splitLine(line: string): { head: string; separator: string; body: string } {
  const [, head = '', separator = '', body = ''] = LINE_PATTERN.exec(line) ?? [];
  return { head, separator, body };
}

function parseLabelParts(label: string, variables: Variables): LabelledRule['labelParts'] {
  if (!label) throw new RuleSyntaxError('End the line with a colon and the words to show.');
  if (countCharacters(label) > MAX_RULE_LABEL_LENGTH) {
    const message = `The words after the colon have ${MAX_RULE_LABEL_LENGTH} characters at most.`;
    throw new RuleSyntaxError(message, 'length-limit');
  }
  return label
    .split(PLACEHOLDER_PATTERN)
    .map((part, index) => {
      if (index % 2 === 1) return new RuleExpressionParser(part, variables).parseExpression();
      if (/[{}]/.test(part)) throw new RuleSyntaxError('Braces come in pairs, such as {margin}.');
      return part;
    })
    .filter((part) => part !== '');
}

function parseLine(line: string, variables: Variables): OutcomeRule {
  if (line.length > MAX_LINE_LENGTH) {
    throw new RuleSyntaxError(`A line has ${MAX_LINE_LENGTH} characters at most.`, 'length-limit');
  }
  const { head, separator, body } = splitLine(line);
  const parser = new RuleExpressionParser(head, variables);
  const kind = parser.acceptToken(...LINE_KINDS);
  if (!kind) {
    throw parser.createExpectationError(`one of ${LINE_KINDS.join(', ')}`, 'unknown-grade');
  }
  if (kind === 'add') {
    if (!parser.isAtEnd) throw parser.createExpectationError('a colon after “add”');
    return { kind, amount: new RuleExpressionParser(body, variables).parseExpression() };
  }
  if (!separator) throw new RuleSyntaxError('Put a colon before the words to show.');
  const hasCondition = parser.acceptToken('when', 'if');
  if (!hasCondition && (kind === 'note' || !parser.isAtEnd)) {
    throw parser.createExpectationError('“when”');
  }
  const comparisons = hasCondition ? parser.parseCondition() : [];
  return { kind, comparisons, labelParts: parseLabelParts(body.trim(), variables) };
}

/** Parses one rule per non-blank line. Variables are resolved, so the rules hold numbers only. */
export function parseOutcomeRules(
  text: string,
  options: { variables?: Readonly<Record<string, number>> } = {},
): OutcomeRulesResult {
  const variables = new Map(
    Object.entries(options.variables ?? {}).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const rules: OutcomeRule[] = [];
  let notesLength = 0;
  let lineNumber = 0;
  try {
    for (const untrimmedLine of text.split(LINE_BREAK_PATTERN)) {
      lineNumber++;
      const line = untrimmedLine.trim();
      if (!line) continue;
      if (rules.length === MAX_RULE_COUNT) {
        throw new RuleSyntaxError(`Rules have ${MAX_RULE_COUNT} lines at most.`, 'line-limit');
      }
      const rule = parseLine(line, variables);
      if (rule.kind === 'note') notesLength += countCharacters(splitLine(line).body.trim());
      if (notesLength > MAX_NOTES_LENGTH) {
        const message = `All notes together have ${MAX_NOTES_LENGTH} characters at most.`;
        throw new RuleSyntaxError(message, 'length-limit');
      }
      rules.push(rule);
    }
    return { ok: true, rules };
  } catch (error) {
    if (!(error instanceof RuleSyntaxError)) throw error;
    const message = `Line ${lineNumber}: ${error.message}`;
    return { ok: false, error: { code: error.code, lineNumber, message } };
  }
}

/** Applies `transform` to the parts of rule text that can name a variable, and to no label text. */
export function mapRuleExpressions(text: string, transform: (part: string) => string): string {
  const transformPlaceholder = (_: string, expression: string) => `{${transform(expression)}}`;
  return text
    .split(LINE_BREAK_PATTERN)
    .map((line) => {
      const { head, separator, body } = splitLine(line);
      const isAddition = head.trim().toLowerCase() === 'add';
      return (
        transform(head) +
        separator +
        (isAddition ? transform(body) : body.replace(PLACEHOLDER_PATTERN, transformPlaceholder))
      );
    })
    .join('\n');
}

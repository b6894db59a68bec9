import { MIN_SIDES } from '../dice/limits';
import { MAX_CONDITION_VALUE } from '../dice/ruleValidation';
import type { Condition, GroupRules } from '../dice/types';
import { INTEGER_TOKEN, type Lexer } from './Lexer';
import { ParseFailure } from './ParseFailure';
import { createMissingPartFailure } from './syntaxFailures';
import type { TextRange } from './types';

type RuleName = keyof GroupRules;

/** The rule being parsed. Its `keyword` is the token before the lexer's current one. */
interface RuleContext {
  lexer: Lexer;
  keyword: string;
  startIndex: number;
  sides: number;
}

type RuleSyntax = {
  [Name in RuleName]: {
    name: Name;
    /** A `draw` rule applies to each draw, a `selection` rule to the resulting dice. */
    phase: 'draw' | 'selection' | 'score';
    parseValue: (context: RuleContext) => GroupRules[Name];
  };
}[RuleName];

interface RuleNode {
  name: RuleName;
  range: TextRange;
}

const COMPARISON_TOKENS = ['>=', '<=', '=', '>', '<', '=>', '=<'];
const NON_NUMERIC_DIE = /d *[%f]/y;
const GROUP_START = /\d+ *d *[\d%f]/y;

/** `readings` replace the rule's text. */
function createAmbiguityFailure(
  { lexer, startIndex }: RuleContext,
  message: string,
  readings: readonly string[],
): ParseFailure {
  const range = lexer.getRangeFrom(startIndex);
  return new ParseFailure('ambiguous', message, range, lexer.createRewrites(range, readings));
}

function parseNumber({ lexer, startIndex }: RuleContext): number {
  const { token, integer } = lexer;
  if (token !== INTEGER_TOKEN) throw createMissingPartFailure(lexer, startIndex, 'a number');
  lexer.advance();
  if (integer <= MAX_CONDITION_VALUE) return integer;
  const range = lexer.getRangeFrom(startIndex);
  throw new ParseFailure('impossible-rule', 'The number in this rule is too large.', range);
}

/** The keyword is one of COMPARISON_TOKENS. */
function parseComparison(context: RuleContext): Condition {
  const { keyword } = context;
  const value = parseNumber(context);
  if (keyword === '>=' || keyword === '<=' || keyword === '=') return { operator: keyword, value };

  if (keyword.startsWith('=')) {
    const operator = `${keyword[1]}=`;
    const message = `Write “${keyword}” as “${operator}”.`;
    throw createAmbiguityFailure(context, message, [`${operator}${value}`]);
  }
  const [direction, strictValue] = keyword === '>' ? ['more', value + 1] : ['less', value - 1];
  throw createAmbiguityFailure(
    context,
    `“${keyword}${value}” can mean ${value} or ${direction}, or ${direction} than ${value}.`,
    [`${keyword}=${value}`, `${keyword}=${strictValue}`],
  );
}

/** A number without an operator is an equality. */
function parseCondition(context: RuleContext): Condition {
  const { lexer, sides } = context;
  const { token: keyword, startIndex } = lexer;
  if (!COMPARISON_TOKENS.includes(keyword)) return { operator: '=', value: parseNumber(context) };
  lexer.advance();
  return parseComparison({ lexer, keyword, startIndex, sides });
}

function parseReroll(context: RuleContext): GroupRules['reroll'] {
  const { keyword } = context;
  const condition = parseCondition(context);
  if (keyword !== 'r') return { mode: keyword === 'ro' ? 'once' : 'repeat', condition };
  const conditionText = `${condition.operator}${condition.value}`;
  throw createAmbiguityFailure(context, '“r” can mean reroll once (ro) or keep rerolling (rr).', [
    `ro${conditionText}`,
    `rr${conditionText}`,
  ]);
}

function parseExplode(context: RuleContext): GroupRules['explode'] {
  const { lexer, keyword, startIndex, sides } = context;
  const mode = keyword === '!' ? 'separate' : 'compound';
  const hasSpace = lexer.hasLeadingSpace();
  const hasCondition =
    lexer.token === INTEGER_TOKEN ? !hasSpace : COMPARISON_TOKENS.includes(lexer.token);
  if (!hasCondition) return { mode, threshold: sides };

  const { operator, value } = parseCondition(context);
  if (hasSpace) {
    const conditionText = `${operator}${value}`;
    throw createAmbiguityFailure(
      context,
      `“${conditionText}” can say which dice explode, or which count as successes.`,
      [keyword + conditionText, conditionText + keyword],
    );
  }
  if (operator === '>=') return { mode, threshold: value };
  const range = lexer.getRangeFrom(startIndex);
  const advice = `Use ${keyword} for the highest face, or ${keyword}>= and a number.`;
  throw new ParseFailure(
    'unsupported',
    `“${lexer.getText(range)}” isn't supported. ${advice}`,
    range,
    lexer.createRewrites(range, operator === '=' ? [`${keyword}>=${value}`] : []),
  );
}

/** Parses the amount of `kh`, `kl`, `dh` or `dl`, which defaults to 1. */
function parseOptionalAmount(context: RuleContext): number {
  const { lexer } = context;
  if (lexer.token !== INTEGER_TOKEN) return 1;
  return lexer.hasLeadingSpace() && lexer.peekPattern(GROUP_START) ? 1 : parseNumber(context);
}

/** Parses the amount of `d`. After a space, `dN` is also a die unless N is below MIN_SIDES. */
function parseShortDropAmount(context: RuleContext): number {
  const amount = parseNumber(context);
  if (context.lexer.text[context.startIndex - 1] !== ' ' || amount < MIN_SIDES) return amount;
  throw createAmbiguityFailure(
    context,
    `“d${amount}” can mean drop the lowest ${amount}, or add a D${amount}.`,
    [`dl${amount}`, `+d${amount}`],
  );
}

const RULE_SYNTAXES: readonly (readonly [keywords: readonly string[], syntax: RuleSyntax])[] = [
  [COMPARISON_TOKENS, { name: 'success', phase: 'score', parseValue: parseComparison }],
  [['f'], { name: 'failure', phase: 'score', parseValue: parseCondition }],
  [['ro', 'rr', 'r'], { name: 'reroll', phase: 'draw', parseValue: parseReroll }],
  [['min'], { name: 'minimum', phase: 'draw', parseValue: parseNumber }],
  [['!', '!!'], { name: 'explode', phase: 'draw', parseValue: parseExplode }],
  [['k'], { name: 'keepHighest', phase: 'selection', parseValue: parseNumber }],
  [['kh'], { name: 'keepHighest', phase: 'selection', parseValue: parseOptionalAmount }],
  [['kl'], { name: 'keepLowest', phase: 'selection', parseValue: parseOptionalAmount }],
  [['dh'], { name: 'dropHighest', phase: 'selection', parseValue: parseOptionalAmount }],
  [['dl'], { name: 'dropLowest', phase: 'selection', parseValue: parseOptionalAmount }],
  [['d'], { name: 'dropLowest', phase: 'selection', parseValue: parseShortDropAmount }],
];

const SYNTAX_BY_KEYWORD = new Map(
  RULE_SYNTAXES.flatMap(([keywords, syntax]) =>
    keywords.map((keyword) => [keyword, syntax] as const),
  ),
);

/** The rewrite moves the draw rule at `drawRange` before the selection rule at `startIndex`. */
function createRuleOrderFailure(lexer: Lexer, startIndex: number, drawRange: TextRange) {
  const range = lexer.getRangeFrom(startIndex);
  const drawText = lexer.getText(drawRange);
  const precedingText = lexer.text.slice(startIndex, drawRange.startIndex);
  return new ParseFailure(
    'ambiguous',
    `Dice are kept or dropped last, so “${drawText}” goes before that rule.`,
    range,
    lexer.createRewrites(range, [drawText + precedingText]),
  );
}

/** The rewrite substitutes the rule at `range` for the item of `nodes` with the same `name`. */
function createRepeatedRuleFailure(lexer: Lexer, nodes: RuleNode[], { name, range }: RuleNode) {
  const ruleText = lexer.getText(range);
  const rewrites = nodes
    .filter((node) => node.name === name)
    .flatMap(({ range: { startIndex, endIndex } }) =>
      // Without the spaces, a `!` could take a newly adjacent success condition as its threshold.
      lexer.createRewrites(lexer.getRangeFrom(startIndex), [
        `${ruleText} ${lexer.text.slice(endIndex, range.startIndex)} `,
      ]),
    );
  const message = `“${ruleText}” repeats a rule that these dice already have.`;
  return new ParseFailure('impossible-rule', message, range, rewrites);
}

function setRule<Name extends RuleName>(rules: GroupRules, name: Name, value: GroupRules[Name]) {
  rules[name] = value;
}

/** Parses the rules after `NdS` without validating their values. Returns null for no rules. */
export function parseRules(
  lexer: Lexer,
  sides: number,
): { rules: GroupRules; nodes: RuleNode[] } | null {
  let syntax = SYNTAX_BY_KEYWORD.get(lexer.token);
  if (!syntax) return null;

  const rules: GroupRules = {};
  const nodes: RuleNode[] = [];
  let selectionStartIndex: number | undefined;
  for (; syntax; syntax = SYNTAX_BY_KEYWORD.get(lexer.token)) {
    const { name, phase, parseValue } = syntax;
    const { token: keyword, startIndex } = lexer;
    if (keyword === 'd' && lexer.peekPattern(NON_NUMERIC_DIE)) break;
    lexer.advance();
    const value = parseValue({ lexer, keyword, startIndex, sides });
    const range = lexer.getRangeFrom(startIndex);
    if (name in rules) throw createRepeatedRuleFailure(lexer, nodes, { name, range });
    if (phase === 'selection') selectionStartIndex ??= startIndex;
    if (phase === 'draw' && selectionStartIndex !== undefined) {
      throw createRuleOrderFailure(lexer, selectionStartIndex, range);
    }
    setRule(rules, name, value);
    nodes.push({ name, range });
  }
  return nodes.length > 0 ? { rules, nodes } : null;
}

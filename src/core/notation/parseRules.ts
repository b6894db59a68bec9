import { MIN_SIDES } from '../dice/limits';
import { MAX_CONDITION_VALUE } from '../dice/ruleValidation';
import type { Condition, GroupRules } from '../dice/types';
import { COMPARISON_TOKENS, INTEGER_TOKEN, type Lexer } from './Lexer';
import { ParseError } from './ParseError';
import { readVariable, type ParserState, type RuleNode } from './parserState';
import { createRepeatedRuleError, createRuleOrderError } from './ruleErrors';
import { createMissingPartError } from './syntaxErrors';

type RuleName = keyof GroupRules;

/** The rule being parsed. Its `keyword` is the token before the lexer's current one. */
interface RuleContext {
  state: ParserState;
  lexer: Lexer;
  keyword: string;
  startIndex: number;
  sides: number;
  count: number;
}

type RuleSyntax = {
  [Name in RuleName]: {
    name: Name;
    /** A `draw` rule applies to each draw, a `selection` rule to the resulting dice. */
    phase: 'draw' | 'selection' | 'score';
    parseValue: (context: RuleContext) => GroupRules[Name];
  };
}[RuleName];

const NON_NUMERIC_DIE = /d *[%f]/y;
const GROUP_START = /\d+ *d *[\d%f]/y;

/** `readings` replace the rule's text. */
function createAmbiguityError(
  { lexer, startIndex }: RuleContext,
  message: string,
  readings: readonly string[],
): ParseError {
  const range = lexer.getRangeFrom(startIndex);
  return new ParseError('ambiguous', message, range, lexer.createRewrites(range, readings));
}

function isNumberToken({ token }: Lexer): boolean {
  return token === INTEGER_TOKEN || token[0] === '@';
}

function parseNumber({ state, lexer, startIndex }: RuleContext): number {
  const { token, integer } = lexer;
  if (token[0] === '@') return readVariable(state);
  if (token !== INTEGER_TOKEN) throw createMissingPartError(lexer, startIndex, 'a number');
  lexer.advance();
  if (integer <= MAX_CONDITION_VALUE) return integer;
  const range = lexer.getRangeFrom(startIndex);
  throw new ParseError('impossible-rule', 'The number in this rule is too large.', range);
}

/** The keyword is one of COMPARISON_TOKENS. */
function parseComparison(context: RuleContext): Condition {
  const { keyword, lexer } = context;
  const { token } = lexer;
  const value = parseNumber(context);
  if (keyword === '>=' || keyword === '<=' || keyword === '=') return { operator: keyword, value };

  const isVariable = token[0] === '@';
  const valueText = isVariable ? token : `${value}`;
  if (keyword.startsWith('=')) {
    const operator = `${keyword[1]}=`;
    const message = `Write “${keyword}” as “${operator}”.`;
    throw createAmbiguityError(context, message, [operator + valueText]);
  }
  const [direction, strictValue] = keyword === '>' ? ['more', value + 1] : ['less', value - 1];
  throw createAmbiguityError(
    context,
    `“${keyword}${valueText}” can mean ${value} or ${direction}, or ${direction} than ${value}.`,
    [`${keyword}=${valueText}`, ...(isVariable ? [] : [`${keyword}=${strictValue}`])],
  );
}

/** A number without an operator is an equality. */
function parseCondition(context: RuleContext): Condition {
  const { lexer } = context;
  const { token: keyword, startIndex } = lexer;
  if (!COMPARISON_TOKENS.includes(keyword)) return { operator: '=', value: parseNumber(context) };
  lexer.advance();
  return parseComparison({ ...context, keyword, startIndex });
}

function parseReroll(context: RuleContext): GroupRules['reroll'] {
  const { keyword, lexer } = context;
  const { token, startIndex } = lexer;
  const condition = parseCondition(context);
  if (keyword !== 'r') return { mode: keyword === 'ro' ? 'once' : 'repeat', condition };
  const conditionText = lexer.getText(lexer.getRangeFrom(startIndex));
  const mayBeUpperBound = token === INTEGER_TOKEN && condition.value > 1;
  const conditionTexts = mayBeUpperBound ? [`<=${conditionText}`, conditionText] : [conditionText];
  throw createAmbiguityError(
    context,
    '“r” can mean reroll once (ro) or keep rerolling (rr).',
    conditionTexts.flatMap((text) => [`ro${text}`, `rr${text}`]),
  );
}

function getExplodeMode(keyword: string) {
  if (keyword === '!') return 'separate';
  return keyword === '!!' ? 'compound' : 'once';
}

function parseExplode(context: RuleContext): GroupRules['explode'] {
  const { lexer, keyword, startIndex, sides } = context;
  const mode = getExplodeMode(keyword);
  const hasSpace = lexer.hasLeadingSpace();
  const hasCondition = isNumberToken(lexer) ? !hasSpace : COMPARISON_TOKENS.includes(lexer.token);
  if (!hasCondition) return { mode, threshold: sides };

  const conditionStartIndex = lexer.startIndex;
  const { operator, value } = parseCondition(context);
  if (!hasSpace && operator === '>=') return { mode, threshold: value };
  const conditionText = lexer.getText(lexer.getRangeFrom(conditionStartIndex));
  if (hasSpace) {
    throw createAmbiguityError(
      context,
      `“${conditionText}” can say which dice explode, or which count as successes.`,
      [keyword + conditionText, conditionText + keyword],
    );
  }
  const range = lexer.getRangeFrom(startIndex);
  const advice = `Use ${keyword} for the highest face, or ${keyword}>= and a number.`;
  throw new ParseError(
    'unsupported',
    `“${lexer.getText(range)}” isn't supported. ${advice}`,
    range,
    lexer.createRewrites(
      range,
      operator === '=' ? [`${keyword}>=${conditionText.replace('=', '')}`] : [],
    ),
  );
}

/** Parses the amount of `kh`, `kl`, `dh` or `dl`, which defaults to 1. */
function parseOptionalAmount(context: RuleContext): number {
  const { lexer } = context;
  if (!isNumberToken(lexer)) return 1;
  return lexer.hasLeadingSpace() && lexer.peekPattern(GROUP_START) ? 1 : parseNumber(context);
}

/** Parses the amount of `d`. `dN` is a die if it would drop every die, and may be one after a space. */
function parseShortDropAmount(context: RuleContext): number {
  const amount = parseNumber(context);
  const { lexer, startIndex, count } = context;
  if (amount >= MIN_SIDES && amount >= count && count > 0) {
    throw createAmbiguityError(context, `Put + or - before “d${amount}”.`, [`+d${amount}`]);
  }
  if (lexer.text[startIndex - 1] !== ' ' || amount < MIN_SIDES) return amount;
  throw createAmbiguityError(
    context,
    `“d${amount}” can mean drop the lowest ${amount}, or add a D${amount}.`,
    [`dl${amount}`, `+d${amount}`],
  );
}

const RULE_SYNTAXES: readonly (readonly [keywords: readonly string[], syntax: RuleSyntax])[] = [
  [COMPARISON_TOKENS, { name: 'success', phase: 'score', parseValue: parseComparison }],
  [['ds'], { name: 'doubleSuccess', phase: 'score', parseValue: parseCondition }],
  [['f'], { name: 'failure', phase: 'score', parseValue: parseCondition }],
  [['ro', 'rr', 'r'], { name: 'reroll', phase: 'draw', parseValue: parseReroll }],
  [['min'], { name: 'minimum', phase: 'draw', parseValue: parseNumber }],
  [['!', '!!', '!o'], { name: 'explode', phase: 'draw', parseValue: parseExplode }],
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

/** Returns the rule that the token `keyword` starts, if any. */
export function getRuleName(keyword: string): RuleName | undefined {
  return SYNTAX_BY_KEYWORD.get(keyword)?.name;
}

function setRule<Name extends RuleName>(rules: GroupRules, name: Name, value: GroupRules[Name]) {
  rules[name] = value;
}

/** Parses the rules of `count` dice without validating their values. Returns null for no rules. */
export function parseRules(
  state: ParserState,
  sides: number,
  count: number,
): { rules: GroupRules; nodes: RuleNode[] } | null {
  const { lexer } = state;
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
    const value = parseValue({ state, lexer, keyword, startIndex, sides, count });
    const range = lexer.getRangeFrom(startIndex);
    if (name in rules) throw createRepeatedRuleError(lexer, nodes, { name, range });
    if (phase === 'selection') selectionStartIndex ??= startIndex;
    if (phase === 'draw' && selectionStartIndex !== undefined) {
      throw createRuleOrderError(lexer, selectionStartIndex, range);
    }
    setRule(rules, name, value);
    nodes.push({ name, range });
  }
  return nodes.length > 0 ? { rules, nodes } : null;
}

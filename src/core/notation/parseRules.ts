import * as limits from '../dice/limits';
import type { Condition, GroupRules, PoolGroup } from '../dice/types';
import type { Lexer } from './Lexer';
import { ParseError } from './ParseError';
import { readVariable, type ParserState, type RuleNode } from './parserState';
import { createRepeatedRuleError, createRuleOrderError } from './ruleErrors';
import { createMissingPartError } from './syntaxErrors';

const { MAX_CONDITION_VALUE, MIN_SIDES } = limits;

type RuleName = keyof GroupRules;
type RuleDice = Pick<PoolGroup, 'sides' | 'count'>;

type RuleSyntax = {
  [Name in RuleName]: {
    name: Name;
    /** A `draw` rule applies to each draw, a `selection` rule to the resulting dice. */
    phase: 'draw' | 'selection' | 'score';
    /** The rule's `keyword`, at `startIndex`, is the token before the lexer's current one. */
    parseValue: (
      state: ParserState,
      startIndex: number,
      keyword: string,
      dice: RuleDice,
    ) => GroupRules[Name];
  };
}[RuleName];

export const COMPARISON_TOKENS: readonly string[] = ['>=', '<=', '=', '>', '<', '=>', '=<'];

const NON_NUMERIC_DIE = /d *[%f]/y;
const GROUP_START = /\d+ *d *[\d%f]/y;

/** `readings` replace the rule's text. */
function createAmbiguityError(
  lexer: Lexer,
  startIndex: number,
  message: string,
  readings: readonly string[],
): ParseError {
  const range = lexer.getRangeFrom(startIndex);
  return new ParseError('ambiguous', message, range, lexer.createRewrites(range, readings));
}

function parseNumber(state: ParserState, startIndex: number): number {
  const { lexer } = state;
  const { token, integer } = lexer;
  if (token !== '<integer>') {
    if (token[0] === '@') return readVariable(state);
    throw createMissingPartError(lexer, startIndex, 'a number');
  }
  lexer.advance();
  if (integer <= MAX_CONDITION_VALUE) return integer;
  const range = lexer.getRangeFrom(startIndex);
  throw new ParseError('impossible-rule', 'The number in this rule is too large.', range);
}

/** The keyword is one of COMPARISON_TOKENS. */
function parseComparison(state: ParserState, startIndex: number, keyword: string): Condition {
  const { lexer } = state;
  const { token } = lexer;
  const value = parseNumber(state, startIndex);
  if (keyword === '>=' || keyword === '<=' || keyword === '=') return { operator: keyword, value };

  const isVariable = token[0] === '@';
  const valueText = isVariable ? token : `${value}`;
  if (keyword.startsWith('=')) {
    const operator = `${keyword[1]}=`;
    const message = `Write “${keyword}” as “${operator}”.`;
    throw createAmbiguityError(lexer, startIndex, message, [operator + valueText]);
  }
  const [direction, strictValue] = keyword === '>' ? ['more', value + 1] : ['less', value - 1];
  throw createAmbiguityError(
    lexer,
    startIndex,
    `“${keyword}${valueText}” can mean ${value} or ${direction}, or ${direction} than ${value}.`,
    [`${keyword}=${valueText}`, ...(isVariable ? [] : [`${keyword}=${strictValue}`])],
  );
}

/** A number without an operator is an equality. */
function parseCondition(state: ParserState, startIndex: number): Condition {
  const { lexer } = state;
  const { token, startIndex: comparisonIndex } = lexer;
  if (!COMPARISON_TOKENS.includes(token))
    return { operator: '=', value: parseNumber(state, startIndex) };
  lexer.advance();
  return parseComparison(state, comparisonIndex, token);
}

function parseReroll(
  state: ParserState,
  startIndex: number,
  keyword: string,
): GroupRules['reroll'] {
  const { lexer } = state;
  const { token, startIndex: conditionStartIndex } = lexer;
  const condition = parseCondition(state, startIndex);
  if (keyword !== 'r') return { mode: keyword === 'ro' ? 'once' : 'repeat', condition };
  const conditionText = lexer.getText(lexer.getRangeFrom(conditionStartIndex));
  const mayBeUpperBound = token === '<integer>' && condition.value > 1;
  const conditionTexts = mayBeUpperBound ? [`<=${conditionText}`, conditionText] : [conditionText];
  throw createAmbiguityError(
    lexer,
    startIndex,
    '“r” can mean reroll once (ro) or keep rerolling (rr).',
    conditionTexts.flatMap((text) => [`ro${text}`, `rr${text}`]),
  );
}

function getExplodeMode(keyword: string) {
  if (keyword === '!') return 'separate';
  return keyword === '!!' ? 'compound' : 'once';
}

function parseExplode(
  state: ParserState,
  startIndex: number,
  keyword: string,
  { sides }: RuleDice,
): GroupRules['explode'] {
  const { lexer } = state;
  const { token } = lexer;
  const mode = getExplodeMode(keyword);
  const hasCondition =
    token === '<integer>' || token[0] === '@'
      ? !lexer.hasLeadingSpace()
      : COMPARISON_TOKENS.includes(token);
  if (!hasCondition) return { mode, threshold: sides };

  const hasSpace = lexer.hasLeadingSpace();
  const conditionStartIndex = lexer.startIndex;
  const { operator, value } = parseCondition(state, startIndex);
  if (!hasSpace && operator === '>=') return { mode, threshold: value };
  const conditionText = lexer.getText(lexer.getRangeFrom(conditionStartIndex));
  if (hasSpace) {
    throw createAmbiguityError(
      lexer,
      startIndex,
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
function parseOptionalAmount(state: ParserState, startIndex: number): number {
  const { lexer } = state;
  const hasAmount =
    lexer.token === '<integer>'
      ? lexer.startIndex === lexer.previousEndIndex || !lexer.peekPattern(GROUP_START)
      : lexer.token[0] === '@';
  return hasAmount ? parseNumber(state, startIndex) : 1;
}

/** Parses the amount of `d`. `dN` is a die if it would drop every die, and may be one after a space. */
function parseShortDropAmount(
  state: ParserState,
  startIndex: number,
  _keyword: string,
  { count }: RuleDice,
): number {
  const amount = parseNumber(state, startIndex);
  const { lexer } = state;
  if (amount >= MIN_SIDES && amount >= count && count > 0) {
    throw createAmbiguityError(lexer, startIndex, `Put + or - before “d${amount}”.`, [
      `+d${amount}`,
    ]);
  }
  if (lexer.text[startIndex - 1] !== ' ' || amount < MIN_SIDES) return amount;
  throw createAmbiguityError(
    lexer,
    startIndex,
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

/**
 * Parses the rules of `dice` without validating their values, and appends each to `nodes`. Returns
 * undefined for no rules.
 */
export function parseRules(
  state: ParserState,
  dice: RuleDice,
  nodes: RuleNode[],
): GroupRules | undefined {
  const { lexer } = state;
  let rules: Partial<Record<RuleName, unknown>> | undefined;
  let selectionStartIndex: number | undefined;
  for (;;) {
    const keyword = lexer.token;
    const syntax = SYNTAX_BY_KEYWORD.get(keyword);
    if (!syntax || (keyword === 'd' && lexer.peekPattern(NON_NUMERIC_DIE)))
      return rules as GroupRules | undefined;

    const { name, phase, parseValue } = syntax;
    const { startIndex } = lexer;
    lexer.advance();
    const value = parseValue(state, startIndex, keyword, dice);
    const node = { name, startIndex, endIndex: lexer.previousEndIndex };
    if (rules && name in rules) throw createRepeatedRuleError(lexer, nodes, node);
    if (phase === 'selection') selectionStartIndex ??= startIndex;
    else if (selectionStartIndex !== undefined && phase === 'draw')
      throw createRuleOrderError(lexer, selectionStartIndex, node);
    (rules ??= {})[name] = value;
    nodes.push(node);
  }
}

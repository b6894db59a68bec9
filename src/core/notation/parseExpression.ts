/**
 * A recursive descent parser over normalized text, which builds canonical trees:
 *
 *     sum     = [sign] product {sign product}
 *     product = term {("*" | "/") term}
 *     term    = (group | integer | variable | ["floor"] "(" sum ")" | set) [label]
 *     group   = [integer | "(" sum ")"] "d" (integer | "%" | "f") {rule}
 *     set     = "{" sum {"," sum} "}" rule {rule}
 *
 * A parse function returns null for an omitted term, and undefined when no term starts there.
 */
import { createConstant } from '../dice/expression';
import { buildLabel, buildSum, buildTotalSet, toExactInteger } from '../dice/expressionBuilders';
import { findSetError, normalizeLabel } from '../dice/expressionValidation';
import * as limits from '../dice/limits';
import { POOL_ERROR_MESSAGES } from '../dice/poolErrors';
import { NO_SELECTION } from '../dice/selection';
import type { Expression, SetExpression, SumTerm } from '../dice/types';
import { buildProduct } from './buildProduct';
import { VARIABLE_SOURCE } from './Lexer';
import { ParseError } from './ParseError';
import { parseGroup } from './parseGroup';
import { parseRules } from './parseRules';
import { assertValidNode, readVariable, type ParserState, type RuleNode } from './parserState';
import { createSetRuleError } from './ruleErrors';
import { createMissingPartError, createUnclosedBracketError } from './syntaxErrors';
import { createMissingTermError, createTrailingTextError } from './unexpectedText';

const { MAX_NESTING_DEPTH, MAX_TERM_LABEL_LENGTH } = limits;

type ParsedTerm = Expression | null | undefined;

const LABELLED_CONSTANT = new RegExp(`(?:\\d+|${VARIABLE_SOURCE}) *\\[[^\\]]*\\](?! *[*/])`, 'y');
/** Normalized and, apart from its length, valid as it is. */
const PLAIN_LABEL = /^[a-zA-Z]+(?: [a-zA-Z]+)*$/;

/** A set has no die size, and `dN` after it is always a drop rule. */
const SET_DICE = { sides: 0, count: Infinity };

/** Parses the sum after the current token, which is an opening bracket or a comma. */
function parseNestedSum(state: ParserState): Expression | null {
  const { lexer } = state;
  const { startIndex } = lexer;
  if (++state.depth > MAX_NESTING_DEPTH) {
    const range = { startIndex, endIndex: lexer.endIndex };
    throw new ParseError('depth-limit', POOL_ERROR_MESSAGES['depth-limit'], range);
  }
  lexer.advance();
  const sum = parseSum(state);
  if (sum === undefined) throw createMissingTermError(state, startIndex);
  state.depth--;
  return sum;
}

/** Describes the current token, which is not the `closingToken` of the bracket at `startIndex`. */
function createBracketError(
  state: ParserState,
  startIndex: number,
  closingToken: string,
): ParseError {
  return state.lexer.token === '<end>'
    ? createUnclosedBracketError(state.lexer, startIndex, closingToken)
    : createTrailingTextError(state);
}

export function parseParenthesizedSum(state: ParserState): Expression | null {
  const { lexer } = state;
  const { startIndex } = lexer;
  const sum = parseNestedSum(state);
  if (lexer.token !== ')') throw createBracketError(state, startIndex, ')');
  lexer.advance();
  return sum;
}

function parseSet(state: ParserState): Expression | null {
  const { lexer } = state;
  const { startIndex } = lexer;
  const firstSum = parseNestedSum(state);
  const isDiceSet = lexer.token !== ',';
  let members: Expression[] = [];
  if (firstSum) members = isDiceSet ? listSetMembers(firstSum) : [firstSum];
  // In `1,000` the comma is a thousands separator.
  while (lexer.token === ',' && !lexer.text.startsWith('000', lexer.endIndex)) {
    const sum = parseNestedSum(state);
    if (sum) members.push(sum);
  }
  if (lexer.token !== '}') throw createBracketError(state, startIndex, '}');
  lexer.advance();

  const ruleNodes: RuleNode[] = [];
  const selection = parseRules(state, SET_DICE, ruleNodes);
  if (!selection) {
    const braceIndex = lexer.previousEndIndex - 1;
    throw createMissingPartError(lexer, braceIndex, 'a keep or drop rule', ['}kh1', '}kl1']);
  }
  for (let index = 0; index < ruleNodes.length; index++) {
    if (!(ruleNodes[index].name in NO_SELECTION)) throw createSetRuleError(lexer, ruleNodes[index]);
  }
  if (members.length === 0) return null;
  const set: SetExpression = { kind: isDiceSet ? 'diceSet' : 'totalSet', members, selection };
  const error = findSetError(set, state.groups);
  if (error) throw new ParseError(error.code, error.message, lexer.getRangeFrom(startIndex));
  return isDiceSet ? set : buildTotalSet(members, selection);
}

/** A sum with a subtracted term stays one member, which the validator refuses. */
function listSetMembers(sum: Expression): Expression[] {
  if (sum.kind !== 'sum') return [sum];
  const { terms } = sum;
  const members = new Array<Expression>(terms.length);
  for (let index = terms.length - 1; index >= 0; index--) {
    const { sign, operand } = terms[index];
    if (sign < 0) return [sum];
    members[index] = operand;
  }
  return members;
}

/** Parses a parenthesized sum, which is a count when a die follows it. */
function parseParenthesizedTerm(state: ParserState, startIndex: number): Expression | null {
  const { lexer } = state;
  const sum = parseParenthesizedSum(state);
  if (lexer.token !== 'd' && lexer.token !== 'df') return sum;
  if (!sum || sum.kind === 'constant') return parseGroup(state, startIndex, sum?.value ?? 0, true);
  if (lexer.hasLeadingSpace()) return sum;
  throw new ParseError(
    'unsupported',
    'The number of dice must be a number or a stat, not a roll.',
    lexer.getRangeFrom(startIndex),
  );
}

/** Returns the constant that ends before the current token, and adds it to `constantsRange`. */
function recordConstant(state: ParserState, value: number, startIndex: number): Expression {
  const endIndex = state.lexer.previousEndIndex;
  if (state.constantsRange) state.constantsRange.endIndex = endIndex;
  else state.constantsRange = { startIndex, endIndex };
  return { kind: 'constant', value: toExactInteger(value) };
}

/** The current token is the label of `operand`. */
function parseLabel(state: ParserState, operand: Expression | null): Expression | null {
  const { lexer } = state;
  const { token, startIndex } = lexer;
  if (!token.endsWith(']')) throw createUnclosedBracketError(lexer, startIndex, ']');
  lexer.advance();
  const text = token.slice(1, -1);
  if (operand?.kind === 'group' && text.length <= MAX_TERM_LABEL_LENGTH && PLAIN_LABEL.test(text))
    return { kind: 'label', label: text, operand };
  const label = normalizeLabel(text);
  assertValidNode(
    state,
    { kind: 'label', label, operand: operand ?? createConstant(0) },
    startIndex,
  );
  return buildLabel(operand, label);
}

/** Parses a term and, unless it `isFactor` of a product, the product that it starts. */
function parseTerm(state: ParserState, isFactor: boolean): ParsedTerm {
  const { lexer } = state;
  const { token, startIndex, integer } = lexer;
  let term: Expression | null;
  if (token === '<integer>') {
    const marker = lexer.advance();
    term =
      marker === 'd' || marker === 'df'
        ? parseGroup(state, startIndex, integer, false)
        : recordConstant(state, integer, startIndex);
  } else if (token === '{') {
    term = parseSet(state);
  } else if (token === '(' || token === 'floor') {
    // Every division already rounds down, so `floor` has no effect.
    if (token === 'floor' && lexer.advance() !== '(')
      throw createMissingPartError(lexer, startIndex, '“(”');
    term = parseParenthesizedTerm(state, startIndex);
  } else if (token === 'd' || token === 'df') {
    term = parseGroup(state, startIndex, 1, false);
  } else if (token[0] === '@') {
    term = recordConstant(state, readVariable(state), startIndex);
  } else {
    return undefined;
  }
  let nextToken = lexer.token;
  if (nextToken[0] === '[') {
    term = parseLabel(state, term);
    nextToken = lexer.token;
  }
  return (nextToken === '*' || nextToken === '/') && !isFactor
    ? parseProduct(state, term, startIndex)
    : term;
}

/** Applies the multiplications and divisions after `term`, which starts at `startIndex`. */
function parseProduct(
  state: ParserState,
  term: Expression | null,
  startIndex: number,
): Expression | null {
  const { lexer } = state;
  let product = term;
  while (lexer.token === '*' || lexer.token === '/') {
    const { token: operator, startIndex: operatorIndex } = lexer;
    lexer.advance();
    const right = parseTerm(state, true);
    if (right === undefined) throw createMissingTermError(state, operatorIndex);
    product = buildProduct(state, startIndex, product, operator, right);
  }
  return product;
}

/** Parses a labelled constant whose label extends to `groupTerm`, the term before it. */
function parseLabelledConstant(
  state: ParserState,
  groupTerm: SumTerm,
  sign: SumTerm['sign'],
): Expression | null {
  const { token, startIndex, integer } = state.lexer;
  if (token === '<integer>') state.lexer.advance();
  const operand = recordConstant(
    state,
    token === '<integer>' ? integer : readVariable(state),
    startIndex,
  );
  return parseLabel(state, buildSum([groupTerm, { sign, operand }], state));
}

export function parseSum(state: ParserState): ParsedTerm {
  let operand = parseTerm(state, false);
  const { lexer } = state;
  let { token } = lexer;
  if (token !== '+' && token !== '-') return operand;

  const terms: SumTerm[] = [];
  let termCount = 0;
  let sign: SumTerm['sign'] = 1;
  do {
    const { startIndex } = lexer;
    let nextSign: SumTerm['sign'] = token === '+' ? 1 : -1;
    if (lexer.advance() === '-') {
      lexer.advance();
      nextSign = token === '+' ? -1 : 1;
    }
    const { text } = lexer;
    const mayHaveLabel = text[lexer.endIndex] !== 'd' && text.includes('[');
    if (mayHaveLabel && operand?.kind === 'group' && lexer.peekPattern(LABELLED_CONSTANT)) {
      operand = parseLabelledConstant(state, { sign, operand }, nextSign);
      sign = 1;
    } else {
      if (operand) terms[termCount++] = { sign, operand };
      operand = parseTerm(state, false);
      sign = nextSign;
      if (operand === undefined) throw createMissingTermError(state, startIndex);
    }
    token = lexer.token;
  } while (token === '+' || token === '-');
  if (operand) terms[termCount] = { sign, operand };
  return buildSum(terms, state);
}

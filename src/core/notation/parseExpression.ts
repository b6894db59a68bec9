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
import { createConstant, listTerms } from '../dice/expression';
import {
  buildLabel,
  buildScale,
  buildTotalSet,
  SumBuilder,
  toExactInteger,
} from '../dice/expressionBuilders';
import { findNodeError, normalizeLabel } from '../dice/expressionValidation';
import { MAX_NESTING_DEPTH } from '../dice/limits';
import { POOL_ERROR_MESSAGES } from '../dice/poolErrors';
import { NO_SELECTION } from '../dice/selection';
import type { Expression, Scaling, SetExpression, SumTerm } from '../dice/types';
import { END_TOKEN, INTEGER_TOKEN, VARIABLE_SOURCE } from './Lexer';
import { ParseError } from './ParseError';
import { isDieMarker, parseGroup } from './parseGroup';
import { parseRules } from './parseRules';
import { readVariable, type ParserState } from './parserState';
import { createSetRuleError } from './ruleErrors';
import { createMissingPartError, createUnclosedBracketError } from './syntaxErrors';
import { createMissingTermError, createTrailingTextError } from './unexpectedText';

type ParsedTerm = Expression | null | undefined;

const LABELLED_CONSTANT = new RegExp(`(?:\\d+|${VARIABLE_SOURCE}) *\\[[^\\]]*\\](?! *[*/])`, 'y');

/** Throws the error of `node`, which spans the text from `startIndex` to the current token. */
function assertValidNode(
  { lexer, groups }: ParserState,
  node: Expression,
  startIndex: number,
): void {
  const error = findNodeError(node, groups);
  if (error) throw new ParseError(error.code, error.message, lexer.getRangeFrom(startIndex));
}

/** The current token is `(` or `{`. Only braces may hold several sums. */
function parseBracketedSums(state: ParserState, closingToken: ')' | '}'): (Expression | null)[] {
  const { lexer } = state;
  const { startIndex } = lexer;
  if (++state.depth > MAX_NESTING_DEPTH) {
    throw new ParseError('depth-limit', POOL_ERROR_MESSAGES['depth-limit'], {
      startIndex,
      endIndex: lexer.endIndex,
    });
  }
  const sums: (Expression | null)[] = [];
  do {
    const separatorIndex = lexer.startIndex;
    lexer.advance();
    const sum = parseSum(state);
    if (sum === undefined) throw createMissingTermError(state, separatorIndex);
    sums.push(sum);
  } while (closingToken === '}' && lexer.token === ',');
  if (lexer.token === END_TOKEN) throw createUnclosedBracketError(lexer, startIndex, closingToken);
  if (lexer.token !== closingToken) throw createTrailingTextError(state);
  lexer.advance();
  state.depth--;
  return sums;
}

export function parseParenthesizedSum(state: ParserState): Expression | null {
  return parseBracketedSums(state, ')')[0];
}

function parseSet(state: ParserState): Expression | null {
  const { lexer } = state;
  const { startIndex } = lexer;
  const sums = parseBracketedSums(state, '}');
  const parsedRules = parseRules(state, 0, Infinity);
  if (!parsedRules) {
    throw createMissingPartError(lexer, lexer.previousEndIndex - 1, 'a keep or drop rule', [
      '}kh1',
      '}kl1',
    ]);
  }
  const otherRule = parsedRules.nodes.find(({ name }) => !(name in NO_SELECTION));
  if (otherRule) throw createSetRuleError(lexer, otherRule);

  const members = sums.filter((sum) => sum !== null);
  if (members.length === 0) return null;
  const set: SetExpression =
    sums.length === 1
      ? { kind: 'diceSet', members: listSetMembers(members[0]), selection: parsedRules.rules }
      : { kind: 'totalSet', members, selection: parsedRules.rules };
  assertValidNode(state, set, startIndex);
  return set.kind === 'diceSet' ? set : buildTotalSet(members, set.selection);
}

/** A sum with a subtracted term stays one member, which the validator refuses. */
function listSetMembers(sum: Expression): Expression[] {
  const terms = listTerms(sum);
  return terms.every(({ sign }) => sign > 0) ? terms.map(({ operand }) => operand) : [sum];
}

/** Parses a parenthesized sum, which is a count when a die follows it. */
function parseParenthesizedTerm(state: ParserState, startIndex: number): Expression | null {
  const { lexer } = state;
  const sum = parseParenthesizedSum(state);
  if (!isDieMarker(lexer.token)) return sum;
  if (!sum || sum.kind === 'constant') return parseGroup(state, startIndex, sum?.value ?? 0, true);
  if (lexer.hasLeadingSpace()) return sum;
  throw new ParseError(
    'unsupported',
    'The number of dice must be a number or a stat, not a roll.',
    lexer.getRangeFrom(startIndex),
  );
}

function parseUnlabelledTerm(state: ParserState): ParsedTerm {
  const { lexer } = state;
  const { token, startIndex, integer } = lexer;
  if (token === INTEGER_TOKEN && isDieMarker(lexer.advance()))
    return parseGroup(state, startIndex, integer, false);
  if (token === INTEGER_TOKEN || token[0] === '@') {
    const value = token === INTEGER_TOKEN ? toExactInteger(integer) : readVariable(state);
    state.constantsRange = lexer.getRangeFrom(state.constantsRange?.startIndex ?? startIndex);
    return createConstant(value);
  }
  if (isDieMarker(token)) return parseGroup(state, startIndex, 1, false);
  if (token === '{') return parseSet(state);
  // Every division already rounds down, so `floor` has no effect.
  if (token === 'floor' && lexer.advance() !== '(')
    throw createMissingPartError(lexer, startIndex, '“(”');
  return lexer.token === '(' ? parseParenthesizedTerm(state, startIndex) : undefined;
}

/** The current token is the label of `operand`. */
function parseLabel(state: ParserState, operand: Expression | null): Expression | null {
  const { lexer } = state;
  const { token, startIndex } = lexer;
  if (!token.endsWith(']')) throw createUnclosedBracketError(lexer, startIndex, ']');
  lexer.advance();
  const label = normalizeLabel(token.slice(1, -1));
  assertValidNode(
    state,
    { kind: 'label', label, operand: operand ?? createConstant(0) },
    startIndex,
  );
  return buildLabel(operand, label);
}

function parseTerm(state: ParserState): ParsedTerm {
  const term = parseUnlabelledTerm(state);
  return term !== undefined && state.lexer.token[0] === '[' ? parseLabel(state, term) : term;
}

function getFactor(node: Expression | null): number | null {
  const leaf = node?.kind === 'label' ? node.operand : node;
  return leaf?.kind === 'constant' ? leaf.value : null;
}

/** A label on the constant applies to the whole product. */
function buildProduct(
  state: ParserState,
  startIndex: number,
  left: Expression | null,
  operator: Scaling['operator'],
  right: Expression | null,
): Expression | null {
  const isSwapped = operator === '*' && getFactor(right) === null;
  const operand = isSwapped ? right : left;
  const factorNode = isSwapped ? left : right;
  const factor = getFactor(factorNode);
  if (factor === null || (factor === 0 && operator === '/')) {
    const message = `You can't ${operator === '*' ? 'multiply' : 'divide'} by ${factor === null ? 'a roll. Use a whole number' : 0}.`;
    throw new ParseError('unsupported', message, state.lexer.getRangeFrom(startIndex));
  }
  if (operand && operand.kind !== 'constant')
    assertValidNode(state, { kind: 'scale', operand, operator, factor }, startIndex);
  const product = buildScale(operand, { operator, factor });
  if (!product || factorNode?.kind !== 'label') return product;
  assertValidNode(state, { ...factorNode, operand: product }, startIndex);
  return buildLabel(product, factorNode.label);
}

function parseProduct(state: ParserState): ParsedTerm {
  const { lexer } = state;
  const { startIndex } = lexer;
  let product = parseTerm(state);
  while (product !== undefined && (lexer.token === '*' || lexer.token === '/')) {
    const { token: operator, startIndex: operatorIndex } = lexer;
    lexer.advance();
    const right = parseTerm(state);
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
  const sum = new SumBuilder(state.groups);
  sum.addTerm(groupTerm.sign, groupTerm.operand);
  sum.addTerm(sign, parseUnlabelledTerm(state) ?? null);
  return parseLabel(state, sum.buildSum());
}

function isSign(token: string): boolean {
  return token === '+' || token === '-';
}

export function parseSum(state: ParserState): ParsedTerm {
  const { lexer } = state;
  let operand = parseProduct(state);
  if (!isSign(lexer.token)) return operand;

  const sum = new SumBuilder(state.groups);
  let sign: SumTerm['sign'] = 1;
  while (isSign(lexer.token)) {
    const { token, startIndex } = lexer;
    const isNegated = lexer.advance() === '-';
    if (isNegated) lexer.advance();
    const nextSign = (token === '-') === isNegated ? 1 : -1;
    if (
      operand?.kind === 'group' &&
      lexer.text.includes('[') &&
      lexer.peekPattern(LABELLED_CONSTANT)
    ) {
      operand = parseLabelledConstant(state, { sign, operand }, nextSign);
      sign = 1;
    } else {
      sum.addTerm(sign, operand ?? null);
      operand = parseProduct(state);
      sign = nextSign;
      if (operand === undefined) throw createMissingTermError(state, startIndex);
    }
  }
  sum.addTerm(sign, operand ?? null);
  return sum.buildSum();
}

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
import {
  buildLabel,
  buildScale,
  buildSum,
  buildTotalSet,
  toExactInteger,
} from '../dice/expressionBuilders';
import { findNodeError, normalizeLabel } from '../dice/expressionValidation';
import { MAX_NESTING_DEPTH, MAX_TERM_LABEL_LENGTH } from '../dice/limits';
import { POOL_ERROR_MESSAGES } from '../dice/poolErrors';
import { NO_SELECTION } from '../dice/selection';
import type { Expression, Scaling, SetExpression, SumTerm } from '../dice/types';
import { END_TOKEN, INTEGER_TOKEN, VARIABLE_SOURCE } from './Lexer';
import { ParseError } from './ParseError';
import { isDieMarker, parseGroup } from './parseGroup';
import { parseRules } from './parseRules';
import { readVariable, type ParserState, type RuleNode } from './parserState';
import { createSetRuleError } from './ruleErrors';
import { createMissingPartError, createUnclosedBracketError } from './syntaxErrors';
import { createMissingTermError, createTrailingTextError } from './unexpectedText';

type ParsedTerm = Expression | null | undefined;

const LABELLED_CONSTANT = new RegExp(`(?:\\d+|${VARIABLE_SOURCE}) *\\[[^\\]]*\\](?! *[*/])`, 'y');
/** Normalized and valid as it is. */
const PLAIN_LABEL = new RegExp(`^[a-zA-Z]{1,${MAX_TERM_LABEL_LENGTH}}$`);

/** A set has no die size, and `dN` after it is always a drop rule. */
const SET_DICE = { sides: 0, count: Infinity };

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
  let token: string;
  do {
    const separatorIndex = lexer.startIndex;
    lexer.advance();
    const sum = parseSum(state);
    if (sum === undefined) throw createMissingTermError(state, separatorIndex);
    sums.push(sum);
    token = lexer.token;
    // In `1,000` the comma is a thousands separator.
  } while (token === ',' && closingToken === '}' && !lexer.text.startsWith('000', lexer.endIndex));
  if (token === END_TOKEN) throw createUnclosedBracketError(lexer, startIndex, closingToken);
  if (token !== closingToken) throw createTrailingTextError(state);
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
  const ruleNodes: RuleNode[] = [];
  const selection = parseRules(state, SET_DICE, ruleNodes);
  if (!selection) {
    throw createMissingPartError(lexer, lexer.previousEndIndex - 1, 'a keep or drop rule', [
      '}kh1',
      '}kl1',
    ]);
  }
  for (let index = 0; index < ruleNodes.length; index++) {
    if (!(ruleNodes[index].name in NO_SELECTION)) throw createSetRuleError(lexer, ruleNodes[index]);
  }

  const isDiceSet = sums.length === 1;
  const members = isDiceSet ? listSetMembers(sums[0]) : sums.filter((sum) => sum !== null);
  if (members.length === 0) return null;
  const set: SetExpression = { kind: isDiceSet ? 'diceSet' : 'totalSet', members, selection };
  assertValidNode(state, set, startIndex);
  return isDiceSet ? set : buildTotalSet(members, selection);
}

/** A sum with a subtracted term stays one member, which the validator refuses. */
function listSetMembers(sum: Expression | null): Expression[] {
  if (sum?.kind !== 'sum') return sum ? [sum] : [];
  const { terms } = sum;
  const members: Expression[] = [];
  for (let index = 0; index < terms.length; index++) {
    if (terms[index].sign < 0) return [sum];
    members[index] = terms[index].operand;
  }
  return members;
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

/** Returns the constant that ends before the current token, and adds it to `constantsRange`. */
function recordConstant(state: ParserState, value: number, startIndex: number): Expression {
  const endIndex = state.lexer.previousEndIndex;
  if (state.constantsRange) state.constantsRange.endIndex = endIndex;
  else state.constantsRange = { startIndex, endIndex };
  return createConstant(toExactInteger(value));
}

/** The current token is the label of `operand`. */
function parseLabel(state: ParserState, operand: Expression | null): Expression | null {
  const { lexer } = state;
  const { token, startIndex } = lexer;
  if (!token.endsWith(']')) throw createUnclosedBracketError(lexer, startIndex, ']');
  lexer.advance();
  const text = token.slice(1, -1);
  if (operand?.kind === 'group' && PLAIN_LABEL.test(text))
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
function parseTerm(state: ParserState, isFactor?: boolean): ParsedTerm {
  const { lexer } = state;
  const { token, startIndex, integer } = lexer;
  let term: Expression | null;
  if (token === INTEGER_TOKEN) {
    term = isDieMarker(lexer.advance())
      ? parseGroup(state, startIndex, integer, false)
      : recordConstant(state, integer, startIndex);
  } else if (token === '{') {
    term = parseSet(state);
  } else if (token === '(' || token === 'floor') {
    // Every division already rounds down, so `floor` has no effect.
    if (token === 'floor' && lexer.advance() !== '(')
      throw createMissingPartError(lexer, startIndex, '“(”');
    term = parseParenthesizedTerm(state, startIndex);
  } else if (isDieMarker(token)) {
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
  if (token === INTEGER_TOKEN) state.lexer.advance();
  const operand = recordConstant(
    state,
    token === INTEGER_TOKEN ? integer : readVariable(state),
    startIndex,
  );
  return parseLabel(state, buildSum([groupTerm, { sign, operand }], state));
}

export function parseSum(state: ParserState): ParsedTerm {
  let operand = parseTerm(state);
  const { lexer } = state;
  let { token } = lexer;
  if (token !== '+' && token !== '-') return operand;

  const terms: SumTerm[] = [];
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
      if (operand) terms.push({ sign, operand });
      operand = parseTerm(state);
      sign = nextSign;
      if (operand === undefined) throw createMissingTermError(state, startIndex);
    }
    token = lexer.token;
  } while (token === '+' || token === '-');
  if (operand) terms.push({ sign, operand });
  return buildSum(terms, state);
}

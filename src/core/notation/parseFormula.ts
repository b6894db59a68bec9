/**
 * A recursive descent parser over normalized text:
 *
 *     formula = [command] [integer "x"] sum [d20 mode]
 *     sum     = [sign] term {sign term}
 *     term    = "(" sum ")" | integer | [integer] "d" (integer | "%" | "f") {rule}
 */
import { createGroup, FUDGE_DIE } from '../dice/pool';
import { findGroupFault } from '../dice/poolValidation';
import type { D20Mode, DieKind, PoolGroup } from '../dice/types';
import { END_TOKEN, INTEGER_TOKEN, Lexer } from './Lexer';
import { ParseFailure } from './ParseFailure';
import { parseRules } from './parseRules';
import {
  createMissingPartFailure,
  createMissingTermFailure,
  createTrailingTextFailure,
  createUnclosedParenthesisFailure,
} from './syntaxFailures';
import type { TextRange } from './types';

interface SyntaxNode<Value> {
  value: Value;
  range: TextRange;
}

/** The parts of a formula in text order, with parentheses resolved into signs. */
export interface FormulaSyntax {
  text: string;
  /** Each group is valid by itself. They are not yet merged. */
  groups: SyntaxNode<PoolGroup>[];
  constants: SyntaxNode<number>[];
  repeatCount: SyntaxNode<number> | null;
  d20Mode: SyntaxNode<D20Mode> | null;
}

const MAX_NESTING_DEPTH = 8;
const PERCENTILE_DIE: DieKind = { sides: 100 };

const REPEAT_PREFIX = /\d+ *x(?![a-ce-z\u0080-\uffff])/y;
const D20_MODE = /(?:adv|dis|(?:dis)?advantage|\( *(?:adv|dis|(?:dis)?advantage) *\)?)(?= *$)/y;

/** Parses the text before the sum: a chat command, which is ignored, and the repeat count. */
export function parsePrefix(lexer: Lexer): FormulaSyntax['repeatCount'] {
  if (lexer.token === '/r' || lexer.token === '/roll') lexer.advance();
  if (!lexer.text.includes('x') || !lexer.peekPattern(REPEAT_PREFIX)) return null;
  const { startIndex, integer } = lexer;
  lexer.advance();
  lexer.advance();
  return { value: integer, range: lexer.getRangeFrom(startIndex) };
}

/** The current token is `d` or `df`. */
function parseDieKind(lexer: Lexer, groupStartIndex: number): DieKind {
  const token = lexer.token === 'df' ? 'f' : lexer.advance();
  let kind: DieKind;
  if (token === INTEGER_TOKEN) kind = { sides: lexer.integer };
  else if (token === '%') kind = PERCENTILE_DIE;
  else if (token === 'f') kind = FUDGE_DIE;
  else throw createMissingPartFailure(lexer, groupStartIndex, 'the number of sides');
  lexer.advance();
  return kind;
}

/** Parses the text after the `count` of the group that starts at `startIndex`. */
function parseGroup(lexer: Lexer, startIndex: number, count: number, sign: number) {
  const group = createGroup(parseDieKind(lexer, startIndex), count);
  const parsedRules = parseRules(lexer, group.sides);
  if (sign < 0) group.sign = -1;
  if (parsedRules) group.rules = parsedRules.rules;

  const range = lexer.getRangeFrom(startIndex);
  const fault = findGroupFault(group);
  if (!fault) return { value: group, range };
  const ruleRange = parsedRules?.nodes.find(({ name }) => name === fault.ruleName)?.range;
  throw new ParseFailure(fault.code, fault.message, ruleRange ?? range);
}

/** Appends the term at the current token to `syntax`. Returns false when none starts there. */
function parseTerm(lexer: Lexer, syntax: FormulaSyntax, sign: number, depth: number): boolean {
  const { token, startIndex, integer } = lexer;
  const hasInteger = token === INTEGER_TOKEN;
  const marker = hasInteger ? lexer.advance() : token;
  if (marker === 'd' || marker === 'df') {
    syntax.groups.push(parseGroup(lexer, startIndex, hasInteger ? integer : 1, sign));
  } else if (hasInteger) {
    syntax.constants.push({ value: sign * integer, range: lexer.getRangeFrom(startIndex) });
  } else if (token === '(') {
    parseParenthesizedSum(lexer, syntax, sign, depth + 1);
  } else {
    return false;
  }
  return true;
}

/** Appends each term, multiplied by `sign`, to `syntax`. Returns false for an empty sum. */
function parseSum(lexer: Lexer, syntax: FormulaSyntax, sign: number, depth: number): boolean {
  let hasTerm = parseTerm(lexer, syntax, sign, depth);
  while (lexer.token === '+' || lexer.token === '-') {
    const { token, startIndex } = lexer;
    let termSign = token === '+' ? sign : -sign;
    if (lexer.advance() === '-') {
      termSign = -termSign;
      lexer.advance();
    }
    hasTerm = parseTerm(lexer, syntax, termSign, depth);
    if (!hasTerm) throw createMissingTermFailure(lexer, startIndex);
  }
  return hasTerm;
}

function parseParenthesizedSum(lexer: Lexer, syntax: FormulaSyntax, sign: number, depth: number) {
  const { startIndex } = lexer;
  lexer.advance();
  if (depth > MAX_NESTING_DEPTH) {
    const message = `Parentheses can go ${MAX_NESTING_DEPTH} deep at most.`;
    throw new ParseFailure('depth-limit', message, lexer.getRangeFrom(startIndex));
  }
  if (!parseSum(lexer, syntax, sign, depth)) throw createMissingTermFailure(lexer, startIndex);
  if (lexer.token === END_TOKEN) throw createUnclosedParenthesisFailure(startIndex);
  if (lexer.token !== ')') throw createTrailingTextFailure(lexer);
  lexer.advance();
}

/** Parses the text after the sum, which must be a D20 mode. */
function parseSuffix(lexer: Lexer): SyntaxNode<D20Mode> {
  const { startIndex } = lexer;
  const suffix = lexer.peekPattern(D20_MODE);
  if (!suffix) throw createTrailingTextFailure(lexer);
  if (suffix.includes('(') && !suffix.includes(')')) {
    throw createUnclosedParenthesisFailure(startIndex);
  }
  const value = suffix.includes('dis') ? 'disadvantage' : 'advantage';
  return { value, range: { startIndex, endIndex: startIndex + suffix.length } };
}

/** Parses all of the normalized `text`, or throws a `ParseFailure`. */
export function parseFormula(text: string): FormulaSyntax {
  const lexer = new Lexer(text);
  const repeatCount = parsePrefix(lexer);
  const groups: FormulaSyntax['groups'] = [];
  const constants: FormulaSyntax['constants'] = [];
  const syntax: FormulaSyntax = { text, groups, constants, repeatCount, d20Mode: null };
  parseSum(lexer, syntax, 1, 0);
  if (lexer.token !== END_TOKEN) syntax.d20Mode = parseSuffix(lexer);
  return syntax;
}

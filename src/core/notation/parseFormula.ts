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
import { ParseFailure } from './ParseFailure';
import { parseRules } from './parseRules';
import { Scanner } from './Scanner';
import { createMissingPartFailure, createUnexpectedTokenFailure } from './syntaxFailures';
import type { TextRange } from './types';

interface SyntaxNode<Value> {
  value: Value;
  range: TextRange;
}

/** The parts of a formula in text order, with parentheses resolved into signs. */
export interface FormulaSyntax {
  range: TextRange;
  /** Each group is valid by itself. They are not yet merged. */
  groups: SyntaxNode<PoolGroup>[];
  constants: SyntaxNode<number>[];
  repeatCount: SyntaxNode<number> | null;
  d20Mode: SyntaxNode<D20Mode> | null;
}

const MAX_NESTING_DEPTH = 8;
const PERCENTILE_DIE: DieKind = { sides: 100 };

const CHAT_COMMAND = /\/r(?:oll)?(?![a-ce-z]) */y;
/** The `d` of `NdS`, as opposed to the first letter of a word or of a drop rule. */
const DIE_MARKER = /d(?![a-eg-z])/y;
const TERM_START = /\d+(?: *d *[\d%f]+)?|d *[\d%f]+/y;
const D20_MODE = /(?:(?:adv|dis|(?:dis)?advantage)|\( *(?:adv|dis|(?:dis)?advantage) *\)?) *$/y;

/** Parses the text before the sum: a chat command, which is ignored, and the repeat count. */
export function parsePrefix(scanner: Scanner): FormulaSyntax['repeatCount'] {
  scanner.skipSpaces();
  if (scanner.peekCharacter() === '/') scanner.readPattern(CHAT_COMMAND);
  const startIndex = scanner.index;
  const value = scanner.readInteger();
  scanner.skipSpaces();
  if (value !== null && scanner.readCharacter('x')) {
    return { value, range: scanner.getRangeFrom(startIndex) };
  }
  scanner.index = startIndex;
  return null;
}

function parseDieKind(scanner: Scanner, groupStartIndex: number): DieKind {
  scanner.skipSpaces();
  const sides = scanner.readInteger();
  if (sides !== null) return { sides };
  if (scanner.readCharacter('%')) return PERCENTILE_DIE;
  if (scanner.readCharacter('f')) return FUDGE_DIE;
  throw createMissingPartFailure(scanner, groupStartIndex, 'the number of sides');
}

/** Parses the text after the `d` of the group that starts at `startIndex`. */
function parseGroup(scanner: Scanner, startIndex: number, count: number, sign: number) {
  const group = createGroup(parseDieKind(scanner, startIndex), count);
  const parsedRules = parseRules(scanner, group.sides);
  if (sign < 0) group.sign = -1;
  if (parsedRules) group.rules = parsedRules.rules;

  const range = scanner.getRangeFrom(startIndex);
  const fault = findGroupFault(group);
  if (!fault) return { value: group, range };
  const ruleRange = fault.ruleName && parsedRules?.ranges[fault.ruleName];
  throw new ParseFailure(fault.code, fault.message, ruleRange ?? range);
}

/** Describes the text at the cursor, where a complete sum is followed by neither `+` nor `-`. */
function createTrailingTextFailure(scanner: Scanner): ParseFailure {
  const startIndex = scanner.index;
  const term = scanner.readPattern(TERM_START);
  if (!term) return createUnexpectedTokenFailure(scanner);
  const range = scanner.getRangeFrom(startIndex);
  const rewrites = scanner.createRewrites(range, [`+${term}`]);
  return new ParseFailure('malformed', `Put + or - before “${term}”.`, range, rewrites);
}

function createUnclosedParenthesisFailure(startIndex: number): ParseFailure {
  const range = { startIndex, endIndex: startIndex + 1 };
  return new ParseFailure('incomplete', 'Close this “(” with a “)”.', range);
}

/** Appends the term at the cursor to `syntax`. Returns false when no term starts there. */
function parseTerm(scanner: Scanner, syntax: FormulaSyntax, sign: number, depth: number): boolean {
  const startIndex = scanner.index;
  if (scanner.readCharacter('(')) {
    parseParenthesizedSum(scanner, syntax, sign, depth + 1);
    return true;
  }
  const integer = scanner.readInteger();
  scanner.skipSpaces();
  if (scanner.readPattern(DIE_MARKER)) {
    syntax.groups.push(parseGroup(scanner, startIndex, integer ?? 1, sign));
    return true;
  }
  if (integer === null) return false;
  syntax.constants.push({ value: sign * integer, range: scanner.getRangeFrom(startIndex) });
  return true;
}

/** Reads `+` or `-`, then an optional unary minus. Returns their product, or null for no sign. */
function readSign(scanner: Scanner): number | null {
  const isNegative = scanner.readCharacter('-');
  if (!isNegative && !scanner.readCharacter('+')) return null;
  scanner.skipSpaces();
  const isNegated = scanner.readCharacter('-');
  scanner.skipSpaces();
  return isNegative === isNegated ? 1 : -1;
}

/** Appends each term, multiplied by `sign`, to `syntax`. Returns false for an empty sum. */
function parseSum(scanner: Scanner, syntax: FormulaSyntax, sign: number, depth: number): boolean {
  for (let isFirstTerm = true; ; isFirstTerm = false) {
    scanner.skipSpaces();
    const signIndex = scanner.index;
    const termSign = readSign(scanner);
    if (termSign === null && !isFirstTerm) return true;
    if (parseTerm(scanner, syntax, sign * (termSign ?? 1), depth)) continue;
    if (termSign === null) return false;
    throw createMissingTermFailure(scanner, signIndex);
  }
}

/** Describes the absence of a term after the sign or `(` at `startIndex`. */
function createMissingTermFailure(scanner: Scanner, startIndex: number): ParseFailure {
  return scanner.peekPattern(/[^+\-)]/y)
    ? createUnexpectedTokenFailure(scanner)
    : createMissingPartFailure(scanner, startIndex, 'dice or a number');
}

/** Parses the text after a `(`, up to and including its `)`. */
function parseParenthesizedSum(
  scanner: Scanner,
  syntax: FormulaSyntax,
  sign: number,
  depth: number,
): void {
  const startIndex = scanner.index - 1;
  if (depth > MAX_NESTING_DEPTH) {
    const message = `Parentheses can go ${MAX_NESTING_DEPTH} deep at most.`;
    throw new ParseFailure('depth-limit', message, scanner.getRangeFrom(startIndex));
  }
  if (!parseSum(scanner, syntax, sign, depth)) throw createMissingTermFailure(scanner, startIndex);
  if (scanner.readCharacter(')')) return;
  throw scanner.peekCharacter()
    ? createTrailingTextFailure(scanner)
    : createUnclosedParenthesisFailure(startIndex);
}

function parseD20Mode(scanner: Scanner): FormulaSyntax['d20Mode'] {
  const startIndex = scanner.index;
  const token = scanner.readPattern(D20_MODE);
  if (!token) return null;
  if (token.includes('(') && !token.includes(')')) {
    throw createUnclosedParenthesisFailure(startIndex);
  }
  const value = token.includes('dis') ? 'disadvantage' : 'advantage';
  return { value, range: scanner.getRangeFrom(startIndex) };
}

/** Parses all of the normalized `text`, or throws a `ParseFailure`. */
export function parseFormula(text: string): FormulaSyntax {
  const scanner = new Scanner(text);
  const syntax: FormulaSyntax = {
    range: { startIndex: 0, endIndex: text.length },
    groups: [],
    constants: [],
    repeatCount: parsePrefix(scanner),
    d20Mode: null,
  };
  parseSum(scanner, syntax, 1, 0);
  syntax.d20Mode = parseD20Mode(scanner);
  if (scanner.peekCharacter()) throw createTrailingTextFailure(scanner);
  return syntax;
}

/** Failures for text that is outside the grammar. */
import { END_TOKEN, type Lexer } from './Lexer';
import { ParseFailure } from './ParseFailure';

const TERM = /\d+(?: *d *[\d%f]+)?|d *[\d%f]+/y;
/** A decimal fraction or a comparison with its number, each of which spans two tokens. */
const NUMERIC_PART = /(?:\.|[<>=]+ *)\d+/y;
const MAX_QUOTED_LENGTH = 16;

const UNSUPPORTED_PARTS: readonly (readonly [pattern: RegExp, message: string])[] = [
  [/^\*$/, "Multiplying with “*” isn't supported."],
  [/^x$/, "Multiplying isn't supported. To repeat a roll, start with the count: 6x 4d6."],
  [/^[/÷]$/, "Dividing isn't supported."],
  [/^\.\d/, "Decimals aren't supported. Use whole numbers."],
  [/^[<>=]/, "A total can't be compared. To count successes, put the target right after the dice."],
  [/^(!!?|k|[kd][hl]|r[or]|min)$/, 'A rule goes right after its dice, as in 4d6kh3 + 2.'],
  [/^(adv|dis|(dis)?advantage)$/, 'Advantage or disadvantage goes once, at the very end.'],
];

/** Describes the current token, which must not be END_TOKEN. */
function createUnexpectedTokenFailure(lexer: Lexer): ParseFailure {
  const { startIndex } = lexer;
  const part = lexer.peekPattern(NUMERIC_PART) || lexer.token;
  const range = { startIndex, endIndex: startIndex + part.length };
  const unsupportedPart = UNSUPPORTED_PARTS.find(([pattern]) => pattern.test(part));
  if (unsupportedPart) return new ParseFailure('unsupported', unsupportedPart[1], range);
  const subject = part.length > MAX_QUOTED_LENGTH ? 'This part' : `“${part}”`;
  return new ParseFailure('malformed', `${subject} isn't understood here.`, range);
}

/** Reports that `expectedPart` must follow the text from `startIndex` to the current token. */
export function createMissingPartFailure(
  lexer: Lexer,
  startIndex: number,
  expectedPart: string,
): ParseFailure {
  const range = lexer.getRangeFrom(startIndex);
  const code = lexer.token === END_TOKEN ? 'incomplete' : 'malformed';
  return new ParseFailure(code, `Add ${expectedPart} after “${lexer.getText(range)}”.`, range);
}

/** Describes the absence of a term after the sign or `(` at `startIndex`. */
export function createMissingTermFailure(lexer: Lexer, startIndex: number): ParseFailure {
  return [END_TOKEN, '+', '-', ')'].includes(lexer.token)
    ? createMissingPartFailure(lexer, startIndex, 'dice or a number')
    : createUnexpectedTokenFailure(lexer);
}

/** Describes the current token, which follows a complete sum and is neither `+` nor `-`. */
export function createTrailingTextFailure(lexer: Lexer): ParseFailure {
  const { startIndex } = lexer;
  const term = lexer.peekPattern(TERM);
  if (!term) return createUnexpectedTokenFailure(lexer);
  const range = { startIndex, endIndex: startIndex + term.length };
  const rewrites = lexer.createRewrites(range, [`+${term}`]);
  return new ParseFailure('malformed', `Put + or - before “${term}”.`, range, rewrites);
}

export function createUnclosedParenthesisFailure(startIndex: number): ParseFailure {
  const range = { startIndex, endIndex: startIndex + 1 };
  return new ParseFailure('incomplete', 'Close the “(” with a “)”.', range);
}

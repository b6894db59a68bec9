/** Failures for text that is outside the grammar. */
import { END_TOKEN, type Lexer } from './Lexer';
import { ParseFailure } from './ParseFailure';
import type { TextRange } from './types';

const TERM = /\d+(?: *d *[\d%f]+)?|d *[\d%f]+/y;
/** A decimal fraction or a comparison with its number, each of which spans two tokens. */
const NUMERIC_PART = /(?:\.|[<>=]+ *)\d+/y;
/** `4+` for "4 or more": no term follows the plus sign. */
const TARGET_SHORTHAND = /\d+ *\+(?! *(?:[\d(-]|d *(?:[\d%f]|$)))/y;
const TRAILING_LOWER_BOUND = />= *(\d+) *\+$/;
const REPEAT_SUFFIX = /(?:x *\d+|\d+ *x) *$/y;
const CHAT_COMMAND = /^ *\/r(?:oll)?/;
const MAX_QUOTED_LENGTH = 16;

const MISPLACED_REPEAT_MESSAGE =
  "Multiplying isn't supported. To repeat a roll, start with the count: 6x 4d6.";

const UNSUPPORTED_PARTS: readonly (readonly [pattern: RegExp, message: string])[] = [
  [/^\*$/, "Multiplying with “*” isn't supported."],
  [/^x$/, MISPLACED_REPEAT_MESSAGE],
  [/^[/÷]$/, "Dividing isn't supported."],
  [/^\.\d/, "Decimals aren't supported. Use whole numbers."],
  [/^[<>=]/, "A total can't be compared. To count successes, put the target right after the dice."],
  [/^(!!?|k|[kd][hl]|r[or]|min)$/, 'A rule goes right after its dice, as in 4d6kh3 + 2.'],
  [/^(adv|dis|(dis)?advantage)$/, 'Advantage or disadvantage goes once, at the very end.'],
];

/** Returns the range of `part`, which starts at the current token. */
function getPeekedRange({ startIndex }: Lexer, part: string): TextRange {
  return { startIndex, endIndex: startIndex + part.length };
}

/** Describes the current token, which must not be END_TOKEN. */
function createUnexpectedTokenFailure(lexer: Lexer): ParseFailure {
  const part = lexer.peekPattern(NUMERIC_PART) || lexer.token;
  const range = getPeekedRange(lexer, part);
  const unsupportedPart = UNSUPPORTED_PARTS.find(([pattern]) => pattern.test(part));
  if (unsupportedPart) return new ParseFailure('unsupported', unsupportedPart[1], range);
  const subject = part.length > MAX_QUOTED_LENGTH ? 'This part' : `“${part}”`;
  return new ParseFailure('malformed', `${subject} isn't understood here.`, range);
}

function getMissingPartCode(lexer: Lexer) {
  return lexer.token === END_TOKEN ? 'incomplete' : 'malformed';
}

/** Reports that `expectedPart` must follow the text from `startIndex` to the current token. */
export function createMissingPartFailure(
  lexer: Lexer,
  startIndex: number,
  expectedPart: string,
): ParseFailure {
  const range = lexer.getRangeFrom(startIndex);
  const code = getMissingPartCode(lexer);
  return new ParseFailure(code, `Add ${expectedPart} after “${lexer.getText(range)}”.`, range);
}

/** Describes the absence of a term after the sign or `(` at `startIndex`. */
export function createMissingTermFailure(lexer: Lexer, startIndex: number): ParseFailure {
  const range = lexer.getRangeFrom(startIndex);
  const lowerBound = TRAILING_LOWER_BOUND.exec(lexer.text.slice(0, range.endIndex))?.[1];
  if (lowerBound) {
    return new ParseFailure(
      getMissingPartCode(lexer),
      `“>=${lowerBound}” already means ${lowerBound} or more. Keep the “+” only to add to the result.`,
      range,
      lexer.createRewrites(range, ['']),
    );
  }
  return [END_TOKEN, '+', '-', ')'].includes(lexer.token)
    ? createMissingPartFailure(lexer, startIndex, 'dice or a number')
    : createUnexpectedTokenFailure(lexer);
}

/** `shorthand` is the match of TARGET_SHORTHAND at the current token. */
function createTargetShorthandFailure(lexer: Lexer, shorthand: string): ParseFailure {
  const range = getPeekedRange(lexer, shorthand);
  const target = shorthand.replace(/\D/g, '');
  const message = `To count rolls of ${target} or more, put “>=${target}” right after the dice.`;
  return new ParseFailure(
    'malformed',
    message,
    range,
    lexer.createRewrites(range, [`>=${target}`]),
  );
}

/** `suffix` is the match of REPEAT_SUFFIX at the current token. */
function createRepeatSuffixFailure(lexer: Lexer, suffix: string): ParseFailure {
  const range = getPeekedRange(lexer, suffix.trimEnd());
  const sum = lexer.text.slice(0, range.startIndex).replace(CHAT_COMMAND, '');
  const rewrite = `${suffix.replace(/\D/g, '')}x ${sum}`;
  return new ParseFailure('unsupported', MISPLACED_REPEAT_MESSAGE, range, [rewrite]);
}

/** Describes the current token, which follows a complete sum and is neither `+` nor `-`. */
export function createTrailingTextFailure(lexer: Lexer): ParseFailure {
  const targetShorthand = lexer.peekPattern(TARGET_SHORTHAND);
  if (targetShorthand) return createTargetShorthandFailure(lexer, targetShorthand);
  const repeatSuffix = lexer.peekPattern(REPEAT_SUFFIX);
  if (repeatSuffix) return createRepeatSuffixFailure(lexer, repeatSuffix);
  const term = lexer.peekPattern(TERM);
  if (!term) return createUnexpectedTokenFailure(lexer);
  const range = getPeekedRange(lexer, term);
  const rewrites = lexer.createRewrites(range, [`+${term}`]);
  return new ParseFailure('malformed', `Put + or - before “${term}”.`, range, rewrites);
}

export function createUnclosedParenthesisFailure(startIndex: number): ParseFailure {
  const range = { startIndex, endIndex: startIndex + 1 };
  return new ParseFailure('incomplete', 'Close the “(” with a “)”.', range);
}

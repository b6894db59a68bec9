/** Failures for text that is outside the grammar. */
import { ParseFailure } from './ParseFailure';
import type { Scanner } from './Scanner';

/** A word in any script, a decimal fraction, an integer, a comparison or one other character. */
const TOKEN = /[a-z\u0080-\uffff]+|\.?\d+|[<>=]+ *\d*|[^]/y;
const MAX_QUOTED_LENGTH = 16;

const UNSUPPORTED_TOKENS: readonly (readonly [pattern: RegExp, message: string])[] = [
  [/^\*$/, "Multiplying with “*” isn't supported."],
  [/^x$/, "Multiplying isn't supported. To repeat a roll, start with the count: 6x 4d6."],
  [/^[/÷]$/, "Dividing isn't supported."],
  [/^\.\d/, "Decimals aren't supported. Use whole numbers."],
  [/^[<>=]/, "A total can't be compared. To count successes, put the target right after the dice."],
  [/^(!|k|[kd][hl]|r[or]|min)$/, 'A rule goes right after its dice, as in 4d6kh3 + 2.'],
  [/^(adv|dis|(dis)?advantage)$/, 'Advantage or disadvantage goes once, at the very end.'],
];

/** Describes the token at the cursor, which must not be at the end of the text. */
export function createUnexpectedTokenFailure(scanner: Scanner): ParseFailure {
  const startIndex = scanner.index;
  const token = scanner.readPattern(TOKEN);
  const range = scanner.getRangeFrom(startIndex);
  const unsupportedToken = UNSUPPORTED_TOKENS.find(([pattern]) => pattern.test(token));
  if (unsupportedToken) return new ParseFailure('unsupported', unsupportedToken[1], range);
  const subject = token.length > MAX_QUOTED_LENGTH ? 'This part' : `“${token}”`;
  return new ParseFailure('malformed', `${subject} isn't understood here.`, range);
}

/** Reports that the text from `startIndex` to the cursor lacks the `expectedPart` after it. */
export function createMissingPartFailure(
  scanner: Scanner,
  startIndex: number,
  expectedPart: string,
): ParseFailure {
  const range = scanner.getRangeFrom(startIndex);
  const code = scanner.peekCharacter() ? 'malformed' : 'incomplete';
  return new ParseFailure(code, `Add ${expectedPart} after “${scanner.getText(range)}”.`, range);
}

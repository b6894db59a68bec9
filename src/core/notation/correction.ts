import { ParseError } from './ParseError';
import type { ParserState } from './parserState';
import type { NotationErrorCode } from './types';

/** The text that a `Correction` matches, and the text on each side of it. */
export interface TextMatch {
  part: string;
  before: string;
  after: string;
  state: ParserState;
}

export interface Correction {
  /** Must match the end of the text before the token. That match becomes the start of `part`. */
  prefix?: RegExp;
  /** Sticky. Matches from the unexpected token on. */
  pattern: RegExp;
  code: NotationErrorCode;
  describe: (match: TextMatch) => [message: string, ...rewrites: string[]];
}

/** Returns the error of the first of `corrections` that matches at the current token, if any. */
export function findCorrectionError(
  state: ParserState,
  corrections: readonly Correction[],
  otherRewrites: readonly string[] = [],
): ParseError | null {
  const { lexer } = state;
  const { text } = lexer;
  for (const { prefix = /$/, pattern, code, describe } of corrections) {
    const { length } = lexer.peekPattern(pattern);
    const startIndex = length > 0 ? text.slice(0, lexer.startIndex).search(prefix) : -1;
    if (startIndex < 0) continue;
    const endIndex = lexer.startIndex + length;
    const [message, ...rewrites] = describe({
      part: text.slice(startIndex, endIndex),
      before: text.slice(0, startIndex),
      after: text.slice(endIndex),
      state,
    });
    return new ParseError(code, message, { startIndex, endIndex }, [...rewrites, ...otherRewrites]);
  }
  return null;
}

import type { NotationErrorCode, TextRange } from './types';

/** Unwinds the parser. `parseNotation` converts it to a `NotationError`. */
export class ParseError extends Error {
  /**
   * @param range Indexes the normalized text.
   * @param rewrites Complete texts, one per candidate reading. They are not yet validated.
   */
  constructor(
    readonly code: NotationErrorCode,
    message: string,
    readonly range: TextRange,
    readonly rewrites: readonly string[] = [],
  ) {
    super(message);
  }
}

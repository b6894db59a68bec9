/** Errors for a part that the grammar requires. */
import type { Lexer } from './Lexer';
import { ParseError } from './ParseError';

export function getMissingPartCode(lexer: Lexer) {
  return lexer.token === '<end>' ? 'incomplete' : 'malformed';
}

/**
 * Reports that `expectedPart` must follow the text from `startIndex` to the current token. Each of
 * `completions` replaces that text.
 */
export function createMissingPartError(
  lexer: Lexer,
  startIndex: number,
  expectedPart: string,
  completions: readonly string[] = [],
): ParseError {
  const range = lexer.getRangeFrom(startIndex);
  const message = `Add ${expectedPart} after “${lexer.getText(range)}”.`;
  return new ParseError(
    getMissingPartCode(lexer),
    message,
    range,
    lexer.createRewrites(range, completions),
  );
}

export function createUnclosedBracketError(
  { text }: Lexer,
  startIndex: number,
  closingBracket: string,
): ParseError {
  const range = { startIndex, endIndex: startIndex + 1 };
  return new ParseError(
    'incomplete',
    `Close the “${text[startIndex]}” with a “${closingBracket}”.`,
    range,
  );
}

/** Describes a target whose `comparison`, at `startIndex`, is neither `>=` nor `<=`. */
export function createTargetComparisonError(
  lexer: Lexer,
  comparison: string,
  startIndex: number,
): ParseError {
  const range = lexer.getRangeFrom(startIndex);
  const target = lexer.getText(range).slice(comparison.length).trim();
  const createError = (message: string, readings: readonly string[]) =>
    new ParseError('ambiguous', message, range, lexer.createRewrites(range, readings));
  if (comparison === '=') {
    return createError('A target is “at least” (>=) or “at most” (<=).', [
      `>=${target}`,
      `<=${target}`,
      `+${target}`,
    ]);
  }
  if (comparison.startsWith('=')) {
    return createError(`Write “${comparison}” as “${comparison[1]}=”.`, [
      `${comparison[1]}=${target}`,
    ]);
  }
  return createError(`“${comparison}” doesn't say whether a tie succeeds.`, [
    `${comparison}=${target}`,
    `${comparison}=${target}${comparison === '>' ? '+' : '-'}1`,
  ]);
}

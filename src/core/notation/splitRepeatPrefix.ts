import { Lexer } from './Lexer';
import { mapRangeToSource, normalizeText } from './normalizeText';
import { REPEAT_PREFIX } from './parseFormula';

/**
 * Separates the repeat count from the rest of `text`. Neither part needs to be valid. A computed
 * count reads as 1.
 */
export function splitRepeatPrefix(text: string): { repeatCount: number; body: string } {
  const lexer = new Lexer(normalizeText(text));
  if (lexer.token.startsWith('/r')) lexer.advance();
  const prefix = lexer.peekPattern(REPEAT_PREFIX);
  const repeatCount = prefix && lexer.token === '<integer>' ? lexer.integer : 1;
  if (prefix) lexer.skipText(prefix);
  if (lexer.previousEndIndex === 0) return { repeatCount, body: text };
  const { endIndex } = mapRangeToSource(text, lexer.getRangeFrom(0));
  return { repeatCount, body: text.slice(endIndex).trimStart() };
}

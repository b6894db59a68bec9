import { Lexer } from './Lexer';
import { mapRangeToSource, normalizeText } from './normalizeText';
import { parsePrefix } from './parseFormula';

/** Separates the repeat count from the rest of `text`. Neither part needs to be valid. */
export function splitRepeatPrefix(text: string): { repeatCount: number; body: string } {
  const lexer = new Lexer(normalizeText(text));
  const repeatCount = parsePrefix(lexer)?.value ?? 1;
  if (lexer.previousEndIndex === 0) return { repeatCount, body: text };
  const { endIndex } = mapRangeToSource(text, lexer.getRangeFrom(0));
  return { repeatCount, body: text.slice(endIndex).trimStart() };
}

import { mapRangeToSource, normalizeText } from './normalizeText';
import { parsePrefix } from './parseFormula';
import { Scanner } from './Scanner';

/** Separates the repeat count from the rest of `text`. Neither part needs to be valid. */
export function splitRepeatPrefix(text: string): { repeatCount: number; body: string } {
  const scanner = new Scanner(normalizeText(text));
  const repeatCount = parsePrefix(scanner)?.value ?? 1;
  if (scanner.index === 0) return { repeatCount, body: text };
  const { endIndex } = mapRangeToSource(text, { startIndex: 0, endIndex: scanner.index });
  return { repeatCount, body: text.slice(endIndex).trimStart() };
}

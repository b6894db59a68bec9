/** Maps the characters that phone keyboards and chat apps produce to the grammar's ASCII. */
import { normalizeNumericText } from '../numbers';
import type { TextRange } from './types';

const CANONICAL_TEXT = /^[ -@[-~]*$/;

/** A label, which may be unclosed, or one character outside lower-case ASCII. */
const NON_CANONICAL_PARTS = /[[［][^\]］]*[\]］]?|[^ -@[-~]/g;

/** Soft hyphen, zero-width characters, bidirectional controls and variation selectors. */
const INVISIBLE_CHARACTER =
  /[\ufe00-\ufe0f\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;

/**
 * Dashes, `‼`, and small and full-width forms. NFKC is limited to these because it also
 * maps superscripts to digits, which would turn `1d6²` into `1d62`.
 */
const FOLDABLE_CHARACTER = /[\u2010-\u2015\u203c\u2212\ufe58-\ufe6a\uff01-\uff5e]/;

const SYMBOL_REPLACEMENTS: Partial<Record<string, string>> = {
  '≥': '>=',
  '≧': '>=',
  '⩾': '>=',
  '≤': '<=',
  '≦': '<=',
  '⩽': '<=',
  // The space ends a variable's name.
  '×': ' x',
  '✕': ' x',
  '✖': ' x',
  '÷': '/',
  '➗': '/',
  '∗': '*',
  '➕': '+',
  '➖': '-',
  '❗': '!',
};

function normalizePart(part: string): string {
  if (part[0] === '[' || part[0] === '［') return `[${part.slice(1).replace('］', ']')}`;
  if (part >= 'A' && part <= 'Z') return part.toLowerCase();
  if (INVISIBLE_CHARACTER.test(part)) return '';
  if (/\s/.test(part)) return ' ';
  if (FOLDABLE_CHARACTER.test(part)) return normalizeNumericText(part).toLowerCase();
  return SYMBOL_REPLACEMENTS[part] ?? part;
}

/** Outside labels, ASCII letters become lower case and the only whitespace is U+0020. */
export function normalizeText(source: string): string {
  return CANONICAL_TEXT.test(source) ? source : source.replace(NON_CANONICAL_PARTS, normalizePart);
}

/** Converts a `range` of `normalizeText(source)` to the corresponding range of `source`. */
export function mapRangeToSource(source: string, { startIndex, endIndex }: TextRange): TextRange {
  if (startIndex === endIndex) return { startIndex: 0, endIndex: source.length };
  const lengths = new Array<number>(source.length).fill(1);
  for (const { 0: part, index } of source.matchAll(NON_CANONICAL_PARTS)) {
    if (part.length === 1) lengths[index] = normalizePart(part).length;
  }
  const sourceIndices = lengths.flatMap((length, index) => new Array<number>(length).fill(index));
  return { startIndex: sourceIndices[startIndex], endIndex: sourceIndices[endIndex - 1] + 1 };
}

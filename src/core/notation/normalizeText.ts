/** Maps the characters that phone keyboards and chat apps produce to the grammar's ASCII. */
import { normalizeNumericText } from '../numbers';
import type { TextRange } from './types';

const NON_CANONICAL_CHARACTERS = /[^ -@[-~]/g;

/** Soft hyphen, zero-width characters, bidirectional controls and variation selectors. */
const INVISIBLE_CHARACTER =
  /[\ufe00-\ufe0f\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;

/**
 * Capitals, dashes, `‼`, and small and full-width forms. NFKC is limited to these because it also
 * maps superscripts to digits, which would turn `1d6²` into `1d62`.
 */
const FOLDABLE_CHARACTER = /[A-Z\u2010-\u2015\u203c\u2212\ufe58-\ufe6a\uff01-\uff5e]/;

const SYMBOL_REPLACEMENTS: Partial<Record<string, string>> = {
  '≥': '>=',
  '≧': '>=',
  '⩾': '>=',
  '≤': '<=',
  '≦': '<=',
  '⩽': '<=',
  '×': 'x',
  '✕': 'x',
  '✖': 'x',
  '➕': '+',
  '➖': '-',
  '❗': '!',
};

function normalizeCharacter(character: string): string {
  if (INVISIBLE_CHARACTER.test(character)) return '';
  if (/\s/.test(character)) return ' ';
  if (FOLDABLE_CHARACTER.test(character)) return normalizeNumericText(character).toLowerCase();
  return SYMBOL_REPLACEMENTS[character] ?? character;
}

/** In the result, ASCII letters are lower case and the only whitespace is U+0020. */
export function normalizeText(source: string): string {
  return source.replace(NON_CANONICAL_CHARACTERS, normalizeCharacter);
}

/** Converts a `range` of `normalizeText(source)` to the corresponding range of `source`. */
export function mapRangeToSource(source: string, { startIndex, endIndex }: TextRange): TextRange {
  if (startIndex === endIndex) return { startIndex: 0, endIndex: source.length };
  const sourceIndices: number[] = [];
  for (let index = 0; index < source.length; index++) {
    const { length } = normalizeText(source[index]);
    for (let offset = 0; offset < length; offset++) sourceIndices.push(index);
  }
  return { startIndex: sourceIndices[startIndex], endIndex: sourceIndices[endIndex - 1] + 1 };
}

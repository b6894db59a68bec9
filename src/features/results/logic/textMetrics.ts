/** Estimates text sizes from Figtree's advance widths, so that a result needs no measuring pass. */

/** In em, for the heavier weights and tabular numerals. */
const ADVANCES_BY_CHARACTERS: Record<string, number> = {
  ' \u00A0,.·': 0.25,
  "ijlI!:;'": 0.29,
  '[]': 0.34,
  '(){}-/frt›': 0.41,
  'sz*': 0.49,
  '0123456789+=<>×#': 0.64,
  'ABCDGHKNOQRUVX…→': 0.73,
  mwMW: 0.92,
};
const ADVANCES = new Map(
  Object.entries(ADVANCES_BY_CHARACTERS).flatMap(([characters, advance]) =>
    Array.from(characters, (character) => [character, advance] as const),
  ),
);
const DEFAULT_ADVANCE = 0.58;
/** Ideographs, kana, hangul and emoji start here, and are about one em wide. */
const FIRST_WIDE_CHARACTER = '\u2600';
const WIDE_ADVANCE = 1.1;

export function estimateTextWidth(text: string, fontSize: number): number {
  let advance = 0;
  for (const character of text) {
    advance +=
      ADVANCES.get(character) ??
      (character < FIRST_WIDE_CHARACTER ? DEFAULT_ADVANCE : WIDE_ADVANCE);
  }
  return advance * fontSize;
}

export interface TextBox {
  width: number;
  fontSize: number;
  lineCount: number;
}

/** True when `text`, wrapped at its spaces, fills at most `lineCount` lines and splits no word. */
export function fitsTextBox(text: string, { width, fontSize, lineCount }: TextBox): boolean {
  const spaceWidth = estimateTextWidth(' ', fontSize);
  let usedLineCount = 1;
  let lineWidth = -spaceWidth;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word, fontSize);
    lineWidth += spaceWidth + wordWidth;
    if (lineWidth <= width) continue;
    if (wordWidth > width || ++usedLineCount > lineCount) return false;
    lineWidth = wordWidth;
  }
  return true;
}

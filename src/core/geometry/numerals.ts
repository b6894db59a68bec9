import type { DieKind } from '../dice/types';
import { clampNumber } from '../numbers';
import { GLYPH_OUTLINES } from './glyphOutlines.generated';
import { getDieShape } from './shapes';

export interface NumberedDie extends DieKind {
  /** Null for a die that shows no numeral. */
  value: number | null;
}

export interface NumeralLayout {
  /** `centerX` is measured from the numeral's centre, in digit heights. */
  glyphs: { character: string; centerX: number }[];
  /** The digit height, in units of the die's radius. */
  height: number;
  /** The digit height at which the numeral fits its face. */
  fittedHeight: number;
  /** 0 when the numeral fits its face, up to 1 when it has outgrown the face to stay legible. */
  overflow: number;
}

/** The digit height in points below which a numeral grows past its face. */
function getLegibleHeight(radius: number): number {
  return clampNumber(radius * 0.76, 9, 12);
}

const OVERFLOW_BOX = { width: 1.62, height: 0.92 };
const FUDGE_SYMBOLS = ['-', '0', '+'];

function formatNumeral({ sides, isFudge, value }: NumberedDie): string {
  if (value === null) return '';
  if (isFudge) return FUDGE_SYMBOLS[value + 1];
  // A dot tells 6 from 9 on a die that has both.
  return sides >= 9 && (value === 6 || value === 9) ? `${value}.` : `${value}`;
}

/** Lays out the numeral on top of a resting `die` whose radius is `radius` points. */
export function layOutNumeral(die: NumberedDie, radius: number): NumeralLayout {
  let width = 0;
  const glyphs = Array.from(formatNumeral(die), (character) => {
    const { advance } = GLYPH_OUTLINES[character];
    const centerX = width + advance / 2;
    // The dot hangs outside the numeral, so that the digit stays centred.
    if (character !== '.') width += advance;
    return { character, centerX };
  });
  for (const glyph of glyphs) glyph.centerX -= width / 2;

  const { numeralBox } = getDieShape(die);
  const fittedHeight = Math.min(numeralBox.height, numeralBox.width / width);
  const maxHeight = Math.min(OVERFLOW_BOX.height, OVERFLOW_BOX.width / width);
  const height = clampNumber(getLegibleHeight(radius) / radius, fittedHeight, maxHeight);
  return { glyphs, height, fittedHeight, overflow: Math.min(1, 2 * (height / fittedHeight - 1)) };
}

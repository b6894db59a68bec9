import { DIE_BODY_COLORS, DIE_COLORS } from '@/theme/dieColors';

import { getDieShape } from './shapes';
import type { DieFace } from './types';

export interface DieStyle {
  body: string;
  edge: string;
  numeral: string;
}

export function getDieStyle(die: DieFace): DieStyle {
  const { edge, numeral, mutedBody, mutedEdge, mutedNumeral, failure, critical } = DIE_COLORS;
  if (die.appearance === 'dimmed' || die.appearance === 'struck') {
    return { body: mutedBody, edge: mutedEdge, numeral: mutedNumeral };
  }
  if (die.appearance === 'failure' || die.natural === 1) {
    return { body: DIE_COLORS.failureBody, edge: failure, numeral };
  }
  const body = DIE_BODY_COLORS[getDieShape(die).name];
  return { body, edge, numeral: die.natural === 20 ? critical : numeral };
}

/** Converts `#RRGGBB` to a 24-bit integer. */
export function parseHexColor(color: string): number {
  return parseInt(color.slice(1), 16);
}

/** Interpolates between two `#RRGGBB` colours. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [16, 8, 0].map((shift) => {
    const start = (parseHexColor(from) >> shift) & 0xff;
    const end = (parseHexColor(to) >> shift) & 0xff;
    return Math.round(start + (end - start) * fraction);
  });
  return `rgb(${channels.join(',')})`;
}

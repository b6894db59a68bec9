import { DIE_BODY_COLORS, DIE_COLORS, LABEL_COLORS } from '@/theme/dieColors';

import { getDieShape } from './shapes';
import type { DieFace } from './types';
import { mixVectors, type Vector } from './vectors';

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

/** Converts `#RRGGBB` to red, green and blue in [0, 1]. */
export function parseColor(color: string): Vector {
  const value = parseInt(color.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 0xff) / 255, (value & 0xff) / 255];
}

/** Interpolates between two `#RRGGBB` colours. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = mixVectors(parseColor(from), parseColor(to), fraction);
  return `rgb(${channels.map((channel) => Math.round(channel * 255)).join(',')})`;
}

/** Returns the colour of the swatch that ties a label's subtotal to its dice. */
export function getLabelColor(labelIndex: number): string {
  return LABEL_COLORS[labelIndex % LABEL_COLORS.length].swatch;
}

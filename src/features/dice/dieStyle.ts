import { addVectors, getDieShape, mixVectors, type Vector } from '@/core/geometry';
import type { DiceSet } from '@/theme/diceSets';
import { DIE_COLORS, LABEL_COLORS } from '@/theme/dieColors';

import type { DieFace } from './types';

export interface DieStyle {
  body: string;
  edge: string;
  /** The darkened outside of the edge. The 3D shader darkens its rim likewise. */
  contour: string;
  numeral: string;
  /** The body is lighter than the numeral, so it takes less shading and a light outline. */
  isPale: boolean;
}

/** The RGB distance below which two bodies read as one colour. */
const MIN_BODY_DISTANCE = 0.25;

/** Converts `#RRGGBB` to red, green and blue in [0, 1]. */
export function parseColor(color: string): Vector {
  const value = parseInt(color.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 0xff) / 255, (value & 0xff) / 255];
}

/** Interpolates between two `#RRGGBB` colours. */
export function mixColors(from: string, to: string, fraction: number): string {
  const value = mixVectors(parseColor(from), parseColor(to), fraction).reduce(
    (packed, channel) => (packed << 8) + Math.round(channel * 255),
    0,
  );
  return `#${value.toString(16).padStart(6, '0')}`;
}

function getLabelColors(labelIndex: number) {
  return LABEL_COLORS[labelIndex % LABEL_COLORS.length];
}

/** Returns the colour of the swatch that ties a label's subtotal to its dice. */
export function getLabelColor(labelIndex: number): string {
  return getLabelColors(labelIndex).swatch;
}

function getBodyColor(die: DieFace, { body }: DiceSet): string {
  if (die.labelIndex !== undefined) return getLabelColors(die.labelIndex).body;
  return typeof body === 'string' ? body : body[getDieShape(die).name];
}

function createStyle(body: string, edge: string, numeral: string): DieStyle {
  const isPale = parseColor(body)[1] > parseColor(numeral)[1];
  return { body, edge, contour: mixColors(edge, DIE_COLORS.ink, 0.38), numeral, isPale };
}

export function getDieStyle(die: DieFace, diceSet: DiceSet): DieStyle {
  const { mutedBody, mutedEdge, mutedNumeral, failure, failureBody, ink } = DIE_COLORS;
  const hasLabel = die.labelIndex !== undefined;
  const body = getBodyColor(die, diceSet);
  // A labelled die keeps its hue in every state; its edge and its marks show the state.
  const getStateBody = (stateBody: string) => (hasLabel ? mixColors(body, ink, 0.42) : stateBody);
  if (die.appearance === 'dimmed' || die.appearance === 'struck') {
    return createStyle(getStateBody(mutedBody), mutedEdge, mutedNumeral);
  }
  if (die.appearance === 'failure' || die.accent === 'fumble') {
    return createStyle(getStateBody(failureBody), failure, DIE_COLORS.numeral);
  }
  const style = createStyle(body, diceSet.edge, hasLabel ? DIE_COLORS.numeral : diceSet.numeral);
  const hasGoldNumeral = die.accent === 'critical' && !style.isPale;
  return hasGoldNumeral ? { ...style, numeral: DIE_COLORS.critical } : style;
}

function computeMinDistance(color: string, otherColors: readonly string[]): number {
  const computeDistance = (other: string) =>
    Math.hypot(...addVectors(parseColor(color), parseColor(other), -1));
  return Math.min(...otherColors.map(computeDistance));
}

/** Gives an unused label's colour to each unlabelled die whose own colour resembles a label's. */
export function resolveColorConflicts<Die extends DieFace>(
  dice: readonly Die[],
  diceSet: DiceSet,
): readonly Die[] {
  const listBodies = (faces: readonly DieFace[]) => [
    ...new Set(faces.map((die) => getBodyColor(die, diceSet))),
  ];
  const labelBodies = listBodies(dice.filter((die) => die.labelIndex !== undefined));
  if (labelBodies.length === 0) return dice;
  const hasConflict = (body: string) => computeMinDistance(body, labelBodies) < MIN_BODY_DISTANCE;
  const labelIndex = LABEL_COLORS.findIndex(({ body }) => !hasConflict(body));
  return dice.map((die) =>
    labelIndex >= 0 && die.labelIndex === undefined && hasConflict(getBodyColor(die, diceSet))
      ? { ...die, labelIndex }
      : die,
  );
}

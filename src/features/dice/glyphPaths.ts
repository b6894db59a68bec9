import { clampNumber } from '@/core';
import {
  clipPolygon,
  computeDot,
  GLYPH_OUTLINES,
  multiplyRotations,
  normalizeVector,
  OUTLINE_DIGIT_HEIGHT,
  rotateVector,
  type DieShape,
  type NumeralLayout,
  type ShapeName,
  type Vector,
} from '@/core/geometry';

/** The die's radius in SVG user units. */
export const GLYPH_RADIUS = 100;

/** The fraction of ink in the body colour, from the best lit side face to the worst. */
const SHADE_LEVELS = [0.16, 0.4, 0.62];
const LIGHT_DIRECTION = normalizeVector([-0.5, 0.7, 0.6]);
const GLOSS_NORMAL = normalizeVector([0.55, -0.83, 0]);

/** The orthographic projection of a resting die, as SVG path data. */
export interface GlyphPaths {
  /** Every visible face. */
  body: string;
  /** The visible faces that have the body material. */
  panels: string;
  /** Side faces, merged by shade so that the node count does not grow with the face count. */
  shades: { path: string; level: number }[];
  gloss: string;
  numeralCenter: { x: number; y: number };
}

function formatPolygon(vertices: readonly Vector[]): string {
  const points = vertices.map(
    ([x, y]) => `${(x * GLYPH_RADIUS).toFixed(1)} ${(-y * GLYPH_RADIUS).toFixed(1)}`,
  );
  return `M${points.join('L')}Z`;
}

function joinPaths(faces: readonly { path: string }[]): string {
  return faces.map(({ path }) => path).join('');
}

function getShadeLevel(normal: Vector): number {
  const index = Math.floor((0.95 - computeDot(normal, LIGHT_DIRECTION)) * SHADE_LEVELS.length);
  return SHADE_LEVELS[clampNumber(index, 0, SHADE_LEVELS.length - 1)];
}

function projectShape(shape: DieShape): GlyphPaths {
  const rotation = multiplyRotations(shape.restTilt, shape.faceRotations[0]);
  const visibleFaces = shape.faces.flatMap((face) => {
    const normal = rotateVector(face.normal, rotation);
    if (normal[2] <= 0) return [];
    const vertices = face.vertices.map((vertex) => rotateVector(vertex, rotation));
    return { vertices, path: formatPolygon(vertices), level: getShadeLevel(normal) };
  });
  const [topFace, ...otherFaces] = visibleFaces;
  const sideFaces = shape.hasMetalBlanks ? [] : otherFaces;
  const center = rotateVector(shape.numeralCenter, shape.restTilt);
  const glossPlane = { normal: GLOSS_NORMAL, distance: computeDot(center, GLOSS_NORMAL) };
  return {
    body: joinPaths(visibleFaces),
    panels: joinPaths([topFace, ...sideFaces]),
    shades: SHADE_LEVELS.map((level) => ({
      level,
      path: joinPaths(sideFaces.filter((face) => face.level === level)),
    })).filter(({ path }) => path !== ''),
    gloss: formatPolygon(clipPolygon(topFace.vertices, glossPlane)),
    numeralCenter: { x: center[0] * GLYPH_RADIUS, y: -center[1] * GLYPH_RADIUS },
  };
}

const pathCache: Partial<Record<ShapeName, GlyphPaths>> = {};

export function getGlyphPaths(shape: DieShape): GlyphPaths {
  return (pathCache[shape.name] ??= projectShape(shape));
}

/** Returns path data centred on the origin, with digits `OUTLINE_DIGIT_HEIGHT` tall. */
export function formatNumeralPath({ glyphs }: NumeralLayout): string {
  return glyphs
    .map(({ character, centerX }) => {
      const x = Math.round(centerX * OUTLINE_DIGIT_HEIGHT);
      return `M${x} 0${GLYPH_OUTLINES[character].path}`;
    })
    .join('');
}

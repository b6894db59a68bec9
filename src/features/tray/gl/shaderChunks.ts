import { MESH_PARTS, VERTEX_LAYOUT } from './dieMesh';

/** Per-die attribute names and their component counts, in buffer order. */
export const INSTANCE_LAYOUT = {
  /** The centre and radius in points, and the height above the tray. */
  placement: 4,
  /** Quaternions of the whole die and of its result face. */
  modelRotation: 4,
  resultRotation: 4,
  /** Opacity, emphasis, bevel width in radii, and numeral overflow. */
  appearance: 4,
  bodyColor: 3,
  edgeColor: 3,
  numeralColor: 3,
  /** Glyph slots 0 to 3: the atlas cell plus a fraction that encodes the centre. */
  leadingGlyphs: 4,
  /** Glyph slot 4, the height in radii at rest and when fitted to the face, and the glyph count. */
  numeral: 4,
};

/** A glyph slot's fraction is `0.5 + centerX / GLYPH_CENTER_RANGE`. */
export const GLYPH_CENTER_RANGE = 8;

/** Formats a number as a GLSL float literal. */
export function formatFloat(value: number): string {
  return value.toFixed(5);
}

const ATTRIBUTE_DECLARATIONS = Object.entries({ ...VERTEX_LAYOUT, ...INSTANCE_LAYOUT })
  .map(([name, size]) => `in ${size === 1 ? 'float' : `vec${size}`} ${name};`)
  .join('\n');

const PART_DECLARATIONS = Object.entries(MESH_PARTS)
  .map(([name, value]) => `const float ${name.toUpperCase()}_PART = ${formatFloat(value)};`)
  .join('\n');

const SHARED_PRELUDE = /* glsl */ `
precision highp float;

float clampUnit(float value) {
  return clamp(value, 0.0, 1.0);
}
`;

export const VERTEX_PRELUDE = /* glsl */ `${SHARED_PRELUDE}
${ATTRIBUTE_DECLARATIONS}
${PART_DECLARATIONS}
// The scene position of the drawing buffer's top left corner, and its signed size, in points.
uniform vec4 bufferFrame;

vec3 rotateVector(vec3 vector, vec4 rotation) {
  return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
}

// Projects an offset from the die's centre, in radii with y up, orthographically. A triangle is
// clipped where clipDepth exceeds 1.
vec4 projectOffset(vec2 offset, float clipDepth) {
  vec2 point = (placement.xy + vec2(offset.x, -offset.y) * placement.z - bufferFrame.xy) / bufferFrame.zw;
  return vec4(2.0 * point.x - 1.0, 1.0 - 2.0 * point.y, clipDepth, 1.0);
}
`;

export const FRAGMENT_PRELUDE = /* glsl */ `${SHARED_PRELUDE}
out vec4 fragmentColor;
`;

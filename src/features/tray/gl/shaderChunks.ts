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
// In points, and pixels per point.
uniform vec2 traySize;
uniform float pixelRatio;

float clampUnit(float value) {
  return clamp(value, 0.0, 1.0);
}
`;

export const VERTEX_PRELUDE = /* glsl */ `${SHARED_PRELUDE}
${ATTRIBUTE_DECLARATIONS}
${PART_DECLARATIONS}
out vec3 vCapsule;

vec3 rotateVector(vec3 vector, vec4 rotation) {
  return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
}

// Projects an offset from the die's centre, in radii with y up, orthographically.
vec4 projectOffset(vec2 offset) {
  vec2 point = vec2(placement.x, traySize.y - placement.y) + offset * placement.z;
  return vec4(2.0 * point / traySize - 1.0, 0.0, 1.0);
}

// Expands a silhouette edge into the outer half of a capsule, and collapses any other edge.
// Sets vCapsule to (along, across, half length) in units of width.
vec2 expandRim(vec3 first, vec3 second, float width, out vec2 outward) {
  outward = normalize(first.xy * abs(second.z) + second.xy * abs(first.z) + 1e-6);
  float halfLength = 0.5 * detail.z * length(normalize(cross(first, second)).xy) / width;
  // Short edges meet at shallow angles, where a full cap would cover the next edge.
  float capLength = clamp(4.0 * detail.z - 0.3, 0.08, 1.0);
  // The quad starts inside the silhouette, so that no crack opens between it and the faces.
  vCapsule = vec3(detail.x * (halfLength + capLength), mix(-0.2, 1.0, detail.y), halfLength);
  vec2 offset = vec2(outward.y, -outward.x) * vCapsule.x + outward * vCapsule.y;
  return first.z * second.z > 0.0 ? vec2(0.0) : offset * width;
}
`;

export const FRAGMENT_PRELUDE = /* glsl */ `${SHARED_PRELUDE}
in vec3 vCapsule;
out vec4 fragmentColor;

// 0 on the silhouette and inside it, 1 at the outer boundary of the rim.
float computeRimDistance() {
  return length(max(vec2(abs(vCapsule.x) - vCapsule.z, vCapsule.y), 0.0));
}

// Fades out over the last points of the tray, whose boundary is invisible.
float computeBoundaryFade(float width) {
  vec2 point = gl_FragCoord.xy / pixelRatio;
  vec2 margin = min(point, traySize - point);
  return clampUnit(min(margin.x, margin.y) / width);
}
`;

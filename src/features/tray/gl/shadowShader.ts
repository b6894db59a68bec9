import { SHADOW_OFFSET, SHADOW_OFFSET_PER_HEIGHT } from './motionBounds';
import { formatFloat, FRAGMENT_PRELUDE, VERTEX_PRELUDE } from './shaderChunks';

/**
 * The die's enlarged silhouette as one sector per silhouette edge, less the centre that the die
 * covers. Its penumbra widens, fades and moves away with the die's height.
 */
export const SHADOW_SHADER = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}
// Premultiplied by its opacity.
uniform vec4 shadowColor;
// The position along the edge in [-y, y], and the distance from the centre in penumbra widths.
out vec2 vCoordinates;
// The radius in penumbra widths, and the corner rounding.
flat out vec2 vFalloff;
flat out vec4 vColor;

// Returns a factor up to which shift + factor * corner is under the die, which contains the triangle
// between corner and the perpendicular diameter of its inscribed circle.
float computeCoveredScale(vec2 corner, vec2 shift, float inradius) {
  float cornerDistance = length(corner) + 1e-6;
  vec2 offset = vec2(dot(shift, corner), dot(shift, vec2(corner.y, -corner.x))) / cornerDistance;
  float scale = 1.0 - offset.x / cornerDistance - abs(offset.y) / inradius;
  return length(shift) < inradius ? max(scale, 0.0) : 0.0;
}

void main() {
  float height = placement.w;
  float facing = rotateVector(normal, modelRotation).z * rotateVector(adjacentNormal, modelRotation).z;
  vec2 point = facing > 0.0 ? vec2(0.0) : rotateVector(position, modelRotation).xy;
  vec2 shift = vec2(0.08, -${formatFloat(SHADOW_OFFSET)}) + height * vec2(0.2, -${formatFloat(SHADOW_OFFSET_PER_HEIGHT)});
  float outerScale = 1.26 + 1.5 * detail.z - 0.06 * height;
  // The outermost 2.5% of the radius would be invisible.
  float scale = detail.y > 0.0 ? computeCoveredScale(point, shift, detail.y) : 0.975 * outerScale;
  gl_Position = projectOffset(point * scale + shift, 0.0);
  vFalloff = vec2(1.0 / (0.44 + detail.z + 0.2 * height), detail.z);
  vCoordinates = vec2(detail.x, 1.0) * vFalloff.x * scale / outerScale;
  vColor = shadowColor * appearance.x * (1.0 - 0.5 * height);
}
`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
in vec2 vCoordinates;
flat in vec2 vFalloff;
flat in vec4 vColor;

void main() {
  vec2 squares = vCoordinates * vCoordinates;
  float cornerCut = vFalloff.y * squares.x * squares.x / (squares.y * vCoordinates.y + 1e-4);
  float ramp = clampUnit(vFalloff.x - vCoordinates.y - cornerCut);
  fragmentColor = vColor * (ramp * ramp * (3.0 - 2.0 * ramp));
}
`,
};

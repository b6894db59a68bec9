import { LIFT_PER_HEIGHT } from '../logic/trajectory';
import { formatFloat, FRAGMENT_PRELUDE, VERTEX_PRELUDE } from './shaderChunks';

/**
 * The die's enlarged silhouette as one triangle per silhouette edge, so that no pixel is shaded
 * twice. Its penumbra widens, fades and moves away with the die's height.
 */
export const SHADOW_SHADER = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}
// The position along the edge in [-y, y], and the fraction of the way to the boundary.
out vec2 vCoordinates;
// The opacity, the reciprocal of the penumbra's share of the radius, and the corner rounding.
flat out vec3 vFalloff;

void main() {
  float height = placement.w;
  float facing = rotateVector(normal, modelRotation).z * rotateVector(adjacentNormal, modelRotation).z;
  vec2 point = facing > 0.0 ? vec2(0.0) : rotateVector(position, modelRotation).xy;
  vec2 shift = vec2(0.08, -0.14) + height * vec2(0.2, -0.15 - ${formatFloat(LIFT_PER_HEIGHT)});
  gl_Position = projectOffset(point * (1.26 + 1.5 * detail.z - 0.06 * height) + shift);
  vCoordinates = detail.xy;
  vFalloff = vec3(appearance.x * (1.0 - 0.5 * height), 1.0 / (0.44 + detail.z + 0.2 * height), detail.z);
}
`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
// Premultiplied by its opacity.
uniform vec4 shadowColor;
in vec2 vCoordinates;
flat in vec3 vFalloff;

void main() {
  vec2 squares = vCoordinates * vCoordinates;
  float endProximity = squares.x / (squares.y + 1e-6);
  float extent = vCoordinates.y * (1.0 + vFalloff.z * endProximity * endProximity);
  float ramp = clampUnit((1.0 - extent) * vFalloff.y);
  fragmentColor = shadowColor * (vFalloff.x * ramp * ramp * (3.0 - 2.0 * ramp));
}
`,
};

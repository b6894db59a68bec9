import { LIFT_PER_HEIGHT } from '../logic/trajectory';
import { formatFloat, FRAGMENT_PRELUDE, VERTEX_PRELUDE } from './shaderChunks';

/** The die's own silhouette with a penumbra, which widens, fades and moves away with height. */
export const SHADOW_SHADER = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}
const float UMBRA_SCALE = 0.8;
flat out float vOpacity;

void main() {
  float height = placement.w;
  vec2 point = rotateVector(position, modelRotation).xy;
  vCapsule = vec3(0.0);
  if (part == RIM_PART) {
    vec2 outward;
    vec3 first = rotateVector(normal, modelRotation);
    vec3 second = rotateVector(adjacentNormal, modelRotation);
    point += expandRim(first, second, 0.56 + 0.3 * height, outward);
  }
  vec2 shift = vec2(0.08, -0.14) + height * vec2(0.2, -0.15 - ${formatFloat(LIFT_PER_HEIGHT)});
  gl_Position = projectOffset(point * UMBRA_SCALE * (1.0 - 0.25 * height) + shift);
  vOpacity = appearance.x * (1.0 - 0.5 * height);
}
`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
uniform vec4 shadowColor;
flat in float vOpacity;

void main() {
  float falloff = 1.0 - smoothstep(0.0, 1.0, computeRimDistance());
  float density = falloff * (0.4 + 0.6 * falloff) * computeBoundaryFade(10.0);
  fragmentColor = vec4(shadowColor.rgb, 1.0) * shadowColor.a * vOpacity * density;
}
`,
};

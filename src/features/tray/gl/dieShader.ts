import { ATLAS_RANGE, declareVaryings, DIE_VERTEX_SHADER, OUTLINE_BLUR } from './dieVertexShader';
import { formatFloat, FRAGMENT_PRELUDE } from './shaderChunks';

const fragmentShader = /* glsl */ `${FRAGMENT_PRELUDE}${declareVaryings('in')}
uniform sampler2D digitAtlas;

// Periodic arcs in [0, 0.25], whose square is smooth and cheaper than a sine.
vec2 computeArcs(vec2 phase) {
  vec2 fraction = fract(phase);
  return fraction - fraction * fraction;
}

vec3 shadeEnamel() {
  vec2 warp = computeArcs(vCoordinates.zy);
  warp *= warp;
  vec2 arcs = computeArcs(vCoordinates.yz * vec2(0.81, 1.43) + 9.6 * warp + 5.6 * warp.yx);
  float vein = arcs.x * arcs.y;
  float marbling = 0.9 + 62.0 * vein * vein;
  // The face is recessed, so it darkens toward the bevel.
  float occlusion = 1.0 - 1.07 / (0.86 + max(vInset, 1.0));
  // The reflection of a softbox, which sweeps across a face as it turns.
  float sweep = vCoordinates.w;
  float reflection = vPattern * max(min(6.2 * sweep - 1.054, 0.23 - 0.3 * sweep), 0.0);
  float brightness = mix(1.0, (1.12 + 0.2 * sweep) * occlusion * marbling, vPattern) + reflection;
  return vFill.rgb * brightness + 0.55 * vFill.a * reflection;
}

void main() {
  vec2 radial = vec2(max(abs(vCapsule.x) - vShape.x, 0.0), vCapsule.y);
  float squaredRadius = dot(radial, radial);
  vec4 fill = vFill;
  vec4 border = vBorder;
#ifdef LOW_DETAIL
  vec2 coverages = min(vCoordinates.xy, vCoordinates.zw);
  float fillCoverage = min(coverages.x, coverages.y) - vShape.z * squaredRadius;
#else
  float fillCoverage = vCoordinates.x;
  float inset = min(vInset, 1.0);
  fill.rgb = shadeEnamel();
  border.rgb += inset * (vBorderSlope + inset * vBorderCurvature);
#endif
  border.rgb *= 1.0 - vec3(0.3, 0.38, 0.5) * squaredRadius;
  float atlasValue = 0.0;
  if (vGlyph.x > 0.0) atlasValue = textureLod(digitAtlas, vCoordinates.yz, 0.0).r;
  fillCoverage += atlasValue * vGlyph.x;
  float outlineCoverage = atlasValue * ${formatFloat(ATLAS_RANGE / OUTLINE_BLUR)} + vGlyph.y;
  float borderCoverage = min((1.0 - squaredRadius) * vShape.y, outlineCoverage);
  fragmentColor = mix(border * clampUnit(borderCoverage), fill, clampUnit(fillCoverage));
}
`;

/**
 * Enamel faces in a raised metal frame. Every edge is antialiased here, without multisampling.
 * `LOW_DETAIL` has flat colours, for dice too small to show marbling or a bevel's profile.
 */
export const DIE_SHADER = { vertexShader: DIE_VERTEX_SHADER, fragmentShader };

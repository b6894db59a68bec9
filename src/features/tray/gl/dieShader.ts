import { ENGRAVING_SCALE } from './dieMesh';
import { DIGIT_ATLAS } from './digitAtlas.generated';
import { formatFloat, FRAGMENT_PRELUDE, GLYPH_CENTER_RANGE, VERTEX_PRELUDE } from './shaderChunks';

const { characters, cellSize, digitHeight, distanceRange } = DIGIT_ATLAS;

const LIGHTING = /* glsl */ `
const vec3 KEY_LIGHT = vec3(-0.45, 0.62, 0.64);
const vec3 KEY_HALF_VECTOR = vec3(-0.2485, 0.3424, 0.9061);
const vec3 RIM_LIGHT = vec3(0.82, -0.5, -0.28);
const vec3 RIM_TINT = vec3(0.42, 0.52, 1.0);

vec3 shadeMetal(vec3 color, vec3 direction) {
  vec3 unitNormal = normalize(direction);
  float diffuse = clampUnit(0.36 + 0.76 * dot(unitNormal, KEY_LIGHT));
  float highlight = clampUnit(dot(unitNormal, KEY_HALF_VECTOR) * 7.0 - 6.0);
  float rim = clampUnit(dot(unitNormal, RIM_LIGHT));
  return color * (mix(0.42 * color, vec3(1.0), diffuse) + 0.42 * rim * rim)
    + vec3(0.3, 0.32, 0.4) * highlight * highlight;
}
`;

const vertexShader = /* glsl */ `${VERTEX_PRELUDE}${LIGHTING}
// On a face, x is the distance from the edge in bevel widths. On a glyph: atlas coordinates.
out vec2 vCoordinates;
out vec3 vBevelNormal;
// The marbling coordinates and the reflection coordinate.
out vec3 vSurface;
// The lit body colour or the glyph colour, and the opacity.
flat out vec4 vColor;
// The metal colour, and the rim's width in pixels.
flat out vec4 vMetal;
// A glyph's pixels per atlas value (0 on other parts) and the atlas value of its boundary.
flat out vec2 vGlyph;

void selectGlyph(float cell, float pixelHeight, float dilation) {
  const float RANGE = ${formatFloat(distanceRange / digitHeight)};
  vec2 cellPoint = 0.5 + detail.xy * ${formatFloat(digitHeight / cellSize)};
  vCoordinates = vec2(cellPoint.x, (cell + cellPoint.y) / ${formatFloat(characters.length)});
  vGlyph = vec2(max(pixelHeight * RANGE, 2.0), 0.5 - dilation / RANGE);
}

void main() {
  float emphasis = appearance.y;
  float overflow = appearance.w * emphasis;
  float pixelRadius = placement.z * pixelRatio;
  // Bevels thicken on a small die, where their true width would be under one pixel.
  float bevelWidth = appearance.z * max(1.0, 19.0 / pixelRadius);

  vec4 rotation = part == RESULT_PART ? resultRotation : modelRotation;
  vec3 point = rotateVector(position, rotation);
  vec3 faceNormal = rotateVector(normal, rotation);
  vec3 adjacent = rotateVector(adjacentNormal, rotation);
  // The normal on the centre line of an edge, leaning toward the viewer.
  vec3 crest = normalize(normalize(faceNormal + adjacent) + vec3(0.0, 0.0, 0.9));
  bool isResultFace = dot(faceNormal, rotateVector(vec3(0.0, 0.0, 1.0), resultRotation)) > 0.999;

  float glyphVisibility = smoothstep(0.05, 0.4, faceNormal.z);

  vCapsule = vec3(0.0);
  vCoordinates = vec2(0.0);
  vBevelNormal = crest;
  vSurface = vec3(0.0);
  vColor = vec4(bodyColor, appearance.x);
  vMetal = vec4(edgeColor, 1.0);
  vGlyph = vec2(0.0);

  if (part == RIM_PART) {
    vec2 outward;
    vMetal.a = max(bevelWidth * pixelRadius, 0.55 * pixelRatio) + 0.5;
    point.xy += expandRim(faceNormal, adjacent, vMetal.a / pixelRadius, outward);
    vBevelNormal = mix(crest, vec3(outward, 0.7), vCapsule.y);
  } else if (part == FACE_PART) {
    float inset = detail.x / bevelWidth;
    vec3 inward = normalize(faceNormal * dot(faceNormal, adjacent) - adjacent);
    vec3 foot = normalize(faceNormal + 0.9 * inward);
    // A bevel of about one pixel is shaded flat, since its highlight would flicker.
    vBevelNormal = mix(crest, foot, inset * smoothstep(0.7, 2.0, bevelWidth * pixelRadius));
    vCoordinates.x = inset;
    // Inner edges fade behind a numeral that covers them.
    vMetal.rgb = mix(edgeColor, bodyColor, 0.4 * overflow);
    if (detail.y > 0.0) {
      vBevelNormal = point + vec3(0.0, 0.0, 0.6);
      vCoordinates.x = 0.0;
      vMetal.rgb = edgeColor * detail.y;
    }

    float diffuse = 0.5 + 0.5 * dot(faceNormal, KEY_LIGHT);
    float brightness = 0.24 + 0.82 * diffuse * diffuse;
    brightness = mix(brightness, isResultFace ? 0.92 : (0.74 + 0.3 * overflow) * brightness, emphasis);
    float rim = max(dot(faceNormal, RIM_LIGHT), 0.0);
    vColor.rgb = bodyColor * brightness + (0.7 * bodyColor + 0.2 * RIM_TINT) * rim * rim;
    vec2 facePoint = point.xy - faceNormal.xy * dot(point, faceNormal);
    vSurface.xy = position.xy * 5.4 + position.z * vec2(4.0, -3.5);
    vSurface.z = dot(0.6 * faceNormal.xy + facePoint, vec2(-0.6, 0.8));
  } else if (part == ENGRAVING_PART) {
    selectGlyph(detail.z, 0.4 * pixelRadius * (0.3 + 0.7 * faceNormal.z), 0.0);
    float restOpacity = 0.26 * smoothstep(16.0, 30.0, placement.z) * (1.0 - overflow);
    vColor.rgb = mix(numeralColor, edgeColor, emphasis);
    vColor.a *= mix(0.92, restOpacity, emphasis) * glyphVisibility;
    if (isResultFace || numeral.w == 0.0 || vColor.a < 0.02) point = vec3(0.0);
  } else {
    // Every outline precedes every fill, since an outline reaches into the neighbouring glyph.
    float glyphCount = numeral.w;
    bool isFill = detail.z >= glyphCount;
    float slot = isFill ? detail.z - glyphCount : detail.z;
    vec4 slotMask = vec4(equal(vec4(slot), vec4(0.0, 1.0, 2.0, 3.0)));
    float glyph = slot > 3.5 ? numeral.x : dot(leadingGlyphs, slotMask);
    float height = mix(numeral.z * ${formatFloat(ENGRAVING_SCALE)}, numeral.y, emphasis);
    float centerX = (fract(glyph) - 0.5) * ${formatFloat(GLYPH_CENTER_RANGE)};
    vec2 dropShadow = isFill ? vec2(0.0) : vec2(0.02, -0.035) * (1.0 - overflow);
    vec3 offset = vec3((detail.xy + vec2(centerX, 0.0) + dropShadow) * height, 0.0);
    // A numeral that outgrows its face also turns toward the viewer.
    offset = mix(rotateVector(offset, rotation), offset, max(overflow, 0.35 * emphasis));
    if (slot < glyphCount) point += offset;
    // The outline is blurred by drawing it as if the glyph were a few pixels tall.
    float pixelHeight = isFill ? height * pixelRadius : 7.0;
    selectGlyph(floor(glyph), pixelHeight, isFill ? 0.0 : 0.03 + 0.11 * overflow);
    vColor.rgb = isFill ? numeralColor : 0.26 * bodyColor;
    vColor.a *= isFill ? mix(0.92, 1.0, emphasis) : 0.7 * emphasis + 0.2 * overflow;
    vColor.a *= glyphVisibility;
  }
#ifdef LOW_DETAIL
  vMetal.rgb = shadeMetal(vMetal.rgb, crest);
#endif
  gl_Position = projectOffset(point.xy);
}
`;

const fragmentShader = /* glsl */ `${FRAGMENT_PRELUDE}${LIGHTING}
uniform sampler2D digitAtlas;
in vec2 vCoordinates;
flat in vec4 vColor;
flat in vec4 vMetal;
flat in vec2 vGlyph;

#ifdef LOW_DETAIL
vec3 shadeSolid(float bodyCoverage) {
  return mix(vMetal.rgb, vColor.rgb, bodyCoverage);
}
#else
in vec3 vBevelNormal;
in vec3 vSurface;

// A smooth periodic wave in [0, 1] that is cheaper than a sine.
vec2 computeWave(vec2 phase) {
  vec2 ramp = abs(2.0 * fract(phase) - 1.0);
  return ramp * ramp * (3.0 - 2.0 * ramp);
}

vec3 shadeSolid(float bodyCoverage) {
  vec2 warp = computeWave(vSurface.yx * 0.21);
  vec2 veins = computeWave(vSurface.xy * vec2(0.17, 0.3) + warp * 0.6 + warp.yx * 0.35);
  float marbling = 0.9 + 0.26 * veins.x * veins.y;
  // The face is recessed, so it darkens toward the bevel.
  float occlusion = 1.0 - 0.75 / (0.6 + 0.7 * max(vCoordinates.x, 1.0));
  // The reflection of a softbox, which sweeps across a face as it turns.
  float reflection = clampUnit((vSurface.z - 0.17) * 36.0) * clampUnit(1.15 - 1.5 * vSurface.z);
  vec3 body = vColor.rgb * (1.12 + 0.2 * vSurface.z) * marbling * occlusion
    + (0.11 + 0.2 * vColor.rgb) * reflection;
  return mix(shadeMetal(vMetal.rgb, vBevelNormal), body, bodyCoverage);
}
#endif

void main() {
  float bodyCoverage = clampUnit((vCoordinates.x - 1.0) / max(fwidth(vCoordinates.x), 1e-4) + 0.5);
  vec3 color = vColor.rgb;
  float coverage;
  if (vGlyph.x > 0.0) {
    coverage = (textureLod(digitAtlas, vCoordinates, 0.0).r - vGlyph.y) * vGlyph.x + 0.5;
  } else {
    color = shadeSolid(bodyCoverage);
    float rimDistance = computeRimDistance();
    color *= 1.0 - vec3(0.3, 0.38, 0.5) * rimDistance * rimDistance;
    coverage = (1.0 - rimDistance) * vMetal.a;
  }
  float alpha = clampUnit(coverage) * vColor.a * computeBoundaryFade(6.0);
  fragmentColor = vec4(min(color, 1.0), 1.0) * alpha;
}
`;

/**
 * Enamel faces in a raised metal frame. Every edge is antialiased here, without multisampling.
 * `LOW_DETAIL` lights per vertex, for dice too small to show marbling or a bevel's profile.
 */
export const DIE_SHADER = { vertexShader, fragmentShader };

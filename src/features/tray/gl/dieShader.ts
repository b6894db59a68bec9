import { GLYPH_OUTLINES } from '@/core/geometry';

import { ENGRAVING_SCALE } from './dieMesh';
import { DIGIT_ATLAS } from './digitAtlas.generated';
import { formatFloat, FRAGMENT_PRELUDE, GLYPH_CENTER_RANGE, VERTEX_PRELUDE } from './shaderChunks';

const { characters, cellSize, digitHeight, distanceRange } = DIGIT_ATLAS;
const HALF_ADVANCES = Array.from(characters, (character) =>
  formatFloat(GLYPH_OUTLINES[character].advance / 2),
);
/** The width of a result's blurred outline edge, in digit heights. */
const OUTLINE_BLUR = 0.14;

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
const float HALF_ADVANCES[${characters.length}] = float[${characters.length}](${HALF_ADVANCES.join(', ')});
uniform float pixelRatio;
// On the rim, see expandRim. A disc is a capsule of length 0. On a glyph, x fades the outline.
out vec3 vCapsule;
// On a face, x is the distance from the edge in bevel widths. On a glyph: atlas coordinates.
out vec2 vCoordinates;
out vec3 vBevelNormal;
// On a low-detail face, the distances from three more edges.
out vec3 vInsets;
// The marbling coordinates and the reflection coordinate.
out vec3 vSurface;
// The lit body colour or the glyph colour, and the opacity.
flat out vec4 vColor;
// The metal colour and the rim's width in pixels, or a glyph outline's colour and opacity.
flat out vec4 vMetal;
// A glyph's pixels per atlas value and the atlas value of its outline's edge. On other parts x is 0
// and y attenuates the surface pattern.
flat out vec2 vGlyph;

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

void selectGlyph(float cell, vec2 corner, float pixelHeight, float dilation) {
  const float RANGE = ${formatFloat(distanceRange / digitHeight)};
  vec2 cellPoint = 0.5 + corner * ${formatFloat(digitHeight / cellSize)};
  vCoordinates = vec2(cellPoint.x, (cell + cellPoint.y) / ${formatFloat(characters.length)});
  vGlyph = vec2(max(pixelHeight * RANGE, 2.0), 0.5 - dilation / RANGE);
}

void main() {
  float emphasis = appearance.y;
  float overflow = appearance.w * emphasis;
  float pixelRadius = placement.z * pixelRatio;
  // Bevels thicken on a small die, where their true width would be under one pixel.
  float bevelWidth = appearance.z * max(1.0, 19.0 / pixelRadius);
  float rimWidth = max(bevelWidth * pixelRadius, 0.55 * pixelRatio) + 0.5;

  vec4 rotation = part == RESULT_PART ? resultRotation : modelRotation;
  bool isDisc = part == DISC_PART;
  bool isFace = isDisc || part == FACE_PART;
  // The disc through the centre is the silhouette, which always faces the viewer.
  bool isSilhouette = isDisc && position == vec3(0.0);
  if (isSilhouette) rotation = vec4(0.0, 0.0, 0.0, 1.0);
  vec3 faceNormal = rotateVector(normal, rotation);
  vec3 adjacent = rotateVector(adjacentNormal, rotation);
#ifdef LOW_DETAIL
  if (isFace) adjacent = faceNormal;
#endif
  vec3 modelPoint = position;
  if (isFace && faceNormal.z < 0.0) {
    modelPoint *= isDisc ? -1.0 : detail.z;
    faceNormal = -faceNormal;
    adjacent = -adjacent;
  }
  vec3 point = rotateVector(modelPoint, rotation);
  // The normal on the centre line of an edge, leaning toward the viewer.
  vec3 crest = normalize(normalize(faceNormal + adjacent) + vec3(0.0, 0.0, 0.9));
  bool isResultFace = dot(faceNormal, rotateVector(vec3(0.0, 0.0, 1.0), resultRotation)) > 0.999;

  float glyphVisibility = smoothstep(0.05, 0.4, faceNormal.z);
  // 1 for a pale body with dark numerals.
  float paleness = clampUnit(0.5 + 2.0 * (bodyColor.g - numeralColor.g));

  vCapsule = vec3(0.0);
  vCoordinates = vec2(0.0);
  vBevelNormal = crest;
  vInsets = part == FACE_PART ? adjacentNormal / bevelWidth : vec3(1e4);
  vSurface = vec3(0.0);
  vColor = vec4(bodyColor, appearance.x);
  vMetal = vec4(edgeColor, 1.0);
  vGlyph = vec2(0.0);

  if (part == RIM_PART) {
    vec2 outward;
    vMetal.a = rimWidth;
    point.xy += expandRim(faceNormal, adjacent, rimWidth / pixelRadius, outward);
    vBevelNormal = mix(crest, vec3(outward, 0.7), vCapsule.y);
  } else if (isFace) {
    float inset = detail.x / bevelWidth;
    vec3 inward = normalize(faceNormal * dot(faceNormal, adjacent) - adjacent);
    vec3 foot = normalize(faceNormal + 0.9 * inward);
    // A bevel of about one pixel is shaded flat, since its highlight would flicker.
    vBevelNormal = mix(crest, foot, inset * smoothstep(0.7, 2.0, bevelWidth * pixelRadius));
    vCoordinates.x = inset;
    // Inner edges fade behind a numeral that covers them.
    vMetal.rgb = mix(edgeColor, bodyColor, 0.4 * overflow);
    if (isDisc) {
      vec3 tangent = normalize(vec3(faceNormal.z + 1e-6, 0.0, -faceNormal.x));
      point += (tangent * detail.x + cross(faceNormal, tangent) * detail.y) * detail.z;
      vCapsule.xy = detail.xy;
      vCoordinates.x = detail.z * pixelRadius / (rimWidth * (isSilhouette ? 1.5 : 1.1));
      vMetal = vec4(1.3 * (isSilhouette ? edgeColor : vMetal.rgb), detail.z * pixelRadius);
    } else if (detail.y > 0.0) {
      vBevelNormal = point + vec3(0.0, 0.0, 0.6);
      vCoordinates.x = 0.0;
      vMetal.rgb = edgeColor * detail.y;
    }

    float diffuse = 0.5 + 0.5 * dot(faceNormal, KEY_LIGHT);
    float brightness = 0.24 + 0.82 * diffuse * diffuse;
    brightness = mix(brightness, isResultFace ? 0.92 : (0.74 + 0.3 * overflow) * brightness, emphasis);
    float rim = max(dot(faceNormal, RIM_LIGHT), 0.0);
    vec3 darkShade = bodyColor * brightness + (0.7 * bodyColor + 0.2 * RIM_TINT) * rim * rim;
    // A pale body darkens toward its edge colour, since a darkened white reads as grey.
    vec3 paleShade = mix(0.9 * edgeColor, bodyColor, 0.08 + brightness);
    vColor.rgb = mix(darkShade, paleShade, paleness);
    vGlyph.y = 0.7 * paleness;
    vec2 facePoint = point.xy - faceNormal.xy * dot(point, faceNormal);
    vSurface.xy = modelPoint.xy * 5.4 + modelPoint.z * vec2(4.0, -3.5);
    vSurface.z = dot(0.6 * faceNormal.xy + facePoint, vec2(-0.6, 0.8));
  } else if (part == ENGRAVING_PART) {
    selectGlyph(detail.z, detail.xy, 0.4 * pixelRadius * (0.3 + 0.7 * faceNormal.z), 0.0);
    float restOpacity = 0.26 * smoothstep(16.0, 30.0, placement.z) * (1.0 - overflow);
    vColor.rgb = mix(numeralColor, edgeColor, emphasis * (1.0 - paleness));
    vMetal.a = 0.0;
    vColor.a *= mix(0.92, restOpacity, emphasis) * glyphVisibility;
    if (isResultFace || numeral.w == 0.0 || vColor.a < 0.02) point = vec3(0.0);
  } else {
    float slot = detail.z;
    vec4 slotMask = vec4(equal(vec4(slot), vec4(0.0, 1.0, 2.0, 3.0)));
    float glyph = slot > 3.5 ? numeral.x : dot(leadingGlyphs, slotMask);
    float height = mix(numeral.z * ${formatFloat(ENGRAVING_SCALE)}, numeral.y, emphasis);
    float centerX = (fract(glyph) - 0.5) * ${formatFloat(GLYPH_CENTER_RANGE)};
    float dilation = 0.04 + 0.1 * overflow;
    float halfAdvance = HALF_ADVANCES[int(glyph)];
    vec2 corner = detail.xy * (vec2(halfAdvance, 0.52) + dilation + ${formatFloat(OUTLINE_BLUR / 2)});
    // An outline fades out on the left, where it would cover the previous glyph.
    float leftEdge = slot > 0.0 ? -halfAdvance - 0.03 : -1.0;
    corner.x = max(corner.x, leftEdge);
    vCapsule.x = (corner.x - leftEdge) * 16.0;
    vec3 offset = vec3((corner + vec2(centerX, 0.0)) * height, 0.0);
    // A numeral that outgrows its face also turns toward the viewer.
    offset = mix(rotateVector(offset, rotation), offset, max(overflow, 0.35 * emphasis));
    if (slot < numeral.w && glyphVisibility > 0.0) point += offset;
    selectGlyph(floor(glyph), corner, height * pixelRadius, dilation);
    vColor = vec4(numeralColor, vColor.a * mix(0.92, 1.0, emphasis) * glyphVisibility);
    vMetal = vec4(mix(0.26, 1.0, paleness) * bodyColor, 0.7 * emphasis + 0.2 * overflow);
  }
#ifdef LOW_DETAIL
  if (part < ENGRAVING_PART) vMetal.rgb = shadeMetal(vMetal.rgb, crest + 0.3 * KEY_LIGHT);
#endif
  gl_Position = projectOffset(point.xy);
}
`;

const fragmentShader = /* glsl */ `${FRAGMENT_PRELUDE}${LIGHTING}
uniform sampler2D digitAtlas;
in vec3 vCapsule;
in vec2 vCoordinates;
flat in vec4 vColor;
flat in vec4 vMetal;
flat in vec2 vGlyph;

// 0 on a face, on the silhouette and at a disc's centre; 1 at the boundary of a rim or a disc.
float computeRimDistance() {
  return length(vec2(max(abs(vCapsule.x) - vCapsule.z, 0.0), vCapsule.y));
}

#ifdef LOW_DETAIL
in vec3 vInsets;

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
  return mix(shadeMetal(vMetal.rgb, vBevelNormal), mix(body, vColor.rgb, vGlyph.y), bodyCoverage);
}
#endif

void main() {
  float rimDistance = computeRimDistance();
  float inset = vCoordinates.x * (1.0 - rimDistance);
#ifdef LOW_DETAIL
  inset = min(min(inset, vInsets.x), min(vInsets.y, vInsets.z));
#endif
  float bodyCoverage = clampUnit((inset - 1.0) / max(fwidth(inset), 1e-4) + 0.5);
  vec4 color;
  if (vGlyph.x > 0.0) {
    const float OUTLINE_SLOPE = ${formatFloat(distanceRange / digitHeight / OUTLINE_BLUR)};
    float atlasValue = textureLod(digitAtlas, vCoordinates, 0.0).r;
    float fill = clampUnit((atlasValue - 0.5) * vGlyph.x + 0.5);
    float outline = clampUnit((atlasValue - vGlyph.y) * OUTLINE_SLOPE + 0.5);
    outline *= min(vCapsule.x, 1.0) * vMetal.a * (1.0 - fill);
    color = vec4(vColor.rgb, 1.0) * fill + vec4(vMetal.rgb, 1.0) * outline;
  } else {
    vec3 rimShade = 1.0 - vec3(0.3, 0.38, 0.5) * rimDistance * rimDistance;
    float coverage = clampUnit((1.0 - rimDistance) * vMetal.a);
    color = vec4(min(shadeSolid(bodyCoverage) * rimShade, 1.0), 1.0) * coverage;
  }
  fragmentColor = color * vColor.a;
}
`;

/**
 * Enamel faces in a raised metal frame. Every edge is antialiased here, without multisampling.
 * `LOW_DETAIL` lights per vertex, for dice too small to show marbling or a bevel's profile.
 */
export const DIE_SHADER = { vertexShader, fragmentShader };

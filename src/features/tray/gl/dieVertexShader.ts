import { GLYPH_OUTLINES } from '@/core/geometry';

import { ENGRAVING_SCALE } from './dieMesh';
import { DIGIT_ATLAS } from './digitAtlas.generated';
import { formatFloat, GLYPH_CENTER_RANGE, VERTEX_PRELUDE } from './shaderChunks';

const { characters, cellSize, digitHeight, distanceRange } = DIGIT_ATLAS;
const HALF_ADVANCES = Array.from(characters, (character) =>
  formatFloat(GLYPH_OUTLINES[character].advance / 2),
);
/** The width of a result's blurred outline edge, in digit heights. */
export const OUTLINE_BLUR = 0.14;
/** The distance that atlas values from 0 to 1 span, in digit heights. */
export const ATLAS_RANGE = distanceRange / digitHeight;

/**
 * Every part is a fill inside a border: enamel in a bevel, a digit in its outline, or a rim, which
 * is all border. A software rasterizer runs every branch for every pixel, so the parts share one
 * short formula, and the lighting and the edges' pixel scale are computed per vertex.
 */
export function declareVaryings(qualifier: 'in' | 'out'): string {
  return /* glsl */ `
// Along and across a capsule of radius 1 that bounds the border. A disc is a capsule of length 0.
${qualifier} vec2 vCapsule;
// x is the fill's unclamped coverage: at one edge of a face, or at atlas value 0 of a glyph, where
// it is below yzw. yzw is a glyph's atlas position, a low-detail face's coverage at three more
// edges, or else the marbling and reflection position.
${qualifier} vec4 vCoordinates;
// The capsule's half length, and the slopes of the border's and the fill's coverage toward it.
flat ${qualifier} vec3 vShape;
// A glyph's pixels per atlas value, 0 on other parts, and the border's coverage at atlas value 0.
flat ${qualifier} vec2 vGlyph;
// Premultiplied colours.
flat ${qualifier} vec4 vFill;
flat ${qualifier} vec4 vBorder;
// Unused at low detail, from here on. The distance from the edge in border widths.
${qualifier} float vInset;
// The linear and the quadratic term of the border's colour in vInset.
flat ${qualifier} vec3 vBorderSlope;
flat ${qualifier} vec3 vBorderCurvature;
// The strength of the enamel's pattern.
flat ${qualifier} float vPattern;
`;
}

export const DIE_VERTEX_SHADER = /* glsl */ `${VERTEX_PRELUDE}${declareVaryings('out')}
const float HALF_ADVANCES[${characters.length}] = float[${characters.length}](${HALF_ADVANCES.join(', ')});
const vec3 KEY_LIGHT = vec3(-0.45, 0.62, 0.64);
const vec3 KEY_HALF_VECTOR = vec3(-0.2485, 0.3424, 0.9061);
const vec3 RIM_LIGHT = vec3(0.82, -0.5, -0.28);
const vec3 RIM_TINT = vec3(0.42, 0.52, 1.0);
const float EDGE_BLUR_PIXELS = 1.2;
uniform float pixelRatio;

vec3 shadeMetal(vec3 color, vec3 direction) {
  vec3 unitNormal = normalize(direction);
  float diffuse = clampUnit(0.36 + 0.76 * dot(unitNormal, KEY_LIGHT));
  float highlight = clampUnit(dot(unitNormal, KEY_HALF_VECTOR) * 7.0 - 6.0);
  float rim = clampUnit(dot(unitNormal, RIM_LIGHT));
  return color * (mix(0.42 * color, vec3(1.0), diffuse) + 0.42 * rim * rim)
    + vec3(0.3, 0.32, 0.4) * highlight * highlight;
}

// Lights a border whose normal turns from startNormal to endNormal across its width.
void shadeBorder(vec3 color, vec3 startNormal, vec3 endNormal) {
  float opacity = appearance.x;
#ifdef LOW_DETAIL
  vBorder = vec4(shadeMetal(color, startNormal + 0.3 * KEY_LIGHT), 1.0) * opacity;
#else
  vBorder = vec4(shadeMetal(color, startNormal), 1.0) * opacity;
  vec3 middleChange = shadeMetal(color, startNormal + endNormal) * opacity - vBorder.rgb;
  vec3 endChange = shadeMetal(color, endNormal) * opacity - vBorder.rgb;
  vBorderSlope = 4.0 * middleChange - endChange;
  vBorderCurvature = endChange - vBorderSlope;
#endif
}

// Returns the slope in the squared distance at which a circle's edge is one pixel wide.
float computeCircleSlope(float radiusPixels) {
  return radiusPixels * radiusPixels / max(2.0 * radiusPixels - 1.0, 1.0);
}

// Expands a silhouette edge into the outer half of a capsule.
vec2 expandRim(vec3 first, vec3 second, float width, out vec2 outward) {
  outward = normalize(first.xy * abs(second.z) + second.xy * abs(first.z) + 1e-6);
  float halfLength = 0.5 * detail.z * length(normalize(cross(first, second)).xy) / width;
  // Short edges meet at shallow angles, where a full cap would cover the next edge.
  float capLength = clamp(4.0 * detail.z - 0.3, 0.08, 1.0);
  // The rim starts inside the silhouette, so that no crack opens between it and the faces.
  vCapsule = vec2(detail.x * (halfLength + capLength), mix(-0.2, 1.0, detail.y));
  vShape.x = halfLength;
  vec2 offset = vec2(outward.y, -outward.x) * vCapsule.x + outward * vCapsule.y;
  return offset * width;
}

void selectGlyph(float cell, vec2 corner, float pixelHeight, float dilation) {
  vec2 cellPoint = 0.5 + corner * ${formatFloat(digitHeight / cellSize)};
  vCoordinates.yz = vec2(cellPoint.x, (cell + cellPoint.y) / ${formatFloat(characters.length)});
  vGlyph.x = max(pixelHeight * ${formatFloat(ATLAS_RANGE)}, 2.0);
  vCoordinates.x = 0.5 - 0.5 * vGlyph.x;
  vGlyph.y = 0.5 + (dilation - ${formatFloat(ATLAS_RANGE / 2)}) / ${formatFloat(OUTLINE_BLUR)};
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

  vec3 metalColor = edgeColor;
  vec3 endNormal = crest;
  float clipDepth = 0.0;
  vCapsule = vec2(0.0);
  vCoordinates = vec4(0.0);
  vShape = vec3(0.0, 1.0, 0.0);
  vGlyph = vec2(0.0, 1.0);
  vFill = vec4(bodyColor, appearance.x);
  vBorder = vec4(0.0);
  vBorderSlope = vBorderCurvature = vec3(0.0);
  vInset = 0.0;
  vPattern = 0.0;

  if (part == RIM_PART) {
    vec2 outward;
    vShape.y = computeCircleSlope(rimWidth);
    point.xy += expandRim(faceNormal, adjacent, rimWidth / pixelRadius, outward);
    endNormal = vec3(outward, 0.7);
    vInset = vCapsule.y;
    // An edge that is not on the silhouette is clipped whole.
    clipDepth = faceNormal.z * adjacent.z > 0.0 ? 2.0 : 0.5 + 0.5 * detail.x;
  } else if (isFace) {
    // Inner edges fade behind a numeral that covers them.
    metalColor = mix(edgeColor, bodyColor, 0.4 * overflow);
    float coveragePerRadius = pixelRadius / EDGE_BLUR_PIXELS;
#ifdef LOW_DETAIL
    // Foreshortening scales an edge's distance by between faceNormal.z and 1.
    vCoordinates = (vec4(detail.x, adjacentNormal) - bevelWidth) * coveragePerRadius * sqrt(faceNormal.z) + 0.5;
    if (isDisc) {
      vec3 tangent = normalize(vec3(faceNormal.z + 1e-6, 0.0, -faceNormal.x));
      point += (tangent * detail.x + cross(faceNormal, tangent) * detail.y) * detail.z;
      vCapsule = detail.xy;
      float discRadius = detail.z * pixelRadius;
      float fillRadius = max(1.0 - rimWidth * (isSilhouette ? 1.5 : 1.1) / discRadius, 0.0);
      vShape.yz = computeCircleSlope(discRadius) / vec2(1.0, EDGE_BLUR_PIXELS);
      vCoordinates = vec4(vShape.z * fillRadius * fillRadius + 0.5);
      metalColor = 1.3 * (isSilhouette ? edgeColor : metalColor);
    }
#else
    vec3 inward = normalize(faceNormal * dot(faceNormal, adjacent) - adjacent);
    vec3 foot = normalize(faceNormal + 0.9 * inward);
    // A bevel of about one pixel is shaded flat, since its highlight would flicker.
    endNormal = mix(crest, foot, smoothstep(0.7, 2.0, bevelWidth * pixelRadius));
    vec2 facePoint = point.xy - faceNormal.xy * dot(point, faceNormal);
    float foreshortening = faceNormal.z / (length(vec2(faceNormal.z, inward.z)) + 1e-6);
    vInset = detail.x / bevelWidth;
    vCoordinates.x = (detail.x - bevelWidth) * coveragePerRadius * foreshortening + 0.5;
    vCoordinates.yz = modelPoint.xy * 1.13 + modelPoint.z * vec2(0.84, -0.74) + 0.5;
    vCoordinates.w = dot(0.6 * faceNormal.xy + facePoint, vec2(-0.6, 0.8));
    vPattern = 1.0 - 0.7 * paleness;
    if (detail.y > 0.0) crest = endNormal = faceNormal + vec3(0.0, 0.0, 0.7);
#endif
    if (!isDisc && detail.y > 0.0) {
      vCoordinates.x = 0.0;
      metalColor = edgeColor * detail.y;
    }

    float diffuse = 0.5 + 0.5 * dot(faceNormal, KEY_LIGHT);
    float brightness = 0.24 + 0.82 * diffuse * diffuse;
    brightness = mix(brightness, isResultFace ? 0.92 : (0.74 + 0.3 * overflow) * brightness, emphasis);
    float rim = max(dot(faceNormal, RIM_LIGHT), 0.0);
    vec3 darkShade = bodyColor * brightness + (0.7 * bodyColor + 0.2 * RIM_TINT) * rim * rim;
    // A pale body darkens toward its edge colour, since a darkened white reads as grey.
    vec3 paleShade = mix(0.9 * edgeColor, bodyColor, 0.08 + brightness);
    vFill.rgb = mix(darkShade, paleShade, paleness);
  } else if (part == ENGRAVING_PART) {
    selectGlyph(detail.z, detail.xy, 0.4 * pixelRadius * (0.3 + 0.7 * faceNormal.z), 0.0);
    float restOpacity = 0.26 * smoothstep(16.0, 30.0, placement.z) * (1.0 - overflow);
    vFill.rgb = mix(numeralColor, edgeColor, emphasis * (1.0 - paleness));
    vFill.a *= mix(0.92, restOpacity, emphasis) * glyphVisibility;
    if (isResultFace || numeral.w == 0.0 || vFill.a < 0.02) point = vec3(0.0);
  } else {
    float slot = detail.z;
    vec4 slotMask = vec4(equal(vec4(slot), vec4(0.0, 1.0, 2.0, 3.0)));
    float glyph = slot > 3.5 ? numeral.x : dot(leadingGlyphs, slotMask);
    float height = mix(numeral.z * ${formatFloat(ENGRAVING_SCALE)}, numeral.y, emphasis);
    float centerX = (fract(glyph) - 0.5) * ${formatFloat(GLYPH_CENTER_RANGE)};
    float dilation = 0.04 + 0.1 * overflow;
    float halfAdvance = HALF_ADVANCES[int(glyph)];
    // A tumbling die's result has no outline.
    float margin = emphasis > 0.0 ? dilation + ${formatFloat(OUTLINE_BLUR / 2)} : 0.04;
    vec2 corner = detail.xy * (vec2(halfAdvance, 0.52) + margin);
    // The end of a long capsule fades an outline on the left, where it would cover the previous glyph.
    float leftEdge = slot > 0.0 ? -halfAdvance - 0.03 : -1.0;
    corner.x = max(corner.x, leftEdge);
    vShape.x = 32.0;
    vCapsule.x = vShape.x + 1.0 - (corner.x - leftEdge) * 16.0;
    vec3 offset = vec3((corner + vec2(centerX, 0.0)) * height, 0.0);
    // A numeral that outgrows its face also turns toward the viewer.
    offset = mix(rotateVector(offset, rotation), offset, max(overflow, 0.35 * emphasis));
    if (slot < numeral.w && glyphVisibility > 0.0) point += offset;
    selectGlyph(floor(glyph), corner, height * pixelRadius, dilation);
    vFill = vec4(numeralColor, vFill.a * mix(0.92, 1.0, emphasis) * glyphVisibility);
    vBorder = vec4(mix(0.26, 1.0, paleness) * bodyColor, 1.0) * vFill.a * (0.7 * emphasis + 0.2 * overflow);
  }
  if (part < ENGRAVING_PART) shadeBorder(metalColor, crest, endNormal);
  vFill.rgb *= vFill.a;
  gl_Position = projectOffset(point.xy, clipDepth);
}
`;

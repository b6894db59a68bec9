import type { DieKind } from '@/core';
import {
  addVectors,
  computeCross,
  computeDot,
  getDieShape,
  GLYPH_OUTLINES,
  intersectPlanes,
  isOnPlane,
  layOutNumeral,
  normalizeVector,
  rotateVector,
  scaleVector,
  Z_AXIS,
  type DieShape,
  type Face,
  type Vector,
} from '@/core/geometry';

import { listFaceValues } from '../logic/orientation';
import { DIGIT_ATLAS } from './digitAtlas.generated';

/**
 * The parts of a die in drawing order. A die is convex, so this order needs no depth buffer.
 *
 * | Part      | `normal`   | `adjacentNormal`     | `detail`                                      |
 * | --------- | ---------- | -------------------- | --------------------------------------------- |
 * | shadow    | first face | second face          | end (-1, 1), inradius or 0 outside, rounding  |
 * | rim       | first face | second face          | corner x, corner y, edge length               |
 * | disc      | the face   |                      | corner x, corner y, radius                    |
 * | face      | the face   | face across the edge | distance from the edge, metal tone, back sign |
 * | engraving | the face   |                      | corner x, corner y, atlas cell                |
 * | result    |            |                      | corner x, corner y, glyph slot                |
 *
 * A face that points away is scaled by its back sign: -1 turns it into the opposite face, which the
 * mesh then omits, and 0 collapses it. On a low-detail face, `adjacentNormal` holds the distances
 * from three more edges, so that a triangle or a quadrilateral needs no fan.
 */
export const MESH_PARTS = { shadow: 0, rim: 1, disc: 2, face: 3, engraving: 4, result: 5 } as const;

/** Attribute names and their component counts, in buffer order. */
export const VERTEX_LAYOUT = { position: 3, normal: 3, adjacentNormal: 3, detail: 3, part: 1 };

export const RESULT_SLOT_COUNT = 5;
export const INDICES_PER_RESULT_GLYPH = 6;
/** Engravings are smaller than a result, so that they clear the bevel on every face. */
export const ENGRAVING_SCALE = 0.8;
/** Around an engraved glyph, in digit heights. */
const ENGRAVING_MARGIN = 0.07;
/** A low-detail die with more sides has no engravings, which would be too small to read. */
const MAX_LOW_DETAIL_ENGRAVED_SIDES = 12;
/** A low-detail coin has one of this many of its side faces. */
const COIN_SIDE_STEP = 3;

const QUAD_CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

/**
 * A triangle around the strip from (-1, 0) to (1, 1), which the far plane cuts at x = 1. Pixels are
 * shaded in 2×2 blocks, so the two triangles of a thin quad would shade most blocks twice.
 */
const RIM_CORNERS = [
  [-1, -1 / 7],
  [15, 1],
  [-1, 1],
] as const;

type Vertex = [position: Vector, normal: Vector, adjacentNormal: Vector, detail: Vector];

const ORIGIN: Vector = [0, 0, 0];

class MeshBuilder {
  readonly vertexData: number[] = [];
  readonly indices: number[] = [];
  private vertexCount = 0;

  addPolygon(part: number, vertices: readonly Vertex[]): void {
    const first = this.vertexCount;
    vertices.forEach((vertex, index) => {
      for (const vector of vertex) this.vertexData.push(vector[0], vector[1], vector[2]);
      this.vertexData.push(part);
      if (index >= 2) this.indices.push(first, first + index - 1, first + index);
    });
    this.vertexCount += vertices.length;
  }

  addQuad(part: number, createVertex: (x: number, y: number) => Vertex): void {
    this.addPolygon(
      part,
      QUAD_CORNERS.map(([x, y]) => createVertex(x, y)),
    );
  }
}

interface HalfEdge {
  start: Vector;
  end: Vector;
  length: number;
  face: Face;
  adjacentFace: Face;
  /** True for one of the two half-edges of each edge. */
  isPrimary: boolean;
}

/** Returns the half-edges of each face. */
function listHalfEdges(faces: readonly Face[]): HalfEdge[][] {
  return faces.map((face, faceIndex) =>
    face.vertices.map((start, index) => {
      const end = face.vertices[(index + 1) % face.vertices.length];
      const adjacentIndex = faces.findIndex(
        (other) => other !== face && isOnPlane(start, other) && isOnPlane(end, other),
      );
      const isPrimary = faceIndex < adjacentIndex;
      const length = Math.hypot(...addVectors(end, start, -1));
      return { start, end, length, face, adjacentFace: faces[adjacentIndex], isPrimary };
    }),
  );
}

function addShadow(builder: MeshBuilder, edges: readonly HalfEdge[], shape: DieShape): void {
  const inradius = Math.min(...shape.faces.map((face) => face.distance));
  // The factor at which the falloff has no crease at the ends of an edge of mean length.
  const meanLength = edges.reduce((sum, edge) => sum + edge.length, 0) / edges.length;
  const cornerRounding = 1 / (((4 * shape.circumradius) / meanLength) ** 2 - 1);
  for (const { start, end, face, adjacentFace } of edges) {
    builder.addQuad(MESH_PARTS.shadow, (x, y) => [
      x < 0 ? start : end,
      face.normal,
      adjacentFace.normal,
      [x, y < 0 ? inradius : 0, cornerRounding],
    ]);
  }
}

function addRim(builder: MeshBuilder, edges: readonly HalfEdge[]): void {
  for (const { start, end, length, face, adjacentFace } of edges) {
    const center = scaleVector(addVectors(start, end), 0.5);
    builder.addPolygon(
      MESH_PARTS.rim,
      RIM_CORNERS.map(([x, y]) => [center, face.normal, adjacentFace.normal, [x, y, length]]),
    );
  }
}

/** Approximates the ball by a disc for its silhouette and one inscribed in each large face. */
function addDiscs(builder: MeshBuilder, { faces, circumradius }: DieShape): void {
  const addDisc = (center: Vector, normal: Vector, radius: number) =>
    builder.addQuad(MESH_PARTS.disc, (x, y) => [center, normal, normal, [x, y, radius]]);
  addDisc(ORIGIN, Z_AXIS, circumradius + 0.02);
  for (const [faceIndex, { normal, distance, vertices }] of faces.entries()) {
    if (vertices.length <= 4 || findOppositeIndex(faces, normal) < faceIndex) continue;
    const center = scaleVector(normal, distance);
    const cornerDistance = Math.hypot(...addVectors(vertices[0], center, -1));
    addDisc(center, normal, cornerDistance * Math.cos(Math.PI / vertices.length));
  }
}

function findOppositeIndex(faces: readonly Face[], normal: Vector): number {
  return faces.findIndex((face) => computeDot(face.normal, normal) < -0.9999);
}

/** Returns the distance of `point`, which lies on the edge's face, from the edge. */
function computeInset(point: Vector, { start, end, face }: HalfEdge): number {
  const outward = normalizeVector(computeCross(addVectors(end, start, -1), face.normal));
  return computeDot(addVectors(start, point, -1), outward);
}

function addFaces(
  builder: MeshBuilder,
  { faces, faceRotations, hasMetalBlanks }: DieShape,
  halfEdges: readonly HalfEdge[][],
  isLowDetail: boolean,
): void {
  faces.forEach(({ normal, distance, vertices }, faceIndex) => {
    const oppositeIndex = findOppositeIndex(faces, normal);
    if (oppositeIndex >= 0 && oppositeIndex < faceIndex) return;
    const backSign = oppositeIndex >= 0 ? -1 : 0;
    // Metal faces alternate in brightness, as the reeding of a coin.
    const metalTone =
      hasMetalBlanks && faceIndex >= faceRotations.length ? 1 - 0.13 * (faceIndex % 2) : 0;
    const center = scaleVector(normal, distance);
    const edges = halfEdges[faceIndex];
    if (isLowDetail && edges.length <= 4) {
      const createVertex = (position: Vector): Vertex => {
        const [a, b, c, d = 1] = edges.map((edge) => computeInset(position, edge));
        return [position, normal, [b, c, d], [a, metalTone, backSign]];
      };
      builder.addPolygon(MESH_PARTS.face, vertices.map(createVertex));
      return;
    }
    for (const edge of edges) {
      builder.addPolygon(
        MESH_PARTS.face,
        [center, edge.start, edge.end].map((position) => [
          position,
          normal,
          isLowDetail ? [1, 1, 1] : edge.adjacentFace.normal,
          [computeInset(position, edge), metalTone, backSign],
        ]),
      );
    }
  });
}

function addEngravings(builder: MeshBuilder, kind: DieKind, shape: DieShape): void {
  listFaceValues(kind).forEach((value, faceIndex) => {
    const { glyphs, height } = layOutNumeral({ ...kind, value }, Infinity);
    const { normal } = shape.faces[faceIndex];
    const [i, j, k, w] = shape.faceRotations[faceIndex];
    const scale = height * ENGRAVING_SCALE;
    for (const { character, centerX } of glyphs) {
      builder.addQuad(MESH_PARTS.engraving, (cornerX, cornerY) => {
        const x = cornerX * (GLYPH_OUTLINES[character].advance / 2 + ENGRAVING_MARGIN / 2);
        const y = cornerY * (0.5 + ENGRAVING_MARGIN);
        const facePoint = addVectors(shape.numeralCenter, [centerX + x, y, 0], scale);
        const cell = DIGIT_ATLAS.characters.indexOf(character);
        return [rotateVector(facePoint, [-i, -j, -k, w]), normal, normal, [x, y, cell]];
      });
    }
  });
}

function addResultQuads(builder: MeshBuilder, shape: DieShape): void {
  for (let slot = 0; slot < RESULT_SLOT_COUNT; slot++) {
    builder.addQuad(MESH_PARTS.result, (x, y) => [
      shape.numeralCenter,
      Z_AXIS,
      Z_AXIS,
      [x, y, slot],
    ]);
  }
}

function simplifyCoin(shape: DieShape): DieShape {
  const { numberedPlanes, blankPlanes = [], circumradius } = shape;
  const sidePlanes = blankPlanes.filter(({ normal: [x, y] }) => {
    const sideIndex = Math.round((Math.atan2(y, x) * blankPlanes.length) / (2 * Math.PI));
    return sideIndex % COIN_SIDE_STEP === 0;
  });
  return { ...shape, faces: intersectPlanes([...numberedPlanes, ...sidePlanes], circumradius) };
}

/** Returns the index at which the shadow's indices end. */
function addPolyhedron(builder: MeshBuilder, shape: DieShape, isLowDetail: boolean): number {
  const halfEdges = listHalfEdges(shape.faces);
  const edges = halfEdges.flat().filter(({ isPrimary }) => isPrimary);
  // Small, closely packed dice would cover their shadows.
  if (!isLowDetail) addShadow(builder, edges, shape);
  const shadowEndIndex = builder.indices.length;
  addRim(builder, edges);
  addFaces(builder, shape, halfEdges, isLowDetail);
  return shadowEndIndex;
}

/** The shadow's indices end at `shadowEndIndex`, and the result's start at `resultStartIndex`. */
export function buildDieMesh(kind: DieKind, isLowDetail: boolean) {
  const shape = getDieShape(kind);
  const builder = new MeshBuilder();
  const { vertexData, indices } = builder;
  let shadowEndIndex = 0;
  if (!isLowDetail) shadowEndIndex = addPolyhedron(builder, shape, false);
  else if (shape.name === 'ball') addDiscs(builder, shape);
  else addPolyhedron(builder, shape.name === 'coin' ? simplifyCoin(shape) : shape, true);
  if (!isLowDetail || kind.sides <= MAX_LOW_DETAIL_ENGRAVED_SIDES)
    addEngravings(builder, kind, shape);
  const resultStartIndex = indices.length;
  addResultQuads(builder, shape);
  return { vertexData, indices, shadowEndIndex, resultStartIndex };
}

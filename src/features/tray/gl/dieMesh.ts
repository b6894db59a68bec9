import type { DieKind } from '@/core';
import { layOutNumeral } from '@/features/dice/numerals';
import { isOnPlane } from '@/features/dice/polyhedron';
import { getDieShape, type DieShape } from '@/features/dice/shapes';
import {
  addVectors,
  computeCross,
  computeDot,
  normalizeVector,
  rotateVector,
  scaleVector,
  Z_AXIS,
  type Vector,
} from '@/features/dice/vectors';

import { listFaceValues } from '../logic/orientation';
import { DIGIT_ATLAS } from './digitAtlas.generated';

/**
 * The parts of a die in drawing order. A die is convex, so this order needs no depth buffer.
 *
 * | Part      | `normal`    | `adjacentNormal`     | `detail`                                |
 * | --------- | ----------- | -------------------- | --------------------------------------- |
 * | rim       | first face  | second face          | end (-1, 1), side (0, 1), edge length   |
 * | face      | the face    | face across the edge | distance from the edge, metal tone or 0 |
 * | engraving | the face    |                      | corner x, corner y, atlas cell          |
 * | result    |             |                      | corner x, corner y, quad index          |
 */
export const MESH_PARTS = { rim: 0, face: 1, engraving: 2, result: 3 } as const;

/** Attribute names and their component counts, in buffer order. */
export const VERTEX_LAYOUT = { position: 3, normal: 3, adjacentNormal: 3, detail: 3, part: 1 };

export const RESULT_SLOT_COUNT = 5;
/** An outline quad and a fill quad. */
export const INDICES_PER_RESULT_GLYPH = 12;
/** Engravings are smaller than a result, so that they clear the bevel on every face. */
export const ENGRAVING_SCALE = 0.8;
/** Half the side of a glyph quad, in digit heights. */
const GLYPH_EXTENT = 0.72;

const QUAD_CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

type Vertex = [position: Vector, normal: Vector, adjacentNormal: Vector, detail: Vector];

const UNUSED: Vector = [0, 0, 0];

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

  addQuad(part: number, extent: number, createVertex: (x: number, y: number) => Vertex): void {
    this.addPolygon(
      part,
      QUAD_CORNERS.map(([x, y]) => createVertex(x * extent, y * extent)),
    );
  }
}

function addSolid(builder: MeshBuilder, { faces, faceRotations, hasMetalBlanks }: DieShape): void {
  const halfEdges = faces.flatMap((face, faceIndex) =>
    face.vertices.map((start, index) => {
      const end = face.vertices[(index + 1) % face.vertices.length];
      const adjacentIndex = faces.findIndex(
        (other) => other !== face && isOnPlane(start, other) && isOnPlane(end, other),
      );
      return { start, end, faceIndex, adjacentIndex };
    }),
  );

  for (const { start, end, faceIndex, adjacentIndex } of halfEdges) {
    if (faceIndex > adjacentIndex) continue;
    const length = Math.hypot(...addVectors(end, start, -1));
    builder.addQuad(MESH_PARTS.rim, 1, (x, y) => [
      scaleVector(addVectors(start, end), 0.5),
      faces[faceIndex].normal,
      faces[adjacentIndex].normal,
      [x, Math.max(0, y), length],
    ]);
  }

  for (const { start, end, faceIndex, adjacentIndex } of halfEdges) {
    const { normal, distance } = faces[faceIndex];
    const adjacentNormal = faces[adjacentIndex].normal;
    const outward = normalizeVector(computeCross(addVectors(end, start, -1), normal));
    // Metal faces alternate in brightness, as the reeding of a coin.
    const metalTone =
      hasMetalBlanks && faceIndex >= faceRotations.length ? 1 - 0.13 * (faceIndex % 2) : 0;
    const center = scaleVector(normal, distance);
    builder.addPolygon(MESH_PARTS.face, [
      [center, normal, adjacentNormal, [computeDot(start, outward), metalTone, 0]],
      [start, normal, adjacentNormal, [0, metalTone, 0]],
      [end, normal, adjacentNormal, [0, metalTone, 0]],
    ]);
  }
}

function addEngravings(builder: MeshBuilder, kind: DieKind, shape: DieShape): void {
  listFaceValues(kind).forEach((value, faceIndex) => {
    const { normal } = shape.faces[faceIndex];
    const [i, j, k, w] = shape.faceRotations[faceIndex];
    const { glyphs, height } = layOutNumeral({ ...kind, value }, Infinity);
    const scale = height * ENGRAVING_SCALE;
    for (const { character, centerX } of glyphs) {
      builder.addQuad(MESH_PARTS.engraving, GLYPH_EXTENT, (x, y) => [
        rotateVector(addVectors(shape.numeralCenter, [centerX + x, y, 0], scale), [-i, -j, -k, w]),
        normal,
        UNUSED,
        [x, y, DIGIT_ATLAS.characters.indexOf(character)],
      ]);
    }
  });
}

function addResultQuads(builder: MeshBuilder, shape: DieShape): void {
  for (let index = 0; index < 2 * RESULT_SLOT_COUNT; index++) {
    builder.addQuad(MESH_PARTS.result, GLYPH_EXTENT, (x, y) => [
      shape.numeralCenter,
      Z_AXIS,
      UNUSED,
      [x, y, index],
    ]);
  }
}

/** `solidIndexCount` covers the parts that cast a shadow; `engravedIndexCount` all but the result. */
export function buildDieMesh(kind: DieKind) {
  const shape = getDieShape(kind);
  const builder = new MeshBuilder();
  const { vertexData, indices } = builder;
  addSolid(builder, shape);
  const solidIndexCount = indices.length;
  addEngravings(builder, kind, shape);
  const engravedIndexCount = indices.length;
  addResultQuads(builder, shape);
  return { vertexData, indices, solidIndexCount, engravedIndexCount };
}

import type { DieKind } from '../dice/types';
import { intersectPlanes, type Face } from './polyhedron';
import { SHAPE_DEFINITIONS, type ShapeDefinition, type ShapeName } from './shapeDefinitions';
import {
  addVectors,
  computeCross,
  createRotation,
  multiplyRotations,
  rotateVector,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  type Quaternion,
  type Vector,
} from './vectors';

export interface DieShape extends ShapeDefinition {
  name: ShapeName;
  /** The numbered faces in value order, then the blank faces. */
  faces: readonly Face[];
  /** Per numbered face, the rotation that turns it toward the viewer with its numeral upright. */
  faceRotations: readonly Quaternion[];
  /** The centre of a numeral after its face rotation. */
  numeralCenter: Vector;
  /** Applied after a face rotation. It keeps the numeral's vertical axis vertical on screen. */
  restTilt: Quaternion;
}

const SHAPE_NAMES_BY_SIDES: Partial<Record<number, ShapeName>> = {
  2: 'coin',
  4: 'tetrahedron',
  6: 'cube',
  8: 'octahedron',
  10: 'trapezohedron',
  12: 'dodecahedron',
  20: 'icosahedron',
  100: 'ball',
};

const RADIANS_PER_DEGREE = Math.PI / 180;

function computeFaceRotation({ normal, vertices }: Face, definition: ShapeDefinition): Quaternion {
  const [x, y, z] = normal;
  const towardViewer = multiplyRotations(
    createRotation(X_AXIS, Math.atan2(y, Math.hypot(x, z))),
    createRotation(Y_AXIS, -Math.atan2(x, z)),
  );
  // The farthest vertex is the apex of a kite, and any vertex of a regular polygon.
  const target = {
    vertex: vertices.reduce((a, b) => (Math.hypot(...b) > Math.hypot(...a) + 1e-6 ? b : a)),
    edge: addVectors(vertices[0], vertices[1]),
    aroundAxis: computeCross(normal, X_AXIS),
  }[definition.numeralUp];
  const [targetX, targetY] = rotateVector(target, towardViewer);
  return multiplyRotations(createRotation(Z_AXIS, Math.atan2(targetX, targetY)), towardViewer);
}

function buildShape(name: ShapeName): DieShape {
  const definition: ShapeDefinition = SHAPE_DEFINITIONS[name];
  const { numberedPlanes, blankPlanes = [], circumradius, tilt } = definition;
  const faces = intersectPlanes([...numberedPlanes, ...blankPlanes], circumradius);
  return {
    ...definition,
    name,
    faces,
    faceRotations: numberedPlanes.map((_, index) => computeFaceRotation(faces[index], definition)),
    numeralCenter: [0, definition.numeralOffset ?? 0, faces[0].distance],
    restTilt: multiplyRotations(
      createRotation(X_AXIS, tilt.pitch * RADIANS_PER_DEGREE),
      createRotation(Y_AXIS, tilt.yaw * RADIANS_PER_DEGREE),
    ),
  };
}

const shapeCache: Partial<Record<ShapeName, DieShape>> = {};

export function getDieShape({ sides, isFudge }: DieKind): DieShape {
  const name = isFudge ? 'cube' : (SHAPE_NAMES_BY_SIDES[sides] ?? 'barrel');
  return (shapeCache[name] ??= buildShape(name));
}

import type { Plane } from './polyhedron';
import { normalizeVector, scaleVector, X_AXIS, Y_AXIS, Z_AXIS, type Vector } from './vectors';

/** Lengths are in units of the die's layout radius. */
export interface ShapeDefinition {
  /** In value order. */
  numberedPlanes: readonly Plane[];
  blankPlanes?: readonly Plane[];
  /** Blank faces have the edge material instead of the body material. */
  hasMetalBlanks?: boolean;
  /** Balances the shapes' apparent sizes; the outline at rest stays within the layout square. */
  circumradius: number;
  /** The part of a face that the top of its numeral points at; `aroundAxis` reads along x. */
  numeralUp: 'vertex' | 'edge' | 'aroundAxis';
  /** The largest numeral that fits a face. */
  numeralBox: { width: number; height: number };
  /** Moves the numeral up from the point of its face that is nearest the die's centre. */
  numeralOffset?: number;
  /** The rest tilt in degrees, which reveals the side faces. */
  tilt: { yaw: number; pitch: number };
  bevelWidth: number;
}

const PHI = (1 + Math.sqrt(5)) / 2;

function createPlanes(directions: readonly Vector[], distance = 1): Plane[] {
  return directions.map((direction) => ({ normal: normalizeVector(direction), distance }));
}

/** Appends the opposite planes in reverse, so that opposite faces sum to `faceCount + 1`. */
function createPlanePairs(directions: readonly Vector[], distance = 1): Plane[] {
  const opposites = directions.map((direction) => scaleVector(direction, -1)).reverse();
  return createPlanes([...directions, ...opposites], distance);
}

/** Returns the cyclic permutations of (x, y, z) with every sign, one of each opposite pair. */
function permuteAxis(x: number, y: number, z: number): Vector[] {
  const signed = (x === 0 ? [0] : [x, -x]).flatMap((signedX): Vector[] => [
    [signedX, y, z],
    [-signedX, y, -z],
  ]);
  if (x === y) return signed;
  return signed.flatMap(([a, b, c]): Vector[] => [
    [a, b, c],
    [-b, -c, -a],
    [c, a, b],
  ]);
}

function createRing(count: number, stepAngle: number, z: number): Vector[] {
  return Array.from({ length: count }, (_, index) => [
    Math.cos(index * stepAngle),
    Math.sin(index * stepAngle),
    z,
  ]);
}

const CUBE_AXES = [X_AXIS, Y_AXIS, Z_AXIS];
const OCTAHEDRON_AXES = permuteAxis(1, 1, 1);
const TETRAHEDRON_NORMALS = OCTAHEDRON_AXES.map((axis) => scaleVector(axis, axis[0] * axis[2]));
const DODECAHEDRON_AXES = permuteAxis(0, PHI, 1);
const ICOSAHEDRON_AXES = [...TETRAHEDRON_NORMALS, ...permuteAxis(0, 1 / PHI, PHI)];
const TRIACONTAHEDRON_AXES = [...CUBE_AXES, ...permuteAxis(1, PHI, PHI * PHI)];
const PRISM_AXES = createRing(3, Math.PI / 3, 0).map(([z, y]): Vector => [0, y, z]);
const PRISM_CAP_AXES = PRISM_AXES.flatMap(([, y, z]) =>
  [1.35, -1.35].map((x): Vector => [x, y, z]),
);

export const SHAPE_DEFINITIONS = {
  coin: {
    numberedPlanes: createPlanePairs([Z_AXIS], 0.17),
    blankPlanes: createPlanePairs(createRing(30, Math.PI / 30, 0)),
    hasMetalBlanks: true,
    circumradius: 0.86,
    numeralUp: 'edge',
    numeralBox: { width: 1.15, height: 0.78 },
    tilt: { yaw: -16, pitch: -24 },
    bevelWidth: 0.05,
  },
  tetrahedron: {
    numberedPlanes: createPlanes(TETRAHEDRON_NORMALS),
    circumradius: 1.04,
    numeralUp: 'vertex',
    numeralBox: { width: 0.72, height: 0.58 },
    tilt: { yaw: -35, pitch: 8 },
    bevelWidth: 0.034,
  },
  cube: {
    numberedPlanes: createPlanePairs(CUBE_AXES),
    circumradius: 1.08,
    numeralUp: 'edge',
    numeralBox: { width: 0.94, height: 0.7 },
    tilt: { yaw: -17, pitch: -19 },
    bevelWidth: 0.036,
  },
  octahedron: {
    numberedPlanes: createPlanePairs(TETRAHEDRON_NORMALS),
    circumradius: 0.98,
    numeralUp: 'vertex',
    numeralBox: { width: 0.62, height: 0.52 },
    tilt: { yaw: -9, pitch: -8 },
    bevelWidth: 0.03,
  },
  trapezohedron: {
    numberedPlanes: createPlanePairs(createRing(5, (4 * Math.PI) / 5, 0.84)),
    circumradius: 0.98,
    numeralUp: 'vertex',
    numeralBox: { width: 0.56, height: 0.46 },
    numeralOffset: -0.09,
    tilt: { yaw: -5, pitch: -16 },
    bevelWidth: 0.028,
  },
  dodecahedron: {
    numberedPlanes: createPlanePairs(DODECAHEDRON_AXES),
    circumradius: 0.94,
    numeralUp: 'vertex',
    numeralBox: { width: 0.64, height: 0.52 },
    tilt: { yaw: -7, pitch: -8 },
    bevelWidth: 0.028,
  },
  icosahedron: {
    numberedPlanes: createPlanePairs(ICOSAHEDRON_AXES),
    circumradius: 0.99,
    numeralUp: 'vertex',
    numeralBox: { width: 0.5, height: 0.41 },
    tilt: { yaw: -4, pitch: -3 },
    bevelWidth: 0.022,
  },
  /** A truncated icosidodecahedron: 62 faces, with numerals on its 12 enlarged decagons. */
  ball: {
    numberedPlanes: createPlanePairs(DODECAHEDRON_AXES, 3.38),
    blankPlanes: [
      ...createPlanePairs(ICOSAHEDRON_AXES, 3.669),
      ...createPlanePairs(TRIACONTAHEDRON_AXES, 3.72),
    ],
    circumradius: 0.95,
    numeralUp: 'edge',
    numeralBox: { width: 0.66, height: 0.42 },
    tilt: { yaw: -5, pitch: -6 },
    bevelWidth: 0.017,
  },
  /** Every custom die: a hexagonal prism with pointed ends, whose wide faces hold four digits. */
  barrel: {
    numberedPlanes: createPlanePairs(PRISM_AXES),
    blankPlanes: createPlanePairs(PRISM_CAP_AXES, 1.22),
    circumradius: 1,
    numeralUp: 'aroundAxis',
    numeralBox: { width: 0.84, height: 0.5 },
    tilt: { yaw: -9, pitch: -9 },
    bevelWidth: 0.026,
  },
} satisfies Record<string, ShapeDefinition>;

export type ShapeName = keyof typeof SHAPE_DEFINITIONS;

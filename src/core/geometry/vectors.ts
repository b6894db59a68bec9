/** Model and view space: x points right, y up and z toward the viewer. */
export type Vector = readonly [x: number, y: number, z: number];
export type Quaternion = readonly [x: number, y: number, z: number, w: number];

export const X_AXIS: Vector = [1, 0, 0];
export const Y_AXIS: Vector = [0, 1, 0];
export const Z_AXIS: Vector = [0, 0, 1];

export function computeDot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `a + b * factor`. */
export function addVectors(a: Vector, b: Vector, factor = 1): Vector {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function mixVectors(from: Vector, to: Vector, fraction: number): Vector {
  return addVectors(scaleVector(from, 1 - fraction), to, fraction);
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.hypot(...vector));
}

/** `axis` must have unit length; `angle` is in radians. */
export function createRotation(axis: Vector, angle: number): Quaternion {
  const sine = Math.sin(angle / 2);
  return [axis[0] * sine, axis[1] * sine, axis[2] * sine, Math.cos(angle / 2)];
}

/** Returns the rotation that applies `b`, then `a`. */
export function multiplyRotations(a: Quaternion, b: Quaternion): Quaternion {
  return [
    a[3] * b[0] + a[0] * b[3] + a[1] * b[2] - a[2] * b[1],
    a[3] * b[1] - a[0] * b[2] + a[1] * b[3] + a[2] * b[0],
    a[3] * b[2] + a[0] * b[1] - a[1] * b[0] + a[2] * b[3],
    a[3] * b[3] - a[0] * b[0] - a[1] * b[1] - a[2] * b[2],
  ];
}

export function rotateVector(vector: Vector, rotation: Quaternion): Vector {
  const axis: Vector = [rotation[0], rotation[1], rotation[2]];
  const inner = addVectors(computeCross(axis, vector), vector, rotation[3]);
  return addVectors(vector, computeCross(axis, inner), 2);
}

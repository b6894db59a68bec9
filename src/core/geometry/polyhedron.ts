import {
  addVectors,
  computeCross,
  computeDot,
  mixVectors,
  normalizeVector,
  scaleVector,
  X_AXIS,
  Y_AXIS,
  type Vector,
} from './vectors';

/** The half-space `dot(normal, point) <= distance`. */
export interface Plane {
  normal: Vector;
  distance: number;
}

export interface Face extends Plane {
  /** Counter-clockwise, seen from outside. */
  vertices: readonly Vector[];
}

const EPSILON = 1e-6;
const UNCLIPPED_EXTENT = 20;

function computeElevation(point: Vector, plane: Plane): number {
  return computeDot(point, plane.normal) - plane.distance;
}

export function isOnPlane(point: Vector, plane: Plane): boolean {
  return Math.abs(computeElevation(point, plane)) < EPSILON;
}

/** Returns the part of a convex `polygon` inside `plane` (Sutherland-Hodgman). */
export function clipPolygon(polygon: readonly Vector[], plane: Plane): readonly Vector[] {
  if (polygon.every((point) => computeElevation(point, plane) < EPSILON)) return polygon;
  const elevations = polygon.map((point) => computeElevation(point, plane));
  const clipped: Vector[] = [];
  polygon.forEach((point, index) => {
    const nextIndex = (index + 1) % polygon.length;
    const start = elevations[index];
    const end = elevations[nextIndex];
    if (start < EPSILON) clipped.push(point);
    if (Math.min(start, end) < -EPSILON && Math.max(start, end) > EPSILON) {
      clipped.push(mixVectors(point, polygon[nextIndex], start / (start - end)));
    }
  });
  return clipped;
}

function createUnclippedPolygon({ normal, distance }: Plane): readonly Vector[] {
  const right = normalizeVector(computeCross(Math.abs(normal[1]) < 0.9 ? Y_AXIS : X_AXIS, normal));
  const up = computeCross(normal, right);
  const center = scaleVector(normal, distance);
  return [UNCLIPPED_EXTENT, -UNCLIPPED_EXTENT].flatMap((extent) => [
    addVectors(center, right, extent),
    addVectors(center, up, extent),
  ]);
}

/** Returns one face per plane of the convex solid, scaled to a circumradius of `radius`. */
export function intersectPlanes(planes: readonly Plane[], radius: number): Face[] {
  const polygons = planes.map((plane) => planes.reduce(clipPolygon, createUnclippedPolygon(plane)));
  const scale = radius / Math.max(...polygons.flat().map((vertex) => Math.hypot(...vertex)));
  return planes.map(({ normal, distance }, index) => ({
    normal,
    distance: distance * scale,
    vertices: polygons[index].map((vertex) => scaleVector(vertex, scale)),
  }));
}

import type { DieKind } from '@/core';
import {
  createRotation,
  getDieShape,
  multiplyRotations,
  Z_AXIS,
  type Quaternion,
} from '@/core/geometry';
import type { DieFace } from '@/features/dice';

import type { SceneDie } from './scene';
import type { Pose } from './trajectory';

/**
 * Returns the value engraved on each numbered face. The ball and the barrel can have fewer faces
 * than values. They carry a sample, and a result replaces the one engraving that could equal it.
 */
export function listFaceValues(kind: DieKind): number[] {
  const { faceRotations } = getDieShape(kind);
  return faceRotations.map((_, index) => {
    if (kind.isFudge) return (index % 3) - 1;
    const offset = kind.sides >= 100 ? faceRotations.length * ((index * 5) % 8) : 0;
    return (index % kind.sides) + 1 + offset;
  });
}

/** Returns the rotation that turns the face with the die's value toward the viewer. */
export function getResultRotation(die: DieFace): Quaternion {
  const { faceRotations } = getDieShape(die);
  const valueIndex = die.value === null ? 0 : die.value + (die.isFudge ? 1 : -1);
  return faceRotations[valueIndex % faceRotations.length];
}

/** Returns the orientation of the result face, which applies after `getResultRotation`. */
export function computeOrientation({ view, angle, trajectory }: SceneDie, pose: Pose): Quaternion {
  const { heading } = trajectory;
  return multiplyRotations(
    createRotation([Math.sin(heading), Math.cos(heading), 0], -pose.spin),
    multiplyRotations(createRotation(Z_AXIS, -angle - pose.twist), getDieShape(view).restTilt),
  );
}

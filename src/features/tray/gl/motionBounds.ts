import { getDieShape } from '@/core/geometry';

import type { SceneDie } from '../logic/scene';
import { LIFT_PER_HEIGHT, samplePose, type Pose } from '../logic/trajectory';

/** A shadow's offset below the drawn die, in radii. */
export const SHADOW_OFFSET = 0.14;
export const SHADOW_OFFSET_PER_HEIGHT = 0.15 + LIFT_PER_HEIGHT;

/** How far a die with its rim and a shadow extend from their centres, in circumradii. */
const DIE_EXTENT = 1.12;
const SHADOW_EXTENT = 1.3;
const PROGRESS_SAMPLES = Array.from({ length: 12 }, (_, index) => index / 11);
/** In points. It covers the motion between two samples and a small die's thicker rim. */
const MARGIN = 4;

/** Returns the centre and the radius with which `die` is drawn in `pose`. */
export function computeDrawnCircle(die: SceneDie, pose: Pose) {
  return {
    x: die.x + pose.offsetX,
    y: die.y + pose.offsetY - pose.height * LIFT_PER_HEIGHT * die.radius,
    radius: die.radius * pose.scale,
  };
}

/** Returns the vertical bounds of `dice` and their shadows at `progress`, or else in all frames. */
export function computeMotionBounds(dice: readonly SceneDie[], progress?: number) {
  const samples = progress === undefined ? PROGRESS_SAMPLES : [progress];
  let top = Infinity;
  let bottom = -Infinity;
  for (const die of dice) {
    const { circumradius } = getDieShape(die.view);
    for (const sample of samples) {
      const pose = samplePose(die.trajectory, sample);
      const { y, radius } = computeDrawnCircle(die, pose);
      const shadowOffset = SHADOW_OFFSET + SHADOW_OFFSET_PER_HEIGHT * pose.height;
      top = Math.min(top, y - radius * DIE_EXTENT * circumradius);
      bottom = Math.max(bottom, y + radius * (SHADOW_EXTENT * circumradius + shadowOffset));
    }
  }
  return { top: top - MARGIN, bottom: bottom + MARGIN };
}

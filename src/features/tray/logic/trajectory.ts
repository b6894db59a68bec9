import { BOUNCE_FRACTIONS } from '@/core';

/** One die's motion relative to its rest pose. Lengths are in points and angles in radians. */
export interface Trajectory {
  /** Fractions of the scene's motion during which this die moves. */
  startProgress: number;
  endProgress: number;
  /** The start position minus the rest position. */
  offsetX: number;
  offsetY: number;
  /** The direction of travel, clockwise from the x axis. */
  heading: number;
  /** The largest sideways deflection, reached at the first bounce. */
  deflection: number;
  /** The start height, in [0, 1]. */
  dropHeight: number;
  startScale: number;
  /** Rotation about the horizontal axis across `heading`, as of a rolling wheel. */
  spin: number;
  /** Rotation about the vertical axis. */
  twist: number;
  fadesIn: boolean;
}

export interface Pose {
  offsetX: number;
  offsetY: number;
  /** Above the tray, in [0, 1]. */
  height: number;
  scale: number;
  /** The rotations that remain until rest. */
  spin: number;
  twist: number;
  opacity: number;
  /** Rises from 0 to 1 as the die stops: the result brightens and the other faces recede. */
  emphasis: number;
}

export const STATIONARY_TRAJECTORY: Trajectory = {
  startProgress: 0,
  endProgress: 1,
  offsetX: 0,
  offsetY: 0,
  heading: 0,
  deflection: 0,
  dropHeight: 0,
  startScale: 1,
  spin: 0,
  twist: 0,
  fadesIn: false,
};

/** A die at height 1 is drawn this many radii above its position on the tray. */
export const LIFT_PER_HEIGHT = 0.5;
const SCALE_PER_HEIGHT = 0.15;

/** The arcs between impacts: the fall, then one arc after each bounce. */
const ARC_BOUNDARIES = [0, ...BOUNCE_FRACTIONS, 1];
const ARC_HEIGHTS = [1, 0.62, 0.24, 0];
const BOUNDARY_DEFLECTIONS = [0, 1, -0.3, 0.06, 0];
const DECELERATION_EXPONENT = 2.1;
/** After its last bounce a die rotates past its rest pose by about this angle and returns. */
const OVERSHOOT_ANGLE = 0.23;

/** Evaluates `trajectory` in closed form, so that any frame can be drawn or skipped. */
export function samplePose(trajectory: Trajectory, progress: number): Pose {
  'worklet';
  const { startProgress, endProgress, heading, dropHeight } = trajectory;
  const time = Math.min(1, Math.max(0, (progress - startProgress) / (endProgress - startProgress)));
  const remaining = (1 - time) ** DECELERATION_EXPONENT;

  let arc = 0;
  while (time > ARC_BOUNDARIES[arc + 1]) arc++;
  const phase = (time - ARC_BOUNDARIES[arc]) / (ARC_BOUNDARIES[arc + 1] - ARC_BOUNDARIES[arc]);
  const parabola = arc === 0 ? 1 - phase * phase : 4 * phase * (1 - phase);
  const height = dropHeight * ARC_HEIGHTS[arc] * parabola;
  const deflection =
    trajectory.deflection *
    (BOUNDARY_DEFLECTIONS[arc] * (1 - phase) + BOUNDARY_DEFLECTIONS[arc + 1] * phase);
  const isLastArc = arc === ARC_HEIGHTS.length - 1;
  const overshoot = isLastArc ? dropHeight * OVERSHOOT_ANGLE * parabola * (1 - phase) * 1.7 : 0;
  const emphasis = isLastArc ? phase * phase * (3 - 2 * phase) : 0;

  return {
    offsetX: trajectory.offsetX * remaining - Math.sin(heading) * deflection,
    offsetY: trajectory.offsetY * remaining + Math.cos(heading) * deflection,
    height,
    scale: (1 + (trajectory.startScale - 1) * remaining) * (1 + SCALE_PER_HEIGHT * height),
    spin: trajectory.spin * remaining - overshoot,
    twist: trajectory.twist * remaining,
    opacity: trajectory.fadesIn ? Math.min(1, time / ARC_BOUNDARIES[1]) : 1,
    emphasis: trajectory.spin === 0 || trajectory.fadesIn ? 1 : emphasis,
  };
}

import { clampNumber, drawUnitFloat, EARLIEST_REST_FRACTION, type RandomSource } from '@/core';

import type { Point, Size } from './grid';
import { MAX_SCATTER_COUNT, TUMBLING_EXTENT } from './restLayout';
import { STATIONARY_TRAJECTORY, type Trajectory } from './trajectory';

export interface Circle extends Point {
  radius: number;
}

const FULL_TURN = 2 * Math.PI;

export function drawInRange(random: RandomSource, min: number, max: number): number {
  return min + (max - min) * drawUnitFloat(random);
}

/** Returns a heading from the left or the right, where the tray's edge is the stage's frame. */
export function drawHeading(random: RandomSource): number {
  // An upward slope keeps the airborne dice clear of the stage's header.
  const slope = drawInRange(random, 0.06, 0.2);
  return drawUnitFloat(random) < 0.5 ? -slope : Math.PI + slope;
}

/** Moves a die from `start` to `end` without turning it. */
export function planSlide(start: Circle, end: Circle): Trajectory {
  return {
    ...STATIONARY_TRAJECTORY,
    endProgress: 0.6,
    offsetX: start.x - end.x,
    offsetY: start.y - end.y,
    heading: Math.atan2(end.y - start.y, end.x - start.x),
    startScale: start.radius / end.radius,
  };
}

/** `order`, in [0, 1], delays the drop. */
export function planDrop(order: number, random: RandomSource): Trajectory {
  return {
    ...STATIONARY_TRAJECTORY,
    startProgress: 0.25 * order,
    endProgress: 0.75 + 0.25 * order,
    heading: drawInRange(random, 0, FULL_TURN),
    dropHeight: 0.7,
    spin: 0.9,
    twist: drawInRange(random, -0.6, 0.6),
    fadesIn: true,
  };
}

/** The reduce-motion roll: a short turn without travel. */
export const IN_PLACE_TRAJECTORY: Trajectory = { ...STATIONARY_TRAJECTORY, spin: 0.7 };

export function planTumble(start: Circle, end: Circle, random: RandomSource): Trajectory {
  const slide = planSlide(start, end);
  const rolledAngle = Math.hypot(slide.offsetX, slide.offsetY) / end.radius;
  return {
    ...slide,
    endProgress: 1,
    deflection: end.radius * drawInRange(random, -0.4, 0.4),
    dropHeight: drawInRange(random, 0.85, 1),
    // The upper limit keeps the rotation per frame small enough to read as a direction.
    spin:
      clampNumber(rolledAngle, 1.3 * FULL_TURN, 1.8 * FULL_TURN) * drawInRange(random, 0.8, 1.2),
    twist: drawInRange(random, -2.6, 2.6),
  };
}

function computeClearance(die: Circle, dice: readonly Circle[]): number {
  const distances = dice.map((other) =>
    other === die ? Infinity : Math.hypot(other.x - die.x, other.y - die.y),
  );
  return Math.min(...distances) - 2 * die.radius * TUMBLING_EXTENT;
}

/**
 * Throws `dice` along `heading` to their rest positions.
 *
 * A few dice travel in parallel, and a die that rests farther along `heading` always has less
 * distance left than one behind it. Their separation is therefore never less than at rest, and a
 * deflection uses at most half of the gap at rest. Many dice fan out from one side instead.
 */
export function planThrow(
  dice: readonly Circle[],
  size: Size,
  heading: number,
  random: RandomSource,
): Trajectory[] {
  const [cosine, sine] = [Math.cos(heading), Math.sin(heading)];
  const extent = Math.hypot(cosine * size.width, sine * size.height);
  const advances = dice.map(({ x, y }) => x * cosine + y * sine);
  const leadingAdvance = Math.max(...advances);
  const advanceRange = leadingAdvance - Math.min(...advances);
  const isScatter = dice.length <= MAX_SCATTER_COUNT;

  return dice.map((die, index) => {
    // 0 for the leading die and 1 for the trailing die.
    const lag = advanceRange < 1 ? 1 : (leadingAdvance - advances[index]) / advanceRange;
    const distance = extent * (isScatter ? 0.5 + 0.04 * lag : drawInRange(random, 0.35, 0.65));
    const convergence = isScatter ? 0 : drawInRange(random, 0.3, 0.9);
    const start = {
      x: die.x + (size.width / 2 - die.x) * convergence - cosine * distance,
      y: die.y + (size.height / 2 - die.y) * convergence - sine * distance,
      radius: die.radius,
    };
    const trajectory = planTumble(start, die, random);
    const landingOrder = isScatter ? lag : lag ** drawInRange(random, 0.3, 2);
    trajectory.endProgress = 1 - (1 - EARLIEST_REST_FRACTION) * (1 - landingOrder);
    if (isScatter) {
      const maxDeflection = Math.max(0, computeClearance(die, dice)) / 2;
      trajectory.deflection = clampNumber(trajectory.deflection, -maxDeflection, maxDeflection);
    }
    return trajectory;
  });
}

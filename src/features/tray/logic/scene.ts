import { shallow } from 'zustand/shallow';

import {
  REDUCED_MOTION_ROLL_DURATION_MS,
  ROLL_DURATION_MS,
  STANDARD_SIDES,
  type RandomSource,
} from '@/core';
import type { DieFace, DieView } from '@/features/dice';
import { DURATIONS_MS } from '@/theme/metrics';

import type { Point, Size } from './grid';
import {
  drawHeading,
  drawInRange,
  IN_PLACE_TRAJECTORY,
  planDrop,
  planSlide,
  planThrow,
  planTumble,
  type Circle,
} from './planMotion';
import { computeRestLayout, MAX_SCATTER_COUNT, type RestLayout } from './restLayout';
import { STATIONARY_TRAJECTORY, type Trajectory } from './trajectory';

export interface SceneInput {
  dice: readonly DieView[];
  rollId: string | null;
  /** The area in which dice rest. */
  size: Size;
  /** From `estimateTotalWidth`; 0 without captions. */
  totalWidth: number;
  motionLevel: 'full' | 'reduced' | 'none';
  /** The latest flick. It directs the first roll that follows it. */
  flick: { heading: number } | null;
}

export interface SceneDie extends Circle {
  view: DieView;
  jitter: Point;
  /** The clockwise rotation at rest, in radians. */
  angle: number;
  trajectory: Trajectory;
}

export interface Motion {
  /** The motion runs while the clock goes from `startTime` to `startTime + 1`. */
  startTime: number;
  /** 0 when the dice appear at rest. */
  durationMs: number;
  /** True for the animation of a roll; false for that of a pool edit or a sort. */
  isRoll: boolean;
  flick: SceneInput['flick'];
}

/** What the tray shows and how it gets there, independent of the renderer. */
export interface Scene extends Pick<RestLayout, 'cards' | 'dividers'> {
  input: SceneInput;
  dice: readonly SceneDie[];
  motion: Motion;
}

export const MAX_DRAWN_DIE_COUNT = 200;
const MAX_REST_ANGLE = 0.1;

export const QUICK_DICE: readonly DieView[] = STANDARD_SIDES.map((sides) => ({
  key: `quick-${sides}`,
  clusterIndex: 0,
  sides,
  value: sides,
  appearance: 'normal',
}));

/** A die shows no colour or mark that depends on its result until it is at rest. */
export function getTumblingFace({ view, trajectory }: SceneDie): DieFace {
  const { sides, isFudge, value, labelIndex } = view;
  return trajectory.spin === 0 ? view : { sides, isFudge, value, labelIndex };
}

/** Compares content, so that a caller may rebuild `dice` on every render. */
function areDiceEqual(a: SceneInput, b: SceneInput, isEqual: (a: DieView, b: DieView) => boolean) {
  return (
    a.rollId === b.rollId &&
    a.dice.length === b.dice.length &&
    a.dice.every((die, index) => isEqual(die, b.dice[index]))
  );
}

function layOutDice(input: SceneInput, getJitter: (view: DieView) => Point) {
  const { size, totalWidth } = input;
  const isThrown = input.rollId !== null;
  const views = input.dice.slice(0, MAX_DRAWN_DIE_COUNT);
  const items = views.map((view) => {
    const { clusterIndex, isTarget } = view;
    return { clusterIndex, isTarget, jitter: getJitter(view) };
  });
  const { radius, centers, cards, dividers } = computeRestLayout(items, {
    size,
    isThrown,
    totalWidth,
  });
  const isAngled = isThrown && views.length > 1 && views.length <= MAX_SCATTER_COUNT;
  const dice = items.map(({ jitter }, index): SceneDie => ({
    view: views[index],
    x: centers[index].x,
    y: centers[index].y,
    radius,
    jitter,
    angle: isAngled ? jitter.y * MAX_REST_ANGLE : 0,
    trajectory: STATIONARY_TRAJECTORY,
  }));
  return { dice, cards, dividers };
}

function planRoll(
  dice: readonly SceneDie[],
  input: SceneInput,
  previous: Scene | null,
  random: RandomSource,
): Trajectory[] {
  const isHeld = ({ view }: SceneDie) => view.marker === 'held';
  if (input.motionLevel === 'reduced') {
    return dice.map((die) => (isHeld(die) ? STATIONARY_TRAJECTORY : IN_PLACE_TRAJECTORY));
  }
  if (dice.some(isHeld)) {
    // The rerolled dice tumble at their rest positions, since a throw would cross the held dice.
    return dice.map((die) =>
      isHeld(die) ? STATIONARY_TRAJECTORY : { ...planTumble(die, die, random), deflection: 0 },
    );
  }
  if (previous?.input.dice === QUICK_DICE && dice.length === 1) {
    const tappedDie = previous.dice.find(({ view }) => view.sides === dice[0].view.sides);
    if (tappedDie) return [planTumble(tappedDie, dice[0], random)];
  }
  const flick = input.flick === previous?.motion.flick ? null : input.flick;
  return planThrow(dice, input.size, flick?.heading ?? drawHeading(random), random);
}

/** Returns the scene for `input`, or `previous` itself when nothing that it shows has changed. */
export function updateScene(
  previous: Scene | null,
  input: SceneInput,
  random: RandomSource,
): Scene {
  const hasSameDice =
    previous !== null &&
    areDiceEqual(previous.input, input, (a, b) => a.key === b.key && a.sides === b.sides);
  if (
    hasSameDice &&
    previous.input.totalWidth === input.totalWidth &&
    shallow(previous.input.size, input.size) &&
    areDiceEqual(previous.input, input, shallow)
  ) {
    return previous;
  }

  const isNewRoll = input.rollId !== null && input.rollId !== previous?.input.rollId;
  const previousDice = new Map(previous?.dice.map((die) => [die.view.key, die]));
  const keepsPositions = !isNewRoll || input.dice.some(({ marker }) => marker === 'held');
  const { dice, cards, dividers } = layOutDice(
    input,
    ({ key }) =>
      (keepsPositions ? previousDice.get(key)?.jitter : undefined) ?? {
        x: drawInRange(random, -1, 1),
        y: drawInRange(random, -1, 1),
      },
  );

  let trajectories: readonly Trajectory[] = [];
  let durationMs = 0;
  if (hasSameDice) {
    trajectories = previous.dice.map(({ trajectory }) => trajectory);
  } else if (isNewRoll && input.motionLevel !== 'none') {
    trajectories = planRoll(dice, input, previous, random);
    durationMs = input.motionLevel === 'full' ? ROLL_DURATION_MS : REDUCED_MOTION_ROLL_DURATION_MS;
  } else if (input.motionLevel === 'full' && previous) {
    trajectories = dice.map((die, index) => {
      const start = previousDice.get(die.view.key);
      return start ? planSlide(start, die) : planDrop((index + 1) / dice.length, random);
    });
    durationMs = DURATIONS_MS.long;
  }
  trajectories.forEach((trajectory, index) => (dice[index].trajectory = trajectory));

  // A resize or a change of appearance keeps the running motion.
  const startTime = previous ? previous.motion.startTime + 1 : 0;
  const motion = hasSameDice
    ? previous.motion
    : { startTime, durationMs, isRoll: isNewRoll && durationMs > 0, flick: input.flick };
  return { input, dice, cards, dividers, motion };
}

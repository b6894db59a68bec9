import { STANDARD_SIDES, type DieKind } from '@/core';
import {
  getDieShape,
  layOutNumeral,
  multiplyRotations,
  rotateVector,
  Y_AXIS,
  Z_AXIS,
} from '@/core/geometry';
import type { DieView } from '@/features/dice';
import { SeededRandomSource } from '@test/randomSources';

import { estimateTotalWidth } from './cardLayout';
import type { Size } from './grid';
import { computeOrientation, getResultRotation, listFaceValues } from './orientation';
import { MAX_SCATTER_COUNT } from './restLayout';
import { QUICK_DICE, updateScene, type Scene, type SceneDie, type SceneInput } from './scene';
import { samplePose } from './trajectory';

const PHONE_SIZE = { width: 370, height: 235 };
const TRAY_SIZES: Size[] = [
  { width: 302, height: 150 },
  { width: 342, height: 215 },
  PHONE_SIZE,
  { width: 400, height: 190 },
  { width: 400, height: 800 },
  { width: 850, height: 900 },
];

let random: SeededRandomSource;
beforeEach(() => {
  random = new SeededRandomSource(7);
});

function createDice(count: number, clusterCount = 1, overrides?: Partial<DieView>): DieView[] {
  return Array.from({ length: count }, (_, index) => ({
    key: `${index}`,
    clusterIndex: Math.floor((index * clusterCount) / count),
    sides: 6,
    value: 1,
    appearance: 'normal',
    ...overrides,
  }));
}

function createScene(dice: readonly DieView[], overrides?: Partial<SceneInput>, previous?: Scene) {
  const defaults = {
    rollId: 'a',
    size: PHONE_SIZE,
    totalWidth: 0,
    motionLevel: 'full',
    flick: null,
  } as const;
  return updateScene(previous ?? null, { dice, ...defaults, ...overrides }, random);
}

function getRestRotations(die: SceneDie) {
  const resultRotation = computeOrientation(die, samplePose(die.trajectory, 1));
  return {
    resultRotation,
    modelRotation: multiplyRotations(resultRotation, getResultRotation(die.view)),
  };
}

function findMinOverPairs<Item>(items: readonly Item[], measure: (a: Item, b: Item) => number) {
  let min = Infinity;
  items.forEach((item, index) => {
    for (let other = 0; other < index; other++) {
      const value = measure(item, items[other]);
      if (value < min) min = value;
    }
  });
  return min;
}

describe('the final pose', () => {
  const kinds: DieKind[] = [
    ...[...STANDARD_SIDES, 3, 7, 30, 1000].map((sides) => ({ sides })),
    { sides: 3, isFudge: true },
  ];

  test.each(kinds)('of %j has every value on top and upright', (kind) => {
    const { faces } = getDieShape(kind);
    const faceValues = listFaceValues(kind);
    for (let draw = 1; draw <= kind.sides; draw++) {
      const value = kind.isFudge ? draw - 2 : draw;
      const [die] = createScene(createDice(1, 1, { ...kind, value })).dice;
      const { resultRotation, modelRotation } = getRestRotations(die);
      const heights = faces.map(({ normal }) => rotateVector(normal, modelRotation)[2]);
      const topIndex = heights.indexOf(Math.max(...heights));
      // The result numeral lies on the top face and replaces that face's engraving.
      expect(rotateVector(Z_AXIS, resultRotation)[2]).toBeCloseTo(heights[topIndex]);
      const { glyphs } = layOutNumeral(die.view, die.radius);
      const numeral = glyphs.map(({ character }) => character).join('');
      expect(numeral.replace('.', '')).toBe(kind.isFudge ? '-0+'[value + 1] : `${value}`);
      expect(topIndex).toBe((draw - 1) % faceValues.length);
      if (faceValues.includes(value)) expect(faceValues[topIndex]).toBe(value);
      const [upX, upY] = rotateVector(Y_AXIS, resultRotation);
      expect(Math.atan2(upX, upY)).toBeCloseTo(0);
    }
  });

  test.each(kinds)('of %j in a scatter is rotated by under 6° and stays in its square', (kind) => {
    for (const die of createScene(createDice(MAX_SCATTER_COUNT, 1, kind)).dice) {
      const { resultRotation, modelRotation } = getRestRotations(die);
      const [upX, upY] = rotateVector(Y_AXIS, resultRotation);
      expect(Math.abs(Math.atan2(upX, upY))).toBeLessThan(Math.PI / 30);
      const coordinates = getDieShape(kind).faces.flatMap(({ vertices }) =>
        vertices.flatMap((vertex) => rotateVector(vertex, modelRotation).slice(0, 2)),
      );
      expect(Math.max(...coordinates.map(Math.abs))).toBeLessThanOrEqual(1);
    }
  });
});

describe('resting dice', () => {
  test.each(TRAY_SIZES)('are inside a $width×$height tray and do not overlap', (size) => {
    const { abs, max, min } = Math;
    for (const count of [...Array.from({ length: 100 }, (_, index) => index + 1), 200]) {
      for (const clusterCount of [1, 3, 8, 20]) {
        const { dice } = createScene(createDice(count, clusterCount), { size });
        const { radius } = dice[0];
        const margins = dice.map(({ x, y }) => min(x, y, size.width - x, size.height - y));
        const spacing = findMinOverPairs(dice, (a, b) => max(abs(a.x - b.x), abs(a.y - b.y)));
        expect(dice).toHaveLength(count);
        expect(min(...margins)).toBeGreaterThan(radius);
        expect(spacing).toBeGreaterThan(2 * radius);
      }
    }
  });

  test.each([1, 3, 8])('in %i groups of 100 dice have two-digit numerals of 9 pt', (count) => {
    const { radius } = createScene(createDice(100, count)).dice[0];
    for (let value = 10; value <= 99; value++) {
      const { height } = layOutNumeral({ sides: value <= 20 ? 20 : 100, value }, radius);
      expect(height * radius).toBeGreaterThanOrEqual(9);
    }
  });

  test('keep each repetition in one row', () => {
    const { dice } = createScene(createDice(24, 6));
    expect(new Set(dice.map(({ view, y }) => `${view.clusterIndex} ${y}`)).size).toBe(6);
  });
});

test.each(TRAY_SIZES)("the target's dice rest past a divider in a $width×$height tray", (size) => {
  for (const [ownCount, targetCount] of [
    [1, 1],
    [1, 2],
    [12, 7],
    [2, 98],
  ]) {
    const views = createDice(ownCount + targetCount).map((die, index) => ({
      ...die,
      isTarget: index >= ownCount,
    }));
    const { dice, dividers } = createScene(views, { size });
    expect(dividers).toHaveLength(1);
    for (const { view, x, radius } of dice) {
      expect((x - dividers[0].x) * (view.isTarget ? 1 : -1)).toBeGreaterThan(radius);
      expect(Math.min(x, size.width - x)).toBeGreaterThan(radius);
    }
  }
});

test.each(TRAY_SIZES)('each repetition has its own card in a $width×$height tray', (size) => {
  const { abs, max, min } = Math;
  const mark = { icon: 'checkmark', color: 'success' } as const;
  const totalWidth = estimateTotalWidth([{ number: 1, total: 24, mark }]);
  for (let cardCount = 2; cardCount <= 20; cardCount++) {
    for (const clusterSize of [1, 2, 5]) {
      const views = createDice(cardCount * clusterSize, cardCount);
      const { dice, cards } = createScene(views, { size, totalWidth });
      const { width, height, captionFrame, captionSide, captionScale } = cards[0];
      expect(cards).toHaveLength(cardCount);
      expect(captionFrame.width).toBeGreaterThan(totalWidth * captionScale);
      expect(
        findMinOverPairs(cards, (a, b) => max(abs(a.x - b.x) - width, abs(a.y - b.y) - height)),
      ).toBeGreaterThan(0);
      const cardMargins = cards.map(({ x, y }) =>
        min(x, y, size.width - x - width, size.height - y - height),
      );
      expect(min(...cardMargins)).toBeGreaterThan(0);
      const [right, bottom] =
        captionSide === 'right' ? [captionFrame.x, height] : [width, captionFrame.y];
      const dieMargins = dice.map((die) => {
        const card = cards[die.view.clusterIndex];
        const [x, y] = [die.x - card.x, die.y - card.y];
        return min(x, y, right - x, bottom - y);
      });
      expect(min(...dieMargins)).toBeGreaterThan(dice[0].radius);
      expect(dice[0].radius).toBeGreaterThan(clusterSize === 1 ? 10 : 4);
    }
  }
});

describe('a throw', () => {
  const progressSteps = Array.from({ length: 49 }, (_, frame) => frame / 48);

  test.each(TRAY_SIZES)('of up to 12 dice keeps them apart in a $width×$height tray', (size) => {
    for (let count = 2; count <= MAX_SCATTER_COUNT; count++) {
      for (const flick of [null, { heading: count }, { heading: -Math.PI / 2 }]) {
        const { dice } = createScene(createDice(count, 2), { size, flick });
        const distances = progressSteps.map((progress) => {
          const centers = dice.map(({ x, y, trajectory }) => {
            const { offsetX, offsetY } = samplePose(trajectory, progress);
            return { x: x + offsetX, y: y + offsetY };
          });
          return findMinOverPairs(centers, (a, b) => Math.hypot(a.x - b.x, a.y - b.y));
        });
        const diameter = 2 * dice[0].radius * getDieShape(dice[0].view).circumradius;
        expect(Math.min(...distances)).toBeGreaterThan(diameter);
      }
    }
  });

  test('has decaying bounces and ends without a discontinuity', () => {
    const [{ trajectory }] = createScene(createDice(1)).dice;
    const poses = progressSteps.map((progress) => samplePose(trajectory, progress));
    const heights = [0, ...poses.map(({ height }) => height)];
    const peaks = heights.filter(
      (height, index) => height > heights[index - 1] && height >= heights[index + 1],
    );
    expect(peaks).toHaveLength(3);
    expect(peaks).toEqual([...peaks].sort((a, b) => b - a));
    const { offsetX, offsetY, spin } = poses[poses.length - 2];
    expect(Math.hypot(offsetX, offsetY)).toBeLessThan(0.5);
    expect(Math.abs(spin)).toBeLessThan(0.02);
  });

  test('staggers the end times', () => {
    const { dice } = createScene(createDice(7));
    expect(new Set(dice.map(({ trajectory }) => trajectory.endProgress)).size).toBe(7);
  });

  test('follows a flick once', () => {
    const flick = { heading: -Math.PI / 2 };
    const first = createScene(createDice(1), { flick });
    const second = createScene(createDice(1), { flick, rollId: 'b' }, first);
    expect(first.dice[0].trajectory.heading).toBeCloseTo(flick.heading);
    expect(Math.abs(Math.cos(second.dice[0].trajectory.heading))).toBeGreaterThan(0.9);
  });

  test('of a quick die starts where that die was tapped', () => {
    const quickSet = createScene(QUICK_DICE, { rollId: null });
    const [die] = createScene(createDice(1), {}, quickSet).dice;
    expect(die.x + die.trajectory.offsetX).toBeCloseTo(quickSet.dice[STANDARD_SIDES.indexOf(6)].x);
  });

  test('under reduce-motion lasts 200 ms in place', () => {
    const { dice, motion } = createScene(createDice(1), { motionLevel: 'reduced' });
    expect(motion.durationMs).toBe(200);
    expect(samplePose(dice[0].trajectory, 0.3)).toMatchObject({
      offsetX: 0,
      offsetY: 0,
      height: 0,
    });
  });

  test('does not move a held die', () => {
    const [held, rerolled] = createDice(2);
    const first = createScene([held, rerolled]);
    const { dice } = createScene([{ ...held, marker: 'held' }, rerolled], { rollId: 'b' }, first);
    expect(dice[0]).toMatchObject({ x: first.dice[0].x, y: first.dice[0].y });
    expect(dice.map(({ trajectory }) => trajectory.spin > 0)).toEqual([false, true]);
  });
});

describe('a scene update', () => {
  test('drops in an added die and slides the others from their positions', () => {
    const first = createScene(createDice(1), { rollId: null });
    const [kept, added] = createScene(createDice(2), { rollId: null }, first).dice;
    expect(kept.x + samplePose(kept.trajectory, 0).offsetX).toBeCloseTo(first.dice[0].x);
    expect(samplePose(added.trajectory, 0).height).toBeGreaterThan(0);
  });

  test('shows a changed accent without a new motion', () => {
    const first = createScene(createDice(3));
    const second = createScene(createDice(3, 1, { accent: 'critical' }), {}, first);
    expect(second.motion).toBe(first.motion);
    expect(second.dice[2]).toMatchObject({ x: first.dice[2].x, view: { accent: 'critical' } });
  });

  test('slides the dice of a sorted roll without rotating them', () => {
    const first = createScene(createDice(3, 3), { totalWidth: 18 });
    const sorted = createScene(createDice(3, 3).reverse(), { totalWidth: 18 }, first);
    const [{ x, trajectory }] = sorted.dice;
    expect(sorted.cards.map(({ clusterIndex }) => clusterIndex)).toEqual([2, 1, 0]);
    expect(x + trajectory.offsetX).toBeCloseTo(first.dice[2].x);
    expect([trajectory.spin, sorted.motion.isRoll]).toEqual([0, false]);
  });

  test('keeps the scene for equal input, and the motion across a resize', () => {
    const first = createScene(createDice(3));
    expect(createScene(createDice(3), {}, first)).toBe(first);
    expect(createScene(createDice(3), { size: TRAY_SIZES[0] }, first).motion).toBe(first.motion);
  });
});

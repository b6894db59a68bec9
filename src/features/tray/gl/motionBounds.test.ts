import { getDieShape } from '@/core/geometry';
import { SeededRandomSource } from '@test/randomSources';

import { QUICK_DICE, updateScene, type SceneInput } from '../logic/scene';
import { samplePose } from '../logic/trajectory';
import { computeDrawnCircle, computeMotionBounds } from './motionBounds';

const FRAME_COUNT = 48;
const FLICKS = [null, ...Array.from({ length: 12 }, (_, index) => ({ heading: index / 2 }))];

/** Returns the least distance, over every frame, from a die's circumcircle to each bound. */
function measureClearances(input: SceneInput, random: SeededRandomSource): number[] {
  const { dice } = updateScene(null, input, random);
  const { top, bottom } = computeMotionBounds(dice);
  const clearances = [Infinity, Infinity];
  for (const die of dice) {
    const { circumradius, bevelWidth } = getDieShape(die.view);
    for (let frame = 0; frame <= FRAME_COUNT; frame++) {
      const pose = samplePose(die.trajectory, frame / FRAME_COUNT);
      const { y, radius } = computeDrawnCircle(die, pose);
      const extent = radius * (circumradius + bevelWidth);
      clearances[0] = Math.min(clearances[0], y - extent - top);
      clearances[1] = Math.min(clearances[1], bottom - y - extent);
    }
  }
  return clearances;
}

test.each([
  [1, { width: 302, height: 150 }],
  [1, { width: 850, height: 900 }],
  [4, { width: 372, height: 337 }],
])('the bounds of %i dice in %j contain every frame of a throw', (count, size) => {
  const random = new SeededRandomSource(3);
  const clearances = QUICK_DICE.flatMap((view) => {
    const dice = Array.from({ length: count }, (_, index) => ({ ...view, key: `${index}` }));
    const input = { dice, rollId: 'a', size, totalWidth: 0, motionLevel: 'full' } as const;
    return FLICKS.flatMap((flick) => measureClearances({ ...input, flick }, random));
  });
  expect(Math.min(...clearances)).toBeGreaterThan(0);
  expect(Math.max(...clearances)).toBeLessThan(size.width / 4);
});

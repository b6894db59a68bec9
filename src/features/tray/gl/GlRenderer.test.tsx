import { render } from '@testing-library/react-native';
import type { ExpoWebGLRenderingContext } from 'expo-gl';

import { DICE_SETS } from '@/theme';
import { fakeGlContexts, GLView } from '@test/fakeExpoGl';
import { SeededRandomSource } from '@test/randomSources';

import { QUICK_DICE, updateScene } from '../logic/scene';
import { GlRenderer } from './GlRenderer';

// A first tick precedes the motion's start when its display frame began during the tap's task.
test.each([0.01, -0.01])('each display frame is drawn once after a first tick at %d', (time) => {
  const handleContext = jest.fn<undefined, [ExpoWebGLRenderingContext]>();
  render(<GLView onContextCreate={handleContext} />);
  const context = fakeGlContexts[fakeGlContexts.length - 1];
  const renderer = new GlRenderer(handleContext.mock.calls[0][0]);
  const size = { width: 370, height: 235 };
  const scene = updateScene(
    null,
    { dice: [QUICK_DICE[2]], rollId: 'a', size, totalWidth: 0, motionLevel: 'full', flick: null },
    new SeededRandomSource(1),
  );
  const origin = { x: 0, y: 0 };
  renderer.showScene({
    scene,
    size,
    origin,
    scheme: 'dark',
    diceSet: DICE_SETS[0],
    isMoving: true,
  });

  const frameCounts = [time, time + 0.02, time + 0.04].map((tickTime) => {
    renderer.advanceClock(tickTime);
    return context.frameCount;
  });
  expect(frameCounts).toEqual([1, 2, 3]);
});

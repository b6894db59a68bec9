import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Scene } from '../logic/scene';

/**
 * Runs the scene's motion. The clock only advances, by 1 per motion, so a new scene reads as
 * progress 0 even before the UI thread has started its animation.
 */
export function useMotionClock(
  scene: Scene,
  isRolling: boolean,
  onAnimationEnd: (rollId: string) => void,
) {
  const { startTime, durationMs, isRoll } = scene.motion;
  const { rollId } = scene.input;
  const [endedStartTime, setEndedStartTime] = useState<number | null>(null);
  const isMoving =
    (rollId !== null && isRolling) || (!isRoll && durationMs > 0 && endedStartTime !== startTime);
  const clock = useSharedValue(0);

  const startMotion = useEffectEvent(() => {
    const endMotion = () => {
      if (!isRoll) setEndedStartTime(startTime);
      if (rollId !== null && isRolling) onAnimationEnd(rollId);
    };
    // Under reduce-motion the scene is already a short turn in place, which must not be skipped.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    clock.set(startTime);
    clock.set(
      withTiming(startTime + 1, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(endMotion);
      }),
    );
  });

  useLayoutEffect(() => {
    if (isMoving) startMotion();
    else clock.set(startTime + 1);
  }, [clock, isMoving, startTime]);

  return { clock, isMoving };
}

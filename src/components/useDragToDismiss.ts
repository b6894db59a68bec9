import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme';

import type { PanViewProps } from './gestures';

const DISMISS_DISTANCE = 96;
/** The release velocity counts as the distance that it covers in this time. */
const PROJECTION_SECONDS = 0.1;

/** Returns the props of a `PanView`, and the style of the view that follows its drag. */
export function useDragToDismiss(direction: 'down' | 'left', onDismiss: () => void) {
  const isHorizontal = direction === 'left';
  const offset = useSharedValue(0);
  const projectVector = (x: number, y: number) => (isHorizontal ? -x : y);
  const panProps: PanViewProps = {
    gestureTestId: `drag-${direction}`,
    minDistance: 8,
    isHorizontal,
    onUpdate: ({ translationX, translationY }) =>
      offset.set(Math.max(0, projectVector(translationX, translationY))),
    onEnd: ({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
      offset.set(withTiming(0, { duration: DURATIONS_MS.medium }));
      const distance =
        projectVector(translationX, translationY) +
        projectVector(velocityX, velocityY) * PROJECTION_SECONDS;
      if (isCompleted && distance > DISMISS_DISTANCE) onDismiss();
    },
  };
  const dragStyle = useAnimatedStyle(() => ({
    transform: [isHorizontal ? { translateX: -offset.get() } : { translateY: offset.get() }],
  }));
  return { panProps, dragStyle };
}

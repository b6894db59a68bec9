import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme';

import type { PanViewProps } from './gestures';

const CLOSE_DISTANCE = 96;
/** The release velocity counts as the distance that it covers in this time. */
const PROJECTION_SECONDS = 0.1;

/** Returns the pan props of a sheet's header, and the style that makes the sheet follow it. */
export function useDragToClose(onClose: () => void) {
  const offsetY = useSharedValue(0);
  const panProps: PanViewProps = {
    gestureTestId: 'sheet-drag',
    minDistance: 8,
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onEnd: ({ translationY, velocityY }, isCompleted) => {
      offsetY.set(withTiming(0, { duration: DURATIONS_MS.medium }));
      if (isCompleted && translationY + velocityY * PROJECTION_SECONDS > CLOSE_DISTANCE) onClose();
    },
  };
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { panProps, dragStyle };
}

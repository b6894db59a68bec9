import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, useTheme } from '@/theme';

export interface EnterTransitionProps extends ViewProps {
  /** The initial vertical offset in points. Ignored under reduce-motion. */
  offsetY?: number;
  /** Keeps the children transparent, and starts the transition once false. */
  isPaused?: boolean;
}

/** Fades and slides its children in once, on mount. */
export function EnterTransition({ offsetY = 0, isPaused, style, ...props }: EnterTransitionProps) {
  const { isMotionReduced } = useTheme();
  const progress = useSharedValue(0);
  const distance = isMotionReduced ? 0 : offsetY;

  useEffect(() => {
    if (isPaused) return;
    progress.set(
      withTiming(1, {
        duration: isMotionReduced ? DURATIONS_MS.short : DURATIONS_MS.medium,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, isMotionReduced, isPaused]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}

import { StyleSheet, View } from 'react-native';

import { DURATIONS_MS, useTheme } from '@/theme';

import type * as native from './EnterTransition';

/** A CSS animation runs on the compositor, so it adds no work to the task that opens a sheet. */
function WebEnterTransition({
  offsetY = 0,
  isPaused,
  style,
  ...props
}: native.EnterTransitionProps) {
  const { isMotionReduced } = useTheme();
  const motionStyle: object = {
    '--enter-offset': `${isMotionReduced ? 0 : offsetY}px`,
    animationDuration: `${isMotionReduced ? DURATIONS_MS.short : DURATIONS_MS.medium}ms`,
    animationPlayState: isPaused ? 'paused' : 'running',
  };
  return <View style={[style, styles.animation, motionStyle]} {...props} />;
}

export const EnterTransition = WebEnterTransition satisfies typeof native.EnterTransition;

const ANIMATION_STYLE: object = {
  animationKeyframes: [{ from: { opacity: 0, transform: 'translateY(var(--enter-offset))' } }],
  animationTimingFunction: 'cubic-bezier(0.33, 1, 0.68, 1)',
};
const styles = StyleSheet.create({ animation: ANIMATION_STYLE });

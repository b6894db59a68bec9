import { useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Circle, Defs, Path, RadialGradient, Stop, Svg } from '@/components/svg';
import { PRIMARY_GRADIENT, useTheme } from '@/theme';

import type { SceneDie } from '../logic/scene';

const DURATION_MS = 900;
/** In die radii. */
const ACCENT_RADIUS = 1.75;
const RAY_COUNT = 18;

/** Rays of alternating length in a circle of radius 100. */
const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const formatPoint = (step: number, distance: number) => {
    const angle = (2 * Math.PI * (index + step)) / RAY_COUNT;
    return `${(Math.cos(angle) * distance).toFixed(1)} ${(Math.sin(angle) * distance).toFixed(1)}`;
  };
  const tip = formatPoint(0, index % 2 === 0 ? 100 : 80);
  return `M${formatPoint(-0.22, 40)}L${tip}L${formatPoint(0.22, 40)}Z`;
}).join('');

/** Plays once behind a die: gold rays spread for a critical, and a red ring closes for a fumble. */
export function DieAccent({ die }: { die: SceneDie }) {
  const { colors, isMotionReduced } = useTheme();
  const isCritical = die.view.accent === 'critical';
  const color = isCritical ? PRIMARY_GRADIENT[1] : colors.danger;
  // On the web, gradient ids are shared by the whole document.
  const gradientId = isCritical ? 'critical-glow' : 'fumble-glow';
  const radius = die.radius * ACCENT_RADIUS;
  const progress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    progress.set(
      withTiming(1, { duration: DURATION_MS, easing, reduceMotion: ReduceMotion.Never }),
    );
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const travel = isMotionReduced ? 0.6 : progress.get();
    return {
      opacity: interpolate(progress.get(), [0, 0.2, 0.75, 1], [0, 1, 0.9, 0]),
      transform: [
        { scale: interpolate(travel, [0, 1], isCritical ? [0.55, 1.1] : [1.15, 0.75]) },
        { rotate: `${travel * 0.3}rad` },
      ],
    };
  });

  return (
    <Animated.View
      testID="die-accent"
      aria-hidden
      style={[styles.accent, { left: die.x - radius, top: die.y - radius }, animatedStyle]}
    >
      <Svg width={2 * radius} height={2 * radius} viewBox="-100 -100 200 200">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.35} stopColor={color} stopOpacity={0.7} />
            <Stop offset={0.7} stopColor={color} stopOpacity={0.18} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={100} fill={`url(#${gradientId})`} />
        {isCritical ? (
          <Path d={RAYS_PATH} fill={color} />
        ) : (
          <Circle r={72} fill="none" stroke={color} strokeWidth={2.5} strokeDasharray="26 11.7" />
        )}
      </Svg>
    </Animated.View>
  );
}

/** Without its own compositor layer, the page under the accent is rasterized in every frame. */
const WEB_LAYER_STYLE: object = { willChange: 'transform, opacity' };
const styles = StyleSheet.create({
  accent: {
    position: 'absolute',
    pointerEvents: 'none',
    ...Platform.select({ web: WEB_LAYER_STYLE }),
  },
});

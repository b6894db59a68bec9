import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DieGlyph } from '@/features/dice';
import { useTheme } from '@/theme';

import { getTumblingFace, type SceneDie } from '../logic/scene';
import { LIFT_PER_HEIGHT, samplePose } from '../logic/trajectory';
import type { RendererProps } from '../types';

interface SvgDieProps extends Pick<RendererProps, 'clock' | 'isMoving'> {
  die: SceneDie;
  startTime: number;
}

function SvgDie({ die, startTime, clock, isMoving }: SvgDieProps) {
  const { colors } = useTheme();
  const { view, x, y, radius, angle, trajectory } = die;

  const animatedStyle = useAnimatedStyle(() => {
    const pose = samplePose(trajectory, isMoving ? clock.get() - startTime : 1);
    // A flat drawing rolls like a wheel, and a slight squash suggests its faces turning.
    const wheelAngle = pose.spin * (Math.cos(trajectory.heading) < 0 ? 1 : -1);
    return {
      opacity: pose.opacity,
      transform: [
        { translateX: pose.offsetX },
        { translateY: pose.offsetY - pose.height * LIFT_PER_HEIGHT * radius },
        { rotate: `${angle + wheelAngle}rad` },
        { scaleX: pose.scale * (1 - 0.12 * Math.sin(pose.spin) ** 2) },
        { scaleY: pose.scale },
      ],
    };
  });
  // A blurred shadow would be rasterized again at every angle.
  const isTumbling = isMoving && trajectory.dropHeight > 0;
  const boxShadow = `${radius * 0.08}px ${radius * 0.16}px ${radius * 0.4}px ${radius * 0.5}px ${colors.shadow}`;

  return (
    <Animated.View style={[styles.die, { left: x - radius, top: y - radius }, animatedStyle]}>
      {!isTumbling && <View style={[styles.shadow, { borderRadius: radius, boxShadow }]} />}
      <View>
        <DieGlyph die={isMoving ? getTumblingFace(die) : view} size={2 * radius} />
      </View>
    </Animated.View>
  );
}

/** The vector renderer: shown until the 3D renderer is ready, and whenever it is off or broken. */
export function SvgDice({ scene, origin, clock, isMoving }: RendererProps) {
  return (
    <View testID="svg-dice" style={[StyleSheet.absoluteFill, { left: origin.x, top: origin.y }]}>
      {scene.dice.map((die) => (
        <SvgDie
          key={die.view.key}
          die={die}
          startTime={scene.motion.startTime}
          clock={clock}
          isMoving={isMoving}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  die: { position: 'absolute' },
  shadow: { position: 'absolute', left: '38%', top: '38%', width: '24%', height: '24%' },
});

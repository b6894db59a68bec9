import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { PanView, Touchable, type PanMotion } from '@/components';
import { RADII } from '@/theme';

/** Shared with the large quick dice, so that a second tap on one rolls it again. */
export const ROLL_CONTROL_ID = 'roll';
const MIN_FLICK_DISTANCE = 16;

interface RollTargetProps {
  label: string;
  onTap: () => void;
  /** `heading` is the flick's direction in radians, clockwise from the x axis. */
  onFlick: (heading: number) => void;
}

export function RollTarget({ label, onTap, onFlick }: RollTargetProps) {
  const isFlicking = useSharedValue(false);

  const endFlick = (
    { translationX, translationY, velocityX, velocityY }: PanMotion,
    isCompleted: boolean,
  ) => {
    // The translation decides when the finger stops before it lifts.
    if (isCompleted) onFlick(Math.atan2(translationY + velocityY, translationX + velocityX));
    // A browser dispatches a click directly after the mouse is released.
    setTimeout(() => isFlicking.set(false));
  };

  return (
    <PanView
      gestureTestId="tray-flick"
      minDistance={MIN_FLICK_DISTANCE}
      onUpdate={() => isFlicking.set(true)}
      onEnd={endFlick}
      style={styles.area}
    >
      <Touchable
        aria-label={label}
        controlId={ROLL_CONTROL_ID}
        style={styles.target}
        onPress={() => {
          if (!isFlicking.get()) onTap();
        }}
      />
    </PanView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  target: { flex: 1, borderRadius: RADII.small, outlineOffset: -3 },
});

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** In points, and points per second. `x` is the distance from the view's left edge. */
export type PanMotion = Record<'x' | `${'translation' | 'velocity'}${'X' | 'Y'}`, number>;

export interface PanViewProps extends ViewProps {
  gestureTestId: string;
  /** The distance after which a touch becomes a pan. */
  minDistance: number;
  /** Leaves a vertical drag to the enclosing scroll view. */
  isHorizontal?: boolean;
  onUpdate: (motion: PanMotion) => void;
  /** `isCompleted` is false if the system cancelled the pan. */
  onEnd?: (motion: PanMotion, isCompleted: boolean) => void;
  onTap?: (position: Pick<PanMotion, 'x'>) => void;
}

/** The distance after which a touch is no tap, and, if vertical, no horizontal pan. */
const TOUCH_SLOP = 12;

export function GestureRoot({ children }: { children: ReactNode }) {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

export function PanView({
  gestureTestId,
  minDistance,
  isHorizontal,
  onUpdate,
  onEnd = () => undefined,
  onTap,
  ...props
}: PanViewProps) {
  const unconstrainedPan = Gesture.Pan()
    .withTestId(gestureTestId)
    .runOnJS(true)
    .onStart(onUpdate)
    .onUpdate(onUpdate)
    .onEnd(onEnd);
  const pan = isHorizontal
    ? unconstrainedPan
        .activeOffsetX([-minDistance, minDistance])
        .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    : unconstrainedPan.minDistance(minDistance);
  const gesture = onTap
    ? Gesture.Race(pan, Gesture.Tap().maxDistance(TOUCH_SLOP).runOnJS(true).onStart(onTap))
    : pan;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}

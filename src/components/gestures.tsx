import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** In points, and points per second. */
export type PanMotion = Record<`${'translation' | 'velocity'}${'X' | 'Y'}`, number>;

export interface PanViewProps extends Pick<ViewProps, 'children' | 'style'> {
  gestureTestId: string;
  /** The distance after which a touch becomes a pan. */
  minDistance: number;
  onUpdate: (motion: PanMotion) => void;
  /** `isCompleted` is false if the system cancelled the pan. */
  onEnd: (motion: PanMotion, isCompleted: boolean) => void;
}

export function GestureRoot({ children }: { children: ReactNode }) {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

export function PanView({ gestureTestId, minDistance, onUpdate, onEnd, ...props }: PanViewProps) {
  const gesture = Gesture.Pan()
    .withTestId(gestureTestId)
    .runOnJS(true)
    .minDistance(minDistance)
    .onStart(onUpdate)
    .onUpdate(onUpdate)
    .onEnd(onEnd);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}

/**
 * Pointer events. In a browser, the first use of gesture-handler takes as long as a whole roll, and
 * its `require` of reanimated keeps all of that library in the start-up bundle.
 */
import { useRef, type PointerEvent as ReactPointerEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type * as native from './gestures';

/** The velocity is the mean over the events of this last period. */
const VELOCITY_WINDOW_MS = 100;

function computeMotion(events: readonly PointerEvent[], viewLeft: number): native.PanMotion {
  const [first] = events;
  const last = events[events.length - 1];
  const recent =
    events.find((event) => last.timeStamp - event.timeStamp <= VELOCITY_WINDOW_MS) ?? last;
  const seconds = Math.max(last.timeStamp - recent.timeStamp, 1) / 1000;
  return {
    x: last.clientX - viewLeft,
    translationX: last.clientX - first.clientX,
    translationY: last.clientY - first.clientY,
    velocityX: (last.clientX - recent.clientX) / seconds,
    velocityY: (last.clientY - recent.clientY) / seconds,
  };
}

/** A mostly vertical drag is no horizontal pan: it is the start of a scroll. */
function computePanDistance(motion: native.PanMotion, isHorizontal = false): number {
  const [x, y] = [motion.translationX, motion.translationY].map(Math.abs);
  if (!isHorizontal) return Math.hypot(x, y);
  return x > y ? x : 0;
}

function WebPanView({
  minDistance,
  isHorizontal,
  onUpdate,
  onEnd,
  onTap,
  style,
  ...props
}: native.PanViewProps) {
  const listeners = useRef<AbortController>(null);

  const trackPointer = ({ nativeEvent: downEvent, currentTarget }: ReactPointerEvent) => {
    if (!downEvent.isPrimary || downEvent.button !== 0) return;
    listeners.current?.abort();
    const controller = new AbortController();
    listeners.current = controller;
    const events = [downEvent];
    const viewLeft = currentTarget.getBoundingClientRect().left;
    let isActive = false;

    const handleEvent = (event: PointerEvent) => {
      if (!currentTarget.isConnected) {
        controller.abort();
        return;
      }
      if (event.pointerId !== downEvent.pointerId) return;
      if (event.type !== 'pointercancel') events.push(event);
      const motion = computeMotion(events, viewLeft);
      if (event.type === 'pointermove') {
        if (!isActive && computePanDistance(motion, isHorizontal) >= minDistance) {
          isActive = true;
          // A button that moves with the mouse would otherwise be clicked on release.
          currentTarget.setPointerCapture(event.pointerId);
        }
        if (isActive) onUpdate(motion);
      } else {
        controller.abort();
        const isCompleted = event.type === 'pointerup';
        if (isActive) onEnd?.(motion, isCompleted);
        else if (isCompleted) onTap?.(motion);
      }
    };
    for (const type of ['pointermove', 'pointerup', 'pointercancel'] as const) {
      addEventListener(type, handleEvent, { signal: controller.signal });
    }
  };

  const pointerProps: object = { onPointerDown: trackPointer };
  return (
    <View
      {...pointerProps}
      style={[styles.pan, isHorizontal && styles.horizontalPan, style]}
      {...props}
    />
  );
}

export const PanView = WebPanView satisfies typeof native.PanView;

export const GestureRoot = (({ children }) => (
  <View style={styles.root}>{children}</View>
)) satisfies typeof native.GestureRoot;

const PAN_STYLE: object = { touchAction: 'none', userSelect: 'none' };
const HORIZONTAL_PAN_STYLE: object = { touchAction: 'pan-y' };
const styles = StyleSheet.create({
  root: { flex: 1 },
  pan: PAN_STYLE,
  horizontalPan: HORIZONTAL_PAN_STYLE,
});

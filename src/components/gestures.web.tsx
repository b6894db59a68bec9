/** Pointer events, because the first use of gesture-handler takes as long as a whole roll. */
import { useRef, type PointerEvent as ReactPointerEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type * as native from './gestures';

/** The velocity is the mean over the events of this last period. */
const VELOCITY_WINDOW_MS = 100;

function computeMotion(events: readonly PointerEvent[]): native.PanMotion {
  const [first] = events;
  const last = events[events.length - 1];
  const recent =
    events.find((event) => last.timeStamp - event.timeStamp <= VELOCITY_WINDOW_MS) ?? last;
  const seconds = Math.max(last.timeStamp - recent.timeStamp, 1) / 1000;
  return {
    translationX: last.clientX - first.clientX,
    translationY: last.clientY - first.clientY,
    velocityX: (last.clientX - recent.clientX) / seconds,
    velocityY: (last.clientY - recent.clientY) / seconds,
  };
}

function WebPanView({ minDistance, onUpdate, onEnd, style, children }: native.PanViewProps) {
  const listeners = useRef<AbortController>(null);

  const trackPointer = ({ nativeEvent: downEvent, currentTarget }: ReactPointerEvent) => {
    if (!downEvent.isPrimary || downEvent.button !== 0) return;
    listeners.current?.abort();
    const controller = new AbortController();
    listeners.current = controller;
    const events = [downEvent];
    let isActive = false;

    const handleEvent = (event: PointerEvent) => {
      if (event.pointerId !== downEvent.pointerId) return;
      if (event.type !== 'pointercancel') events.push(event);
      const motion = computeMotion(events);
      if (event.type === 'pointermove') {
        if (Math.hypot(motion.translationX, motion.translationY) >= minDistance) isActive = true;
        if (isActive) onUpdate(motion);
      } else {
        controller.abort();
        if (isActive && currentTarget.isConnected) onEnd(motion, event.type === 'pointerup');
      }
    };
    for (const type of ['pointermove', 'pointerup', 'pointercancel'] as const) {
      addEventListener(type, handleEvent, { signal: controller.signal });
    }
  };

  const pointerProps: object = { onPointerDown: trackPointer };
  return (
    <View {...pointerProps} style={[PAN_STYLE, style]}>
      {children}
    </View>
  );
}

export const PanView = WebPanView satisfies typeof native.PanView;

export const GestureRoot = (({ children }) => (
  <View style={styles.root}>{children}</View>
)) satisfies typeof native.GestureRoot;

const PAN_STYLE: object = { touchAction: 'none', userSelect: 'none' };
const styles = StyleSheet.create({ root: { flex: 1 } });

import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

type ViewRef = RefObject<View | null>;

/** VoiceOver ignores a view that the closing overlay still covers. */
const FOCUS_DELAY_MS = 100;

/** The controls that have been activated, most recent last. An unmounted one holds null. */
let openerRefs: ViewRef[] = [];

/** A control passes `viewRef` to its view, and calls `markAsOpener` when it is activated. */
export function useOpenerTracking(): { viewRef?: ViewRef; markAsOpener?: () => void } {
  const viewRef = useRef<View>(null);
  return { viewRef, markAsOpener: () => appendOpener(viewRef) };
}

function appendOpener(viewRef: ViewRef): void {
  openerRefs = [...openerRefs.filter((ref) => ref.current && ref !== viewRef), viewRef];
}

function focusLatestOpener(): void {
  const opener = openerRefs.findLast((ref) => ref.current)?.current;
  if (opener) AccessibilityInfo.sendAccessibilityEvent(opener, 'focus');
}

/** On unmount, returns the focus to the control that opened the calling sheet or screen. */
export function useFocusReturn(isEnabled: boolean): void {
  useEffect(
    () => () => {
      if (isEnabled) setTimeout(focusLatestOpener, FOCUS_DELAY_MS);
    },
    [isEnabled],
  );
}

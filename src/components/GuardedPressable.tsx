import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useOpenerTracking } from './focus/useFocusReturn';
import { useTapGuard } from './tapGuard/useTapGuard';

export interface GuardedPressableProps extends PressableProps {
  /** Makes several views with one action count as one control, so rapid taps across them pass. */
  controlId?: string;
}

/** An unstyled `Pressable` that ignores the second tap of a double tap meant for another control. */
export function GuardedPressable({
  controlId,
  onPress,
  onLongPress,
  onAccessibilityAction,
  ...props
}: GuardedPressableProps) {
  const { viewProps, isIgnored, acceptPress } = useTapGuard(controlId);
  const { viewRef, markAsOpener } = useOpenerTracking();
  // `Pressable` is memoized, so a new `onPress` alone renders no view.
  const handlePress = useLatestCallback((event: GestureResponderEvent) => {
    if (!acceptPress(event)) return;
    markAsOpener?.();
    onPress?.(event);
  });
  return (
    <Pressable
      ref={viewRef}
      {...viewProps}
      {...props}
      onPress={handlePress}
      onLongPress={
        onLongPress &&
        ((event) => {
          if (isIgnored(event)) return;
          markAsOpener?.();
          onLongPress(event);
        })
      }
      onAccessibilityAction={(event) => {
        markAsOpener?.();
        onAccessibilityAction?.(event);
      }}
    />
  );
}

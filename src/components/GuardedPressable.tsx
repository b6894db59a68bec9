import { Pressable, type PressableProps } from 'react-native';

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
  return (
    <Pressable
      ref={viewRef}
      {...viewProps}
      {...props}
      onPress={(event) => {
        if (!acceptPress(event)) return;
        markAsOpener?.();
        onPress?.(event);
      }}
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

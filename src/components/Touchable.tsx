import { useRef } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_SCALE } from '@/theme';

import { GuardedPressable, type GuardedPressableProps } from './GuardedPressable';
import { createShiftEnterProps, SELECTION_KEY_PROPS } from './webEventProps';

interface LongPressAction {
  label: string;
  run: () => void;
}

export interface TouchableProps extends Omit<GuardedPressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A long press, also offered as a screen reader's custom action and as Shift+Enter. */
  longPressAction?: LongPressAction;
}

function useLongPressProps(action: LongPressAction | undefined): PressableProps | undefined {
  const hasFired = useRef(false);
  if (!action) return undefined;
  return {
    ...createShiftEnterProps(action.run),
    accessibilityActions: [{ name: 'longPressAction', label: action.label }],
    onAccessibilityAction: action.run,
    onLongPress: () => {
      hasFired.current = true;
      action.run();
    },
    // A browser would send the release as a click to whichever control is now under the finger.
    onTouchEnd: (event) => {
      if (hasFired.current && event.cancelable) event.preventDefault();
      hasFired.current = false;
    },
  };
}

/** The base of every control: it carries the role, the minimum size and the press feedback. */
export function Touchable({
  style,
  longPressAction,
  role = 'button',
  disabled,
  ...props
}: TouchableProps) {
  const longPressProps = useLongPressProps(longPressAction);
  return (
    <GuardedPressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
      {...(role !== 'button' && SELECTION_KEY_PROPS)}
      {...longPressProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, userSelect: 'none' },
  pressed: { opacity: 0.78, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: DISABLED_OPACITY },
});

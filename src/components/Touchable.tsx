import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_SCALE } from '@/theme';

import { createShiftEnterProps, SPACE_KEY_PROPS } from './webEventProps';

interface LongPressAction {
  label: string;
  run: () => void;
}

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A long press, also offered as a screen reader's custom action and as Shift+Enter. */
  longPressAction?: LongPressAction;
}

function createLongPressProps({ label, run }: LongPressAction): PressableProps {
  return {
    ...createShiftEnterProps(run),
    onLongPress: run,
    accessibilityActions: [{ name: 'longPressAction', label }],
    onAccessibilityAction: run,
  };
}

/** The base of every control: it carries the role, the minimum size and the press feedback. */
export function Touchable({ style, longPressAction, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
      {...(role !== 'button' && SPACE_KEY_PROPS)}
      {...(longPressAction && createLongPressProps(longPressAction))}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, userSelect: 'none' },
  pressed: { opacity: 0.78, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: DISABLED_OPACITY },
});

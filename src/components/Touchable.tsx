import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_SCALE } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Looks disabled but still receives presses, so that it can explain the refusal. */
  isBlocked?: boolean;
}

/** The base of every control: it carries the role, the minimum size and the press feedback. */
export function Touchable({ style, isBlocked, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        (props.disabled === true || isBlocked) && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, userSelect: 'none' },
  pressed: { opacity: 0.78, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: DISABLED_OPACITY },
});

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_SCALE } from '@/theme';

import { SPACE_KEY_PROPS } from './webEventProps';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Looks disabled but still receives presses, so that it can explain the refusal. */
  isBlocked?: boolean;
  /** A long press, also offered to screen readers as a custom action. */
  longPressAction?: { label: string; run: () => void };
}

/** The base of every control: it carries the role, the minimum size and the press feedback. */
export function Touchable({
  style,
  isBlocked,
  longPressAction,
  role = 'button',
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && SPACE_KEY_PROPS)}
      {...(longPressAction && {
        onLongPress: longPressAction.run,
        accessibilityActions: [{ name: 'longPressAction', label: longPressAction.label }],
        onAccessibilityAction: longPressAction.run,
      })}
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

import { StyleSheet } from 'react-native';

import { RADII, type ColorRole } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useSurfaceStyle } from './useSurfaceStyle';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'neutral' | 'accent';
  color?: ColorRole;
}

export function IconButton({
  icon,
  label,
  variant = 'neutral',
  color,
  style,
  ...props
}: IconButtonProps) {
  const isAccent = variant === 'accent';
  const surfaceStyle = useSurfaceStyle(isAccent ? 'surfaceSelected' : 'surfaceRaised');
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant !== 'plain' && surfaceStyle, style]}
      {...props}
    >
      <Icon name={icon} color={color ?? (isAccent ? 'accent' : 'textSecondary')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});

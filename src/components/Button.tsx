import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { PRIMARY_GRADIENT, RADII, useTheme, type ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useSurfaceStyle } from './useSurfaceStyle';

const LABEL_COLORS = {
  primary: 'textOnGradient',
  accent: 'accent',
  neutral: 'textPrimary',
  danger: 'danger',
} as const satisfies Record<string, ColorRole>;

const STACKED_LABEL_PROPS = { variant: 'small', maxFontSizeMultiplier: 1.5 } as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  /** Puts the icon above a small label, for narrow bars. */
  isStacked?: boolean;
  labelStyle?: StyleProp<TextStyle>;
}

export function Button({
  label,
  icon,
  variant = 'neutral',
  isStacked,
  style,
  labelStyle,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle(variant === 'accent' ? 'surfaceSelected' : 'surfaceRaised');
  const isPrimary = variant === 'primary';
  const variantStyle = isPrimary ? { boxShadow: `0 2px 16px ${colors.glow}` } : surfaceStyle;
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isStacked && styles.stacked, variantStyle, style]}
      {...props}
    >
      {isPrimary && (
        <LinearGradient
          colors={PRIMARY_GRADIENT}
          start={[0, 0]}
          end={[1, 1]}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={isPrimary ? 'strong' : 'button'}
        {...(isStacked && STACKED_LABEL_PROPS)}
        color={color}
        style={[styles.label, labelStyle]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  stacked: {
    flexDirection: 'column',
    gap: 0,
    minWidth: 48,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.small,
  },
  gradient: { borderRadius: RADII.pill },
  label: { flexShrink: 1, textAlign: 'center' },
});

import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES, useTheme, type ColorRole, type TextVariant } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export const MAX_FONT_SCALE = 2;

/** Display sizes are already large, so they follow the system text size less than body text. */
const DISPLAY_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  total: 1,
  totalCompact: 1,
  title: 1.25,
  heading: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

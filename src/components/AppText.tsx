import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, useTheme, type ColorRole, type TextVariant } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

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
  const { textColorStyles } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[styles.text, TEXT_STYLES[variant], textColorStyles[color], style]}
      {...props}
    />
  );
}

// On the web, a long word would otherwise overflow a parent that does not stretch its children.
const styles = StyleSheet.create({ text: { maxWidth: '100%' } });

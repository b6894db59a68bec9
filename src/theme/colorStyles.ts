import { StyleSheet, type TextStyle } from 'react-native';

import type { ColorRole, ThemeColors } from './colors';

/** The styles that most elements use. In a browser each is a CSS class, which costs less than an inline style. */
export function createColorStyles(colors: ThemeColors) {
  const createSurfaceStyle = (backgroundColor: string, borderColor = colors.border) => ({
    backgroundColor,
    borderColor,
    borderWidth: 1,
  });
  const textEntries = Object.entries(colors).map(([role, color]) => [role, { color }]);
  return {
    textColorStyles: StyleSheet.create(
      Object.fromEntries(textEntries) as Record<ColorRole, TextStyle>,
    ),
    surfaceStyles: StyleSheet.create({
      surface: createSurfaceStyle(colors.surface),
      surfaceRaised: createSurfaceStyle(colors.surfaceRaised),
      surfaceSelected: createSurfaceStyle(colors.surfaceSelected, colors.borderAccent),
    }),
  };
}

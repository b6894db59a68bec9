import { THEME_COLORS, type ColorScheme, type ThemeColors } from './colors';

/** The values are opaque: use one as a whole colour, and derive no other colour from it. */
export function getThemeColors(scheme: ColorScheme): ThemeColors {
  return THEME_COLORS[scheme];
}

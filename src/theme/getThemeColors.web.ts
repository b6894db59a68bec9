import { THEME_COLORS, type ThemeColors } from './colors';
import type * as native from './getThemeColors';

/** `applySystemAppearance` sets these custom properties, so a theme change renders no control. */
const VARIABLE_COLORS = Object.fromEntries(
  Object.keys(THEME_COLORS.dark).map((role) => [role, `var(--${role})`]),
) as ThemeColors;

export const getThemeColors = (() => VARIABLE_COLORS) satisfies typeof native.getThemeColors;

import { createContext, use } from 'react';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from './colors';

export interface Theme {
  colors: ThemeColors;
  /** The system's reduce-motion setting. */
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: THEME_COLORS.dark,
  isMotionReduced: false,
});

/** Apart from `ThemeContext`, whose value in a browser is the same for both schemes. */
export const SchemeContext = createContext<ColorScheme>('dark');

export function useThemeScheme(): ColorScheme {
  return use(SchemeContext);
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

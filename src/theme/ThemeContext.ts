import { createContext, use } from 'react';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** The system's reduce-motion setting. */
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colors: THEME_COLORS.dark,
  isMotionReduced: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

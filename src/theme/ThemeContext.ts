import { createContext, use } from 'react';

import type { ColorScheme, ThemeColors } from './colors';
import type { createColorStyles } from './colorStyles';

export interface Theme extends ReturnType<typeof createColorStyles> {
  colors: ThemeColors;
  /** The system's reduce-motion setting. */
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

/** Apart from `ThemeContext`, whose value in a browser is the same for both schemes. */
export const SchemeContext = createContext<ColorScheme>('dark');

export function useThemeScheme(): ColorScheme {
  return use(SchemeContext);
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires an enclosing ThemeProvider');
  return theme;
}

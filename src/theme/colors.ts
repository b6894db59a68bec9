export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#080A14',
  surface: '#11141F',
  /** The transparent end of a gradient from `surface`. */
  surfaceClear: '#11141F00',
  surfaceRaised: '#1B1F2E',
  surfaceSelected: '#2B2719',
  textPrimary: '#F6F2E7',
  textSecondary: '#A9ADBF',
  accent: '#E9C46F',
  success: '#7FD6A0',
  danger: '#F5849F',
  /** Text on an `accent` or `danger` fill. */
  textInverse: '#1A1305',
  /** Text on `PRIMARY_GRADIENT`. */
  textOnGradient: '#1A1305',
  border: '#2C3142',
  borderStrong: '#6B7188',
  borderAccent: '#75653A',
  stageCenter: '#222543',
  stageEdge: '#0B0D1A',
  scrim: 'rgba(2, 3, 8, 0.72)',
  glow: 'rgba(233, 196, 111, 0.28)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorRole = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  background: '#F4EEE1',
  surface: '#FFFAEF',
  surfaceClear: '#FFFAEF00',
  surfaceRaised: '#EDE3CD',
  surfaceSelected: '#F3DFAE',
  textPrimary: '#221A10',
  textSecondary: '#5E503B',
  accent: '#7D4E05',
  success: '#14663F',
  danger: '#AD1F42',
  textInverse: '#FFFAEF',
  textOnGradient: '#1A1305',
  border: '#DACDB0',
  borderStrong: '#8A7A5E',
  borderAccent: '#BE9C58',
  stageCenter: '#FCF6E7',
  stageEdge: '#E9DCBE',
  scrim: 'rgba(34, 26, 16, 0.5)',
  glow: 'rgba(190, 138, 40, 0.35)',
  shadow: 'rgba(70, 48, 14, 0.25)',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

export const PRIMARY_GRADIENT = ['#F6DC97', '#D9A441'] as const;

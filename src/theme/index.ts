export * from './colors';
export * from './diceSets';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';
export * from './ThemeProvider';
export * from './useLayoutMode';

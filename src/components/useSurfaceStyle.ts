import { useTheme, type Theme } from '@/theme';

export type SurfaceKind = keyof Theme['surfaceStyles'];

/** Returns the fill and the 1-pt border of a card, a control or a selected control. */
export function useSurfaceStyle(kind: SurfaceKind) {
  return useTheme().surfaceStyles[kind];
}

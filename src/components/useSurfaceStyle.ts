import type { ViewStyle } from 'react-native';

import { useTheme } from '@/theme';

export type SurfaceKind = 'surface' | 'surfaceRaised' | 'surfaceSelected';

/** Returns the fill and the 1-pt border of a card, a control or a selected control. */
export function useSurfaceStyle(kind: SurfaceKind) {
  const { colors } = useTheme();
  return {
    backgroundColor: colors[kind],
    borderColor: kind === 'surfaceSelected' ? colors.borderAccent : colors.border,
    borderWidth: 1,
  } satisfies ViewStyle;
}

import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

import { ThemeContext, useTheme } from '@/theme';

/** A theme change renders the visible screen at once, and a hidden one without blocking input. */
export function ScreenTheme({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);
  return <ThemeContext value={useIsFocused() ? theme : deferredTheme}>{children}</ThemeContext>;
}

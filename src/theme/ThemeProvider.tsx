import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { applySystemAppearance } from './applySystemAppearance';
import type { ColorScheme } from './colors';
import { getThemeColors } from './getThemeColors';
import { SchemeContext, ThemeContext } from './ThemeContext';

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

/** Resolves the app theme and the navigation theme from the user's preference. */
export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const followsSystem = preference === 'system';
  const scheme = followsSystem ? systemScheme : preference;
  const colors = getThemeColors(scheme);
  const isMotionReduced = useIsMotionReduced();

  useLayoutEffect(() => applySystemAppearance(scheme, followsSystem), [scheme, followsSystem]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <ThemeContext value={{ colors, isMotionReduced }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <SchemeContext value={scheme}>{children}</SchemeContext>
      </NavigationContainer>
    </ThemeContext>
  );
}

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { applySystemAppearance } from './applySystemAppearance';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from './colors';
import { createColorStyles } from './colorStyles';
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

/** Takes no scheme: in a browser `colors` is constant, so a theme change renders no navigator. */
function ColorProvider({ colors, children }: { colors: ThemeColors; children: ReactNode }) {
  const isMotionReduced = useIsMotionReduced();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colors === THEME_COLORS.dark,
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
    <ThemeContext value={{ colors, isMotionReduced, ...createColorStyles(colors) }}>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        {children}
      </NavigationContainer>
    </ThemeContext>
  );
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

  useLayoutEffect(() => applySystemAppearance(scheme, followsSystem), [scheme, followsSystem]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ColorProvider colors={getThemeColors(scheme)}>{children}</ColorProvider>
    </SchemeContext>
  );
}

import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import { THEME_COLORS, type ColorScheme } from './colors';

/** Makes the system's own surfaces (keyboard, share sheet, root view) follow the app's theme. */
export function applySystemAppearance(scheme: ColorScheme, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(THEME_COLORS[scheme].background);
  // The style is that of the bar's buttons.
  if (Platform.OS === 'android') NavigationBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
}

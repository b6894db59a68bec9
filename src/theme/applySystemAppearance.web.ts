import type * as native from './applySystemAppearance';
import { THEME_COLORS } from './colors';

export const applySystemAppearance = ((scheme) => {
  const colors = THEME_COLORS[scheme];
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = colors.background;
  for (const [role, color] of Object.entries(colors)) style.setProperty(`--${role}`, color);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.background);
}) satisfies typeof native.applySystemAppearance;

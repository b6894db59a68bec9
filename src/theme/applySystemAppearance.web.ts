import type * as native from './applySystemAppearance';
import { THEME_COLORS } from './colors';

export const applySystemAppearance = ((scheme) => {
  const { background, accent } = THEME_COLORS[scheme];
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = background;
  style.setProperty('--focus-color', accent);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
}) satisfies typeof native.applySystemAppearance;

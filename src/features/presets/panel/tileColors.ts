import type { ColorScheme } from '@/theme';

interface TileColor {
  /** The value of `Preset.color`. */
  id: string;
  name: string;
  /** The border and the swatch, in both themes. */
  hue: string;
  fills: Record<ColorScheme, string>;
}

export const TILE_COLORS: readonly TileColor[] = [
  { id: 'red', name: 'Red', hue: '#D1495F', fills: { dark: '#3A1822', light: '#F9D9D4' } },
  { id: 'orange', name: 'Orange', hue: '#D2722B', fills: { dark: '#3B2213', light: '#FBDCBE' } },
  { id: 'green', name: 'Green', hue: '#3C9A5F', fills: { dark: '#13301F', light: '#D8EBCB' } },
  { id: 'teal', name: 'Teal', hue: '#2396A3', fills: { dark: '#0F2F36', light: '#CFEAE4' } },
  { id: 'blue', name: 'Blue', hue: '#4C7FE0', fills: { dark: '#16264A', light: '#D9E3F6' } },
  { id: 'violet', name: 'Violet', hue: '#8D69E0', fills: { dark: '#291D4A', light: '#E6DBF5' } },
];

export function findTileColor(colorId: string | undefined): TileColor | undefined {
  return TILE_COLORS.find(({ id }) => id === colorId);
}

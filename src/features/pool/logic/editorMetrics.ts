import { MIN_TOUCH_SIZE, type LayoutMode } from '@/theme';

/** The space between adjacent controls. */
export const CONTROL_GAP = 4;
export const MESSAGE_LINE_HEIGHT = 18;

export function getStripHeight(fontScale: number): number {
  return Math.max(MIN_TOUCH_SIZE, 8 + 32 * fontScale);
}

export function getPaletteTileHeight(fontScale: number): number {
  return 34 + 14 * fontScale;
}

/** Returns the height of `PoolEditor` while its modifier row does not wrap. */
export function getPoolEditorHeight({ paletteRowCount, fontScale }: LayoutMode): number {
  const paletteHeight = paletteRowCount * (getPaletteTileHeight(fontScale) + CONTROL_GAP);
  return (
    getStripHeight(fontScale) + MESSAGE_LINE_HEIGHT + paletteHeight + MIN_TOUCH_SIZE * fontScale
  );
}

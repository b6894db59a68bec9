import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE } from './metrics';

const MIN_REGULAR_HEIGHT = 720;
const MIN_REGULAR_SPLIT_HEIGHT = 520;
const MIN_TWO_ROW_SPLIT_HEIGHT = 330;
const MIN_EXPANDED_HEIGHT = 640;
const MIN_TABLET_WIDTH = 700;
const MIN_LANDSCAPE_WIDTH = 540;
const MIN_UNZOOMED_WIDTH = 320;
const MIN_LARGE_FONT_SCALE = 1.2;

export interface LayoutMode {
  /** The stage is beside the controls: phone landscape, tablets and desktops. */
  isSplit: boolean;
  /** The window is too short for the regular control panel. */
  isCompact: boolean;
  /** The split layout has spare height above the control panel. */
  isExpanded: boolean;
  /** The system text size or the page zoom is large enough that fixed rows must wrap or scroll. */
  hasLargeText: boolean;
  /** The system text scale, limited to [1, MAX_FONT_SCALE]. */
  fontScale: number;
  paletteRowCount: 1 | 2;
  /** The width of the column of controls, with its margins. */
  controlsWidth: number;
  /** The space between the parts of the Roll screen. */
  gutter: number;
}

export function useLayoutMode(): LayoutMode {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isSplit = width >= (width > height ? MIN_LANDSCAPE_WIDTH : MIN_TABLET_WIDTH);
  const minHeight = isSplit ? MIN_REGULAR_SPLIT_HEIGHT : MIN_REGULAR_HEIGHT;
  const safeHeight = height - top - bottom;
  const isCompact = safeHeight < minHeight;
  const splitWidth = Math.min(Math.max((width - left - right) / 2, 320), 440);
  const hasLargeText = fontScale >= MIN_LARGE_FONT_SCALE || width < MIN_UNZOOMED_WIDTH;
  return {
    isSplit,
    isCompact,
    isExpanded: isSplit && height >= MIN_EXPANDED_HEIGHT && !hasLargeText,
    paletteRowCount: safeHeight < (isSplit ? MIN_TWO_ROW_SPLIT_HEIGHT : minHeight) ? 1 : 2,
    controlsWidth: isSplit ? splitWidth : width,
    gutter: isCompact ? 4 : 8,
    hasLargeText,
    fontScale: Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
  };
}

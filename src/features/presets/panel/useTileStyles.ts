import { StyleSheet } from 'react-native';

import { RADII, useLayoutMode } from '@/theme';

/** The grid geometry that saved tiles and starter tiles share. */
export function useTileStyles() {
  const { isCompact, hasLargeText, gutter } = useLayoutMode();
  return {
    columnCount: hasLargeText ? 1 : 2,
    gridStyle: { flex: 1, margin: -gutter / 2 },
    cellStyle: { width: hasLargeText ? '100%' : '50%', padding: gutter / 2 } as const,
    tileStyle: [styles.tile, isCompact && styles.compactTile],
  };
}

const styles = StyleSheet.create({
  // The heights leave part of the next row visible, as the cue that the grid scrolls.
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 66,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 4,
    borderRadius: RADII.small,
  },
  compactTile: { minHeight: 50 },
});

import { StyleSheet } from 'react-native';

import { RADII, useLayoutMode } from '@/theme';

/** Half of the gap between tiles. */
const CELL_PADDING = 4;

/** The grid geometry that saved tiles and starter tiles share. */
export function useTileStyles() {
  const { isCompact, hasLargeText } = useLayoutMode();
  return {
    columnCount: hasLargeText ? 1 : 2,
    gridStyle: styles.grid,
    cellStyle: hasLargeText ? styles.fullCell : styles.halfCell,
    tileStyle: [styles.tile, isCompact && styles.compactTile],
  };
}

const styles = StyleSheet.create({
  grid: { flex: 1, margin: -CELL_PADDING },
  fullCell: { width: '100%', padding: CELL_PADDING },
  halfCell: { width: '50%', padding: CELL_PADDING },
  // The heights leave part of the next row visible, as the cue that the grid scrolls.
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 62,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 4,
    borderRadius: RADII.small,
  },
  compactTile: { minHeight: 44 },
});

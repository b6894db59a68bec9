import { useRef, useState } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import { AppText, ScrollCueFrame } from '@/components';
import { clampNumber, type Preset } from '@/core';
import { useDataLayer } from '@/data';
import { useLayoutMode } from '@/theme';

import { FixedRowList } from '../FixedRowList';
import { PresetTile } from './PresetTile';

const TILE_GAP = 4;
/** The share of the controls' width that one column needs at the default text size. */
const MIN_COLUMN_WIDTH = 118;
/** The expanded layout has height to spare, so its tiles are wider. */
const MAX_COLUMN_COUNTS = { default: 3, expanded: 2 };
/** The number of rows that every layout shows without scrolling. */
const MIN_VISIBLE_ROW_COUNT = 2;
/** The part of a row that the upper scroll cue covers. */
const CUE_ROW_FRACTION = 0.3;

interface TileGridProps {
  presets: readonly Preset[];
  onOpenMenu: (preset: Preset) => void;
}

/** A scrolling grid that fills its parent and reveals the selected tile on mount. */
export function TileGrid({ presets, onOpenMenu }: TileGridProps) {
  const { stores } = useDataLayer();
  const { controlsWidth, fontScale, isExpanded } = useLayoutMode();
  const listRef = useRef<FlatList<Preset>>(null);
  // Read without a subscription, so that a roll does not render the list.
  const [initialPresetId] = useState(() => stores.stage.getState().selectedTile?.presetId);
  const columnCount = clampNumber(
    Math.floor(controlsWidth / (MIN_COLUMN_WIDTH * fontScale)),
    1,
    MAX_COLUMN_COUNTS[isExpanded ? 'expanded' : 'default'],
  );
  const rowHeight = 44 * fontScale + (isExpanded ? 20 : 4) + TILE_GAP;
  const selectedRowIndex = Math.floor(
    presets.findIndex(({ id }) => id === initialPresetId) / columnCount,
  );
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%`, height: rowHeight } as const];

  return (
    <ScrollCueFrame
      isVertical
      style={styles.grid}
      onScrollRequest={(offset) => listRef.current?.scrollToOffset({ offset })}
    >
      {(scrollProps) => (
        <FixedRowList
          // `numColumns` cannot change on a mounted list.
          key={columnCount}
          {...scrollProps}
          listRef={listRef}
          data={presets}
          numColumns={columnCount}
          rowHeight={rowHeight}
          initialScrollIndex={
            selectedRowIndex >= MIN_VISIBLE_ROW_COUNT ? selectedRowIndex - CUE_ROW_FRACTION : 0
          }
          initialNumToRender={4}
          maxToRenderPerBatch={3}
          // A toggle renders every mounted tile, so a tall list mounts fewer beyond its viewport.
          windowSize={isExpanded ? 1.5 : 3}
          ListFooterComponent={
            <AppText variant="small" color="textSecondary" style={styles.hint}>
              Hold a tile for more options.
            </AppText>
          }
          renderItem={({ item }) => (
            <View style={cellStyle}>
              <PresetTile preset={item} onOpenMenu={onOpenMenu} />
            </View>
          )}
        />
      )}
    </ScrollCueFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -TILE_GAP / 2 },
  cell: { paddingHorizontal: TILE_GAP / 2, paddingBottom: TILE_GAP },
  hint: { paddingBottom: 2, textAlign: 'center' },
});

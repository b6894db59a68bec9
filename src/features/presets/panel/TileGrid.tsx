import { useState } from 'react';
import { View, type ViewToken } from 'react-native';

import type { Preset } from '@/core';
import { useDataLayer } from '@/data';

import { AutoScrollList } from '../AutoScrollList';
import { OverflowBadge } from './OverflowBadge';
import { PresetTile } from './PresetTile';
import { useTileStyles } from './useTileStyles';

/** The number of rows that every layout shows without scrolling. */
const MIN_VISIBLE_ROW_COUNT = 2;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

interface TileListProps {
  presets: readonly Preset[];
  onOpenMenu: (preset: Preset) => void;
}

/** A scrolling grid that reveals the selected tile on mount, and counts the tiles out of view. */
export function TileList({ presets, onOpenMenu }: TileListProps) {
  const { stores } = useDataLayer();
  const { columnCount, gridStyle } = useTileStyles();
  // Read without a subscription, so that a roll does not render the list.
  const [initialPresetId] = useState(() => stores.pool.getState().preset?.id);
  const [visibleRange, setVisibleRange] = useState({ firstIndex: 0, lastIndex: Infinity });
  const selectedRowIndex = Math.floor(
    presets.findIndex(({ id }) => id === initialPresetId) / columnCount,
  );
  const countBelow = presets.length - 1 - visibleRange.lastIndex;

  // react-native-web requires a stable identity, so this function must capture no prop or state.
  function handleViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<Preset>[] }) {
    setVisibleRange({
      firstIndex: viewableItems.at(0)?.index ?? 0,
      lastIndex: viewableItems.at(-1)?.index ?? Infinity,
    });
  }

  return (
    <View style={gridStyle}>
      <AutoScrollList
        // `numColumns` cannot change on a mounted list.
        key={columnCount}
        nestedScrollEnabled
        data={presets}
        numColumns={columnCount}
        initialRowIndex={selectedRowIndex >= MIN_VISIBLE_ROW_COUNT ? selectedRowIndex : undefined}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={7}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        renderItem={({ item }) => <PresetTile preset={item} onOpenMenu={onOpenMenu} />}
      />
      {countBelow > 0 ? (
        <OverflowBadge edge="bottom" count={countBelow} />
      ) : (
        visibleRange.firstIndex > 0 && <OverflowBadge edge="top" count={visibleRange.firstIndex} />
      )}
    </View>
  );
}

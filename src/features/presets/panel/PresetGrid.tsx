import { useDeferredValue, useState } from 'react';

import type { Preset } from '@/core';

import { AutoScrollList } from '../AutoScrollList';
import { useActiveCollection } from '../collections/useActiveCollection';
import { PresetEditorSheet } from '../editor/PresetEditorSheet';
import { PresetTile } from './PresetTile';
import { PresetTileMenu } from './PresetTileMenu';
import { StarterGrid } from './StarterGrid';
import { useTileStyles } from './useTileStyles';

interface TileListProps {
  presets: readonly Preset[];
  onOpenMenu: (preset: Preset) => void;
}

function TileList({ presets, onOpenMenu }: TileListProps) {
  const { columnCount, gridStyle } = useTileStyles();
  return (
    <AutoScrollList
      // `numColumns` cannot change on a mounted list.
      key={columnCount}
      nestedScrollEnabled
      data={presets}
      numColumns={columnCount}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={7}
      renderItem={({ item }) => <PresetTile preset={item} onOpenMenu={onOpenMenu} />}
      style={gridStyle}
    />
  );
}

/** The tiles of the active collection. Fills its parent. */
export function PresetGrid() {
  // Deferred, so that new tiles render in short tasks after the picker or the editor has closed.
  const { id, presets } = useDeferredValue(useActiveCollection());
  const [menuPreset, setMenuPreset] = useState<Preset | null>(null);
  const [editedPreset, setEditedPreset] = useState<Preset | null>(null);
  const closeEditor = () => setEditedPreset(null);
  return (
    <>
      {presets.length > 0 ? (
        <TileList key={id} presets={presets} onOpenMenu={setMenuPreset} />
      ) : (
        <StarterGrid collectionId={id} />
      )}
      {menuPreset && (
        <PresetTileMenu
          preset={menuPreset}
          onEdit={setEditedPreset}
          onClose={() => setMenuPreset(null)}
        />
      )}
      {editedPreset && (
        <PresetEditorSheet preset={editedPreset} onClose={closeEditor} onSaved={closeEditor} />
      )}
    </>
  );
}

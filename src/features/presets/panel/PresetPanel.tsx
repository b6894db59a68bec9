import { useDeferredValue, useState } from 'react';

import type { Preset } from '@/core';

import { useActiveCollection } from '../collections/useActiveCollection';
import { PresetEditorSheet } from '../editor/PresetEditorSheet';
import { PresetTile } from './PresetTile';
import { PresetTileMenu } from './PresetTileMenu';
import { StarterGrid } from './StarterGrid';
import { listOfferedStarters } from './starterPresets';
import { TileList } from './TileList';

/** The tiles of the active collection. Fills its parent. */
export function PresetGrid() {
  // Deferred, so that new tiles render in short tasks after the picker or the editor has closed.
  const { id, presets } = useDeferredValue(useActiveCollection());
  const [menuPreset, setMenuPreset] = useState<Preset | null>(null);
  const [editedPreset, setEditedPreset] = useState<Preset | null>(null);
  const closeEditor = () => setEditedPreset(null);
  const starters = listOfferedStarters(presets);
  return (
    <>
      {starters.length === 0 ? (
        <TileList key={id} presets={presets} onOpenMenu={setMenuPreset} />
      ) : (
        <StarterGrid
          collectionId={id}
          starters={starters}
          savedTiles={presets.map((preset) => (
            <PresetTile key={preset.id} preset={preset} onOpenMenu={setMenuPreset} />
          ))}
        />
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

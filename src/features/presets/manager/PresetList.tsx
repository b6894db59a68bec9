import { useState } from 'react';

import { EmptyState } from '@/components';
import { formatCount, resolveCollection, type Preset, type PresetContent } from '@/core';
import { useDataLayer } from '@/data';

import { CollectionPickerSheet } from '../collections/CollectionPickerSheet';
import { ActiveCollectionSelector } from '../collections/CollectionSelector';
import { useActiveCollection } from '../collections/useActiveCollection';
import { PresetEditorSheet } from '../editor/PresetEditorSheet';
import { ManagedList } from './ManagedList';

function formatPresetCaption({ formula, outcomes }: Preset): string {
  return outcomes ? `${formula} · ${formatCount(outcomes.length, 'outcome')}` : formula;
}

/** Manages the presets of the active collection. */
export function PresetList() {
  const { actions, stores } = useDataLayer();
  const collection = useActiveCollection();
  const [editedPreset, setEditedPreset] = useState<Preset | PresetContent | null>(null);
  const [movedPreset, setMovedPreset] = useState<Preset | null>(null);
  const closeEditor = () => setEditedPreset(null);

  function movePreset(preset: Preset, collectionId: string) {
    if (collectionId === collection.id) return;
    actions.movePreset(preset.id, collectionId);
    const { name, presets } = resolveCollection(stores.presets.getValue(), collectionId);
    if (!presets.some(({ id }) => id === preset.id)) return;
    actions.showToast(`Moved ${preset.name} to ${name}`, {
      label: 'Show',
      run: () => actions.updateSettings({ activeCollectionId: collectionId }),
    });
  }

  return (
    <>
      <ManagedList
        listKey={collection.id}
        items={collection.presets}
        header={<ActiveCollectionSelector />}
        emptyState={
          <EmptyState
            title="No rolls in this bag yet"
            message="Save the rolls that you make often, and each takes one tap on the Roll tab."
          />
        }
        createLabel="New roll"
        formatCaption={formatPresetCaption}
        formatDeleteMessage={() => "Its past rolls stay in History. This can't be undone."}
        listMenuItems={(preset) => [
          { label: 'Edit', icon: 'create-outline', onSelect: () => setEditedPreset(preset) },
          {
            label: 'Move to another bag',
            icon: 'arrow-redo-outline',
            onSelect: () => setMovedPreset(preset),
          },
        ]}
        onCreate={() => setEditedPreset({ name: '', formula: '' })}
        onOpen={setEditedPreset}
        onDuplicate={(preset) => actions.duplicatePreset(preset, collection)}
        onReorder={actions.reorderPreset}
        onDelete={actions.deletePreset}
      />
      {editedPreset && (
        <PresetEditorSheet preset={editedPreset} onClose={closeEditor} onSaved={closeEditor} />
      )}
      {movedPreset && (
        <CollectionPickerSheet
          title="Move to"
          selectedId={collection.id}
          onSelect={(collectionId) => movePreset(movedPreset, collectionId)}
          onClose={() => setMovedPreset(null)}
        />
      )}
    </>
  );
}

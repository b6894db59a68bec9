import { useState } from 'react';

import { EmptyState } from '@/components';
import { formatCount, resolveCollection, type Preset, type PresetContent } from '@/core';
import { useDataLayer } from '@/data';

import { CollectionPickerSheet } from '../collections/CollectionPickerSheet';
import { CollectionSelector } from '../collections/CollectionSelector';
import { useActiveCollection } from '../collections/useActiveCollection';
import { PresetEditorSheet } from '../editor/PresetEditorSheet';
import { ManagedList } from './ManagedList';

function formatPresetCaption({ formula, outcomes, steps = [] }: Preset): string {
  const chain = [formula, ...steps.map(({ name }) => name)].join(' › ');
  return outcomes ? `${chain} · ${formatCount(outcomes.length, 'outcome')}` : chain;
}

/** Manages the presets of the active collection. */
export function PresetList() {
  const { actions, stores } = useDataLayer();
  const collection = useActiveCollection();
  const [editedPreset, setEditedPreset] = useState<Preset | PresetContent | null>(null);
  const [movedPreset, setMovedPreset] = useState<Preset | null>(null);
  const closeEditor = () => setEditedPreset(null);
  const showCollection = (activeCollectionId: string) =>
    actions.updateSettings({ activeCollectionId });

  function movePreset(preset: Preset, collectionId: string) {
    if (collectionId === collection.id || !actions.movePreset(preset.id, collectionId)) return;
    // Read from the store, because the picker may have created the collection since this render.
    const { name } = resolveCollection(stores.presets.getValue(), collectionId);
    actions.showToast(`Moved ${preset.name} to ${name}`, {
      label: 'Show',
      run: () => showCollection(collectionId),
    });
  }

  return (
    <>
      <ManagedList
        listKey={collection.id}
        items={collection.presets}
        header={
          <CollectionSelector offersTemplates collection={collection} onSelect={showCollection} />
        }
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

import { useState } from 'react';

import { FormSheet } from '@/components';
import { findNameError, PRESET_STORAGE_FULL_MESSAGE, type PresetCollection } from '@/core';
import { useActions } from '@/data';

import { FormField } from '../FormField';

interface CollectionNameSheetProps {
  /** The collection to rename. Without it, the sheet creates one. */
  collection?: PresetCollection;
  onClose: () => void;
  onSaved: (collectionId: string) => void;
}

export function CollectionNameSheet({ collection, onClose, onSaved }: CollectionNameSheetProps) {
  const actions = useActions();
  const initialName = collection?.name ?? '';
  const [nameText, setNameText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isStorageFull, setIsStorageFull] = useState(false);
  const name = nameText.trim();
  const error = findNameError(name);

  function handleSubmit() {
    setHasSubmitted(true);
    if (error) return;
    const collectionId = actions.saveCollectionName(name, collection?.id);
    if (collectionId) onSaved(collectionId);
    else setIsStorageFull(true);
  }

  return (
    <FormSheet
      title={collection ? 'Rename bag' : 'New bag'}
      error={isStorageFull ? PRESET_STORAGE_FULL_MESSAGE : null}
      isDirty={nameText !== initialName}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormField
        autoFocus
        label="Bag name"
        placeholder="A character or a game"
        value={nameText}
        error={hasSubmitted || name ? error : null}
        onChangeText={setNameText}
        onSubmitEditing={handleSubmit}
      />
    </FormSheet>
  );
}

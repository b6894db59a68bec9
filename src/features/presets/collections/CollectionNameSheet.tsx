import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { AppText, FormSheet, TextField } from '@/components';
import { findNameError, PRESET_STORAGE_FULL_MESSAGE, type PresetCollection } from '@/core';
import { useActions } from '@/data';
import type { CollectionTemplate } from '@/data/templates';

import { TemplateList } from './TemplateList';

interface CollectionNameSheetProps {
  /** The collection to rename. Without it, the sheet creates one. */
  collection?: PresetCollection;
  /** Also lists the templates. A collection made from one becomes the active collection. */
  offersTemplates?: boolean;
  onClose: () => void;
  onSaved: (collectionId: string) => void;
}

export function CollectionNameSheet({
  collection,
  offersTemplates,
  onClose,
  onSaved,
}: CollectionNameSheetProps) {
  const actions = useActions();
  const initialName = collection?.name ?? '';
  const [nameText, setNameText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isStorageFull, setIsStorageFull] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const name = nameText.trim();
  const error = findNameError(name);

  function saveCollection(collectionName: string, template?: CollectionTemplate) {
    setHasSubmitted(true);
    if (findNameError(collectionName)) {
      nameRef.current?.focus();
      return;
    }
    const collectionId = actions.saveCollectionName(collectionName, collection?.id);
    setIsStorageFull(!collectionId);
    if (!collectionId) return;
    if (template) actions.addCollectionFromTemplate(template, collectionId);
    onSaved(collectionId);
  }
  const handleSubmit = () => saveCollection(name);

  return (
    <FormSheet
      title={collection ? 'Rename bag' : 'New bag'}
      error={isStorageFull ? PRESET_STORAGE_FULL_MESSAGE : null}
      isDirty={nameText !== initialName}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        ref={nameRef}
        autoFocus
        label="Bag name"
        placeholder="A character or a game"
        value={nameText}
        error={hasSubmitted || name ? error : null}
        onChangeText={setNameText}
        onSubmitEditing={handleSubmit}
      />
      {offersTemplates && (
        <>
          <AppText variant="label" color="textSecondary">
            Or begin with a starter bag
          </AppText>
          <TemplateList onSelect={(template) => saveCollection(name || template.name, template)} />
        </>
      )}
    </FormSheet>
  );
}

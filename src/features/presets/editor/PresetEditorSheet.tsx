import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText, Button, FormSheet } from '@/components';
import {
  findNameError,
  formatPresetForm,
  parsePresetForm,
  PRESET_STORAGE_FULL_MESSAGE,
  resolveCollection,
  type PresetContent,
} from '@/core';
import { useActions, usePresetCollections } from '@/data';

import { CollectionSelector } from '../collections/CollectionSelector';
import { useActiveCollection } from '../collections/useActiveCollection';
import { FormField } from '../FormField';
import { OutcomesField } from './OutcomesField';
import { PresetFormulaField } from './PresetFormulaField';

interface PresetEditorSheetProps {
  /** A preset of the active collection, or without an id the initial content of a new one. */
  preset: PresetContent & { id?: string };
  onClose: () => void;
  onSaved: () => void;
}

export function PresetEditorSheet({ preset, onClose, onSaved }: PresetEditorSheetProps) {
  const actions = useActions();
  const initialForm = formatPresetForm(preset);
  const [name, setName] = useState(initialForm.name);
  const [formula, setFormula] = useState(initialForm.formula);
  const [outcomes, setOutcomes] = useState(initialForm.outcomes);
  const activeCollectionId = useActiveCollection().id;
  const [collectionId, setCollectionId] = useState(activeCollectionId);
  const [showsOutcomes, setShowsOutcomes] = useState(outcomes !== '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isStorageFull, setIsStorageFull] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const formulaRef = useRef<TextInput>(null);
  const outcomesRef = useRef<TextInput>(null);
  const collection = resolveCollection(usePresetCollections(), collectionId);
  const result = parsePresetForm({ name, formula, outcomes });
  // The error under the outcomes, the last field, can be scrolled out of view.
  const hasOutcomesError = hasSubmitted && !result.ok && result.invalidField === 'outcomes';
  const storageError = isStorageFull ? PRESET_STORAGE_FULL_MESSAGE : null;

  function handleSubmit() {
    if (!result.ok) {
      setHasSubmitted(true);
      const inputRefs = { name: nameRef, formula: formulaRef, outcomes: outcomesRef };
      inputRefs[result.invalidField].current?.focus();
    } else if (actions.savePreset(result.content, collection.id, preset.id)) {
      if (collection.id !== activeCollectionId) actions.showToast(`Saved to ${collection.name}`);
      onSaved();
    } else {
      setIsStorageFull(true);
    }
  }

  return (
    <FormSheet
      title={preset.id ? 'Edit roll' : 'Save a roll'}
      error={hasOutcomesError ? 'Correct the outcomes, then save.' : storageError}
      isDirty={
        name !== initialForm.name ||
        formula !== initialForm.formula ||
        outcomes !== initialForm.outcomes
      }
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormField
        ref={nameRef}
        testID="preset-name-input"
        autoFocus={!preset.id}
        label="Name"
        placeholder="e.g. Longsword attack"
        returnKeyType={formula ? 'done' : 'next'}
        value={name}
        error={hasSubmitted || name.trim() ? findNameError(name.trim()) : null}
        onChangeText={setName}
        onSubmitEditing={formula ? handleSubmit : () => formulaRef.current?.focus()}
      />
      <PresetFormulaField
        ref={formulaRef}
        value={formula}
        hasSubmitted={hasSubmitted}
        onChangeText={setFormula}
        onSubmitEditing={handleSubmit}
      />
      <View style={styles.collectionRow}>
        <AppText aria-hidden variant="label" color="textSecondary">
          Bag
        </AppText>
        <CollectionSelector collection={collection} onSelect={setCollectionId} />
      </View>
      {showsOutcomes ? (
        <OutcomesField
          ref={outcomesRef}
          formula={formula}
          value={outcomes}
          hasSubmitted={hasSubmitted}
          onChangeText={setOutcomes}
        />
      ) : (
        <Button label="Add outcomes" icon="list-outline" onPress={() => setShowsOutcomes(true)} />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  collectionRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ConfirmDialog, DeferredMount, FormSheet } from '@/components';
import {
  addMissingVariables,
  MAX_STEP_COUNT,
  MAX_VARIABLE_COUNT,
  PRESET_STORAGE_FULL_MESSAGE,
  resolveCollection,
  VARIABLE_LIMIT_MESSAGE,
  type PresetContent,
  type PresetStep,
} from '@/core';
import { useActions, usePresetCollections } from '@/data';

import { CollectionSelector } from '../collections/CollectionSelector';
import { useActiveCollection } from '../collections/useActiveCollection';
import { TileColorPicker } from '../panel/TileColorPicker';
import { DefinitionFields, UnfoldButton } from './DefinitionFields';
import { StepEditorSheet } from './StepEditorSheet';
import { StepList } from './StepList';
import { applyChanges, useDefinitionDraft } from './useDefinitionDraft';

const PLACEHOLDERS = { name: 'e.g. Longsword attack', formula: 'e.g. 1d20 + 7' };
const NO_STEPS: readonly PresetStep[] = [];
const NEW_STEP: PresetStep = { name: '', formula: '' };

interface PresetEditorSheetProps {
  /** A preset of the active collection, or without an id the initial content of a new one. */
  preset: PresetContent & { id?: string };
  onClose: () => void;
  onSaved: (presetId: string) => void;
}

export function PresetEditorSheet({ preset, onClose, onSaved }: PresetEditorSheetProps) {
  const actions = useActions();
  const activeCollection = useActiveCollection();
  const [collectionId, setCollectionId] = useState(activeCollection.id);
  const collection = resolveCollection(usePresetCollections(), collectionId);
  // A preset that is saved into another collection brings the variables that this one lacks.
  const { variables } = addMissingVariables(collection, activeCollection.variables ?? []);
  const draft = useDefinitionDraft(preset, variables);
  const storedSteps = preset.steps ?? NO_STEPS;
  const [steps, setSteps] = useState(storedSteps);
  const [stepDialog, setStepDialog] = useState<{ kind: 'edit' | 'remove'; index: number } | null>(
    null,
  );
  const [color, setColor] = useState(preset.color);
  const [showsColor, setShowsColor] = useState(color !== undefined);
  const [isPastLimit, setIsPastLimit] = useState(false);
  const limitMessage =
    (variables?.length ?? 0) > MAX_VARIABLE_COUNT
      ? VARIABLE_LIMIT_MESSAGE
      : PRESET_STORAGE_FULL_MESSAGE;

  function replaceSteps(startIndex: number, count: number, ...newSteps: PresetStep[]) {
    setSteps([...steps.slice(0, startIndex), ...newSteps, ...steps.slice(startIndex + count)]);
    setStepDialog(null);
  }

  function handleSubmit() {
    const definition = draft.submit();
    if (!definition) return;
    const content = applyChanges(preset, {
      ...definition,
      color,
      steps: steps.length > 0 ? steps : undefined,
    });
    const presetId = actions.savePreset(content, collection.id, preset.id);
    setIsPastLimit(presetId === null);
    if (presetId === null) return;
    if (collection.id !== activeCollection.id) actions.showToast(`Saved to ${collection.name}`);
    onSaved(presetId);
  }

  return (
    <FormSheet
      title={preset.id ? 'Edit roll' : 'Save a roll'}
      error={draft.error ?? (isPastLimit ? limitMessage : null)}
      isDirty={draft.isChanged || steps !== storedSteps || color !== preset.color}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <DefinitionFields
        draft={draft}
        isNew={!preset.id}
        placeholders={PLACEHOLDERS}
        nameTestID="preset-name-input"
        onSubmit={handleSubmit}
        unfoldButtons={
          <>
            {steps.length < MAX_STEP_COUNT && (
              <UnfoldButton
                label="Then roll"
                onPress={() => setStepDialog({ kind: 'edit', index: steps.length })}
              />
            )}
            {!showsColor && <UnfoldButton label="Colour" onPress={() => setShowsColor(true)} />}
          </>
        }
      >
        {steps.length > 0 && (
          <StepList
            steps={steps}
            onEdit={(index) => setStepDialog({ kind: 'edit', index })}
            onMoveUp={(index) => replaceSteps(index - 1, 2, steps[index], steps[index - 1])}
            onRemove={(index) => setStepDialog({ kind: 'remove', index })}
          />
        )}
        {showsColor && <TileColorPicker value={color} onChange={setColor} />}
      </DefinitionFields>
      <DeferredMount>
        <View style={styles.collectionRow}>
          <AppText aria-hidden variant="label" color="textSecondary">
            Bag
          </AppText>
          <CollectionSelector collection={collection} onSelect={setCollectionId} />
        </View>
      </DeferredMount>
      {stepDialog?.kind === 'edit' && (
        <StepEditorSheet
          step={steps[stepDialog.index] ?? NEW_STEP}
          previousName={stepDialog.index > 0 ? steps[stepDialog.index - 1].name : draft.name.trim()}
          variables={variables}
          onSubmit={(step) => replaceSteps(stepDialog.index, 1, step)}
          onClose={() => setStepDialog(null)}
        />
      )}
      {stepDialog?.kind === 'remove' && (
        <ConfirmDialog
          title={`Remove ${steps[stepDialog.index].name}?`}
          message="The other steps stay as they are."
          confirmLabel="Remove"
          onConfirm={() => replaceSteps(stepDialog.index, 1)}
          onClose={() => setStepDialog(null)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  collectionRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});

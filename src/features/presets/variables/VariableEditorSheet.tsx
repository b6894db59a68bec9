import { useState } from 'react';

import { Button, FormSheet, IntegerStepper, SwitchRow, TextField } from '@/components';
import {
  findVariableError,
  MAX_VARIABLE_VALUE,
  type PresetCollection,
  type Variable,
} from '@/core';
import { useActions } from '@/data';

interface VariableEditorSheetProps {
  collection: PresetCollection;
  /** The variable to edit. Without it, the sheet creates one. */
  variable?: Variable;
  onClose: () => void;
}

export function VariableEditorSheet({ collection, variable, onClose }: VariableEditorSheetProps) {
  const { saveVariable, deleteVariable, showToast } = useActions();
  const [initialDraft] = useState<Variable>(variable ?? { name: '', value: 0 });
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [actionError, setActionError] = useState<string | null>(null);
  // A name may be typed as formulas show it.
  const newVariable = { ...draft, name: draft.name.trim().replace(/^@/, '') };
  const fieldError = findVariableError(collection, newVariable, variable?.name);

  function handleSubmit() {
    setHasSubmitted(true);
    if (fieldError) return;
    const error = saveVariable(collection.id, newVariable, variable?.name);
    setActionError(error);
    if (!error) onClose();
  }

  function handleDelete() {
    const error = deleteVariable(collection.id, initialDraft.name);
    setActionError(error);
    if (error) return;
    showToast(`Deleted ${initialDraft.name}`, {
      label: 'Undo',
      run: () => saveVariable(collection.id, initialDraft),
    });
    onClose();
  }

  return (
    <FormSheet
      title={variable ? 'Edit stat' : 'New stat'}
      error={actionError}
      isDirty={draft !== initialDraft}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        autoFocus={!variable}
        label="Stat name"
        placeholder="e.g. str"
        autoCapitalize="none"
        autoCorrect={false}
        hint={variable && 'Renaming it updates every roll that uses it.'}
        value={draft.name}
        error={hasSubmitted || newVariable.name ? fieldError : null}
        onChangeText={(name) => setDraft({ ...draft, name })}
        onSubmitEditing={handleSubmit}
      />
      <IntegerStepper
        label="Value"
        value={draft.value}
        min={-MAX_VARIABLE_VALUE}
        max={MAX_VARIABLE_VALUE}
        onChange={(value) => setDraft({ ...draft, value })}
      />
      <SwitchRow
        label="Ask when rolled"
        caption="For a number that keeps changing, such as the size of a pool."
        value={draft.isPrompted ?? false}
        onChange={(isPrompted) => setDraft({ ...draft, isPrompted: isPrompted || undefined })}
      />
      {variable && (
        <Button variant="danger" icon="trash-outline" label="Delete stat" onPress={handleDelete} />
      )}
    </FormSheet>
  );
}

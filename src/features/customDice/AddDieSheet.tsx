import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Sheet, TextField, useUnloadWarning } from '@/components';
import { MAX_DIE_LABEL_LENGTH, MAX_SIDES, MIN_SIDES, parseCustomDieForm } from '@/core';
import { useActions, useCustomDice } from '@/data';

export const EMPTY_DIE_DRAFT = { sides: '', label: '' };

interface AddDieSheetProps {
  /** Owned by the screen, so that closing the sheet keeps the typed text. */
  draft: typeof EMPTY_DIE_DRAFT;
  onChangeDraft: (draft: typeof EMPTY_DIE_DRAFT) => void;
  onClose: () => void;
}

export function AddDieSheet({ draft, onChangeDraft, onClose }: AddDieSheetProps) {
  const { addCustomDie } = useActions();
  const [submittedSides, setSubmittedSides] = useState<string | null>(null);
  const form = parseCustomDieForm(draft.sides, draft.label, useCustomDice());
  const errors = form.ok ? null : form.errors;
  useUnloadWarning(draft.sides !== '' || draft.label !== '');

  const submitForm = () => {
    setSubmittedSides(draft.sides);
    if (!form.ok) return;
    addCustomDie(form.sides, form.label);
    onChangeDraft(EMPTY_DIE_DRAFT);
    onClose();
  };

  return (
    <Sheet
      hasAutoFocus
      title="New custom die"
      onClose={onClose}
      footer={
        <Button variant="primary" label="Add die" onPress={submitForm} style={styles.submit} />
      }
    >
      <TextField
        autoFocus
        label="Sides"
        hint={`A whole number from ${MIN_SIDES} to ${MAX_SIDES}.`}
        error={submittedSides === draft.sides ? errors?.sides : null}
        keyboardType="number-pad"
        value={draft.sides}
        onChangeText={(sides) => onChangeDraft({ ...draft, sides })}
        onSubmitEditing={submitForm}
      />
      <TextField
        label="Label (optional)"
        hint={`Up to ${MAX_DIE_LABEL_LENGTH} characters.`}
        error={errors?.label}
        value={draft.label}
        onChangeText={(label) => onChangeDraft({ ...draft, label })}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ submit: { flex: 1, minHeight: 48 } });

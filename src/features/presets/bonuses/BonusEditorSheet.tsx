import { useState } from 'react';

import {
  AppText,
  Button,
  FormSheet,
  SegmentedControl,
  SwitchRow,
  TextField,
  type SegmentOption,
} from '@/components';
import {
  findNameError,
  PRESET_STORAGE_FULL_MESSAGE,
  type Bonus,
  type PresetCollection,
} from '@/core';
import { useActions } from '@/data';
import { FormulaEditor, useFormulaDraft } from '@/features/formula';

const SCOPE_OPTIONS: readonly SegmentOption<Bonus['scope']>[] = [
  { value: 'd20', label: 'D20 rolls' },
  { value: 'other', label: 'Other rolls' },
  { value: 'all', label: 'All rolls' },
];

const NEW_BONUS: Omit<Bonus, 'id'> = { name: '', formula: '', scope: 'all' };

interface BonusEditorSheetProps {
  collection: PresetCollection;
  /** The bonus to edit. Without it, the sheet creates one. */
  bonus?: Bonus;
  onClose: () => void;
}

export function BonusEditorSheet({ collection, bonus, onClose }: BonusEditorSheetProps) {
  const { saveBonus, deleteBonus, showToast } = useActions();
  const [initialDraft] = useState(bonus ?? NEW_BONUS);
  const [draft, setDraft] = useState(initialDraft);
  const formulaDraft = useFormulaDraft(initialDraft.formula, {
    variables: collection.variables,
    isAddend: true,
  });
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isStorageFull, setIsStorageFull] = useState(false);
  const name = draft.name.trim();
  const nameError = findNameError(name);

  function handleSubmit() {
    setHasSubmitted(true);
    const formula = formulaDraft.submit()?.formula;
    if (nameError || formula === undefined) return;
    if (saveBonus(collection.id, { ...draft, name, formula }, bonus?.id)) onClose();
    else setIsStorageFull(true);
  }

  function handleDelete(deletedBonus: Bonus) {
    deleteBonus(collection.id, deletedBonus.id);
    showToast(`Deleted ${deletedBonus.name}`, {
      label: 'Undo',
      run: () => saveBonus(collection.id, deletedBonus, deletedBonus.id),
    });
    onClose();
  }

  // The name field can be scrolled out of view by the keypad.
  const submitError = hasSubmitted && nameError ? 'Check the name, then save.' : null;
  return (
    <FormSheet
      title={bonus ? 'Edit bonus' : 'New bonus'}
      error={isStorageFull ? PRESET_STORAGE_FULL_MESSAGE : submitError}
      isDirty={draft !== initialDraft || formulaDraft.isChanged}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        autoFocus={!bonus}
        label="Bonus name"
        placeholder="e.g. Blessed"
        value={draft.name}
        error={hasSubmitted || name ? nameError : null}
        onFocus={() => setIsKeypadVisible(false)}
        onChangeText={(text) => setDraft({ ...draft, name: text })}
        onSubmitEditing={handleSubmit}
      />
      <FormulaEditor
        draft={formulaDraft}
        label="Adds"
        placeholder="e.g. +1d4 or -5"
        isKeypadVisible={isKeypadVisible}
        onActivate={() => setIsKeypadVisible(true)}
        onSubmit={handleSubmit}
      />
      <AppText aria-hidden variant="label" color="textSecondary">
        Applies to
      </AppText>
      <SegmentedControl
        label="Applies to"
        options={SCOPE_OPTIONS}
        value={draft.scope}
        onChange={(scope) => setDraft({ ...draft, scope })}
      />
      <SwitchRow
        label="Stays on"
        caption="Otherwise the next roll that it applies to uses it up."
        value={draft.isPersistent ?? false}
        onChange={(isPersistent) => setDraft({ ...draft, isPersistent: isPersistent || undefined })}
      />
      {bonus && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete bonus"
          onPress={() => handleDelete(bonus)}
        />
      )}
    </FormSheet>
  );
}

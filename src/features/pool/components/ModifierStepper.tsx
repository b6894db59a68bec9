import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { StepperField } from '@/components';
import { MAX_MODIFIER, toggleSign } from '@/core';
import { useActions, usePoolState } from '@/data';

export function ModifierStepper() {
  const { setModifierDraft, commitModifierDraft, stepModifier } = useActions();
  const modifier = usePoolState((state) => state.pool.modifier);
  const draft = usePoolState((state) => state.modifierDraft);
  const inputRef = useRef<TextInput>(null);
  const isEditing = draft !== null;

  // A press on a phone does not blur the field, so a commit by a roll has to dismiss the keyboard.
  useEffect(() => {
    if (!isEditing) inputRef.current?.blur();
  }, [isEditing]);

  // Neither Android's Back key, which hides the keyboard, nor an unmount blurs the field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', commitModifierDraft);
    return () => {
      subscription.remove();
      commitModifierDraft();
    };
  }, [commitModifierDraft]);

  return (
    <StepperField
      ref={inputRef}
      testID="modifier-input"
      label="Modifier"
      caption="Modifier"
      value={draft ?? `${modifier}`}
      showsPlusSign={!isEditing && modifier > 0}
      canDecrease={modifier > -MAX_MODIFIER}
      canIncrease={modifier < MAX_MODIFIER}
      onFocus={() => setModifierDraft(`${modifier}`)}
      onChangeText={setModifierDraft}
      onBlur={commitModifierDraft}
      onStep={stepModifier}
      onToggleSign={isEditing ? () => setModifierDraft(toggleSign(draft)) : undefined}
      style={styles.stepper}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1 },
});

import { useEffect, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button, KEEP_FOCUS_PROPS, StepperField } from '@/components';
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

  return (
    <View style={styles.container}>
      <StepperField
        ref={inputRef}
        testID="modifier-input"
        label="Modifier"
        value={draft ?? `${modifier}`}
        showsPlusSign={!isEditing && modifier > 0}
        canDecrease={modifier > -MAX_MODIFIER}
        canIncrease={modifier < MAX_MODIFIER}
        onFocus={() => setModifierDraft(`${modifier}`)}
        onChangeText={setModifierDraft}
        onBlur={commitModifierDraft}
        onStep={stepModifier}
      />
      {isEditing && (
        <Button
          {...KEEP_FOCUS_PROPS}
          variant="primary"
          label="±"
          aria-label="Change sign"
          tabIndex={-1}
          onPress={() => setModifierDraft(toggleSign(draft))}
          style={styles.signKey}
          labelStyle={styles.signLabel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  signKey: { position: 'absolute', top: -48, alignSelf: 'center', width: 64 },
  signLabel: { fontSize: 20 },
});

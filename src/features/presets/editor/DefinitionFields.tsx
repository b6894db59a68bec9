import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Button, DeferredMount, TextField, type ButtonProps } from '@/components';
import { FormulaEditor } from '@/features/formula';
import { OutcomeRulesField } from '@/features/outcomeRules';

import { OutcomesField } from './OutcomesField';
import type { DefinitionDraft } from './useDefinitionDraft';

interface DefinitionFieldsProps {
  draft: DefinitionDraft;
  isNew: boolean;
  placeholders: { name: string; formula: string };
  nameTestID?: string;
  /** Further fields, above the buttons that unfold the optional ones. */
  children?: ReactNode;
  /** Further `UnfoldButton`s. */
  unfoldButtons?: ReactNode;
  onSubmit: () => void;
}

export function UnfoldButton(props: ButtonProps) {
  return <Button icon="add" style={styles.unfoldButton} {...props} />;
}

/** The name and formula of a roll. Its outcome table and rules unfold on request. */
export function DefinitionFields({
  draft,
  isNew,
  placeholders,
  nameTestID,
  children,
  unfoldButtons,
  onSubmit,
}: DefinitionFieldsProps) {
  const { formula, refusal } = draft;
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  const [showsOutcomes, setShowsOutcomes] = useState(draft.table.text !== '');
  const [showsRules, setShowsRules] = useState(draft.rulesText !== '');
  const nameRef = useRef<TextInput>(null);
  const outcomesRef = useRef<TextInput>(null);
  // `onSubmit` changes with each keystroke, which must not render the other fields.
  const handleSubmit = useLatestCallback(onSubmit);
  const hideKeypad = () => setIsKeypadVisible(false);
  const focusFormula = () => formula.applyEdit((current) => current);

  const focusRefusedField = useEffectEvent((field: string) => {
    if (field === 'name') nameRef.current?.focus();
    if (field === 'formula') focusFormula();
    if (field === 'outcomes') outcomesRef.current?.focus();
  });
  useEffect(() => {
    if (refusal) focusRefusedField(refusal.field);
  }, [refusal]);

  return (
    <>
      <TextField
        ref={nameRef}
        testID={nameTestID}
        autoFocus={isNew}
        label="Name"
        placeholder={placeholders.name}
        returnKeyType={formula.text ? 'done' : 'next'}
        value={draft.name}
        error={draft.nameError}
        onFocus={hideKeypad}
        onChangeText={draft.setName}
        onSubmitEditing={formula.text ? handleSubmit : focusFormula}
      />

      <FormulaEditor
        draft={formula}
        label="Formula"
        placeholder={placeholders.formula}
        isKeypadVisible={isKeypadVisible}
        onActivate={() => setIsKeypadVisible(true)}
        onSubmit={handleSubmit}
      />
      <DeferredMount>
        {showsOutcomes && (
          <OutcomesField
            inputRef={outcomesRef}
            draft={draft.table}
            formula={formula}
            isRefused={refusal?.field === 'outcomes' || refusal?.field === 'reading'}
            onFocus={hideKeypad}
          />
        )}
        {showsRules && (
          <OutcomeRulesField
            text={draft.rulesText}
            formula={formula.text}
            variables={draft.variableValues}
            onChangeText={draft.setRulesText}
            onChangeFormula={formula.replaceText}
          />
        )}
        {children}
        <View style={styles.unfoldButtons}>
          {!showsOutcomes && (
            <UnfoldButton
              label="Outcomes"
              aria-label="Add outcomes"
              onPress={() => setShowsOutcomes(true)}
            />
          )}
          {!showsRules && (
            <UnfoldButton
              label="Read the result as"
              onPress={() => {
                hideKeypad();
                setShowsRules(true);
              }}
            />
          )}
          {unfoldButtons}
        </View>
      </DeferredMount>
    </>
  );
}

const styles = StyleSheet.create({
  unfoldButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  unfoldButton: { flexGrow: 1, minWidth: '40%', gap: 4, paddingLeft: 4, paddingRight: 8 },
});

import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FormSheet, SegmentedControl, type SegmentOption } from '@/components';
import type { PresetStep, Variable } from '@/core';

import { DefinitionFields } from './DefinitionFields';
import { applyChanges, useDefinitionDraft } from './useDefinitionDraft';

const PLACEHOLDERS = { name: 'e.g. Damage', formula: 'e.g. 1d8 + 4' };
const PER_OPTIONS: SegmentOption<PresetStep['per']>[] = [
  { value: undefined, label: 'Once' },
  { value: 'success', label: 'Per success' },
  { value: 'failure', label: 'Per failure' },
];
const CRITICAL_OPTIONS: SegmentOption<PresetStep['onCritical']>[] = [
  { value: undefined, label: 'No change' },
  { value: 'doubleDice', label: 'Double dice' },
  { value: 'doubleTotal', label: 'Double total' },
];

interface StepEditorSheetProps {
  step: PresetStep;
  /** The name of the roll before this step. It is empty while that roll has none. */
  previousName: string;
  variables: readonly Variable[] | undefined;
  onSubmit: (step: PresetStep) => void;
  onClose: () => void;
}

export function StepEditorSheet({
  step,
  previousName,
  variables,
  onSubmit,
  onClose,
}: StepEditorSheetProps) {
  const draft = useDefinitionDraft(step, variables);
  const [per, setPer] = useState(step.per);
  const [onCritical, setOnCritical] = useState(step.onCritical);

  function handleSubmit() {
    const definition = draft.submit();
    if (definition) onSubmit(applyChanges(step, { ...definition, per, onCritical }));
  }

  return (
    <FormSheet
      title="Then roll"
      submitLabel="Done"
      error={draft.error}
      isDirty={draft.isChanged || per !== step.per || onCritical !== step.onCritical}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <DefinitionFields
        draft={draft}
        isNew={step.name === ''}
        placeholders={PLACEHOLDERS}
        onSubmit={handleSubmit}
      >
        <SegmentedField
          label="How many times"
          options={PER_OPTIONS}
          value={per}
          onChange={setPer}
        />
        {per && (
          <AppText variant="caption" color="textSecondary">
            {`Once for each die or repeat of ${previousName || 'the roll before'} that ${per === 'success' ? 'succeeds' : 'fails'}.`}
          </AppText>
        )}
        <SegmentedField
          label="After a critical"
          options={CRITICAL_OPTIONS}
          value={onCritical}
          onChange={setOnCritical}
        />
      </DefinitionFields>
    </FormSheet>
  );
}

function SegmentedField<Value>(props: ComponentProps<typeof SegmentedControl<Value>>) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });

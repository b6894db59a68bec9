import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorText, IntegerStepper, Sheet } from '@/components';
import { MAX_VARIABLE_VALUE } from '@/core';
import { useActions, type PendingPrompt } from '@/data';
import { RADII } from '@/theme';

import { listPromptValues } from './listPromptValues';

const COLUMN_COUNT = 6;

/** Asks for the value of a prompted variable. A press on a number rolls with it. */
export function PromptSheet({ prompt, onClose }: { prompt: PendingPrompt; onClose: () => void }) {
  const { submitPrompt } = useActions();
  const { presetName, variable, remainingVariables, error } = prompt;
  const [typedValue, setTypedValue] = useState(variable.value);
  const footer = (
    <>
      {error !== null && <ErrorText style={styles.error}>{error}</ErrorText>}
      <Button
        variant="primary"
        label={`${remainingVariables.length > 0 ? 'Continue' : 'Roll'} with ${typedValue}`}
        onPress={() => submitPrompt(typedValue)}
        style={styles.submit}
      />
    </>
  );
  return (
    <Sheet title={`${presetName}: choose ${variable.name}`} footer={footer} onClose={onClose}>
      <View style={styles.grid}>
        {listPromptValues(variable.value).map((value) => (
          <View key={value} style={styles.cell}>
            <Button
              variant={value === variable.value ? 'accent' : 'neutral'}
              label={`${value}`}
              onPress={() => submitPrompt(value)}
              style={styles.key}
            />
          </View>
        ))}
      </View>
      <IntegerStepper
        label="Another number"
        value={typedValue}
        min={-MAX_VARIABLE_VALUE}
        max={MAX_VARIABLE_VALUE}
        onChange={setTypedValue}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  // Rounded down, so that a full row never exceeds the grid's width.
  cell: { flexGrow: 1, minWidth: `${Math.floor(100 / COLUMN_COUNT)}%`, padding: 2 },
  key: { paddingHorizontal: 0, borderRadius: RADII.small },
  error: { width: '100%' },
  submit: { flexGrow: 1, minHeight: 48 },
});

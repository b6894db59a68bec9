import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorText, IntegerStepper, Sheet } from '@/components';
import { MAX_VARIABLE_VALUE } from '@/core';
import { useActions, type PendingPrompt } from '@/data';
import { RADII } from '@/theme';

import { listAdjacentValues, listPromptValues } from './listPromptValues';

const COLUMN_COUNT = 6;

/** Asks for the value of a prompted variable. A press on a number rolls with it. */
export function PromptSheet({ prompt, onClose }: { prompt: PendingPrompt; onClose: () => void }) {
  const { submitPrompt } = useActions();
  const { presetName, variable, remainingVariables, error } = prompt;
  const [typedValue, setTypedValue] = useState(variable.value);
  const [values, setValues] = useState(() => listPromptValues(variable.value));
  const showPage = (direction: 1 | -1) => setValues(listAdjacentValues(values[0], direction));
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
        {values.map((value) => (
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
      <View style={styles.pager}>
        <Button
          icon="chevron-down"
          label="Lower"
          onPress={() => showPage(-1)}
          style={styles.pageButton}
        />
        <Button
          icon="chevron-up"
          label="Higher"
          onPress={() => showPage(1)}
          style={styles.pageButton}
        />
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
  pager: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  pageButton: { flexGrow: 1 },
  error: { width: '100%' },
  submit: { flexGrow: 1, minHeight: 48 },
});

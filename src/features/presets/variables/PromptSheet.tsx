import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  DeferredMount,
  ErrorText,
  hasFinePointer,
  IntegerStepper,
  Sheet,
} from '@/components';
import { MAX_VARIABLE_VALUE } from '@/core';
import { useActions, usePromptValidator, type PendingPrompt } from '@/data';

import { PromptValueGrid } from './PromptValueGrid';

/** Asks for the value of a prompted variable. A press on a number rolls with it. */
export function PromptSheet({ prompt, onClose }: { prompt: PendingPrompt; onClose: () => void }) {
  const { submitPrompt } = useActions();
  const findError = usePromptValidator(prompt);
  const { presetName, variable, remainingVariables } = prompt;
  const [typedValue, setTypedValue] = useState(variable.value);
  const error = findError(typedValue);
  const footer = (
    <>
      {error !== null && <ErrorText style={styles.error}>{error}</ErrorText>}
      <Button
        variant="primary"
        label={`${remainingVariables.length > 0 ? 'Continue' : 'Roll'} with ${typedValue}`}
        disabled={error !== null}
        onPress={() => submitPrompt(typedValue)}
        style={styles.submit}
      />
    </>
  );
  return (
    <Sheet
      hasAutoFocus
      title={`${presetName}: choose ${variable.name}`}
      footer={footer}
      onClose={onClose}
    >
      <DeferredMount>
        <PromptValueGrid
          lastValue={variable.value}
          isValid={(value) => findError(value) === null}
          onSelect={submitPrompt}
        />
      </DeferredMount>
      <IntegerStepper
        label="Another number"
        autoFocus={hasFinePointer()}
        value={typedValue}
        min={-MAX_VARIABLE_VALUE}
        max={MAX_VARIABLE_VALUE}
        onChange={setTypedValue}
        onSubmit={submitPrompt}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  error: { width: '100%' },
  submit: { flexGrow: 1, minHeight: 48 },
});

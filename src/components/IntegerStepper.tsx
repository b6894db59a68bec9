import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber, parseInteger } from '@/core/numbers';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { StepperField } from './StepperField';

interface IntegerStepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** Called with an integer in [min, max], for each step and each keystroke that yields one. */
  onChange: (value: number) => void;
}

/** A labelled row with a stepper. Typed text outside the range is clamped, with a notice. */
export function IntegerStepper({ label, value, min, max, onChange }: IntegerStepperProps) {
  const [draft, setDraft] = useState<string | null>(null);
  const [hasNotice, setHasNotice] = useState(false);

  const handleTextChange = (text: string) => {
    const parsedValue = parseInteger(text);
    const isIncomplete = /^\s*[+-]?\s*$/.test(text);
    setDraft(text);
    setHasNotice(parsedValue === null ? !isIncomplete : parsedValue > max);
    if (parsedValue !== null) onChange(clampNumber(parsedValue, min, max));
  };

  // A value below `min` can be the start of a valid one, so its notice waits for the blur.
  const handleBlur = () => {
    if ((parseInteger(draft ?? '') ?? min) < min) setHasNotice(true);
    setDraft(null);
  };

  const handleStep = (delta: number) => {
    setDraft(null);
    setHasNotice(false);
    onChange(clampNumber(value + delta, min, max));
  };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText aria-hidden variant="button" style={styles.label}>
          {label}
        </AppText>
        <StepperField
          label={label}
          value={draft ?? `${value}`}
          canDecrease={value > min}
          canIncrease={value < max}
          onChangeText={handleTextChange}
          onBlur={handleBlur}
          onStep={handleStep}
          style={styles.stepper}
        />
      </View>
      {hasNotice && <ErrorText>{`Use a whole number from ${min} to ${max}.`}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  label: { flexGrow: 1 },
  stepper: { minWidth: 148 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber, parseInteger } from '@/core/numbers';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { StepperField } from './StepperField';

const INCOMPLETE_INTEGER = /^\s*[+-]?\s*$/;

/** What was typed. It is discarded when the field receives a value other than `value`. */
interface Draft {
  /** Absent after the blur. */
  text?: string;
  value: number;
  hasNotice: boolean;
}

interface IntegerStepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** The change per press of − or +. */
  step?: number;
  /** Called with an integer in [min, max], for each step and each keystroke that yields one. */
  onChange: (value: number) => void;
  /** Called for Enter, unless the text differs from the value. */
  onSubmit?: (value: number) => void;
  autoFocus?: boolean;
}

/** A labelled row with a stepper. Typed text outside the range is clamped, with a notice. */
export function IntegerStepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  onSubmit,
  autoFocus,
}: IntegerStepperProps) {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== draft?.value) setDraft(null);
  }

  const handleTextChange = (text: string) => {
    const parsedValue = parseInteger(text);
    if (parsedValue === null) {
      setDraft({ text, value, hasNotice: !INCOMPLETE_INTEGER.test(text) });
      return;
    }
    const clampedValue = clampNumber(parsedValue, min, max);
    setDraft({ text, value: clampedValue, hasNotice: parsedValue > max });
    onChange(clampedValue);
  };

  // A value below `min` can be the start of a valid one, so its notice waits for the blur.
  const handleBlur = () => {
    const isBelowMin = (parseInteger(draft?.text ?? '') ?? min) < min;
    setDraft(draft && { value, hasNotice: draft.hasNotice || isBelowMin });
  };

  const handleStep = (delta: number) => {
    setDraft(null);
    onChange(clampNumber(value + delta * step, min, max));
  };

  const text = draft?.text ?? `${value}`;
  const handleSubmit = () => {
    if (parseInteger(text) === value) onSubmit?.(value);
  };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText aria-hidden variant="button" style={styles.label}>
          {label}
        </AppText>
        <StepperField
          label={label}
          value={text}
          autoFocus={autoFocus}
          canDecrease={value > min}
          canIncrease={value < max}
          onChangeText={handleTextChange}
          onBlur={handleBlur}
          onSubmitEditing={onSubmit && handleSubmit}
          onStep={handleStep}
          style={styles.stepper}
        />
      </View>
      {draft?.hasNotice && <ErrorText>{`Use a whole number from ${min} to ${max}.`}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  label: { flexGrow: 1 },
  // Keeps its column when it wraps under a long label.
  stepper: { minWidth: 148, marginLeft: 'auto' },
});

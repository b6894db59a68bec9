import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII } from '@/theme';

import { MAX_FONT_SCALE } from './AppText';
import { RepeatButton } from './RepeatButton';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';
import { useSurfaceStyle } from './useSurfaceStyle';

interface StepperFieldProps extends Omit<ThemedTextInputProps, 'style'> {
  /** The accessible name of the field; the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (delta: 1 | -1) => void;
  style?: ViewProps['style'];
}

/** A numeric text field between − and + buttons. The caller owns the text. */
export function StepperField({
  label,
  canDecrease,
  canIncrease,
  onStep,
  style,
  ...inputProps
}: StepperFieldProps) {
  const { fontScale } = useWindowDimensions();
  const width = MIN_TOUCH_SIZE * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return (
    <View style={[styles.stepper, useSurfaceStyle('surfaceRaised'), style]}>
      <RepeatButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={!canDecrease}
        onStep={() => onStep(-1)}
        style={styles.overBorder}
      />
      <ThemedTextInput
        aria-label={label}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        style={[styles.input, styles.overBorder, { width }]}
        {...inputProps}
      />
      <RepeatButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        disabled={!canIncrease}
        onStep={() => onStep(1)}
        style={styles.overBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.pill },
  overBorder: { margin: -1 },
  input: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: 8,
    fontFamily: FONT_FAMILIES.black,
    textAlign: 'center',
  },
});

import { StyleSheet, View } from 'react-native';

import { AppText, KEEP_FOCUS_PROPS, RepeatButton, useSurfaceStyle } from '@/components';
import { clampNumber, MAX_REPEAT_COUNT } from '@/core';
import { RADII } from '@/theme';

import { MAX_KEY_FONT_SCALE } from './fontScale';

interface RepeatCountStepperProps {
  /** As typed, so possibly outside [1, MAX_REPEAT_COUNT]. */
  repeatCount: number;
  onChange: (repeatCount: number) => void;
}

/** Has its label between its buttons, so that it shares a 320-pt row with the recent formulas. */
export function RepeatCountStepper({ repeatCount, onChange }: RepeatCountStepperProps) {
  const value = clampNumber(repeatCount, 1, MAX_REPEAT_COUNT);
  return (
    <View {...KEEP_FOCUS_PROPS} style={[styles.stepper, useSurfaceStyle('surfaceRaised')]}>
      <RepeatButton
        icon="remove"
        label="Decrease repeat"
        disabled={value === 1}
        onStep={() => onChange(value - 1)}
        style={styles.button}
      />
      <View accessible style={styles.label}>
        <AppText variant="strong" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
          {value}×
        </AppText>
        <AppText variant="small" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE} color="textSecondary">
          Repeat
        </AppText>
      </View>
      <RepeatButton
        icon="add"
        label="Increase repeat"
        disabled={value === MAX_REPEAT_COUNT}
        onStep={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.pill },
  button: { margin: -1 },
  label: { alignItems: 'center' },
});

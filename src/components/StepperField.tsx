import { StyleSheet, View, type ViewProps } from 'react-native';

import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII, useLayoutMode } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { RepeatButton } from './RepeatButton';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';
import { useSurfaceStyle } from './useSurfaceStyle';
import { KEEP_FOCUS_PROPS } from './webEventProps';

/** A blank as wide as a tabular digit. */
const FIGURE_SPACE = '\u2007';

const CAPTION_HEIGHT = 14;

interface StepperFieldProps extends Omit<ThemedTextInputProps, 'style'> {
  /** The accessible name of the field; the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: string;
  /** A visible word under the digits. */
  caption?: string;
  /** Draws a plus sign before the digits without making it part of `value`. */
  showsPlusSign?: boolean;
  /** Replaces the − button with a ± key, since number pads have no minus. */
  onToggleSign?: () => void;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (delta: 1 | -1) => void;
  style?: ViewProps['style'];
}

/** A numeric text field between − and + buttons. The caller owns the text. */
export function StepperField({
  label,
  caption,
  showsPlusSign,
  onToggleSign,
  canDecrease,
  canIncrease,
  onStep,
  style,
  ...inputProps
}: StepperFieldProps) {
  const { fontScale } = useLayoutMode();
  // Without a width, Yoga measures a row that has a growing child as all of the available width.
  const width = MIN_TOUCH_SIZE * (2 + fontScale);
  const digitsStyle = caption !== undefined && { paddingBottom: CAPTION_HEIGHT * fontScale };
  return (
    <View style={[styles.stepper, useSurfaceStyle('surfaceRaised'), { width }, style]}>
      {caption !== undefined && (
        <AppText
          aria-hidden
          variant="small"
          color="textSecondary"
          style={[styles.overlayText, styles.caption]}
        >
          {caption}
        </AppText>
      )}
      {showsPlusSign && (
        <AppText
          aria-hidden
          variant="strong"
          style={[styles.overlayText, styles.plusSign, digitsStyle]}
        >
          +{FIGURE_SPACE.repeat(inputProps.value.length + 1)}
        </AppText>
      )}
      {onToggleSign ? (
        <Button
          {...KEEP_FOCUS_PROPS}
          variant="accent"
          label="±"
          aria-label="Change sign"
          tabIndex={-1}
          onPress={onToggleSign}
          style={[styles.overBorder, styles.signKey]}
        />
      ) : (
        <RepeatButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={!canDecrease}
          onStep={() => onStep(-1)}
          style={styles.overBorder}
        />
      )}
      <ThemedTextInput
        aria-label={label}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        style={[styles.input, styles.overBorder, digitsStyle]}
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
  overlayText: { position: 'absolute', width: '100%', textAlign: 'center', pointerEvents: 'none' },
  plusSign: { fontSize: 17 },
  caption: { bottom: 3 },
  signKey: { paddingHorizontal: 0, paddingVertical: 0 },
  overBorder: { margin: -1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: 8,
    fontFamily: FONT_FAMILIES.black,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});

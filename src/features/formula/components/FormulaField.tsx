import { useEffect, useRef } from 'react';
import { StyleSheet, View, type BlurEvent, type TextInput } from 'react-native';

import { AppText, Icon, ThemedTextInput, Touchable } from '@/components';
import { FONT_FAMILIES, RADII, useTheme } from '@/theme';

import type { TextSelection } from '../logic/textEdits';

interface FormulaFieldProps {
  text: string;
  /** Each new value moves the selection and, unless `preservesFocus`, focuses the field. */
  requestedSelection: TextSelection | undefined;
  preservesFocus: boolean;
  isInvalid: boolean;
  usesSystemKeyboard: boolean;
  onChangeText: (text: string) => void;
  onSelectionChange: (selection: TextSelection) => void;
  onSubmit: () => void;
  onToggleKeyboard: () => void;
}

export function FormulaField({
  text,
  requestedSelection,
  preservesFocus,
  isInvalid,
  usesSystemKeyboard,
  onChangeText,
  onSelectionChange,
  onSubmit,
  onToggleKeyboard,
}: FormulaFieldProps) {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const borderColor = isInvalid ? colors.danger : colors.accent;

  useEffect(() => {
    if (requestedSelection && !preservesFocus) inputRef.current?.focus();
  }, [requestedSelection, preservesFocus]);

  // React DOM reports no selection change after a paste or a drag of the caret by touch. A keypad
  // press blurs a browser's field first, so the selection is read from the element then.
  const handleBlur = ({ target }: BlurEvent) => {
    const { selectionStart: start, selectionEnd: end } =
      target as unknown as Partial<HTMLInputElement>;
    if (typeof start === 'number' && typeof end === 'number') onSelectionChange({ start, end });
  };

  return (
    <View>
      <ThemedTextInput
        // Android and browsers apply `inputMode` only when a field takes the focus.
        key={String(usesSystemKeyboard)}
        ref={inputRef}
        testID="formula-input"
        aria-label="Formula"
        aria-invalid={isInvalid}
        placeholder="e.g. 2d6 + 3"
        inputMode={usesSystemKeyboard ? 'text' : 'none'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web lacks `submitBehavior`.
        blurOnSubmit={false}
        value={text}
        selection={requestedSelection}
        onChangeText={onChangeText}
        onSelectionChange={(event) => onSelectionChange(event.nativeEvent.selection)}
        onBlur={handleBlur}
        onSubmitEditing={onSubmit}
        style={[
          styles.input,
          text !== '' && styles.filledInput,
          { backgroundColor: colors.background, borderColor, outlineColor: borderColor },
        ]}
      />
      <Touchable
        aria-label={usesSystemKeyboard ? 'Use the dice keypad' : 'Use the keyboard'}
        onPress={onToggleKeyboard}
        style={styles.toggle}
      >
        {usesSystemKeyboard ? (
          <Icon name="keypad" />
        ) : (
          <AppText variant="label" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            abc
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const TOGGLE_WIDTH = 52;

const styles = StyleSheet.create({
  input: {
    minHeight: 46,
    paddingLeft: 14,
    paddingRight: TOGGLE_WIDTH,
    paddingVertical: 4,
    // Matches the web focus ring, which each keypad press removes and restores.
    borderWidth: 2,
    borderRadius: RADII.small,
    fontSize: 19,
  },
  filledInput: { fontFamily: FONT_FAMILIES.bold },
  toggle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TOGGLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
  },
});

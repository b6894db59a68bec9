import { useEffect, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText, Icon, ThemedTextInput, Touchable } from '@/components';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII, useTheme } from '@/theme';

import type { TextSelection } from '../logic/textEdits';

interface FormulaFieldProps {
  text: string;
  /** Each new value focuses the field and moves its selection. */
  requestedSelection: TextSelection | undefined;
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
    // Deferred past the effect in which the web modal records the element to refocus on close.
    if (requestedSelection) queueMicrotask(() => inputRef.current?.focus());
  }, [requestedSelection]);

  return (
    <View style={[styles.field, { backgroundColor: colors.background, borderColor }]}>
      <ThemedTextInput
        // Android and browsers apply `inputMode` only when a field takes the focus.
        key={String(usesSystemKeyboard)}
        ref={inputRef}
        testID="formula-input"
        aria-label="Formula"
        aria-invalid={isInvalid}
        placeholder="2d6 + 3"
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
        onSubmitEditing={onSubmit}
        style={[styles.input, text !== '' && styles.filledInput]}
      />
      <Touchable
        aria-label={usesSystemKeyboard ? 'Use the dice keypad' : 'Use the keyboard'}
        onPress={onToggleKeyboard}
        style={styles.toggle}
      >
        {usesSystemKeyboard ? (
          <Icon name="keypad" />
        ) : (
          <AppText variant="label" color="textSecondary">
            abc
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', borderWidth: 1, borderRadius: RADII.small },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    paddingVertical: 4,
    fontSize: 20,
    // The caret indicates focus. An outline would flash as each key press takes and returns it.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  filledInput: { fontFamily: FONT_FAMILIES.bold },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.small,
  },
});

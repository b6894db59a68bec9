import { useEffect, useRef, useState } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type BlurEvent,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';

import { AppText, Icon, ThemedTextInput, Touchable } from '@/components';
import { FONT_FAMILIES, RADII, useLayoutMode, useTheme } from '@/theme';

import type { FormulaDraft } from '../hooks/useFormulaDraft';
import { MAX_KEY_FONT_SCALE } from './fontScale';

interface FormulaFieldProps {
  draft: FormulaDraft;
  label: string;
  placeholder?: string;
  testID?: string;
  autoFocus: boolean;
  isActive: boolean;
  /** Android and browsers apply this only when a field takes the focus, so a change needs a remount. */
  usesSystemKeyboard: boolean;
  onFocus?: () => void;
  onSubmit?: () => void;
  onToggleKeyboard: () => void;
}

export function FormulaField({
  draft,
  label,
  placeholder = 'e.g. 2d6 + 3',
  testID,
  autoFocus,
  isActive,
  usesSystemKeyboard,
  onFocus,
  onSubmit,
  onToggleKeyboard,
}: FormulaFieldProps) {
  const { text, requestedSelection, preservesFocus, isErrorRevealed, setSelection } = draft;
  const { colors } = useTheme();
  const { isCompact, fontScale } = useLayoutMode();
  const inputRef = useRef<TextInput>(null);
  const validBorderColor = isActive ? colors.accent : colors.borderStrong;
  const borderColor = isErrorRevealed ? colors.danger : validBorderColor;
  const maxHeight =
    (isCompact ? 2 : 4) * LINE_HEIGHT * Math.min(fontScale, MAX_KEY_FONT_SCALE) +
    2 * (VERTICAL_PADDING + BORDER_WIDTH);

  // On mount `autoFocus` applies instead: Android ignores a request before the view is attached.
  const [mountSelection] = useState(requestedSelection);
  useEffect(() => {
    if (requestedSelection && requestedSelection !== mountSelection && !preservesFocus)
      inputRef.current?.focus();
  }, [requestedSelection, mountSelection, preservesFocus]);

  // React DOM reports no selection change after a paste or a drag of the caret by touch. A keypad
  // press blurs a browser's field first, so the selection is read from the element then.
  const handleBlur = ({ target }: BlurEvent) => {
    const { selectionStart: start, selectionEnd: end } =
      target as unknown as Partial<HTMLTextAreaElement>;
    if (typeof start === 'number' && typeof end === 'number') setSelection({ start, end });
  };

  // react-native-web lacks `submitBehavior`, and would insert a line break.
  const handleWebKeyPress = (event: TextInputKeyPressEvent) => {
    const { key, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || isComposing) return;
    event.preventDefault();
    onSubmit?.();
  };

  return (
    <View>
      <ThemedTextInput
        ref={inputRef}
        testID={testID}
        aria-label={label}
        aria-invalid={isErrorRevealed}
        placeholder={placeholder}
        multiline
        maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
        autoFocus={autoFocus}
        inputMode={usesSystemKeyboard ? 'text' : 'none'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
        value={text}
        selection={requestedSelection}
        onChangeText={draft.setTypedText}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
        onFocus={onFocus}
        onBlur={handleBlur}
        onKeyPress={Platform.OS === 'web' ? handleWebKeyPress : undefined}
        onSubmitEditing={onSubmit}
        style={[
          styles.input,
          Platform.OS === 'web' && WEB_AUTO_HEIGHT_STYLE,
          text !== '' && styles.filledInput,
          isCompact && text.length > MAX_LARGE_TEXT_LENGTH && styles.longInput,
          { maxHeight, backgroundColor: colors.background, borderColor, outlineColor: borderColor },
        ]}
      />
      <Touchable
        aria-label={usesSystemKeyboard ? 'Use the dice keypad' : 'ABC, use the keyboard'}
        onPress={onToggleKeyboard}
        style={styles.toggle}
      >
        {usesSystemKeyboard ? (
          <Icon name="keypad" />
        ) : (
          <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
            abc
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const TOGGLE_WIDTH = 52;
/** About two lines on a narrow phone. A smaller font then fits three in the same height. */
const MAX_LARGE_TEXT_LENGTH = 36;
const LINE_HEIGHT = 24;
const VERTICAL_PADDING = 9;
/** Matches the web focus ring, which each keypad press removes and restores. */
const BORDER_WIDTH = 2;
/** A multiline field grows with its text on phones, and with this style in browsers. */
const WEB_AUTO_HEIGHT_STYLE: object = { fieldSizing: 'content' };

const styles = StyleSheet.create({
  input: {
    minHeight: 46,
    paddingLeft: 14,
    paddingRight: TOGGLE_WIDTH,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.small,
    fontSize: 19,
    lineHeight: LINE_HEIGHT,
  },
  filledInput: { fontFamily: FONT_FAMILIES.bold },
  longInput: { fontSize: 16, lineHeight: 19, paddingTop: 4, paddingBottom: 4 },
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

import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE, useTheme, useThemeScheme } from '@/theme';

import { selectFocusedText } from './selectFocusedText';
import { useTapGuard } from './tapGuard/useTapGuard';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput | null>;
}

/** Mobile Safari zooms the page when a field with a smaller font takes focus. */
const INPUT_FONT_SIZE = 16;

/** An Android `Modal` gains the window focus after it mounts, and shows no keyboard before. */
const ANDROID_FOCUS_DELAY_MS = 150;

/**
 * Enter keeps the focus, so that a refused value can be corrected. react-native-web lacks
 * `submitBehavior`, the successor of `blurOnSubmit`.
 */
const SUBMIT_PROPS = { returnKeyType: 'done', blurOnSubmit: false } as const;

export function ThemedTextInput({
  ref,
  autoFocus,
  onFocus,
  selectTextOnFocus,
  style,
  ...props
}: ThemedTextInputProps) {
  const { colors, textColorStyles } = useTheme();
  const scheme = useThemeScheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const [delaysFocus] = useState(autoFocus === true && Platform.OS === 'android');
  useEffect(() => {
    if (!delaysFocus) return;
    const timeoutId = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [delaysFocus]);

  // A phone focuses a field natively on release, unless it is read-only by then.
  const { viewProps, isIgnored } = useTapGuard();
  const [isTouchIgnored, setIsTouchIgnored] = useState(false);
  const handleTouchStart: TextInputProps['onTouchStart'] = (event) =>
    setIsTouchIgnored(isIgnored(event) && !autoFocus && !inputRef.current?.isFocused());

  const handleFocus: TextInputProps['onFocus'] = (event) => {
    if (selectTextOnFocus) selectFocusedText(event, inputRef.current, props.value);
    onFocus?.(event);
  };

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !delaysFocus}
      onFocus={handleFocus}
      selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
      {...viewProps}
      {...(autoFocus && { dataSet: { ...viewProps.dataSet, autoFocus } })}
      {...(props.onSubmitEditing && !props.multiline && SUBMIT_PROPS)}
      {...(isTouchIgnored && { readOnly: true })}
      onTouchStart={handleTouchStart}
      onTouchEnd={() => setIsTouchIgnored(false)}
      onTouchCancel={() => setIsTouchIgnored(false)}
      autoComplete="off"
      disableFullscreenUI
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, textColorStyles.textPrimary, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.medium, fontSize: INPUT_FONT_SIZE },
});

import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE, useTheme } from '@/theme';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Mobile Safari zooms the page when a field with a smaller font takes focus. */
const INPUT_FONT_SIZE = 16;

export function ThemedTextInput({ style, ...props }: ThemedTextInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      autoComplete="off"
      disableFullscreenUI
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[
        { fontFamily: FONT_FAMILIES.medium, fontSize: INPUT_FONT_SIZE, color: colors.textPrimary },
        style,
      ]}
      {...props}
    />
  );
}

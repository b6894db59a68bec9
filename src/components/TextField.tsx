import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  /** Replaces `hint` and marks the field as invalid. */
  error?: string | null;
  hint?: string;
}

export function TextField({ label, error, hint, style, ...props }: TextFieldProps) {
  const { colors } = useTheme();
  const borderColor = error ? colors.danger : colors.borderStrong;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <ThemedTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={[styles.input, { backgroundColor: colors.background, borderColor }, style]}
        {...props}
      />
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  input: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.small,
  },
});

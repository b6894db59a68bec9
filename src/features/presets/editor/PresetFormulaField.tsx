import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@/components';
import { parseNotation } from '@/core';

interface PresetFormulaFieldProps {
  ref: Ref<TextInput>;
  text: string;
  hasSubmitted: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function PresetFormulaField({
  ref,
  text,
  hasSubmitted,
  onChangeText,
  onSubmit,
}: PresetFormulaFieldProps) {
  const result = parseNotation(text);
  return (
    <TextField
      ref={ref}
      label="Formula"
      placeholder="1d20 + 7"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      value={text}
      error={hasSubmitted && !result.ok ? result.error.message : null}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
    />
  );
}

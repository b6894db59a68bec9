import type { Ref } from 'react';
import type { TextInput } from 'react-native';

export interface EditorFieldProps {
  ref: Ref<TextInput>;
  value: string;
  hasSubmitted: boolean;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

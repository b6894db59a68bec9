import { Platform, type FocusEvent, type TextInput } from 'react-native';

/** Completes `selectTextOnFocus`, which iOS applies to the `focus` command only, not to a tap. */
export function selectFocusedText(_event: FocusEvent, input: TextInput | null, text = ''): void {
  if (Platform.OS === 'ios') input?.setSelection(0, text.length);
}

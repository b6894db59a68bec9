import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { MAX_TABLE_TEXT_LENGTH } from '@/core/tables';

/**
 * Limits how much of a long paste the field lays out before `onChangeText` receives it. A phone
 * cuts the text just past a table's limit, so that `onChangeText` still sees and refuses it.
 */
export const useLongPaste: (
  inputRef: RefObject<TextInput | null>,
  onChangeText: (text: string) => void,
) => Pick<TextInputProps, 'maxLength'> = () => ({ maxLength: MAX_TABLE_TEXT_LENGTH + 2 });

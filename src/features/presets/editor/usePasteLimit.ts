import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { MAX_TABLE_TEXT_LENGTH } from '@/core/tables';

/**
 * Keeps a field from laying out a paste that is too long for a table. A phone cuts the text just
 * past the limit, so that `onChangeText` still sees and refuses it.
 */
export const usePasteLimit: (
  inputRef: RefObject<TextInput | null>,
  onRefuse: () => void,
) => Pick<TextInputProps, 'maxLength'> = () => ({ maxLength: MAX_TABLE_TEXT_LENGTH + 2 });

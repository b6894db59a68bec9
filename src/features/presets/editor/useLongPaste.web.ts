import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { exceedsTableTextLimit } from '@/core/tables';

import { needsPages } from './textPages';
import type * as native from './useLongPaste';

/** A browser inserts a paste line by line, and needs minutes for a million, so a long one bypasses it. */
function useWebLongPaste(
  inputRef: RefObject<TextInput | null>,
  onChangeText: (text: string) => void,
) {
  const handlePaste = useEffectEvent((event: ClipboardEvent) => {
    const pastedText = event.clipboardData?.getData('text/plain').replace(/\r\n?/g, '\n') ?? '';
    if (!needsPages(pastedText) && !exceedsTableTextLimit(pastedText)) return;
    event.preventDefault();
    const { value, selectionStart, selectionEnd } = event.target as HTMLTextAreaElement;
    onChangeText(value.slice(0, selectionStart) + pastedText + value.slice(selectionEnd));
  });
  useEffect(() => {
    const element = inputRef.current as unknown as HTMLElement;
    const listener = (event: ClipboardEvent) => handlePaste(event);
    element.addEventListener('paste', listener);
    return () => element.removeEventListener('paste', listener);
  }, [inputRef]);
  return {};
}

export const useLongPaste = useWebLongPaste satisfies typeof native.useLongPaste;

import type { TextInput } from 'react-native';

export type TextEdge = 'start' | 'end';

/** Moves the caret of `input`, which holds `text`, to `edge` and scrolls it into view. */
export function moveCaret(input: TextInput, text: string, edge: TextEdge): void {
  const index = edge === 'start' ? 0 : text.length;
  input.setSelection(index, index);
}

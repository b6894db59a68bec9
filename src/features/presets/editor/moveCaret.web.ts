import type * as native from './moveCaret';

/** A browser does not scroll to a selection that a script sets. */
export const moveCaret = ((input, text, edge) => {
  const element = input as unknown as HTMLTextAreaElement;
  const index = edge === 'start' ? 0 : text.length;
  element.setSelectionRange(index, index);
  element.scrollTop = edge === 'start' ? 0 : element.scrollHeight;
}) satisfies typeof native.moveCaret;

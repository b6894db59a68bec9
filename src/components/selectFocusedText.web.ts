import type * as native from './selectFocusedText';

/** Replaces `selectTextOnFocus`, whose timeout can run after the first keystrokes and select them. */
export const selectFocusedText = ((event) => {
  const element = event.target as unknown as HTMLInputElement;
  element.select();
  // The press that gave the focus goes on to set a caret.
  const controller = new AbortController();
  const options = { signal: controller.signal };
  element.addEventListener('click', () => element.select(), options);
  for (const type of ['click', 'pointerdown', 'input', 'blur']) {
    element.addEventListener(type, () => controller.abort(), options);
  }
}) satisfies typeof native.selectFocusedText;

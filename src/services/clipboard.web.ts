import type { Clipboard } from './types';

/** expo-clipboard's web module resolves to true even when the browser refuses the write. */
export const clipboard = {
  async writeText(text) {
    await navigator.clipboard.writeText(text);
  },
} satisfies Clipboard;

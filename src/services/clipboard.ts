import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './types';

export const clipboard: Clipboard = {
  async writeText(text) {
    const isWritten = await setStringAsync(text);
    if (!isWritten) throw new Error('Clipboard write was refused: setStringAsync returned false');
  },
};

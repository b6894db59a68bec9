import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from './types';

export const fileTransfer: FileTransfer = {
  async exportTextFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    try {
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      file.delete();
    }
  },

  async pickTextFile(maxByteCount) {
    // No type filter: Android providers report a JSON file under several MIME types.
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return { status: 'cancelled' };
    const cachedCopy = new File(assets[0].uri);
    try {
      if (cachedCopy.size > maxByteCount) return { status: 'too-large' };
      return { status: 'picked', text: await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },
};

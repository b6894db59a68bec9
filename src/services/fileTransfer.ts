import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileTransfer } from './types';

export function createFileTransfer(): FileTransfer {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  const deleteExports = () => {
    if (exportDirectory.exists) exportDirectory.delete();
  };
  try {
    deleteExports();
  } catch {
    // A failed cleanup must not stop the app from starting; the next export repeats it.
  }

  return {
    async exportTextFile(fileName, text) {
      deleteExports();
      exportDirectory.create();
      try {
        const file = new File(exportDirectory, fileName);
        file.write(text);
        await shareAsync(file.uri, { mimeType: 'application/json' });
      } finally {
        // On Android the receiving app can still be reading the file after shareAsync resolves,
        // so the file stays until the next export or start.
        if (Platform.OS === 'ios') deleteExports();
      }
    },

    async pickTextFile(maxByteCount) {
      // Android's picker copies to a directory that Expo Go may not read, so the app reads the
      // user's own file there, through its content:// URI.
      const copyToCacheDirectory = Platform.OS !== 'android';
      // No type filter: Android providers report a JSON file under several MIME types.
      const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory });
      if (canceled) return { status: 'cancelled' };
      const file = new File(assets[0].uri);
      try {
        if (file.size > maxByteCount) return { status: 'too-large' };
        return { status: 'picked', text: await file.text() };
      } finally {
        if (copyToCacheDirectory) file.delete();
      }
    },
  };
}

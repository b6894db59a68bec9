import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileTransfer } from './fileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('createFileTransfer', () => {
  it('shares the text, and deletes the file once no receiver can be reading it', async () => {
    let sharedText = '';
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedText = await new File(uri).text();
    });

    await createFileTransfer().exportTextFile('backup.json', '{"version":1}');

    const sharedFile = new File(jest.mocked(shareAsync).mock.calls[0][0]);
    expect(sharedText).toBe('{"version":1}');
    expect(sharedFile.name).toBe('backup.json');
    expect(sharedFile.exists).toBe(Platform.OS === 'android');
    createFileTransfer();
    expect(sharedFile.exists).toBe(false);
  });

  it.each([
    [4, { status: 'picked', text: 'null' }],
    [3, { status: 'too-large' }],
  ])(
    "deletes the picker's copy but never the user's file, given 4 bytes and maxByteCount %i",
    async (maxByteCount, expected) => {
      const userFile = new File(Paths.document, 'original.json');
      const cachedCopy = new File(Paths.cache, 'picked.json');
      userFile.write('null');
      jest.mocked(getDocumentAsync).mockImplementation(({ copyToCacheDirectory = true } = {}) => {
        if (copyToCacheDirectory) cachedCopy.write('null');
        const { uri, name } = copyToCacheDirectory ? cachedCopy : userFile;
        return Promise.resolve({ canceled: false, assets: [{ uri, name, lastModified: 0 }] });
      });

      expect(await createFileTransfer().pickTextFile(maxByteCount)).toEqual(expected);
      expect(getDocumentAsync).toHaveBeenLastCalledWith({
        copyToCacheDirectory: Platform.OS === 'ios',
      });
      expect(cachedCopy.exists).toBe(false);
      expect(userFile.exists).toBe(true);
    },
  );
});

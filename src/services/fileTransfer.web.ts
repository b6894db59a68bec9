import type * as native from './fileTransfer';

/** Safari reads the object URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function pickFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Safari on iOS dispatches no events to a detached input.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return input.files?.[0];
}

export const createFileTransfer = (() => ({
  exportTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve();
  },

  async pickTextFile(maxByteCount) {
    const file = await pickFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'too-large' };
    return { status: 'picked', text: await file.text() };
  },
})) satisfies typeof native.createFileTransfer;

import { formatFormula, getPresetPool, resolveCollection } from '@/core';
import { createBackupText, previewText } from '@test/backupActions';
import { createTestDataLayer } from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';

import { applyImport } from '.';

const LOCAL_PRESET = { id: 'bow', name: 'Bow', formula: '1d20 + 5' };
const UPDATED_PRESET = { ...LOCAL_PRESET, formula: '1d20 + 7' };
const LOCAL_COLLECTION = { id: 'default', name: 'Ilse', presets: [LOCAL_PRESET] };

async function previewCollection(collection = { ...LOCAL_COLLECTION, presets: [UPDATED_PRESET] }) {
  const storage = new MemoryStorage({ presets: [LOCAL_COLLECTION] });
  const app = await createTestDataLayer({ storage });
  const sections = { settings: null, dieTypes: [], rolls: [], presets: [collection] };
  const preview = await previewText(app, createBackupText({ kind: 'collection', ...sections }));
  return { app, storage, preview };
}

test('a conflicting preset is kept by default', async () => {
  const { app, preview } = await previewCollection();
  await applyImport(app, preview, preview.defaultOptions);
  expect(app.stores.presets.getValue()).toEqual([LOCAL_COLLECTION]);
});

test('a conflicting preset is replaced on request, also in the pool', async () => {
  const { app, storage, preview } = await previewCollection();
  app.actions.loadPool(getPresetPool(LOCAL_PRESET), LOCAL_PRESET);
  await applyImport(app, preview, { ...preview.defaultOptions, replacesPresets: true });
  expect(storage.readJson('presets')).toEqual([{ ...LOCAL_COLLECTION, presets: [UPDATED_PRESET] }]);
  expect(formatFormula(app.stores.pool.getState().pool)).toBe(UPDATED_PRESET.formula);
});

test('a failed replacement is reported and not displayed', async () => {
  const { app, storage, preview } = await previewCollection();
  storage.failingOperations.add('write');
  const options = { ...preview.defaultOptions, replacesPresets: true };
  await expect(applyImport(app, preview, options)).rejects.toThrow("couldn't be saved");
  expect(app.stores.presets.getValue()).toEqual([LOCAL_COLLECTION]);
});

test.each(['default', 'other'])('a shared collection with id %s becomes active', async (id) => {
  const presets = [{ ...LOCAL_PRESET, id: 'sling' }];
  const { app, preview } = await previewCollection({ id, name: 'Ilse', presets });
  await applyImport(app, preview, preview.defaultOptions);
  const { activeCollectionId } = app.stores.settings.getValue();
  expect(resolveCollection(app.stores.presets.getValue(), activeCollectionId).name).toBe(
    'Ilse (2)',
  );
});

import fc from 'fast-check';

import { exportText, importText } from '@test/backupActions';
import { collectionsArbitrary } from '@test/storedCollectionArbitraries';
import { createTestDataLayer, type TestDataLayer } from '@test/createTestDataLayer';
import backupVersion1 from '@test/fixtures/backupVersion1.json';
import backupVersion2 from '@test/fixtures/backupVersion2.json';
import storageVersion1 from '@test/fixtures/storageVersion1.json';
import storageVersion2 from '@test/fixtures/storageVersion2.json';
import { MemoryStorage } from '@test/MemoryStorage';
import { PROPERTY_OPTIONS } from '@test/poolArbitraries';

import { OPTIONAL_RECORD_GUARDS } from '../repositories/rollRepository';
import { DEFAULT_SETTINGS } from '../repositories/settingsRepository';

type StoredValues = Record<'settings' | 'dieTypes' | 'presets' | 'rolls', object>;

function getExpectedValues({ settings, dieTypes, presets, rolls }: StoredValues): StoredValues {
  return { settings: { ...DEFAULT_SETTINGS, ...settings }, dieTypes, presets, rolls };
}

function getDisplayedValues({ stores }: TestDataLayer) {
  return Object.fromEntries(
    stores.persistedStores.map((store) => [store.repository.key, store.getValue()]),
  );
}

describe.each([
  [1, storageVersion1, backupVersion1],
  [2, storageVersion2, backupVersion2],
])('version %i', (_, storedValues, backup) => {
  test('storage opens whole, and a write to each key keeps it whole', async () => {
    const storage = new MemoryStorage(storedValues);
    const app = await createTestDataLayer({ storage });
    expect(getDisplayedValues(app)).toEqual(getExpectedValues(storedValues));
    expect(app.stores.pool.getState().pool).toEqual(storedValues.settings.lastPool);
    expect(JSON.parse(await exportText(app))).not.toHaveProperty('unreadable');

    for (const store of app.stores.persistedStores)
      await store.updateValue(<Value>(value: Value) => value);
    expect(storage.readAllJson()).toEqual(getExpectedValues(storedValues));
  });

  test('a backup imports whole, in one write per key', async () => {
    const app = await createTestDataLayer();
    await importText(app, JSON.stringify(backup));
    expect(app.services.storage.readAllJson()).toEqual(getExpectedValues(backup));
    expect(app.services.storage.writtenKeys).toHaveLength(4);
  });
});

test('version-2 storage is exported as the version-2 backup', async () => {
  const storage = new MemoryStorage(storageVersion2);
  storage.items.set('presets.recovery', backupVersion2.unreadable.presets[0].text);
  expect(JSON.parse(await exportText(await createTestDataLayer({ storage })))).toEqual(
    backupVersion2,
  );
});

test.each(Object.keys(OPTIONAL_RECORD_GUARDS))(
  'the version-2 history covers the field %s',
  (name) => {
    expect(storageVersion2.rolls.flatMap(Object.keys)).toContain(name);
  },
);

test('export, Delete all local data and import return random collections unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(collectionsArbitrary, async (collections) => {
      const app = await createTestDataLayer();
      await app.stores.presets.updateValue(() => collections);
      const text = await exportText(app);
      await app.actions.deleteAllData();
      await importText(app, text);
      const restartedApp = await createTestDataLayer({ storage: app.services.storage });
      expect(restartedApp.stores.presets.getValue()).toEqual(collections);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});

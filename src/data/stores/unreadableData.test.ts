import type { PresetCollection } from '@/core';
import { createBackupText, exportText, importText, STORED_VALUES } from '@test/backupActions';
import { createTestDataLayer } from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';
import { createPlainHistory, createPlainRecord, getIds } from '@test/recordFactories';

import { listUnreadableParts } from './StorageRow';

const BOW = { id: 'bow', name: 'Bow', formula: '1d20 + 5' };
const FUTURE_PRESET = { id: 'future', name: 'Cards', formula: '2c52' };
const HIT = { min: 15, max: null, label: 'Hit' };

async function startApp(storage: MemoryStorage) {
  const app = await createTestDataLayer({ storage });
  return {
    ...app,
    storage,
    readJson: async (key: string) => {
      await storage.waitUntilIdle();
      return storage.readJson(key);
    },
    listAffectedKeys: () =>
      app.stores.persistedStores
        .filter(({ row }) => listUnreadableParts(row.unreadableData.getState()).length > 0)
        .map(({ repository }) => repository.key),
  };
}

function startWithPresets(...collections: object[]) {
  const presets = collections.map((fields, index) => ({
    id: `bag-${index}`,
    name: 'My rolls',
    presets: [],
    ...fields,
  }));
  return startApp(new MemoryStorage({ presets }));
}

describe('a key that does not parse', () => {
  const damagedText = JSON.stringify(STORED_VALUES.presets).slice(0, -1);

  function startDamagedApp() {
    const storage = new MemoryStorage();
    storage.items.set('presets', damagedText);
    return startApp(storage);
  }

  test('is exported before and after a save, and removed by its delete action only', async () => {
    const app = await startDamagedApp();
    const expectedFile = { unreadable: { presets: [{ text: damagedText }] } };
    expect(JSON.parse(await exportText(app))).toMatchObject(expectedFile);
    app.actions.savePreset(BOW, app.stores.presets.getValue()[0].id, BOW.id);
    expect(await app.readJson('presets')).toMatchObject([{ presets: [BOW] }]);
    expect(app.storage.items.get('presets.recovery')).toBe(damagedText);

    const restartedApp = await startApp(app.storage);
    await restartedApp.actions.deleteHistory();
    const text = await exportText(restartedApp);
    expect(JSON.parse(text)).toMatchObject(expectedFile);
    await restartedApp.actions.deleteAllPresets();
    expect(app.storage.items.size).toBe(0);
    expect(restartedApp.listAffectedKeys()).toEqual([]);

    await importText(restartedApp, text);
    expect(await app.readJson('presets')).toMatchObject([{ presets: [BOW] }]);
  });

  test('is not overwritten while its recovery key cannot be written', async () => {
    const { storage, actions } = await startDamagedApp();
    storage.failingKey = 'presets.recovery';
    storage.failingOperations.add('write');
    actions.saveCollectionName('New');
    await storage.waitUntilIdle();
    expect(storage.items.get('presets')).toBe(damagedText);
  });
});

test('unknown fields at every depth survive an edit and a move of their preset', async () => {
  const step = { name: 'Damage', formula: '1d8' };
  const stored = {
    ...BOW,
    icon: { glyph: 'bow' },
    isHidden: false,
    tags: ['ranged'],
    outcomes: [{ ...HIT, weight: 2 }],
    steps: [{ ...step, delay: 0 }],
  };
  const variables = [{ name: 'str', value: 3, max: 5 }];
  const { actions, readJson } = await startWithPresets(
    { presets: [stored], variables, note: 'x' },
    {},
  );
  actions.savePreset({ ...BOW, name: 'Longbow', outcomes: [HIT], steps: [step] }, 'bag-1', BOW.id);
  expect(await readJson('presets')).toEqual([
    { id: 'bag-0', name: 'My rolls', presets: [], variables, note: 'x' },
    { id: 'bag-1', name: 'My rolls', presets: [{ ...stored, name: 'Longbow' }] },
  ]);
});

test('a collection keeps its only variable and bonus when neither decodes', async () => {
  const lists = { variables: [{ name: 'str', value: 1.5 }], bonuses: [{ id: 'bless' }] };
  const { actions, readJson } = await startWithPresets(lists);
  actions.saveCollectionName('Ilse', 'bag-0');
  expect(await readJson('presets')).toEqual([{ id: 'bag-0', name: 'Ilse', presets: [], ...lists }]);
});

test('an undecodable record keeps its order, and is exported apart from the history', async () => {
  const [newer, older] = createPlainHistory('old', 2);
  const invalid = { ...createPlainRecord('invalid'), total: 5 };
  const app = await startApp(new MemoryStorage({ rolls: [newer, invalid, older] }));
  app.actions.rollQuickDie(6);
  expect(await app.readJson('rolls')).toEqual([expect.anything(), newer, invalid, older]);
  expect(JSON.parse(await exportText(app))).toMatchObject({
    rolls: [{}, newer, older],
    unreadable: { rolls: [{ json: invalid }] },
  });
});

test('an invalid setting is written back until the user changes that setting', async () => {
  const { actions, readJson, listAffectedKeys } = await startApp(
    new MemoryStorage({ settings: { theme: 'sepia' } }),
  );
  actions.updateSettings({ sound: false });
  expect(await readJson('settings')).toMatchObject({ theme: 'sepia', sound: false });
  expect(listAffectedKeys()).toEqual(['settings']);
  actions.updateSettings({ theme: 'dark' });
  expect(await readJson('settings')).toMatchObject({ theme: 'dark' });
  expect(listAffectedKeys()).toEqual([]);
});

test('an undecodable preset moves to the recovery key when an import drops its collection', async () => {
  const app = await startWithPresets({ presets: [FUTURE_PRESET] });
  await importText(app, createBackupText());
  expect(await app.readJson('presets')).toEqual(STORED_VALUES.presets);
  expect(await app.readJson('presets.recovery')).toEqual([FUTURE_PRESET]);
});

test('an imported preset is displayed although an undecodable one has its id', async () => {
  const damaged = { ...BOW, outcomes: 'Hit' };
  const app = await startWithPresets({ name: 'Ilse', presets: [damaged, { ...BOW, id: 'axe' }] });
  await importText(
    app,
    createBackupText({ presets: [{ id: 'bag-0', name: 'Ilse', presets: [BOW] }] }),
  );
  const { stores, actions, readJson } = await startApp(app.storage);
  expect(getIds(stores.presets.getValue()[0].presets)).toEqual(['axe', 'bow']);
  actions.deletePreset(BOW.id);
  expect(((await readJson('presets')) as PresetCollection[])[0].presets[1]).toEqual(damaged);
});

test('blank optional fields and records past the cap are not reported as unreadable', async () => {
  const presets = [
    { id: 'bag', name: 'Ilse', presets: [{ ...BOW, outcomes: [], color: null }], bonuses: [] },
  ];
  const app = await startApp(new MemoryStorage({ presets, rolls: createPlainHistory('old', 502) }));
  expect(app.listAffectedKeys()).toEqual([]);
  app.actions.rollQuickDie(6);
  expect(await app.readJson('rolls')).toHaveLength(500);
});

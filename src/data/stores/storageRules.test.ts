import { EMPTY_POOL } from '@/core';
import { STORED_VALUES } from '@test/backupActions';
import { createTestServices, type TestDataLayer } from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';
import { getIds } from '@test/recordFactories';
import { startStoredApp } from '@test/startStoredApp';

import { createDataLayer } from '../createDataLayer';
import { DEFAULT_SETTINGS } from '../repositories/settingsRepository';

type Actions = TestDataLayer['actions'];

const { settings, dieTypes, presets, rolls } = STORED_VALUES;

const DEFAULT_VALUES = {
  settings: DEFAULT_SETTINGS,
  dieTypes: [],
  rolls: [],
  presets: [{ id: expect.any(String) as unknown, name: 'My rolls', presets: [] }],
};

const KEY_CASES = [
  {
    key: 'settings',
    storeName: 'settings',
    changeValue: (actions: Actions) => actions.updateSettings({ haptics: false }),
    deleteValue: (actions: Actions) => actions.resetSettings(),
  },
  {
    key: 'dieTypes',
    storeName: 'customDice',
    changeValue: (actions: Actions) => actions.addCustomDie(7, null),
    deleteValue: (actions: Actions) => actions.deleteCustomDice(),
  },
  {
    key: 'rolls',
    storeName: 'history',
    changeValue: (actions: Actions) => actions.rollQuickDie(6),
    deleteValue: (actions: Actions) => actions.deleteHistory(),
  },
  {
    key: 'presets',
    storeName: 'presets',
    changeValue: (actions: Actions) => void actions.saveCollectionName('New'),
    deleteValue: (actions: Actions) => actions.deleteAllPresets(),
  },
] as const;

beforeEach(() => jest.useFakeTimers());

test('a read that throws once erases nothing', async () => {
  const storage = new MemoryStorage(STORED_VALUES);
  storage.failingOperations.add('read');
  const { stores, actions, rollDie, readRecordIds } = await startStoredApp(storage);
  storage.failingOperations.clear();
  const recordId = rollDie();
  actions.updateSettings({ haptics: false });
  await storage.waitUntilIdle();
  expect(readRecordIds()).toEqual([recordId, ...getIds(rolls)]);
  expect(getIds(stores.history.getValue())).toEqual(readRecordIds());
  expect(storage.readJson('settings')).toEqual({ ...settings, haptics: false });
});

describe.each(KEY_CASES)('the key $key', ({ key, storeName, changeValue, deleteValue }) => {
  test('is not written while reads throw, but can be deleted', async () => {
    const storage = new MemoryStorage(STORED_VALUES);
    storage.failingOperations.add('read');
    storage.failingKey = key;
    const { stores, actions, getToastMessage } = await startStoredApp(storage);
    const { displayName } = stores[storeName].repository;
    expect(stores[storeName].getValue()).toEqual(DEFAULT_VALUES[key]);
    expect(getToastMessage()).toBe(`Couldn't load your ${displayName}.`);

    changeValue(actions);
    await storage.waitUntilIdle();
    expect(storage.writtenKeys).toEqual([]);
    expect(await deleteValue(actions)).toBe(true);
    expect(storage.items.has(key)).toBe(false);
  });

  test('reports a failed write, and keeps displaying the change', async () => {
    const { storage, stores, actions, getToastMessage } = await startStoredApp();
    storage.failingOperations.add('write');
    changeValue(actions);
    await storage.waitUntilIdle();
    expect(getToastMessage()).toMatch(/^Couldn't /);
    expect(stores[storeName].getValue()).not.toEqual(STORED_VALUES[key]);
  });

  test('reports a failed delete, and displays the stored value again', async () => {
    const { storage, stores, actions, getToastMessage } = await startStoredApp();
    storage.failingOperations.add('remove');
    expect(await deleteValue(actions)).toBe(false);
    expect(getToastMessage()).toMatch(/^Couldn't delete your /);
    expect(stores[storeName].getValue()).toEqual(STORED_VALUES[key]);
  });

  test.each([
    '',
    '[{"id":"a",',
    'undefined',
    'null',
    '42',
    '"text"',
    key === 'settings' ? '[]' : '{}',
  ])('starts with its default and a notice when it holds %j', async (text) => {
    const storage = new MemoryStorage(STORED_VALUES);
    storage.items.set(key, text);
    const { stores, actions, getToastMessage } = await startStoredApp(storage);
    expect(stores.app.getState().isHydrated).toBe(true);
    expect(getToastMessage()).toMatch(/damaged data/);
    for (const keyCase of KEY_CASES) {
      const store = stores[keyCase.storeName];
      expect(store.getValue()).toEqual(
        keyCase.key === key ? DEFAULT_VALUES[key] : STORED_VALUES[keyCase.key],
      );
    }

    changeValue(actions);
    await storage.waitUntilIdle();
    expect(storage.readJson(key)).toEqual(stores[storeName].getValue());
  });
});

test('an invalid item or setting affects no other', async () => {
  const { stores } = await startStoredApp(
    new MemoryStorage({
      settings: { ...settings, sound: 'no', lastPool: { groups: 7 } },
      dieTypes: [{ ...dieTypes[0], id: 'standard', sides: 6 }, ...dieTypes],
      rolls: [null, ...rolls],
      presets: [
        [],
        ...presets.map((collection) => ({ ...collection, presets: [{}, ...collection.presets] })),
      ],
    }),
  );
  expect(stores.settings.getValue()).toEqual({ ...settings, sound: true, lastPool: null });
  expect(stores.customDice.getValue()).toEqual(dieTypes);
  expect(stores.history.getValue()).toEqual(rolls);
  expect(stores.presets.getValue()).toEqual(presets);
});

describe('hydration', () => {
  test('writes nothing', async () => {
    const { storage } = await startStoredApp();
    await storage.waitUntilIdle();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('ends before a change made during it is saved', async () => {
    const storage = new MemoryStorage(STORED_VALUES);
    storage.latencyMs = 10;
    const { actions } = createDataLayer(createTestServices({ storage }));
    const keysWrittenDuringHydration = actions.hydrateStores().then(() => [...storage.writtenKeys]);
    actions.updateSettings({ haptics: false });
    await jest.runAllTimersAsync();
    expect(await keysWrittenDuringHydration).toEqual([]);
    expect(storage.readJson('settings')).toEqual({ ...settings, haptics: false });
  });
});

test('after Delete all local data, no key is written until the user changes it', async () => {
  const { storage, stores, actions } = await startStoredApp();
  actions.watchExternalChanges();
  storage.failingOperations.add('write');
  for (const { changeValue } of KEY_CASES) changeValue(actions);
  await storage.waitUntilIdle();
  storage.failingOperations.clear();

  expect(await actions.deleteAllData()).toBe(true);
  storage.emitExternalChange(null);
  await storage.waitUntilIdle();
  expect(storage.items.size).toBe(0);
  expect(stores.pool.getState().pool).toEqual(EMPTY_POOL);
  expect(stores.stage.getState().roll).toBeNull();

  actions.updateSettings({ theme: 'light' });
  await storage.waitUntilIdle();
  expect(storage.writtenKeys).toEqual(['settings']);
  expect(storage.readJson('settings')).toEqual({ ...DEFAULT_SETTINGS, theme: 'light' });
});

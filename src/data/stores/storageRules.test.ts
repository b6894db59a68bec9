import { EMPTY_POOL, MAX_HISTORY_LENGTH, type RollRecord } from '@/core';
import { STORED_VALUES } from '@test/backupActions';
import {
  createTestDataLayer,
  createTestServices,
  type TestDataLayer,
} from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';
import { createPlainHistory, getIds } from '@test/recordFactories';

import { createDataLayer } from '../createDataLayer';
import { MAX_ROW_BYTE_COUNT } from '../repositories/repository';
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

async function startApp(storage = new MemoryStorage(STORED_VALUES)) {
  const dataLayer = await createTestDataLayer({ storage });
  return {
    ...dataLayer,
    storage,
    getToastMessage: () => dataLayer.stores.app.getState().toast?.message,
    readRecordIds: () => getIds((storage.readJson('rolls') ?? []) as RollRecord[]),
    /** Returns the id of the new record. */
    rollDie: () => {
      dataLayer.actions.rollQuickDie(6);
      return dataLayer.stores.stage.getState().roll?.recordIds[0];
    },
  };
}

beforeEach(() => jest.useFakeTimers());

describe('the queue', () => {
  test('200 taps against slow storage give 200 records in order, in fewer writes', async () => {
    const { storage, stores, rollDie, readRecordIds } = await startApp(new MemoryStorage());
    storage.latencyMs = 50;
    const expectedIds = [];
    for (let tapIndex = 0; tapIndex < 200; tapIndex++) {
      expectedIds.unshift(rollDie());
      await jest.advanceTimersByTimeAsync(7);
      expect(stores.history.getValue()).toHaveLength(tapIndex + 1);
    }
    await jest.runAllTimersAsync();
    expect(readRecordIds()).toEqual(expectedIds);
    expect(storage.writtenKeys.length).toBeLessThan(20);
  });

  test('the 501st record removes the oldest in the same write', async () => {
    const history = createPlainHistory('old', MAX_HISTORY_LENGTH);
    const { storage, rollDie, readRecordIds } = await startApp(
      new MemoryStorage({ rolls: history }),
    );
    const recordId = rollDie();
    await storage.waitUntilIdle();
    expect(readRecordIds()).toEqual([recordId, ...getIds(history).slice(0, -1)]);
    expect(storage.writtenKeys).toEqual(['rolls']);
  });

  test('history is in insertion order when the clock goes back', async () => {
    const { storage, services, rollDie } = await startApp(new MemoryStorage());
    const firstId = rollDie();
    services.getCurrentDate = () => new Date(0);
    const secondId = rollDie();
    await storage.waitUntilIdle();
    expect(getIds((await startApp(storage)).stores.history.getValue())).toEqual([
      secondId,
      firstId,
    ]);
  });

  test.each([
    ['is queued', null],
    ['reads', 5],
    ['writes', 15],
  ])('a delete while a write %s restores nothing and keeps later rolls', async (_, elapsedMs) => {
    const { storage, stores, actions, rollDie, readRecordIds } = await startApp();
    storage.latencyMs = 10;
    rollDie();
    if (elapsedMs !== null) await jest.advanceTimersByTimeAsync(elapsedMs);
    void actions.deleteHistory();
    const displayedLengths: number[] = [];
    stores.history.state.subscribe((records) => displayedLengths.push(records.length));
    const laterId = rollDie();
    await jest.runAllTimersAsync();
    expect(readRecordIds()).toEqual([laterId]);
    expect(new Set(displayedLengths)).toEqual(new Set([1]));
  });

  test('two instances that roll together lose nothing, and reload on a change', async () => {
    const storage = new MemoryStorage();
    const apps = [await startApp(storage), await startApp(storage)];
    for (const { actions } of apps) actions.watchExternalChanges();
    storage.latencyMs = 10;
    for (let tapIndex = 0; tapIndex < 40; tapIndex++) {
      apps[tapIndex % 2].rollDie();
      await jest.advanceTimersByTimeAsync(3);
    }
    await jest.runAllTimersAsync();
    storage.emitExternalChange('rolls');
    await jest.runAllTimersAsync();
    expect(storage.readJson('rolls')).toHaveLength(40);
    for (const { stores } of apps)
      expect(stores.history.getValue()).toEqual(storage.readJson('rolls'));
  });

  test('a refused lock fails one write only', async () => {
    const { storage, rollDie, readRecordIds } = await startApp(new MemoryStorage());
    jest.spyOn(storage, 'runExclusive').mockRejectedValueOnce(new Error('lock refused'));
    const firstId = rollDie();
    await storage.waitUntilIdle();
    const secondId = rollDie();
    await storage.waitUntilIdle();
    expect(readRecordIds()).toEqual([secondId, firstId]);
  });
});

describe('a failed history write', () => {
  test('shows the result and the toast, and is retried with the next write', async () => {
    const { storage, stores, rollDie, readRecordIds, getToastMessage } = await startApp();
    storage.failingOperations.add('write');
    const firstId = rollDie();
    await storage.waitUntilIdle();
    expect(stores.stage.getState().roll?.entries).toHaveLength(1);
    expect(getToastMessage()).toBe("Couldn't save to history.");

    storage.failingOperations.clear();
    const secondId = rollDie();
    await storage.waitUntilIdle();
    expect(readRecordIds()).toEqual([secondId, firstId, ...getIds(rolls)]);
  });

  test('duplicates nothing if the value was stored before the error', async () => {
    const { storage, rollDie, readRecordIds } = await startApp(new MemoryStorage());
    jest.spyOn(storage, 'setItem').mockImplementationOnce((key, text) => {
      storage.items.set(key, text);
      return Promise.reject(new Error('failure after the commit'));
    });
    const firstId = rollDie();
    await storage.waitUntilIdle();
    const secondId = rollDie();
    await storage.waitUntilIdle();
    expect(readRecordIds()).toEqual([secondId, firstId]);
  });

  test('is the result of a value that Android could not read back', async () => {
    const { storage, stores } = await startApp();
    const formula = 'é'.repeat(MAX_ROW_BYTE_COUNT / 2);
    expect(await stores.history.commitValue(([record]) => [{ ...record, formula }])).toBe(false);
    expect(storage.writtenKeys).toEqual([]);
  });
});

test.each([
  ['a write to another key', (actions: Actions) => actions.rollQuickDie(6)],
  ['the removal of another key', (actions: Actions) => void actions.deleteHistory()],
])('a failed write is retried after %s', async (_, changeOtherKey) => {
  const { storage, stores, actions } = await startApp();
  storage.failingOperations.add('write');
  actions.savePreset({ name: 'Bow', formula: '1d8' }, presets[0].id);
  await storage.waitUntilIdle();
  storage.failingOperations.clear();
  changeOtherKey(actions);
  await storage.waitUntilIdle();
  expect(storage.items.get('presets')).toContain('Bow');
  expect(storage.readJson('presets')).toEqual(stores.presets.getValue());
});

test('Reset settings changes only the theme, the switches and the dice set', async () => {
  const state = {
    lastPool: settings.lastPool,
    lastPresetId: 'attack',
    panelView: 'presets',
    activeCollectionId: 'default',
    activeBonusIds: ['bless'],
    recentTargets: [{ value: 45, comparison: '<=' }],
  };
  const { storage, actions } = await startApp(
    new MemoryStorage({ presets, settings: { ...settings, ...state, diceSetId: 'bone' } }),
  );
  expect(await actions.resetSettings()).toBe(true);
  expect(storage.readJson('settings')).toEqual({ ...DEFAULT_SETTINGS, ...state });
});

describe('Undo of deleted records', () => {
  test.each([[[0]], [[2, 3, 5]], [[8]]])(
    'restores the indices %j below a later roll, once',
    async (indices) => {
      const { storage, stores, actions, rollDie, readRecordIds } = await startApp();
      actions.deleteRollRecords(indices.map((index) => rolls[index].id));
      const laterId = rollDie();
      await storage.waitUntilIdle();
      expect(readRecordIds()).toHaveLength(1 + rolls.length - indices.length);
      const undo = stores.app.getState().toast?.action;
      undo?.run();
      undo?.run();
      await storage.waitUntilIdle();
      expect(readRecordIds()).toEqual([laterId, ...getIds(rolls)]);
    },
  );

  test('is withdrawn by Delete history', async () => {
    const { stores, actions } = await startApp();
    actions.deleteRollRecords([rolls[0].id]);
    await actions.deleteHistory();
    expect(stores.app.getState().toast).toBeNull();
  });
});

test('a read that throws once erases nothing', async () => {
  const storage = new MemoryStorage(STORED_VALUES);
  storage.failingOperations.add('read');
  const { stores, actions, rollDie, readRecordIds } = await startApp(storage);
  storage.failingOperations.clear();
  const recordId = rollDie();
  actions.updateSettings({ haptics: false });
  await storage.waitUntilIdle();
  expect(readRecordIds()).toEqual([recordId, ...getIds(rolls)]);
  expect(getIds(stores.history.getValue())).toEqual(readRecordIds());
  expect(storage.readJson('settings')).toEqual({ ...settings, haptics: false });
});

test('a failed Clear all keeps the roll and the row delete that were queued before it', async () => {
  const { storage, stores, actions, rollDie, readRecordIds } = await startApp();
  storage.failingOperations.add('remove');
  const recordId = rollDie();
  actions.deleteRollRecords([rolls[0].id]);
  await actions.deleteHistory();
  expect(readRecordIds()).toEqual([recordId, ...getIds(rolls).slice(1)]);
  expect(getIds(stores.history.getValue())).toEqual(readRecordIds());
});

describe.each(KEY_CASES)('the key $key', ({ key, storeName, changeValue, deleteValue }) => {
  test('is not written while reads throw, but can be deleted', async () => {
    const storage = new MemoryStorage(STORED_VALUES);
    storage.failingOperations.add('read');
    storage.failingKey = key;
    const { stores, actions, getToastMessage } = await startApp(storage);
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
    const { storage, stores, actions, getToastMessage } = await startApp();
    storage.failingOperations.add('write');
    changeValue(actions);
    await storage.waitUntilIdle();
    expect(getToastMessage()).toMatch(/^Couldn't /);
    expect(stores[storeName].getValue()).not.toEqual(STORED_VALUES[key]);
  });

  test('reports a failed delete, and displays the stored value again', async () => {
    const { storage, stores, actions, getToastMessage } = await startApp();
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
    const { stores, actions, getToastMessage } = await startApp(storage);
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
  const { stores } = await startApp(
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
    const { storage } = await startApp();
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
  const { storage, stores, actions } = await startApp();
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

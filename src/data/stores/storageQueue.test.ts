import { MAX_HISTORY_LENGTH } from '@/core';
import { STORED_VALUES } from '@test/backupActions';
import type { TestDataLayer } from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';
import { createPlainHistory, getIds } from '@test/recordFactories';
import { startStoredApp } from '@test/startStoredApp';

import { MAX_ROW_BYTE_COUNT } from '../repositories/repository';

type Actions = TestDataLayer['actions'];

const { presets, rolls } = STORED_VALUES;

beforeEach(() => jest.useFakeTimers());

describe('the queue', () => {
  test('200 taps against slow storage give 200 records in order, in fewer writes', async () => {
    const { storage, stores, rollDie, readRecordIds } = await startStoredApp(new MemoryStorage());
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
    const { storage, rollDie, readRecordIds } = await startStoredApp(
      new MemoryStorage({ rolls: history }),
    );
    const recordId = rollDie();
    await storage.waitUntilIdle();
    expect(readRecordIds()).toEqual([recordId, ...getIds(history).slice(0, -1)]);
    expect(storage.writtenKeys).toEqual(['rolls']);
  });

  test('history is in insertion order when the clock goes back', async () => {
    const { storage, services, rollDie } = await startStoredApp(new MemoryStorage());
    const firstId = rollDie();
    services.getCurrentDate = () => new Date(0);
    const secondId = rollDie();
    await storage.waitUntilIdle();
    expect(getIds((await startStoredApp(storage)).stores.history.getValue())).toEqual([
      secondId,
      firstId,
    ]);
  });

  test.each([
    ['is queued', null],
    ['reads', 5],
    ['writes', 15],
  ])('a delete while a write %s restores nothing and keeps later rolls', async (_, elapsedMs) => {
    const { storage, stores, actions, rollDie, readRecordIds } = await startStoredApp();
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
    const apps = [await startStoredApp(storage), await startStoredApp(storage)];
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
    const { storage, rollDie, readRecordIds } = await startStoredApp(new MemoryStorage());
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
    const { storage, stores, rollDie, readRecordIds, getToastMessage } = await startStoredApp();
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
    const { storage, rollDie, readRecordIds } = await startStoredApp(new MemoryStorage());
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
    const { storage, stores } = await startStoredApp();
    const formula = 'é'.repeat(MAX_ROW_BYTE_COUNT / 2);
    expect(await stores.history.commitValue(([record]) => [{ ...record, formula }])).toBe(false);
    expect(storage.writtenKeys).toEqual([]);
  });
});

test.each([
  ['a write to another key', (actions: Actions) => actions.rollQuickDie(6)],
  ['the removal of another key', (actions: Actions) => void actions.deleteHistory()],
])('a failed write is retried after %s', async (_, changeOtherKey) => {
  const { storage, stores, actions } = await startStoredApp();
  storage.failingOperations.add('write');
  actions.savePreset({ name: 'Bow', formula: '1d8' }, presets[0].id);
  await storage.waitUntilIdle();
  storage.failingOperations.clear();
  changeOtherKey(actions);
  await storage.waitUntilIdle();
  expect(storage.items.get('presets')).toContain('Bow');
  expect(storage.readJson('presets')).toEqual(stores.presets.getValue());
});

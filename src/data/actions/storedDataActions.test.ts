import { STORED_VALUES } from '@test/backupActions';
import { MemoryStorage } from '@test/MemoryStorage';
import { getIds } from '@test/recordFactories';
import { startStoredApp } from '@test/startStoredApp';

import { DEFAULT_SETTINGS } from '../repositories/settingsRepository';

const { settings, presets, rolls } = STORED_VALUES;

test('Reset settings changes only the theme, the switches and the dice set', async () => {
  const state = {
    lastPool: settings.lastPool,
    lastPresetId: 'attack',
    panelView: 'presets',
    activeCollectionId: 'default',
    activeBonusIds: ['bless'],
    recentTargets: [{ value: 45, comparison: '<=' }],
  };
  const { storage, actions } = await startStoredApp(
    new MemoryStorage({ presets, settings: { ...settings, ...state, diceSetId: 'bone' } }),
  );
  expect(await actions.resetSettings()).toBe(true);
  expect(storage.readJson('settings')).toEqual({ ...DEFAULT_SETTINGS, ...state });
});

describe('Undo of deleted records', () => {
  test.each([[[0]], [[2, 3, 5]], [[8]]])(
    'restores the indices %j below a later roll, once',
    async (indices) => {
      const { storage, stores, actions, rollDie, readRecordIds } = await startStoredApp();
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
    const { stores, actions } = await startStoredApp();
    actions.deleteRollRecords([rolls[0].id]);
    await actions.deleteHistory();
    expect(stores.app.getState().toast).toBeNull();
  });
});

test('a failed Clear all keeps the roll and the row delete that were queued before it', async () => {
  const { storage, stores, actions, rollDie, readRecordIds } = await startStoredApp();
  storage.failingOperations.add('remove');
  const recordId = rollDie();
  actions.deleteRollRecords([rolls[0].id]);
  await actions.deleteHistory();
  expect(readRecordIds()).toEqual([recordId, ...getIds(rolls).slice(1)]);
  expect(getIds(stores.history.getValue())).toEqual(readRecordIds());
});

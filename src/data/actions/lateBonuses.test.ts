import { getRecordEntry, listLateBonuses, type Bonus, type Preset } from '@/core';
import { createPresetApp, restartApp } from '@test/presetApp';

import type { PresetRollOptions } from '../stores/sessionState';

const BONUSES: Bonus[] = [
  { id: 'invoke', name: 'Invoke', formula: '+2', scope: 'all' },
  { id: 'aim', name: 'Aim', formula: '@dex', scope: 'd20' },
  { id: 'blessed', name: 'Blessed', formula: '+1d4', scope: 'all' },
];

async function rollCheck(content: Partial<Preset>, options?: PresetRollOptions) {
  const app = await createPresetApp(
    {
      presets: [{ id: 'check', name: 'Check', formula: '1d20', ...content }],
      variables: [{ name: 'dex', value: 3 }],
      bonuses: BONUSES,
    },
    [3, 2, 3, 1],
  );
  app.actions.rollPreset('check', options);
  function getStageRoll() {
    const { roll } = app.stores.stage.getState();
    if (!roll) throw new Error('the stage has no roll');
    return roll;
  }
  const listOffers = () => listLateBonuses(getStageRoll().entries, app.stores.presets.getValue());
  return {
    app,
    listOfferedNames: () => listOffers().map(({ bonus }) => bonus.name),
    listAmounts: () => listOffers().map(({ amount }) => amount),
    addInvoke: () => app.actions.addLateBonus(getStageRoll(), listOffers()[0]),
  };
}

test.each<[Partial<Preset>, PresetRollOptions, string[]]>([
  [{}, {}, ['Invoke', 'Aim']],
  [{ formula: '2d6' }, {}, ['Invoke']],
  [{ formula: '2x 1d20' }, {}, []],
  [{ formula: '1d8' }, { criticalEffect: 'doubleTotal' }, []],
  [{ outcomes: [{ min: 1, max: 20, label: 'Wolves' }] }, {}, []],
  [{ steps: [{ name: 'Damage', formula: '1d6', per: 'success' }] }, { stepIndex: 0 }, []],
])('the roll %j with the options %j offers %j', async (content, options, expectedNames) => {
  expect((await rollCheck(content, options)).listOfferedNames()).toEqual(expectedNames);
});

test.each<[string, PresetRollOptions, number]>([
  ['4dF + 1 vs 4', {}, 4],
  ['1d20 + 1 vs 6', { d20Mode: 'advantage' }, 6],
  ['1d6 * 2 vs 1d4 + 5', {}, 8],
])(
  'a late bonus turns the record of %s %j into a success of %i',
  async (formula, options, total) => {
    const { app, addInvoke } = await rollCheck({ formula }, options);
    const [{ id, groups, grade }] = app.stores.history.getValue();
    expect(grade).toBe('failure');
    addInvoke();
    const records = (await restartApp(app)).stores.history.getValue();
    expect(records).toMatchObject([
      { id, groups, total, grade: 'success', bonusNames: ['Invoke'] },
    ]);
    expect(getRecordEntry(records[0]).result.total).toBe(total);
  },
);

test('a late bonus is added once, and its toggle is spent', async () => {
  const { app, addInvoke, listOfferedNames } = await rollCheck({});
  app.actions.toggleBonus('invoke');
  addInvoke();
  expect(listOfferedNames()).toEqual(['Aim']);
  app.actions.rollPanelSelection();
  expect(app.stores.history.getValue()).toMatchObject([
    { formula: '1d20' },
    { formula: '1d20 + 2' },
  ]);
});

test('the amount of a bonus includes the values of its variables', async () => {
  expect((await rollCheck({})).listAmounts()).toEqual([2, 3]);
});

test('Undo restores a record with the bonus that was added after its deletion', async () => {
  const { app, addInvoke } = await rollCheck({});
  app.actions.deleteRollRecords([app.stores.history.getValue()[0].id]);
  addInvoke();
  app.actions.rollPreset('check');
  app.stores.app.getState().toast?.action?.run();
  expect(app.stores.history.getValue()).toMatchObject([
    { total: 2 },
    { total: 5, bonusNames: ['Invoke'] },
  ]);
});

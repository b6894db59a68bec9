import { formatFormula, type Preset, type TargetChoice } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';
import { parsePool } from '@test/parsePool';
import { createPresetApp, listRolledFormulas, restartApp } from '@test/presetApp';

const ATTACK: Preset = {
  id: 'attack',
  name: 'Attack',
  formula: '1d20 + 5',
  outcomeRules: getRuleSet('attack').text,
  steps: [{ name: 'Damage', formula: '1d8' }],
};

function createChoice(value: number, outcomeRules: string | null = null): TargetChoice {
  return { target: { value, comparison: '>=' }, outcomeRules };
}

test('a target set after the roll updates the same record', async () => {
  const app = await createPresetApp({}, [10]);
  app.actions.loadAndRollPool(parsePool('1d20 + 5'));
  const [{ id }] = app.stores.history.getValue();
  app.actions.setTarget(createChoice(16));
  expect(app.stores.history.getValue()).toMatchObject([{ id, grade: 'failure' }]);
  app.actions.setTarget(createChoice(15));
  expect(app.stores.stage.getState().showsRolledDice).toBe(true);

  const { stores } = await restartApp(app);
  expect(stores.history.getValue()).toMatchObject([
    { id, formula: '1d20 + 5 vs 15', total: 15, grade: 'success' },
  ]);
  expect(formatFormula(stores.pool.getState().pool)).toBe('1d20 + 5 vs 15');
});

test('removing the target removes the grade, and the dice of an opposed roll', async () => {
  const app = await createPresetApp({}, [9, 14]);
  app.actions.loadAndRollPool(parsePool('1d20 + 3 vs 1d20'));
  app.actions.setTarget({ target: null, outcomeRules: null });
  const [record] = (await restartApp(app)).stores.history.getValue();
  expect(record).toMatchObject({ formula: '1d20 + 3', groups: [{ values: [9] }], total: 12 });
  expect(record.grade).toBeUndefined();
});

test('a target leaves a roll with another modifier unchanged', async () => {
  const app = await createPresetApp({});
  app.actions.loadAndRollPool(parsePool('1d20'));
  app.actions.stepModifier(1);
  app.actions.setTarget(createChoice(15));
  app.actions.rollStageDice();
  expect(listRolledFormulas(app)).toEqual(['1d20', '1d20 + 1 vs 15']);
});

test('a target applies only to the quick die, pool or preset that it was set on', async () => {
  const app = await createPresetApp({ presets: [ATTACK] });
  const { actions } = app;
  actions.rollQuickDie(20);
  actions.setTarget(createChoice(11));
  actions.rollQuickDie(6);
  actions.rollPreset('attack');
  actions.setTarget(createChoice(12));
  actions.rollNextStep();
  actions.loadAndRollPool(parsePool('2d6'));
  actions.setTarget(createChoice(7));
  actions.clearPool();
  actions.addPoolDie(4);
  actions.rollStageDice();
  actions.rollQuickDie(20);
  actions.rollPreset('attack');
  expect(listRolledFormulas(app)).toEqual([
    '1d20 vs 11',
    '1d6',
    '1d20 + 5 vs 12',
    '1d8',
    '2d6 vs 7',
    '1d4',
    '1d20 vs 11',
    '1d20 + 5 vs 12',
  ]);

  const restarted = await restartApp(app);
  restarted.actions.rollPreset('attack');
  expect(listRolledFormulas(restarted).at(-1)).toBe('1d20 + 5');
});

test('a target set on the empty stage goes to the first dice that are chosen', async () => {
  const app = await createPresetApp({});
  app.actions.setTarget(createChoice(15));
  app.actions.addPoolDie(20);
  app.actions.rollStageDice();
  app.actions.clearPool();
  app.actions.rollQuickDie(8);
  expect(listRolledFormulas(app)).toEqual(['1d20 vs 15', '1d8']);
});

test('chosen rules survive a restart and a re-roll from History', async () => {
  const app = await createPresetApp({}, [10]);
  app.actions.loadAndRollPool(parsePool('1d20'));
  app.actions.setTarget(createChoice(1, 'success when margin >= 0: Hit'));
  const { actions, stores } = await restartApp(app);
  actions.rollStageDice();
  actions.clearPool();
  actions.rerollRecord(stores.history.getValue()[1]);
  expect(stores.history.getValue().map((record) => record.outcomeLabel)).toEqual([
    'Hit',
    'Hit',
    'Hit',
  ]);
});

test('a late target keeps the bonus dice that were rolled', async () => {
  const bonuses = [{ id: 'aid', name: 'Aid', formula: '+1d4', scope: 'd20' } as const];
  const { actions, stores } = await createPresetApp({ presets: [ATTACK], bonuses }, [8, 3]);
  actions.toggleBonus('aid');
  actions.rollPreset('attack');
  actions.setTarget(createChoice(16));
  expect(stores.history.getValue()).toMatchObject([
    { formula: '1d20 + 1d4 + 5 vs 16', outcomeLabel: 'Hit', bonusNames: ['Aid'] },
  ]);
});

test.each([
  ['1d20 vs 10', '1d20 vs 10', true],
  ['1d6 vs 2d10', '1d6 vs 4', false],
])(
  'resetTarget restores %s and records the last roll as %s',
  async (formula, expectedFormula, showsRolledDice) => {
    const app = await createPresetApp({ presets: [{ id: 'move', name: 'Move', formula }] });
    app.actions.rollPreset('move');
    app.actions.setTarget(createChoice(4, 'success when margin >= 0: Hit'));
    app.actions.resetTarget();
    expect(app.stores.stage.getState()).toMatchObject({ showsRolledDice });
    app.actions.rollPreset('move');
    expect(listRolledFormulas(app)).toEqual([expectedFormula, formula]);
    expect(app.stores.history.getValue()[0].chosenRules).toBeUndefined();
  },
);

import { formatFormula, type ConstantTarget, type Preset } from '@/core';
import { createPresetApp } from '@test/presetApp';

const ATTACK: Preset = {
  id: 'attack',
  name: 'Attack',
  formula: '1d20 + @str',
  steps: [
    { name: 'Damage', formula: '1d8' },
    { name: 'Smite', formula: '(@slot)d8' },
  ],
};
const TARGET_15: ConstantTarget = { value: 15, comparison: '>=' };

/** Loads `ATTACK`, with `formula` as its first roll, into the pool. */
async function loadAttack(formula = ATTACK.formula) {
  const { actions, stores } = await createPresetApp({
    presets: [{ ...ATTACK, formula }],
    variables: [
      { name: 'str', value: 3 },
      { name: 'slot', value: 2, isPrompted: true },
    ],
  });
  actions.loadPreset(ATTACK.id);
  return {
    actions,
    stores,
    getPoolFormula: () => formatFormula(stores.pool.getState().pool),
    setStrength: (value: number) => actions.saveVariable('bag', { name: 'str', value }, 'str'),
    switchCollection: () =>
      actions.updateSettings({ activeCollectionId: actions.saveCollectionName('Other') }),
  };
}

describe('a loaded preset', () => {
  test.each([
    ['1d20 + @str', TARGET_15, '1d20 + 4 vs 15'],
    ['1d20 + @str vs 10', TARGET_15, '1d20 + 4 vs 15'],
    ['1d20 + @str vs 1d12', TARGET_15, '1d20 + 4 vs 15'],
    ['1d20 + @str vs 10', null, '1d20 + 4'],
    ['(@str)d6 vs @str', undefined, '4d6 vs 4'],
  ])('%s with the chosen target %j follows a variable to %s', async (formula, target, expected) => {
    const { actions, setStrength, getPoolFormula } = await loadAttack(formula);
    actions.setTarget({ target, outcomeRules: null });
    setStrength(4);
    expect(getPoolFormula()).toBe(expected);
  });

  test('follows an edit, and keeps the chosen target and rules', async () => {
    const { actions, stores, getPoolFormula } = await loadAttack();
    actions.setTarget({ target: TARGET_15, outcomeRules: 'success when margin >= 0: Hit' });
    actions.savePreset({ ...ATTACK, formula: '2d10' }, 'bag', ATTACK.id);
    expect(getPoolFormula()).toBe('2d10 vs 15');
    expect(stores.pool.getState().chosenRules).toBe('success when margin >= 0: Hit');
  });

  test('follows a variable again after a value that cannot be rolled', async () => {
    const { setStrength, getPoolFormula } = await loadAttack('(@str)d6');
    setStrength(500);
    expect(getPoolFormula()).toBe('3d6');
    setStrength(5);
    expect(getPoolFormula()).toBe('5d6');
  });

  test('with a target and an added die does not follow', async () => {
    const { actions, setStrength, getPoolFormula } = await loadAttack();
    actions.setTarget({ target: TARGET_15, outcomeRules: null });
    actions.addPoolDie(4);
    setStrength(4);
    expect(getPoolFormula()).toBe('1d20 + 1d4 + 3 vs 15');
  });
});

describe('a step of a loaded preset from an inactive collection', () => {
  async function rollDamage() {
    const app = await loadAttack();
    app.switchCollection();
    app.actions.rollPanelSelection();
    app.actions.rollNextStep();
    return app;
  }

  test('stays on the stage through a settings change', async () => {
    const { actions, stores } = await rollDamage();
    actions.updateSettings({ haptics: false });
    expect(stores.stage.getState()).toMatchObject({
      subject: { presetId: ATTACK.id, stepIndex: 0 },
      showsRolledDice: true,
    });
  });

  test('keeps its prompt until the preset is deleted', async () => {
    const { actions, stores } = await rollDamage();
    actions.rollNextStep();
    actions.updateSettings({ haptics: false });
    expect(stores.stage.getState().pendingPrompt?.presetName).toBe('Smite');
    actions.deletePreset(ATTACK.id);
    expect(stores.stage.getState()).toMatchObject({
      subject: { origin: 'pool' },
      pendingPrompt: null,
    });
  });
});

test("a tile's step and prompt leave the stage when another collection becomes active", async () => {
  const { actions, stores, switchCollection } = await loadAttack();
  actions.rollPreset(ATTACK.id);
  actions.rollNextStep();
  actions.rollNextStep();
  switchCollection();
  expect(stores.stage.getState()).toMatchObject({
    subject: { origin: 'pool' },
    selectedTile: null,
    pendingPrompt: null,
  });
});

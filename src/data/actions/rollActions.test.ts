import { formatFormula } from '@/core';
import { createTestDataLayer } from '@test/createTestDataLayer';
import { parsePool } from '@test/parsePool';

const SWITCH_COMBINATIONS = Array.from({ length: 8 }, (_, bits) => ({
  animation: Boolean(bits & 1),
  sound: Boolean(bits & 2),
  haptics: Boolean(bits & 4),
}));

describe('roll actions', () => {
  it.each(SWITCH_COMBINATIONS)('gates each effect by its own switch: %j', async (switches) => {
    const { actions, stores, services } = await createTestDataLayer();
    actions.updateSettings(switches);
    actions.rollQuickDie(6);
    expect({
      animation: stores.stage.getState().isRolling,
      sound: services.effects.soundCalls.length === 1,
      haptics: services.effects.hapticCalls.length === 1,
    }).toEqual(switches);
  });

  it('ends a running roll at the next tap and ignores its late completion', async () => {
    const { actions, stores, services } = await createTestDataLayer({ dieValues: [2, 5] });
    actions.rollQuickDie(6);
    actions.rollStageDice();
    const [secondRecord, firstRecord] = stores.history.getValue();
    expect([firstRecord.total, secondRecord.total]).toEqual([2, 5]);

    actions.completeAnimation(firstRecord.id);
    expect(stores.stage.getState()).toMatchObject({
      isRolling: true,
      previousRolls: [{ id: firstRecord.id }],
    });
    actions.completeAnimation(secondRecord.id);
    expect(stores.stage.getState().isRolling).toBe(false);
    expect(services.effects.hapticCalls).toEqual(['throw', 'throw', 'landing']);
  });

  it('rolls the D20 pair from an empty pool, and other quick dice normally', async () => {
    const { actions, stores } = await createTestDataLayer({ dieValues: [4, 17, 3] });
    actions.setD20Mode('advantage');
    actions.rollPanelSelection();
    actions.rollQuickDie(6);
    expect(stores.history.getValue()).toMatchObject([
      { formula: '1d6', d20Pair: null },
      { formula: '1d20 (adv)', d20Pair: [4, 17], groups: [{ values: [17] }] },
    ]);
    expect(stores.pool.getState().pool.groups).toEqual([]);
  });

  it("rolls the pool from a stage's quick die that is tapped after dice were added", async () => {
    const { actions, stores } = await createTestDataLayer();
    actions.rollStageQuickDie(10);
    actions.loadPool(parsePool('2d6'));
    actions.rollStageQuickDie(10);
    expect(stores.history.getValue().map((record) => record.formula)).toEqual(['2d6', '1d10']);
  });

  it('rolls the quick die from the stage and the pool from the Roll button', async () => {
    const { actions, stores } = await createTestDataLayer();
    actions.loadPool(parsePool('2d6 + 1'));
    actions.rollQuickDie(12);
    actions.rollStageDice();
    actions.rollPanelSelection();
    const formulas = stores.history.getValue().map((record) => record.formula);
    expect(formulas).toEqual(['2d6 + 1', '1d12 + 1', '1d12 + 1']);
  });

  it('re-rolls a deleted custom die without recreating it', async () => {
    const { actions, stores } = await createTestDataLayer({ dieValues: [7, 29] });
    actions.addCustomDie(30, null);
    const [die] = stores.customDice.getValue();
    actions.addPoolDie(die.sides, die.id);
    actions.rollPanelSelection();
    actions.deleteCustomDie(die);
    expect(stores.pool.getState().pool.groups).toEqual([]);

    actions.rerollRecord(stores.history.getValue()[0]);
    expect(stores.history.getValue()[0]).toMatchObject({ formula: '1d30', total: 29 });
    expect(stores.customDice.getValue()).toEqual([]);
  });
});

describe('pool actions', () => {
  it('adjusts a keep rule to a lower count and reports it', async () => {
    const { actions, stores } = await createTestDataLayer();
    actions.loadPool(parsePool('3d6kh3'));
    actions.stepGroupCount(0, -1);
    expect(stores.pool.getState().message?.text).toBe('Rule adjusted to fit: 2d6kh2.');
  });

  it('joins a palette die to the matching group, with its rules', async () => {
    const { actions, stores } = await createTestDataLayer();
    actions.loadPool(parsePool('13d6>=3'));
    actions.addPoolDie(6);
    expect(formatFormula(stores.pool.getState().pool)).toBe('14d6>=3');
    expect(stores.pool.getState().message).toBeNull();
  });
});

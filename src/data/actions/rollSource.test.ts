import type { Preset } from '@/core';
import type { TestDataLayer } from '@test/createTestDataLayer';
import { parsePool } from '@test/parsePool';
import { createPresetApp, restartApp } from '@test/presetApp';

function createTable(id: string, formula: string, label: string): Preset {
  return { id, name: `Table ${id}`, formula, outcomes: [{ min: 1, max: 20, label }] };
}

const TABLE_A = createTable('A', '1d20', 'Wolves');
const TABLE_B = createTable('B', '1d20', 'Rain');
const ATTACK: Preset = { id: 'attack', name: 'Attack', formula: '1d20 + 7' };
const FIRE: Preset = { id: 'fire', name: 'Fire', formula: '8d6' };
const PRESETS = [TABLE_A, TABLE_B, ATTACK, FIRE, createTable('C', '3d6kh1', 'Luck')];

const createApp = () => createPresetApp({ presets: PRESETS });

/** Presses Roll and returns the formula, name and outcome of the new record. */
function pressRoll({ actions, stores }: TestDataLayer) {
  actions.rollPanelSelection();
  const [{ formula, presetName, outcomeLabel }] = stores.history.getValue();
  return [formula, presetName, outcomeLabel].filter(Boolean);
}

test('a hand-built pool with the formula of a rolled table stays plain after a restart', async () => {
  const app = await createApp();
  app.actions.rollPreset('A');
  app.actions.setPanelView('dice');
  app.actions.clearPool();
  app.actions.addPoolDie(20);
  expect(pressRoll(await restartApp(app))).toEqual(['1d20']);
});

test('a loaded table is not confused with another that has its formula', async () => {
  const app = await createApp();
  app.actions.loadPreset('A');
  expect(pressRoll(app)).toEqual(['1d20', 'Table A', 'Wolves']);
  app.actions.loadPreset('B');
  expect(app.stores.stage.getState().showsRolledDice).toBe(false);
  expect(pressRoll(await restartApp(app))).toEqual(['1d20', 'Table B', 'Rain']);
});

test('a renamed preset rolls under its new name', async () => {
  const app = await createApp();
  app.actions.rollPreset('attack');
  app.actions.savePreset({ ...ATTACK, name: 'Axe' }, 'bag', ATTACK.id);
  expect(pressRoll(await restartApp(app))).toEqual(['1d20 + 7', 'Axe']);
});

test('saving a preset with the formula of the pool leaves the pool untagged', async () => {
  const app = await createApp();
  app.actions.loadAndRollPool(parsePool('1d20'));
  app.actions.savePreset({ ...TABLE_A, name: 'Forest' }, 'bag', TABLE_A.id);
  expect(pressRoll(app)).toEqual(['1d20']);
});

test('a tile changes neither the pool nor its modifier, and Roll repeats it', async () => {
  const app = await createApp();
  app.actions.rollPreset('attack');
  app.actions.rollQuickDie(6);
  expect(app.stores.history.getValue()[0].formula).toBe('1d6');
  app.actions.rollPreset('fire');
  app.actions.setPanelView('dice');
  app.actions.addPoolDie(20);
  expect(pressRoll(app)).toEqual(['1d20']);
  app.actions.setPanelView('presets');
  expect(pressRoll(app)).toEqual(['8d6', 'Fire']);
});

test('the tag survives edits and a restart', async () => {
  const app = await createApp();
  app.actions.loadPreset('C');
  app.actions.addPoolDie(6);
  expect(pressRoll(app)).toEqual(['4d6kh1', 'Table C', 'Luck']);
  app.actions.stepModifier(1);
  expect(pressRoll(await restartApp(app))).toEqual(['4d6kh1 + 1', 'Table C', 'Luck']);
});

test.each<[string, (actions: TestDataLayer['actions']) => unknown]>([
  ['it is removed', (actions) => actions.removePoolPreset()],
  ['a formula is typed', (actions) => actions.loadPool(parsePool('1d20'))],
  ['its preset is deleted', (actions) => actions.deletePreset('A')],
  [
    'the last group is removed',
    (actions) => actions.removePoolGroup(0) && actions.setPool(parsePool('1d20')),
  ],
])('the tag ends when %s', async (_title, performAction) => {
  const app = await createApp();
  app.actions.loadPreset('A');
  performAction(app.actions);
  expect(pressRoll(app)).toEqual(['1d20']);
  expect(pressRoll(await restartApp(app))).toEqual(['1d20']);
});

test('a re-roll from History tags the pool with the preset id of the record', async () => {
  const app = await createApp();
  app.actions.rollPreset('B');
  app.actions.rollPreset('A');
  app.actions.rerollRecord(app.stores.history.getValue()[1]);
  expect(pressRoll(app)).toEqual(['1d20', 'Table B', 'Rain']);
});

test('a loaded table follows an edit in another tab', async () => {
  const app = await createApp();
  app.actions.loadPreset('A');
  const otherTab = await restartApp(app);
  otherTab.actions.savePreset(createTable('A', '1d12', 'Bears'), 'bag', 'A');
  await app.services.storage.waitUntilIdle();
  await app.stores.presets.loadValue();
  expect(pressRoll(app)).toEqual(['1d12', 'Table A', 'Bears']);
});

test('a one-off change of a loaded preset survives an edit of that preset', async () => {
  const app = await createApp();
  app.actions.loadPreset('attack');
  app.actions.addPoolDie(4);
  app.actions.savePreset({ name: 'Axe', formula: '1d20 + 9' }, 'bag', ATTACK.id);
  expect(pressRoll(app)).toEqual(['1d20 + 1d4 + 7', 'Axe']);
});

test('Roll does not repeat a tile of a collection that is no longer active', async () => {
  const { actions, stores } = await createApp();
  actions.rollPreset('fire');
  actions.updateSettings({ activeCollectionId: actions.saveCollectionName('Other') });
  actions.rollPanelSelection();
  expect(stores.history.getValue()).toHaveLength(1);
});

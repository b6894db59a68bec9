import type { Preset, PresetCollection } from '@/core';
import { createTestDataLayer } from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';

const ATTACK: Preset = { id: 'attack', name: 'Attack', formula: '1d20 + 7' };
const DAMAGE: Preset = { id: 'damage', name: 'Damage', formula: '2d6 + 4' };
const FIGHTER: PresetCollection = { id: 'fighter', name: 'Fighter', presets: [ATTACK, DAMAGE] };
const WIZARD: PresetCollection = { id: 'wizard', name: 'Wizard', presets: [] };
const FIRE = { name: 'Fire', formula: '8d6' };

async function createFixture(presets = [FIGHTER, WIZARD]) {
  const storage = new MemoryStorage({ presets });
  return { storage, ...(await createTestDataLayer({ storage })) };
}

/** Returns `collection: preset, preset` for each collection that a restarted app loads. */
async function readStoredNames(storage: MemoryStorage): Promise<string[]> {
  await storage.waitUntilIdle();
  const { stores } = await createTestDataLayer({ storage });
  return stores.presets
    .getValue()
    .map(({ name, presets }) => `${name}: ${presets.map((preset) => preset.name).join(', ')}`);
}

test('an edit keeps the index of the preset, or moves it to the chosen collection', async () => {
  const { actions, storage } = await createFixture();
  actions.savePreset({ ...ATTACK, name: 'Axe' }, FIGHTER.id, ATTACK.id);
  expect(await readStoredNames(storage)).toEqual(['Fighter: Axe, Damage', 'Wizard: ']);
  actions.savePreset(FIRE, WIZARD.id, DAMAGE.id);
  expect(await readStoredNames(storage)).toEqual(['Fighter: Axe', 'Wizard: Fire']);
});

test('edits made while writes fail are each stored once by the next write', async () => {
  const { actions, storage, stores } = await createFixture();
  storage.failingOperations.add('write');
  actions.duplicatePreset(ATTACK, FIGHTER);
  actions.reorderPreset(DAMAGE.id, 1);
  actions.reorderCollection(WIZARD.id, 0);
  await storage.waitUntilIdle();
  expect(stores.app.getState().toast?.message).toMatch(/Couldn't store/);

  storage.failingOperations.clear();
  actions.savePreset(FIRE, WIZARD.id);
  expect(await readStoredNames(storage)).toEqual([
    'Wizard: Fire',
    'Fighter: Attack, Damage, Attack (2)',
  ]);
});

test('a preset saved into a collection that another tab deleted goes to the first one', async () => {
  const { actions, storage } = await createFixture();
  const otherTab = await createTestDataLayer({ storage });
  otherTab.actions.deleteCollection(WIZARD.id);
  actions.savePreset(FIRE, WIZARD.id);
  expect(await readStoredNames(storage)).toEqual(['Fighter: Attack, Damage, Fire']);
});

test("a mutation runs once, and again only on another tab's change", async () => {
  const { actions, storage } = await createFixture();
  const clearPresets = jest.fn((collection: PresetCollection) => ({ ...collection, presets: [] }));
  actions.deletePreset(ATTACK.id);
  actions.updateCollection(FIGHTER.id, clearPresets);
  await storage.waitUntilIdle();
  expect(clearPresets).toHaveBeenCalledTimes(1);

  const otherTab = await createTestDataLayer({ storage });
  otherTab.actions.savePreset(FIRE, FIGHTER.id);
  otherTab.actions.savePreset(FIRE, WIZARD.id);
  actions.updateCollection(FIGHTER.id, clearPresets);
  expect(await readStoredNames(storage)).toEqual(['Fighter: ', 'Wizard: Fire']);
});

test('a duplicated collection is independent, and its name stays within the limit', async () => {
  const original = { ...FIGHTER, name: '🎲'.repeat(32) };
  const { actions, storage } = await createFixture([original]);
  actions.duplicateCollection(original);
  actions.deletePreset(ATTACK.id);
  actions.saveCollectionName('Knight', original.id);
  expect(await readStoredNames(storage)).toEqual([
    'Knight: Damage',
    `${'🎲'.repeat(28)} (2): Attack, Damage`,
  ]);
});

test('deleting the last collection leaves the default one', async () => {
  const { actions, storage } = await createFixture([FIGHTER]);
  actions.deleteCollection(FIGHTER.id);
  actions.savePreset(FIRE, FIGHTER.id);
  expect(await readStoredNames(storage)).toEqual(['My rolls: Fire']);
});

test('a save past 1.5 MB is refused with a message, and a delete makes room', async () => {
  const outcomes = Array.from({ length: 100 }, (_, total) => ({
    min: total,
    max: total,
    label: '🐺'.repeat(60),
  }));
  const table = { name: 'Table', formula: '1d100', outcomes };
  const presets = Array.from({ length: 55 }, (_, index) => ({ ...table, id: `table-${index}` }));
  const { actions, storage, stores } = await createFixture([{ ...WIZARD, presets }]);

  expect(actions.savePreset(table, WIZARD.id)).toBeNull();
  await storage.waitUntilIdle();
  expect(stores.app.getState().toast?.message).toContain('1.5 MB');
  expect(storage.writtenKeys).toEqual([]);

  actions.deletePreset('table-0');
  expect(actions.savePreset(table, WIZARD.id, 'table')).toBe('table');
});

test('telemetry receives no name or label', async () => {
  const { actions, services } = await createFixture();
  actions.savePreset(
    { ...FIRE, outcomes: [{ min: 1, max: null, label: 'Burn' }] },
    WIZARD.id,
    'fire',
  );
  actions.rollPreset('fire');
  expect(services.telemetry.reportEvent.mock.calls).toEqual([['app_started'], ['roll_completed']]);
});

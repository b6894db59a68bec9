import { MAX_VARIABLE_COUNT, type PresetCollection } from '@/core';
import { createPresetApp, listRolledFormulas, restartApp } from '@test/presetApp';

function createContent(name: string): Partial<PresetCollection> {
  const outcomeRules = `success when total > @${name}: Beat @str by {total - @${name}}`;
  const steps = [{ name: 'Damage', formula: `(@${name})d6 + @strain` }];
  return {
    presets: [{ id: 'axe', name: 'Axe', formula: `1d20 + @${name}`, outcomeRules, steps }],
    bonuses: [{ id: 'rage', name: 'Rage', formula: `+@${name}`, scope: 'other' }],
    variables: [
      { name, value: 3 },
      { name: 'strain', value: 1 },
      { name: 'unused', value: 0 },
    ],
  };
}

const createApp = () => createPresetApp(createContent('str'));

test('renaming a variable rewrites its uses, and no label or longer name', async () => {
  const app = await createApp();
  expect(app.actions.saveVariable('bag', { name: 'might', value: 3 }, 'str')).toBeNull();
  expect((await restartApp(app)).stores.presets.getValue()).toMatchObject([createContent('might')]);
});

test.each([
  [{ name: 'STRAIN', value: 1 }, 'already has'],
  [{ name: 'two words', value: 1 }, 'one word'],
  [{ name: 'str', value: 1000 }, '999'],
])('refuses to replace a variable with %j', async (variable, expectedMessage) => {
  const { actions, stores } = await createApp();
  expect(actions.saveVariable('bag', variable, 'str')).toContain(expectedMessage);
  expect(stores.presets.getValue()).toMatchObject([createContent('str')]);
});

test('only an unused variable can be deleted', async () => {
  const { actions, stores } = await createApp();
  expect(actions.deleteVariable('bag', 'str')).toBe('str is used by Axe and Rage.');
  expect(actions.deleteVariable('bag', 'unused')).toBeNull();
  expect(stores.presets.getValue()[0].variables?.map(({ name }) => name)).toEqual([
    'str',
    'strain',
  ]);
});

test('a roll that a value makes invalid is kept, and rolls again with a valid value', async () => {
  const firstApp = await createApp();
  firstApp.actions.saveVariable('bag', { name: 'str', value: 500 }, 'str');
  const app = await restartApp(firstApp);
  app.actions.rollPreset('axe', { stepIndex: 0 });
  app.actions.saveVariable('bag', { name: 'str', value: 4 }, 'str');
  app.actions.rollPreset('axe', { stepIndex: 0 });
  expect(listRolledFormulas(app)).toEqual(['4d6 + 1']);
});

test('a moved preset brings the variables that its new collection lacks', async () => {
  const { actions, stores } = await createApp();
  actions.saveCollectionName('Other', 'other');
  actions.saveVariable('other', { name: 'STR', value: -1 });
  actions.movePreset('axe', 'other');
  expect(stores.presets.getValue()[1].variables).toEqual([
    { name: 'STR', value: -1 },
    { name: 'strain', value: 1 },
  ]);
});

test('a move that would exceed the variable limit is refused', async () => {
  const { actions, stores } = await createApp();
  actions.saveCollectionName('Other', 'other');
  for (let index = 0; index < MAX_VARIABLE_COUNT; index++) {
    actions.saveVariable('other', { name: `stat${index}`, value: 0 });
  }
  expect(actions.movePreset('axe', 'other')).toBe(false);
  expect(stores.presets.getValue()[0].presets).toHaveLength(1);
});

import { formatFormula, resolveCollection, type PresetCollection } from '@/core';
import { createBackupText, getExportedText, importText } from '@test/backupActions';
import { createTestDataLayer, type TestDataLayer } from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';

import { exportCollection, type ImportOptions } from '.';

function createCollection(id: string, name: string, presetIds: string[] = []): PresetCollection {
  return {
    id,
    name,
    presets: presetIds.map((presetId) => ({ id: presetId, name: presetId, formula: '1d6' })),
  };
}

function startApp(...presets: PresetCollection[]) {
  return createTestDataLayer({ storage: new MemoryStorage(presets.length > 0 ? { presets } : {}) });
}

function summarizeCollections({ stores }: TestDataLayer): string[] {
  return stores.presets
    .getValue()
    .map(({ name, presets }) => `${name}: ${presets.map((preset) => preset.name).join()}`);
}

async function shareCollection(
  sender: TestDataLayer,
  index: number,
  recipient: TestDataLayer,
  options?: Partial<ImportOptions>,
) {
  await exportCollection(sender, sender.stores.presets.getValue()[index]);
  return importText(recipient, getExportedText(sender), options);
}

function importVersion1File(app: TestDataLayer, collection: PresetCollection) {
  const sections = { settings: null, dieTypes: [], rolls: [], presets: [collection] };
  return importText(app, createBackupText({ kind: 'collection', ...sections }));
}

test('a shared file holds one collection, which becomes the active one', async () => {
  const collection = createCollection('b', 'Ilse', ['bow']);
  const sender = await startApp(createCollection('a', 'Maren', ['axe']), collection);
  const recipient = await startApp(createCollection('c', 'Ilse', ['club']));
  sender.actions.rollQuickDie(6);
  await shareCollection(sender, 1, recipient);
  expect(JSON.parse(getExportedText(sender))).toEqual({
    format: 'tumblewick',
    version: 2,
    kind: 'collection',
    exportedAt: '2027-01-08T20:00:00.000Z',
    settings: null,
    dieTypes: [],
    rolls: [],
    presets: [collection],
  });
  const { presets, settings } = recipient.stores;
  expect(resolveCollection(presets.getValue(), settings.getValue().activeCollectionId).name).toBe(
    'Ilse (2)',
  );
});

test.each([
  ['../Friday: game?', 'tumblewick-bag-friday-game.json'],
  ['Zoë ضربة', 'tumblewick-bag-zoë-ضربة.json'],
  ['⚔️', 'tumblewick-bag.json'],
])('a collection named %s is exported as %s', async (name, expectedFileName) => {
  const app = await startApp();
  await exportCollection(app, createCollection('id', name, ['a']));
  expect(app.services.fileTransfer.exportTextFile.mock.lastCall?.[0]).toBe(expectedFileName);
});

test('the first collection has a new id on each device and after each deletion', async () => {
  const [app, otherApp] = [await startApp(), await startApp()];
  const getFirstId = ({ stores }: TestDataLayer) => stores.presets.getValue()[0].id;
  const ids = [getFirstId(app), getFirstId(otherApp)];
  app.actions.deleteCollection(ids[0]);
  ids.push(getFirstId(app));
  await app.actions.deleteAllPresets();
  expect(new Set([...ids, getFirstId(app)]).size).toBe(4);
});

test.each([
  ['a', 'b'],
  ['default', 'b'],
  ['a', 'default'],
])('a preset that moved from collection %s to %s does not merge the two', async (idA, idB) => {
  const sender = await startApp(
    createCollection(idA, 'A', ['axe', 'bow']),
    createCollection(idB, 'B', ['club']),
  );
  const recipient = await startApp();
  await shareCollection(sender, 0, recipient);
  sender.actions.movePreset('bow', idB);
  await shareCollection(sender, 1, recipient);
  expect(summarizeCollections(recipient)).toEqual(['A: axe,bow', 'B: club,bow']);

  sender.actions.savePreset(
    { name: 'longbow', formula: '1d8' },
    sender.stores.presets.getValue()[1].id,
    'bow',
  );
  await shareCollection(sender, 1, recipient, { replacesItems: true });
  expect(summarizeCollections(recipient)).toEqual(['A: axe,bow', 'B: club,longbow']);
});

describe('the first collection of version 1', () => {
  test.each([
    ['Ilse', 'Ilse'],
    ['My rolls', 'My rolls (2)'],
  ])('of another user, named %s, is added once as %s', async (name, expectedName) => {
    const app = await startApp(createCollection('default', 'My rolls', ['a']));
    for (const presetIds of [['x'], ['x'], ['x', 'y']]) {
      await importVersion1File(app, createCollection('default', name, presetIds));
    }
    expect(summarizeCollections(app)).toEqual(['My rolls: a', `${expectedName}: x,y`]);
  });

  test('of two users gives two collections on a new install', async () => {
    const app = await startApp();
    await importVersion1File(app, createCollection('default', 'My rolls', ['x']));
    await importVersion1File(app, createCollection('default', 'My rolls', ['y']));
    expect(summarizeCollections(app)).toEqual(['My rolls: x', 'My rolls (2): y']);
  });

  test('updates the copy from an earlier file when its owner shares it again', async () => {
    const collection = createCollection('default', 'Maren', ['a']);
    const [sender, recipient] = [await startApp(collection), await startApp()];
    await importVersion1File(recipient, collection);
    sender.actions.savePreset({ name: 'b', formula: '1d6' }, collection.id);
    await shareCollection(sender, 0, recipient);
    expect(summarizeCollections(recipient)).toEqual(['Maren: a,b']);
  });

  test('receives its own copy that returns under a new id', async () => {
    const app = await startApp(createCollection('default', 'Maren', ['a']));
    await importVersion1File(app, createCollection('copy', 'Maren', ['a', 'b']));
    expect(summarizeCollections(app)).toEqual(['Maren: a,b']);
  });
});

describe('a newer version of a local collection', () => {
  const bow = { id: 'bow', name: 'Bow', formula: '1d20 + 5' };
  const bless = { id: 'bless', name: 'Bless', formula: '+1d4', scope: 'd20' } as const;
  const local = {
    id: 'ilse',
    name: 'Ilse',
    presets: [bow],
    variables: [{ name: 'str', value: 1 }],
    bonuses: [bless],
  };
  const added = {
    preset: { id: 'spell', name: 'Spell', formula: '1d20 + @int' },
    variable: { name: 'int', value: 4 },
    bonus: { ...bless, id: 'rage', name: 'Rage' },
  };
  const newer = {
    ...local,
    presets: [
      { ...bow, formula: '1d20 + 7', steps: [{ name: 'Damage', formula: '1d8' }] },
      added.preset,
    ],
    variables: [{ name: 'STR', value: 2 }, added.variable],
    bonuses: [{ ...bless, isPersistent: true }, added.bonus],
  };

  test('adds its new items, and lists each changed field of the others', async () => {
    const app = await startApp(local);
    const { itemConflicts } = await shareCollection(await startApp(newer), 0, app);
    expect(itemConflicts.map(({ changedFields }) => changedFields)).toEqual([
      ['formula', 'steps'],
      ['name', 'value'],
      ['isPersistent'],
    ]);
    expect(app.services.storage.readJson('presets')).toEqual([
      {
        ...local,
        presets: [bow, added.preset],
        variables: [...local.variables, added.variable],
        bonuses: [bless, added.bonus],
      },
    ]);
  });

  test('replaces the changed items on request, in one write and also in the pool', async () => {
    const app = await startApp(local);
    app.actions.loadPreset(bow.id);
    await shareCollection(await startApp(newer), 0, app, { replacesItems: true });
    const { storage } = app.services;
    expect(storage.readJson('presets')).toEqual([newer]);
    expect(storage.writtenKeys.filter((key) => key === 'presets')).toHaveLength(1);
    expect(formatFormula(app.stores.pool.getState().pool)).toBe('1d20 + 7');
  });

  test('brings the variables of a replaced preset to the collection that it moved to', async () => {
    const app = await startApp(local, createCollection('other', 'Other', ['spell']));
    await shareCollection(await startApp(newer), 0, app, { replacesItems: true });
    expect(app.stores.presets.getValue()[1]).toMatchObject({
      presets: [added.preset],
      variables: [added.variable],
    });
  });

  test('changes nothing if its write fails', async () => {
    const app = await startApp(local);
    app.services.storage.failingOperations.add('write');
    await expect(
      shareCollection(await startApp(newer), 0, app, { replacesItems: true }),
    ).rejects.toThrow("couldn't be saved");
    expect(app.stores.presets.getValue()).toEqual([local]);
  });

  test('is refused past the variable limit', async () => {
    const variables = Array.from({ length: 100 }, (_, value) => ({ name: `stat${value}`, value }));
    const app = await startApp({ ...local, variables });
    await expect(shareCollection(await startApp(newer), 0, app)).rejects.toThrow(
      '“Ilse” past its limit of 100 stats',
    );
  });
});

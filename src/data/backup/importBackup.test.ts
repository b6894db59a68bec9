import { MAX_HISTORY_LENGTH, type PresetCollection } from '@/core';
import {
  createBackupText,
  exportText,
  importText,
  previewText,
  STORED_VALUES,
} from '@test/backupActions';
import { createTestDataLayer, type TestDataLayer } from '@test/createTestDataLayer';
import backupFixture from '@test/fixtures/backupVersion1.json';
import { MemoryStorage } from '@test/MemoryStorage';
import { createPlainHistory, getIds } from '@test/recordFactories';

import { findUnloadedNames, importBackup, pickBackup, selectImportChanges } from '.';

const EXPECTED_FILE = { ...backupFixture, ...STORED_VALUES, version: 2 };

async function startApp(storedValues: Record<string, unknown> = {}, unreadableKey?: string) {
  const storage = new MemoryStorage(storedValues);
  if (unreadableKey) {
    storage.failingKey = unreadableKey;
    storage.failingOperations.add('read');
  }
  return { ...(await createTestDataLayer({ storage })), storage };
}

function createCollection(id: string, name: string, presetIds: string[] = []): PresetCollection {
  return {
    id,
    name,
    presets: presetIds.map((presetId) => ({ id: presetId, name: 'Roll', formula: '1d6' })),
  };
}

/** Returns `<name>: <preset ids>` for each collection. */
function summarizeCollections({ stores }: TestDataLayer): string[] {
  return stores.presets.getValue().map(({ name, presets }) => `${name}: ${getIds(presets).join()}`);
}

describe('a full backup', () => {
  test('restores everything after Delete all local data', async () => {
    const app = await startApp(STORED_VALUES);
    const text = await exportText(app);
    expect(app.services.fileTransfer.exportTextFile.mock.lastCall?.[0]).toMatch(
      /^tumblewick-backup-2027-01-0[89]\.json$/,
    );
    await app.actions.deleteAllData();
    await importText(app, text);
    expect(app.storage.readAllJson()).toEqual(STORED_VALUES);
    expect(app.stores.pool.getState().pool).toEqual(STORED_VALUES.settings.lastPool);
    expect(await exportText(app)).toBe(text);
  });

  test.each([
    ['a new install', {}],
    [
      'a device in use',
      {
        presets: [createCollection('default', 'Ilse', ['a'])],
        rolls: createPlainHistory('local', 495),
      },
    ],
  ])('adds nothing when imported twice on %s', async (_, storedValues) => {
    const app = await startApp(storedValues);
    await importText(app, createBackupText());
    app.storage.writtenKeys.length = 0;
    const preview = await importText(app, createBackupText());
    expect(selectImportChanges(preview, preview.defaultOptions).hasChanges).toBe(false);
    expect(app.storage.writtenKeys).toEqual([]);
  });

  test('keeps edits made since the export, and restores a deleted preset', async () => {
    const app = await startApp({ ...STORED_VALUES, dieTypes: [] });
    app.actions.savePreset({ name: 'Longsword +1', formula: '1d20 + 8' }, 'default', 'attack');
    app.actions.movePreset('damage', 'empty');
    app.actions.saveCollectionName('Saturday game', 'friday');
    app.actions.deletePreset('markup');
    app.actions.addCustomDie(30, 'Days');
    const preview = await importText(app, createBackupText());
    expect(preview.itemConflicts).toMatchObject([{ local: { name: 'Longsword +1' } }]);
    expect(preview.conflictingDice).toMatchObject([{ sides: 30 }]);
    expect(summarizeCollections(app)).toEqual([
      'Saturday game: encounter,markup',
      'Maren: attack',
      'Next campaign: damage',
    ]);
    expect(app.stores.presets.getValue()[1].presets[0].formula).toBe('1d20 + 8');
    expect(app.stores.customDice.getValue()).toMatchObject([{ label: 'Days' }, { sides: 3 }]);
  });

  test('merges into a first collection that has the same name', async () => {
    const app = await startApp({ presets: [createCollection('default', 'My rolls', ['a'])] });
    await importText(
      app,
      createBackupText({ presets: [createCollection('default', 'My rolls', ['b'])] }),
    );
    expect(summarizeCollections(app)).toEqual(['My rolls: a,b']);
  });

  test('replaces chosen settings and evicts records only on request', async () => {
    const localValues = {
      settings: { theme: 'light' },
      rolls: createPlainHistory('local', MAX_HISTORY_LENGTH),
    };
    const app = await startApp(localValues);
    await importText(app, createBackupText());
    expect(app.storage.readAllJson()).toMatchObject(localValues);

    await importText(app, createBackupText(), { replacesSettings: true, evictsOldRecords: true });
    const expectedRolls = [...STORED_VALUES.rolls, ...localValues.rolls].slice(
      0,
      MAX_HISTORY_LENGTH,
    );
    expect(app.storage.readAllJson()).toEqual({ ...STORED_VALUES, rolls: expectedRolls });
  });

  test('evicts no more than the preview said after another tab has rolled', async () => {
    const app = await startApp({ rolls: createPlainHistory('local', 493) });
    const preview = await previewText(app, createBackupText());
    expect(preview.historyWithEviction.evictedCount).toBe(2);
    app.storage.items.set('rolls', JSON.stringify(createPlainHistory('local', 498)));
    await importBackup(app, preview, {
      replacesItems: false,
      replacesSettings: false,
      evictsOldRecords: true,
    });
    expect(app.stores.history.getValue().at(-1)?.id).toBe('local-2');
  });
});

describe('limits', () => {
  function createLargeCollection(id: string): PresetCollection {
    const outcomes = Array.from({ length: 100 }, (_, index) => ({
      min: index,
      max: index,
      label: '🐉'.repeat(60),
    }));
    const presets = Array.from({ length: 30 }, (_, index) => ({
      id: `${id}-${index}`,
      name: 'Table',
      formula: '1d100',
      outcomes,
    }));
    return { id, name: id, presets };
  }

  test('a file over 10 MB is refused', async () => {
    const app = await startApp();
    app.services.fileTransfer.pickTextFile.mockResolvedValueOnce({ status: 'too-large' });
    await expect(pickBackup(app)).rejects.toThrow('over 10 MB');
    expect(app.services.fileTransfer.pickTextFile).toHaveBeenCalledWith(10_000_000);
  });

  test('presets never pass 1.5 MB, even if another tab saves after the preview', async () => {
    const app = await startApp();
    const text = createBackupText({ presets: [createLargeCollection('imported')] });
    const preview = await previewText(app, text);
    app.storage.items.set('presets', JSON.stringify([createLargeCollection('local')]));
    await expect(importBackup(app, preview, preview.defaultOptions)).rejects.toThrow(
      "saved rolls couldn't be saved",
    );
    await expect(previewText(app, text)).rejects.toThrow('1.5 MB');
    expect(app.storage.writtenKeys).not.toContain('presets');
  });

  test('a history past 2 MB is refused, and nothing changes', async () => {
    const app = await startApp();
    const label = '🐉'.repeat(500);
    const rolls = createPlainHistory('large', MAX_HISTORY_LENGTH).map((record) => ({
      ...record,
      presetName: label,
      outcomeLabel: label,
    }));
    await expect(importText(app, createBackupText({ rolls }))).rejects.toThrow('2 MB');
    expect(app.storage.writtenKeys).toEqual([]);
  });
});

describe('storage faults', () => {
  test('a failed write is reported and not displayed, and a second import completes it', async () => {
    const app = await startApp();
    app.storage.failingKey = 'rolls';
    app.storage.failingOperations.add('write');
    await expect(importText(app, createBackupText())).rejects.toThrow(
      "The file's history couldn't be saved.",
    );
    expect(app.stores.history.getValue()).toEqual([]);

    app.storage.failingOperations.clear();
    await importText(app, createBackupText());
    expect(app.storage.readAllJson()).toEqual(STORED_VALUES);
  });

  test('an import is refused while a key cannot be read', async () => {
    const app = await startApp(STORED_VALUES, 'presets');
    await expect(importText(app, createBackupText())).rejects.toThrow(
      "Your saved rolls couldn't be loaded.",
    );
    expect(app.storage.writtenKeys).toEqual([]);
  });

  test('a key that failed at start-up is read again before an export', async () => {
    const app = await startApp(STORED_VALUES, 'rolls');
    expect(await findUnloadedNames(app.stores, 'full')).toEqual(['history']);
    app.storage.failingOperations.clear();
    expect(await findUnloadedNames(app.stores, 'full')).toEqual([]);
    expect(JSON.parse(await exportText(app))).toEqual(EXPECTED_FILE);
  });

  test('an export does not substitute defaults for unreadable settings', async () => {
    const app = await startApp(STORED_VALUES, 'settings');
    expect(JSON.parse(await exportText(app))).toEqual({ ...EXPECTED_FILE, settings: null });
  });

  test('an export includes a roll whose write failed', async () => {
    const app = await startApp();
    app.storage.failingOperations.add('write');
    app.actions.rollQuickDie(6);
    await app.storage.waitUntilIdle();
    expect(JSON.parse(await exportText(app))).toMatchObject({ rolls: [{ formula: '1d6' }] });
  });
});

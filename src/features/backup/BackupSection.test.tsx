import { fireEventAsync, screen } from '@testing-library/react-native';

import { MAX_HISTORY_LENGTH } from '@/core';
import { createBackupText, getExportedText, STORED_VALUES } from '@test/backupActions';
import { MemoryStorage } from '@test/MemoryStorage';
import { createPlainHistory } from '@test/recordFactories';
import { renderWithProviders } from '@test/renderWithProviders';

import { BackupSection } from '.';

async function pressControl(name: string, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name: new RegExp(`^${name}(,|$)`) }));
}

async function pickFile(text: string, storage = new MemoryStorage()) {
  const { services } = await renderWithProviders(<BackupSection />, { storage });
  services.fileTransfer.pickTextFile.mockResolvedValue({ status: 'picked', text });
  await pressControl('Import a file');
  return storage;
}

beforeEach(() => jest.useFakeTimers());

test('an import lists its changes, and writes only after confirmation', async () => {
  const storage = await pickFile(createBackupText());
  expect(
    screen.getByText(/4 saved rolls in 3 bags, 2 custom dice, 9 past rolls and settings/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/New bag, 2 saved rolls: “Longsword/)).toBeOnTheScreen();
  expect(screen.getByText('D30 and D3')).toBeOnTheScreen();
  expect(
    screen.getByText(/Theme: dark.*Reporting: off.*Pool: 4d6kh3 \+ 1d30 \+ 2/),
  ).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(storage.writtenKeys).toEqual([]);

  await pressControl('Import a file');
  await pressControl('Import');
  expect(await screen.findByText('Backup imported.')).toBeOnTheScreen();
  expect(storage.readJson('presets')).toEqual(STORED_VALUES.presets);
});

test('a file that adds nothing cannot be imported', async () => {
  await pickFile(createBackupText(), new MemoryStorage(STORED_VALUES));
  expect(screen.getByText('You already have everything in this file.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('a changed preset is offered as a replacement', async () => {
  const presetsText = JSON.stringify(STORED_VALUES.presets).replace('Longsword', 'Dagger');
  const presets: unknown = JSON.parse(presetsText);
  const storage = await pickFile(
    createBackupText(),
    new MemoryStorage({ ...STORED_VALUES, presets }),
  );
  expect(screen.queryByText(/already have everything/)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await pressControl("Use the file's version", 'switch');
  expect(screen.queryByText(/Keeps your version/)).not.toBeOnTheScreen();
  await pressControl('Import');
  expect(storage.readJson('presets')).toEqual(STORED_VALUES.presets);
});

test('the user chooses each part that replaces or removes data', async () => {
  const rolls = createPlainHistory('local', MAX_HISTORY_LENGTH - 2);
  const storage = await pickFile(createBackupText(), new MemoryStorage({ rolls }));
  expect(screen.getByText(/Deletes your 7 oldest rolls/)).toBeOnTheScreen();
  expect(screen.getByText(/Leaves out 7 past rolls/)).toBeOnTheScreen();
  await pressControl('Make room in History', 'switch');
  await pressControl("Use the file's settings", 'switch');
  expect(screen.queryByText(/Leaves out/)).not.toBeOnTheScreen();
  await pressControl('Import');
  expect(storage.readJson('rolls')).toEqual([...STORED_VALUES.rolls, ...rolls.slice(0, -7)]);
  expect(storage.items.has('settings')).toBe(false);
});

test('a refused file gets its cause', async () => {
  await pickFile(createBackupText().slice(0, -10));
  expect(screen.getByRole('heading', { name: 'Nothing was imported' })).toBeOnTheScreen();
  expect(screen.getByText(/incomplete or damaged/)).toBeOnTheScreen();
});

test('a cancelled picker shows nothing, and a failed picker or share sheet a message', async () => {
  const { fileTransfer } = (await renderWithProviders(<BackupSection />)).services;
  await pressControl('Import a file');
  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();

  fileTransfer.pickTextFile.mockRejectedValue(new Error('injected picker failure'));
  await pressControl('Import a file');
  expect(screen.getByText(/couldn't be opened/)).toBeOnTheScreen();
  await pressControl('OK');

  fileTransfer.exportTextFile.mockRejectedValue(new Error('injected share failure'));
  await pressControl('Export all data');
  expect(screen.getByText(/couldn't be created/)).toBeOnTheScreen();
});

test('one collection is shared from a list of those that hold presets', async () => {
  const dataLayer = await renderWithProviders(<BackupSection />, {
    storage: new MemoryStorage(STORED_VALUES),
  });
  await pressControl('Share a bag');
  expect(screen.queryByText('Next campaign')).not.toBeOnTheScreen();
  await pressControl('Maren');
  expect(JSON.parse(getExportedText(dataLayer))).toMatchObject({ presets: [{ name: 'Maren' }] });
});

test('the preview names new and changed stats, bonuses and steps', async () => {
  const bow = { id: 'bow', name: 'Bow', formula: '1d20' };
  const local = { id: 'bag', name: 'Ilse', presets: [bow], variables: [{ name: 'str', value: 1 }] };
  const imported = {
    ...local,
    presets: [{ ...bow, color: 'red', steps: [{ name: 'Damage', formula: '1d8' }] }],
    variables: [{ name: 'str', value: 2 }],
    bonuses: [{ id: 'bless', name: 'Bless', formula: '+1d4', scope: 'd20' }],
  };
  await pickFile(
    createBackupText({ presets: [imported] }),
    new MemoryStorage({ presets: [local] }),
  );
  expect(
    screen.getByText('Replaces “Bow” (different colour and next rolls) and “str” (1 becomes 2).'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Into your bag, 1 bonus: “Bless”')).toBeOnTheScreen();
});

test('an export asks before it omits a key that cannot be read', async () => {
  const storage = new MemoryStorage(STORED_VALUES);
  storage.failingKey = 'rolls';
  storage.failingOperations.add('read');
  const dataLayer = await renderWithProviders(<BackupSection />, { storage });
  await pressControl('Export all data');
  expect(screen.getByText(/Your history couldn't be loaded/)).toBeOnTheScreen();
  expect(dataLayer.services.fileTransfer.exportTextFile).not.toHaveBeenCalled();
  await pressControl('Export the rest');
  expect(JSON.parse(getExportedText(dataLayer))).toMatchObject({ ...STORED_VALUES, rolls: [] });
});

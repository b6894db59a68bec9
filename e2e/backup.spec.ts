import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createBackupText, STORED_VALUES } from '@test/backupActions';
import backupFixture from '@test/fixtures/backupVersion1.json';

import { getButton, openApp, openTab } from './support/app';
import { expectNoAxeViolations } from './support/axe';
import { expect, test } from './support/test';

const { presets } = STORED_VALUES;

async function readStoredValues(page: Page) {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  return Object.fromEntries(
    entries.map(([key, text]): [string, unknown] => [key, JSON.parse(text)]),
  );
}

async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, new RegExp(`^${buttonName},`)).click();
  return readFile(await (await download).path(), 'utf8');
}

async function pickFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Import a file/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

test('export, Delete all local data and import restore everything', async ({ page }) => {
  await openApp(page, STORED_VALUES);
  await openTab(page, 'Settings');
  const text = await downloadFile(page, 'Export all data');
  await getButton(page, 'Delete all local data').click();
  await getButton(page, 'Delete').click();
  await expect.poll(() => readStoredValues(page)).toEqual({});

  await pickFile(page, text);
  await getButton(page, 'Import').click();
  await expect(page.getByText('Backup imported.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(await readStoredValues(page)).toEqual(STORED_VALUES);
  await openTab(page, 'Roll');
  await expect(page.getByTestId('preset-tile')).toHaveText([/Longsword ⚔️/, /ضربة السيف/]);
});

test('the version-1 fixture imports once, with a byte-order mark and CRLF', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { settings: null });
  await openTab(page, 'Settings');
  await pickFile(
    page,
    `\uFEFF${JSON.stringify(backupFixture, null, '\t').replaceAll('\n', '\r\n')}`,
  );
  await expect(getButton(page, 'Import')).toBeEnabled();
  await expectNoAxeViolations(page);
  await getButton(page, 'Import').press('Enter');
  await expect.poll(() => readStoredValues(page)).toEqual(STORED_VALUES);

  await pickFile(page, createBackupText());
  await expect(page.getByText('You already have everything in this file.')).toBeVisible();
});

test("a shared first bag is added beside the recipient's first bag", async ({ page }) => {
  await openApp(page, STORED_VALUES);
  await openTab(page, 'Settings');
  await getButton(page, /^Share a bag/).click();
  const text = await downloadFile(page, 'Maren');
  // Sharing stores a new id for the first bag; a write in flight would outlast the `clear` below.
  await expect
    .poll(async () => (await readStoredValues(page)).settings)
    .not.toMatchObject({ activeCollectionId: 'default' });

  const ownCollection = { ...presets[0], id: 'default' };
  await page.evaluate(
    (presetsText) => {
      localStorage.clear();
      localStorage.setItem('presets', presetsText);
    },
    JSON.stringify([ownCollection]),
  );
  await page.reload();
  await openTab(page, 'Settings');
  await pickFile(page, text);
  await getButton(page, 'Import').click();
  await expect(page.getByText('Bag imported.')).toBeVisible();
  expect((await readStoredValues(page)).presets).toEqual([
    ownCollection,
    { ...presets[1], id: expect.not.stringMatching('default') },
  ]);
  await openTab(page, 'Roll');
  await page.getByTestId('presets-segment').click();
  await expect(getButton(page, 'Bag: Maren')).toBeVisible();
});

test('a refused file gets a message that names the cause, and changes nothing', async ({
  page,
}) => {
  await openApp(page, { settings: null });
  await openTab(page, 'Settings');
  const text = createBackupText();
  for (const [fileText, expectedMessage] of [
    [text.slice(0, 900), 'incomplete'],
    ['{"characters":[]}', "isn't a Tumblewick file"],
    [createBackupText({ version: 3 }), 'newer version'],
    [text.padEnd(10_000_001), 'over 10 MB'],
  ]) {
    await pickFile(page, fileText);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await getButton(page, 'OK').click();
  }
  expect(await readStoredValues(page)).toEqual({});
});

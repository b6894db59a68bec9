import type { Page } from '@playwright/test';

import { STANDARD_SIDES } from '@/core';
import { parsePool } from '@test/parsePool';
import { createPlainHistory } from '@test/recordFactories';

import { addDice, getButton, openApp, openTab, readStoredRecords } from './support/app';
import { expect, test } from './support/test';

const CREATED_AT = '2027-01-01T12:00:00.000Z';
const D30 = { id: 'd30', sides: 30, label: null, isCustom: true, createdAt: CREATED_AT };

async function submitSides(page: Page, sides: string) {
  await page.getByRole('textbox', { name: 'Sides' }).fill(sides);
  await getButton(page, 'Add die').click();
}

async function addCustomDie(page: Page, sides: string) {
  await getButton(page, 'Custom dice').click();
  await getButton(page, 'Add').click();
  await submitSides(page, sides);
}

test('1. Quick roll', async ({ page }) => {
  await openApp(page, { settings: null });
  await addDice(page, [6]);
  await getButton(page, 'Roll').click();
  await expect(page.getByTestId('roll-breakdown')).toHaveText(/^1d6 \[([1-6])\] = \1$/);
  await openTab(page, 'History');
  await expect(page.getByTestId('history-count')).toHaveText('1 / 500');
});

test('2. Mixed pool', async ({ page }) => {
  await openApp(page);
  await addDice(page, [6, 6, 8]);
  await getButton(page, 'Increase modifier').click({ clickCount: 2 });
  await getButton(page, 'Roll').click();
  const breakdown = await page.getByTestId('roll-breakdown').innerText();
  const match = /^2d6 \[([1-6]), ([1-6])\] \+ 1d8 \[([1-8])\] \+ 2 = (\d+)$/.exec(breakdown) ?? [];
  const [, first, second, third, total] = match.map(Number);
  expect(total).toBe(first + second + third + 2);
  await expect(page.getByTestId('roll-total')).toHaveText(`${total}`);

  await page.reload();
  await expect(getButton(page, 'Edit 2×D6')).toBeVisible();
  await openTab(page, 'History');
  await expect(getButton(page, /^2d6 \+ 1d8 \+ 2/)).toContainText(`${total}`);
});

test('3. Group limit', async ({ page }) => {
  await openApp(page, { dieTypes: [D30] });
  await addDice(page, [...STANDARD_SIDES, 30]);
  await expect(page.getByText('Pool full: 8 groups max.')).toBeVisible();
  await expect(getButton(page, /^Edit 1×D/)).toHaveCount(8);
  await expect(getButton(page, 'Edit 1×D100')).toBeInViewport();
});

test('4. Dice limit', async ({ page }) => {
  await openApp(page, { settings: { lastPool: parsePool('60d6 + 39d8') } });
  await getButton(page, 'Increase D8 count').click();
  await expect(getButton(page, 'Increase D8 count')).toBeDisabled();
  await expect(getButton(page, 'Increase D6 count')).toBeDisabled();
  await getButton(page, 'Increase D6 count').click({ force: true });
  await addDice(page, [6]);
  await expect(getButton(page, /^Edit /)).toHaveText(['60×D6', '40×D8']);
  await expect(page.getByText('Pool full: 100 dice max.')).toBeVisible();
});

test('5. Modifier range', async ({ page }) => {
  await openApp(page);
  const field = page.getByRole('textbox', { name: 'Modifier' });
  await field.fill('1500');
  await field.blur();
  await expect(field).toHaveValue('999');
  await expect(page.getByText('The modifier runs from -999 to +999.')).toBeVisible();
});

test('6. Advantage', async ({ page }) => {
  await openApp(page);
  await addDice(page, [20]);
  await page.getByRole('radio', { name: 'Advantage', exact: true }).click();
  await getButton(page, 'Roll').click();
  await openTab(page, 'History');
  await getButton(page, /^1d20 \(adv\)/).click();
  const [{ d20Pair, total }] = await readStoredRecords(page);
  const pair = d20Pair ?? [];
  expect(total).toBe(Math.max(...pair));
  await expect(page.getByRole('img', { name: `D20: ${total}`, exact: true })).toBeVisible();
  await expect(
    page.getByRole('img', { name: `D20: ${Math.min(...pair)}, discarded` }),
  ).toBeVisible();
});

test('7. Mode reset', async ({ page }) => {
  await openApp(page);
  const advantage = page.getByRole('radio', { name: 'Advantage', exact: true });
  await addDice(page, [20]);
  await advantage.check();
  await addDice(page, [6]);
  await expect(page.getByRole('radio', { name: 'Normal' })).toBeChecked();
  await expect(advantage).toBeDisabled();
});

test('8. Custom die', async ({ page }) => {
  await openApp(page);
  await addCustomDie(page, '1000');
  await getButton(page, 'Add').click();
  await submitSides(page, '1');
  await expect(page.getByText('A die needs 2 to 1000 sides.')).toBeVisible();
  await submitSides(page, '6');
  await expect(page.getByText('D6 already exists.')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Add D1000')).toBeInViewport();
  await expect(getButton(page, /^Add D/)).toHaveCount(9);
});

test('9. History cap', async ({ page }) => {
  await openApp(page, { rolls: createPlainHistory('record', 500) });
  await getButton(page, 'Roll a D12').click();
  await openTab(page, 'History');
  await expect(page.getByTestId('history-count')).toHaveText('500 / 500');
  await expect
    .poll(async () => (await readStoredRecords(page)).slice(499).map((record) => record.id))
    .toEqual(['record-1']);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('10. Offline', async ({ page, context }) => {
    await openApp(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    await getButton(page, 'Roll a D20').click();
    await expect(page.getByTestId('roll-total')).toHaveText(/^\d+$/);
    await addCustomDie(page, '7');
    await expect(getButton(page, 'Delete D7')).toBeVisible();
    await getButton(page, 'Back').click();
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name: 'Dark' }).check();
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});

test('11. Effect switches', async ({ page }) => {
  const effectCalls: string[] = [];
  await page.exposeFunction('recordEffect', (name: string) => effectCalls.push(name));
  await page.addInitScript(`
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => recordEffect('sound'));
    };
    navigator.vibrate = () => recordEffect('vibration');
  `);
  await openApp(page, { settings: { lastPool: parsePool('1d6') } });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Animation' }).uncheck();
  await page.getByRole('switch', { name: 'Haptics' }).uncheck();
  await openTab(page, 'Roll');
  await getButton(page, 'Roll').click();
  expect(await page.getByTestId('roll-total').count()).toBe(1);
  await expect.poll(() => effectCalls).toEqual(['sound']);
});

test('12. Delete all', async ({ page }) => {
  await openApp(page, {
    rolls: createPlainHistory('record', 3),
    dieTypes: [D30],
    settings: { theme: 'dark' },
  });
  await openTab(page, 'Settings');
  await getButton(page, 'Delete all local data').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await openTab(page, 'History');
  await expect(page.getByText('No rolls yet — your rolls appear here.')).toBeVisible();
  await openTab(page, 'Roll');
  await getButton(page, 'Custom dice').click();
  await expect(page.getByText('No custom dice yet')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

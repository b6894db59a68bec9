import type { Locator, Page } from '@playwright/test';

import { createPlainHistory } from '@test/recordFactories';

import {
  addDice,
  getButton,
  openApp,
  openTab,
  readStoredRecords,
  rollTypedFormula,
} from './support/app';
import { expect, test } from './support/test';

const MAX_TAB_COUNT = 80;

/** Moves the focus to `target` with Tab alone, then presses `key`. */
async function activateByKeyboard(page: Page, target: Locator, key = 'Enter') {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press(key);
}

test('Space rolls, / opens the formula sheet and Escape returns the focus', async ({ page }) => {
  await openApp(page);
  await addDice(page, [8]);
  await page.keyboard.press('Space');
  await expect(page.getByTestId('roll-breakdown')).toHaveText(/^1d8 /);

  await page.keyboard.press('/');
  await expect(page.getByTestId('formula-input')).toBeFocused();
  await expect(page.getByTestId('formula-input')).toHaveValue('1d8');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, /^Add D8/)).toBeFocused();
  expect(await readStoredRecords(page)).toHaveLength(1);
});

test('the main jobs work by keyboard alone', async ({ page }) => {
  await openApp(page, { settings: { animation: false } });
  await activateByKeyboard(page, getButton(page, 'Add D12'), 'Shift+Enter');
  await activateByKeyboard(page, getButton(page, 'Add D20'), 'Space');
  await activateByKeyboard(page, page.getByRole('radio', { name: 'Normal' }), 'ArrowLeft');
  await activateByKeyboard(page, getButton(page, 'Roll'));

  await activateByKeyboard(page, page.getByRole('tab', { name: 'History' }));
  await activateByKeyboard(page, getButton(page, /^1d12/));
  await activateByKeyboard(page, getButton(page, 'Re-roll'));

  await activateByKeyboard(page, getButton(page, 'Custom dice'));
  await activateByKeyboard(page, getButton(page, 'Add'));
  await page.keyboard.type('7\n');
  await expect(getButton(page, 'Delete D7')).toBeVisible();
  await activateByKeyboard(page, getButton(page, 'Back'));

  await activateByKeyboard(page, getButton(page, 'Save this roll'));
  await page.keyboard.type('Great axe\n');
  await activateByKeyboard(page, getButton(page, 'Saved'));
  await activateByKeyboard(page, page.getByTestId('preset-tile'));

  await activateByKeyboard(page, page.getByRole('tab', { name: 'Settings' }), 'Space');
  await activateByKeyboard(page, page.getByRole('switch', { name: 'Sound' }), 'Space');
  await expect(page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  const records = await readStoredRecords(page);
  expect(records.map((record) => record.presetName ?? record.formula)).toEqual([
    'Great axe',
    '1d12',
    '1d20 (dis)',
    '1d12',
  ]);
});

test('arrow keys move the selection and the focus round a radio group', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'System' }).focus();
  for (const [key, name] of [
    ['ArrowRight', 'Light'],
    ['ArrowDown', 'Dark'],
    ['ArrowUp', 'Light'],
    ['ArrowLeft', 'System'],
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByRole('radio', { name, checked: true })).toBeFocused();
  }
});

test('the focus moves to a control when its own is removed, disabled or hidden', async ({
  page,
}) => {
  await openApp(page, { settings: { animation: false }, rolls: createPlainHistory('roll', 2) });
  const focusedButton = page.getByRole('button', { disabled: false }).and(page.locator(':focus'));
  await addDice(page, [6]);
  await page.getByTestId('clear-pool-button').press('Enter');
  await expect(focusedButton).toBeVisible();
  await page.getByTestId('quick-roll-die-20').press('Enter');
  await expect(focusedButton).toBeVisible();
  await getButton(page, 'Custom dice').press('Enter');
  await expect(getButton(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Custom dice')).toBeFocused();

  await openTab(page, 'History');
  await getButton(page, /^1d20/).press('Enter');
  await getButton(page, 'Delete').press('Enter');
  await expect(getButton(page, /^1d6/).first()).toBeFocused();
  await page.keyboard.press('Enter');
  await getButton(page, 'Re-roll').press('Enter');
  await expect(page.getByTestId('roll-button')).toBeVisible();
  await expect(focusedButton).toBeVisible();
});

test('the first field of a sheet over another sheet takes the focus', async ({ page }) => {
  await openApp(page);
  await addDice(page, [20]);
  await getButton(page, 'Save this roll').click();
  await getButton(page, 'Then roll').click();
  const stepSheet = page.getByRole('dialog', { name: 'Then roll' });
  await expect(stepSheet.getByRole('textbox').first()).toBeFocused();
});

test('Tab reaches no control of a hidden tab', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await expect(getButton(page, /^Delete all local data/)).toBeAttached();
  await openTab(page, 'History');
  await getButton(page, 'Fairness').focus();
  const focusedNames = new Set<string | null | undefined>();
  for (let tabCount = 0; tabCount < 12; tabCount++) {
    await page.keyboard.press('Tab');
    focusedNames.add(await page.evaluate(() => document.activeElement?.ariaLabel));
  }
  focusedNames.delete(null);
  expect(focusedNames).toEqual(new Set(['Fairness', 'Roll', 'History', 'Settings']));
});

test('a formula that is typed directly after Enter is rolled too', async ({ page }) => {
  await openApp(page);
  await rollTypedFormula(page, '1d4');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await page.keyboard.type('/d6\n/d8\n');
  await expect
    .poll(async () => (await readStoredRecords(page)).map(({ formula }) => formula))
    .toEqual(['1d8', '1d6', '1d4']);
});

test('a value that Enter refuses can be corrected at once', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('target-button').click();
  await page.getByLabel('Target number').pressSequentially('15x\n', { delay: 50 });
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('target-button')).toContainText('vs 15');
});

test('the first digits replace the number in a field that has just taken the focus', async ({
  page,
}) => {
  await openApp(page);
  await rollTypedFormula(page, '1d20 + 3 vs 10');
  await page.getByTestId('target-button').focus();
  await page.keyboard.type('\n12\n');
  await expect(page.getByTestId('target-button')).toContainText(/vs 12$/);

  await page.getByTestId('modifier-input').click();
  await page.keyboard.type('45');
  await expect(page.getByTestId('modifier-input')).toHaveValue('45');
});

import { parsePool } from '@test/parsePool';

import { addDice, getButton, openApp, openTab, rollTypedFormula } from './support/app';
import { expect, test } from './support/test';

const LONG_PRESS = { delay: 900 };

test('a long press quick-rolls a palette die and removes a group', async ({ page }) => {
  await openApp(page, { settings: { lastPool: parsePool('2d6 + 1d8') } });
  await getButton(page, 'Add D12').click(LONG_PRESS);
  await expect(page.getByTestId('roll-breakdown')).toHaveText(/^1d12 /);
  await getButton(page, 'Edit 2×D6').click(LONG_PRESS);
  await expect(getButton(page, /^Edit /)).toHaveText(['1×D8']);
  await expect(page.getByText('Last roll')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a held count button repeats and stops at the limit', async ({ page }) => {
  await openApp(page, { settings: { lastPool: parsePool('4d6 + 92d8'), animation: false } });
  for (const [name, expectedLabel] of [
    ['Increase D6 count', 'Edit 8×D6'],
    ['Decrease D6 count', 'Edit 1×D6'],
  ]) {
    await getButton(page, name).hover();
    await page.mouse.down();
    await expect(getButton(page, expectedLabel)).toBeVisible();
    await page.mouse.up();
  }
  await expect(getButton(page, /^Edit /)).toHaveText(['1×D6', '92×D8']);
});

test('the sign key keeps the focus in the modifier field', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Increase modifier').click();
  await page.getByRole('textbox', { name: 'Modifier' }).click();
  await getButton(page, 'Change sign').click();
  await page.keyboard.type('4');
  await getButton(page, 'Roll a D4').click();
  await expect(page.getByTestId('roll-breakdown')).toHaveText(/^1d4 \[\d\] - 14 = /);
});

test('a swipe deletes a custom die after confirmation, also from the pool', async ({ page }) => {
  const die = { id: 'a', sides: 7, label: '<b>Week</b>', isCustom: true, createdAt: '2027-01-01' };
  await openApp(page, { dieTypes: [die] });
  await addDice(page, [7, 6]);
  await getButton(page, 'Custom dice').click();

  // A drag that starts on the bin does not press it.
  await getButton(page, 'Delete D7').hover();
  await page.mouse.down();
  await getButton(page, 'Delete D7').hover({ position: { x: 38, y: 22 }, force: true });
  await page.mouse.up();
  await expect(getButton(page, 'Cancel')).toHaveCount(0);

  await page.getByText(die.label).filter({ visible: true }).hover();
  await page.mouse.down();
  await page.mouse.move(0, 110, { steps: 8 });
  await page.mouse.up();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No custom dice yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Edit /)).toHaveText(['1×D6']);
});

test('History re-rolls, deletes a row and clears all', async ({ page }) => {
  await openApp(page);
  await rollTypedFormula(page, '4d6kh3 - 1');
  await getButton(page, 'Clear pool').click();
  await openTab(page, 'History');
  await getButton(page, /^4d6kh3 - 1/).click();
  await getButton(page, 'Re-roll').click();
  await expect(page.getByTestId('roll-breakdown')).toHaveText(/^4d6kh3 \[.+\] - 1 = /);
  await expect(getButton(page, 'Edit 4×D6 kh3')).toBeVisible();

  await openTab(page, 'History');
  await getButton(page, 'Delete').click();
  await expect(page.getByTestId('history-count')).toHaveText('1 / 500');
  await getButton(page, 'Clear all').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByTestId('history-count')).toHaveText('0 / 500');
});

test('a drag closes a sheet, and Back closes the top sheet, then the screen', async ({ page }) => {
  await openApp(page, { settings: { dice3d: false } });
  await getButton(page, 'Custom dice').click();
  await getButton(page, 'Add').click();
  await page.getByRole('heading', { name: 'New custom die' }).hover();
  await page.mouse.down();
  await page.mouse.move(160, 820, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, 'Add').click();
  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('No custom dice yet')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(getButton(page, 'Roll')).toBeVisible();
});

test('a scroll cue scrolls, and a repeated tap on − stops at its own group', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, {
    settings: { lastPool: parsePool('2d6 + 3d8'), dice3d: false, animation: false },
  });
  await page.getByTestId('die-palette').click({ position: { x: 288, y: 26 }, force: true });
  await expect(getButton(page, 'Custom dice')).toBeInViewport({ ratio: 0.9 });
  await getButton(page, 'Decrease D6 count').click({ clickCount: 3 });
  await expect(getButton(page, /^Edit /)).toHaveText(['3×D8']);
});

test('a held + on the third chip runs past 10 dice to the limit', async ({ page }) => {
  await openApp(page, { settings: { lastPool: parsePool('40d4 + 40d6 + 7d8'), animation: false } });
  await getButton(page, 'Increase D8 count').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Edit 20×D8')).toBeVisible();
});

test('the palette is in tab order by rows, and shows the label of a custom die', async ({
  page,
}) => {
  const die = { id: 'a', sides: 7, label: 'Week', isCustom: true, createdAt: '2027-01-01' };
  await openApp(page, { dieTypes: [die] });
  await page.getByTestId('palette-die-2').focus();
  for (const sides of [4, 6, 8, 10, 12, 20, 100, 7]) {
    await page.keyboard.press('Tab');
    await expect(page.getByTestId(`palette-die-${sides}`)).toBeFocused();
  }
  await expect(page.getByTestId('palette-die-7')).toHaveText('Week');
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Edit 1×D7 Week')).toContainText('Week');
});

test('each hint shows until the next roll, and not again after a reload', async ({ page }) => {
  await openApp(page, { settings: { animation: false } });
  const hint = page.getByText(/^Tip: /);
  await expect(hint).toHaveCount(0);
  await addDice(page, [6]);
  for (const expectedText of [/hold a die/, /tap 1×D6 for its rules/]) {
    await expect(hint).toHaveText(expectedText);
    await getButton(page, 'Roll').click();
  }
  await page.waitForFunction(() => localStorage.getItem('settings')?.includes('group-rules'));
  await page.reload();
  await expect(getButton(page, 'Edit 1×D6')).toBeVisible();
  await expect(hint).toHaveCount(0);
});

import { parsePool } from '@test/parsePool';

import {
  addDice,
  getButton,
  openApp,
  openTab,
  readStoredRecords,
  rollTypedFormula,
} from './support/app';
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
  await page.getByText(die.label).hover();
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

test('the values sheet copies, rerolls a selection and loads the successes', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { settings: { animation: false } });
  await rollTypedFormula(page, '5d6>=1 - 2');
  await getButton(page, /Show all dice/).click();
  await getButton(page, 'Copy').click();
  await expect(getButton(page, 'Copied')).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toMatch(/^5d6>=1 \[(\d, ){4}\d\] - 2 = 3 successes$/);

  await page.getByRole('checkbox').first().check();
  await page.getByRole('checkbox').last().check();
  await getButton(page, 'Reroll 2 dice').click();
  await getButton(page, /Show all dice/).click();
  await expect(page.getByRole('checkbox', { name: /held/ })).toHaveCount(3);
  expect((await readStoredRecords(page)).map((record) => record.isPartial)).toEqual([
    true,
    undefined,
  ]);

  await getButton(page, 'Roll the 3 successes').click();
  await expect(getButton(page, /^Edit 3×D6/)).toBeVisible();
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

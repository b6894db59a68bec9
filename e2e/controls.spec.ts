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
  await page.getByRole('textbox', { name: 'Modifier' }).click();
  await getButton(page, 'Change sign').click();
  await page.keyboard.type('4');
  await getButton(page, 'Roll a D4').click();
  await expect(page.getByTestId('roll-breakdown')).toHaveText(/^1d4 \[\d\] - 4 = /);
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

import type { Page } from '@playwright/test';

import { formatFormula, getRecordPool } from '@/core';

import { addDice, getButton, openApp, readStoredRecords } from './support/app';
import { expectNoAxeViolations } from './support/axe';
import { expect, test } from './support/test';

const KEY_NAMES_BY_FORMULA = {
  '6x 4d6kh3': [
    '4',
    'd6',
    'Rules',
    'Keep highest kh',
    '3',
    ...Array<string>(5).fill('Increase repeat'),
  ],
  '2d20kh1 + 1d4 + 5': ['2', 'd20', 'Rules', 'Keep highest kh', 'd4', 'Plus', '5'],
  '40d6>=4': ['4', '0', 'd6', 'Rules', 'At least >=', '4'],
  '(4dF + 2) * 5': ['4', 'dF − 0 +', '2', 'Close parenthesis', 'Multiply', '5'],
};

async function openFormulaSheet(page: Page) {
  await page.getByTestId('formula-button').click();
  const input = page.getByRole('textbox', { name: 'Formula' });
  await expect(input).toBeFocused();
  return { input, sheet: page.getByRole('dialog') };
}

async function expectLastRoll(page: Page, formula: string) {
  const readLastFormula = async () => {
    const record = (await readStoredRecords(page)).at(0);
    return record && formatFormula(getRecordPool(record));
  };
  await expect.poll(readLastFormula).toBe(formula);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { settings: { animation: false } });
});

test('rolls each typed formula on Enter, replacing the selected previous one', async ({ page }) => {
  for (const formula of Object.keys(KEY_NAMES_BY_FORMULA)) {
    await openFormulaSheet(page);
    await page.keyboard.type(`${formula}\n`);
    await expectLastRoll(page, formula);
    await expect(page.getByTestId('formula-button')).toBeFocused();
  }
  expect(await readStoredRecords(page)).toHaveLength(9);
});

test('builds each formula on a small phone without the system keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  for (const [formula, keyNames] of Object.entries(KEY_NAMES_BY_FORMULA)) {
    const { input, sheet } = await openFormulaSheet(page);
    await expect(input).toHaveAttribute('inputmode', 'none');
    await expect(getButton(sheet, 'Backspace')).toBeInViewport({ ratio: 0.95 });
    for (const name of [...keyNames, 'Roll']) await getButton(sheet, name).click();
    await expectLastRoll(page, formula);
  }
});

test('corrects an ambiguous formula without moving the keypad', async ({ page }) => {
  const { input, sheet } = await openFormulaSheet(page);
  await getButton(sheet, '3').click();
  const keypad = sheet.getByRole('group', { name: 'Dice keypad' });
  const keypadBounds = await keypad.boundingBox();
  await input.fill('3d6>5 + ');
  await getButton(sheet, '1').click();
  await page.keyboard.press('Enter');
  await expect(sheet.getByRole('alert')).toContainText('5 or more, or more than 5');
  expect(await keypad.boundingBox()).toEqual(keypadBounds);
  await expectNoAxeViolations(page);

  await getButton(sheet, 'Use 3d6>=5 + 1').click();
  await page.keyboard.press('Home');
  await getButton(sheet, '1').click();
  await expect(input).toHaveValue('13d6>=5 + 1');

  await getButton(sheet, 'ABC, use the keyboard').click();
  await expect(input).toHaveAttribute('inputmode', 'text');
  await page.keyboard.type('0');
  await page.keyboard.press('Escape');
  await openFormulaSheet(page);
  await expect(input).toHaveValue('13d6>=5 + 10');
});

test('wraps a long formula above a still keypad, and asks which reading is meant', async ({
  page,
}) => {
  const { input, sheet } = await openFormulaSheet(page);
  const rulesKey = getButton(sheet, 'Rules');
  await rulesKey.click({ trial: true });
  const keyBounds = await rulesKey.boundingBox();
  await input.fill('(1d8 + 4)[slashing] + 2d6[fire] / 2 + {1d8, 1d6}kh1');
  expect(await input.evaluate((field) => field.clientHeight)).toBeGreaterThan(60);
  expect(await rulesKey.boundingBox()).toEqual(keyBounds);

  await input.fill('3d6<=12');
  await input.press('Enter');
  await expect(sheet.getByRole('alert')).toHaveText('Which one do you mean?');
  await getButton(sheet, /needing at most 12/).click();
  await expectLastRoll(page, '3d6 vs <=12');
  expect(await readStoredRecords(page)).toHaveLength(1);
});

test('builds a rule in the group sheet and keeps it on Escape', async ({ page }) => {
  await addDice(page, [6]);
  await getButton(page, /^Edit 1×D6/).click();
  await page.getByRole('textbox', { name: 'Number of dice' }).fill('4');
  await page.getByRole('switch', { name: 'Keep or drop' }).click();
  await expectNoAxeViolations(page);

  await page.keyboard.press('Escape');
  await page.getByTestId('roll-button').click();
  await expectLastRoll(page, '4d6kh3');
});

test('the browser asks before a reload discards a typed formula', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('formula-button').click();
  await page.getByTestId('formula-input').fill('2d6[fire]');
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate(() => location.reload());
  await dismissal;
  await expect(page.getByTestId('formula-input')).toHaveValue('2d6[fire]');
});

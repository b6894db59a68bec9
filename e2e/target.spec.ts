import {
  addDice,
  getButton,
  openApp,
  openTab,
  readStoredRecords,
  scriptDieValues,
} from './support/app';
import { expectNoAxeViolations } from './support/axe';
import { expect, test } from './support/test';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a target set after the roll gives a verdict on the stage and in History', async ({
  page,
}) => {
  await scriptDieValues(page, [14]);
  await openApp(page, { settings: null });
  await addDice(page, [20]);
  await page.getByTestId('modifier-input').fill('5');
  await page.getByTestId('roll-button').click();
  await expect(page.getByTestId('roll-total')).toHaveText('19');

  const sheet = page.getByRole('dialog', { name: 'Target' });
  await page.getByTestId('target-button').click();
  for (const digit of '15') await getButton(sheet, digit).click();
  await expect(sheet).toContainText('15 or more succeeds: 55%');
  await expectNoAxeViolations(page);
  await getButton(sheet, 'Done').click();
  await expect(page.getByTestId('roll-outcome')).toContainText('Success');
  await expect(getButton(page, 'Show odds: 55% to succeed')).toBeVisible();

  await page.getByTestId('target-button').click();
  await sheet.getByRole('textbox').fill('20');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('roll-outcome')).toContainText('Failure');
  await page.getByTestId('target-button').click();
  await getButton(sheet, 'Recent target 15').click();
  await expect(page.getByTestId('roll-outcome')).toContainText('Success');
  await expect
    .poll(() => readStoredRecords(page))
    .toMatchObject([{ formula: '1d20 + 5 vs 15', total: 19 }]);

  await page.reload();
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /1d20 \+ 5 vs 15/ })).toContainText('Success by 4');
});

test('the editor completes a formula for a rule set, and keeps rule text with an error', async ({
  page,
}) => {
  await openApp(page, { settings: { animation: false } });
  await addDice(page, [20]);
  await page.getByTestId('save-preset-button').click();
  await page.getByTestId('preset-name-input').fill('Sword');
  const editor = page.getByRole('dialog', { name: 'Save a roll' });
  await getButton(editor, 'Read the result as').click();
  await getButton(page, /^Attack, Hit or miss/).click();
  await getButton(editor, 'Use 1d20 vs 15').click();
  await expect(editor).toContainText(/Miss\s*70%/);

  await getButton(editor, 'Customize').click();
  await getButton(editor, /^note when/).click();
  await getButton(editor, /^natural/).click();
  await page.keyboard.type('<= 3');
  await getButton(editor, 'Save').click();
  await expect(editor.getByRole('alert').first()).toContainText('Line 5: Put a colon');
  await expectNoAxeViolations(page);

  const rulesField = editor.getByRole('textbox', { name: 'Rules' });
  await rulesField.press('Control+End');
  await page.keyboard.type(': Jammed');
  await expect(editor).toContainText(/When the natural roll is 3 or less\s*15%/);
  await getButton(editor, 'Save').click();
  await expect(editor).toBeHidden();
});

test('a saved pool keeps the rule set that was chosen with its target', async ({ page }) => {
  await scriptDieValues(page, [3, 4]);
  await openApp(page);
  await addDice(page, [6, 6]);
  await page.getByTestId('target-button').click();
  await page.getByRole('radio', { name: 'Three bands' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Save\b/).click();
  await page.getByTestId('preset-name-input').fill('Move');
  await getButton(page.getByRole('dialog'), 'Save').click();
  await page.getByText('Saved', { exact: true }).click();
  await page.getByTestId('preset-tile').click();
  await expect(page.getByTestId('roll-outcome')).toContainText('Partial success');
});

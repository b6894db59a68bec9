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

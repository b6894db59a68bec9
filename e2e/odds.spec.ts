import {
  addDice,
  getButton,
  openApp,
  openTab,
  readStoredRecords,
  rollTypedFormula,
} from './support/app';
import { expectNoAxeViolations } from './support/axe';
import { expect, test } from './support/test';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page }) =>
  openApp(page, { settings: { animation: false, sound: false, dice3d: false } }),
);

test('the total of the odds sheet follows a tap, a drag and the keyboard', async ({ page }) => {
  await addDice(page, [6, 6]);
  await getButton(page, 'Show odds: Average 7').click();
  const sheet = page.getByRole('dialog', { name: 'Odds' });
  const headline = sheet.getByRole('status');
  await expect(headline).toHaveText(/58.33%\s*to roll at least 7/);

  const chart = sheet.getByRole('img', { name: /^Chart/ });
  const getTick = (total: number) => chart.getByText(`${total}`, { exact: true });
  await getTick(3).click();
  await expect(headline).toHaveText(/97.22%\s*to roll at least 3/);
  await sheet.getByRole('textbox', { name: 'Total' }).fill('4');
  await page.mouse.down();
  // A mostly vertical drag is the start of a scroll.
  await chart.hover({ position: { x: 10, y: 2 } });
  await expect(headline).toHaveText(/to roll at least 4/);
  await getTick(5).hover();
  // The chart has captured the pointer.
  await getTick(12).hover({ force: true });
  await expect(sheet.getByRole('textbox', { name: 'Total' })).toHaveValue('12');
  await page.mouse.up();

  await getButton(sheet, 'Decrease total').press('Enter');
  await sheet.getByRole('radio', { name: /^Exactly/ }).press('Space');
  await expect(headline).toHaveText(/5.56%\s*to roll exactly 11/);
  await expectNoAxeViolations(page);
});

test('the largest plain pool has odds, and a pool past the work limit says why not', async ({
  page,
}) => {
  await rollTypedFormula(page, '100d1000');
  const total = await page.getByTestId('roll-total').innerText();
  await expect(getButton(page, /^Show odds/)).toContainText(`% to roll ${total}+`);

  await rollTypedFormula(page, '20d1000dl1');
  await getButton(page, 'Show odds: Too big for odds').click();
  await expect(page.getByRole('dialog', { name: 'Odds' })).toContainText('too many combinations');
});

test('the fairness screen counts raw draws and tests a die outside History', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await rollTypedFormula(page, '4d6kh3');
  await openTab(page, 'History');
  await getButton(page, 'Fairness').click();
  await expect(page.getByRole('radio', { name: 'D6, 4 rolls' })).toBeChecked();
  await expect(page.getByText('Too few rolls to judge')).toBeVisible();

  await getButton(page, 'Test this die').click();
  // The real source is flagged in 1% of runs, so either verdict is correct.
  await expect(page.getByText(/^Over 100,000 rolls/)).toBeVisible();
  await expect(page.getByRole('img', { name: /100,000 rolls/ })).toBeInViewport({ ratio: 0.5 });
  expect(await readStoredRecords(page)).toHaveLength(1);
  await expectNoAxeViolations(page);
});

import { getButton, openApp, openTab, readStoredRecords } from './support/app';
import { expect, test } from './support/test';

test('a How to example loads into the pool without rolling', async ({ page }) => {
  await openApp(page, { settings: { animation: false, panelView: 'presets' } });
  await openTab(page, 'Settings');
  await getButton(page, /^How to/).click();
  await getButton(page, /^4d6kh3/).click();
  await expect(getButton(page, /^Edit 4×D6/)).toBeVisible();
  await page.getByTestId('roll-button').click();
  await expect.poll(() => readStoredRecords(page)).toMatchObject([{ formula: '4d6kh3' }]);
});

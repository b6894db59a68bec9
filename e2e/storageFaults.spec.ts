import type { Page } from '@playwright/test';

import { parsePool } from '@test/parsePool';
import { createPlainHistory } from '@test/recordFactories';

import { getButton, openApp, openTab, readStoredRecords } from './support/app';
import { expect, test } from './support/test';

const SETTINGS = { lastPool: parsePool('2d6'), sound: false, animation: false, dice3d: false };

/** Taps at multiples of a shared clock, so that the writes of several tabs coincide. */
function tapRollRepeatedly(page: Page, tapCount: number): Promise<void> {
  return getButton(page, 'Roll').evaluate(async (button: HTMLElement, count) => {
    const intervalMs = 25;
    for (let tapIndex = 0; tapIndex < count; tapIndex++) {
      await new Promise((resolve) => setTimeout(resolve, intervalMs - (Date.now() % intervalMs)));
      button.click();
    }
  }, tapCount);
}

async function expectHistoryCount(page: Page, expectedCount: number) {
  await openTab(page, 'History');
  await expect(page.getByTestId('history-count')).toHaveText(`${expectedCount} / 500`);
}

test('two tabs that roll together lose nothing, and a delete in one reaches both', async ({
  page,
  context,
}) => {
  // A large value takes longer to reach the other tab than the release of the lock does.
  const rolls = createPlainHistory('old', 300).map((record) => ({
    ...record,
    formula: '100d1000',
    groups: [{ sides: 1000, values: Array(100).fill(1000) }],
    total: 100_000,
  }));
  await openApp(page, { settings: SETTINGS, rolls });
  const otherPage = await context.newPage();
  await openApp(otherPage, { settings: null });
  await Promise.all([tapRollRepeatedly(page, 50), tapRollRepeatedly(otherPage, 50)]);
  await expectHistoryCount(page, 400);
  await expectHistoryCount(otherPage, 400);
  expect(await readStoredRecords(page)).toHaveLength(400);

  await openTab(page, 'Settings');
  await getButton(page, 'Delete history').click();
  await getButton(page, 'Delete').click();
  await expectHistoryCount(otherPage, 0);
  await openTab(otherPage, 'Roll');
  await getButton(otherPage, 'Roll').click();
  await expectHistoryCount(page, 1);
});

test('a full quota shows the result and the toast, and the roll is saved later', async ({
  page,
}) => {
  await openApp(page, { settings: SETTINGS });
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch {
        // Less than `length` remains, so the next iteration tries half of it.
      }
    }
  });
  await getButton(page, 'Roll').click();
  await expect(page.getByText("Couldn't save to history.")).toBeVisible();
  await expect(page.getByTestId('roll-total')).toHaveText(/^\d+$/);
  expect(await readStoredRecords(page)).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await getButton(page, 'Roll').click();
  await expect.poll(() => readStoredRecords(page)).toHaveLength(2);
});

test('a reload during the animation keeps the roll, once', async ({ page }) => {
  await openApp(page, { settings: { ...SETTINGS, animation: true } });
  const reload = page.waitForEvent('load');
  await getButton(page, 'Roll').evaluate((button: HTMLElement) => {
    button.click();
    setTimeout(() => location.reload(), 300);
  });
  await reload;
  await expectHistoryCount(page, 1);
});

test('damaged saved rolls survive a save, and Settings names them until they are deleted', async ({
  page,
}) => {
  const damagedText = '[{"id":"bag","name":"Ilse","presets":[]}';
  await openApp(page, { settings: SETTINGS });
  await page.evaluate((text) => localStorage.setItem('presets', text), damagedText);
  await page.getByTestId('save-preset-button').click();
  await page.getByTestId('preset-name-input').fill('Damage');
  await page.getByTestId('preset-name-input').press('Enter');
  const readRecoveryKey = () => page.evaluate(() => localStorage.getItem('presets.recovery'));
  await expect.poll(readRecoveryKey).toBe(damagedText);

  await page.reload();
  await openTab(page, 'Settings');
  const notice = page.getByText("Some of your saved rolls couldn't be read");
  await expect(notice).toBeVisible();
  await getButton(page, 'Delete saved rolls').click();
  await getButton(page, 'Delete').click();
  await expect(notice).toBeHidden();
  expect(await readRecoveryKey()).toBeNull();
});

import { createPlainHistory, getIds } from '@test/recordFactories';

import {
  getButton,
  openApp,
  openTab,
  readStoredRecords,
  rollTypedFormula,
  scriptDieValues,
} from './support/app';
import { expect, test } from './support/test';

const settings = { animation: false };

test('a repeated roll is one row, which Undo restores whole', async ({ page }) => {
  await scriptDieValues(page, [7, 2, 5]);
  await openApp(page, {
    settings,
    rolls: createPlainHistory('old', 1),
    dieTypes: [{ id: 'a', sides: 7, label: 'Weekday', isCustom: true, createdAt: '2027-01-01' }],
  });
  await rollTypedFormula(page, '3x 1d7 + 1 vs 5');
  await openTab(page, 'History');
  const storedIds = getIds(await readStoredRecords(page));
  await expect(page.getByTestId('history-count')).toHaveText('4 / 500');
  await expect(page.getByRole('button', { expanded: false })).toHaveCount(2);

  await getButton(page, /^D7 Weekday 1d7 \+ 1 vs 5 8, 3, 6 .* 2 of 3 succeeded$/).click();
  await expect(page.getByRole('main')).toContainText(
    /#1.*Success by 3.*\[7\].*#2.*Failure by 2.*\[2\].*#3.*Success by 1.*\[5\]/,
  );
  await getButton(page, 'Delete').click();
  await expect(page.getByTestId('history-count')).toHaveText('1 / 500');
  await getButton(page, 'Undo').click();
  await expect.poll(async () => getIds(await readStoredRecords(page))).toEqual(storedIds);
});

test("the lowest row's actions never scroll under the tap that expands it", async ({ page }) => {
  await openApp(page, { settings, rolls: createPlainHistory('roll', 30) });
  await openTab(page, 'History');
  await page.getByRole('button', { expanded: false }).nth(9).waitFor();
  const y = 760;
  const scrollEnd = page.evaluate(
    () => new Promise((resolve) => addEventListener('scrollend', () => resolve(null), true)),
  );
  await page.mouse.click(290, y);
  await scrollEnd;
  await expect(page.getByRole('img', { name: 'D6: 4' })).toBeInViewport({ ratio: 1 });
  expect((await getButton(page, 'Delete').boundingBox())?.y).toBeGreaterThan(y);
});

test('dates follow midnight and the time zone', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'UTC' });
  await page.clock.install({ time: '2027-01-01T23:58:00Z' });
  await openApp(page, { settings, rolls: createPlainHistory('roll', 1, 20 * 60) });
  await openTab(page, 'History');
  await expect(page.getByRole('main')).toContainText(/Today1d68:00\sPM/);
  await page.clock.fastForward('03:00');
  await expect(page.getByRole('main')).toContainText(/Yesterday1d68:00\sPM/);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await openTab(page, 'Roll');
  await openTab(page, 'History');
  await expect(page.getByRole('main')).toContainText(/Today1d65:00\sAM/);
});

import { THEME_COLORS } from '@/theme/colors';

import { openApp } from './support/app';
import { installStartUpMarks, measureStartUpDownload } from './support/startUp';
import { expect, test } from './support/test';

const MAX_START_UP_GZIP_BYTE_COUNT = 603_000;

test.use({ serviceWorkers: 'allow' });

test('requests at most 603 KB gzip before the Roll screen is usable', async ({ page }) => {
  await installStartUpMarks(page);
  await openApp(page, { settings: null });
  await expect(page.locator('canvas')).toBeVisible();
  const { urls, gzipByteCount } = await measureStartUpDownload(page);

  console.log(`Start-up download: ${gzipByteCount} bytes gzip`);
  expect(urls.filter((url) => /\.[ot]tf$/.test(url))).toHaveLength(4);
  expect(urls.filter((url) => url.endsWith('.wav'))).toEqual([]);
  expect(gzipByteCount).toBeLessThanOrEqual(MAX_START_UP_GZIP_BYTE_COUNT);
});

for (const [storedSettings, systemScheme, expectedScheme] of [
  ['{"theme":"dark"}', 'light', 'dark'],
  ['{"theme":"light"}', 'dark', 'light'],
  ['{"theme":', 'dark', 'dark'],
] as const) {
  test(`paints ${expectedScheme} before the bundle runs, given settings ${storedSettings}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme: systemScheme });
    await page.addInitScript((text) => localStorage.setItem('settings', text), storedSettings);
    await page.route('**/_expo/**', (route) => route.fulfill({ contentType: 'text/javascript' }));
    await page.goto('/');

    await expect(page.locator('html')).toHaveCSS('color-scheme', expectedScheme);
    await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute(
      'content',
      THEME_COLORS[expectedScheme].background,
    );
  });
}

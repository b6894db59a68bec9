import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { THEME_COLORS } from '@/theme/colors';

import { WEB_BUILD_DIRECTORY } from '../scripts/lib/paths';
import { openApp } from './support/app';
import { expect, test } from './support/test';

const MAX_STARTUP_GZIP_BYTE_COUNT = 630_000;

test('requests at most 630 KB gzip before the Roll screen is usable', async ({ page }) => {
  await page.addInitScript(`
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid="roll-button"]')) return;
      performance.mark('usable');
      observer.disconnect();
    }).observe(document, { childList: true, subtree: true });
  `);
  await openApp(page);
  await expect(page.locator('canvas')).toBeVisible();

  const resourcePaths = await page.evaluate(() => {
    const [usableMark] = performance.getEntriesByName('usable');
    const paths = performance
      .getEntriesByType('resource')
      .filter((entry) => entry.startTime <= usableMark.startTime)
      .map((entry) => new URL(entry.name).pathname);
    // A repeated path is a cache hit: expo-font rewrites its style sheet once per font.
    return [...new Set(paths)];
  });
  const gzipByteCount = ['index.html', ...resourcePaths]
    .map((filePath) => gzipSync(readFileSync(path.join(WEB_BUILD_DIRECTORY, filePath))))
    .reduce((sum, compressed) => sum + compressed.length, 0);

  console.log(`Start-up download: ${gzipByteCount} bytes gzip`);
  expect(resourcePaths.filter((filePath) => /\.[ot]tf$/.test(filePath))).toHaveLength(4);
  expect(resourcePaths.filter((filePath) => filePath.endsWith('.wav'))).toEqual([]);
  expect(gzipByteCount).toBeLessThanOrEqual(MAX_STARTUP_GZIP_BYTE_COUNT);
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

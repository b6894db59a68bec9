import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

import { listFiles } from '../scripts/lib/listFiles';
import { WEB_BUILD_DIRECTORY } from '../scripts/lib/paths';
import { writeServiceWorker } from '../scripts/lib/serviceWorker';
import { startStaticServer } from '../scripts/lib/staticServer';
import { getButton, openApp, openTab, rollTypedFormula } from './support/app';
import { test as baseTest, expect } from './support/test';

const LAZY_BUNDLE_URL = '**/bundle-*.js';

/** Each test hosts its own copy of the build, which it may replace or delete. */
const test = baseTest.extend<{ hostedDirectory: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  hostedDirectory: async ({}, runTest, testInfo) => {
    const hostedDirectory = testInfo.outputPath('dist');
    cpSync(WEB_BUILD_DIRECTORY, hostedDirectory, { recursive: true });
    await runTest(hostedDirectory);
  },
  baseURL: async ({ hostedDirectory }, runTest) => {
    const server = await startStaticServer(hostedDirectory);
    await runTest(server.url);
    await server.close();
  },
});

test.use({ serviceWorkers: 'allow' });

async function waitForInstallation(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Changes the title and every script's hash, so that no script of the old build stays hosted. */
async function deployNextBuild(hostedDirectory: string) {
  const changeScriptHashes = (text: string) =>
    text.replace(/-[0-9a-f]{32}\.js/g, `-${'0'.repeat(32)}.js`);
  for (const filePath of listFiles(hostedDirectory, /\.(js|html)$/)) {
    const oldPath = path.join(hostedDirectory, filePath);
    const text = readFileSync(oldPath, 'utf8').replace('</title>', ' 2</title>');
    rmSync(oldPath);
    writeFileSync(changeScriptHashes(oldPath), changeScriptHashes(text));
  }
  await writeServiceWorker(hostedDirectory);
}

test('starts offline after one visit, with fonts, sound and 3D dice', async ({
  context,
  hostedDirectory,
}) => {
  const firstVisit = await context.newPage();
  await openApp(firstVisit, { settings: null });
  await waitForInstallation(firstVisit);
  await firstVisit.close();
  rmSync(hostedDirectory, { recursive: true });
  await context.setOffline(true);

  const page = await context.newPage();
  const playedDurations: number[] = [];
  await page.exposeFunction('recordSound', (duration: number) => playedDurations.push(duration));
  await page.addInitScript(`
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        this.onended = () => recordSound(this.duration);
      }
    };
  `);
  await openApp(page, { settings: null });
  await expect(page.locator('canvas')).toBeVisible();
  await rollTypedFormula(page, '2d6');

  await expect.poll(() => playedDurations).toEqual([expect.closeTo(0.9, 1)]);
  const fontStatuses = await page.evaluate(() => [...document.fonts].map((font) => font.status));
  expect(fontStatuses).toEqual(Array(4).fill('loaded'));
});

test.describe('before the service worker is installed', () => {
  test.beforeEach(({ page }) => page.addInitScript('delete Navigator.prototype.serviceWorker'));

  test('screens and sheets open offline after the first load', async ({
    page,
    context,
    expectedMessages,
  }) => {
    // The sounds download at the first tap.
    expectedMessages.push(/ERR_INTERNET_DISCONNECTED/);
    await Promise.all([
      page.waitForResponse(LAZY_BUNDLE_URL).then((response) => response.finished()),
      openApp(page),
    ]);
    await context.setOffline(true);

    await rollTypedFormula(page, '2d6');
    for (const opener of [
      page.getByTestId('roll-total'),
      page.getByTestId('target-button'),
      page.getByTestId('save-preset-button'),
      getButton(page, /^Show odds/),
    ]) {
      await opener.click();
      await getButton(page.getByRole('dialog'), 'Close').click();
    }
    await openTab(page, 'History');
    await expect(getButton(page, /2d6/)).toBeVisible();
    await openTab(page, 'Settings');
    await expect(getButton(page, /^Export/).first()).toBeVisible();
  });

  test('a failed download leaves rolls working, and is retried', async ({
    page,
    expectedMessages,
  }) => {
    expectedMessages.push(/importBundle failed|ERR_FAILED/);
    await page.route(LAZY_BUNDLE_URL, (route) => route.abort());
    await openApp(page);
    await page.getByTestId('quick-roll-die-6').click();
    await expect(page.getByTestId('roll-total')).toHaveText(/^[1-6]$/);
    await Promise.all([page.waitForEvent('requestfailed'), openTab(page, 'History')]);

    await page.unroute(LAZY_BUNDLE_URL);
    await getButton(page, 'Try again').click();
    await expect(page.getByTestId('history-count')).toHaveText('1 / 500');
  });
});

test('a new build replaces the old one at the next start', async ({ page, hostedDirectory }) => {
  await openApp(page, { settings: { dice3d: false } });
  await rollTypedFormula(page, '2d6');
  await waitForInstallation(page);

  await deployNextBuild(hostedDirectory);
  await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await Promise.all([
      new Promise((resolve) =>
        navigator.serviceWorker.addEventListener('controllerchange', resolve),
      ),
      registration.update(),
    ]);
  });
  await waitForInstallation(page);

  await test.step('the open page still loads its own lazy chunk', async () => {
    await expect(page.locator('canvas')).toHaveCount(0);
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: '3D dice' }).check();
    await openTab(page, 'Roll');
    await expect(page.locator('canvas')).toBeVisible();
    await expect(page).toHaveTitle('Tumblewick');
  });

  await page.reload();
  await expect(page).toHaveTitle('Tumblewick 2');
  await openTab(page, 'History');
  await expect(page.getByTestId('history-count')).toHaveText('1 / 500');
});

test('blocked audio leaves rolls working and raises no error', async ({ page }) => {
  let blockedPlayCount = 0;
  await page.exposeFunction('recordBlockedPlay', () => blockedPlayCount++);
  await page.addInitScript(`
    HTMLMediaElement.prototype.play = async () => {
      recordBlockedPlay();
      throw new DOMException('Playback is blocked', 'NotAllowedError');
    };
  `);
  await openApp(page);
  await rollTypedFormula(page, '1d20');
  await page.getByTestId('roll-button').click({ clickCount: 4 });

  await expect.poll(() => blockedPlayCount).toBe(5);
  await openTab(page, 'History');
  await expect(page.getByTestId('history-count')).toHaveText('5 / 500');
});

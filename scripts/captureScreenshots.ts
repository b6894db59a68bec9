/** Writes the README's screenshots from the web build. */
import path from 'node:path';
import type { Page } from '@playwright/test';

import { getButton, openApp, openTab, rollTypedFormula } from '../e2e/support/app';
import { PROJECT_DIRECTORY } from './lib/paths';
import { runWithWebBuild } from './lib/webBuild';

const VIEWPORT = { width: 390, height: 844 };
const GAP = 16;
const SETTLE_DURATION_MS = 1500;

const FORMULAS_BY_NAME = {
  'Sword attack': '1d20 + 7',
  'Sword damage': '1d8 + 4',
  'Fire burst': '8d6',
  Volley: '24d6>=4',
  'Ability scores': '6x 4d6kh3',
  Sneak: '1d20 + 9 (adv)',
};

/** In order: each scene continues from the one before. */
const SCENES: ((page: Page) => Promise<void>)[] = [
  (page) => rollTypedFormula(page, 'd20 + d12 + 2d6 + 2'),
  async (page) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await page.getByTestId('presets-segment').click();
    for (const name of [/^Fire burst,/, /^Sneak,/, /^Volley,/]) await getButton(page, name).click();
  },
  async (page) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await getButton(page, /^Show odds/).click();
  },
  async (page) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await getButton(page, 'Close').click();
    await openTab(page, 'History');
    await getButton(page, /^Sneak/).click();
  },
];

void runWithWebBuild(async (browser, url) => {
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
    colorScheme: 'dark',
  });
  const presets = Object.entries(FORMULAS_BY_NAME).map(([name, formula]) => ({
    id: name,
    name,
    formula,
  }));
  await openApp(page, { presets: [{ id: 'default', name: 'Friday game', presets }] }, url);
  await page.getByTestId('gl-dice').waitFor();

  let imageTags = '';
  for (const showScene of SCENES) {
    await showScene(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    const image = await page.screenshot({ style: ':focus-visible { outline: none }' });
    imageTags += `<img width="${VIEWPORT.width}" style="border-radius: 28px"
      src="data:image/png;base64,${image.toString('base64')}">`;
  }

  const stripPage = await browser.newPage({
    viewport: { ...VIEWPORT, width: SCENES.length * (VIEWPORT.width + GAP) - GAP },
  });
  await stripPage.setContent(`<body style="display: flex; gap: ${GAP}px; margin: 0">${imageTags}`);
  await stripPage.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'docs/screenshots.png'),
    omitBackground: true,
  });
});

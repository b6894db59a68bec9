/** Writes the README's screenshots from the web build. */
import path from 'node:path';
import type { Page } from '@playwright/test';

import { COLLECTION_TEMPLATES } from '@/data/templates';

import {
  getButton,
  openApp,
  rollTypedFormula,
  scriptDieValues,
  setSafeAreaInsets,
} from '../e2e/support/app';
import { PROJECT_DIRECTORY } from './lib/paths';
import { runWithWebBuild } from './lib/webBuild';

const VIEWPORT = { width: 393, height: 852 };
const GAP = 16;
const SETTLE_DURATION_MS = 1500;

/** The check, the attack with its bonus die, then the damage. */
const DIE_VALUES = [14, 20, 3, 6, 7, 4, 6, 5, 3];

/** In order: each scene continues from the one before. */
const SCENES: ((page: Page) => Promise<void>)[] = [
  (page) => rollTypedFormula(page, '1d20 + 5 vs 15'),
  async (page) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await page.getByTestId('presets-segment').click();
    for (const name of ['Blessed', 'Smite']) await page.getByRole('switch', { name }).click();
    await getButton(page, /^Longsword,/).click();
  },
  async (page) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.getByTestId('next-step-button').click();
  },
  async (page) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await getButton(page, /Show odds/i).click();
  },
];

void runWithWebBuild(async (browser, url) => {
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
    colorScheme: 'dark',
  });
  await setSafeAreaInsets(page, { top: 59, bottom: 34 });
  await scriptDieValues(page, DIE_VALUES);
  await openApp(page, { presets: [COLLECTION_TEMPLATES[0]], settings: { dice3d: true } }, url);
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

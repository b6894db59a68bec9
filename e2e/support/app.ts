/** User actions and storage access shared by the browser tests. */
import { expect, type Locator, type Page } from '@playwright/test';

import type { RollRecord } from '@/core';

import { installTapClock } from './taps';

interface StoredValues extends Record<string, unknown> {
  /** Null stores no settings, as on a fresh install. */
  settings?: object | null;
}

/**
 * Opens the app. The values are stored as JSON once, so a reload sees the app's own data. 3D dice
 * are off unless `settings` has `dice3d: true` or is null, since software WebGL is slow.
 */
export async function openApp(
  page: Page,
  { settings, ...otherValues }: StoredValues = {},
  url = '/',
) {
  const storedValues = {
    ...otherValues,
    ...(settings !== null && { settings: { dice3d: false, ...settings } }),
  };
  await installTapClock(page);
  await page.addInitScript(
    (values) => {
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, text] of values) localStorage.setItem(key, text);
    },
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await page.goto(url);
  await page.getByTestId('roll-button').waitFor();
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: 'Roll' | 'History' | 'Settings') {
  await page.getByRole('tab', { name }).click();
}

export async function addDice(page: Page, sideCounts: readonly number[]) {
  for (const sides of sideCounts) await getButton(page, new RegExp(`^Add D${sides}\\b`)).click();
}

/** Resolves once this roll, not an earlier one, is recorded and shows its total. */
export async function rollTypedFormula(page: Page, formula: string) {
  const readNewestId = async () => (await readStoredRecords(page)).at(0)?.id;
  const previousId = await readNewestId();
  await page.getByTestId('formula-button').click();
  await page.getByTestId('formula-input').fill(formula);
  await page.getByTestId('formula-input').press('Enter');
  await expect.poll(readNewestId, { intervals: [20] }).not.toBe(previousId);
  await page.getByTestId('formula-input').waitFor({ state: 'detached' });
  await page.getByTestId('roll-total').first().waitFor();
}

/** Reads under the app's storage lock, so a write that is in progress finishes first. */
export async function readStoredRecords(page: Page): Promise<RollRecord[]> {
  const text = await page.evaluate(() =>
    navigator.locks.request('tumblewick-storage', () => localStorage.getItem('rolls') ?? '[]'),
  );
  return JSON.parse(text) as RollRecord[];
}

/** Emulates a phone's safe areas. Call it before `openApp`. */
export async function setSafeAreaInsets(
  page: Page,
  insets: Partial<Record<'top' | 'bottom' | 'left' | 'right', number>>,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Makes the next dice show `values`, in draw order. Call it before `openApp`. Every random source
 * reads the same sequence from the start of its buffer, and sample `n - 1` yields face `n`.
 */
export async function scriptDieValues(page: Page, values: readonly number[]) {
  await page.addInitScript((faces) => {
    const getRandomValues = crypto.getRandomValues.bind(crypto);
    crypto.getRandomValues = (array) => {
      getRandomValues(array);
      if (array instanceof Uint32Array) array.set(faces.map((face) => face - 1));
      return array;
    };
  }, values);
}

/** User actions and storage access shared by the browser tests. */
import type { Locator, Page } from '@playwright/test';

import type { RollRecord } from '@/core';

/** Opens the app. `storedValues` are written as JSON once, so a reload sees the app's own data. */
export async function openApp(page: Page, storedValues: Record<string, unknown> = {}, url = '/') {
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

export async function rollTypedFormula(page: Page, formula: string) {
  await page.getByTestId('formula-button').click();
  await page.getByTestId('formula-input').fill(formula);
  await page.getByTestId('formula-input').press('Enter');
  await page.getByTestId('roll-total').waitFor();
}

/** Reads under the app's storage lock, so a write that is in progress finishes first. */
export async function readStoredRecords(page: Page): Promise<RollRecord[]> {
  const text = await page.evaluate(() =>
    navigator.locks.request('tumblewick-storage', () => localStorage.getItem('rolls') ?? '[]'),
  );
  return JSON.parse(text) as RollRecord[];
}

import type { Page } from '@playwright/test';

import type { PresetContent } from '@/core';
import { parsePool } from '@test/parsePool';

import { getButton, openApp, readStoredRecords, scriptDieValues } from './support/app';
import { doubleTap } from './support/taps';
import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** Opens the app with `formula` in the pool, and rolls it. */
async function rollStoredPool(page: Page, formula: string, dieValues: readonly number[]) {
  await scriptDieValues(page, dieValues);
  await openApp(page, { settings: { animation: false, lastPool: parsePool(formula) } });
  await page.getByTestId('roll-button').click();
}

/** Opens the app with `preset` as the only saved roll, and taps its tile. */
async function rollStoredPreset(page: Page, preset: PresetContent, dieValues: readonly number[]) {
  await scriptDieValues(page, dieValues);
  await openApp(page, {
    settings: { animation: false, panelView: 'presets' },
    presets: [{ id: 'bag', name: 'Bag', presets: [{ id: 'preset', ...preset }] }],
  });
  await page.getByTestId('preset-tile').click();
}

async function copyResult(page: Page): Promise<string[]> {
  await getButton(page, /Details$/).click();
  await getButton(page, 'Copy').click();
  await expect(getButton(page, 'Copied')).toBeVisible();
  return (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
}

test('double taps select the misses, reroll them and roll the successes once each', async ({
  page,
}) => {
  await rollStoredPool(page, '5d6>=4', [6, 1, 5, 2, 4, /* reroll */ 6, 3, /* next */ 5, 5, 1, 4]);
  await getButton(page, /Details$/).click();
  await doubleTap(getButton(page, 'Select misses'));
  await doubleTap(getButton(page, 'Reroll 2 dice'));
  await expect(page.getByTestId('roll-breakdown')).toHaveText(
    '5d6>=4 [6, 6, 5, 3, 4] = 4 successes',
  );

  await getButton(page, /Details$/).click();
  await expect(page.getByRole('checkbox', { name: /held/ })).toHaveCount(3);
  await doubleTap(getButton(page, 'Roll the 4 successes'));
  await doubleTap(getButton(page, '5+'));
  await expect(page.getByTestId('roll-total')).toHaveText('2');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await readStoredRecords(page)).toMatchObject([
    { formula: '4d6>=5', total: 2 },
    { formula: '5d6>=4', total: 4, isPartial: true },
    { formula: '5d6>=4', total: 3 },
  ]);
});

test('a double tap advances one step, and a step with no dice says why', async ({ page }) => {
  const steps = [
    { name: 'Wound', formula: '1d6>=4', per: 'success' },
    { name: 'Save', formula: '1d6>=3', per: 'success' },
    { name: 'Damage', formula: '1d4', per: 'failure' },
  ] as const;
  await rollStoredPreset(
    page,
    { name: 'Volley', formula: '4d6>=3', steps },
    [3, 5, 1, 6, 4, 2, 6, 5, 3],
  );
  const nextStep = page.getByTestId('next-step-button');
  await expect(nextStep).toHaveAccessibleName('Wound 3');
  await doubleTap(nextStep);
  await expect(nextStep).toHaveAccessibleName('Save 2');
  await doubleTap(nextStep);
  await expect(nextStep).toHaveAccessibleName('Damage 0 No failures');
  await expect(page.getByRole('heading', { name: 'Volley 3 › Wound 2 › Save' })).toBeVisible();
  expect(await copyResult(page)).toEqual([
    'Volley',
    '4d6>=3 [3, 5, 1, 6] = 3 successes',
    'Wound',
    '3d6>=4 [4, 2, 6] = 2 successes',
    'Save',
    '2d6>=3 [5, 3] = 2 successes',
  ]);
});

test('a long label stays inside a small stage, opens whole and offers its dice', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const label = `2d4 wolves. ${'They follow the road. '.repeat(60)}The end.`;
  const outcomes = [{ min: 1, max: 6, label }];
  await rollStoredPreset(page, { name: 'Encounter', formula: '1d6', outcomes }, [2, 3, 4]);
  for (const part of [page.getByTestId('roll-outcome'), page.getByText('Details')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await page.getByTestId('roll-outcome').click();
  await expect(page.getByRole('dialog').getByText(label)).toBeVisible();
  await page.keyboard.press('Escape');
  await getButton(page, 'Roll 2d4').click();
  await expect(page.getByTestId('roll-breakdown')).toHaveText('2d4 [3, 4] = 7');
});

test('a repeated roll sorts, and an equal result is counted', async ({ page }) => {
  await rollStoredPool(page, '3x 1d20 + 1', [4, 18, 11, 4, 18, 11]);
  await getButton(page, 'Sort').click();
  await expect(page.getByTestId('roll-total')).toHaveText('19 · 12 · 5');
  await page.getByTestId('roll-button').click();
  await expect(page.getByText('2 in a row')).toBeVisible();
  expect(await copyResult(page)).toEqual([
    '#2: 1d20 [18] + 1 = 19',
    '#3: 1d20 [11] + 1 = 12',
    '#1: 1d20 [4] + 1 = 5',
  ]);
});

test('a refused copy is not reported as copied', async ({ page }) => {
  await page.addInitScript(`
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    document.execCommand = () => false;
  `);
  await rollStoredPool(page, '1d20 + 5 vs 15', [14]);
  await expect(page.getByTestId('roll-outcome')).toContainText(/Success\s*by 4/);
  await getButton(page, /Details$/).click();
  await expect(page.getByText('Half 9 · Double 38')).toBeVisible();
  await getButton(page, 'Copy').click();
  await expect(getButton(page, "Couldn't copy")).toBeVisible();
});

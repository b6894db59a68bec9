/** Each test performs only the taps that its title counts. */
import type { Page } from '@playwright/test';

import type { PresetCollection } from '@/core';
import { ADVENTURER_TEMPLATE } from '@/data/templates/d20Templates';
import { VOLLEY_TEMPLATE } from '@/data/templates/poolTemplates';

import { getButton, openApp, scriptDieValues } from './support/app';
import { expect, test } from './support/test';

const D6_FACES = [1, 2, 3, 4, 5, 6];

async function openCollection(page: Page, collection: PresetCollection, dieValues: number[] = []) {
  await scriptDieValues(page, dieValues);
  await openApp(page, {
    settings: { panelView: 'presets', animation: false },
    presets: [collection],
  });
}

test('a critical hit with two extra damage sources takes 4 taps', async ({ page }) => {
  await openCollection(page, ADVENTURER_TEMPLATE, [20, 6, 7, ...D6_FACES]);
  await page.getByRole('switch', { name: 'Smite' }).click();
  await page.getByRole('switch', { name: 'Sneak' }).click();
  await getButton(page, 'Longsword, 1d20 + 5').click();
  await expect(page.getByTestId('roll-total')).toHaveText('25');
  await expect(page.getByTestId('roll-outcome')).toContainText('Critical hit');
  await page.getByTestId('next-step-button').click();
  // Slashing 6 + 7 + 3, radiant 1 + 2 + 3 + 4, sneak 5 + 6.
  await expect(page.getByTestId('roll-total')).toHaveText('37');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(0);
});

test('hit, wound and save for 20 attacks take 3 taps', async ({ page }) => {
  const hitValues = [...D6_FACES, ...D6_FACES, ...D6_FACES, 6, 1];
  const woundValues = [...D6_FACES, ...D6_FACES, 4];
  const saveValues = [...D6_FACES, 1];
  await openCollection(page, VOLLEY_TEMPLATE, [...hitValues, ...woundValues, ...saveValues]);
  const nextStepButton = page.getByTestId('next-step-button');
  await getButton(page, 'Volley, 20d6>=3').click();
  await nextStepButton.filter({ hasText: 'Wound 13' }).click();
  await nextStepButton.filter({ hasText: 'Save 7' }).click();
  await expect(page.getByTestId('roll-total')).toHaveText('3');
  await expect(page.getByTestId('stage')).toContainText('4 unsaved');
});

test('a level gained updates every roll in 4 taps', async ({ page }) => {
  await openCollection(page, ADVENTURER_TEMPLATE);
  await getButton(page, /^Stats level 1/).click();
  await getButton(page, 'Increase level').click();
  await getButton(page, 'Increase prof').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Stats level 2/)).toBeVisible();
  for (const name of ['Longsword, 1d20 + 6', 'Shortbow, 1d20 + 5', 'Perception, 1d20 + 4']) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test('16 attacks and the damage of their hits take 2 taps', async ({ page }) => {
  const steps = [{ name: 'Damage', formula: '1d6 + 2', per: 'success' }] as const;
  const presets = [{ id: 'mob', name: 'Mob', formula: '16x 1d20 + 4 vs 15', steps }];
  // The six faces from 11 to 16 hit.
  const attackValues = Array.from({ length: 16 }, (_, index) => index + 1);
  await openCollection(page, { id: 'game', name: 'Game', presets }, [...attackValues, ...D6_FACES]);
  await page.getByTestId('preset-tile').click();
  await page.getByTestId('next-step-button').filter({ hasText: 'Damage 6' }).click();
  await expect(page.getByTestId('roll-breakdown')).toHaveText('6d6 [1, 2, 3, 4, 5, 6] + 12 = 33');
});

import type { Page } from '@playwright/test';

import type { Preset } from '@/core';

import { getButton, openApp, readStoredRecords } from './support/app';
import { expectNoAxeViolations } from './support/axe';
import { expect, test } from './support/test';

function openPresets(page: Page, presets: readonly Preset[]) {
  return openApp(page, {
    settings: { panelView: 'presets', animation: false, dice3d: false },
    presets: [{ id: 'game', name: 'Game', presets }],
  });
}

function createPresets(names: readonly string[]): Preset[] {
  return names.map((name, index) => ({ id: `preset-${index}`, name, formula: '1d20' }));
}

test('two saved rolls survive a reload and alternate 24 times in 48 taps', async ({ page }) => {
  await openApp(page, { settings: { dice3d: false } });
  const presets = [
    { presetName: 'Attack', formula: '1d20 + 7' },
    { presetName: 'Damage', formula: '2d6 + 4' },
  ];
  for (const { presetName, formula } of presets) {
    await page.getByTestId('formula-button').click();
    await page.getByTestId('formula-input').fill(formula);
    await getButton(page, 'Load without rolling').click();
    await page.getByTestId('save-preset-button').click();
    await expect(page.getByTestId('preset-name-input')).toBeFocused();
    await page.keyboard.type(`${presetName}\n`);
  }
  await page.getByTestId('presets-segment').click();
  await page.waitForFunction(() => localStorage.getItem('settings')?.includes('"presets"'));
  await page.reload();

  const tiles = page.getByTestId('preset-tile');
  await expect(tiles).toHaveCount(2);
  for (let tapIndex = 0; tapIndex < 48; tapIndex++)
    await tiles.nth(tapIndex % 2).click({ force: true });

  const expectedRecords = Array.from({ length: 24 }, () => presets)
    .flat()
    .reverse();
  await expect.poll(() => readStoredRecords(page)).toMatchObject(expectedRecords);
});

test('a pasted table labels the total, and its new tile scrolls into view', async ({ page }) => {
  await openPresets(page, createPresets(Array.from({ length: 80 }, (_, index) => `Roll ${index}`)));
  await getButton(page, 'New saved roll').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Encounter\nd%');
  await getButton(page, 'Add outcomes').click();
  await page.keyboard.insertText('d100\tFoe\r\n01–50\tWolves\r\n51–00\tBandits\r\n');
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();

  const tile = getButton(page, 'Encounter, 1d100');
  await expect(tile).toBeInViewport({ ratio: 0.9 });
  await tile.click();
  const total = Number(await page.getByTestId('roll-total').textContent());
  const outcomeLabel = total <= 50 ? 'Wolves' : 'Bandits';
  await expect(page.getByTestId('stage')).toContainText(outcomeLabel);
  await expect.poll(() => readStoredRecords(page)).toMatchObject([{ total, outcomeLabel }]);
});

test('names display as typed', async ({ page }) => {
  const names = ['🧙‍♀️ Fire 🔥', 'ضربة سيف', '<b>Bold</b> &amp;'];
  await openPresets(page, createPresets(names));
  await expect(page.getByTestId('preset-tile')).toContainText(names);
  for (const name of names) {
    await getButton(page, `${name}, 1d20`).click();
    await expect(page.getByTestId('stage')).toContainText(name);
  }
  await expectNoAxeViolations(page);
});

test('a tile is edited and reordered by keyboard', async ({ page }) => {
  await openPresets(page, createPresets(['Axe', 'Bow', 'Club']));
  await getButton(page, 'Options for Axe').press('Enter');
  await getButton(page, 'Edit').press('Enter');
  await page.getByRole('textbox', { name: 'Name' }).fill('Dart');
  await page.keyboard.press('Escape');
  await getButton(page, 'Cancel').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Options for Dart')).toBeFocused();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, 'Bag: Game').press('Enter');
  await getButton(page, 'Manage saved rolls').press('Enter');
  await getButton(page, 'Reorder').press('Enter');
  await getButton(page, 'Move Dart down').press('Enter');
  await page.keyboard.press('Enter');
  await expectNoAxeViolations(page);
  await getButton(page, 'Back').press('Enter');
  await expect(page.getByTestId('preset-tile')).toContainText(['Bow', 'Club', 'Dart']);
});

import type { Page } from '@playwright/test';

import type { Preset } from '@/core';

import { addDice, getButton, openApp, readStoredRecords } from './support/app';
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
  await getButton(page, 'Axe, 1d20').press('Shift+Enter');
  await getButton(page, 'Edit').press('Enter');
  await page.getByRole('textbox', { name: 'Name' }).fill('Dart');
  await page.keyboard.press('Escape');
  await getButton(page, 'Cancel').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Dart, 1d20')).toBeFocused();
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

test('a loaded roll keeps its name tag through an edit, until the tag is pressed', async ({
  page,
}) => {
  await openPresets(page, createPresets(['Axe']));
  await page.getByTestId('preset-tile').click({ delay: 900 });
  await getButton(page, /^Load without rolling/).click();
  await addDice(page, [4]);
  await getButton(page, 'Roll').click();
  await getButton(page, 'Remove the name Axe').click();
  await getButton(page, 'Roll').click();
  await expect
    .poll(async () =>
      (await readStoredRecords(page)).map(({ formula, presetName }) => [formula, presetName]),
    )
    .toEqual([
      ['1d20 + 1d4', undefined],
      ['1d20 + 1d4', 'Axe'],
    ]);
});

test('a rotation keeps the drafts of a new roll and a new bag', async ({ page }) => {
  await openPresets(page, createPresets(['Axe']));
  await getButton(page, 'New saved roll').click();
  await page.getByTestId('preset-name-input').fill('Draft');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('presets-segment')).toHaveCSS('flex-direction', 'column');
  await expect(page.getByTestId('preset-name-input')).toHaveValue('Draft');
  await page.keyboard.press('Escape');
  await getButton(page, 'Discard').click();

  await getButton(page, 'Bag: Game').click();
  await getButton(page, 'New bag').click();
  await page.getByRole('textbox', { name: 'Bag name' }).fill('Mira');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByTestId('presets-segment')).toHaveCSS('flex-direction', 'row');
  await getButton(page, /^D20 adventurer/).click();
  await expect(getButton(page, 'Bag: Mira')).toBeVisible();
  await expect(getButton(page, /^Longsword/)).toBeVisible();
});

test('a reload asks first while a form has unsaved text', async ({ page }) => {
  const dialogTypes: string[] = [];
  page.on('dialog', async (dialog) => {
    await dialog.dismiss();
    dialogTypes.push(dialog.type());
  });
  await openPresets(page, createPresets(['Axe']));
  await getButton(page, 'New saved roll').click();
  await page.getByTestId('preset-name-input').fill('Draft');
  await page.evaluate(() => location.reload());
  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
  await expect(page.getByTestId('preset-name-input')).toHaveValue('Draft');

  await page.keyboard.press('Escape');
  await getButton(page, 'Discard').click();
  await page.reload();
  expect(dialogTypes).toHaveLength(1);
});

test('the scroll cue of the tiles rolls nothing, and All finds and rolls a hidden one', async ({
  page,
}) => {
  await openPresets(page, createPresets(Array.from({ length: 42 }, (_, index) => `Roll ${index}`)));
  await page.getByTestId('scroll-cue-bottom').click();
  await expect(getButton(page, 'Roll 9, 1d20')).toBeInViewport({ ratio: 1 });
  expect(await readStoredRecords(page)).toEqual([]);

  await getButton(page, 'All saved rolls').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('roll 41');
  await expectNoAxeViolations(page);
  await getButton(page.getByRole('dialog'), /^Roll \d+/).click();
  await getButton(page, 'Roll again').click();
  const expectedRecord = { presetName: 'Roll 41' };
  await expect.poll(() => readStoredRecords(page)).toMatchObject([expectedRecord, expectedRecord]);
});

test('a first stat and bonus are added from the bag picker and change the tile', async ({
  page,
}) => {
  await openPresets(page, [{ id: 'axe', name: 'Axe', formula: '1d20 + @str' }]);
  const tile = page.getByTestId('preset-tile');
  await expect(tile).toContainText('There is no stat named “str”.');
  await expect(getButton(page, /^Stats/)).toHaveCount(0);

  await getButton(page, 'Bag: Game').click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Stats of Game').click();
  await getButton(page, 'Add stat').click();
  await page.getByRole('textbox', { name: 'Value' }).fill('-2');
  await page.getByRole('textbox', { name: 'Stat name' }).fill(' @str');
  await page.keyboard.press('Enter');
  await getButton(page, 'Increase str').click();
  await getButton(page, 'Done').click();
  await expect(tile).toHaveAccessibleName('Axe, 1d20 - 1');

  await getButton(page, 'Bag: Game').click();
  await getButton(page, 'Bonuses of Game').click();
  await getButton(page, 'Add bonus').click();
  await page.getByRole('textbox', { name: 'Bonus name' }).fill('Blessed');
  await page.getByRole('textbox', { name: 'Adds' }).fill('+ D4');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await page.getByRole('switch', { name: 'Blessed' }).check();
  await expect(tile).toHaveAccessibleName('Axe, 1d20 + 1d4 - 1');
  await expectNoAxeViolations(page);
});

import type { Page } from '@playwright/test';

import type { Preset, PresetCollection } from '@/core';

import { getButton, openApp, scriptDieValues } from './support/app';
import { expectNoAxeViolations } from './support/axe';
import { expect, test } from './support/test';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true }).last();
}

async function openPresets(page: Page, presets: Preset[] = []) {
  await openApp(page, {
    settings: { animation: false },
    presets: [{ id: 'bag', name: 'Tables', presets }],
  });
  await page.getByTestId('presets-segment').click();
}

async function readStoredPresets(page: Page) {
  const text = await page.evaluate(() => localStorage.getItem('presets') ?? '');
  return (JSON.parse(text) as PresetCollection[])[0].presets;
}

test('a pasted table fills in its formula and name, survives a rotation and rolls', async ({
  page,
}) => {
  await scriptDieValues(page, [4, 2]);
  await openPresets(page);
  await getButton(page, 'New saved roll').click();
  await getButton(page, 'Add outcomes').click();
  await page.keyboard.insertText(
    '## Forest\n| d66 | Foe |\n|---|---|\n| 11–36 | **2d4 wolves** |\n| 41–66 | An [ogre](ogre.md) |',
  );
  await expect(getField(page, 'Formula')).toHaveValue('1d6 * 10 + 1d6');
  await expectNoAxeViolations(page);
  await page.setViewportSize({ width: 852, height: 393 });
  await expect(getField(page, 'Name')).toHaveValue('Forest');
  await getButton(page, 'Save').click();

  await page.getByTestId('preset-tile').click();
  await expect(page.getByTestId('roll-total')).toHaveText('42');
  await expect(page.getByTestId('stage')).toContainText('An ogre');
});

test('a list is renumbered for a new formula after a choice', async ({ page }) => {
  const labels = ['Axe', 'Bow', 'Cup'];
  const numberLabels = (firstTotal: number) =>
    labels.map((label, index) => ({ min: firstTotal + index, max: firstTotal + index, label }));
  await openPresets(page, [
    { id: 'loot', name: 'Loot', formula: '1d3', outcomes: numberLabels(1) },
  ]);
  await page.getByTestId('preset-tile').click({ delay: 700 });
  await getButton(page, /^Edit/).click();
  await getField(page, 'Formula').fill('2d2');
  await getButton(page, 'Save').click();

  const renumbering = page.getByRole('radio', { name: /^Renumbered/ });
  await expect(renumbering).toBeInViewport();
  await expect(page.getByText(/^No outcome for 4\./)).toBeVisible();
  await expectNoAxeViolations(page);
  await renumbering.click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => readStoredPresets(page))
    .toMatchObject([{ formula: '2d2', outcomes: numberLabels(2) }]);
});

test('a table of 1,000 rows outlasts a 10 MB paste and is saved with a step', async ({ page }) => {
  await openPresets(page);
  await getButton(page, 'New saved roll').click();
  await getField(page, 'Name').fill('Trinket');
  await getButton(page, 'Add outcomes').click();
  await getField(page, 'Outcomes').fill(
    Array.from({ length: 1000 }, (_, index) => `${index + 1},Trinket ${index + 1}`).join('\n'),
  );
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('1 Wolves\n'.repeat(1_111_112)));
  await page.keyboard.press('ControlOrMeta+v');
  await expect(page.getByText(/^That is too much text/)).toBeVisible();
  await getButton(page, 'Previous page').click();
  await expect(page.getByRole('listitem')).toHaveCount(20);
  await expect(page.getByRole('listitem').last()).toContainText('Trinket 1000');

  await getButton(page, 'Then roll').click();
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.type('Value\n2d6*10\n');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => readStoredPresets(page))
    .toMatchObject([{ formula: '1d1000', steps: [{ name: 'Value', formula: '2d6 * 10' }] }]);
  expect((await readStoredPresets(page))[0].outcomes).toHaveLength(1000);
});

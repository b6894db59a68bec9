import type { Locator, Page } from '@playwright/test';

import type { PresetCollection } from '@/core';

import { getButton, openApp, openTab, rollTypedFormula, setSafeAreaInsets } from './support/app';
import { expect, test } from './support/test';

const FULL_POOL = '12d2 + 12d4 + 12d6 + 12d8 + 13d10 + 13d12 + 13d20 + 13d100 + 999';

const VIEWPORTS = [
  { width: 320, height: 568, insets: { top: 20 }, minTrayHeight: 150, minTileCounts: [4, 2] },
  { width: 360, height: 800, insets: { top: 24, bottom: 48 }, minTrayHeight: 220 },
  { width: 393, height: 852, insets: { top: 59, bottom: 34 }, minTrayHeight: 250 },
  { width: 412, height: 915, insets: { top: 24, bottom: 24 }, minTrayHeight: 300 },
  { width: 568, height: 320, insets: {}, minTrayHeight: 150, minTileCounts: [4, 4] },
  { width: 852, height: 393, insets: { left: 59, right: 59, bottom: 21 }, minTrayHeight: 150 },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, minTrayHeight: 600 },
];

function createCollection(name: string, content?: Partial<PresetCollection>): PresetCollection {
  const presets = Array.from({ length: 20 }, (_, index) => ({
    id: `${name}-${index}`,
    name: `Two-handed sword attack ${index}`,
    formula: '1d20 + 7',
  }));
  return { id: name, name, presets, ...content };
}

const STORED_VALUES = {
  settings: { animation: false },
  presets: [
    createCollection('Plain'),
    createCollection('Full', {
      variables: [{ name: 'level', value: 1 }],
      bonuses: [{ id: 'blessed', name: 'Blessed', formula: '+1d4', scope: 'd20' }],
    }),
  ],
};

function getBounds(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
}

function hasOverlap(first: DOMRect, second: DOMRect): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > 1 && height > 1;
}

async function expectVisibleAndDisjoint(parts: readonly Locator[]) {
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });
  const bounds = await Promise.all(parts.map(getBounds));
  const overlapCounts = bounds.map(
    (box) => bounds.filter((other) => hasOverlap(box, other)).length,
  );
  expect(overlapCounts).toEqual(bounds.map(() => 1));
}

async function expectUntruncated(text: Locator) {
  const overflow = await text.evaluate((element) =>
    Math.max(
      element.scrollWidth - element.clientWidth,
      element.scrollHeight - element.clientHeight,
    ),
  );
  expect(overflow).toBeLessThanOrEqual(1);
}

function listTiles(page: Page, count: number): Locator[] {
  return Array.from({ length: count }, (_, index) => page.getByTestId('preset-tile').nth(index));
}

for (const { width, height, insets, minTrayHeight, minTileCounts = [9, 6] } of VIEWPORTS) {
  test(`a full pool and a full bag fit ${width}×${height}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await setSafeAreaInsets(page, insets);
    await openApp(page, STORED_VALUES);
    const stage = page.getByTestId('stage');
    const tray = page.getByTestId('dice-tray');
    const rollButton = page.getByTestId('roll-button');
    const modifierField = page.getByRole('textbox', { name: 'Modifier' });
    await page.getByTestId('palette-die-6').waitFor();
    const initialFieldBounds = await getBounds(modifierField);
    const initialStageBounds = await getBounds(stage);
    await rollTypedFormula(page, FULL_POOL);

    await expectVisibleAndDisjoint([
      page.getByTestId('target-button'),
      tray,
      getButton(page, /Details$/),
      page.getByTestId('save-preset-button'),
      page.getByText('Pool full: 100 dice max.'),
      page.getByTestId('die-palette'),
      page.getByTestId('formula-button'),
      modifierField,
      page.getByRole('radiogroup', { name: 'D20 mode' }),
      page.getByTestId('clear-pool-button'),
      rollButton,
      page.getByRole('tablist'),
    ]);
    expect((await getBounds(tray)).height).toBeGreaterThanOrEqual(minTrayHeight);
    expect(await getBounds(modifierField)).toEqual(initialFieldBounds);
    expect(initialStageBounds.right <= initialFieldBounds.left).toBe(width > 500);
    expect(await page.evaluate(() => document.documentElement.scrollHeight)).toBe(height);

    await page.getByTestId('presets-segment').click();
    await expectVisibleAndDisjoint([...listTiles(page, minTileCounts[0]), rollButton]);
    expect(await getBounds(stage)).toEqual(initialStageBounds);

    await getButton(page, 'Bag: Plain').click();
    await page.getByRole('radio', { name: /^Full/ }).click();
    await expectVisibleAndDisjoint([
      getButton(page, /^Stats level/),
      page.getByTestId('bonus-toggle'),
      ...listTiles(page, minTileCounts[1]),
      rollButton,
    ]);
    expect((await getBounds(tray)).height).toBeGreaterThanOrEqual(minTrayHeight);
  });
}

// A browser enlarges text by zooming the page, which divides the size of the viewport.
test('at 200% the controls scroll between the stage and the Roll button', async ({ page }) => {
  await page.setViewportSize({ width: 206, height: 457 });
  await openApp(page, STORED_VALUES);
  await getButton(page, 'Add D20').click();
  await getButton(page, 'Increase modifier').click();
  await page.getByRole('radio', { name: 'Disadvantage' }).click();
  await getButton(page, 'Roll').click();
  const pinnedParts = [
    page.getByTestId('dice-tray'),
    getButton(page, /Details$/),
    page.getByTestId('roll-button'),
  ];
  await expectVisibleAndDisjoint(pinnedParts);
  await page.getByTestId('presets-segment').click();
  await expectVisibleAndDisjoint([...pinnedParts, ...listTiles(page, 1)]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(206);
});

test('at 200% the labels of the stage and a screen title are not truncated', async ({ page }) => {
  const steps = [{ name: 'Damage', formula: '1d8' }];
  const presets = [{ id: 'sword', name: 'Sword', formula: '2d6 + 9 vs 2', steps }];
  await page.setViewportSize({ width: 197, height: 457 });
  await openApp(page, {
    settings: { animation: false, panelView: 'presets' },
    presets: [createCollection('Game', { presets })],
  });
  await page.getByTestId('preset-tile').click();
  const stepLabel = page.getByTestId('next-step-button').getByText('Damage');
  await expectUntruncated(stepLabel);
  expect((await getBounds(stepLabel)).height).toBeLessThan(24);
  await expectUntruncated(page.getByTestId('roll-outcome').getByText('Success'));
  await expectUntruncated(page.getByText('100% to succeed'));
  await openTab(page, 'History');
  await expectUntruncated(page.getByRole('heading', { name: 'History' }));
});

test('the first launch shows 29 controls above the tabs', async ({ page }) => {
  await openApp(page, { settings: null });
  const controls = page.getByRole('main').locator('button, input, [role="radio"], [role="switch"]');
  // 8 quick dice, Target, Save, 8 palette dice, Custom, Formula, the modifier's 3, 3 D20 modes,
  // Saved, Clear and Roll.
  await expect(controls).toHaveCount(29);
});

import type { Locator } from '@playwright/test';

import { getButton, openApp, rollTypedFormula } from './support/app';
import { expect, test } from './support/test';

const FULL_POOL = '12d2 + 12d4 + 12d6 + 12d8 + 13d10 + 13d12 + 13d20 + 13d100 + 999';

const VIEWPORTS = [
  { width: 320, height: 568, isSplit: false },
  { width: 360, height: 640, isSplit: false },
  { width: 390, height: 844, isSplit: false },
  { width: 568, height: 320, isSplit: true },
  { width: 820, height: 1180, isSplit: true },
  { width: 1280, height: 800, isSplit: true },
];

function getBounds(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
}

function hasOverlap(first: DOMRect, second: DOMRect): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > 1 && height > 1;
}

for (const { width, height, isSplit } of VIEWPORTS) {
  test(`a full pool fits ${width}×${height} in both themes`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await openApp(page, { settings: { animation: false } });
    const modifierField = page.getByRole('textbox', { name: 'Modifier' });
    const initialFieldBounds = await getBounds(modifierField);
    const initialStageBounds = await getBounds(page.getByTestId('stage'));
    await rollTypedFormula(page, FULL_POOL);

    const breakdown = page.getByTestId('roll-breakdown');
    if (!isSplit) await expect(breakdown).toHaveText(/^(\d+\D+){8}999/);
    const parts = [
      getButton(page, /^Throw /),
      page.getByTestId('roll-total'),
      breakdown,
      page.getByText('Pool full: 100 dice max.'),
      modifierField,
      page.getByRole('radiogroup', { name: 'D20 mode' }),
      getButton(page, 'Roll'),
      page.getByRole('tablist'),
    ];
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
      for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });
      const bounds = await Promise.all(parts.map(getBounds));
      const overlapCounts = bounds.map(
        (box) => bounds.filter((other) => hasOverlap(box, other)).length,
      );
      expect(overlapCounts).toEqual(bounds.map(() => 1));
      expect(bounds[0].height).toBeGreaterThanOrEqual(150);
    }

    expect(await getBounds(modifierField)).toEqual(initialFieldBounds);
    expect(await getBounds(page.getByTestId('stage'))).toEqual(initialStageBounds);
    expect(initialStageBounds.right <= initialFieldBounds.left).toBe(isSplit);
    expect(await page.evaluate(() => document.documentElement.scrollHeight)).toBe(height);
  });
}

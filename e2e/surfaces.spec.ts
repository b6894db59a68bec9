/** Checks every screen and sheet in one walk, since most of the cost is in opening them. */
import type { Page } from '@playwright/test';

import { THEME_COLORS } from '@/theme/colors';
import { SURFACE_GROUPS } from '@test/surfaces';

import { expectNoAxeViolations } from './support/axe';
import { checkDoubleTap } from './support/doubleTapCheck';
import { followPath, openSeededApp, resetApp, waitForControls } from './support/surfaces';
import { expect, test } from './support/test';

async function expectAccessibleThemes(page: Page) {
  await expectNoAxeViolations(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute(
    'content',
    THEME_COLORS.dark.background,
  );
  await expectNoAxeViolations(page, ['color-contrast']);
}

async function expectFocusThroughEscape(page: Page) {
  const focusedControl = page.locator('[data-control-id]:focus');
  await expect(focusedControl).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(focusedControl).toBeVisible();
}

test.use({ actionTimeout: 10_000, hasTouch: true, reducedMotion: 'reduce' });

for (const [groupName, group] of Object.entries(SURFACE_GROUPS)) {
  test(`axe, the focus and double taps: ${groupName}`, async ({ page }) => {
    test.slow();
    await openSeededApp(page, group);
    const doubleTapFaults = new Map<string, string | null>();
    for (const [index, [surfaceName, path]] of Object.entries(group.paths).entries()) {
      await test.step(surfaceName, async () => {
        await page.emulateMedia({ colorScheme: 'light' });
        if (index > 0) await resetApp(page);
        await followPath(page, path);
        const newControls = await waitForControls(page, ({ id }) => !doubleTapFaults.has(id));
        await expectAccessibleThemes(page);
        if (path.length > 0) await expectFocusThroughEscape(page);
        for (const { id } of newControls) {
          doubleTapFaults.set(id, await checkDoubleTap(page, path, id));
        }
      });
    }
    expect([...doubleTapFaults].filter(([, fault]) => fault)).toEqual([]);
  });
}

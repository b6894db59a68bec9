import { THEME_COLORS } from '@/theme/colors';

import { expectNoAxeViolations } from './support/axe';
import { followPath, openSeededApp, resetApp, SURFACE_GROUPS } from './support/surfaces';
import { expect, test } from './support/test';

test.use({ reducedMotion: 'reduce', serviceWorkers: 'block' });

for (const [groupName, { settings, paths }] of Object.entries(SURFACE_GROUPS)) {
  test(`axe finds nothing and the focus stays on a control: ${groupName}`, async ({
    page,
    expectedMessages,
  }) => {
    test.slow();
    expectedMessages.push(/Service Worker registration blocked/);
    await openSeededApp(page, settings);
    for (const [index, [surfaceName, path]] of Object.entries(paths).entries()) {
      await test.step(surfaceName, async () => {
        await page.emulateMedia({ colorScheme: 'light' });
        if (index > 0) await resetApp(page);
        await followPath(page, path);
        await expectNoAxeViolations(page);

        await page.emulateMedia({ colorScheme: 'dark' });
        await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute(
          'content',
          THEME_COLORS.dark.background,
        );
        await expectNoAxeViolations(page, ['color-contrast']);

        if (path.length === 0) return;
        const focusedControl = page.locator('[data-control-id]:focus');
        await expect(focusedControl).toBeVisible();
        await page.keyboard.press('Escape');
        await expect(focusedControl).toBeVisible();
      });
    }
  });
}

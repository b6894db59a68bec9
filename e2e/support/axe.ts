import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectNoAxeViolations(page: Page) {
  // Contrast is measured on rendered colours, so each sheet must have finished fading in.
  await page.waitForFunction(() => !document.querySelector('[aria-modal] [style*="opacity: 0"]'));
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary ?? ''}`,
  );
  expect(findings).toEqual([]);
}

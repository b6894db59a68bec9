import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs every default rule, or only `ruleIds`. */
export async function expectNoAxeViolations(page: Page, ruleIds?: string[]) {
  // Contrast is measured on rendered colours, so each sheet and toast must have finished fading in.
  await page.waitForFunction(
    () => !document.querySelector(':is([aria-modal] *, [role="alert"])[style*="opacity: 0"]'),
  );
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes
      .slice(0, 5)
      .map(({ html, failureSummary = '' }) => `${id}: ${html.slice(0, 120)} ${failureSummary}`),
  );
  expect(findings).toEqual([]);
}

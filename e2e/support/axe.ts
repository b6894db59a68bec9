import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

/** Runs every default rule, or only `ruleIds`. */
export async function expectNoAxeViolations(page: Page, ruleIds?: string[]) {
  // Contrast is measured on rendered colours, so each sheet and toast must have finished fading in.
  await page.waitForFunction(
    () => !document.querySelector(':is([aria-modal] *, [role="alert"])[style*="opacity: 0"]'),
  );
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(
    async (runOnly) => (await axe.run({ resultTypes: ['violations'], runOnly })).violations,
    ruleIds,
  );
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes
      .slice(0, 5)
      .map(({ html, failureSummary = '' }) => `${id}: ${html.slice(0, 120)} ${failureSummary}`),
  );
  expect(findings).toEqual([]);
}

/** Opens the screens and sheets that test/surfaces.ts lists. */
import { expect, type Locator, type Page } from '@playwright/test';

import { ignoreRejection } from '@/services/ignoreRejection';
import {
  createNamePattern,
  createStoredValues,
  isTextEntry,
  type Path,
  type SurfaceGroup,
} from '@test/surfaces';

import { openApp, scriptDieValues } from './app';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'];
/** The walk lists the controls before every tap, for which `getByRole` is too slow. */
const ENABLED_CONTROL_SELECTOR =
  `//*[${CONTROL_ROLES.map((role) => `@role="${role}"`).join(' or ')}]` +
  '[not(ancestor-or-self::*[@aria-hidden="true" or @aria-disabled="true" or @disabled])]';
const QUIET_DURATION_MS = 100;

interface Control {
  name: string;
  /** The name with the title of its sheet. */
  id: string;
  locator: Locator;
}

/** A background task runs only once React's scheduler has no task left. */
async function waitForRenders(page: Page) {
  await page.evaluate("scheduler.postTask(() => {}, { priority: 'background' })");
}

/** Lists the enabled controls of the top sheet, or of the screen if none is open. */
export async function listControls(page: Page): Promise<Control[]> {
  // A deferred render that is still running would add controls.
  await waitForRenders(page);
  const scope = page.locator('(//body | //*[@aria-modal])[last()]');
  const controls = scope.locator(ENABLED_CONTROL_SELECTOR).filter({ visible: true });
  const descriptions = await controls.evaluateAll((elements) =>
    elements.map((element) => {
      const title = element.closest('[aria-modal]')?.ariaLabel ?? '';
      const name = element.ariaLabel ?? element.textContent;
      // What follows a colon, such as the odds, can change without a tap.
      const label = element.ariaLabel?.split(':')[0];
      return { name, label, id: `${title.replace(/\d+/, '')} › ${name}` };
    }),
  );
  // By label, so that a locator survives a remount and the mount of a control before it.
  return descriptions.map(({ name, label, id }, index) => {
    const selector =
      label === undefined
        ? ':not([aria-label])'
        : `[aria-label=${JSON.stringify(label)}], [aria-label^=${JSON.stringify(`${label}:`)}]`;
    const matchIndex = descriptions.slice(0, index).filter((other) => other.label === label).length;
    return { name, id, locator: controls.and(page.locator(selector)).nth(matchIndex) };
  });
}

export async function waitForControls(
  page: Page,
  isMatch: (control: Control) => boolean,
  message?: string,
) {
  let controls: Control[] = [];
  const countMatches = async () => (controls = (await listControls(page)).filter(isMatch)).length;
  await expect.poll(countMatches, { message, intervals: [20] }).toBeGreaterThan(0);
  return controls;
}

export async function openSeededApp(page: Page, group: SurfaceGroup) {
  const { importPath = 'test/fixtures/backupVersion1.json', failingKey } = group;
  // A restart of the app can discard the chooser before it is answered.
  page.on('filechooser', (chooser) => ignoreRejection(chooser.setFiles(importPath)));
  if (failingKey) {
    await page.addInitScript(`{
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key === '${failingKey}') throw new Error('injected read failure');
        return getItem.call(this, key);
      };
    }`);
  }
  await scriptDieValues(page, [6, 2, 5]);
  await openApp(page, createStoredValues(group));
}

/** Restarts the app on the data that `openSeededApp` stored. */
export async function resetApp(page: Page) {
  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await page.getByTestId('roll-button').waitFor();
}

export async function followPath(page: Page, path: Path) {
  for (const step of path) {
    if (isTextEntry(step)) {
      await page.getByRole('textbox', { name: step.fieldLabel, exact: true }).fill(step.text);
      continue;
    }
    const pattern = createNamePattern(step);
    const [control] = await waitForControls(page, ({ name }) => pattern.test(name), pattern.source);
    await control.locator.press('Enter');
  }
  await waitForRenders(page);
  await waitUntilStable(page);
}

/** Resolves once the page has not changed for `QUIET_DURATION_MS`. */
async function waitUntilStable(page: Page) {
  await page.evaluate(
    (durationMs) =>
      new Promise((resolve) => {
        let timeoutId = setTimeout(resolve, durationMs);
        new MutationObserver(() => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(resolve, durationMs);
        }).observe(document.body, { subtree: true, childList: true });
      }),
    QUIET_DURATION_MS,
  );
}

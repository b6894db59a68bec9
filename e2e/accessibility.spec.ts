import type { Page } from '@playwright/test';

import { getButton, openApp, openTab, rollTypedFormula } from './support/app';
import { expectNoAxeViolations } from './support/axe';
import { expect, test } from './support/test';

const OUTCOMES = [{ min: 15, max: null, label: 'Hit' }];
const STORED_VALUES = {
  settings: { animation: false, dice3d: false },
  dieTypes: [{ id: 'a', sides: 7, label: 'Week', isCustom: true, createdAt: '2027-01-01' }],
  presets: [
    {
      id: 'default',
      name: 'My rolls',
      presets: [{ id: 'b', name: 'Attack', formula: '1d20 + 7', outcomes: OUTCOMES }],
    },
  ],
};

/** Opens the sheet of each button in turn, checks it and closes it. */
async function checkSheets(page: Page, buttonNames: readonly (string | RegExp)[]) {
  for (const name of buttonNames) {
    await test.step(String(name), async () => {
      await getButton(page, name).first().click();
      await page.getByRole('dialog').waitFor();
      await expectNoAxeViolations(page);
      await page.keyboard.press('Escape');
      await expect(getButton(page, name).first()).toBeFocused();
    });
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, reducedMotion: 'reduce' });
    test.beforeEach(({ page }) => openApp(page, STORED_VALUES));

    test('Roll, its sheets and the custom dice manager', async ({ page }) => {
      await expectNoAxeViolations(page);
      await rollTypedFormula(page, '4d6>=4f=1ro=2min2!kh3 + 1d20');
      await expectNoAxeViolations(page);
      await checkSheets(page, [
        /Show all dice/,
        /odds/i,
        /^Edit 4×D6/,
        /^Type a formula/,
        'Save this roll',
      ]);
      await getButton(page, 'Custom dice').click();
      await expectNoAxeViolations(page);
      await checkSheets(page, ['Add', 'Delete D7']);
    });

    test('saved rolls', async ({ page }) => {
      await page.getByRole('radio', { name: 'Saved' }).click();
      await getButton(page, /^Attack,/).click();
      await expectNoAxeViolations(page);
      await checkSheets(page, ['Options for Attack', /odds/i, /Show all dice/, /^Bag: /]);
      await getButton(page, /^Bag: /).click();
      await getButton(page, /^Manage/).click();
      await expectNoAxeViolations(page);
      await checkSheets(page, ['Manage Attack']);
    });

    test('History, Fairness and Settings', async ({ page }) => {
      await rollTypedFormula(page, '1d20 adv');
      await openTab(page, 'History');
      await getButton(page, /^1d20/).click();
      await expectNoAxeViolations(page);
      await getButton(page, 'Fairness').click();
      await getButton(page, /^Test this die/).waitFor();
      await expectNoAxeViolations(page);
      await getButton(page, 'Back').click();
      await openTab(page, 'Settings');
      await expectNoAxeViolations(page);
      page.on('filechooser', (chooser) => chooser.setFiles('test/fixtures/backupVersion1.json'));
      await checkSheets(page, ['Share a bag', 'Import a file', 'Delete all local data']);
    });
  });
}

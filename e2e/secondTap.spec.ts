import {
  addDice,
  getButton,
  openApp,
  openTab,
  readStoredRecords,
  setSafeAreaInsets,
} from './support/app';
import { doubleTap } from './support/taps';
import { expect, test } from './support/test';

const settings = { animation: false };

test.use({ hasTouch: true });

for (const isTouch of [true, false]) {
  test.describe(isTouch ? 'by touch' : 'by mouse', () => {
    test('a second tap reaches a new control only after the guard', async ({ page }) => {
      await page.setViewportSize({ width: 360, height: 740 });
      await setSafeAreaInsets(page, { top: 24, bottom: 48 });
      await openApp(page, { settings });
      await page.getByTestId('quick-roll-die-6').click();
      await openTab(page, 'Settings');
      await doubleTap(getButton(page, /^Delete all local data/), { gapMs: 250, isTouch });
      await getButton(page, 'Cancel').click();
      expect(await readStoredRecords(page)).toHaveLength(1);

      await openTab(page, 'History');
      await doubleTap(getButton(page, 'Clear all'), { gapMs: 390, isTouch });
      await getButton(page, 'Cancel').click();
      await doubleTap(getButton(page, 'Clear all'), { gapMs: 410, isTouch });
      await expect(page.getByRole('dialog')).toBeHidden();
    });

    test('rapid taps on one control all count', async ({ page }) => {
      await openApp(page, { settings });
      await addDice(page, [6]);
      await doubleTap(page.getByTestId('palette-die-6'), { gapMs: 60, isTouch });
      await doubleTap(getButton(page, 'Increase modifier'), { gapMs: 60, isTouch });
      await doubleTap(page.getByTestId('roll-button'), { gapMs: 60, isTouch });
      await expect
        .poll(async () => (await readStoredRecords(page)).map(({ formula }) => formula))
        .toEqual(['3d6 + 2', '3d6 + 2']);
    });

    test('a second tap leaves the focus in the field that the first opened', async ({ page }) => {
      await openApp(page, { settings });
      await addDice(page, [6]);
      await doubleTap(page.getByTestId('save-preset-button'), { isTouch });
      await expect(page.getByTestId('preset-name-input')).toBeFocused();
      await expect(page.getByRole('alert')).toBeHidden();
    });
  });
}

test.describe('a touch', () => {
  test.use({ hasTouch: true, reducedMotion: 'reduce' });

  test('does not press a control that appears before it ends', async ({ page }) => {
    await openApp(page);
    await page.getByTestId('palette-die-6').dispatchEvent('pointerdown', { pointerType: 'touch' });
    await page.keyboard.press('/');
    const key = page.getByRole('button', { name: '7', exact: true });
    await key.dispatchEvent('click', { detail: 1 });
    await page.getByRole('button', { name: '8', exact: true }).tap();
    await expect(page.getByTestId('formula-input')).toHaveValue('8');
  });
});

test('a sheet covers the screen within the task of its opening tap', async ({ page }) => {
  await openApp(page, { settings });
  await page.getByTestId('quick-roll-die-6').click();
  const isRollButtonCovered = await page
    .getByTestId('roll-total')
    .evaluate(async (total: HTMLElement) => {
      total.click();
      await Promise.resolve();
      const bounds = document.querySelector('[data-testid="roll-button"]')?.getBoundingClientRect();
      const topElement =
        bounds &&
        document.elementFromPoint(bounds.x + bounds.width / 2, bounds.y + bounds.height / 2);
      return Boolean(topElement?.closest('[aria-modal]'));
    });
  expect(isRollButtonCovered).toBe(true);
});

import type { Locator, Page } from '@playwright/test';

import { parsePool } from '@test/parsePool';

import { addDice, getButton, openApp, openTab, readStoredRecords } from './support/app';
import { expect, test } from './support/test';

const SETTINGS = { lastPool: parsePool('2d6 + 1d8'), dice3d: true };

async function openRolledStage(page: Page) {
  await openApp(page, { settings: SETTINGS });
  await page.getByTestId('gl-dice').waitFor();
  await rollDice(page);
}

async function rollDice(page: Page) {
  await getButton(page, /^Throw /).click();
  await expect(page.getByTestId('roll-total')).toHaveText(/^\d+$/);
}

/** Compares the tray's pixels with and without its canvas. */
async function expectDiceOnCanvas(page: Page) {
  const tray = page.getByTestId('dice-tray');
  await expect(page.getByTestId('gl-dice')).toBeVisible();
  await expect(page.getByTestId('svg-dice')).toHaveCount(0);
  await expect(async () => {
    const blankPixels = await tray.screenshot({ style: 'canvas { visibility: hidden }' });
    expect(blankPixels.equals(await tray.screenshot())).toBe(false);
  }).toPass();
}

function readBounds(locator: Locator): Promise<DOMRect[]> {
  return locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON() as DOMRect),
  );
}

/** Counts the frames drawn on a reduced canvas, and those cut by an edge inside the stage. */
function observeCanvasEdges(page: Page) {
  return page.getByTestId('stage').evaluateHandle((stage) => {
    const counts = { reducedFrameCount: 0, clippedFrameCount: 0 };
    const gl = stage.querySelector('canvas')?.getContext('webgl2');
    if (!gl) throw new Error('the stage has no WebGL 2 context');
    const inspectFrame = () => {
      const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
      const stageBounds = stage.getBoundingClientRect();
      const bounds = (gl.canvas as HTMLCanvasElement).getBoundingClientRect();
      // The canvas is shown upside down, so row 0 is its top.
      const edges = [
        ['top', 0, 0, width, 1],
        ['bottom', 0, height - 1, width, 1],
        ['left', 0, 0, 1, height],
        ['right', width - 1, 0, 1, height],
      ] as const;
      const innerEdges = edges.filter(([side]) => Math.abs(stageBounds[side] - bounds[side]) >= 2);
      const isClipped = innerEdges.some(([, x, y, edgeWidth, edgeHeight]) => {
        const pixels = new Uint8Array(4 * edgeWidth * edgeHeight);
        gl.readPixels(x, y, edgeWidth, edgeHeight, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
        return pixels.some((channel) => channel > 1);
      });
      if (innerEdges.length > 0) counts.reducedFrameCount++;
      if (isClipped) counts.clippedFrameCount++;
    };
    Object.assign(gl, { endFrameEXP: inspectFrame });
    return counts;
  });
}

test("only the stage's border clips dice that are thrown, flicked or added", async ({ page }) => {
  await openApp(page, { settings: { ...SETTINGS, lastPool: parsePool('1d6') } });
  await page.getByTestId('gl-dice').waitFor();
  const counts = await observeCanvasEdges(page);
  await rollDice(page);

  const [tray] = await readBounds(page.getByTestId('dice-tray'));
  await page.mouse.down();
  await page.mouse.move(tray.x + tray.width / 2, tray.top, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => readStoredRecords(page)).toHaveLength(2);
  await page.getByTestId('roll-total').waitFor();

  await addDice(page, [20, 20, 20]);
  await expectDiceOnCanvas(page);
  const { reducedFrameCount, clippedFrameCount } = await counts.jsonValue();
  expect(reducedFrameCount).toBeGreaterThan(0);
  expect(clippedFrameCount).toBe(0);
});

test('the 3D stage draws no frame at rest', async ({ page }) => {
  await openRolledStage(page);
  await expectDiceOnCanvas(page);
  const counter = await page.evaluateHandle(() => {
    const state = { drawCallCount: 0 };
    WebGL2RenderingContext.prototype.drawElementsInstanced = () => state.drawCallCount++;
    return state;
  });
  await page.waitForTimeout(400);
  expect(await counter.jsonValue()).toEqual({ drawCallCount: 0 });
  await rollDice(page);
  expect((await counter.jsonValue()).drawCallCount).toBeGreaterThan(0);
});

test('the 3D stage survives a tab change, a rotation and a context loss', async ({ page }) => {
  await openRolledStage(page);
  await openTab(page, 'Settings');
  await openTab(page, 'Roll');
  await expectDiceOnCanvas(page);

  await page.setViewportSize({ width: 844, height: 390 });
  await expectDiceOnCanvas(page);

  const extension = await page
    .locator('canvas')
    .evaluateHandle((canvas: HTMLCanvasElement) =>
      canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context'),
    );
  await extension.evaluate((handle) => handle?.loseContext());
  await expect(page.getByTestId('svg-dice').locator('svg')).toHaveCount(3);
  await rollDice(page);
  await extension.evaluate((handle) => handle?.restoreContext());
  await expectDiceOnCanvas(page);
});

test('a roll that a tab change interrupts is on the canvas when the tab returns', async ({
  page,
}) => {
  await openApp(page, { settings: SETTINGS });
  await page.getByTestId('gl-dice').waitFor();
  await getButton(page, /^Throw /).click();
  await openTab(page, 'History');
  await expect(page.locator('canvas')).toHaveAttribute('width', '0');
  const frameHasDice = await page.locator('canvas').evaluateHandle((canvas: HTMLCanvasElement) => {
    const results: boolean[] = [];
    const gl = canvas.getContext('webgl2');
    if (!gl) throw new Error('the stage has no WebGL 2 context');
    const inspectFrame = () => {
      const pixels = new Uint8Array(4 * canvas.width * canvas.height);
      gl.readPixels(0, 0, canvas.width, canvas.height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
      results.push(pixels.includes(255));
    };
    Object.assign(gl, { endFrameEXP: inspectFrame });
    return results;
  });
  await openTab(page, 'Roll');
  await expectDiceOnCanvas(page);
  expect(new Set(await frameHasDice.jsonValue())).toEqual(new Set([true]));
});

test('a renderer error in mid-roll hands the roll to the SVG stage', async ({ page }) => {
  await openRolledStage(page);
  await page.evaluate(() => {
    let frameCount = 0;
    WebGL2RenderingContext.prototype.clear = () => {
      if (++frameCount > 1) throw new Error('injected draw failure');
    };
  });
  await rollDice(page);
  await expect(page.getByTestId('svg-dice').locator('svg')).toHaveCount(3);
  await expect.poll(() => readStoredRecords(page)).toHaveLength(2);
});

test('without WebGL the SVG stage rolls', async ({ page, expectedMessages }) => {
  expectedMessages.push(/does not support WebGL|Minified exception/);
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  const failure = page.waitForEvent('console', (message) => message.type() === 'error');
  await openApp(page, { settings: SETTINGS });
  await failure;
  await rollDice(page);
  await expect(page.getByTestId('svg-dice').locator('svg')).toHaveCount(3);
});

test('the "3D dice" switch selects the renderer', async ({ page }) => {
  await openApp(page, { settings: { ...SETTINGS, dice3d: false } });
  await rollDice(page);
  await expect(page.locator('canvas')).toHaveCount(0);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: '3D dice' }).click();
  await openTab(page, 'Roll');
  await expectDiceOnCanvas(page);
});

test('a flick, a tap in mid-roll and the Enter key each roll once', async ({ page }) => {
  await openApp(page, { settings: { ...SETTINGS, dice3d: false } });
  const target = getButton(page, /^Throw /);
  await target.hover();
  await page.mouse.down();
  await page.mouse.move(320, 90, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => readStoredRecords(page)).toHaveLength(1);
  await target.click();
  await target.press('Enter');
  await page.getByTestId('roll-total').waitFor();
  expect(await readStoredRecords(page)).toHaveLength(3);
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 393, height: 852 },
]) {
  test(`no small quick die replaces a large one at width ${viewport.width}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { settings: { animation: false } });
    await page.getByTestId('svg-dice').waitFor();
    const quickDice = getButton(page, /^Roll a D/);
    const largeBounds = await readBounds(quickDice);
    const [d20] = await readBounds(getButton(page, 'Roll a D20'));

    for (const rollCount of [1, 2]) {
      await page.mouse.click(d20.x + d20.width / 2, d20.bottom - 3);
      await expect.poll(() => readStoredRecords(page)).toHaveLength(rollCount);
      await expect(page.getByTestId('roll-breakdown')).toContainText('1d20');
    }
    const smallBounds = await readBounds(quickDice);
    expect(smallBounds).toHaveLength(8);
    expect(Math.min(...smallBounds.map(({ top }) => top))).toBeGreaterThanOrEqual(
      Math.max(...largeBounds.map(({ bottom }) => bottom)),
    );
  });
}

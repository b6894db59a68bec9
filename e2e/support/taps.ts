/** Control over the time between taps, which the app reads from `Event.timeStamp`. */
import type { Locator, Page } from '@playwright/test';

const TAP_CLOCK_SCRIPT = `{
  const { get: readTimeStamp } = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  let offsetMs = 0;
  let releaseTime = 0;
  Object.defineProperty(PointerEvent.prototype, 'timeStamp', {
    configurable: true,
    get() { return readTimeStamp.call(this) + offsetMs; },
  });
  addEventListener('pointerup', (event) => { releaseTime = event.timeStamp; }, true);
  addEventListener('pointerdown', (event) => {
    offsetMs += window.nextTapGapMs ? releaseTime + window.nextTapGapMs - event.timeStamp : 1000;
    window.nextTapGapMs = undefined;
  }, true);
}`;

/** Adds a second between any two taps, so that a test never waits for the second-tap guard. */
export async function installTapClock(page: Page) {
  await page.addInitScript(TAP_CLOCK_SCRIPT);
}

/** Waits for a frame. The app sees `gapMs` before the next tap, however slow the machine is. */
export async function setNextTapGap(page: Page, gapMs: number) {
  await page.evaluate(`window.nextTapGapMs = ${gapMs}; new Promise(requestAnimationFrame)`);
}

/** Taps the centre of `control`, and then that point again. */
export async function doubleTap(control: Locator, { gapMs = 150, isTouch = false } = {}) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y } = await control.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });
  const tapPoint = () => (isTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
  await tapPoint();
  await setNextTapGap(page, gapMs);
  await tapPoint();
}

/** Double-taps a control: the second tap must have no effect, or press that same control. */
import { errors, type Locator, type Page } from '@playwright/test';

import { createNamePattern, isTextEntry, type Path } from '@test/surfaces';

import { followPath, listControls, resetApp, waitForControls } from './surfaces';
import { setNextTapGap } from './taps';

/** Each of these controls has two names, and a second tap undoes or repeats the first. */
const TOGGLE_NAME =
  /^(Saved|Dice|Copy|Reorder|Done|Rules|Numbers|ABC|Use the dice keypad|Test this die)\b/;

/**
 * Earlier taps may have covered the control, closed its sheet or removed it. Escape and the steps
 * of `path` usually bring it back faster than a restart.
 */
async function reachControl(page: Page, path: Path, id: string): Promise<Locator> {
  let remainingPath = path;
  for (let escapeCount = 0; escapeCount < 2;) {
    const controls = await listControls(page);
    const control = controls.find((candidate) => candidate.id === id);
    if (control) return control.locator;
    const stepControls = remainingPath.map((step) =>
      controls.findLast(({ name }) => !isTextEntry(step) && createNamePattern(step).test(name)),
    );
    const stepIndex = stepControls.findLastIndex(Boolean);
    remainingPath = remainingPath.slice(stepIndex + 1);
    if (stepIndex < 0) escapeCount++;
    await (stepControls.at(stepIndex)?.locator.press('Enter') ?? page.keyboard.press('Escape'));
  }
  await resetApp(page);
  await followPath(page, path);
  const [control] = await waitForControls(page, (candidate) => candidate.id === id, id);
  return control.locator;
}

/** Runs in the page. `prepareCheck` is called between the taps, and its result after them. */
function createProbe(element: HTMLElement) {
  element.scrollIntoView({ block: 'center', inline: 'center' });
  const { left, top, width, height } = element.getBoundingClientRect();
  const point = { x: left + width / 2, y: top + height / 2 };
  const getName = (control: Element) => control.ariaLabel ?? control.textContent;
  const getFirstWord = (control: Element) => /\p{L}*/u.exec(getName(control))?.[0];
  const getTappedControl = () =>
    document.elementFromPoint(point.x, point.y)?.closest('button, [role]');
  const readState = async (controls: Element[]) => {
    while (
      (await navigator.locks.query()).held?.some((lock) => lock.name === 'tumblewick-storage')
    );
    return JSON.stringify([
      Object.entries(localStorage).sort(),
      controls.map((control) => [control.isConnected, control.ariaChecked, control.ariaSelected]),
    ]);
  };

  const name = getName(element);
  const firstWord = getFirstWord(element);
  const dialog = element.closest('[aria-modal]');
  const clickedControls: (HTMLElement | null)[] = [];
  const recordClick = ({ isTrusted, target }: MouseEvent) => {
    if (isTrusted) clickedControls.push((target as Element).closest('[data-control-id]'));
  };
  document.addEventListener('click', recordClick, true);

  const prepareCheck = async () => {
    const controls = [
      ...document.querySelectorAll('[aria-modal], [aria-checked], [aria-selected]'),
    ];
    const state = await readState(controls);
    const control = getTappedControl();
    const hasNewMeaning = getFirstWord(element) !== firstWord;
    const newName = getName(element);
    return async () => {
      if (clickedControls[0] !== element) return 'the first tap missed';
      const secondControl = clickedControls.at(1);
      if (secondControl === element) return hasNewMeaning ? `became "${newName}"` : null;
      if (secondControl) {
        const { controlId } = secondControl.dataset;
        return controlId && controlId === element.dataset.controlId
          ? null
          : `pressed "${getName(secondControl)}"`;
      }
      if (state !== (await readState(controls))) return 'had a second effect';
      const isRemounted =
        control &&
        control !== element &&
        getName(control) === name &&
        control.closest('[aria-modal]') === dialog;
      return isRemounted ? 'lost its second tap' : null;
    };
  };
  return { name, point, prepareCheck };
}

async function findDoubleTapFault(control: Locator): Promise<string | null> {
  const page = control.page();
  const probe = await control.evaluateHandle(createProbe);
  const { name, point } = await probe.evaluate(({ name, point }) => ({ name, point }));
  await page.touchscreen.tap(point.x, point.y);
  await setNextTapGap(page, 150);
  const check = await probe.evaluateHandle(({ prepareCheck }) => prepareCheck());
  await page.touchscreen.tap(point.x, point.y);
  const fault = await check.evaluate((findFault) => findFault());
  return fault?.startsWith('became') && TOGGLE_NAME.test(name) ? null : fault;
}

/** Returns a description of the fault, or null. `path` opens the surface of the control `id`. */
export async function checkDoubleTap(page: Page, path: Path, id: string) {
  const checkControl = async () => findDoubleTapFault(await reachControl(page, path, id));
  // A sheet that the previous control opened asynchronously can cover this one before its tap.
  const fault = await checkControl().catch((error: unknown) => {
    if (error instanceof errors.TimeoutError) return 'the first tap missed';
    throw error;
  });
  return fault === 'the first tap missed' ? checkControl() : fault;
}

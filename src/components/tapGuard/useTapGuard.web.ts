/** A browser lets one capturing listener stop a tap before it presses, focuses or selects. */
import { isMisdirectedTap, type CompletedTap } from './secondTap';
import type * as native from './useTapGuard';

const CONTROL_SELECTOR = '[data-control-id]';
const FOLLOWING_EVENT_TYPES = ['touchstart', 'touchend', 'mousedown', 'mouseup', 'click'] as const;

let previousTap: CompletedTap | null = null;
let currentTap: CompletedTap | null = null;
let elementsAtPreviousTap = new WeakSet<Element>();
let isMisdirected = false;

function handlePointerDown(event: PointerEvent): void {
  const element = (event.target as Element).closest<HTMLElement>(CONTROL_SELECTOR);
  const control = element?.dataset.controlId || element;
  const tap = { control, x: event.clientX, y: event.clientY, timestamp: event.timeStamp };
  const isControlNew = element !== null && !elementsAtPreviousTap.has(element);
  isMisdirected = isMisdirectedTap(tap, previousTap, isControlNew);
  if (isMisdirected) {
    event.stopPropagation();
  } else {
    currentTap = element && { ...tap, bounds: element.getBoundingClientRect() };
    elementsAtPreviousTap = new WeakSet(document.querySelectorAll(CONTROL_SELECTOR));
  }
}

function handlePointerUp(event: PointerEvent): void {
  if (!isMisdirected) previousTap = currentTap && { ...currentTap, timestamp: event.timeStamp };
}

function handleFollowingEvent(event: TouchEvent | MouseEvent): void {
  // A click from the keyboard or a screen reader has a `detail` of 0.
  if (!isMisdirected || (event.type === 'click' && event.detail === 0)) return;
  event.stopPropagation();
  if (event instanceof MouseEvent) event.preventDefault();
  if (event.type === 'click') isMisdirected = false;
}

addEventListener('pointerdown', handlePointerDown, true);
addEventListener('pointerup', handlePointerUp, true);
for (const type of FOLLOWING_EVENT_TYPES) addEventListener(type, handleFollowingEvent, true);

export const useTapGuard = ((controlId = '') => ({
  viewProps: { dataSet: { controlId } },
  isIgnored: () => false,
  acceptPress: () => true,
})) satisfies typeof native.useTapGuard;

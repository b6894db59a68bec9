/** A browser lets one capturing listener stop a tap before it presses, focuses or selects. */
import { useState } from 'react';

import { isMisdirectedTap, type CompletedTap } from './secondTap';
import type * as native from './useTapGuard';

const CONTROL_SELECTOR = '[data-control-id]';
const FOLLOWING_EVENT_TYPES = ['touchstart', 'touchend', 'mousedown', 'mouseup', 'click'] as const;

let previousTap: CompletedTap | null = null;
let currentTap: CompletedTap | null = null;
let elementsAtPreviousTap = new WeakSet<Element>();
let isMisdirected = false;
/** True from the start of a touch until its click. */
let isTouchPending = false;

function findControl({ target }: Event) {
  const element = (target as Element).closest<HTMLElement>(CONTROL_SELECTOR);
  return {
    element,
    control: element?.dataset.controlId || element,
    isControlNew: element !== null && !elementsAtPreviousTap.has(element),
  };
}

function handlePointerDown(event: PointerEvent): void {
  const { element, control, isControlNew } = findControl(event);
  const tap = { control, x: event.clientX, y: event.clientY, timestamp: event.timeStamp };
  isTouchPending = event.pointerType === 'touch';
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
  if (event.type === 'click' && event.detail === 0) return;
  if (isTouchPending) {
    // A touch clicks whatever is under it on release, which can have appeared since its start.
    const { control, isControlNew } = findControl(event);
    isMisdirected ||= isControlNew && control !== currentTap?.control;
    isTouchPending = event.type !== 'click';
  }
  if (!isMisdirected) return;
  event.stopPropagation();
  if (event instanceof MouseEvent) event.preventDefault();
  if (event.type === 'click') isMisdirected = false;
}

addEventListener('pointerdown', handlePointerDown, true);
addEventListener('pointerup', handlePointerUp, true);
for (const type of FOLLOWING_EVENT_TYPES) addEventListener(type, handleFollowingEvent, true);

function useWebTapGuard(controlId = ''): native.TapGuard {
  return useState(() => ({
    viewProps: { dataSet: { controlId } },
    isIgnored: () => false,
    acceptPress: () => true,
  }))[0];
}

export const useTapGuard = useWebTapGuard satisfies typeof native.useTapGuard;

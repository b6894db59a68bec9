import { useEffect } from 'react';

import type * as native from './useFocusRecovery';

/** A text field would open the on-screen keyboard. */
const CANDIDATE_SELECTOR = '[data-control-id][tabindex="0"]:not(input, textarea)';

function isAvailable(element: Element): boolean {
  return element.isConnected && !element.closest(':disabled, [inert], [aria-hidden="true"]');
}

function listAncestors({ parentElement }: Element): Element[] {
  return parentElement ? [parentElement, ...listAncestors(parentElement)] : [];
}

function listCandidates(ancestor: Element): HTMLElement[] {
  return [...ancestor.querySelectorAll<HTMLElement>(CANDIDATE_SELECTOR)].filter(isAvailable);
}

/** Returns a function that finds the control nearest in tab order to the focused `element`. */
function createSuccessorFinder(element: Element): () => HTMLElement | undefined {
  const ancestors = listAncestors(element);
  const controls = document.querySelectorAll(`${CANDIDATE_SELECTOR}, :focus`);
  return () => {
    const precedingControls = [...controls].slice(0, [...controls].indexOf(element));
    const container = ancestors.find((ancestor) => listCandidates(ancestor).length > 0);
    const candidates = container ? listCandidates(container) : [];
    return candidates.find((control) => !precedingControls.includes(control)) ?? candidates.at(-1);
  };
}

function watchFocusLoss(): () => void {
  let lastFocus: { element: Element; findSuccessor: () => HTMLElement | undefined } | undefined;
  let suppressesKeyRepeat = false;

  const recoverFocus = () => {
    if (!lastFocus || isAvailable(lastFocus.element)) return;
    suppressesKeyRepeat = true;
    const successor = lastFocus.findSuccessor();
    // A screen that is still loading has no control yet; its mount calls this function again.
    if (!successor) return;
    lastFocus = undefined;
    successor.focus({ preventScroll: true });
  };
  const handleFocusIn = ({ target }: FocusEvent) => {
    const element = target as Element;
    lastFocus = { element, findSuccessor: createSuccessorFinder(element) };
  };
  // A held Enter that removed a control must not go on to press its successor.
  const handleKeyDown = (event: KeyboardEvent) => {
    suppressesKeyRepeat &&= event.repeat;
    if (suppressesKeyRepeat) event.preventDefault();
  };

  // The timeout lets a closing sheet return the focus to its opener first.
  const observer = new MutationObserver(() => {
    if (lastFocus && !isAvailable(lastFocus.element)) setTimeout(recoverFocus);
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['disabled', 'aria-hidden'],
  });
  addEventListener('focusin', handleFocusIn);
  addEventListener('keydown', handleKeyDown, true);
  return () => {
    observer.disconnect();
    removeEventListener('focusin', handleFocusIn);
    removeEventListener('keydown', handleKeyDown, true);
  };
}

/** Moves the focus to the nearest control when the focused one is removed, hidden or disabled. */
function useWebFocusRecovery(): void {
  useEffect(() => watchFocusLoss(), []);
}

export const useFocusRecovery = useWebFocusRecovery satisfies typeof native.useFocusRecovery;

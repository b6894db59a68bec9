/** DOM event handlers that react-native-web forwards to the element. Phones ignore these props. */
import type { KeyboardEvent, MouseEvent, WheelEvent } from 'react';
import { Platform } from 'react-native';

/** Lets a mouse wheel, which has one axis, move a horizontal scroller. */
export const WHEEL_SCROLL_PROPS: object = {
  onWheel: ({ currentTarget, deltaX, deltaY }: WheelEvent) => {
    if (deltaX === 0) currentTarget.scrollLeft += deltaY;
  },
};

/** Leaves the focus in the current text field when the control is pressed, as phones do. */
export const KEEP_FOCUS_PROPS: object = {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
};

const ARROW_KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function selectAdjacentOption(group: Element, option: HTMLElement, step: number): void {
  const selector = `[role="${option.getAttribute('role') ?? ''}"]:not([aria-disabled="true"])`;
  const options = [...group.querySelectorAll<HTMLElement>(selector)];
  const adjacentOption = options.at((options.indexOf(option) + step) % options.length);
  adjacentOption?.focus();
  adjacentOption?.click();
}

/** Space on radios, switches and tabs, and the arrow keys in their groups. */
export const SELECTION_KEY_PROPS: object = {
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
    const { key, currentTarget } = event;
    const step = event.altKey || event.metaKey ? undefined : ARROW_KEY_STEPS[key];
    const group = currentTarget.closest('[role="radiogroup"], [role="tablist"]');
    if (step && group) {
      event.preventDefault();
      selectAdjacentOption(group, currentTarget, step);
    } else if (key === ' ') {
      event.preventDefault();
      if (!event.repeat) currentTarget.click();
    }
  },
};

/** For an option that the arrow keys reach. On Android, `tabIndex` would make it unfocusable. */
export const SKIP_TAB_STOP_PROPS: object = Platform.OS === 'web' ? { tabIndex: -1 } : {};

/** Calls `onShortcut` for Shift+Enter, in place of the control's press. */
export function createShiftEnterProps(onShortcut: () => void): object {
  return {
    'aria-keyshortcuts': 'Shift+Enter',
    onKeyDownCapture: (event: KeyboardEvent) => {
      if (event.key !== 'Enter' || !event.shiftKey) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onShortcut();
    },
  };
}

/** DOM event handlers that react-native-web forwards to the element. Phones ignore these props. */
import type { KeyboardEvent, MouseEvent, WheelEvent } from 'react';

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

/** react-native-web handles Space on buttons only; radios, switches and tabs need it too. */
export const SPACE_KEY_PROPS: object = {
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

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

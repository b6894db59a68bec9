import { useEffect, useState } from 'react';

import type * as native from './useFocusReturn';

/** On unmount, returns the focus to the element that opened the calling sheet or screen. */
function useWebFocusReturn(isEnabled: boolean): void {
  // Read before the first commit, in which an `autoFocus` field takes the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (isEnabled && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [isEnabled, opener],
  );
}

export const useFocusReturn = useWebFocusReturn satisfies typeof native.useFocusReturn;

/** The browser tracks the opener as `document.activeElement`. */
export const useOpenerTracking: typeof native.useOpenerTracking = () => ({});

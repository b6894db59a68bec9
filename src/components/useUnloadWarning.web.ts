import { useEffect } from 'react';

import type * as native from './useUnloadWarning';

/** While `isEnabled`, the browser asks before it reloads or closes the page. */
function useWebUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const requestConfirmation = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isEnabled]);
}

export const useUnloadWarning = useWebUnloadWarning satisfies typeof native.useUnloadWarning;

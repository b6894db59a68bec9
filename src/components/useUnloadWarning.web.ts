import { useEffect } from 'react';

/** While `isEnabled`, the browser asks before it reloads or closes the page. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const requestConfirmation = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isEnabled]);
}

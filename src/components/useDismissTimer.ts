import { useEffect } from 'react';

const MESSAGE_DURATION_MS = 6000;

/** Calls `onDismiss` once `message` has been shown for long enough to read. */
export function useDismissTimer(message: object | null, onDismiss: () => void): void {
  useEffect(() => {
    if (!message) return;
    const timeoutId = setTimeout(onDismiss, MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, onDismiss]);
}

import { ignoreRejection } from './ignoreRejection';
import type { WakeLock } from './types';

async function holdLockUntilAborted(signal: AbortSignal): Promise<void> {
  const sentinel = await navigator.wakeLock.request('screen');
  if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
  await sentinel.release();
}

export const wakeLock = {
  acquireLock() {
    const controller = new AbortController();
    const { signal } = controller;
    const requestLock = () => ignoreRejection(holdLockUntilAborted(signal));
    // The browser releases the lock of a hidden page, and refuses requests until it is visible.
    document.addEventListener('visibilitychange', requestLock, { signal });
    requestLock();
    return () => controller.abort();
  },
} satisfies WakeLock;

import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after its own, so that they delay no tap's response. */
export function DeferredMount({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

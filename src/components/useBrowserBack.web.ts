import { useEffect, useEffectEvent } from 'react';

import type * as native from './useBrowserBack';

/** Marks the one session history entry that the app adds to intercept Back. */
const SENTINEL_STATE = 'back-sentinel';

/** Innermost last. */
const backHandlers: (() => void)[] = [];

function pushSentinelEntry(): void {
  if (history.state !== SENTINEL_STATE) history.pushState(SENTINEL_STATE, '');
}

function handlePopState(): void {
  if (history.state === SENTINEL_STATE) return;
  const handleBack = backHandlers.at(-1);
  if (handleBack) {
    pushSentinelEntry();
    handleBack();
  } else {
    history.back();
  }
}

/** Makes the browser's Back close the innermost sheet or stacked screen instead of the app. */
function useWebBrowserBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  const callOnBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return;
    const handleBack = () => callOnBack();
    backHandlers.push(handleBack);
    pushSentinelEntry();
    addEventListener('popstate', handlePopState);
    return () => void backHandlers.splice(backHandlers.indexOf(handleBack), 1);
  }, [isEnabled]);
}

export const useBrowserBack = useWebBrowserBack satisfies typeof native.useBrowserBack;

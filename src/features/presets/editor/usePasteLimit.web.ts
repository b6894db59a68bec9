import { useEffect, useEffectEvent } from 'react';

import { exceedsTableTextLimit } from '@/core/tables';

import type * as native from './usePasteLimit';

/** A browser needs minutes to insert a million lines, so the paste is cancelled before that. */
export const usePasteLimit: typeof native.usePasteLimit = (inputRef, onRefuse) => {
  const handlePaste = useEffectEvent((event: ClipboardEvent) => {
    if (!exceedsTableTextLimit(event.clipboardData?.getData('text/plain') ?? '')) return;
    event.preventDefault();
    onRefuse();
  });
  useEffect(() => {
    const element = inputRef.current as unknown as HTMLElement;
    const listener = (event: ClipboardEvent) => handlePaste(event);
    element.addEventListener('paste', listener);
    return () => element.removeEventListener('paste', listener);
  }, [inputRef]);
  return {};
};

import { useEffect, useEffectEvent } from 'react';

import type * as native from './useRollShortcuts';

/** Space rolls and `/` opens the formula sheet. A control reached with Tab keeps its own Space. */
function useWebRollShortcuts({ isEnabled, onRoll, onOpenFormula }: native.RollShortcuts): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent, isTabbing: boolean) => {
    const { key, target } = event;
    if (!isEnabled || event.ctrlKey || event.metaKey || event.altKey) return;
    if (target instanceof HTMLInputElement || document.querySelector('[aria-modal]')) return;
    const isRollKey = key === ' ' && (!isTabbing || target === document.body);
    if (!isRollKey && key !== '/') return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) (isRollKey ? onRoll : onOpenFormula)();
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    let isTabbing = false;
    document.addEventListener('pointerdown', () => (isTabbing = false), options);
    document.addEventListener(
      'keydown',
      (event) => {
        if (event.key === 'Tab') isTabbing = true;
        handleKeyDown(event, isTabbing);
      },
      options,
    );
    return () => controller.abort();
  }, []);
}

export const useRollShortcuts = useWebRollShortcuts satisfies typeof native.useRollShortcuts;

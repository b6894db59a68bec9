import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { Modal } from 'react-native';

import type * as native from './Overlay';
import { useBrowserBack } from './useBrowserBack';

/** The web `Modal` traps focus and handles Escape. */
function WebOverlay({ label, onClose, children }: native.OverlayProps) {
  const id = useId();
  const [isShown, setIsShown] = useState(false);
  useBrowserBack(onClose);
  // A covered `Modal` loses its dialog role, but would stay in the accessibility tree.
  useLayoutEffect(() => {
    const modals = [...document.querySelectorAll<HTMLElement>('[aria-modal]:not([inert])')];
    const coveredModals = modals.filter((modal) => modal.id !== id);
    for (const modal of coveredModals) modal.inert = true;
    return () => {
      for (const modal of coveredModals) modal.inert = false;
    };
  }, [id]);
  // Until `onShow`, the trap of a lower sheet takes the focus back from an `autoFocus` field.
  useEffect(() => {
    if (!isShown) return;
    document.getElementById(id)?.querySelector<HTMLElement>('[data-auto-focus]')?.focus();
  }, [id, isShown]);
  return (
    <Modal
      transparent
      id={id}
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

export const Overlay = WebOverlay satisfies typeof native.Overlay;

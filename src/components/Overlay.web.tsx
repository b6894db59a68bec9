import { useEffect, useState } from 'react';
import { Modal } from 'react-native';

import type * as native from './Overlay';
import { useBrowserBack } from './useBrowserBack';

/** The web `Modal` traps focus and handles Escape. */
function WebOverlay({ label, onClose, children }: native.OverlayProps) {
  // Read before the first commit: `Modal` reads it after an `autoFocus` field has taken the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
  useBrowserBack(onClose);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export const Overlay = WebOverlay satisfies typeof native.Overlay;

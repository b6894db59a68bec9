import { Modal } from 'react-native';

import type * as native from './Overlay';
import { useBrowserBack } from './useBrowserBack';

/** The web `Modal` traps focus and handles Escape. */
function WebOverlay({ label, onClose, children }: native.OverlayProps) {
  useBrowserBack(onClose);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export const Overlay = WebOverlay satisfies typeof native.Overlay;

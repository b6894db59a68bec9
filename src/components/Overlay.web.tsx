import { Modal } from 'react-native';

import type * as native from './Overlay';

export const OverlayHost = (({ children }) => children) satisfies typeof native.OverlayHost;

/** The web `Modal` traps focus, handles Escape and returns focus to the opener. */
export const Overlay = (({ label, onClose, children }) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
)) satisfies typeof native.Overlay;

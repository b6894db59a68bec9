import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

export interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Escape, Android's Back and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer over the whole app, shown while mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const dialog = (
    // Both hosts are outside the app's gesture root in the native view tree.
    <GestureHandlerRootView>
      <View
        role="dialog"
        aria-label={label}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        {children}
      </View>
    </GestureHandlerRootView>
  );
  // An iOS `Modal` is a view controller: two siblings cannot both be presented, and the share
  // sheet cannot open while one is being dismissed.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({ dialog: { flex: 1 } });

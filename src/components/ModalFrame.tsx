import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

import { EnterTransition } from './EnterTransition';
import { useFocusReturn } from './focus/useFocusReturn';
import { Overlay, type OverlayProps } from './Overlay';
import { useTapGuard } from './tapGuard/useTapGuard';
import { TopLayerOutlet } from './TopLayer';

interface ModalFrameProps extends OverlayProps {
  alignment: 'center' | 'flex-end';
}

/** The scrim and the keyboard avoidance that sheets and dialogs share. */
export function ModalFrame({ label, onClose, alignment, children }: ModalFrameProps) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { viewProps, acceptPress } = useTapGuard();
  useFocusReturn(true);
  const insetStyle = { paddingTop: top + 12, paddingLeft: left, paddingRight: right };
  return (
    <Overlay label={label} onClose={onClose}>
      <EnterTransition
        aria-hidden
        testID="scrim"
        {...viewProps}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Suppresses the click that a browser would send to the control under the scrim.
          event.preventDefault();
          if (acceptPress(event)) onClose();
        }}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView testID="keyboard-frame" behavior="padding" style={styles.passThrough}>
        <View style={[styles.passThrough, insetStyle, { justifyContent: alignment }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      <TopLayerOutlet />
    </Overlay>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: 'box-none' } });

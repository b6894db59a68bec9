import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { EnterTransition } from './EnterTransition';
import { ModalFrame } from './ModalFrame';
import { useSurfaceStyle } from './useSurfaceStyle';

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on cancel, and after `onConfirm`. */
  onClose: () => void;
}

/** Asks before a destructive action. Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const surfaceStyle = useSurfaceStyle('surface');
  const handleConfirm = () => {
    onConfirm();
    onClose();
  };
  return (
    <ModalFrame label={title} onClose={onClose} alignment="center">
      <EnterTransition offsetY={12} style={[styles.dialog, surfaceStyle]}>
        <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button label="Cancel" onPress={onClose} style={styles.action} />
          <Button
            label={confirmLabel}
            variant="danger"
            onPress={handleConfirm}
            style={styles.action}
          />
        </View>
      </EnterTransition>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    gap: 20,
    padding: 20,
    borderRadius: RADII.large,
  },
  scroller: { flexGrow: 0 },
  content: { gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});

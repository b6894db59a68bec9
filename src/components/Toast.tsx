import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADII, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { EnterTransition } from './EnterTransition';
import { useAnnouncement } from './useAnnouncement';

/** The toast leaves a screen's title and the buttons beside it uncovered. */
const HEADER_HEIGHT = 62;

interface ToastProps {
  message: string;
  action?: { label: string; run: () => void };
  /** Called before `action.run`, which may show another toast. */
  onDismiss: () => void;
}

export function Toast({ message, action, onDismiss }: ToastProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  const themedStyle = {
    top: top + HEADER_HEIGHT,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };
  return (
    <EnterTransition
      role="alert"
      offsetY={-12}
      style={[styles.toast, themedStyle, !action && styles.passThrough]}
    >
      <AppText variant="button" color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="accent"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.run();
          }}
        />
      )}
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: MIN_TOUCH_SIZE,
    padding: 4,
    borderRadius: RADII.large,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 8, textAlign: 'center' },
});

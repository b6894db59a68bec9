import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, useTheme } from '@/theme';

import { AppText } from './AppText';
import { EnterTransition } from './EnterTransition';
import { useAnnouncement } from './useAnnouncement';

export function Toast({ message }: { message: string }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  const themedStyle = {
    top: top + 12,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };
  return (
    <EnterTransition role="alert" offsetY={-12} style={[styles.toast, themedStyle]}>
      <AppText variant="button" color="background" style={styles.message}>
        {message}
      </AppText>
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADII.medium,
    pointerEvents: 'none',
  },
  message: { textAlign: 'center' },
});

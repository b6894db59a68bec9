import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import { RADII, useTheme } from '@/theme';

/** The scroll cue of the grid: the number of tiles beyond `edge`. */
export function OverflowBadge({ edge, count }: { edge: 'top' | 'bottom'; count: number }) {
  const { colors } = useTheme();
  const themedStyle = { backgroundColor: colors.surface, borderColor: colors.accent };
  return (
    <View aria-hidden style={[styles.badge, styles[edge], themedStyle]}>
      <AppText variant="label" color="accent">
        {`${count} more`}
      </AppText>
      <Icon name={edge === 'top' ? 'arrow-up' : 'arrow-down'} size={12} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  top: { top: -1 },
  bottom: { bottom: -1 },
});

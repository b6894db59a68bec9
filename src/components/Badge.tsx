import { StyleSheet, View } from 'react-native';

import { RADII, type ColorRole } from '@/theme';

import { AppText } from './AppText';
import { useSurfaceStyle } from './useSurfaceStyle';

export function Badge({ label, color = 'textSecondary' }: { label: string; color?: ColorRole }) {
  const surfaceStyle = useSurfaceStyle(color === 'accent' ? 'surfaceSelected' : 'surfaceRaised');
  return (
    <View style={[styles.badge, surfaceStyle]}>
      <AppText variant="small" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 1, borderRadius: RADII.pill },
});

import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'caption' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its touch target is the row's size. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  const trackStyle = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.borderStrong };
  const thumbColor = value ? colors.textInverse : colors.borderStrong;
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, trackStyle, value && styles.checkedTrack]}>
          <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: RADII.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill },
});

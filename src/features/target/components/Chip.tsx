import { StyleSheet } from 'react-native';

import { AppText, Touchable, useSurfaceStyle, type TouchableProps } from '@/components';
import { RADII } from '@/theme';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
}

export function Chip({ label, isSelected, role, style, ...props }: ChipProps) {
  const surfaceStyle = useSurfaceStyle(isSelected ? 'surfaceSelected' : 'surfaceRaised');
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      style={[styles.chip, surfaceStyle, style]}
      {...props}
    >
      <AppText variant="captionStrong" color={isSelected ? 'accent' : 'textPrimary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
  },
});

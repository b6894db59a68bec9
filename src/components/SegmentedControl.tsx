import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, useLayoutMode, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useSurfaceStyle } from './useSurfaceStyle';
import { SKIP_TAB_STOP_PROPS } from './webEventProps';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  textVariant?: TextVariant;
  style?: ViewProps['style'];
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  textVariant = 'captionStrong',
  style,
}: SegmentedControlProps<Value>) {
  const { hasLargeText } = useLayoutMode();
  const trackStyle = useSurfaceStyle('surfaceRaised');
  const selectedStyle = useSurfaceStyle('surfaceSelected');
  const hasSelection = options.some((option) => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, trackStyle, hasLargeText && styles.wrapping, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibleName ?? option.label}
            aria-checked={isSelected}
            disabled={disabled}
            {...(hasSelection && !isSelected && SKIP_TAB_STOP_PROPS)}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText variant={textVariant} color={isSelected ? 'accent' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.medium },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -1,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.medium,
  },
});

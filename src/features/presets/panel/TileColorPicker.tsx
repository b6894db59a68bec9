import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import { RADII, useTheme } from '@/theme';

import { findTileColor, TILE_COLORS } from './tileColors';

interface TileColorPickerProps {
  /** A `Preset.color`; undefined selects no colour. */
  value: string | undefined;
  onChange: (colorId: string | undefined) => void;
}

export function TileColorPicker({ value, onChange }: TileColorPickerProps) {
  const { colors } = useTheme();
  const selectedId = findTileColor(value)?.id;
  const options = [{ id: undefined, name: 'No colour', hue: undefined }, ...TILE_COLORS];
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        Colour
      </AppText>
      <View role="radiogroup" aria-label="Colour" style={styles.row}>
        {options.map(({ id, name, hue }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={id === selectedId}
            onPress={() => onChange(id)}
            style={[styles.option, id === selectedId && { borderColor: colors.accent }]}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: hue, borderColor: hue ?? colors.borderStrong },
              ]}
            >
              {id === selectedId && (
                <Icon name="checkmark" size={18} color={hue ? 'textOnGradient' : 'textPrimary'} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  // The negative margin fits seven 44-pt options in a sheet that is 320 pt wide.
  row: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -6, marginRight: -16 },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  swatch: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});

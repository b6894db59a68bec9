import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import type { Preset } from '@/core';
import { useActions, useStageState } from '@/data';
import { RADII, useTheme, useThemeScheme } from '@/theme';

import { findTileColor } from './tileColors';
import { usePresetCaption } from './usePresetCaption';

/** A name of this length fits one line of the narrowest tile, which leaves two for the caption. */
const MAX_SINGLE_LINE_NAME_LENGTH = 12;

interface PresetTileProps {
  preset: Preset;
  onOpenMenu: (preset: Preset) => void;
}

export function PresetTile({ preset, onOpenMenu }: PresetTileProps) {
  const { rollPreset } = useActions();
  const { colors } = useTheme();
  const scheme = useThemeScheme();
  const { isValid, isPrompted, caption, note } = usePresetCaption(preset);
  const isSelected = useStageState(({ selectedTile }) => selectedTile?.presetId === preset.id);
  const surfaceStyle = useSurfaceStyle(isSelected ? 'surfaceSelected' : 'surfaceRaised');
  const tileColor = findTileColor(preset.color);
  const hasShortName = preset.name.length <= MAX_SINGLE_LINE_NAME_LENGTH;
  return (
    <Touchable
      testID="preset-tile"
      aria-label={`${preset.name}, ${caption}${isSelected ? ', last rolled' : ''}`}
      accessibilityHint={note}
      onPress={() => rollPreset(preset.id)}
      longPressAction={{ label: 'Options', run: () => onOpenMenu(preset) }}
      style={[
        styles.tile,
        surfaceStyle,
        tileColor && {
          backgroundColor: tileColor.fills[scheme],
          borderColor: `${tileColor.hue}66`,
        },
        isSelected && { borderColor: colors.accent },
        !isValid && [styles.invalidTile, { borderColor: colors.danger }],
      ]}
    >
      <View style={styles.row}>
        <AppText
          variant="captionStrong"
          color={isSelected ? 'accent' : 'textPrimary'}
          numberOfLines={hasShortName ? 1 : 2}
          style={styles.name}
        >
          {preset.name}
        </AppText>
        {!isValid && <Icon name="alert-circle" size={12} color="danger" />}
        {isValid && isPrompted && <Icon name="keypad" size={11} />}
        {isValid && preset.outcomes && <Icon name="list-outline" size={12} />}
        {isValid && preset.steps && <Icon name="chevron-forward" size={12} color="accent" />}
      </View>
      <AppText
        variant="caption"
        color={isValid ? 'textSecondary' : 'danger'}
        numberOfLines={hasShortName ? 2 : 1}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: 10,
    paddingRight: 5,
    borderRadius: RADII.small,
  },
  invalidTile: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  // `textAlign` keeps a right-to-left name above its formula.
  name: { flex: 1, lineHeight: 15, textAlign: 'left' },
  caption: { fontSize: 12, lineHeight: 14 },
});

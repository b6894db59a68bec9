import { StyleSheet, View } from 'react-native';

import { Icon, Touchable, useSurfaceStyle } from '@/components';
import { getPresetPool, type Preset } from '@/core';
import { useActions, usePoolState } from '@/data';

import { TileText } from './TileText';
import { useTileStyles } from './useTileStyles';

interface PresetTileProps {
  preset: Preset;
  onOpenMenu: (preset: Preset) => void;
}

export function PresetTile({ preset, onOpenMenu }: PresetTileProps) {
  const actions = useActions();
  const isSelected = usePoolState((state) => state.preset?.id === preset.id);
  const surfaceStyle = useSurfaceStyle(isSelected ? 'surfaceSelected' : 'surfaceRaised');
  const { cellStyle, tileStyle } = useTileStyles();
  return (
    <View style={cellStyle}>
      <Touchable
        testID="preset-tile"
        aria-label={`${preset.name}, ${preset.formula}${isSelected ? ', loaded' : ''}`}
        accessibilityHint="Rolls it"
        onPress={() => actions.loadAndRollPool(getPresetPool(preset), preset)}
        onLongPress={() => onOpenMenu(preset)}
        style={[tileStyle, surfaceStyle]}
      >
        <TileText preset={preset} isSelected={isSelected} />
      </Touchable>
      <Touchable
        aria-label={`Options for ${preset.name}`}
        onPress={() => onOpenMenu(preset)}
        style={styles.menuButton}
      >
        <Icon name="ellipsis-horizontal" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  menuButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

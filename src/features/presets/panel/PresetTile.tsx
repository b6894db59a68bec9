import { StyleSheet, View } from 'react-native';

import { Icon, Touchable, useSurfaceStyle } from '@/components';
import { formatFormula, getPresetPool, type Preset } from '@/core';
import { useActions, usePoolState } from '@/data';

import { TileText } from './TileText';
import { useTileStyles } from './useTileStyles';

interface PresetTileProps {
  preset: Preset;
  onOpenMenu: (preset: Preset) => void;
}

export function PresetTile({ preset, onOpenMenu }: PresetTileProps) {
  const actions = useActions();
  // A variation keeps its preset selected, with a different formula.
  const loadedFormula = usePoolState((state) =>
    state.preset?.id === preset.id ? formatFormula(state.pool) : null,
  );
  const isSelected = loadedFormula !== null;
  const formula = loadedFormula ?? preset.formula;
  const isVariation = formula !== preset.formula;
  const surfaceStyle = useSurfaceStyle(isSelected ? 'surfaceSelected' : 'surfaceRaised');
  const { cellStyle, tileStyle } = useTileStyles();
  return (
    <View style={cellStyle}>
      <Touchable
        testID="preset-tile"
        aria-label={`${preset.name}, ${formula}${isSelected ? ', loaded' : ''}`}
        accessibilityHint={`Rolls ${isVariation ? preset.formula : 'it'}`}
        onPress={() => actions.loadAndRollPool(getPresetPool(preset), preset)}
        onLongPress={() => onOpenMenu(preset)}
        style={[tileStyle, surfaceStyle]}
      >
        {/* A variation omits the outcome icon, to fit its longer formula. */}
        <TileText
          preset={isVariation ? { name: preset.name, formula } : preset}
          isSelected={isSelected}
        />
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

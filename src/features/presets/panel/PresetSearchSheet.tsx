import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, IconButton, ListRow, Sheet, TextField } from '@/components';
import type { Preset, PresetCollection } from '@/core';
import { useActions } from '@/data';
import { RADII, useTheme } from '@/theme';

import { searchPresets } from './searchPresets';
import { findTileColor } from './tileColors';
import { usePresetCaption } from './usePresetCaption';

interface PresetRowProps {
  preset: Preset;
  onRoll: (preset: Preset) => void;
  onOpenMenu: (preset: Preset) => void;
}

function PresetRow({ preset, onRoll, onOpenMenu }: PresetRowProps) {
  const { colors } = useTheme();
  const { caption, note } = usePresetCaption(preset);
  const backgroundColor = findTileColor(preset.color)?.hue ?? colors.border;
  return (
    <View style={styles.row}>
      <View style={[styles.colorBar, { backgroundColor }]} />
      <ListRow
        label={preset.name}
        caption={note ? `${caption} · ${note}` : caption}
        onPress={() => onRoll(preset)}
        style={styles.fill}
      />
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={`Options for ${preset.name}`}
        onPress={() => onOpenMenu(preset)}
      />
    </View>
  );
}

interface PresetSearchSheetProps {
  collection: PresetCollection;
  onOpenMenu: (preset: Preset) => void;
  onClose: () => void;
}

/** Every preset of `collection`. A press rolls one, and Enter rolls the only match. */
export function PresetSearchSheet({ collection, onOpenMenu, onClose }: PresetSearchSheetProps) {
  const { rollPreset } = useActions();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const matches = searchPresets(collection.presets, query);
  const listedMatches = useDeferredValue(matches);
  const closeAndRoll = ({ id }: Preset) => {
    onClose();
    rollPreset(id);
  };
  return (
    <Sheet title={collection.name} height={height} isScrollable={false} onClose={onClose}>
      <TextField
        label="Search"
        placeholder="A name or a formula"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => {
          if (matches.length === 1) closeAndRoll(matches[0]);
        }}
      />
      <FlatList
        data={listedMatches}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color="textSecondary">No roll in this bag matches. Try fewer letters.</AppText>
        }
        renderItem={({ item }) => (
          <PresetRow preset={item} onRoll={closeAndRoll} onOpenMenu={onOpenMenu} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  colorBar: { width: 4, height: 32, borderRadius: RADII.pill },
  fill: { flex: 1 },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, Touchable } from '@/components';
import type { PresetContent } from '@/core';
import { useActions } from '@/data';
import { useLayoutMode, useTheme } from '@/theme';

import { TileText } from './TileText';
import { useTileStyles } from './useTileStyles';

interface StarterGridProps {
  collectionId: string;
  starters: readonly PresetContent[];
  /** The tiles of the starters that are already saved. */
  savedTiles: readonly ReactElement[];
}

/** The grid of a collection that is empty or holds only starters. */
export function StarterGrid({ collectionId, starters, savedTiles }: StarterGridProps) {
  const actions = useActions();
  const { colors } = useTheme();
  const { isCompact, isExpanded } = useLayoutMode();
  const { gridStyle, cellStyle, tileStyle } = useTileStyles();
  const addStarter = (starter: PresetContent) => actions.savePreset(starter, collectionId);
  return (
    <ScrollView
      nestedScrollEnabled
      style={gridStyle}
      contentContainerStyle={[
        styles.content,
        (isExpanded || savedTiles.length > 0) && styles.topAlignedContent,
      ]}
    >
      {savedTiles.length === 0 && (
        <View style={styles.header}>
          <View style={styles.explanation}>
            {!isCompact && <AppText variant="strong">No saved rolls yet</AppText>}
            <AppText variant="caption" color="textSecondary">
              A saved roll takes one tap. Add yours with +, or pick a starter.
            </AppText>
          </View>
          <Button
            label="Add all"
            aria-label="Add all starters"
            variant="accent"
            onPress={() => starters.forEach(addStarter)}
          />
        </View>
      )}
      {savedTiles}
      {starters.map((starter) => (
        <View key={starter.name} style={cellStyle}>
          <Touchable
            aria-label={`Add starter ${starter.name}, ${starter.formula}`}
            onPress={() => addStarter(starter)}
            style={[tileStyle, styles.starter, { borderColor: colors.borderStrong }]}
          >
            <TileText preset={starter} />
            <View style={styles.addIcon}>
              <Icon name="add" size={18} color="accent" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, alignContent: 'stretch' },
  topAlignedContent: { alignContent: 'flex-start' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, width: '100%', padding: 4 },
  explanation: { flex: 1, paddingLeft: 4 },
  starter: { borderWidth: 1, borderStyle: 'dashed' },
  addIcon: { position: 'absolute', right: 8, bottom: 8 },
});

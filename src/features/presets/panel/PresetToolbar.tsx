import { StyleSheet, View } from 'react-native';

import { AppText, Button, Touchable, useSurfaceStyle } from '@/components';
import type { Variable } from '@/core';
import { RADII, useLayoutMode } from '@/theme';

import { CollectionButton } from '../collections/CollectionSelector';
import type { PresetSheet } from './PresetSheets';

const MAX_SUMMARY_LENGTH = 16;
const MIN_SUMMARY_WIDTH = 375;
/** In a narrower column, only the collection picker opens the variables. */
const MIN_FOUR_BUTTON_WIDTH = 260;

/** Returns the first two variables, or only the first when both would not fit. */
function summarizeVariables(variables: readonly Variable[]): string {
  const texts = variables.slice(0, 2).map(({ name, value }) => `${name} ${value}`);
  const summary = texts.join(' · ');
  return summary.length <= MAX_SUMMARY_LENGTH ? summary : texts[0];
}

function VariablesButton({ summary, onPress }: { summary: string; onPress: () => void }) {
  const { controlsWidth, hasLargeText } = useLayoutMode();
  const surfaceStyle = useSurfaceStyle('surfaceRaised');
  const buttonProps = { 'aria-label': `Stats ${summary}`, onPress };
  if (controlsWidth < MIN_FOUR_BUTTON_WIDTH) return null;
  if (controlsWidth < MIN_SUMMARY_WIDTH || hasLargeText) {
    return <Button {...buttonProps} isStacked icon="person-outline" label="Stats" />;
  }
  return (
    <Touchable {...buttonProps} style={[styles.variablesButton, surfaceStyle]}>
      <AppText variant="captionStrong">Stats</AppText>
      <AppText variant="small" color="textSecondary" numberOfLines={1}>
        {summary}
      </AppText>
    </Touchable>
  );
}

interface PresetToolbarProps {
  collectionName: string;
  variables?: readonly Variable[];
  hasPresets: boolean;
  onOpenSheet: (sheet: PresetSheet) => void;
}

export function PresetToolbar({
  collectionName,
  variables,
  hasPresets,
  onOpenSheet,
}: PresetToolbarProps) {
  return (
    <View style={styles.toolbar}>
      <CollectionButton
        name={collectionName}
        onPress={() => onOpenSheet({ kind: 'collections' })}
      />
      {variables && variables.length > 0 && (
        <VariablesButton
          summary={summarizeVariables(variables)}
          onPress={() => onOpenSheet({ kind: 'variables' })}
        />
      )}
      {hasPresets && (
        <Button
          isStacked
          icon="search"
          label="All"
          aria-label="All saved rolls"
          onPress={() => onOpenSheet({ kind: 'search' })}
        />
      )}
      <Button
        isStacked
        icon="add"
        label="New"
        aria-label="New saved roll"
        onPress={() => onOpenSheet({ kind: 'create' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 4 },
  variablesButton: {
    maxWidth: '34%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.small,
  },
});

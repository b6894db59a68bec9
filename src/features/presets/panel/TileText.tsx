import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import type { PresetContent } from '@/core';
import { useLayoutMode } from '@/theme';

export function TileText({ preset, isSelected }: { preset: PresetContent; isSelected?: boolean }) {
  const { isCompact, hasLargeText } = useLayoutMode();
  return (
    <>
      <AppText
        variant={isCompact ? 'captionStrong' : 'strong'}
        color={isSelected ? 'accent' : 'textPrimary'}
        style={styles.name}
      >
        {preset.name}
      </AppText>
      <View style={styles.formulaRow}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={hasLargeText ? undefined : 1}
          style={styles.formula}
        >
          {preset.formula}
        </AppText>
        {preset.outcomes && <Icon name="list-outline" size={13} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A right-to-left name stays above its formula.
  name: { textAlign: 'left' },
  // The padding clears the icon in the tile's corner.
  formulaRow: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 24 },
  formula: { flexShrink: 1 },
});

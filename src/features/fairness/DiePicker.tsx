import { FlatList, StyleSheet, View } from 'react-native';

import { AppText, Touchable, useSurfaceStyle, WHEEL_SCROLL_PROPS } from '@/components';
import { formatDieName, isSameDieKind, type DieKind } from '@/core';
import type { DieTally } from '@/core/fairness';
import { RADII } from '@/theme';

import { formatRollCount } from './formatFairness';

interface DiePickerProps {
  tallies: readonly DieTally[];
  value: DieKind;
  onChange: (kind: DieKind) => void;
}

/** Virtualized, because a history can hold hundreds of die sizes. */
export function DiePicker({ tallies, value, onChange }: DiePickerProps) {
  const unselectedStyle = useSurfaceStyle('surface');
  const selectedStyle = useSurfaceStyle('surfaceSelected');
  return (
    <View role="radiogroup" aria-label="Die" style={styles.picker}>
      <FlatList
        {...WHEEL_SCROLL_PROPS}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={tallies}
        keyExtractor={formatDieName}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item: tally }) => {
          const isSelected = isSameDieKind(tally, value);
          const rollsText = formatRollCount(tally.drawCount);
          return (
            <Touchable
              role="radio"
              aria-label={`${formatDieName(tally)}, ${rollsText}`}
              aria-checked={isSelected}
              onPress={() => onChange(tally)}
              style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}
            >
              <AppText variant="strong" color={isSelected ? 'accent' : 'textPrimary'}>
                {formatDieName(tally)}
              </AppText>
              <AppText variant="small" color={isSelected ? 'accent' : 'textSecondary'}>
                {rollsText}
              </AppText>
            </Touchable>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -12 },
  content: { paddingHorizontal: 8 },
  chip: {
    alignItems: 'center',
    minWidth: 76,
    marginHorizontal: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.small,
  },
});

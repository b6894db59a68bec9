import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, useIncrementalCount, useSurfaceStyle } from '@/components';
import type { RollEntry } from '@/core';
import { DieGlyph } from '@/features/dice';
import { RADII } from '@/theme';

import {
  buildGroupViews,
  describeDie,
  type GroupView,
  type RolledDieView,
} from '../logic/dieViews';

const MAX_LARGE_DIE_COUNT = 4;
const BATCH_SIZE = 24;

interface DieCellProps {
  die: RolledDieView;
  size: number;
  isSelected: boolean;
  onToggle?: (die: RolledDieView) => void;
}

function DieCell({ die, size, isSelected, onToggle }: DieCellProps) {
  const selectedStyle = useSurfaceStyle('surfaceSelected');
  const content = (
    <>
      <DieGlyph die={die} size={size} />
      {die.derivation !== null && (
        <AppText variant="small" color="textSecondary" style={styles.derivation}>
          {die.derivation}
        </AppText>
      )}
    </>
  );
  if (!onToggle) {
    return (
      <View accessible role="img" aria-label={describeDie(die)} style={styles.cell}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={describeDie(die)}
      aria-checked={isSelected}
      onPress={() => onToggle(die)}
      style={[styles.cell, isSelected && selectedStyle]}
    >
      {content}
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={16} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

const MemoizedDieCell = memo(DieCell);

export interface DieSelectionProps {
  selection?: readonly RolledDieView[];
  /** Makes each die a checkbox. */
  onToggle?: DieCellProps['onToggle'];
}

function DieGroups({
  groups,
  size,
  selection,
  onToggle,
}: DieSelectionProps & { groups: readonly GroupView[]; size: number }) {
  const allDice = groups.flatMap(({ dice }) => dice);
  const mountedDice = new Set(allDice.slice(0, useIncrementalCount(allDice.length, BATCH_SIZE)));
  const selectedKeys = new Set(selection?.map(({ key }) => key));
  const placeholderStyle = { width: size + 2, height: size + 2 };
  return groups.map(({ title, subtotal, dice }, groupIndex) => (
    <View key={groupIndex} style={styles.group}>
      {groups.length > 1 && (
        <View style={styles.groupHeader}>
          <AppText variant="captionStrong" color="textSecondary">
            {title}
          </AppText>
          <AppText variant="captionStrong">{subtotal}</AppText>
        </View>
      )}
      <View style={styles.grid}>
        {dice.map((die) =>
          mountedDice.has(die) ? (
            <MemoizedDieCell
              key={die.key}
              die={die}
              size={size}
              isSelected={selectedKeys.has(die.key)}
              onToggle={onToggle}
            />
          ) : (
            <View key={die.key} style={placeholderStyle} />
          ),
        )}
      </View>
    </View>
  ));
}

/** Every die of an entry, by group. */
export function ResultDice({ entry, ...props }: DieSelectionProps & { entry: RollEntry }) {
  const groups = buildGroupViews(entry);
  const isLarge =
    !entry.repetition && groups.every(({ dice }) => dice.length <= MAX_LARGE_DIE_COUNT);
  return <DieGroups groups={groups} size={isLarge ? 60 : 44} {...props} />;
}

const styles = StyleSheet.create({
  group: { gap: 4 },
  groupHeader: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  cell: {
    alignItems: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.small,
  },
  derivation: { maxWidth: 240, textAlign: 'center' },
  checkmark: { position: 'absolute', top: -4, left: -4 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle, type TouchableProps } from '@/components';
import {
  addDie,
  countDice,
  findPoolFault,
  formatDieName,
  isSameDieKind,
  type DieType,
  type Pool,
} from '@/core';
import { useActions, usePoolState } from '@/data';
import { DieGlyph } from '@/features/dice';
import { DISABLED_OPACITY, RADII, useTheme } from '@/theme';

export type PaletteDie = Pick<DieType, 'sides'> & Partial<DieType>;

const GLYPH_SIZE = 30;

interface TileProps extends TouchableProps {
  caption: string;
  isSelected?: boolean;
  children: ReactNode;
}

function Tile({ caption, isSelected, children, style, ...props }: TileProps) {
  const surfaceStyle = useSurfaceStyle(isSelected ? 'surfaceSelected' : 'surfaceRaised');
  return (
    <Touchable style={[styles.tile, surfaceStyle, style]} {...props}>
      {children}
      <AppText variant="small" color={isSelected ? 'accent' : 'textPrimary'} numberOfLines={1}>
        {caption}
      </AppText>
    </Touchable>
  );
}

function countMatchingDice(pool: Pool, die: PaletteDie): number {
  return countDice({ groups: pool.groups.filter((group) => isSameDieKind(group, die)) });
}

export function DieTile({ die }: { die: PaletteDie }) {
  const { colors } = useTheme();
  const { addPoolDie, rollQuickDie } = useActions();
  const count = usePoolState(({ pool }) => countMatchingDice(pool, die));
  const isBlocked = usePoolState(({ pool }) => findPoolFault(addDie(pool, die)) !== null);
  const { sides, label } = die;
  const name = formatDieName(die);
  const accessibleName = [
    `Add ${name}`,
    label,
    count > 0 && `${count} in pool`,
    isBlocked && 'pool full',
  ];
  return (
    <Tile
      testID={`palette-die-${sides}`}
      caption={name}
      isSelected={count > 0}
      aria-label={accessibleName.filter(Boolean).join(', ')}
      onPress={() => addPoolDie(sides, die.id)}
      longPressAction={{ label: `Roll one ${name}`, run: () => rollQuickDie(sides) }}
      style={isBlocked && styles.unfilled}
    >
      <View style={isBlocked && styles.blockedGlyph}>
        <DieGlyph die={{ sides, value: null }} size={GLYPH_SIZE} />
      </View>
      {count > 0 && (
        <View style={[styles.countBadge, { backgroundColor: colors.accent }]}>
          <AppText variant="small" color="textInverse" maxFontSizeMultiplier={1.4}>
            {count}
          </AppText>
        </View>
      )}
    </Tile>
  );
}

export function CustomDiceTile({ onPress }: { onPress: () => void }) {
  return (
    <Tile caption="Custom" aria-label="Custom dice" onPress={onPress} style={styles.dashed}>
      <View style={styles.icon}>
        <Icon name="add" size={24} color="textPrimary" />
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.small },
  unfilled: { backgroundColor: 'transparent' },
  dashed: { borderStyle: 'dashed' },
  blockedGlyph: { opacity: DISABLED_OPACITY },
  icon: { height: GLYPH_SIZE, justifyContent: 'center' },
  countBadge: {
    position: 'absolute',
    top: 2,
    right: 2,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
});

import { StyleSheet, View } from 'react-native';

import { AppText, Button, Touchable, useSurfaceStyle } from '@/components';
import {
  addDie,
  countDice,
  findPoolError,
  formatDieName,
  isSameDieKind,
  type DieType,
  type Pool,
} from '@/core';
import { useActions, usePoolState } from '@/data';
import { DieGlyph } from '@/features/dice';
import { DISABLED_OPACITY, RADII, useTheme } from '@/theme';

export type PaletteDie = Pick<DieType, 'sides'> & Partial<DieType>;

const GLYPH_SIZE = 28;

function countMatchingDice(pool: Pool, die: PaletteDie): number {
  return countDice({ groups: pool.groups.filter((group) => isSameDieKind(group, die)) });
}

export function DieTile({ die }: { die: PaletteDie }) {
  const { colors } = useTheme();
  const { addPoolDie, rollQuickDie } = useActions();
  const count = usePoolState(({ pool }) => countMatchingDice(pool, die));
  const isBlocked = usePoolState(({ pool }) => findPoolError(addDie(pool, die)) !== null);
  const surfaceStyle = useSurfaceStyle(count > 0 ? 'surfaceSelected' : 'surfaceRaised');
  const { sides, label } = die;
  const name = formatDieName(die);
  const accessibleName = [
    `Add ${name}`,
    label,
    count > 0 && `${count} in pool`,
    isBlocked && 'pool full',
  ];
  return (
    <Touchable
      testID={`palette-die-${sides}`}
      aria-label={accessibleName.filter(Boolean).join(', ')}
      onPress={() => addPoolDie(sides, die.id)}
      longPressAction={{ label: `Roll one ${name}`, run: () => rollQuickDie(sides) }}
      style={[styles.tile, surfaceStyle, isBlocked && styles.unfilled]}
    >
      <View style={isBlocked && styles.blockedGlyph}>
        {/* A label replaces the name in the caption, so the glyph then shows the sides. */}
        <DieGlyph die={{ sides, value: label ? sides : null }} size={GLYPH_SIZE} />
      </View>
      <AppText variant="small" color={count > 0 ? 'accent' : 'textPrimary'} numberOfLines={1}>
        {label ?? name}
      </AppText>
      {count > 0 && (
        <View style={[styles.countBadge, { backgroundColor: colors.accent }]}>
          <AppText variant="small" color="textInverse" maxFontSizeMultiplier={1.4}>
            {count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function CustomDiceButton({ onPress }: { onPress?: () => void }) {
  return (
    <Button
      isStacked
      icon="add"
      label="Custom"
      aria-label="Custom dice"
      onPress={onPress}
      style={styles.customDiceButton}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.small,
  },
  unfilled: { backgroundColor: 'transparent' },
  customDiceButton: { flex: 1, paddingHorizontal: 0, backgroundColor: 'transparent' },
  blockedGlyph: { opacity: DISABLED_OPACITY },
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

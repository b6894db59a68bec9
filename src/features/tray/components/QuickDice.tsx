import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components';
import { formatDieName } from '@/core';
import { DieGlyph } from '@/features/dice';
import { MIN_TOUCH_SIZE, RADII, useTheme } from '@/theme';

import { QUICK_DICE, type SceneDie } from '../logic/scene';

export const QUICK_ROW_HEIGHT = MIN_TOUCH_SIZE;
const ROW_GLYPH_SIZE = 36;
const MAX_ROW_ITEM_WIDTH = 56;

interface QuickRollProps {
  onQuickRoll: (sides: number) => void;
}

interface QuickDieButtonProps extends QuickRollProps {
  sides: number;
  style: ViewStyle;
  children?: ReactNode;
}

function QuickDieButton({ sides, style, onQuickRoll, children }: QuickDieButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      testID={`quick-roll-die-${sides}`}
      aria-label={`Roll a ${formatDieName({ sides })}`}
      style={[styles.button, style]}
      onPress={() => onQuickRoll(sides)}
    >
      {({ pressed }) => (
        <View style={[styles.content, pressed && { backgroundColor: colors.glow }]}>
          {children}
        </View>
      )}
    </Touchable>
  );
}

/** A button over each die of the large quick-roll set, which the renderer draws. */
export function QuickDiceTargets({
  dice,
  onQuickRoll,
}: QuickRollProps & { dice: readonly SceneDie[] }) {
  return dice.map(({ view, x, y, radius }) => {
    const size = Math.max(MIN_TOUCH_SIZE, 2.2 * radius);
    return (
      <QuickDieButton
        key={view.key}
        sides={view.sides}
        style={{
          position: 'absolute',
          left: x - size / 2,
          top: y - size / 2,
          width: size,
          height: size,
        }}
        onQuickRoll={onQuickRoll}
      />
    );
  });
}

/** The small quick-roll set along the tray's bottom edge. */
export function QuickDiceRow({ width, onQuickRoll }: QuickRollProps & { width: number }) {
  const fittingCount = width / MIN_TOUCH_SIZE;
  // A row that overflows ends in half a die, which shows that it scrolls.
  const visibleCount =
    fittingCount >= QUICK_DICE.length ? QUICK_DICE.length : Math.round(fittingCount) - 0.5;
  const itemWidth = Math.min(MAX_ROW_ITEM_WIDTH, width / visibleCount);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {QUICK_DICE.map((die) => (
        <QuickDieButton
          key={die.key}
          sides={die.sides}
          style={{ width: itemWidth }}
          onQuickRoll={onQuickRoll}
        >
          <DieGlyph die={die} size={ROW_GLYPH_SIZE} />
        </QuickDieButton>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill, outlineOffset: -2 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  row: { flexGrow: 0, height: QUICK_ROW_HEIGHT },
  rowContent: { flexGrow: 1, justifyContent: 'center' },
});

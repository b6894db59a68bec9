import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable, WHEEL_SCROLL_PROPS } from '@/components';
import { clampNumber, formatDieName } from '@/core';
import { DieGlyph } from '@/features/dice';
import { MIN_TOUCH_SIZE, RADII, useTheme } from '@/theme';

import { QUICK_DICE, type Scene } from '../logic/scene';
import { ROLL_CONTROL_ID } from './RollTarget';

export const QUICK_ROW_HEIGHT = MIN_TOUCH_SIZE;
const ROW_GLYPH_SIZE = 36;
const MAX_ROW_ITEM_WIDTH = 56;
/** D4 to D20 and an edge of each neighbour; half of the D100 would read as "10". */
const OVERFLOWING_VISIBLE_COUNT = 6.7;

interface QuickRollProps {
  onQuickRoll: (sides: number) => void;
}

interface QuickDieButtonProps extends QuickRollProps {
  sides: number;
  style: ViewStyle;
  controlId?: string;
  children?: ReactNode;
}

function QuickDieButton({ sides, style, controlId, onQuickRoll, children }: QuickDieButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      testID={`quick-roll-die-${sides}`}
      aria-label={`Roll a ${formatDieName({ sides })}`}
      controlId={controlId}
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
export function QuickDiceTargets({ scene, onQuickRoll }: QuickRollProps & { scene: Scene }) {
  return scene.dice.map(({ view, x, y, radius }) => {
    const size = Math.max(MIN_TOUCH_SIZE, 2.2 * radius);
    return (
      <QuickDieButton
        key={view.key}
        sides={view.sides}
        controlId={ROLL_CONTROL_ID}
        style={{
          position: 'absolute',
          left: x - size / 2,
          top: Math.min(y - size / 2, scene.input.size.height - size),
          width: size,
          height: size,
        }}
        onQuickRoll={onQuickRoll}
      />
    );
  });
}

interface QuickDiceRowProps extends QuickRollProps {
  width: number;
}

/** The small quick-roll set along the tray's bottom edge. If it overflows, it starts centred. */
export function QuickDiceRow({ width, onQuickRoll }: QuickDiceRowProps) {
  const scrollRef = useRef<ScrollView>(null);
  const hasOverflow = width < QUICK_DICE.length * MIN_TOUCH_SIZE;
  const visibleCount = hasOverflow ? OVERFLOWING_VISIBLE_COUNT : QUICK_DICE.length;
  const itemWidth = clampNumber(width / visibleCount, MIN_TOUCH_SIZE, MAX_ROW_ITEM_WIDTH);

  return (
    <ScrollView
      {...WHEEL_SCROLL_PROPS}
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(contentWidth) =>
        scrollRef.current?.scrollTo({ x: (contentWidth - width) / 2, animated: false })
      }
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

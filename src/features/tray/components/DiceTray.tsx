import { startTransition, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components';
import { useTheme } from '@/theme';

import { useMotionClock } from '../hooks/useMotionClock';
import { useScene } from '../hooks/useScene';
import type { Size } from '../logic/restLayout';
import { MAX_DRAWN_DIE_COUNT, QUICK_DICE, type SceneInput } from '../logic/scene';
import type { DiceTrayProps } from '../types';
import { DiceRenderer } from './DiceRenderer';
import { NaturalAccent } from './NaturalAccent';
import { QUICK_ROW_HEIGHT, QuickDiceRow, QuickDiceTargets } from './QuickDice';
import { RollTarget } from './RollTarget';

const OVERFLOW_LABEL_HEIGHT = 16;

/** The dice on the stage and their touch targets. It fills its parent and has no background. */
export function DiceTray(props: DiceTrayProps) {
  const { dice, rollId, showsQuickDice, isAnimationEnabled, onRoll, onQuickRoll } = props;
  const { isMotionReduced } = useTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [flick, setFlick] = useState<SceneInput['flick']>(null);

  const showsQuickSet = showsQuickDice && dice.length === 0;
  const showsQuickRow = showsQuickDice && dice.length > 0;
  const overflowCount = dice.length - MAX_DRAWN_DIE_COUNT;
  const footerHeight =
    (showsQuickRow ? QUICK_ROW_HEIGHT : 0) + (overflowCount > 0 ? OVERFLOW_LABEL_HEIGHT : 0);
  const enabledMotionLevel = isMotionReduced ? 'reduced' : 'full';

  const scene = useScene({
    dice: showsQuickSet ? QUICK_DICE : dice,
    rollId: showsQuickSet ? null : rollId,
    size: { width: size.width, height: size.height - footerHeight },
    motionLevel: isAnimationEnabled ? enabledMotionLevel : 'none',
    flick,
  });
  const { clock, isMoving } = useMotionClock(
    scene,
    props.isRolling,
    (props.onAnimationEnd ?? props.onLanded)!,
  );
  const hasLanded = !isMoving && scene.motion.durationMs > 0;

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden tab measures 0 on the web; the dice keep their positions meanwhile.
    if (width === 0 || (width === size.width && height === size.height)) return;
    // A transition lets React mount up to 200 SVG dice in short slices.
    startTransition(() => setSize({ width, height }));
  };

  const handleFlick = (heading: number) => {
    setFlick({ heading });
    onRoll();
  };

  return (
    <View testID="dice-tray" style={styles.tray} onLayout={handleLayout}>
      {hasLanded &&
        scene.dice
          .filter(({ view }) => view.natural)
          .map((die) => <NaturalAccent key={die.view.key} die={die} />)}
      {size.height > 0 && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
          <DiceRenderer
            scene={scene}
            size={size}
            clock={clock}
            isMoving={isMoving}
            prefers3d={props.prefers3d}
            isVisible={props.isVisible}
          />
        </View>
      )}
      {overflowCount > 0 && (
        <AppText
          variant="captionStrong"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={styles.overflowLabel}
        >
          +{overflowCount}
        </AppText>
      )}
      {dice.length > 0 && (
        <RollTarget label={props.rollLabel} onTap={onRoll} onFlick={handleFlick} />
      )}
      {showsQuickSet && <QuickDiceTargets dice={scene.dice} onQuickRoll={onQuickRoll} />}
      {showsQuickRow && (
        <QuickDiceRow width={size.width} onRoll={onRoll} onQuickRoll={onQuickRoll} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Whatever paints above the canvas needs its own compositor layer, blended in every frame.
  tray: { flex: 1, zIndex: 2, pointerEvents: 'box-none' },
  drawing: { zIndex: 1, overflow: 'hidden', pointerEvents: 'none' },
  overflowLabel: { pointerEvents: 'none', position: 'absolute', bottom: 0, alignSelf: 'center' },
});

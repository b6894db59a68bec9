import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DeferredMount } from '@/components';
import { resolveColorConflicts, useDiceSet } from '@/features/dice';
import { useTheme } from '@/theme';

import { useFrame } from '../hooks/useFrame';
import { useMotionClock } from '../hooks/useMotionClock';
import { useScene } from '../hooks/useScene';
import { estimateTotalWidth } from '../logic/cardLayout';
import { MAX_DRAWN_DIE_COUNT, QUICK_DICE, type SceneInput } from '../logic/scene';
import type { DiceTrayProps } from '../types';
import { DiceRenderer } from './DiceRenderer';
import { QUICK_ROW_HEIGHT, QuickDiceRow, QuickDiceTargets } from './QuickDice';
import { RollTarget } from './RollTarget';
import { SceneBackdrop } from './SceneBackdrop';

const OVERFLOW_LABEL_HEIGHT = 16;

/**
 * The dice on the stage and their touch targets. They rest in the space that their siblings leave,
 * and are drawn on a layer that covers the whole parent, so only the parent clips them in flight.
 */
export function DiceTray(props: DiceTrayProps) {
  const { dice, captions, rollId, isRolling, showsQuickDice, onRoll, onQuickRoll } = props;
  const { isMotionReduced } = useTheme();
  const diceSet = useDiceSet();
  const [trayFrame, handleTrayLayout] = useFrame();
  const [layerFrame, handleLayerLayout] = useFrame();
  const [flick, setFlick] = useState<SceneInput['flick']>(null);

  const showsQuickSet = showsQuickDice && dice.length === 0;
  const overflowCount = dice.length - MAX_DRAWN_DIE_COUNT;
  // The large set leaves the row's area empty, so that the row never replaces a large die.
  const rowHeight = showsQuickDice ? QUICK_ROW_HEIGHT : 0;
  const footerHeight = rowHeight + (overflowCount > 0 ? OVERFLOW_LABEL_HEIGHT : 0);
  const enabledMotionLevel = isMotionReduced ? 'reduced' : 'full';

  const scene = useScene({
    dice: showsQuickSet ? QUICK_DICE : resolveColorConflicts(dice, diceSet),
    rollId: showsQuickSet ? null : rollId,
    size: { width: trayFrame.width, height: trayFrame.height - footerHeight },
    totalWidth: estimateTotalWidth(captions),
    motionLevel: props.isAnimationEnabled ? enabledMotionLevel : 'none',
    flick,
  });
  const { clock, isMoving } = useMotionClock(scene, isRolling, props.onAnimationEnd);

  const handleFlick = (heading: number) => {
    setFlick({ heading });
    onRoll();
  };

  return (
    <>
      <View testID="dice-tray" style={styles.tray} onLayout={handleTrayLayout}>
        {trayFrame.height > 0 && (
          <SceneBackdrop scene={scene} captions={captions} isRolling={isRolling} />
        )}
        {overflowCount > 0 && (
          <AppText
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={[styles.overflowLabel, { bottom: rowHeight }]}
          >
            +{overflowCount}
          </AppText>
        )}
        {dice.length > 0 && (
          <RollTarget label={props.rollLabel} onTap={onRoll} onFlick={handleFlick} />
        )}
        {showsQuickSet && <QuickDiceTargets scene={scene} onQuickRoll={onQuickRoll} />}
        {showsQuickDice && !showsQuickSet && (
          <DeferredMount>
            <QuickDiceRow width={trayFrame.width} onQuickRoll={onQuickRoll} />
          </DeferredMount>
        )}
      </View>
      <View
        testID="dice-layer"
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.layer]}
        onLayout={handleLayerLayout}
      >
        {trayFrame.height > 0 && layerFrame.height > 0 && (
          <DiceRenderer
            scene={scene}
            size={layerFrame}
            origin={{ x: trayFrame.x - layerFrame.x, y: trayFrame.y - layerFrame.y }}
            clock={clock}
            isMoving={isMoving}
            prefers3d={props.prefers3d}
            isVisible={props.isVisible}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tray: { flex: 1, pointerEvents: 'box-none' },
  // Whatever paints above the canvas needs its own compositor layer, blended in every frame.
  layer: { zIndex: 2, pointerEvents: 'none' },
  overflowLabel: { pointerEvents: 'none', position: 'absolute', alignSelf: 'center' },
});

import { StyleSheet, View } from 'react-native';

import type { Scene } from '../logic/scene';
import type { ClusterCaption } from '../types';
import { ClusterCard } from './ClusterCard';
import { DieAccent } from './DieAccent';
import { TargetDivider } from './TargetDivider';

/** Past this count, accented dice show their badges without the animation. */
const MAX_ANIMATED_ACCENT_COUNT = 12;

interface SceneBackdropProps {
  scene: Scene;
  captions?: readonly ClusterCaption[];
  isRolling: boolean;
}

/** What both renderers show behind their dice: cards, dividers and accents. */
export function SceneBackdrop({ scene, captions, isRolling }: SceneBackdropProps) {
  const { cards, dividers, motion } = scene;
  const accentedDice = scene.dice.filter(({ view }) => view.accent);
  const showsAccents =
    !isRolling && motion.isRoll && accentedDice.length <= MAX_ANIMATED_ACCENT_COUNT;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {cards.map((card) => (
        <ClusterCard
          key={card.clusterIndex}
          card={card}
          caption={isRolling ? undefined : captions?.[card.clusterIndex]}
        />
      ))}
      {dividers.map((divider, index) => (
        <TargetDivider key={index} divider={divider} hasLabel={cards.length === 0} />
      ))}
      {showsAccents &&
        accentedDice.map((die) => (
          <DieAccent key={[die.view.key, die.view.accent].join()} die={die} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'none' } });

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { formatFormula } from '@/core';
import { useActions, usePoolState, useSetting, useStageState } from '@/data';
import { buildRolledDice, buildUnrolledDice } from '@/features/results/logic/dieViews';
import { DiceTray } from '@/features/tray';
import { useTheme } from '@/theme';

/** Connects the dice tray to the stores. */
export function StageTray() {
  const actions = useActions();
  const pool = usePoolState((state) => state.pool);
  const roll = useStageState((state) => (state.showsRolledDice ? state.roll : null));
  const isRolling = useStageState((state) => state.isRolling);
  const prefers3d = useSetting('dice3d');
  const isAnimationEnabled = useSetting('animation');
  const isFocused = useIsFocused();
  const { isMotionReduced } = useTheme();

  useEffect(() => actions.setMotionReduced(isMotionReduced), [actions, isMotionReduced]);
  useEffect(() => {
    if (!isFocused) actions.skipAnimation();
  }, [actions, isFocused]);

  const { groups, d20Mode, repeatCount, modifier } = pool;
  const displayedPool = roll ? { ...roll.results[0].pool, modifier } : pool;
  const rolledDice = roll && buildRolledDice(roll.results);
  return (
    <DiceTray
      dice={rolledDice ?? buildUnrolledDice({ groups, d20Mode, repeatCount })}
      rollId={roll?.id ?? null}
      isRolling={isRolling}
      isAnimationEnabled={isAnimationEnabled}
      showsQuickDice={groups.length === 0}
      prefers3d={prefers3d}
      isVisible={isFocused}
      rollLabel={`Throw ${formatFormula(displayedPool)}`}
      onRoll={actions.rollStageDice}
      onQuickRoll={actions.rollQuickDie}
      onLanded={actions.landRoll}
    />
  );
}

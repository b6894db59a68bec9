import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { formatFormula, type RollEntry } from '@/core';
import { useActions, useSetting } from '@/data';
import {
  buildRolledDice,
  buildUnrolledDice,
  GRADE_MARKS,
  type EntryOrder,
} from '@/features/results';
import { DiceTray, type ClusterCaption } from '@/features/tray';
import { useTheme } from '@/theme';

import type { StageView } from '../hooks/useStageView';

const NO_DICE = [] as const;

function buildCaptions(entries: readonly RollEntry[]): ClusterCaption[] | undefined {
  if (entries.length === 1) return undefined;
  return entries.map(({ outcome: { total, grade } }, index) => ({
    number: index + 1,
    total,
    mark: grade ? GRADE_MARKS[grade] : undefined,
  }));
}

/** Connects the dice tray to the stores. */
export function StageTray({ view, order }: { view: StageView; order: EntryOrder }) {
  const actions = useActions();
  const { request, origin, isPoolEmpty, isRolling } = view;
  const roll = view.showsRolledDice ? view.roll : null;
  const prefers3d = useSetting('dice3d');
  const isAnimationEnabled = useSetting('animation');
  const isFocused = useIsFocused();
  const { isMotionReduced } = useTheme();

  useEffect(() => actions.setMotionReduced(isMotionReduced), [actions, isMotionReduced]);
  useEffect(() => {
    if (!isFocused) actions.skipAnimation();
  }, [actions, isFocused]);

  const pool = (request ?? roll?.request)?.pool;
  const rolledDice = roll && buildRolledDice(roll.entries, order);
  return (
    <DiceTray
      dice={rolledDice ?? (pool ? buildUnrolledDice(pool) : NO_DICE)}
      captions={roll ? buildCaptions(roll.entries) : undefined}
      rollId={roll?.id ?? null}
      isRolling={isRolling}
      isAnimationEnabled={isAnimationEnabled}
      showsQuickDice={isPoolEmpty && (origin === 'pool' || origin === 'quick')}
      prefers3d={prefers3d}
      isVisible={isFocused}
      rollLabel={pool ? `Throw ${formatFormula(pool)}` : 'Throw'}
      onRoll={actions.rollStageDice}
      onQuickRoll={actions.rollStageQuickDie}
      onAnimationEnd={actions.completeAnimation}
    />
  );
}

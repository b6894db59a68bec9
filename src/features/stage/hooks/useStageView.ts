import { useDeferredValue } from 'react';
import { useShallow } from 'zustand/shallow';

import { usePoolState, useStageState, useStageSubject } from '@/data';

/**
 * Returns what the stage displays. `view` shows a new roll in the tap's own commit. Any other change
 * reaches it in an interruptible render after the control that made it, so a burst of edits lays
 * out the dice once. `deferredView` takes every change that way.
 */
export function useStageView() {
  const subject = useStageSubject();
  const isPoolEmpty = usePoolState((state) => state.pool.groups.length === 0);
  const rollState = useStageState(
    useShallow(({ roll, previousRolls, isRolling, showsRolledDice }) => ({
      roll,
      previousRolls,
      isRolling,
      showsRolledDice,
    })),
  );
  const latestView = { ...subject, ...rollState, isPoolEmpty };
  const deferredView = useDeferredValue(latestView);
  // The React Compiler skips a function with an optional chain to the left of `||`.
  const isNewRoll = latestView.roll?.id !== deferredView.roll?.id;
  const isRollChanged = isNewRoll || latestView.isRolling !== deferredView.isRolling;
  return { view: isRollChanged ? latestView : deferredView, deferredView };
}

export type StageView = ReturnType<typeof useStageView>['view'];

import { useEffect } from 'react';

import { formatDieName } from '@/core';
import { useDataLayer, usePoolState, useSetting } from '@/data';

/** In the order in which they are shown. The ids are stored in `Settings.seenHintIds`. */
const HINTS = [
  { id: 'hold-to-roll', formatText: () => 'Tip: hold a die to roll it alone.' },
  { id: 'group-rules', formatText: (chipTitle: string) => `Tip: tap ${chipTitle} for its rules.` },
] as const;

type HintId = (typeof HINTS)[number]['id'];

export function useDismissHint(): (hintId: HintId) => void {
  const { stores, actions } = useDataLayer();
  return (hintId) => {
    const { seenHintIds } = stores.settings.getValue();
    if (!seenHintIds.includes(hintId)) {
      actions.updateSettings({ seenHintIds: [...seenHintIds, hintId] });
    }
  };
}

/**
 * Returns the text of the first unseen hint while the pool has dice. The next roll dismisses it,
 * so that the settings are written only in response to a user action.
 */
export function usePoolHint(isEnabled: boolean): string | undefined {
  const { stores } = useDataLayer();
  const dismissHint = useDismissHint();
  const seenHintIds = useSetting('seenHintIds');
  const group = usePoolState(({ pool }) => pool.groups.at(0));
  const hint = isEnabled && group ? HINTS.find(({ id }) => !seenHintIds.includes(id)) : undefined;
  useEffect(() => {
    if (!hint) return;
    return stores.stage.subscribe((state, previousState) => {
      if (state.roll && state.roll.id !== previousState.roll?.id) dismissHint(hint.id);
    });
  }, [hint, stores, dismissHint]);
  return group && hint?.formatText(`${group.count}×${formatDieName(group)}`);
}

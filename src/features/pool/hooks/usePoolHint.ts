import { useEffect } from 'react';

import { useDataLayer, usePoolState, useSetting } from '@/data';

/** In the order in which they are shown. The ids are stored in `Settings.seenHintIds`. */
const HINTS = [
  { id: 'hold-to-roll', text: 'Tip: hold a die below to roll it on its own.' },
  { id: 'group-rules', text: 'Tip: tap a group’s name to keep, reroll or explode.' },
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
  const hasDice = usePoolState(({ pool }) => pool.groups.length > 0);
  const hint = isEnabled && hasDice ? HINTS.find(({ id }) => !seenHintIds.includes(id)) : undefined;
  useEffect(() => {
    if (!hint) return;
    return stores.stage.subscribe((state, previousState) => {
      if (state.roll && state.roll.id !== previousState.roll?.id) dismissHint(hint.id);
    });
  }, [hint, stores, dismissHint]);
  return hint?.text;
}

import { useEffect, useState } from 'react';

import {
  computeRollOdds,
  startAbortable,
  tryComputeRollOdds,
  type OddsRequest,
  type RollOdds,
} from '@/core/probability';

/** A few milliseconds of interpreted work, which give everyday pools no pending state. */
const RENDER_OPERATION_BUDGET = 40_000;

/** Longer than the repeat interval of a held button, so that intermediate pools cost nothing. */
const DEBOUNCE_MS = 150;

/** Returns undefined while the odds of `request` are pending, and null past the work limit. */
export function useRollOdds(request: OddsRequest, isPaused = false): RollOdds | null | undefined {
  const [resolved, setResolved] = useState<{ request: OddsRequest; odds?: RollOdds | null }>();
  const odds =
    resolved?.request === request
      ? resolved.odds
      : tryComputeRollOdds(request, isPaused ? 0 : RENDER_OPERATION_BUDGET);

  const shouldCompute = odds === undefined && !isPaused;
  useEffect(() => {
    if (!shouldCompute) return;
    return startAbortable(
      (signal) => computeRollOdds(request, signal),
      (result) => setResolved({ request, odds: result }),
      DEBOUNCE_MS,
    );
  }, [request, shouldCompute]);

  return odds;
}

import { useState } from 'react';

import type { StageRoll } from '@/data';

/** Counts the consecutive rolls, up to and including `roll`, that have its totals. */
export function useEqualTotalCount(roll: StageRoll | null): number {
  const rollId = roll?.id;
  const totals = roll?.entries.map(({ outcome }) => outcome.total).join();
  const [last, setLast] = useState({ rollId, totals, count: 1 });
  if (last.rollId === rollId) return last.count;
  const count = last.totals === totals ? last.count + 1 : 1;
  setLast({ rollId, totals, count });
  return count;
}

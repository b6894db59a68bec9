import { useState } from 'react';

import { formatFormula } from '@/core';
import { useStageState } from '@/data';
import type { EntryOrder } from '@/features/results';

/** The order of a repeated roll's entries. A choice holds for further rolls of the same formula. */
export function useEntryOrder(): [EntryOrder, (order: EntryOrder) => void] {
  const formula = useStageState(({ roll }) =>
    roll && roll.entries.length > 1 ? formatFormula(roll.request.pool) : null,
  );
  const [choice, setChoice] = useState<{ formula: string | null; order: EntryOrder }>();
  return [
    choice?.formula === formula ? choice.order : 'rolled',
    (order) => setChoice({ formula, order }),
  ];
}

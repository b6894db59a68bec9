import type { RollRequest } from '@/core';
import type { StageRoll } from '@/data';

/** What the odds line and the odds sheet describe. */
export interface OddsSubject {
  request: RollRequest;
  /** Null before the roll, and for a repeated roll. */
  total: number | null;
}

export function getRollOddsSubject({ request, entries }: StageRoll): OddsSubject {
  return { request, total: entries.length === 1 ? entries[0].outcome.total : null };
}

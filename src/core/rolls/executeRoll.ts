import { rollPool, type RandomSource, type RollResult } from '../dice';
import type { RollOutcome } from '../outcomes';
import { findOutcome } from '../presets/findOutcome';
import type { RollEntry, RollRequest } from './types';

export function computeRollOutcome({ total }: RollResult, { outcomes }: RollRequest): RollOutcome {
  return { total, grade: null, label: findOutcome(outcomes, total)?.label ?? null, notes: [] };
}

/** Returns one entry per repetition. */
export function executeRoll(request: RollRequest, random: RandomSource): RollEntry[] {
  const { pool, source } = request;
  const count = pool.repeatCount ?? 1;
  return Array.from({ length: count }, (_, index) => {
    const result = rollPool(pool, random);
    const outcome = computeRollOutcome(result, request);
    return { result, outcome, source, ...(count > 1 && { repetition: { index, count } }) };
  });
}

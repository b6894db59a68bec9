import { rollPool, type RollResult } from '@/core';

import { parsePool } from './parsePool';
import { ScriptedRandomSource } from './randomSources';

/** Rolls one repetition of `formula` with the given die values. */
export function rollFormula(formula: string, dieValues: readonly number[]): RollResult {
  return rollPool(parsePool(formula), new ScriptedRandomSource(dieValues));
}

import { executeRoll, parseOutcomeRules, type RollEntry, type RollRequest } from '@/core';

import { parsePool } from './parsePool';
import { ScriptedRandomSource } from './randomSources';

interface EntryOptions extends Partial<Pick<RollRequest, 'source' | 'outcomes'>> {
  ruleText?: string;
}

/** Rolls every repetition of `formula` with the given die values. */
export function rollEntries(
  formula: string,
  dieValues: readonly number[],
  { ruleText = '', ...fields }: EntryOptions = {},
): RollEntry[] {
  const parsedRules = parseOutcomeRules(ruleText);
  if (!parsedRules.ok) throw new Error(`ruleText is invalid: ${parsedRules.error.message}`);
  const request = {
    pool: parsePool(formula),
    source: {},
    outcomeRules: parsedRules.rules,
    ...fields,
  };
  return executeRoll(request, new ScriptedRandomSource(dieValues));
}

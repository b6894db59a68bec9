import { parseOutcomeRules, type OutcomeRule } from '@/core';

/** Parses rule lines that are expected to be valid. */
export function parseRules(...lines: string[]): OutcomeRule[] {
  const parsed = parseOutcomeRules(lines.join('\n'));
  if (!parsed.ok) throw new Error(`lines do not parse: ${parsed.error.message}`);
  return parsed.rules;
}

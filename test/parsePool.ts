import { parseNotation, type Pool } from '@/core';

/** Parses a formula that is expected to be valid. */
export function parsePool(formula: string): Pool {
  const parsed = parseNotation(formula);
  if (!parsed.ok) throw new Error(`formula "${formula}" does not parse: ${parsed.error.code}`);
  return parsed.pool;
}

import { formatFormula } from '../dice/formatFormula';
import type { Pool } from '../dice/types';
import { parseNotation } from '../notation';

export interface DiceMention {
  /** The canonical formula of `pool`. */
  text: string;
  pool: Pool;
}

const DICE = String.raw`\d{0,3}d(?:\d{1,4}|%)(?:k[hl]\d{1,2})?`;
/** Matches `3` and `1,000`, but no part of a decimal, a fraction or a percentage. */
const CONSTANT = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?![.,/]?\d|%)`;
const OPERATOR = ' ?[-–−+×x*] ?';
const FORMULA = new RegExp(
  String.raw`\b${DICE}(?:${OPERATOR}(?:${DICE}|${CONSTANT}))*(?!\d|[a-z]\d)`,
  'gi',
);

/** In prose, `d66` has its usual meaning: a tens die and a units die. */
function parseLikeliestPool(text: string): Pool | null {
  const literal = parseNotation(text);
  const notation =
    literal.ok && literal.alternatives.length > 0
      ? parseNotation(literal.alternatives[0])
      : literal;
  return notation.ok ? notation.pool : null;
}

/** Returns the distinct valid formulas in prose such as `2d4 wolves and 1d6 × 10 gold`. */
export function listDiceInText(label: string): DiceMention[] {
  const poolsByText = new Map<string, Pool>();
  for (const source of new Set(label.match(FORMULA))) {
    const text = source.replace(/,/g, '').replace(/[×x]/gi, '*');
    // Past the limit for a multiplier, the dice alone are still worth offering.
    const pool = parseLikeliestPool(text) ?? parseLikeliestPool(text.split('*')[0]);
    if (pool) poolsByText.set(formatFormula(pool), pool);
  }
  return Array.from(poolsByText, ([text, pool]) => ({ text, pool }));
}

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

/** Returns the distinct valid formulas in prose such as `2d4 wolves and 1d6 × 10 gold`. */
export function listDiceInText(label: string): DiceMention[] {
  const poolsByText = new Map<string, Pool>();
  for (const source of new Set(label.match(FORMULA))) {
    const notation = parseNotation(source.replace(/,/g, '').replace(/[×x]/gi, '*'));
    if (notation.ok) poolsByText.set(formatFormula(notation.pool), notation.pool);
  }
  return Array.from(poolsByText, ([text, pool]) => ({ text, pool }));
}

import type { Pool } from '../dice/types';
import { parseNotation } from '../notation';
import type { PresetContent } from './types';

export function getPresetPool({ formula }: PresetContent): Pool {
  const result = parseNotation(formula);
  if (!result.ok) throw new Error(`preset formula must be valid notation, got "${formula}"`);
  return result.pool;
}

export { doublePoolDice } from '../dice/poolArithmetic';

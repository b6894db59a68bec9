import { computeTotalBounds } from '../dice/totalRange';
import type { Pool } from '../dice/types';

/** @deprecated Call `computeTotalBounds`. */
export function* planPool(pool: Pool) {
  yield 0;
  return { range: computeTotalBounds({ ...pool, modifier: 0 }) };
}

import type { Pool } from '../dice/types';

export interface NotationError {
  code: string;
  /** Shown to the user. */
  message: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** Complete canonical formulas, one per valid reading. */
  suggestions: string[];
}

export type ParseResult = { ok: true; pool: Pool } | { ok: false; error: NotationError };

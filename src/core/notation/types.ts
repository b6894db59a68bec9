import type { PoolFault } from '../dice/poolValidation';
import type { Pool } from '../dice/types';

/** A range of UTF-16 code units. */
export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export type NotationErrorCode =
  | PoolFault['code']
  | 'ambiguous'
  /** The text ends where the grammar requires more. */
  | 'incomplete'
  | 'malformed'
  | 'unsupported'
  | 'no-dice'
  | 'length-limit'
  | 'depth-limit';

export interface NotationError extends TextRange {
  code: NotationErrorCode;
  /** Shown to the user. */
  message: string;
  /** Complete canonical formulas, one per valid reading. */
  suggestions: string[];
}

export type ParseResult = { ok: true; pool: Pool } | { ok: false; error: NotationError };

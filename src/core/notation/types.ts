import type { PoolError } from '../dice/poolErrors';
import type { Pool } from '../dice/types';

/** A range of UTF-16 code units. */
export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export type NotationErrorCode =
  | PoolError['code']
  | 'ambiguous'
  /** The text ends where the grammar requires more. */
  | 'incomplete'
  | 'malformed'
  | 'unsupported'
  | 'no-dice'
  | 'unknown-variable';

export interface NotationError extends TextRange {
  code: NotationErrorCode;
  /** Shown to the user. */
  message: string;
  /** Complete formulas, one per valid reading. They are canonical unless they name a variable. */
  suggestions: string[];
}

export interface ParseOptions {
  /** Names match without regard to letter case. */
  variables?: Readonly<Record<string, number>>;
  /** The sizes of the player's custom dice, which are never read as tens and units. */
  customSides?: readonly number[];
}

export type ParseResult =
  | {
      ok: true;
      pool: Pool;
      /** What such text usually means instead of `pool`, in the form of suggestions. */
      alternatives: string[];
    }
  | { ok: false; error: NotationError };

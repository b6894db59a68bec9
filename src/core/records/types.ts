import type { D20Mode } from '../dice/types';
import type { Grade } from '../outcomes/types';
import type { RollSource } from '../rolls/rollSource';

export interface RecordGroup {
  sides: number;
  /** The counted dice, after every rule. */
  values: readonly number[];
  /**
   * Every raw draw in [1, sides], present when the group has rules, a sign or Fudge dice. The
   * record's `formula` then defines the groups.
   */
  draws?: readonly number[];
  /** Present in a partial reroll: indices of the draws carried over from the previous roll. */
  heldIndices?: readonly number[];
}

/** The stored form of one repetition. */
export interface RollRecord extends RollSource {
  id: string;
  createdAt: string;
  /** Canonical text, without the repeat prefix. */
  formula: string;
  groups: readonly RecordGroup[];
  modifier: number;
  d20Mode: D20Mode;
  /** Both D20s in draw order, with advantage or disadvantage. */
  d20Pair: readonly [number, number] | null;
  total: number;
  /** Present in a repeated roll; `index` is zero-based. */
  repetition?: { index: number; count: number };
  isPartial?: boolean;
  grade?: Grade;
  /** Abbreviated to `MAX_RECORD_LABEL_LENGTH`. */
  outcomeLabel?: string;
  /** Abbreviated to `MAX_RECORD_NOTES_LENGTH` in all. */
  notes?: readonly string[];
  /** Present when an outcome rule added to `total`. */
  adjustedTotal?: number;
}

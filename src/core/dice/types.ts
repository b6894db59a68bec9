export type D20Mode = 'normal' | 'advantage' | 'disadvantage';

export interface DieType {
  /** `std-<sides>` for a standard die, a UUID for a custom die. */
  id: string;
  sides: number;
  label: string | null;
  isCustom: boolean;
  createdAt: string;
}

/** The identity of a die in a pool. A Fudge die has 3 sides with the values -1, 0 and +1. */
export interface DieKind {
  sides: number;
  isFudge?: boolean;
}

export interface Condition {
  operator: '>=' | '<=' | '=';
  value: number;
}

export interface GroupRules {
  success?: Condition;
  failure?: Condition;
  reroll?: { mode: 'once' | 'repeat'; condition: Condition };
  minimum?: number;
  /** A value at or above `threshold` adds a draw. */
  explode?: { mode: 'separate' | 'compound'; threshold: number };
  keepHighest?: number;
  keepLowest?: number;
  dropHighest?: number;
  dropLowest?: number;
}

export interface PoolGroup extends DieKind {
  dieId: string;
  count: number;
  /** Present on a subtracted group only. */
  sign?: -1;
  /** Absent, never empty, on a group without rules. */
  rules?: GroupRules;
}

export interface Pool {
  groups: readonly PoolGroup[];
  modifier: number;
  d20Mode: D20Mode;
  /** Absent for a single roll. */
  repeatCount?: number;
}

export interface DieResult {
  /** The value after the minimum and compounding. */
  value: number;
  status: 'counted' | 'dropped' | 'rerolled';
  /** The unsigned contribution to the subtotal: the value, or 1, 0 or -1 when counting successes. */
  score: number;
  /** True for a die that an explosion added. */
  isExtra: boolean;
  /** The drawn faces, present only when the minimum or compounding makes `value` differ. */
  faces?: readonly number[];
}

export interface GroupResult {
  group: PoolGroup;
  /** Every raw draw in [1, sides], in draw order. Evaluating them again reproduces the result. */
  draws: readonly number[];
  /** In draw order, with dropped and rerolled dice. */
  dice: readonly DieResult[];
  /** Signed. */
  subtotal: number;
  /** Present in a partial reroll: indices of the dice carried over from the previous roll. */
  heldIndices?: readonly number[];
}

/** One repetition of a pool. */
export interface RollResult {
  pool: Pool;
  groups: readonly GroupResult[];
  total: number;
}

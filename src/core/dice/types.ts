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

/** The keep and drop rules of a group or a set. A keep rule excludes every other. */
export interface Selection {
  keepHighest?: number;
  keepLowest?: number;
  dropHighest?: number;
  dropLowest?: number;
}

export interface GroupRules extends Selection {
  success?: Condition;
  /** A success that meets this condition scores 2. */
  doubleSuccess?: Condition;
  failure?: Condition;
  reroll?: { mode: 'once' | 'repeat'; condition: Condition };
  minimum?: number;
  /** A value at or above `threshold` adds a draw. `once` is `separate` with one explosion at most. */
  explode?: { mode: 'separate' | 'compound' | 'once'; threshold: number };
}

export interface PoolGroup extends DieKind {
  dieId: string;
  count: number;
  /** Present on a subtracted group only. In a pool with an `expression` it is derived from that. */
  sign?: -1;
  /** Absent, never empty, on a group without rules. */
  rules?: GroupRules;
}

export interface SumTerm {
  sign: 1 | -1;
  operand: Expression;
}

/** Multiplies by `factor`, or divides by it and rounds towards −∞. `factor` is positive. */
export interface Scaling {
  operator: '*' | '/';
  factor: number;
}

/**
 * A `totalSet` selects among the totals of its members: `{1d8, 2d6 + 1}kh1`. A `diceSet` selects
 * among their dice: `{2d8 + 1d6}kh2`. Each member of a `diceSet` is a group or a labelled group,
 * without keep, drop or success rules.
 */
export interface SetExpression {
  kind: 'totalSet' | 'diceSet';
  members: readonly Expression[];
  selection: Selection;
}

/** Each of `Pool.groups` is the leaf of exactly one tree, in ascending order from left to right. */
export type Expression =
  | { kind: 'group'; groupIndex: number }
  | { kind: 'constant'; value: number }
  | { kind: 'sum'; terms: readonly SumTerm[] }
  | ({ kind: 'scale'; operand: Expression } & Scaling)
  | { kind: 'label'; label: string; operand: Expression }
  | SetExpression;

export type TargetComparison = '>=' | '<=';

export interface PoolTarget {
  comparison: TargetComparison;
  expression: Expression;
}

export interface Pool {
  /** Every physical die in draw order, so the target's groups are last. */
  groups: readonly PoolGroup[];
  /** The top-level constant. It is not part of `expression`. */
  modifier: number;
  /** Applies to the first group. */
  d20Mode: D20Mode;
  /** Absent for a single roll. */
  repeatCount?: number;
  /** Absent when the total is the signed sum of all `groups` and `modifier`. */
  expression?: Expression;
  target?: PoolTarget;
}

/** The uniform form of a pool, which `compilePool` returns. */
export interface CompiledPool {
  /** Parallel to `Pool.groups`, with the D20 mode as a keep rule and without signs. */
  groups: readonly PoolGroup[];
  /** Includes the signs and the modifier. */
  total: Expression;
  target?: PoolTarget;
}

export interface DieResult {
  /** The value after the minimum and compounding. */
  value: number;
  status: 'counted' | 'dropped' | 'rerolled';
  /** The unsigned contribution to the subtotal: the value, or -1 to 2 when counting successes. */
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
  /** Signed, and before any multiplication or division. 0 in a dropped member of a set. */
  subtotal: number;
  /** Present in a partial reroll: indices of the dice carried over from the previous roll. */
  heldIndices?: readonly number[];
}

export interface LabelSubtotal {
  label: string;
  total: number;
}

/** One repetition of a pool. */
export interface RollResult {
  pool: Pool;
  groups: readonly GroupResult[];
  total: number;
  /** Parallel to `listLabels(pool)`, so it includes the labels of the target. */
  subtotals: readonly LabelSubtotal[];
  /** The members that a `totalSet` dropped. Their dice have the status `dropped`. */
  droppedMembers: readonly Expression[];
  /** Present with a target: its constant or rolled value. */
  targetTotal?: number;
  /** Present with a target. The roll meets the target when this is 0 or more. */
  margin?: number;
}

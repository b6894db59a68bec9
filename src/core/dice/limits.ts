/**
 * Metro compiles each use of an imported constant to a getter call, so the modules that check every
 * formula destructure these once.
 */
export const STANDARD_SIDES: readonly number[] = [2, 4, 6, 8, 10, 12, 20, 100];
export const MIN_SIDES = 2;
export const MAX_SIDES = 1000;
export const MAX_GROUP_COUNT = 8;
/** Applies to the dice of all repetitions together, before explosions. */
export const MAX_DIE_COUNT = 100;
export const MAX_MODIFIER = 999;
/** Applies to a multiplier or divisor of dice. */
export const MAX_FACTOR = 1000;
/** Bounds the magnitude of every possible value of a formula and of each of its parts. */
export const MAX_TOTAL = 9_999_999;
/** Keeps the canonical text of every valid pool short enough to parse, as its record requires. */
export const MAX_CONDITION_VALUE = 99_999;
export const MAX_FORMULA_LENGTH = 500;
export const MAX_NESTING_DEPTH = 8;
export const MAX_TERM_LABEL_LENGTH = 24;
export const MAX_REPEAT_COUNT = 20;
/** Explosions per starting die. */
export const MAX_EXPLOSION_COUNT = 20;
export const MAX_DIE_LABEL_LENGTH = 24;
export const MAX_HISTORY_LENGTH = 500;

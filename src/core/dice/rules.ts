/** Rule semantics, shared by the roller, the validator and the probability engine. */
import { MAX_EXPLOSION_COUNT } from './limits';
import type { Condition, D20Mode, DieKind, GroupRules, PoolGroup, Selection } from './types';

export const NO_RULES: GroupRules = {};

export function meetsCondition(value: number, condition: Condition): boolean {
  const { operator } = condition;
  if (operator === '>=') return value >= condition.value;
  return operator === '<=' ? value <= condition.value : value === condition.value;
}

/** Counts the integers in [1, maxValue] that meet `condition`. */
export function countMatchingValues({ operator, value }: Condition, maxValue: number): number {
  if (value < 1) return operator === '>=' ? maxValue : 0;
  if (value > maxValue) return operator === '<=' ? maxValue : 0;
  if (operator === '>=') return maxValue - value + 1;
  return operator === '<=' ? value : 1;
}

/** Maps a raw draw in [1, sides] to the number on that face. */
export function getFaceValue(draw: number, kind: DieKind): number {
  return kind.isFudge ? draw - 2 : draw;
}

export function applyMinimum(value: number, { minimum }: GroupRules): number {
  return minimum !== undefined && value < minimum ? minimum : value;
}

/** `value` is a draw after reroll and minimum. */
export function triggersExplosion(value: number, { explode }: GroupRules): boolean {
  return explode !== undefined && value >= explode.threshold;
}

/** Returns the highest number of explosions of one starting die. */
export function getExplosionLimit({ explode }: GroupRules): number {
  if (!explode) return 0;
  return explode.mode === 'once' ? 1 : MAX_EXPLOSION_COUNT;
}

/** Returns what a counted die adds to its group. A success is never also a failure. */
export function scoreValue(value: number, rules: GroupRules): number {
  const { success } = rules;
  if (!success) return value;
  if (meetsCondition(value, success))
    return rules.doubleSuccess && meetsCondition(value, rules.doubleSuccess) ? 2 : 1;
  return rules.failure && meetsCondition(value, rules.failure) ? -1 : 0;
}

/** Returns how many of `dieCount` resulting dice the keep and drop rules discard at each end. */
export function getDropCounts(
  dieCount: number,
  rules: Selection,
): { lowest: number; highest: number } {
  return {
    lowest: rules.keepHighest ? dieCount - rules.keepHighest : (rules.dropLowest ?? 0),
    highest: rules.keepLowest ? dieCount - rules.keepLowest : (rules.dropHighest ?? 0),
  };
}

/**
 * Returns integer weights proportional to the probability of each value of one draw after reroll
 * and minimum. Index 0 is the value 1.
 */
export function computeDrawWeights(sides: number, rules: GroupRules): number[] {
  const { reroll } = rules;
  const secondDrawWeight =
    reroll?.mode === 'once' ? countMatchingValues(reroll.condition, sides) : 0;
  const weights = new Array<number>(sides).fill(0);
  for (let face = 1; face <= sides; face++) {
    const firstDrawWeight = reroll && meetsCondition(face, reroll.condition) ? 0 : sides;
    weights[applyMinimum(face, rules) - 1] += firstDrawWeight + secondDrawWeight;
  }
  return weights;
}

/** Expresses advantage and disadvantage as two dice with a keep rule. */
export function applyD20Mode(group: PoolGroup, d20Mode: D20Mode): PoolGroup {
  if (d20Mode === 'normal') return group;
  const selection = d20Mode === 'advantage' ? { keepHighest: 1 } : { keepLowest: 1 };
  return { ...group, count: 2, rules: { ...group.rules, ...selection } };
}

export function hasSelectionRule(rules: Selection): boolean {
  return (
    (rules.keepHighest ?? rules.keepLowest ?? rules.dropHighest ?? rules.dropLowest) !== undefined
  );
}

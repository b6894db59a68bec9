import { isIntegerInRange } from '../numbers';
import { MAX_EXPLOSION_COUNT } from './limits';
import {
  computeDrawWeights,
  countMatchingValues,
  hasSelectionRule,
  meetsCondition,
  triggersExplosion,
} from './rules';
import type { Condition, GroupRules, PoolGroup, Selection } from './types';

export interface RuleError {
  ruleName: keyof GroupRules;
  /** Shown to the user. */
  message: string;
}

function exceedsMaxExplosionProbability(
  sides: number,
  threshold: number,
  rules: GroupRules,
): boolean {
  const isUniform = !rules.reroll && !rules.minimum;
  if (isUniform) return sides - threshold + 1 > sides / 2;
  const weightDifference = computeDrawWeights(sides, rules).reduce(
    (sum, weight, index) => sum + (triggersExplosion(index + 1, rules) ? weight : -weight),
    0,
  );
  return weightDifference > 0;
}

/** Keeps the canonical text of every valid pool short enough to parse, as its record requires. */
export const MAX_CONDITION_VALUE = 99_999;

const CONDITION_EFFECTS = {
  reroll: 'be rerolled',
  success: 'be a success',
  doubleSuccess: 'count twice',
  failure: 'be a failure',
};

function findConditionError(
  ruleName: keyof typeof CONDITION_EFFECTS,
  condition: Condition,
  sides: number,
  maxValue: number,
): RuleError | null {
  if (!isIntegerInRange(condition.value, 0, MAX_CONDITION_VALUE)) {
    return { ruleName, message: `A rule's number must be 0 to ${MAX_CONDITION_VALUE}.` };
  }
  if (countMatchingValues(condition, maxValue) > 0) return null;
  return { ruleName, message: `No roll of a D${sides} would ${CONDITION_EFFECTS[ruleName]}.` };
}

function findDrawRuleError(sides: number, rules: GroupRules): RuleError | null {
  const { reroll, minimum, explode } = rules;
  const rerollError = reroll && findConditionError('reroll', reroll.condition, sides, sides);
  if (rerollError) return rerollError;
  if (reroll?.mode === 'repeat' && countMatchingValues(reroll.condition, sides) > sides / 2) {
    return {
      ruleName: 'reroll',
      message: 'A repeated reroll can cover half of the faces at most.',
    };
  }
  if (minimum !== undefined && !isIntegerInRange(minimum, 2, sides)) {
    return { ruleName: 'minimum', message: `The minimum on a D${sides} must be 2 to ${sides}.` };
  }
  if (explode && !isIntegerInRange(explode.threshold, 0, sides)) {
    return { ruleName: 'explode', message: `No face of a D${sides} would explode.` };
  }
  if (explode && exceedsMaxExplosionProbability(sides, explode.threshold, rules)) {
    return { ruleName: 'explode', message: 'A die can explode on half of its rolls at most.' };
  }
  return null;
}

/** Returns the highest value that one die can reach, which exceeds `sides` when it compounds. */
export function getMaxDieValue(sides: number, { explode }: GroupRules): number {
  return explode?.mode === 'compound' ? sides * (MAX_EXPLOSION_COUNT + 1) : sides;
}

function findDoubleSuccessError(
  success: Condition,
  doubleSuccess: Condition,
  sides: number,
  maxValue: number,
): RuleError | null {
  const error = findConditionError('doubleSuccess', doubleSuccess, sides, maxValue);
  if (error) return error;
  // Two intervals intersect exactly when one contains the lower bound of the other.
  const intersects = [1, success.value, doubleSuccess.value].some(
    (value) => meetsCondition(value, success) && meetsCondition(value, doubleSuccess),
  );
  return intersects
    ? null
    : { ruleName: 'doubleSuccess', message: 'Only a success can count twice.' };
}

function findScoreRuleError(sides: number, rules: GroupRules): RuleError | null {
  const { success, doubleSuccess, failure } = rules;
  if (!success) {
    if (failure)
      return { ruleName: 'failure', message: 'Counting failures needs a success rule too.' };
    if (!doubleSuccess) return null;
    return { ruleName: 'doubleSuccess', message: 'Counting twice needs a success rule too.' };
  }
  const maxValue = getMaxDieValue(sides, rules);
  return (
    findConditionError('success', success, sides, maxValue) ??
    (doubleSuccess ? findDoubleSuccessError(success, doubleSuccess, sides, maxValue) : null) ??
    (failure ? findConditionError('failure', failure, sides, maxValue) : null)
  );
}

const SELECTION_RULE_NAMES = ['keepHighest', 'keepLowest', 'dropHighest', 'dropLowest'] as const;

/** Checks a selection among `count` items, which its messages call `singular` and `plural`. */
export function findSelectionError(
  count: number,
  rules: Selection,
  singular = 'die',
  plural = 'dice',
): RuleError | null {
  // Named reads are several times faster than `rules[ruleName]` in an interpreter.
  const amounts = [rules.keepHighest, rules.keepLowest, rules.dropHighest, rules.dropLowest];
  let hasKeepRule = false;
  let dropCount = 0;
  for (let index = 0; index < amounts.length; index++) {
    const amount = amounts[index];
    if (amount === undefined) continue;
    const ruleName = SELECTION_RULE_NAMES[index];
    if (hasKeepRule) {
      return { ruleName, message: "A keep rule can't be combined with another keep or drop." };
    }
    hasKeepRule = ruleName === 'keepHighest' || ruleName === 'keepLowest';
    if (!isIntegerInRange(amount, 1, Infinity)) {
      return { ruleName, message: `${hasKeepRule ? 'Keep' : 'Drop'} at least 1 ${singular}.` };
    }
    if (!hasKeepRule) dropCount += amount;
    if (dropCount >= count) {
      return { ruleName, message: `Dropping ${dropCount} of ${count} leaves no ${plural}.` };
    }
    if (amount > count) {
      return { ruleName, message: `You can't keep ${amount} ${plural} out of ${count}.` };
    }
  }
  return null;
}

/** Returns the first impossible rule of a group whose `sides` and `count` are valid. */
export function findRuleError({ sides, count, rules }: PoolGroup): RuleError | null {
  if (!rules) return null;
  return (
    findScoreRuleError(sides, rules) ??
    findDrawRuleError(sides, rules) ??
    (hasSelectionRule(rules) ? findSelectionError(count, rules) : null)
  );
}

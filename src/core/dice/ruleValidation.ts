import { isIntegerInRange } from '../numbers';
import { MAX_EXPLOSION_COUNT } from './limits';
import {
  computeDrawWeights,
  countMatchingValues,
  meetsCondition,
  triggersExplosion,
} from './rules';
import type { Condition, GroupRules, Selection } from './types';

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
  // Each condition is a point or a ray, so two intersect when one contains the other's number.
  const intersects =
    meetsCondition(doubleSuccess.value, success) || meetsCondition(success.value, doubleSuccess);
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
  singular: string,
  plural: string,
): RuleError | null {
  const { keepHighest, keepLowest, dropHighest, dropLowest } = rules;
  const keepAmount = keepHighest ?? keepLowest;
  if (keepAmount !== undefined) {
    const hasOtherRule = (dropHighest ?? dropLowest ?? (keepHighest && keepLowest)) !== undefined;
    const isInRange = isIntegerInRange(keepAmount, 1, count);
    if (isInRange && !hasOtherRule) return null;
    const [ruleName, otherRuleName] = SELECTION_RULE_NAMES.filter(
      (name) => rules[name] !== undefined,
    );
    if (keepAmount > count)
      return { ruleName, message: `You can't keep ${keepAmount} ${plural} out of ${count}.` };
    if (!isInRange) return { ruleName, message: `Keep at least 1 ${singular}.` };
    return {
      ruleName: otherRuleName,
      message: "A keep rule can't be combined with another keep or drop.",
    };
  }
  if (dropHighest === undefined && dropLowest === undefined) return null;

  let dropCount = 0;
  for (const ruleName of ['dropHighest', 'dropLowest'] as const) {
    const amount = rules[ruleName];
    if (amount === undefined) continue;
    if (!isIntegerInRange(amount, 1, Infinity))
      return { ruleName, message: `Drop at least 1 ${singular}.` };
    dropCount += amount;
    if (dropCount >= count)
      return { ruleName, message: `Dropping ${dropCount} of ${count} leaves no ${plural}.` };
  }
  return null;
}

/** Returns the first impossible rule of a group whose `sides` and `count` are valid. */
export function findRuleError(sides: number, count: number, rules: GroupRules): RuleError | null {
  return (
    findScoreRuleError(sides, rules) ??
    findDrawRuleError(sides, rules) ??
    findSelectionError(count, rules, 'die', 'dice')
  );
}

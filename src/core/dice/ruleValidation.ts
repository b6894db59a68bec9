import { isIntegerInRange } from '../numbers';
import * as limits from './limits';
import {
  computeDrawWeights,
  countMatchingValues,
  meetsCondition,
  triggersExplosion,
} from './rules';
import type { Condition, GroupRules, Selection } from './types';

const { MAX_CONDITION_VALUE, MAX_EXPLOSION_COUNT } = limits;

export interface RuleError {
  ruleName: keyof GroupRules;
  /** Shown to the user. */
  message: string;
}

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
  const { value } = condition;
  // Every condition matches its own number.
  if (value >= 1 && value <= maxValue && value % 1 === 0) return null;
  if (!isIntegerInRange(value, 0, MAX_CONDITION_VALUE)) {
    return { ruleName, message: `A rule's number must be 0 to ${MAX_CONDITION_VALUE}.` };
  }
  if (countMatchingValues(condition, maxValue) > 0) return null;
  return { ruleName, message: `No roll of a D${sides} would ${CONDITION_EFFECTS[ruleName]}.` };
}

function findRerollError(
  { mode, condition }: NonNullable<GroupRules['reroll']>,
  sides: number,
): RuleError | null {
  const error = findConditionError('reroll', condition, sides, sides);
  if (error || mode === 'once' || countMatchingValues(condition, sides) <= sides / 2) return error;
  return { ruleName: 'reroll', message: 'A repeated reroll can cover half of the faces at most.' };
}

function findExplodeError(threshold: number, sides: number, rules: GroupRules): RuleError | null {
  if (!isIntegerInRange(threshold, 0, sides))
    return { ruleName: 'explode', message: `No face of a D${sides} would explode.` };
  // The weight of the values that explode, minus that of the others.
  const weightDifference =
    rules.reroll || rules.minimum
      ? computeDrawWeights(sides, rules).reduce(
          (sum, weight, index) => sum + (triggersExplosion(index + 1, rules) ? weight : -weight),
          0,
        )
      : sides - 2 * (threshold - 1);
  return weightDifference > 0
    ? { ruleName: 'explode', message: 'A die can explode on half of its rolls at most.' }
    : null;
}

/** Returns the highest value that one die can reach, which exceeds `sides` when it compounds. */
export function getMaxDieValue(sides: number, { explode }: GroupRules): number {
  return explode?.mode === 'compound' ? sides * (MAX_EXPLOSION_COUNT + 1) : sides;
}

function findScoreRuleError(
  success: Condition,
  sides: number,
  rules: GroupRules,
): RuleError | null {
  const { doubleSuccess, failure } = rules;
  const maxValue = getMaxDieValue(sides, rules);
  const error =
    findConditionError('success', success, sides, maxValue) ??
    (doubleSuccess && findConditionError('doubleSuccess', doubleSuccess, sides, maxValue));
  if (error) return error;
  // Each condition is a point or a ray, so two intersect when one contains the other's number.
  const isDisjoint =
    doubleSuccess &&
    !meetsCondition(doubleSuccess.value, success) &&
    !meetsCondition(success.value, doubleSuccess);
  if (isDisjoint) return { ruleName: 'doubleSuccess', message: 'Only a success can count twice.' };
  return failure ? findConditionError('failure', failure, sides, maxValue) : null;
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
    const isInRange = keepAmount >= 1 && keepAmount <= count && keepAmount % 1 === 0;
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
  const { success, reroll, minimum, explode } = rules;
  if (!success && rules.failure)
    return { ruleName: 'failure', message: 'Counting failures needs a success rule too.' };
  if (!success && rules.doubleSuccess)
    return { ruleName: 'doubleSuccess', message: 'Counting twice needs a success rule too.' };
  const error =
    (success && findScoreRuleError(success, sides, rules)) ??
    (reroll && findRerollError(reroll, sides));
  if (error) return error;
  if (minimum !== undefined && !isIntegerInRange(minimum, 2, sides))
    return { ruleName: 'minimum', message: `The minimum on a D${sides} must be 2 to ${sides}.` };
  return (
    (explode && findExplodeError(explode.threshold, sides, rules)) ??
    findSelectionError(count, rules, 'die', 'dice')
  );
}

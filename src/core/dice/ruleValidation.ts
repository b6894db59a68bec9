import { isIntegerInRange } from '../numbers';
import { MAX_EXPLOSION_COUNT } from './limits';
import {
  computeDrawWeights,
  countMatchingValues,
  hasSelectionRule,
  triggersExplosion,
} from './rules';
import type { Condition, GroupRules, PoolGroup } from './types';

export interface RuleFault {
  ruleName: keyof GroupRules;
  /** Shown to the user. */
  message: string;
}

function explodesTooOften(sides: number, threshold: number, rules: GroupRules): boolean {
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
  failure: 'be a failure',
};

function findConditionFault(
  ruleName: keyof typeof CONDITION_EFFECTS,
  condition: Condition,
  sides: number,
  maxValue: number,
): RuleFault | null {
  if (!isIntegerInRange(condition.value, 0, MAX_CONDITION_VALUE)) {
    return { ruleName, message: `A rule's number must be 0 to ${MAX_CONDITION_VALUE}.` };
  }
  if (countMatchingValues(condition, maxValue) > 0) return null;
  return { ruleName, message: `No roll of a D${sides} would ${CONDITION_EFFECTS[ruleName]}.` };
}

function findDrawRuleFault(sides: number, rules: GroupRules): RuleFault | null {
  const { reroll, minimum, explode } = rules;
  const rerollFault = reroll && findConditionFault('reroll', reroll.condition, sides, sides);
  if (rerollFault) return rerollFault;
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
  if (explode && explodesTooOften(sides, explode.threshold, rules)) {
    return { ruleName: 'explode', message: 'A die can explode on half of its rolls at most.' };
  }
  return null;
}

/** Returns the highest value that one die can reach, which exceeds `sides` when it compounds. */
export function getMaxDieValue(sides: number, { explode }: GroupRules): number {
  return explode?.mode === 'compound' ? sides * (MAX_EXPLOSION_COUNT + 1) : sides;
}

function findScoreRuleFault(sides: number, rules: GroupRules): RuleFault | null {
  const { success, failure } = rules;
  if (!success && !failure) return null;
  if (!success) {
    return { ruleName: 'failure', message: 'Counting failures needs a success rule too.' };
  }
  const maxValue = getMaxDieValue(sides, rules);
  return (
    findConditionFault('success', success, sides, maxValue) ??
    (failure ? findConditionFault('failure', failure, sides, maxValue) : null)
  );
}

const SELECTION_RULE_NAMES = ['keepHighest', 'keepLowest', 'dropHighest', 'dropLowest'] as const;

function findSelectionRuleFault(count: number, rules: GroupRules): RuleFault | null {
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
      return { ruleName, message: `${hasKeepRule ? 'Keep' : 'Drop'} at least 1 die.` };
    }
    if (!hasKeepRule) dropCount += amount;
    if (dropCount >= count) {
      return { ruleName, message: `Dropping ${dropCount} of ${count} leaves no dice.` };
    }
    if (amount > count) {
      return { ruleName, message: `You can't keep ${amount} dice out of ${count}.` };
    }
  }
  return null;
}

/** Returns the first impossible rule of a group whose `sides` and `count` are valid. */
export function findRuleFault({ sides, count, rules }: PoolGroup): RuleFault | null {
  if (!rules) return null;
  return (
    findScoreRuleFault(sides, rules) ??
    findDrawRuleFault(sides, rules) ??
    (hasSelectionRule(rules) ? findSelectionRuleFault(count, rules) : null)
  );
}

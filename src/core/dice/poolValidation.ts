import { isIntegerInRange } from '../numbers';
import { findExpressionLimitError } from './expressionLimits';
import { findTreeError } from './expressionValidation';
import * as limits from './limits';
import { countDice, FUDGE_DIE, supportsD20Mode } from './pool';
import { createPoolError, type PoolError } from './poolErrors';
import { findRuleError } from './ruleValidation';
import type { Pool, PoolGroup } from './types';

const { MAX_DIE_COUNT, MAX_GROUP_COUNT, MAX_MODIFIER, MAX_REPEAT_COUNT, MAX_SIDES, MIN_SIDES } =
  limits;

export function findGroupError(group: PoolGroup): PoolError | null {
  const { sides, count, isFudge, rules } = group;
  const hasValidSides = isFudge
    ? sides === FUDGE_DIE.sides
    : sides >= MIN_SIDES && sides <= MAX_SIDES && sides % 1 === 0;
  if (!hasValidSides) return createPoolError('sides-range');
  if (count > MAX_DIE_COUNT) return createPoolError('dice-limit');
  if (count < 1 || count % 1 !== 0) return createPoolError('count-range');
  if (!rules) return null;
  if (isFudge) return createPoolError('fudge-rules');
  const ruleError = findRuleError(sides, count, rules);
  return ruleError && { code: 'impossible-rule', ...ruleError };
}

/** Checks the limits that span the groups of `pool`. Each group and node must be valid. */
export function findAggregateError(pool: Pool): PoolError | null {
  const { groups, modifier, d20Mode, repeatCount = 1 } = pool;
  const groupCount = groups.length;
  if (groupCount > MAX_GROUP_COUNT) return createPoolError('group-limit');
  if (repeatCount !== 1 && !isIntegerInRange(repeatCount, 1, MAX_REPEAT_COUNT))
    return createPoolError('repeat-range');
  if (countDice(pool) * repeatCount > MAX_DIE_COUNT) return createPoolError('dice-limit');
  if (modifier !== 0 && !isIntegerInRange(modifier, -MAX_MODIFIER, MAX_MODIFIER)) {
    return createPoolError('modifier-range');
  }
  if (d20Mode !== 'normal' && !supportsD20Mode(pool)) return createPoolError('d20-mode');
  // Among plain sums, only a full pool of groups with rules can exceed the length limit.
  const isLongSum = groupCount === MAX_GROUP_COUNT && groups.every((group) => group.rules);
  return pool.expression || pool.target || isLongSum ? findExpressionLimitError(pool) : null;
}

/** The validator for every source of pools. Returns null for a valid pool, empty or not. */
export function findPoolError(pool: Pool): PoolError | null {
  const { groups, expression, target } = pool;
  for (let groupIndex = 0; groupIndex < groups.length; groupIndex++) {
    const error = findGroupError(groups[groupIndex]);
    if (error) return { ...error, groupIndex };
  }
  return (
    (expression && findTreeError(expression, groups)) ??
    (target && findTreeError(target.expression, groups)) ??
    findAggregateError(pool)
  );
}

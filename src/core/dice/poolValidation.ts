import { isIntegerInRange } from '../numbers';
import {
  MAX_DIE_COUNT,
  MAX_GROUP_COUNT,
  MAX_MODIFIER,
  MAX_REPEAT_COUNT,
  MAX_SIDES,
  MIN_SIDES,
} from './limits';
import { countDice, FUDGE_DIE, supportsD20Mode } from './pool';
import { findRuleFault } from './ruleValidation';
import type { GroupRules, Pool, PoolGroup } from './types';

export const POOL_FAULT_MESSAGES = {
  'group-limit': `Pool full: ${MAX_GROUP_COUNT} groups max.`,
  'dice-limit': `Pool full: ${MAX_DIE_COUNT} dice max.`,
  'sides-range': `A die needs ${MIN_SIDES} to ${MAX_SIDES} sides.`,
  'count-range': 'A group needs at least 1 die.',
  'modifier-range': `The modifier runs from -${MAX_MODIFIER} to +${MAX_MODIFIER}.`,
  'repeat-range': `A roll can repeat 1 to ${MAX_REPEAT_COUNT} times.`,
  'fudge-rules': "dF dice don't take rules.",
  'd20-mode': 'Advantage and disadvantage need a single D20 and no other dice.',
} as const;

type LimitCode = keyof typeof POOL_FAULT_MESSAGES;

export interface PoolFault {
  code: LimitCode | 'impossible-rule';
  /** Shown to the user. */
  message: string;
  groupIndex?: number;
  ruleName?: keyof GroupRules;
}

function createFault(code: LimitCode): PoolFault {
  return { code, message: POOL_FAULT_MESSAGES[code] };
}

export function findGroupFault(group: PoolGroup): PoolFault | null {
  const hasValidSides = group.isFudge
    ? group.sides === FUDGE_DIE.sides
    : isIntegerInRange(group.sides, MIN_SIDES, MAX_SIDES);
  if (!hasValidSides) return createFault('sides-range');
  if (group.count > MAX_DIE_COUNT) return createFault('dice-limit');
  if (!isIntegerInRange(group.count, 1, MAX_DIE_COUNT)) return createFault('count-range');
  if (group.isFudge && group.rules) return createFault('fudge-rules');
  const ruleFault = findRuleFault(group);
  return ruleFault && { code: 'impossible-rule', ...ruleFault };
}

/** Checks the limits that span the groups of `pool`. Each group must be valid by itself. */
export function findAggregateFault(pool: Pool): PoolFault | null {
  const { groups, modifier, d20Mode, repeatCount = 1 } = pool;
  if (groups.length > MAX_GROUP_COUNT) return createFault('group-limit');
  if (!isIntegerInRange(repeatCount, 1, MAX_REPEAT_COUNT)) return createFault('repeat-range');
  if (countDice(pool) * repeatCount > MAX_DIE_COUNT) return createFault('dice-limit');
  if (!isIntegerInRange(modifier, -MAX_MODIFIER, MAX_MODIFIER)) {
    return createFault('modifier-range');
  }
  if (d20Mode !== 'normal' && !supportsD20Mode(pool)) return createFault('d20-mode');
  return null;
}

/** The validator for every source of pools. Returns null for a valid pool, empty or not. */
export function findPoolFault(pool: Pool): PoolFault | null {
  const { groups } = pool;
  for (let groupIndex = 0; groupIndex < groups.length; groupIndex++) {
    const fault = findGroupFault(groups[groupIndex]);
    if (fault) return { ...fault, groupIndex };
  }
  return findAggregateFault(pool);
}

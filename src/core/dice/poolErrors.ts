import {
  MAX_DIE_COUNT,
  MAX_FACTOR,
  MAX_FORMULA_LENGTH,
  MAX_GROUP_COUNT,
  MAX_MODIFIER,
  MAX_NESTING_DEPTH,
  MAX_REPEAT_COUNT,
  MAX_SIDES,
  MAX_TERM_LABEL_LENGTH,
  MIN_SIDES,
} from './limits';
import type { GroupRules } from './types';

export const POOL_ERROR_MESSAGES = {
  'group-limit': `Pool full: ${MAX_GROUP_COUNT} groups max.`,
  'dice-limit': `Pool full: ${MAX_DIE_COUNT} dice max.`,
  'sides-range': `A die needs ${MIN_SIDES} to ${MAX_SIDES} sides.`,
  'count-range': 'A group needs at least 1 die.',
  'modifier-range': `The modifier runs from -${MAX_MODIFIER} to +${MAX_MODIFIER}.`,
  'repeat-range': `A roll can repeat 1 to ${MAX_REPEAT_COUNT} times.`,
  'fudge-rules': "dF dice don't take rules.",
  'd20-mode': 'Advantage and disadvantage need a single D20 and no other dice.',
  'factor-range': `Dice can be multiplied or divided by 1 to ${MAX_FACTOR}.`,
  'total-range': 'A total can be 9,999,999 at most, above or below zero.',
  'length-limit': `A formula can have ${MAX_FORMULA_LENGTH} characters at most.`,
  'depth-limit': `Parentheses can go ${MAX_NESTING_DEPTH} deep at most.`,
  'label-length': `A name needs 1 to ${MAX_TERM_LABEL_LENGTH} characters.`,
  'label-text': 'A name needs a letter, as in “fire”. Leave out rolled values.',
  'label-brackets': "A name can't contain “[” or “]”.",
  'nested-label': "A named part can't be inside another named part.",
  'set-members':
    'To pick among dice, add only dice without keep, drop or success rules. To pick among totals, put commas between them.',
} as const;

type LimitCode = keyof typeof POOL_ERROR_MESSAGES;

export interface PoolError {
  code: LimitCode | 'impossible-rule';
  /** Shown to the user. */
  message: string;
  groupIndex?: number;
  ruleName?: keyof GroupRules;
}

export function createPoolError(code: LimitCode): PoolError {
  return { code, message: POOL_ERROR_MESSAGES[code] };
}

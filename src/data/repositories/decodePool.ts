import {
  createGroup,
  findPoolFault,
  normalizePool,
  type D20Mode,
  type GroupRules,
  type Pool,
  type PoolGroup,
} from '@/core';

import { decodeEveryItem, isId, isObject, isOneOf } from './guards';

export function isD20Mode(value: unknown): value is D20Mode {
  return isOneOf(value, ['normal', 'advantage', 'disadvantage']);
}

function isCondition(json: unknown): boolean {
  return (
    isObject(json) && isOneOf(json.operator, ['>=', '<=', '=']) && Number.isInteger(json.value)
  );
}

const RULE_GUARDS = new Map<string, (rule: unknown) => boolean>(
  Object.entries({
    success: isCondition,
    doubleSuccess: isCondition,
    failure: isCondition,
    reroll: (rule) =>
      isObject(rule) && isOneOf(rule.mode, ['once', 'repeat']) && isCondition(rule.condition),
    minimum: Number.isInteger,
    explode: (rule) =>
      isObject(rule) &&
      isOneOf(rule.mode, ['separate', 'compound', 'once']) &&
      Number.isInteger(rule.threshold),
    keepHighest: Number.isInteger,
    keepLowest: Number.isInteger,
    dropHighest: Number.isInteger,
    dropLowest: Number.isInteger,
  } satisfies Record<keyof GroupRules, (rule: unknown) => boolean>),
);

function isGroupRules(json: unknown): json is GroupRules {
  return (
    isObject(json) && Object.entries(json).every(([name, rule]) => RULE_GUARDS.get(name)?.(rule))
  );
}

function decodeGroup(json: unknown): PoolGroup | null {
  if (!isObject(json)) return null;
  const { dieId, sides, count, isFudge, sign, rules = {} } = json;
  if (!isId(dieId) || typeof sides !== 'number' || typeof count !== 'number') return null;
  if (!isOneOf(sign, [undefined, -1]) || !isGroupRules(rules)) return null;
  return { ...createGroup({ sides, isFudge: isFudge === true }, count, dieId), sign, rules };
}

export function decodePool(json: unknown): Pool | null {
  if (!isObject(json)) return null;
  const { modifier, d20Mode, repeatCount = 1 } = json;
  const groups = decodeEveryItem(json.groups, decodeGroup);
  if (!groups || !isD20Mode(d20Mode)) return null;
  if (typeof modifier !== 'number' || typeof repeatCount !== 'number') return null;
  const pool = normalizePool({ groups, modifier, d20Mode, repeatCount });
  return findPoolFault(pool) ? null : pool;
}

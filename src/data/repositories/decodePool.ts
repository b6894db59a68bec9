import {
  createGroup,
  findPoolError,
  getPoolExpression,
  isIntegerInRange,
  listGroupIndices,
  MAX_FORMULA_LENGTH,
  NO_SELECTION,
  normalizeLabel,
  normalizePool,
  type D20Mode,
  type Expression,
  type GroupRules,
  type Pool,
  type PoolGroup,
  type PoolTarget,
  type SumTerm,
} from '@/core';
import { decodeEveryItem, isId, isObject, isOneOf } from '@/core/guards';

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
  if (!isId(dieId) || typeof sides !== 'number' || !isIntegerInRange(count, 1, Infinity))
    return null;
  if (!isOneOf(sign, [undefined, -1]) || !isGroupRules(rules)) return null;
  return { ...createGroup({ sides, isFudge: isFudge === true }, count, dieId), sign, rules };
}

/** Each level of a valid tree adds at least two characters to its formula. */
const MAX_TREE_DEPTH = MAX_FORMULA_LENGTH / 2;

function decodeTerm(json: unknown, depth: number): SumTerm | null {
  if (!isObject(json) || !isOneOf(json.sign, [1, -1])) return null;
  const operand = decodeExpression(json.operand, depth);
  return operand && { sign: json.sign, operand };
}

function decodeExpression(json: unknown, depth = 0): Expression | null {
  if (!isObject(json) || depth > MAX_TREE_DEPTH) return null;
  const { kind, groupIndex, value, operator, factor, label, selection } = json;
  const operand = decodeExpression(json.operand, depth + 1);
  switch (kind) {
    case 'group':
      return typeof groupIndex === 'number' ? { kind, groupIndex } : null;
    case 'constant':
      return typeof value === 'number' ? { kind, value } : null;
    case 'sum': {
      const terms = decodeEveryItem(json.terms, (term) => decodeTerm(term, depth + 1));
      return terms && { kind, terms };
    }
    case 'scale':
      return operand && isOneOf(operator, ['*', '/']) && typeof factor === 'number'
        ? { kind, operand, operator, factor }
        : null;
    case 'label':
      return operand && typeof label === 'string'
        ? { kind, operand, label: normalizeLabel(label) }
        : null;
    case 'diceSet':
    case 'totalSet': {
      const members = decodeEveryItem(json.members, (item) => decodeExpression(item, depth + 1));
      if (!members || !isGroupRules(selection)) return null;
      return Object.keys(selection).every((name) => name in NO_SELECTION)
        ? { kind, members, selection }
        : null;
    }
    default:
      return null;
  }
}

function decodeTarget(json: unknown): PoolTarget | null {
  if (!isObject(json) || !isOneOf(json.comparison, ['>=', '<='])) return null;
  const expression = decodeExpression(json.expression);
  return expression && { comparison: json.comparison, expression };
}

/** True when the leaves of the trees are the groups of `pool`, each once and in order. */
function hasConsistentLeaves(pool: Pool): boolean {
  const trees = [getPoolExpression(pool), ...(pool.target ? [pool.target.expression] : [])];
  const groupIndices = trees.flatMap(listGroupIndices);
  return (
    groupIndices.length === pool.groups.length &&
    groupIndices.every((groupIndex, index) => groupIndex === index)
  );
}

export function decodePool(json: unknown): Pool | null {
  if (!isObject(json)) return null;
  const { modifier, d20Mode, repeatCount = 1 } = json;
  const groups = decodeEveryItem(json.groups, decodeGroup);
  const expression = json.expression === undefined ? undefined : decodeExpression(json.expression);
  const target = json.target === undefined ? undefined : decodeTarget(json.target);
  if (!groups || !isD20Mode(d20Mode) || expression === null || target === null) return null;
  if (typeof modifier !== 'number' || typeof repeatCount !== 'number') return null;
  const storedPool = { groups, modifier, d20Mode, repeatCount, expression, target };
  if (!hasConsistentLeaves(storedPool)) return null;
  const pool = normalizePool(storedPool);
  return findPoolError(pool) ? null : pool;
}

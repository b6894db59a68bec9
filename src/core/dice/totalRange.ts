import { applyScaling, compilePool, listGroupIndices } from './expression';
import {
  applyMinimum,
  getDropCounts,
  getExplosionLimit,
  getFaceValue,
  meetsCondition,
  NO_RULES,
  scoreValue,
  triggersExplosion,
} from './rules';
import { sumKeptValues } from './selection';
import type { Expression, GroupRules, Pool, PoolGroup, Selection } from './types';

/** Both bounds are inclusive. */
export interface ValueRange {
  min: number;
  max: number;
}

/** Returns the range of one die's value, and the highest number of dice after explosions. */
function computeDieRange(group: PoolGroup): ValueRange & { maxCount: number } {
  const { count, sides, rules = NO_RULES } = group;
  let minFace = 1;
  let maxFace = sides;
  if (rules.reroll?.mode === 'repeat') {
    while (meetsCondition(minFace, rules.reroll.condition)) minFace++;
    while (meetsCondition(maxFace, rules.reroll.condition)) maxFace--;
  }
  const min = applyMinimum(getFaceValue(minFace, group), rules);
  const max = applyMinimum(getFaceValue(maxFace, group), rules);
  const drawCount = triggersExplosion(max, rules) ? getExplosionLimit(rules) + 1 : 1;
  return rules.explode?.mode === 'compound'
    ? { min, max: max * drawCount, maxCount: count }
    : { min, max, maxCount: count * drawCount };
}

/** A score changes only next to the number of a condition, so those values cover every score. */
function computeScoreRange({ min, max }: ValueRange, rules: GroupRules): ValueRange {
  const scores = [rules.success, rules.doubleSuccess, rules.failure]
    .flatMap((rule) => (rule ? [min, max, rule.value - 1, rule.value, rule.value + 1] : []))
    .filter((value) => value >= min && value <= max)
    .map((value) => scoreValue(value, rules));
  return { min: Math.min(...scores), max: Math.max(...scores) };
}

function countKeptDice(dieCount: number, selection: Selection): number {
  const { lowest, highest } = getDropCounts(dieCount, selection);
  return dieCount - lowest - highest;
}

function computeGroupRange(group: PoolGroup): ValueRange {
  const { count, rules = NO_RULES } = group;
  const die = computeDieRange(group);
  const { min, max } = rules.success ? computeScoreRange(die, rules) : die;
  const minCount = countKeptDice(count, rules);
  const maxCount = countKeptDice(die.maxCount, rules);
  return { min: min * (min < 0 ? maxCount : minCount), max: max * (max < 0 ? minCount : maxCount) };
}

function sumKeptRanges(ranges: readonly ValueRange[], selection: Selection): ValueRange {
  const minValues = ranges.map(({ min }) => min);
  const maxValues = ranges.map(({ max }) => max);
  return { min: sumKeptValues(minValues, selection), max: sumKeptValues(maxValues, selection) };
}

/** An extra die can displace a kept die in either direction, so both extremes are bounds. */
function computeDiceSetRange(groups: readonly PoolGroup[], selection: Selection): ValueRange {
  const startingDice: ValueRange[] = [];
  const extraDice: ValueRange[] = [];
  for (const group of groups) {
    const die = computeDieRange(group);
    // Under a drop rule, 0 also stands for an extra die that was not rolled.
    const extraDie = selection.keepLowest ? die : { min: 0, max: die.max };
    for (let index = 0; index < group.count; index++) startingDice.push(die);
    for (let index = group.count; index < die.maxCount; index++) extraDice.push(extraDie);
  }
  const range = sumKeptRanges(startingDice, selection);
  if (extraDice.length === 0) return range;
  const { min, max } = sumKeptRanges([...startingDice, ...extraDice], selection);
  return { min: Math.min(min, range.min), max: Math.max(max, range.max) };
}

function computeNodeRange(
  node: Expression,
  groups: readonly PoolGroup[],
  computeChildRange: (child: Expression) => ValueRange,
): ValueRange {
  switch (node.kind) {
    case 'group':
      return computeGroupRange(groups[node.groupIndex]);
    case 'constant':
      return { min: node.value, max: node.value };
    case 'sum': {
      const range = { min: 0, max: 0 };
      for (const { sign, operand } of node.terms) {
        const { min, max } = computeChildRange(operand);
        range.min += sign > 0 ? min : -max;
        range.max += sign > 0 ? max : -min;
      }
      return range;
    }
    case 'scale': {
      const { min, max } = computeChildRange(node.operand);
      return { min: applyScaling(min, node), max: applyScaling(max, node) };
    }
    case 'label':
      return computeChildRange(node.operand);
    case 'totalSet':
      return sumKeptRanges(node.members.map(computeChildRange), node.selection);
    case 'diceSet':
      return computeDiceSetRange(
        listGroupIndices(node).map((groupIndex) => groups[groupIndex]),
        node.selection,
      );
  }
}

/** Calls `visitRange` with the range of each node, children first. */
export function computeExpressionRange(
  expression: Expression,
  groups: readonly PoolGroup[],
  visitRange?: (range: ValueRange, node: Expression) => void,
): ValueRange {
  const computeRange = (node: Expression): ValueRange => {
    const range = computeNodeRange(node, groups, computeRange);
    visitRange?.(range, node);
    return range;
  };
  return computeRange(expression);
}

/**
 * Returns the lowest and highest total of a valid pool. With exploding or rerolled dice in a set
 * or a success count, the range contains every total but may be wider.
 */
export function computeTotalBounds(pool: Pool): ValueRange {
  const { groups, total } = compilePool(pool);
  return computeExpressionRange(total, groups);
}

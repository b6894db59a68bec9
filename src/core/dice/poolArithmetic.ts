/** Pools derived by adding and multiplying. A result may exceed a limit: see `findPoolError`. */
import { createD20Variation, expandD20Mode } from './d20Modes';
import {
  containsNode,
  createConstant,
  getLeafGroupIndex,
  getPoolExpression,
  listGroupIndices,
  listPoolTerms,
  mapExpression,
} from './expression';
import { isSameLabel, listGroupInfo } from './groupInfo';
import { normalizePool } from './normalizePool';
import { isSameDieKind, listTotalGroups } from './pool';
import { hasSelectionRule } from './rules';
import { fitSelection } from './selection';
import type { Expression, Pool, PoolGroup, Scaling, Selection, SumTerm } from './types';

/**
 * Returns the index of the group with rules in `pool` that the dice of `term` join, or -1.
 * Subtracted dice leave only a group that counts successes or selects dice.
 */
function findJoinedGroupIndex(pool: Pool, term: SumTerm, termGroups: readonly PoolGroup[]): number {
  const termGroupIndex = getLeafGroupIndex(term.operand);
  if (termGroupIndex < 0 || termGroups[termGroupIndex].rules) return -1;
  const label = term.operand.kind === 'label' ? term.operand.label : null;
  const infos = listGroupInfo(pool);
  return listTotalGroups(pool).findIndex(({ sign, rules, ...kind }, index) => {
    if (
      sign ||
      !isSameDieKind(kind, termGroups[termGroupIndex]) ||
      !isSameLabel(infos[index].label, label)
    )
      return false;
    if (rules && (term.sign > 0 || rules.success || hasSelectionRule(rules))) return true;
    return containsNode(
      getPoolExpression(pool),
      (node) => node.kind === 'diceSet' && listGroupIndices(node).includes(index),
    );
  });
}

/**
 * Adds the total of `addend`, a result of `parseTerms`, and keeps the target and any advantage.
 * Dice without rules join a group with rules that has the same die and label, which keeps at least
 * one die.
 */
export function appendTerms(pool: Pool, addend: Pool): Pool {
  const basePool = expandD20Mode(pool);
  const groups = [...basePool.groups, ...addend.groups];
  const terms = listPoolTerms(basePool);
  for (const term of listPoolTerms(addend)) {
    const groupIndex = findJoinedGroupIndex(pool, term, addend.groups);
    if (groupIndex < 0) {
      const operand = mapExpression(term.operand, (node) =>
        node.kind === 'group'
          ? { ...node, groupIndex: node.groupIndex + pool.groups.length }
          : node,
      );
      terms.push({ ...term, operand });
    } else {
      const { rules = {}, ...group } = groups[groupIndex];
      const count = Math.max(
        1,
        group.count + term.sign * addend.groups[getLeafGroupIndex(term.operand)].count,
      );
      groups[groupIndex] = { ...group, count, rules: { ...rules, ...fitSelection(rules, count) } };
    }
  }
  const sum = normalizePool({
    ...basePool,
    groups,
    modifier: 0,
    expression: { kind: 'sum', terms },
  });
  return (pool.d20Mode === 'normal' ? null : createD20Variation(sum, pool.d20Mode)) ?? sum;
}

/** Multiplies or divides the whole total, the modifier included. */
export function scalePoolTotal(pool: Pool, scaling: Scaling): Pool {
  const operand: Expression = { kind: 'sum', terms: listPoolTerms(pool) };
  return normalizePool({
    ...pool,
    modifier: 0,
    expression: { kind: 'scale', operand, ...scaling },
  });
}

function doubleSelection(selection: Selection): Selection {
  const doubleAmount = (amount?: number) => amount && amount * 2;
  return {
    keepHighest: doubleAmount(selection.keepHighest),
    keepLowest: doubleAmount(selection.keepLowest),
    dropHighest: doubleAmount(selection.dropHighest),
    dropLowest: doubleAmount(selection.dropLowest),
  };
}

/** Doubles the rolled dice and the counted dice of the total. Constants and the target stay. */
export function doublePoolDice(pool: Pool): Pool {
  const totalGroupCount = listTotalGroups(pool).length;
  const basePool = expandD20Mode(pool);
  const groups = basePool.groups.map((group, index) => {
    if (index >= totalGroupCount) return group;
    const rules = group.rules && { ...group.rules, ...doubleSelection(group.rules) };
    return { ...group, count: group.count * 2, rules };
  });
  const expression = mapExpression(getPoolExpression(pool), (node) =>
    node.kind === 'diceSet' ? { ...node, selection: doubleSelection(node.selection) } : node,
  );
  return normalizePool({ ...basePool, groups, expression });
}

/**
 * Returns one pool whose total is distributed as the sum of `count` rolls of `pool`: `1d6 + 2` and 7
 * give `7d6 + 14`. Returns null when a selection, division, target or repeat count prevents that.
 */
export function multiplyPool(pool: Pool, count: number): Pool | null {
  if (count === 1) return pool;
  const expression = getPoolExpression(pool);
  const isNonlinear =
    pool.d20Mode !== 'normal' ||
    pool.groups.some(({ rules }) => rules && hasSelectionRule(rules)) ||
    containsNode(
      expression,
      (node) => 'selection' in node || (node.kind === 'scale' && node.operator === '/'),
    );
  if (isNonlinear || pool.target || pool.repeatCount) return null;
  return normalizePool({
    ...pool,
    groups: pool.groups.map((group) => ({ ...group, count: group.count * count })),
    modifier: pool.modifier * count,
    expression: mapExpression(expression, (node) =>
      node.kind === 'constant' ? createConstant(node.value * count) : node,
    ),
  });
}

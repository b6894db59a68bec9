/** Immutable edits of a pool's groups. A result may exceed a limit: see `findPoolError`. */
import { getPoolExpression } from './expression';
import { mapUnscaledExpression } from './expressionEdits';
import { listGroupInfo } from './groupInfo';
import { normalizeGroup, normalizePool } from './normalizePool';
import { createGroup, isSameDieKind, listTotalGroups } from './pool';
import { findPoolError } from './poolValidation';
import { fitSelection } from './selection';
import type { DieKind, Expression, Pool, PoolGroup } from './types';

/** Returns the index of the added group of `kind`, preferring one without a label or rules, or -1. */
function findMatchingGroupIndex(pool: Pool, kind: DieKind): number {
  const infos = listGroupInfo(pool);
  const ranks = listTotalGroups(pool).map((group, index) =>
    group.sign || !isSameDieKind(group, kind)
      ? Infinity
      : (infos[index].label ? 2 : 0) + (group.rules ? 1 : 0),
  );
  const bestRank = Math.min(...ranks);
  return bestRank === Infinity ? -1 : ranks.indexOf(bestRank);
}

/**
 * Adds one die to the matching group, with its rules. Otherwise starts a group, inside the
 * multiplier and the keep rule of the whole pool.
 */
export function addDie(pool: Pool, kind: DieKind, dieId?: string): Pool {
  const groupIndex = findMatchingGroupIndex(pool, kind);
  if (groupIndex >= 0) return setGroupCount(pool, groupIndex, pool.groups[groupIndex].count + 1);

  const leaf: Expression = { kind: 'group', groupIndex: pool.groups.length };
  const expression = mapUnscaledExpression(getPoolExpression(pool), (node) =>
    node.kind === 'diceSet'
      ? { ...node, members: [...node.members, leaf] }
      : { kind: 'sum', terms: [node, leaf].map((operand) => ({ sign: 1, operand })) },
  );
  return normalizePool({
    ...pool,
    groups: [...pool.groups, createGroup(kind, 1, dieId)],
    expression,
  });
}

/** Also removes each part of the expression that has no dice left. A valid pool stays valid. */
export function removeGroups(
  pool: Pool,
  predicate: (group: PoolGroup, groupIndex: number) => boolean,
): Pool {
  const groups = pool.groups.map((group, index) =>
    predicate(group, index) ? { ...group, count: 0 } : group,
  );
  const remainder = normalizePool({ ...pool, groups });
  if (!findPoolError(remainder)) return remainder;
  // The removed dice offset other terms, or kept constants apart, that now exceed a limit.
  return normalizePool({
    ...pool,
    groups: listTotalGroups(remainder),
    expression: undefined,
    target: undefined,
  });
}

export function removeGroup(pool: Pool, groupIndex: number): Pool {
  return removeGroups(pool, (_, index) => index === groupIndex);
}

/** Sets a positive `count` and adjusts the rules that depend on it. */
export function resizeGroup(group: PoolGroup, count: number): PoolGroup {
  const rules = group.rules && { ...group.rules, ...fitSelection(group.rules, count) };
  return normalizeGroup({ ...group, count, rules });
}

/** A `count` below 1 removes the group. */
export function setGroupCount(pool: Pool, groupIndex: number, count: number): Pool {
  if (count < 1) return removeGroup(pool, groupIndex);
  const groups = pool.groups.map((group, index) =>
    index === groupIndex ? resizeGroup(group, count) : group,
  );
  return normalizePool({ ...pool, groups });
}

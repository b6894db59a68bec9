/** Immutable edits of a pool's trees. A result may exceed a limit: see `findPoolError`. */
import {
  createConstant,
  getPoolExpression,
  joinTerms,
  listGroupIndices,
  listTerms,
  mapExpression,
} from './expression';
import { isDiceSetMember } from './expressionValidation';
import { listGroupInfo } from './groupInfo';
import { normalizePool } from './normalizePool';
import { scalePoolTotal } from './poolArithmetic';
import type { Expression, Pool, PoolGroup, Scaling, Selection, TargetComparison } from './types';

export interface ConstantTarget {
  value: number;
  comparison: TargetComparison;
}

/** Returns null for a pool without a target, and for a rolled target. */
export function getPoolTarget({ target }: Pool): ConstantTarget | null {
  if (target?.expression.kind !== 'constant') return null;
  return { value: target.expression.value, comparison: target.comparison };
}

/** Replaces any target, with its dice. A null `target` removes it. */
export function setPoolTarget(pool: Pool, target: ConstantTarget | null): Pool {
  return normalizePool({
    ...pool,
    expression: getPoolExpression(pool),
    target: target
      ? { comparison: target.comparison, expression: createConstant(target.value) }
      : undefined,
  });
}

/**
 * Replaces a group, its sign included, and sets or removes its `label`. A label around a larger term
 * changes as a whole.
 */
export function editGroup(
  pool: Pool,
  groupIndex: number,
  replacement: PoolGroup,
  label: string | null,
): Pool {
  const labelledKind = listGroupInfo(pool)[groupIndex].label === null ? 'group' : 'label';
  const flipsSign = replacement.sign !== pool.groups[groupIndex].sign;
  const mapNode = (node: Expression): Expression => {
    if (!listGroupIndices(node).includes(groupIndex)) return node;
    let operand = node.kind === 'label' ? node.operand : node;
    if (node.kind === 'group' && flipsSign)
      operand = { kind: 'sum', terms: [{ sign: -1, operand }] };
    return node.kind === labelledKind && label !== null
      ? { kind: 'label', label, operand }
      : operand;
  };
  return normalizePool({
    ...pool,
    groups: pool.groups.map((group, index) => (index === groupIndex ? replacement : group)),
    expression: mapExpression(getPoolExpression(pool), mapNode),
    target: pool.target && {
      ...pool.target,
      expression: mapExpression(pool.target.expression, mapNode),
    },
  });
}

/** Returns the last multiplication or division that applies to all dice of the total. */
export function getPoolScaling({ expression }: Pool): Scaling | null {
  return expression?.kind === 'scale'
    ? { operator: expression.operator, factor: expression.factor }
    : null;
}

/** Replaces or removes the result of `getPoolScaling`. A first scaling includes the modifier. */
export function setPoolScaling(pool: Pool, scaling: Scaling | null): Pool {
  const { expression } = pool;
  if (expression?.kind !== 'scale') return scaling ? scalePoolTotal(pool, scaling) : pool;
  return normalizePool({
    ...pool,
    expression: scaling ? { ...expression, ...scaling } : expression.operand,
  });
}

function getUnscaledExpression(node: Expression): Expression {
  return node.kind === 'scale' ? getUnscaledExpression(node.operand) : node;
}

/** Replaces the part of `node` inside its outer scalings and without the constant there. */
export function mapUnscaledExpression(
  node: Expression,
  mapNode: (node: Expression) => Expression,
): Expression {
  if (node.kind === 'scale')
    return { ...node, operand: mapUnscaledExpression(node.operand, mapNode) };
  const constantTerms = listTerms(node).filter((term) => term.operand.kind === 'constant');
  return {
    kind: 'sum',
    terms: [{ sign: 1, operand: mapNode(omitConstant(node)) }, ...constantTerms],
  };
}

function omitConstant(node: Expression): Expression {
  return joinTerms(listTerms(node).filter((term) => term.operand.kind !== 'constant'));
}

function getDiceExpression(pool: Pool): Expression {
  return omitConstant(getUnscaledExpression(getPoolExpression(pool)));
}

/** Returns the keep or drop rule that applies across all dice of the total. */
export function getPoolSelection(pool: Pool): Selection | null {
  const node = getDiceExpression(pool);
  return node.kind === 'diceSet' ? node.selection : null;
}

/** True when the dice of the total form a `diceSet`, or are a sum that can become one. */
export function supportsPoolSelection(pool: Pool): boolean {
  const node = getDiceExpression(pool);
  return (
    node.kind === 'diceSet' ||
    listTerms(node).every(({ sign, operand }) => sign > 0 && isDiceSetMember(operand, pool.groups))
  );
}

/** A null `selection` adds all dice up. Any other requires `supportsPoolSelection(pool)`. */
export function setPoolSelection(pool: Pool, selection: Selection | null): Pool {
  if (!selection && !getPoolSelection(pool)) return pool;
  const expression = mapUnscaledExpression(getPoolExpression(pool), (node) => ({
    kind: 'diceSet',
    members: node.kind === 'diceSet' ? node.members : listTerms(node).map((term) => term.operand),
    selection: selection ?? {},
  }));
  return normalizePool({ ...pool, expression });
}

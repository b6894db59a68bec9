/** The expression tree of a pool: construction, traversal and arithmetic. */
import { applyD20Mode } from './rules';
import type {
  CompiledPool,
  Expression,
  Pool,
  PoolGroup,
  Scaling,
  SumTerm,
  TargetComparison,
} from './types';

export function createConstant(value: number): Expression {
  return { kind: 'constant', value };
}

/** The term's constant is the magnitude of `value`. */
export function createConstantTerm(value: number): SumTerm {
  const sign = value < 0 ? -1 : 1;
  const operand: Expression = { kind: 'constant', value: sign * value };
  return { sign, operand };
}

/** Returns the terms of a sum. Any other `expression` is one added term. */
export function listTerms(expression: Expression): readonly SumTerm[] {
  return expression.kind === 'sum' ? expression.terms : [{ sign: 1, operand: expression }];
}

/** The inverse of `listTerms`. */
export function joinTerms(terms: readonly SumTerm[]): Expression {
  return terms.length === 1 && terms[0].sign > 0 ? terms[0].operand : { kind: 'sum', terms };
}

function createGroupTerm({ sign }: PoolGroup, groupIndex: number): SumTerm {
  return { sign: sign ?? 1, operand: { kind: 'group', groupIndex } };
}

/** Returns the total of `pool` without its modifier, also when `pool.expression` is absent. */
export function getPoolExpression({ expression, groups }: Pool): Expression {
  return expression ?? { kind: 'sum', terms: groups.map(createGroupTerm) };
}

/** Returns the top-level terms of the total of `pool`, with a nonzero modifier last. */
export function listPoolTerms({ groups, modifier, expression }: Pool): SumTerm[] {
  const terms = expression ? listTerms(expression).slice() : groups.map(createGroupTerm);
  if (modifier !== 0) terms.push(createConstantTerm(modifier));
  return terms;
}

/** Returns the index of the group that `node` is or labels directly, or -1. */
export function getLeafGroupIndex(node: Expression): number {
  const leaf = node.kind === 'label' ? node.operand : node;
  return leaf.kind === 'group' ? leaf.groupIndex : -1;
}

/** Expresses the signs, modifier and D20 mode of `pool` as trees over unsigned groups. */
export function compilePool(pool: Pool): CompiledPool {
  const groups = pool.groups.slice();
  for (let index = 0; index < groups.length; index++) {
    if (groups[index].sign) groups[index] = { ...groups[index], sign: undefined };
    else if (index === 0 && pool.d20Mode !== 'normal')
      groups[0] = applyD20Mode(groups[0], pool.d20Mode);
  }
  return { groups, total: { kind: 'sum', terms: listPoolTerms(pool) }, target: pool.target };
}

export function listChildren(expression: Expression): readonly Expression[] {
  switch (expression.kind) {
    case 'group':
    case 'constant':
      return [];
    case 'sum':
      return expression.terms.map((term) => term.operand);
    case 'scale':
    case 'label':
      return [expression.operand];
    default:
      return expression.members;
  }
}

/** Rebuilds `expression` from the leaves up, passing each rebuilt node through `mapNode`. */
export function mapExpression(
  expression: Expression,
  mapNode: (node: Expression) => Expression,
): Expression {
  const mapChild = (child: Expression) => mapExpression(child, mapNode);
  switch (expression.kind) {
    case 'group':
    case 'constant':
      return mapNode(expression);
    case 'sum': {
      const terms = expression.terms.map(({ sign, operand }) => ({
        sign,
        operand: mapChild(operand),
      }));
      return mapNode({ ...expression, terms });
    }
    case 'scale':
    case 'label':
      return mapNode({ ...expression, operand: mapChild(expression.operand) });
    default:
      return mapNode({ ...expression, members: expression.members.map(mapChild) });
  }
}

/** True when `expression` or one of its descendants satisfies `predicate`. */
export function containsNode(
  expression: Expression,
  predicate: (node: Expression) => boolean,
): boolean {
  if (predicate(expression)) return true;
  return (
    expression.kind !== 'group' &&
    listChildren(expression).some((child) => containsNode(child, predicate))
  );
}

function collectGroupIndices(expression: Expression, groupIndices: number[]): number[] {
  if (expression.kind === 'group') {
    groupIndices.push(expression.groupIndex);
  } else if (expression.kind !== 'constant') {
    const children = listChildren(expression);
    for (let index = 0; index < children.length; index++)
      collectGroupIndices(children[index], groupIndices);
  }
  return groupIndices;
}

/** Returns the indices of the groups in `expression`, from left to right. */
export function listGroupIndices(expression: Expression): number[] {
  return collectGroupIndices(expression, []);
}

export function applyScaling(value: number, { operator, factor }: Scaling): number {
  return operator === '*' ? value * factor : Math.floor(value / factor);
}

/** The roll meets its target when the result is 0 or more. */
export function computeMargin(
  total: number,
  targetTotal: number,
  comparison: TargetComparison,
): number {
  return comparison === '>=' ? total - targetTotal : targetTotal - total;
}

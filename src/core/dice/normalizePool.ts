import {
  createConstant,
  getLeafGroupIndex,
  joinTerms,
  listGroupIndices,
  listPoolTerms,
  listTerms,
} from './expression';
import {
  buildLabel,
  buildScale,
  buildSum,
  buildTotalSet,
  type GroupList,
} from './expressionBuilders';
import { supportsD20Mode } from './pool';
import { hasSelectionRule } from './rules';
import { fitSelection } from './selection';
import type { Expression, Pool, PoolGroup, PoolTarget, SetExpression, SumTerm } from './types';

function omitUndefined<Fields extends object>(fields: Fields): Partial<Fields> {
  const definedFields: Partial<Fields> = {};
  for (const name in fields) if (fields[name] !== undefined) definedFields[name] = fields[name];
  return definedFields;
}

/** Removes the unset fields of `group`. */
export function normalizeGroup({ sign, rules = {}, ...group }: PoolGroup): PoolGroup {
  const definedRules = omitUndefined(rules);
  return {
    ...group,
    ...(sign && { sign }),
    ...(Object.keys(definedRules).length > 0 && { rules: definedRules }),
  };
}

/** Appends the groups of `node` to `output` with their signs, and points its leaves there. */
function collectGroups(
  node: Expression,
  sign: number,
  input: readonly PoolGroup[],
  output: PoolGroup[],
): Expression {
  switch (node.kind) {
    case 'group': {
      const group = input[node.groupIndex];
      const groupIndex = output.push(sign < 0 ? { ...group, sign: -1 } : group) - 1;
      return groupIndex === node.groupIndex ? node : { kind: 'group', groupIndex };
    }
    case 'constant':
      return node;
    case 'sum': {
      const terms = node.terms.map((term) => ({
        sign: term.sign,
        operand: collectGroups(term.operand, sign * term.sign, input, output),
      }));
      return { kind: 'sum', terms };
    }
    case 'scale': {
      const operand = collectGroups(node.operand, sign, input, output);
      return { kind: 'scale', operand, operator: node.operator, factor: node.factor };
    }
    case 'label':
      return {
        kind: 'label',
        label: node.label,
        operand: collectGroups(node.operand, sign, input, output),
      };
    default: {
      const members = node.members.map((member) => collectGroups(member, sign, input, output));
      return { kind: node.kind, members, selection: node.selection };
    }
  }
}

/** Creates a pool from canonical trees whose leaves index `list`. */
export function assemblePool(
  list: GroupList,
  total: Expression | null,
  target: PoolTarget | null,
): Pool {
  const groups = list.isDirty ? [] : list.groups;
  if (list.isDirty) {
    total &&= collectGroups(total, 1, list.groups, groups);
    target &&= { ...target, expression: collectGroups(target.expression, 1, list.groups, groups) };
  }
  const pool: Pool = { groups, modifier: 0, d20Mode: 'normal' };
  if (target) pool.target = target;

  let expression = total ?? createConstant(0);
  let isPlainSum = false;
  if (expression.kind === 'group') {
    isPlainSum = groups.length === 1;
  } else if (expression.kind === 'sum') {
    const { terms } = expression;
    const { sign, operand } = terms[terms.length - 1];
    const termCount = operand.kind === 'constant' ? terms.length - 1 : terms.length;
    isPlainSum = termCount === groups.length;
    for (let index = 0; isPlainSum && index < termCount; index++)
      isPlainSum = terms[index].operand.kind === 'group';
    if (operand.kind === 'constant') {
      pool.modifier = sign * operand.value;
      if (!isPlainSum) expression = joinTerms(terms.slice(0, -1));
    }
  } else if (expression.kind === 'constant') {
    pool.modifier += expression.value;
    expression = { kind: 'sum', terms: [] };
    isPlainSum = groups.length === 0;
  }
  if (!isPlainSum) pool.expression = expression;
  return pool;
}

function rebuildSum(terms: readonly SumTerm[], list: GroupList): Expression | null {
  const rebuiltTerms = terms.flatMap((term) => {
    const operand = rebuildNode(term.operand, list);
    return operand ? { ...term, operand } : [];
  });
  return buildSum(rebuiltTerms, list);
}

/** Fits the selection to the remaining members. Without a selection they are added up. */
function rebuildSet(set: SetExpression, list: GroupList): Expression | null {
  const members = set.members.flatMap((member) => rebuildNode(member, list) ?? []);
  const itemCount =
    set.kind === 'totalSet'
      ? members.length
      : members
          .flatMap(listGroupIndices)
          .reduce((count, index) => count + list.groups[index].count, 0);
  const selection = omitUndefined(fitSelection(set.selection, itemCount));
  if (set.kind === 'totalSet' && hasSelectionRule(selection))
    return buildTotalSet(members, selection);

  const sum = buildSum(
    members.map((operand) => ({ sign: 1, operand })),
    list,
  );
  if (!sum || !hasSelectionRule(selection)) return sum;
  const areGroups = members.every((member) => getLeafGroupIndex(member) >= 0);
  return {
    kind: 'diceSet',
    members: areGroups ? listTerms(sum).map((term) => term.operand) : members,
    selection,
  };
}

/** A part whose groups all have a count of 0 is omitted, with its constants. */
function rebuildNode(node: Expression, list: GroupList): Expression | null {
  const groupIndices = listGroupIndices(node);
  if (groupIndices.length > 0 && groupIndices.every((index) => list.groups[index].count === 0))
    return null;
  switch (node.kind) {
    case 'group':
    case 'constant':
      return node;
    case 'sum':
      return rebuildSum(node.terms, list);
    case 'scale':
      return buildScale(rebuildNode(node.operand, list), node);
    case 'label':
      return buildLabel(rebuildNode(node.operand, list), node.label);
    default:
      return rebuildSet(node, list);
  }
}

/**
 * Returns the canonical form of `pool`: without unset fields and groups of 0 dice, with equal groups
 * merged, and in the normal D20 mode if the mode no longer applies.
 */
export function normalizePool(pool: Pool): Pool {
  const { modifier, d20Mode, repeatCount = 1 } = pool;
  const groups = pool.groups.map((group) => normalizeGroup({ ...group, sign: undefined }));
  const list: GroupList = { groups, isDirty: true };
  const total = rebuildSum(listPoolTerms(pool), list);
  const expression = pool.target && rebuildNode(pool.target.expression, list);
  const target = pool.target && expression ? { ...pool.target, expression } : null;

  const hasDice = total !== null && listGroupIndices(total).length > 0;
  const normalized = hasDice
    ? assemblePool(list, total, target)
    : assemblePool(list, createConstant(modifier), expression?.kind === 'constant' ? target : null);
  if (supportsD20Mode(normalized)) normalized.d20Mode = d20Mode;
  if (repeatCount !== 1 && hasDice) normalized.repeatCount = repeatCount;
  return normalized;
}

import {
  createConstant,
  getLeafGroupIndex,
  listGroupIndices,
  listPoolTerms,
  listTerms,
} from './expression';
import { buildLabel, buildScale, buildTotalSet, SumBuilder } from './expressionBuilders';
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

/** Creates a pool from canonical trees whose leaves index the unsigned `sourceGroups`. */
export function assemblePool(
  sourceGroups: readonly PoolGroup[],
  total: Expression | null,
  target: PoolTarget | null,
): Pool {
  const groups: PoolGroup[] = [];
  const pool: Pool = { groups, modifier: 0, d20Mode: 'normal' };
  const sourceTerms = total ? listTerms(total) : [];
  const terms: SumTerm[] = [];
  let plainTermCount = 0;
  for (let index = 0; index < sourceTerms.length; index++) {
    const { sign, operand } = sourceTerms[index];
    if (operand.kind === 'constant') pool.modifier += sign * operand.value;
    else terms.push({ sign, operand: collectGroups(operand, sign, sourceGroups, groups) });
    if (operand.kind === 'group') plainTermCount++;
  }
  if (target) {
    const expression = collectGroups(target.expression, 1, sourceGroups, groups);
    pool.target = { comparison: target.comparison, expression };
  }
  if (plainTermCount < terms.length || plainTermCount < groups.length) {
    pool.expression =
      terms.length === 1 && terms[0].sign > 0 ? terms[0].operand : { kind: 'sum', terms };
  }
  return pool;
}

function rebuildSum(terms: readonly SumTerm[], groups: PoolGroup[]): Expression | null {
  const sum = new SumBuilder(groups);
  for (const { sign, operand } of terms) sum.addTerm(sign, rebuildNode(operand, groups));
  return sum.buildSum();
}

/** Fits the selection to the remaining members. Without a selection they are added up. */
function rebuildSet(set: SetExpression, groups: PoolGroup[]): Expression | null {
  const members = set.members.flatMap((member) => rebuildNode(member, groups) ?? []);
  const itemCount =
    set.kind === 'totalSet'
      ? members.length
      : members.flatMap(listGroupIndices).reduce((count, index) => count + groups[index].count, 0);
  const selection = omitUndefined(fitSelection(set.selection, itemCount));
  if (set.kind === 'totalSet' && hasSelectionRule(selection))
    return buildTotalSet(members, selection);

  const builder = new SumBuilder(groups);
  for (const member of members) builder.addTerm(1, member);
  const sum = builder.buildSum();
  if (!sum || !hasSelectionRule(selection)) return sum;
  const areGroups = members.every((member) => getLeafGroupIndex(member) >= 0);
  return {
    kind: 'diceSet',
    members: areGroups ? listTerms(sum).map((term) => term.operand) : members,
    selection,
  };
}

/** A part whose groups all have a count of 0 is omitted, with its constants. */
function rebuildNode(node: Expression, groups: PoolGroup[]): Expression | null {
  const groupIndices = listGroupIndices(node);
  if (groupIndices.length > 0 && groupIndices.every((index) => groups[index].count === 0))
    return null;
  switch (node.kind) {
    case 'group':
      return node;
    case 'constant':
      return createConstant(node.value);
    case 'sum':
      return rebuildSum(node.terms, groups);
    case 'scale':
      return buildScale(rebuildNode(node.operand, groups), node);
    case 'label':
      return buildLabel(rebuildNode(node.operand, groups), node.label);
    default:
      return rebuildSet(node, groups);
  }
}

/**
 * Returns the canonical form of `pool`: without unset fields and groups of 0 dice, with equal groups
 * merged, and in the normal D20 mode if the mode no longer applies.
 */
export function normalizePool(pool: Pool): Pool {
  const { modifier, d20Mode, repeatCount = 1 } = pool;
  const groups = pool.groups.map((group) => normalizeGroup({ ...group, sign: undefined }));
  const total = rebuildSum(listPoolTerms(pool), groups);
  const expression = pool.target && rebuildNode(pool.target.expression, groups);
  const target = pool.target && expression ? { ...pool.target, expression } : null;

  const hasDice = total !== null && listGroupIndices(total).length > 0;
  const normalized = hasDice
    ? assemblePool(groups, total, target)
    : assemblePool(
        groups,
        createConstant(modifier),
        expression?.kind === 'constant' ? target : null,
      );
  if (supportsD20Mode(normalized)) normalized.d20Mode = d20Mode;
  if (repeatCount !== 1 && hasDice) normalized.repeatCount = repeatCount;
  return normalized;
}

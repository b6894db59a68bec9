/**
 * Constructors that keep a tree canonical, given canonical operands. Null stands for an omitted
 * term, such as a group of no dice.
 */
import {
  applyScaling,
  createConstant,
  createConstantTerm,
  getLeafGroupIndex,
  joinTerms,
} from './expression';
import { isSameLabel } from './groupInfo';
import { isSameDieKind } from './pool';
import { sumKeptValues } from './selection';
import type { Expression, PoolGroup, Scaling, Selection, SumTerm } from './types';

/** The unsigned groups that the leaves of trees under construction index. */
export interface GroupList {
  groups: PoolGroup[];
  /** False while every group is added and has a leaf, in order: `groups` is then `Pool.groups`. */
  isDirty: boolean;
}

/** Returns NaN, which the validator refuses, for a value that may have been rounded. */
export function toExactInteger(value: number): number {
  return Number.isSafeInteger(value) ? value + 0 : NaN;
}

/**
 * Adds the dice of `term` to an equal group among the first `termCount` of `terms`. Returns false
 * when there is none.
 */
function mergeGroup(
  term: SumTerm,
  terms: readonly SumTerm[],
  termCount: number,
  groups: PoolGroup[],
): boolean {
  const node = term.operand;
  const groupIndex = getLeafGroupIndex(node);
  if (groupIndex < 0) return false;
  const group = groups[groupIndex];
  for (let termIndex = 0; termIndex < termCount; termIndex++) {
    const { sign, operand } = terms[termIndex];
    const index = getLeafGroupIndex(operand);
    if (index < 0) continue;
    const other = groups[index];
    if (other.sides !== group.sides) continue;
    const hasSameLabel =
      node.kind === 'label' && operand.kind === 'label'
        ? isSameLabel(node.label, operand.label)
        : node.kind === operand.kind;
    if (!hasSameLabel || sign !== term.sign || group.rules || other.rules) continue;
    if (!isSameDieKind(other, group)) continue;
    groups[index] = { ...other, count: other.count + group.count };
    return true;
  }
  return false;
}

function negateTerm({ sign, operand }: SumTerm): SumTerm {
  return { sign: sign < 0 ? 1 : -1, operand };
}

/**
 * Flattens nested sums, folds the constants into a last term and merges equal groups, in place in
 * `terms`. A merge replaces the earlier item of `list`, and leaves the later one without a leaf.
 */
export function buildSum(terms: SumTerm[], list: GroupList): Expression | null {
  let termCount = 0;
  let constant = 0;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index];
    const { sign, operand } = term;
    const { kind } = operand;
    if (kind === 'constant') {
      constant = toExactInteger(constant + sign * operand.value);
    } else if (kind === 'sum') {
      terms.splice(index + 1, 0, ...(sign < 0 ? operand.terms.map(negateTerm) : operand.terms));
    } else {
      const isMerged = termCount > 0 && mergeGroup(term, terms, termCount, list.groups);
      if (!isMerged) terms[termCount++] = term;
      if (isMerged || sign < 0) list.isDirty = true;
    }
  }
  if (termCount === 0) return terms.length > 0 ? createConstant(constant) : null;
  if (constant !== 0) terms[termCount++] = createConstantTerm(constant);
  return joinTerms(termCount < terms.length ? terms.slice(0, termCount) : terms);
}

/** A sign moves out of the label, and a labelled 0 is a plain 0. */
export function buildLabel(operand: Expression | null, label: string): Expression | null {
  if (!operand) return null;
  const { kind } = operand;
  if (kind === 'constant' && operand.value === 0) return operand;
  const isSigned = kind === 'constant' || (kind === 'sum' && operand.terms.length === 1);
  if (!isSigned) return { kind: 'label', label, operand };
  const term = kind === 'constant' ? createConstantTerm(operand.value) : operand.terms[0];
  return joinTerms([{ ...term, operand: { kind: 'label', label, operand: term.operand } }]);
}

export function buildScale(operand: Expression | null, scaling: Scaling): Expression | null {
  if (!operand || scaling.factor === 1) return operand;
  if (operand.kind === 'constant')
    return createConstant(toExactInteger(applyScaling(operand.value, scaling)));
  return { kind: 'scale', operand, operator: scaling.operator, factor: scaling.factor };
}

/** `selection` must be valid for the number of `members`. */
export function buildTotalSet(members: readonly Expression[], selection: Selection): Expression {
  if (members.length === 1) return members[0];
  const values: number[] = [];
  for (let index = 0; index < members.length; index++) {
    const member = members[index];
    if (member.kind !== 'constant') return { kind: 'totalSet', members, selection };
    values.push(member.value);
  }
  const isExact = values.every(Number.isSafeInteger);
  return createConstant(isExact ? toExactInteger(sumKeptValues(values, selection)) : NaN);
}

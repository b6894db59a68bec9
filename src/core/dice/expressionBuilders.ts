/**
 * Constructors that keep a tree canonical, given canonical operands. Null stands for an omitted
 * term, such as a group of no dice.
 */
import { applyScaling, createConstant, createConstantTerm, getLeafGroupIndex } from './expression';
import { isSameLabel } from './groupInfo';
import { isSameDieKind } from './pool';
import { sumKeptValues } from './selection';
import type { Expression, PoolGroup, Scaling, Selection, SumTerm } from './types';

/** Returns NaN, which the validator refuses, for a value that may have been rounded. */
export function toExactInteger(value: number): number {
  return Number.isSafeInteger(value) ? value + 0 : NaN;
}

function getNodeLabel(node: Expression): string | null {
  return node.kind === 'label' ? node.label : null;
}

/** Flattens nested sums, folds the constants into a last term and merges equal groups. */
export class SumBuilder {
  private readonly terms: SumTerm[] = [];
  private constant: number | null = null;

  /** A merge replaces the earlier item of `groups`, and leaves the later one without a leaf. */
  constructor(private readonly groups: PoolGroup[]) {}

  addTerm(sign: SumTerm['sign'], operand: Expression | null): void {
    if (!operand) return;
    if (operand.kind === 'constant') {
      this.constant = toExactInteger((this.constant ?? 0) + sign * operand.value);
    } else if (operand.kind === 'sum') {
      for (const term of operand.terms) this.addTerm(term.sign === sign ? 1 : -1, term.operand);
    } else if (!this.mergeGroup(sign, operand)) {
      this.terms.push({ sign, operand });
    }
  }

  buildSum(): Expression | null {
    const { terms, constant } = this;
    if (terms.length === 0) return constant === null ? null : createConstant(constant);
    if (constant !== null && constant !== 0) terms.push(createConstantTerm(constant));
    return terms.length === 1 && terms[0].sign > 0 ? terms[0].operand : { kind: 'sum', terms };
  }

  private mergeGroup(sign: SumTerm['sign'], operand: Expression): boolean {
    const { groups, terms } = this;
    const groupIndex = terms.length > 0 ? getLeafGroupIndex(operand) : -1;
    if (groupIndex < 0 || groups[groupIndex].rules) return false;
    for (let termIndex = 0; termIndex < terms.length; termIndex++) {
      const term = terms[termIndex];
      const index = term.sign === sign ? getLeafGroupIndex(term.operand) : -1;
      if (index < 0 || groups[index].rules || !isSameDieKind(groups[index], groups[groupIndex]))
        continue;
      if (!isSameLabel(getNodeLabel(term.operand), getNodeLabel(operand))) continue;
      groups[index] = { ...groups[index], count: groups[index].count + groups[groupIndex].count };
      return true;
    }
    return false;
  }
}

/** A sign moves out of the label, and a labelled 0 is a plain 0. */
export function buildLabel(operand: Expression | null, label: string): Expression | null {
  if (!operand || (operand.kind === 'constant' && operand.value === 0)) return operand;
  let term: SumTerm = { sign: 1, operand };
  if (operand.kind === 'constant') term = createConstantTerm(operand.value);
  else if (operand.kind === 'sum' && operand.terms.length === 1) term = operand.terms[0];
  const node: Expression = { kind: 'label', label, operand: term.operand };
  return term.sign > 0 ? node : { kind: 'sum', terms: [{ sign: -1, operand: node }] };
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
  if (!members.every((member) => member.kind === 'constant'))
    return { kind: 'totalSet', members, selection };
  const values = members.map((member) => member.value);
  const isExact = values.every(Number.isSafeInteger);
  return createConstant(isExact ? toExactInteger(sumKeptValues(values, selection)) : NaN);
}

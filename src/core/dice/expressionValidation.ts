import { isIntegerInRange } from '../numbers';
import { countCharacters } from '../text';
import { containsNode, listChildren } from './expression';
import { MAX_FACTOR, MAX_TERM_LABEL_LENGTH } from './limits';
import { createPoolError, type PoolError } from './poolErrors';
import { hasSelectionRule } from './rules';
import { findSelectionError } from './ruleValidation';
import type { Expression, PoolGroup, SetExpression } from './types';

/** A letter of any script, or an emoji. */
const LABEL_LETTER = /[a-zA-Z\u00c0-\u1fff\u2600-\u27bf\u2b00-\u2dff\u3040-\ufdff\uff21-\uffdc]/;
/** Whitespace, control characters and bidirectional controls. */
const LABEL_SEPARATORS =
  /(?:[\s\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]|[^ -~\u00a0-\uffff])+/g;

/** Trims `text` and reduces each run of whitespace to one space. */
export function normalizeLabel(text: string): string {
  return text.replace(LABEL_SEPARATORS, ' ').trim();
}

/** `label` is a result of `normalizeLabel`. */
export function findLabelError(label: string): PoolError | null {
  const isTooLong =
    label.length > MAX_TERM_LABEL_LENGTH && countCharacters(label) > MAX_TERM_LABEL_LENGTH;
  if (label === '' || isTooLong) return createPoolError('label-length');
  if (/[[\]［］]/.test(label)) return createPoolError('label-brackets');
  return LABEL_LETTER.test(label) ? null : createPoolError('label-text');
}

/** Returns the number of dice that `member` gives a `diceSet`, or null if it cannot be in one. */
function countMemberDice(member: Expression, groups: readonly PoolGroup[]): number | null {
  const leaf = member.kind === 'label' ? member.operand : member;
  if (leaf.kind !== 'group') return null;
  const { count, rules } = groups[leaf.groupIndex];
  return rules && (rules.success || hasSelectionRule(rules)) ? null : count;
}

export function isDiceSetMember(member: Expression, groups: readonly PoolGroup[]): boolean {
  return countMemberDice(member, groups) !== null;
}

export function findSetError(
  { kind, members, selection }: SetExpression,
  groups: readonly PoolGroup[],
): PoolError | null {
  let error;
  if (kind === 'diceSet') {
    let dieCount = 0;
    for (let index = members.length - 1; index >= 0; index--) {
      const count = countMemberDice(members[index], groups);
      if (count === null) return createPoolError('set-members');
      dieCount += count;
    }
    error = findSelectionError(dieCount, selection, 'die', 'dice');
  } else {
    error = findSelectionError(members.length, selection, 'roll', 'rolls');
  }
  return error && { code: 'impossible-rule', message: error.message };
}

/** Checks `node` itself, given valid children. */
export function findNodeError(node: Expression, groups: readonly PoolGroup[]): PoolError | null {
  switch (node.kind) {
    case 'scale':
      return isIntegerInRange(node.factor, 1, MAX_FACTOR) ? null : createPoolError('factor-range');
    case 'label': {
      const isNested = containsNode(node.operand, ({ kind }) => kind === 'label');
      return findLabelError(node.label) ?? (isNested ? createPoolError('nested-label') : null);
    }
    case 'diceSet':
    case 'totalSet':
      return findSetError(node, groups);
    default:
      return null;
  }
}

export function findTreeError(node: Expression, groups: readonly PoolGroup[]): PoolError | null {
  for (const child of listChildren(node)) {
    const error = findTreeError(child, groups);
    if (error) return error;
  }
  return findNodeError(node, groups);
}

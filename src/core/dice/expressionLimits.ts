/** The limits that span the trees of a pool. */
import { compilePool } from './expression';
import { formatFormula } from './formatFormula';
import * as limits from './limits';
import { createPoolError, type PoolError } from './poolErrors';
import { computeExpressionRange, type ValueRange } from './totalRange';
import type { Expression, Pool, PoolGroup } from './types';

const { MAX_EXPLOSION_COUNT, MAX_FORMULA_LENGTH, MAX_MODIFIER, MAX_NESTING_DEPTH, MAX_TOTAL } =
  limits;

/**
 * Bounds the text of a node and the operator before it, without its children. A node opens one
 * bracket at most, so a sum of bounds within MAX_FORMULA_LENGTH also implies MAX_NESTING_DEPTH.
 */
const MAX_NODE_LENGTH = 66;
/** The same bound for a constant or a group without rules. */
const MAX_PLAIN_LEAF_LENGTH = 14;

interface TreeSummary {
  /** An upper bound of the length of the canonical text. */
  maxLength: number;
  /** True when a constant term of a sum exceeds MAX_MODIFIER. */
  exceedsModifierRange: boolean;
}

/**
 * Adds `node` to `summary`, and returns an upper bound of the magnitude of it and its parts.
 * `isTerm` is true for a term of a sum.
 */
function summarizeTree(
  node: Expression,
  groups: readonly PoolGroup[],
  summary: TreeSummary,
  isTerm: boolean,
): number {
  const { kind } = node;
  if (kind === 'group') {
    const { count, sides, rules } = groups[node.groupIndex];
    summary.maxLength += rules ? MAX_NODE_LENGTH : MAX_PLAIN_LEAF_LENGTH;
    return count * sides * (rules ? MAX_EXPLOSION_COUNT + 1 : 1);
  }
  if (kind === 'constant') {
    const { value } = node;
    summary.maxLength += MAX_PLAIN_LEAF_LENGTH;
    if (isTerm && !(value <= MAX_MODIFIER)) summary.exceedsModifierRange = true;
    return value < 0 ? -value : value;
  }
  summary.maxLength += MAX_NODE_LENGTH;
  let bound = 0;
  switch (kind) {
    case 'sum': {
      const { terms } = node;
      for (let index = terms.length - 1; index >= 0; index--)
        bound += summarizeTree(terms[index].operand, groups, summary, true);
      return bound;
    }
    case 'label':
      return summarizeTree(node.operand, groups, summary, isTerm);
    case 'scale':
      return (
        summarizeTree(node.operand, groups, summary, false) *
        (node.operator === '*' ? node.factor : 1)
      );
    default: {
      const { members } = node;
      for (let index = members.length - 1; index >= 0; index--)
        bound += summarizeTree(members[index], groups, summary, false);
      return bound;
    }
  }
}

function isWithinTotalRange(pool: Pool): boolean {
  const { groups, total, target } = compilePool(pool);
  const ranges: ValueRange[] = [];
  for (const tree of target ? [total, target.expression] : [total]) {
    computeExpressionRange(tree, groups, (range) => ranges.push(range));
  }
  return ranges.every(({ min, max }) => min >= -MAX_TOTAL && max <= MAX_TOTAL);
}

/** A record stores the canonical text, so that text must be within the limits of the parser. */
function findTextLimitError(formula: string): PoolError | null {
  if (formula.length > MAX_FORMULA_LENGTH) return createPoolError('length-limit');
  let depth = 0;
  for (const bracket of formula.match(/\[.*?\]|\((?:adv|dis)\)|[(){}]/g) ?? []) {
    if (bracket === ')' || bracket === '}') depth--;
    else if (bracket.length === 1 && ++depth > MAX_NESTING_DEPTH)
      return createPoolError('depth-limit');
  }
  return null;
}

/** Each group and node must be valid. The exact range and text are needed only near a limit. */
export function findExpressionLimitError(pool: Pool): PoolError | null {
  const { groups, expression, target } = pool;
  // The repeat count, the modifier, the D20 mode and `vs <=` are together shorter than two leaves.
  const maxLength = 2 * MAX_PLAIN_LEAF_LENGTH + (expression ? 0 : groups.length * MAX_NODE_LENGTH);
  const summary: TreeSummary = { maxLength, exceedsModifierRange: false };
  // A plain sum of valid groups is always within MAX_TOTAL.
  const bound =
    (expression ? MAX_MODIFIER + summarizeTree(expression, groups, summary, false) : 0) +
    (target ? summarizeTree(target.expression, groups, summary, false) : 0);
  if (summary.exceedsModifierRange) return createPoolError('modifier-range');
  if (!(bound <= MAX_TOTAL) && !isWithinTotalRange(pool)) return createPoolError('total-range');
  return summary.maxLength > MAX_FORMULA_LENGTH ? findTextLimitError(formatFormula(pool)) : null;
}

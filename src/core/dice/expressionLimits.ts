/** The limits that span the trees of a pool. */
import { compilePool } from './expression';
import { formatFormula } from './formatFormula';
import {
  MAX_EXPLOSION_COUNT,
  MAX_FORMULA_LENGTH,
  MAX_MODIFIER,
  MAX_NESTING_DEPTH,
  MAX_TOTAL,
} from './limits';
import { createPoolError, type PoolError } from './poolErrors';
import { computeExpressionRange, type ValueRange } from './totalRange';
import type { Expression, Pool, PoolGroup } from './types';

/** A node has at most 66 characters and one bracket, so this many are within the text limits. */
const MAX_UNFORMATTED_NODE_COUNT = 7;

interface TreeSummary {
  nodeCount: number;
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
  isTerm?: boolean,
): number {
  summary.nodeCount++;
  switch (node.kind) {
    case 'group': {
      const { count, sides } = groups[node.groupIndex];
      return count * sides * (MAX_EXPLOSION_COUNT + 1);
    }
    case 'constant': {
      const { value } = node;
      if (isTerm && !(value <= MAX_MODIFIER)) summary.exceedsModifierRange = true;
      return value < 0 ? -value : value;
    }
    case 'label':
      return summarizeTree(node.operand, groups, summary, isTerm);
    case 'sum': {
      const { terms } = node;
      let bound = 0;
      for (let index = terms.length - 1; index >= 0; index--)
        bound += summarizeTree(terms[index].operand, groups, summary, true);
      return bound;
    }
    case 'scale':
      return (
        summarizeTree(node.operand, groups, summary) * (node.operator === '*' ? node.factor : 1)
      );
    default: {
      const { members } = node;
      let bound = 0;
      for (let index = members.length - 1; index >= 0; index--)
        bound += summarizeTree(members[index], groups, summary);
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
  const nodeCount = expression ? 0 : groups.length + 1;
  const summary: TreeSummary = { nodeCount, exceedsModifierRange: false };
  // A plain sum of valid groups is always within MAX_TOTAL.
  const bound =
    (expression ? MAX_MODIFIER + summarizeTree(expression, groups, summary) : 0) +
    (target ? summarizeTree(target.expression, groups, summary) : 0);
  if (summary.exceedsModifierRange) return createPoolError('modifier-range');
  if (!(bound <= MAX_TOTAL) && !isWithinTotalRange(pool)) return createPoolError('total-range');
  return summary.nodeCount > MAX_UNFORMATTED_NODE_COUNT
    ? findTextLimitError(formatFormula(pool))
    : null;
}

/** The limits that span the trees of a pool. */
import { compilePool, getPoolExpression } from './expression';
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

/** Adds `node` to `summary`, and returns an upper bound of the magnitude of it and its parts. */
function summarizeTree(
  node: Expression,
  groups: readonly PoolGroup[],
  summary: TreeSummary,
): number {
  summary.nodeCount++;
  let bound = 0;
  switch (node.kind) {
    case 'group':
      return (
        groups[node.groupIndex].count * groups[node.groupIndex].sides * (MAX_EXPLOSION_COUNT + 1)
      );
    case 'constant':
      return Math.abs(node.value);
    case 'label':
      return summarizeTree(node.operand, groups, summary);
    case 'scale':
      return (
        summarizeTree(node.operand, groups, summary) * (node.operator === '*' ? node.factor : 1)
      );
    case 'sum':
      for (let index = 0; index < node.terms.length; index++) {
        const { operand } = node.terms[index];
        const leaf = operand.kind === 'label' ? operand.operand : operand;
        if (leaf.kind === 'constant' && !(leaf.value <= MAX_MODIFIER))
          summary.exceedsModifierRange = true;
        bound += summarizeTree(operand, groups, summary);
      }
      return bound;
    default:
      for (let index = 0; index < node.members.length; index++)
        bound += summarizeTree(node.members[index], groups, summary);
      return bound;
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
  const { groups, modifier, target } = pool;
  const summary: TreeSummary = { nodeCount: 0, exceedsModifierRange: false };
  const bound =
    Math.abs(modifier) +
    summarizeTree(getPoolExpression(pool), groups, summary) +
    (target ? summarizeTree(target.expression, groups, summary) : 0);
  if (summary.exceedsModifierRange) return createPoolError('modifier-range');
  if (!(bound <= MAX_TOTAL) && !isWithinTotalRange(pool)) return createPoolError('total-range');
  return summary.nodeCount > MAX_UNFORMATTED_NODE_COUNT
    ? findTextLimitError(formatFormula(pool))
    : null;
}

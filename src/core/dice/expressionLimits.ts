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
const MAX_CONSTANT_LENGTH = 11;
/** Bounds the repeat count, the modifier, the D20 mode and `vs <=` together. */
const MAX_AFFIX_LENGTH = 22;

const MAX_DICE_SUM = limits.MAX_DIE_COUNT * limits.MAX_SIDES * (MAX_EXPLOSION_COUNT + 1);

interface TreeSummary {
  /** An upper bound of the length of the canonical text. */
  maxLength: number;
  /** The sum of the magnitudes of the constants. */
  constantSum: number;
  multiplierProduct: number;
  /** True when a constant term of a sum exceeds MAX_MODIFIER. */
  exceedsModifierRange: boolean;
}

/** Adds `node`, without its groups, to `summary`. `isTerm` is true for a term of a sum. */
function summarizeTree(node: Expression, summary: TreeSummary, isTerm?: boolean): void {
  const { kind } = node;
  if (kind === 'group') return;
  if (kind === 'constant') {
    const { value } = node;
    summary.maxLength += MAX_CONSTANT_LENGTH;
    summary.constantSum += value < 0 ? -value : value;
    if (isTerm && !(value <= MAX_MODIFIER)) summary.exceedsModifierRange = true;
    return;
  }
  summary.maxLength += MAX_NODE_LENGTH;
  if (kind === 'sum') {
    const { terms } = node;
    for (let index = terms.length - 1; index >= 0; index--)
      summarizeTree(terms[index].operand, summary, true);
  } else if (kind === 'label') {
    summarizeTree(node.operand, summary, isTerm);
  } else if (kind === 'scale') {
    if (node.operator === '*') summary.multiplierProduct *= node.factor;
    summarizeTree(node.operand, summary);
  } else {
    const { members } = node;
    for (let index = members.length - 1; index >= 0; index--)
      summarizeTree(members[index], summary);
  }
}

/** Returns an upper bound of the sum of all dice of `groups`. */
function computeDiceBound(groups: readonly PoolGroup[]): number {
  return groups.reduce(
    (sum, { count, sides, rules }) => sum + count * sides * (rules ? MAX_EXPLOSION_COUNT + 1 : 1),
    0,
  );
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
  const summary: TreeSummary = {
    maxLength: MAX_AFFIX_LENGTH + groups.length * MAX_NODE_LENGTH,
    constantSum: MAX_MODIFIER,
    multiplierProduct: 1,
    exceedsModifierRange: false,
  };
  if (expression) summarizeTree(expression, summary);
  if (target) summarizeTree(target.expression, summary);
  const { maxLength, constantSum, multiplierProduct, exceedsModifierRange } = summary;
  if (exceedsModifierRange) return createPoolError('modifier-range');
  const diceBound = multiplierProduct > 1 ? computeDiceBound(groups) : MAX_DICE_SUM;
  const bound = (diceBound + constantSum) * multiplierProduct;
  if (!(bound <= MAX_TOTAL) && !isWithinTotalRange(pool)) return createPoolError('total-range');
  return maxLength > MAX_FORMULA_LENGTH ? findTextLimitError(formatFormula(pool)) : null;
}

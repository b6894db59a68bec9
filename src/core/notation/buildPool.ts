import { listGroupIndices } from '../dice/expression';
import { formatGroup } from '../dice/formatFormula';
import { MAX_GROUP_COUNT } from '../dice/limits';
import { assemblePool } from '../dice/normalizePool';
import { countDice } from '../dice/pool';
import type { PoolError } from '../dice/poolErrors';
import { findAggregateError } from '../dice/poolValidation';
import { applyD20Mode } from '../dice/rules';
import type { Pool } from '../dice/types';
import { ParseError } from './ParseError';
import type { FormulaSyntax } from './parseFormula';
import type { TextRange } from './types';

export function getFullRange({ lexer }: FormulaSyntax): TextRange {
  return { startIndex: 0, endIndex: lexer.text.length };
}

/** Returns nothing for an error of the formula as a whole. */
function findErrorRange({ code }: PoolError, syntax: FormulaSyntax): TextRange | null | undefined {
  switch (code) {
    case 'group-limit': {
      const groupIndices = [syntax.total, syntax.target?.expression].flatMap((tree) =>
        tree ? listGroupIndices(tree) : [],
      );
      return syntax.groupNodes[groupIndices[MAX_GROUP_COUNT]];
    }
    case 'modifier-range':
      return syntax.constantsRange;
    case 'repeat-range':
      return syntax.repeatCount?.range;
    case 'd20-mode':
      return syntax.d20Mode?.range;
    default:
      return null;
  }
}

/** Rewrites the D20 mode as a keep rule on the first D20. `2d20 adv` names both dice of the pair. */
function createD20ModeRewrites(
  pool: Pool,
  { lexer, groupNodes, d20Mode }: FormulaSyntax,
): string[] {
  const node = groupNodes.find(({ group }) => group.sides === 20 && group.count <= 2);
  const isAdded = pool.groups.some(({ sides, sign }) => sides === 20 && !sign);
  if (!node || !d20Mode || !isAdded || node.endIndex > d20Mode.range.startIndex) return [];
  if (groupNodes.length === 1 && !node.group.rules) return lexer.createRewrites(node, ['1d20']);
  const { text } = lexer;
  const { startIndex, endIndex } = d20Mode.range;
  const pairText = formatGroup(applyD20Mode(node.group, d20Mode.value));
  return [
    text.slice(0, node.startIndex) +
      pairText +
      text.slice(node.endIndex, startIndex) +
      text.slice(endIndex),
  ];
}

/** Returns the valid, normalized pool of `syntax`, with or without dice, or throws a `ParseError`. */
export function buildPool(syntax: FormulaSyntax): Pool {
  const { total, target, repeatCount, d20Mode } = syntax;
  const pool = assemblePool(syntax, total, target);
  if (d20Mode) pool.d20Mode = d20Mode.value;
  if (repeatCount && repeatCount.value !== 1) pool.repeatCount = repeatCount.value;

  const error = findAggregateError(pool);
  if (!error) return pool;
  const { code, message } = error;
  throw new ParseError(
    code,
    code === 'dice-limit'
      ? `${message} This makes ${countDice(pool) * (pool.repeatCount ?? 1)} in all.`
      : message,
    findErrorRange(error, syntax) ?? getFullRange(syntax),
    code === 'd20-mode' ? createD20ModeRewrites(pool, syntax) : [],
  );
}

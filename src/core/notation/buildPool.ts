import { listGroupIndices } from '../dice/expression';
import { formatGroup } from '../dice/formatFormula';
import { MAX_GROUP_COUNT } from '../dice/limits';
import { assemblePool } from '../dice/normalizePool';
import { countDice, listTotalGroups } from '../dice/pool';
import type { PoolError } from '../dice/poolErrors';
import { findAggregateError } from '../dice/poolValidation';
import { applyD20Mode } from '../dice/rules';
import type { Pool } from '../dice/types';
import { ParseError } from './ParseError';
import type { FormulaSyntax } from './parseFormula';
import type { TextRange } from './types';

/** An `addend` is a sum for `appendTerms`. Unlike a `roll`, it may have no dice. */
export type FormulaKind = 'roll' | 'addend';

function getFullRange({ lexer }: FormulaSyntax): TextRange {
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

function createAggregateError(error: PoolError, pool: Pool, syntax: FormulaSyntax): ParseError {
  const { code, message } = error;
  return new ParseError(
    code,
    code === 'dice-limit'
      ? `${message} This makes ${countDice(pool) * (pool.repeatCount ?? 1)} in all.`
      : message,
    findErrorRange(error, syntax) ?? getFullRange(syntax),
    code === 'd20-mode' ? createD20ModeRewrites(pool, syntax) : [],
  );
}

function createNoDiceError(syntax: FormulaSyntax): ParseError {
  const message = /\) *d/.test(syntax.lexer.text)
    ? 'This comes to 0 dice. Roll at least one die.'
    : 'Add at least one die, such as d20 or 2d6.';
  return new ParseError('no-dice', message, getFullRange(syntax));
}

function assertAddend(syntax: FormulaSyntax): void {
  if (syntax.lexer.text.trim() === '') {
    const message = 'Add dice or a number, such as +1d4 or -2.';
    throw new ParseError('incomplete', message, getFullRange(syntax));
  }
  if (syntax.repeatCount || syntax.d20Mode || syntax.target) {
    const message = 'Only dice and numbers can be added, without a repeat, advantage or a target.';
    throw new ParseError('unsupported', message, getFullRange(syntax));
  }
}

/** Returns the valid, normalized pool of `syntax`, or throws a `ParseError`. */
export function buildPool(syntax: FormulaSyntax, kind: FormulaKind): Pool {
  const { groups, total, target, repeatCount, d20Mode } = syntax;
  if (kind === 'addend') assertAddend(syntax);
  else if (groups.length === 0) throw createNoDiceError(syntax);

  const pool = assemblePool(syntax, total, target);
  if (d20Mode) pool.d20Mode = d20Mode.value;
  if (repeatCount && repeatCount.value !== 1) pool.repeatCount = repeatCount.value;
  const error = findAggregateError(pool);
  if (error) throw createAggregateError(error, pool, syntax);
  if (target && listTotalGroups(pool).length === 0) throw createNoDiceError(syntax);
  return pool;
}

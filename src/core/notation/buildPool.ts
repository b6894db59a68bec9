import { formatFormula } from '../dice/formatFormula';
import { MAX_GROUP_COUNT } from '../dice/limits';
import { canMergeGroups, countDice, mergeGroups } from '../dice/pool';
import { createD20Variation } from '../dice/poolEdits';
import { findAggregateFault, type PoolFault } from '../dice/poolValidation';
import type { Pool } from '../dice/types';
import { ParseFailure } from './ParseFailure';
import type { FormulaSyntax } from './parseFormula';
import type { TextRange } from './types';

/** Returns NaN, which the validator refuses, when the sum cannot be computed exactly. */
function sumConstants(constants: FormulaSyntax['constants']): number {
  let sum = 0;
  for (let index = 0; index < constants.length; index++) {
    const { value } = constants[index];
    sum += value;
    if (!Number.isSafeInteger(value) || !Number.isSafeInteger(sum)) return NaN;
  }
  return sum;
}

function getFullRange({ text }: FormulaSyntax): TextRange {
  return { startIndex: 0, endIndex: text.length };
}

/** Returns undefined for a fault of the formula as a whole. */
function findFaultRange(
  fault: PoolFault,
  pool: Pool,
  syntax: FormulaSyntax,
): TextRange | undefined {
  switch (fault.code) {
    case 'group-limit': {
      const excessGroup = pool.groups[MAX_GROUP_COUNT];
      return syntax.groups.find(
        ({ value }) => value === excessGroup || canMergeGroups(value, excessGroup),
      )?.range;
    }
    case 'modifier-range':
      return {
        startIndex: syntax.constants[0].range.startIndex,
        endIndex: syntax.constants[syntax.constants.length - 1].range.endIndex,
      };
    case 'repeat-range':
      return syntax.repeatCount?.range;
    case 'd20-mode':
      return syntax.d20Mode?.range;
    default:
      return undefined;
  }
}

/** Rewrites the D20 mode as a keep rule on the pool's plain D20, if it has one. */
function createD20ModeRewrites(pool: Pool): string[] {
  const variation = createD20Variation({ ...pool, d20Mode: 'normal' }, pool.d20Mode);
  return variation ? [formatFormula(variation)] : [];
}

function createPoolFailure(fault: PoolFault, pool: Pool, syntax: FormulaSyntax): ParseFailure {
  const { code, message } = fault;
  const dieCount = countDice(pool) * (pool.repeatCount ?? 1);
  return new ParseFailure(
    code,
    code === 'dice-limit' ? `${message} This makes ${dieCount} in all.` : message,
    findFaultRange(fault, pool, syntax) ?? getFullRange(syntax),
    code === 'd20-mode' ? createD20ModeRewrites(pool) : [],
  );
}

/** Returns the valid, normalized pool of `syntax`, or throws a `ParseFailure`. */
export function buildPool(syntax: FormulaSyntax): Pool {
  const { groups, constants, repeatCount, d20Mode } = syntax;
  if (groups.length === 0) {
    throw new ParseFailure(
      'no-dice',
      'Add at least one die, such as d20 or 2d6.',
      getFullRange(syntax),
    );
  }
  const pool: Pool = {
    groups: groups.length === 1 ? [groups[0].value] : mergeGroups(groups.map(({ value }) => value)),
    modifier: sumConstants(constants),
    d20Mode: d20Mode?.value ?? 'normal',
  };
  if (repeatCount && repeatCount.value !== 1) pool.repeatCount = repeatCount.value;

  const fault = findAggregateFault(pool);
  if (fault) throw createPoolFailure(fault, pool, syntax);
  return pool;
}

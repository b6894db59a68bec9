import { MAX_FORMULA_LENGTH } from '../dice/limits';
import { listTotalGroups } from '../dice/pool';
import { POOL_ERROR_MESSAGES } from '../dice/poolErrors';
import type { Pool } from '../dice/types';
import { listAlternativeRewrites } from './alternatives';
import { buildPool, getFullRange } from './buildPool';
import { mapRangeToSource, normalizeText } from './normalizeText';
import { ParseError } from './ParseError';
import { parseFormula, type FormulaSyntax } from './parseFormula';
import type { ParseOptions, ParseResult } from './types';
import { formatNotation } from './variables';

/** Each ambiguity in a text doubles its readings, so the search for suggestions is bounded. */
const MAX_REWRITE_COUNT = 64;

type PoolBuilder = (syntax: FormulaSyntax) => Pool;

function buildRollPool(syntax: FormulaSyntax): Pool {
  const pool = syntax.groups.length > 0 ? buildPool(syntax) : null;
  if (pool && (!syntax.target || listTotalGroups(pool).length > 0)) return pool;
  const message = /\) *d/.test(syntax.lexer.text)
    ? 'This comes to 0 dice. Roll at least one die.'
    : 'Add at least one die, such as d20 or 2d6.';
  throw new ParseError('no-dice', message, getFullRange(syntax));
}

function buildAddendPool(syntax: FormulaSyntax): Pool {
  if (syntax.lexer.text.trim() === '') {
    throw new ParseError(
      'incomplete',
      'Add dice or a number, such as +1d4 or -2.',
      getFullRange(syntax),
    );
  }
  if (!syntax.repeatCount && !syntax.d20Mode && !syntax.target) return buildPool(syntax);
  throw new ParseError(
    'unsupported',
    'Only dice and numbers can be added, without a repeat, advantage or a target.',
    getFullRange(syntax),
  );
}

/** Returns the formula of each valid rewrite, resolving further ambiguities depth first. */
function collectFormulas(
  rewrites: readonly string[],
  options: ParseOptions | undefined,
  build: PoolBuilder,
): string[] {
  const formulas = new Set<string>();
  const candidates = [...rewrites];
  for (let index = 0; index < Math.min(candidates.length, MAX_REWRITE_COUNT); index++) {
    try {
      formulas.add(
        formatNotation(
          candidates[index],
          build(parseFormula(candidates[index], options?.variables)),
        ),
      );
    } catch (error) {
      if (!(error instanceof ParseError)) throw error;
      candidates.splice(
        index + 1,
        0,
        ...error.rewrites.filter((text) => !candidates.includes(text)),
      );
    }
  }
  return [...formulas];
}

function parseText(
  text: string,
  options: ParseOptions | undefined,
  build: PoolBuilder,
): ParseResult {
  if (text.length > MAX_FORMULA_LENGTH) {
    const message = POOL_ERROR_MESSAGES['length-limit'];
    const range = { startIndex: MAX_FORMULA_LENGTH, endIndex: text.length };
    return { ok: false, error: { code: 'length-limit', message, ...range, suggestions: [] } };
  }
  try {
    const syntax = parseFormula(normalizeText(text), options?.variables);
    const pool = build(syntax);
    const rewrites = listAlternativeRewrites(syntax, pool, options?.customSides);
    if (rewrites.length === 0) return { ok: true, pool, alternatives: rewrites };
    const formula = formatNotation(text, pool);
    const alternatives = collectFormulas(rewrites, options, build).filter(
      (other) => other !== formula,
    );
    return { ok: true, pool, alternatives };
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const { code, message, range, rewrites } = error;
    const suggestions = collectFormulas(rewrites, options, build);
    return { ok: false, error: { code, message, ...mapRangeToSource(text, range), suggestions } };
  }
}

/** Parses a formula into a valid, normalized, non-empty pool. No `text` makes it throw. */
export function parseNotation(text: string, options?: ParseOptions): ParseResult {
  return parseText(text, options, buildRollPool);
}

/** Parses a sum for `appendTerms`, such as `+1d4` or `-5`. Its pool may have no dice. */
export function parseTerms(text: string, options?: ParseOptions): ParseResult {
  return parseText(text, options, buildAddendPool);
}

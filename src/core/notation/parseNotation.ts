import * as limits from '../dice/limits';
import { POOL_ERROR_MESSAGES } from '../dice/poolErrors';
import { listAlternativeRewrites } from './alternatives';
import { buildPool, type FormulaKind } from './buildPool';
import { mapRangeToSource, normalizeText } from './normalizeText';
import { ParseError } from './ParseError';
import { parseFormula } from './parseFormula';
import type { ParseOptions, ParseResult } from './types';
import { formatNotation } from './variables';

const { MAX_FORMULA_LENGTH } = limits;

/** Each ambiguity in a text doubles its readings, so the search for suggestions is bounded. */
const MAX_REWRITE_COUNT = 64;

/** Returns the formula of each valid rewrite, resolving further ambiguities depth first. */
function collectFormulas(
  rewrites: readonly string[],
  options: ParseOptions | undefined,
  kind: FormulaKind,
): string[] {
  const formulas = new Set<string>();
  const candidates = [...rewrites];
  for (let index = 0; index < Math.min(candidates.length, MAX_REWRITE_COUNT); index++) {
    try {
      formulas.add(
        formatNotation(
          candidates[index],
          buildPool(parseFormula(candidates[index], options?.variables), kind),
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
  kind: FormulaKind,
): ParseResult {
  if (text.length > MAX_FORMULA_LENGTH) {
    const message = POOL_ERROR_MESSAGES['length-limit'];
    const range = { startIndex: MAX_FORMULA_LENGTH, endIndex: text.length };
    return { ok: false, error: { code: 'length-limit', message, ...range, suggestions: [] } };
  }
  try {
    const syntax = parseFormula(normalizeText(text), options?.variables);
    const pool = buildPool(syntax, kind);
    const rewrites = listAlternativeRewrites(syntax, pool, options?.customSides);
    if (rewrites.length === 0) return { ok: true, pool, alternatives: rewrites };
    const formula = formatNotation(text, pool);
    const alternatives = collectFormulas(rewrites, options, kind).filter(
      (other) => other !== formula,
    );
    return { ok: true, pool, alternatives };
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const { code, message, range, rewrites } = error;
    const suggestions = collectFormulas(rewrites, options, kind);
    return { ok: false, error: { code, message, ...mapRangeToSource(text, range), suggestions } };
  }
}

/** Parses a formula into a valid, normalized, non-empty pool. No `text` makes it throw. */
export function parseNotation(text: string, options?: ParseOptions): ParseResult {
  return parseText(text, options, 'roll');
}

/** Parses a sum for `appendTerms`, such as `+1d4` or `-5`. Its pool may have no dice. */
export function parseTerms(text: string, options?: ParseOptions): ParseResult {
  return parseText(text, options, 'addend');
}

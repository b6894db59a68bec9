import { formatFormula } from '../dice/formatFormula';
import type { Pool } from '../dice/types';
import { buildPool } from './buildPool';
import { mapRangeToSource, normalizeText } from './normalizeText';
import { ParseFailure } from './ParseFailure';
import { parseFormula } from './parseFormula';
import type { ParseResult } from './types';

const MAX_FORMULA_LENGTH = 500;

/** Each ambiguity in a text doubles its readings, so the search for suggestions is bounded. */
const MAX_REWRITE_COUNT = 64;

function parsePool(text: string): Pool | ParseFailure {
  try {
    return buildPool(parseFormula(normalizeText(text)));
  } catch (error) {
    if (error instanceof ParseFailure) return error;
    throw error;
  }
}

/** Returns the canonical text of each valid rewrite, resolving further ambiguities depth first. */
function collectSuggestions({ rewrites }: ParseFailure): string[] {
  const suggestions = new Set<string>();
  const candidates = [...rewrites];
  for (let index = 0; index < Math.min(candidates.length, MAX_REWRITE_COUNT); index++) {
    const result = parsePool(candidates[index]);
    if (result instanceof ParseFailure) candidates.splice(index + 1, 0, ...result.rewrites);
    else suggestions.add(formatFormula(result));
  }
  return [...suggestions];
}

/** Parses a formula into a valid, normalized, non-empty pool. No `text` makes it throw. */
export function parseNotation(text: string): ParseResult {
  if (text.length > MAX_FORMULA_LENGTH) {
    const message = `A formula can have ${MAX_FORMULA_LENGTH} characters at most.`;
    const range = { startIndex: MAX_FORMULA_LENGTH, endIndex: text.length };
    return { ok: false, error: { code: 'length-limit', message, ...range, suggestions: [] } };
  }
  const result = parsePool(text);
  if (!(result instanceof ParseFailure)) return { ok: true, pool: result };

  const { code, message } = result;
  const range = mapRangeToSource(text, result.range);
  return { ok: false, error: { code, message, ...range, suggestions: collectSuggestions(result) } };
}

import { formatFormula, type ParseResult } from '@/core';

const EXAMPLE_FORMULAS = ['4d6kh3', '2d20kh1 + 5', '10d10>=8', '3d6!'];

/** Returns suggestions, else recent formulas, else examples, without the formula of `result`. */
export function selectStripContent(result: ParseResult, recentFormulas: readonly string[]) {
  if (!result.ok && result.error.suggestions.length > 0) {
    return { variant: 'suggestion', formulas: result.error.suggestions } as const;
  }
  const currentFormula = result.ok ? formatFormula(result.pool) : null;
  const isOtherFormula = (formula: string) => formula !== currentFormula;
  const formulas = recentFormulas.filter(isOtherFormula);
  if (formulas.length > 0) return { variant: 'recent', formulas } as const;
  return { variant: 'example', formulas: EXAMPLE_FORMULAS.filter(isOtherFormula) } as const;
}

import { formatFormula, type ParseResult } from '@/core';

const EXAMPLE_FORMULAS = [
  '4d6kh3',
  '2d20kh1 + 5',
  '10d10>=8',
  '3d6!',
  '8d6 / 2',
  '1d20 + 5 vs 15',
  '{1d8, 1d6}kh1',
  '1d8 + 2d6[fire]',
];

/**
 * Returns suggestions, else recent formulas, else examples, without the formula of `result`. Without
 * `recentFormulas` it returns suggestions only.
 */
export function selectStripContent(result: ParseResult, recentFormulas?: readonly string[]) {
  const suggestions = result.ok ? result.alternatives : result.error.suggestions;
  if (suggestions.length > 0 || !recentFormulas)
    return { variant: 'suggestion', formulas: suggestions } as const;
  const currentFormula = result.ok ? formatFormula(result.pool) : null;
  const isOtherFormula = (formula: string) => formula !== currentFormula;
  const formulas = recentFormulas.filter(isOtherFormula);
  if (formulas.length > 0) return { variant: 'recent', formulas } as const;
  return { variant: 'example', formulas: EXAMPLE_FORMULAS.filter(isOtherFormula) } as const;
}

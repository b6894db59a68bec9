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
  const currentFormula = result.ok ? formatFormula(result.pool) : '';
  // An unchanged list keeps its identity, so that a keystroke does not render the strip.
  const omitCurrentFormula = (list: readonly string[]) =>
    list.includes(currentFormula) ? list.filter((formula) => formula !== currentFormula) : list;
  const formulas = omitCurrentFormula(recentFormulas);
  if (formulas.length > 0) return { variant: 'recent', formulas } as const;
  return { variant: 'example', formulas: omitCurrentFormula(EXAMPLE_FORMULAS) } as const;
}

import type { TotalBounds } from '@/core/probability';

import { formatSuccessCount } from './formatOdds';

export const COMPARISONS = ['atMost', 'exactly', 'atLeast'] as const;

export type Comparison = (typeof COMPARISONS)[number];

export const COMPARISON_LABELS: Record<Comparison, string> = {
  atMost: 'At most',
  exactly: 'Exactly',
  atLeast: 'At least',
};

/** Returns the totals that satisfy `comparison`. */
export function getComparisonBounds(comparison: Comparison, target: number): TotalBounds {
  return {
    min: comparison === 'atMost' ? null : target,
    max: comparison === 'atLeast' ? null : target,
  };
}

/** Returns `at least 17` or `exactly 1 success`. */
export function formatComparison(
  comparison: Comparison,
  target: number,
  isSuccessCount: boolean,
): string {
  const targetText = isSuccessCount ? formatSuccessCount(target) : target;
  return `${COMPARISON_LABELS[comparison].toLowerCase()} ${targetText}`;
}

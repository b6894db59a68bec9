import type { ConstantTarget } from '@/core';

/** Returns `15` for at least 15, and `≤45` for at most 45. */
export function formatTarget({ value, comparison }: ConstantTarget): string {
  return `${comparison === '<=' ? '≤' : ''}${value}`;
}

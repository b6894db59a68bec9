import type { Bonus } from '@/core';

const SCOPE_DESCRIPTIONS: Record<Bonus['scope'], string> = {
  d20: 'rolls with a D20',
  other: 'rolls without a D20',
  all: 'all rolls',
};

export function describeBonus({ formula, scope, isPersistent }: Bonus): string {
  return `${formula} on ${SCOPE_DESCRIPTIONS[scope]} · ${isPersistent ? 'Stays on' : 'One roll'}`;
}

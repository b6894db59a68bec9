import { formatDieValue, type RollResult } from '@/core';

const MIN_TALLIED_DIE_COUNT = 12;
const MAX_TALLIED_SIDES = 12;

export interface FaceTally {
  face: string;
  count: number;
  /** `normal` in a sum, and for a face that scores nothing in a success count. */
  appearance: 'normal' | 'success' | 'failure';
}

/** Returns the side of a tally's die face, and the space after its count. */
export function getTallyLengths(fontSize: number): { faceSize: number; gap: number } {
  return { faceSize: Math.round(fontSize * 1.38), gap: 2 * fontSize - 17 };
}

/** Counts the dice by face, highest first. Returns null unless the pool is one group of many. */
export function buildFaceTallies({ pool, groups }: RollResult): FaceTally[] | null {
  const [{ group, dice }] = groups;
  if (groups.length > 1 || pool.expression || group.sign || group.sides > MAX_TALLIED_SIDES)
    return null;
  const countedDice = dice.filter((die) => die.status === 'counted');
  if (countedDice.length < MIN_TALLIED_DIE_COUNT) return null;

  const tallies = new Map<number, FaceTally>();
  for (const { value, score } of countedDice.sort((left, right) => right.value - left.value)) {
    const scoreAppearance = score > 0 ? 'success' : 'failure';
    tallies.set(value, {
      face: formatDieValue(value, group),
      count: (tallies.get(value)?.count ?? 0) + 1,
      appearance: group.rules?.success && score !== 0 ? scoreAppearance : 'normal',
    });
  }
  return [...tallies.values()];
}

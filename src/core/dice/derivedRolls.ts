/** Rolls derived from a previous result. */
import { MAX_DIE_COUNT } from './limits';
import { createGroup, EMPTY_POOL, listTotalGroups } from './pool';
import { evaluatePool } from './roll';
import { drawDieValue, type RandomSource } from './sampling';
import type { Pool, RollResult } from './types';

export interface DieAddress {
  groupIndex: number;
  dieIndex: number;
}

/** A partial reroll requires a single roll in which each die has exactly one draw. */
export function supportsPartialReroll(pool: Pool): boolean {
  return !pool.repeatCount && pool.groups.every(({ rules }) => !rules?.reroll && !rules?.explode);
}

/** Draws the dice in `selection` again, holds the others and applies the rules to all of them. */
export function rerollSelectedDice(
  previous: RollResult,
  selection: readonly DieAddress[],
  random: RandomSource,
): RollResult {
  const isHeld = (groupIndex: number, dieIndex: number) =>
    !selection.some((die) => die.groupIndex === groupIndex && die.dieIndex === dieIndex);
  const result = evaluatePool(previous.pool, (sides, groupIndex, dieIndex) =>
    isHeld(groupIndex, dieIndex)
      ? previous.groups[groupIndex].draws[dieIndex]
      : drawDieValue(sides, random),
  );
  const groups = result.groups.map((groupResult, groupIndex) => ({
    ...groupResult,
    heldIndices: [...groupResult.dice.keys()].filter((dieIndex) => isHeld(groupIndex, dieIndex)),
  }));
  return { ...result, groups };
}

/**
 * Returns a pool with one die per net success, or null unless `result` counts successes on one
 * die size and their number is in [1, MAX_DIE_COUNT]. The success condition carries over when a
 * single draw can meet it.
 */
export function createSuccessPool({ pool, total }: RollResult): Pool | null {
  const { sides, rules } = pool.groups[0];
  const isUniform = listTotalGroups(pool).every(
    (group) => group.sides === sides && group.rules?.success,
  );
  if (!rules?.success || !isUniform || total < 1 || total > MAX_DIE_COUNT) return null;
  const group = createGroup({ sides }, total);
  if (rules.success.value <= sides) group.rules = { success: rules.success };
  return { ...EMPTY_POOL, groups: [group] };
}

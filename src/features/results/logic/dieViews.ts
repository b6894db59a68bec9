/** The view model of dice that the stage, the values sheet and History share. */
import {
  applyD20Mode,
  formatDieFaces,
  formatDieName,
  formatDieValue,
  formatGroup,
  type DieAddress,
  type DieResult,
  type GroupResult,
  type Pool,
  type PoolGroup,
  type RollResult,
} from '@/core';
import type { DieView } from '@/features/dice/types';

export interface RolledDieView extends DieView, DieAddress {
  value: number;
  /** How a minimum or compounding produced `value`. */
  derivation: string | null;
}

export interface GroupView {
  title: string;
  subtotal: number;
  dice: readonly RolledDieView[];
}

const APPEARANCE_RANKS: Record<DieView['appearance'], number> = {
  success: 0,
  normal: 1,
  dimmed: 2,
  failure: 3,
  struck: 4,
};

/** Returns the face of the only counted D20 if it is 20 or 1. */
export function findNatural({ groups }: RollResult): 20 | 1 | undefined {
  const d20s = groups
    .filter(({ group }) => group.sides === 20)
    .flatMap(({ dice }) => dice.filter((die) => die.status === 'counted'));
  if (d20s.length !== 1) return undefined;
  const face = d20s[0].faces?.[0] ?? d20s[0].value;
  return face === 20 || face === 1 ? face : undefined;
}

function getAppearance({ status, score }: DieResult, group: PoolGroup): DieView['appearance'] {
  if (status !== 'counted') return 'struck';
  if (!group.rules?.success) return 'normal';
  if (score === 0) return 'dimmed';
  return score > 0 ? 'success' : 'failure';
}

function buildGroupView(
  { group, dice, subtotal, heldIndices }: GroupResult,
  groupIndex: number,
  natural: DieView['natural'],
): GroupView {
  const views = dice.map((die, dieIndex): RolledDieView => {
    const hasExploded = die.isExtra || (die.faces?.length ?? 0) > 1;
    const heldMarker = heldIndices?.includes(dieIndex) ? 'held' : undefined;
    return {
      key: `${groupIndex}:${dieIndex}`,
      groupIndex,
      dieIndex,
      clusterIndex: groupIndex,
      sides: group.sides,
      isFudge: group.isFudge,
      isSubtracted: group.sign === -1,
      value: die.value,
      derivation: die.faces ? formatDieFaces(die, group) : null,
      appearance: getAppearance(die, group),
      marker: hasExploded ? 'extra' : heldMarker,
      natural: group.sides === 20 && die.status === 'counted' ? natural : undefined,
    };
  });
  if (group.rules?.success) {
    views.sort(
      (left, right) =>
        APPEARANCE_RANKS[left.appearance] - APPEARANCE_RANKS[right.appearance] ||
        right.value - left.value,
    );
  }
  return { title: (group.sign ? '-' : '') + formatGroup(group), subtotal, dice: views };
}

/** Dice keep their draw order, except that a group which counts successes lists those first. */
export function buildGroupViews(result: RollResult): GroupView[] {
  const natural = findNatural(result);
  return result.groups.map((group, groupIndex) => buildGroupView(group, groupIndex, natural));
}

/** Keys each die by its kind and occurrence, which edits to other groups do not change. */
function assignStageKeys(dice: readonly Omit<DieView, 'key'>[]): DieView[] {
  const occurrenceCounts = new Map<string, number>();
  return dice.map((die) => {
    const name = formatDieName(die);
    const occurrence = occurrenceCounts.get(name) ?? 0;
    occurrenceCounts.set(name, occurrence + 1);
    return { ...die, key: `${name}:${occurrence}` };
  });
}

export function buildRolledDice(results: readonly RollResult[]): DieView[] {
  const dice = results.flatMap((result, clusterIndex) => {
    const views = buildGroupViews(result).flatMap((group) => group.dice);
    return results.length > 1 ? views.map((die) => ({ ...die, clusterIndex })) : views;
  });
  return assignStageKeys(dice);
}

export function buildUnrolledDice({
  groups,
  d20Mode,
  repeatCount = 1,
}: Omit<Pool, 'modifier'>): DieView[] {
  const dice: Omit<DieView, 'key'>[] = [];
  for (let repetitionIndex = 0; repetitionIndex < repeatCount; repetitionIndex++) {
    groups.forEach((group, groupIndex) => {
      const { sides, isFudge, count } = applyD20Mode(group, d20Mode);
      const clusterIndex = repeatCount > 1 ? repetitionIndex : groupIndex;
      for (let dieIndex = 0; dieIndex < count; dieIndex++) {
        dice.push({ sides, isFudge, clusterIndex, value: null, appearance: 'normal' });
      }
    });
  }
  return assignStageKeys(dice);
}

const APPEARANCE_DESCRIPTIONS: Partial<Record<DieView['appearance'], string>> = {
  success: 'success',
  failure: 'failure',
  struck: 'discarded',
};

/** Returns the accessible name: `D20: 7, discarded`. */
export function describeDie(die: RolledDieView): string {
  const value = `${formatDieName(die)}: ${formatDieValue(die.value, die)}`;
  const marker = die.marker === 'extra' ? 'exploded' : die.marker;
  return [value, APPEARANCE_DESCRIPTIONS[die.appearance], marker].filter(Boolean).join(', ');
}

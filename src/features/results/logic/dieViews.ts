/** The view model of dice that the stage, the details sheet and History share. */
import {
  compilePool,
  formatDieFaces,
  formatDieName,
  formatDieValue,
  formatGroup,
  listGroupInfo,
  type DieAddress,
  type DieResult,
  type GroupInfo,
  type Pool,
  type PoolGroup,
  type RollEntry,
} from '@/core';
import type { DieView } from '@/features/dice';

import { sortEntries, type EntryOrder } from './entryOrder';
import { findNatural } from './outcomeView';

/** An accent on more dice than this no longer singles any out. */
const MAX_ACCENTED_DIE_COUNT = 4;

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

function getAppearance({ status, score }: DieResult, group: PoolGroup): DieView['appearance'] {
  if (status !== 'counted') return 'struck';
  if (!group.rules?.success) return 'normal';
  if (score === 0) return 'dimmed';
  return score > 0 ? 'success' : 'failure';
}

/** Returns the fields that all dice of `group` share, rolled or not. */
function getSharedDieFields({ sides, isFudge }: PoolGroup, { labelIndex, isTarget }: GroupInfo) {
  return { sides, isFudge, labelIndex: labelIndex ?? undefined, isTarget };
}

/**
 * Marks a natural 20 or 1, and else the dice of a critical or a fumble: the D20s if there are any,
 * all dice of a small pool, and the highest or lowest of a large one.
 */
function applyAccent(dice: readonly RolledDieView[], { result, outcome }: RollEntry): void {
  const natural = findNatural(result);
  const naturalAccent = natural && (natural === 20 ? 'critical' : 'fumble');
  const { grade } = outcome;
  const accent = grade === 'critical' || grade === 'fumble' ? grade : naturalAccent;
  if (!accent) return;

  const countedDice = dice.filter((die) => !die.isTarget && die.appearance !== 'struck');
  const d20s = countedDice.filter((die) => die.sides === 20);
  const candidates = d20s.length > 0 ? d20s : countedDice;
  const values = candidates.map((die) => die.value);
  const extremeValue = accent === 'critical' ? Math.max(...values) : Math.min(...values);
  for (const die of candidates) {
    if (candidates.length <= MAX_ACCENTED_DIE_COUNT || die.value === extremeValue) {
      die.accent = accent;
    }
  }
}

/** Dice keep their draw order, except that a group which counts successes lists those first. */
export function buildGroupViews(entry: RollEntry): GroupView[] {
  const groupInfos = listGroupInfo(entry.result.pool);
  const groupViews = entry.result.groups.map(
    ({ group, dice, subtotal, heldIndices }, groupIndex) => {
      const { label, isTarget } = groupInfos[groupIndex];
      const sharedFields = getSharedDieFields(group, groupInfos[groupIndex]);
      const views = dice.map((die, dieIndex): RolledDieView => {
        const hasExploded = die.isExtra || (die.faces?.length ?? 0) > 1;
        const heldMarker = heldIndices?.includes(dieIndex) ? 'held' : undefined;
        return {
          ...sharedFields,
          key: `${groupIndex}:${dieIndex}`,
          groupIndex,
          dieIndex,
          clusterIndex: entry.repetition?.index ?? groupIndex,
          isSubtracted: group.sign === -1,
          value: die.value,
          derivation: die.faces ? formatDieFaces(die, group) : null,
          appearance: getAppearance(die, group),
          marker: hasExploded ? 'extra' : heldMarker,
        };
      });
      if (group.rules?.success) {
        views.sort(
          (left, right) =>
            APPEARANCE_RANKS[left.appearance] - APPEARANCE_RANKS[right.appearance] ||
            right.value - left.value,
        );
      }
      const titleParts = [isTarget && 'vs', (group.sign ? '-' : '') + formatGroup(group), label];
      return { title: titleParts.filter(Boolean).join(' '), subtotal, dice: views };
    },
  );
  applyAccent(
    groupViews.flatMap(({ dice }) => dice),
    entry,
  );
  return groupViews;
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

/** A die's key does not depend on `order`, so a change of order moves the dice. */
export function buildRolledDice(entries: readonly RollEntry[], order: EntryOrder): DieView[] {
  const dice = assignStageKeys(
    entries.flatMap((entry) => buildGroupViews(entry).flatMap((group) => group.dice)),
  );
  if (entries.length === 1 || order === 'rolled') return dice;
  return sortEntries(entries, order).flatMap(({ repetition }) =>
    dice.filter((die) => die.clusterIndex === repetition?.index),
  );
}

export function buildUnrolledDice(pool: Pool): DieView[] {
  const { repeatCount = 1 } = pool;
  const { groups } = compilePool(pool);
  const groupInfos = listGroupInfo(pool);
  const dice: Omit<DieView, 'key'>[] = [];
  for (let repetitionIndex = 0; repetitionIndex < repeatCount; repetitionIndex++) {
    groups.forEach((group, groupIndex) => {
      const sharedFields = getSharedDieFields(group, groupInfos[groupIndex]);
      const clusterIndex = repeatCount > 1 ? repetitionIndex : groupIndex;
      for (let dieIndex = 0; dieIndex < group.count; dieIndex++) {
        dice.push({ ...sharedFields, clusterIndex, value: null, appearance: 'normal' });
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
  return [value, APPEARANCE_DESCRIPTIONS[die.appearance], marker, die.isTarget && 'target']
    .filter(Boolean)
    .join(', ');
}

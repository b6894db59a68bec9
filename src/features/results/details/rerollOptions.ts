/** What the details sheet offers for a partial reroll. */
import { formatDieValue, supportsPartialReroll, type RollEntry } from '@/core';

import { buildGroupViews, type RolledDieView } from '../logic/dieViews';

const MAX_FACE_SHORTCUT_COUNT = 12;
/** With fewer dice, a tap on each is as quick as a shortcut. */
const MIN_SHORTCUT_DIE_COUNT = 3;

export interface SelectionShortcut {
  /** What is selected: `Misses`, `1s`. */
  name: string;
  dice: readonly RolledDieView[];
}

/** Lists the misses of a success count, then the roller's dice by face, lowest first. */
export function listSelectionShortcuts(entry: RollEntry): SelectionShortcut[] {
  const dice = buildGroupViews(entry)
    .flatMap((group) => group.dice)
    .filter((die) => !die.isTarget)
    .sort((left, right) => left.value - right.value);
  if (dice.length < MIN_SHORTCUT_DIE_COUNT) return [];

  const misses = dice.filter(
    ({ appearance }) => appearance === 'dimmed' || appearance === 'failure',
  );
  const faceNames = new Set(dice.map((die) => formatDieValue(die.value, die)));
  const faceShortcuts = [...faceNames].slice(0, MAX_FACE_SHORTCUT_COUNT).map((faceName) => ({
    name: `${faceName}s`,
    dice: dice.filter((die) => formatDieValue(die.value, die) === faceName),
  }));
  return misses.length > 0 ? [{ name: 'Misses', dice: misses }, ...faceShortcuts] : faceShortcuts;
}

/** Returns why no dice of the roll can be selected for a reroll, or null when they can. */
export function findRerollRestriction(
  { result, repetition }: RollEntry,
  isOnStage: boolean,
): string | null {
  if (repetition) return "Single dice of a repeated roll can't be rerolled.";
  if (!supportsPartialReroll(result.pool)) {
    return "Single dice can't be rerolled in a roll that explodes or rerolls by itself.";
  }
  return isOnStage ? null : "These dice have left the stage, so they can't be rerolled.";
}

import { D20_MODE_SUFFIXES, formatGroup, formatSum } from './formatFormula';
import { countsSuccesses } from './pool';
import { applyMinimum, hasRawDrawValues, hasSelectionRule, NO_RULES } from './rules';
import type { DieKind, DieResult, PoolGroup, RollResult } from './types';

/** A Fudge die shows its sign, so that `+1` is distinct from a numbered face. */
export function formatDieValue(value: number, kind: DieKind): string {
  return kind.isFudge && value > 0 ? `+${value}` : `${value}`;
}

/** Returns how a die reached its value: `4`, `3→10` (minimum) or `6+4` (compound). */
export function formatDieFaces({ value, faces }: DieResult, group: PoolGroup): string {
  if (!faces) return formatDieValue(value, group);
  const formatFace = (face: number) => {
    const raisedValue = applyMinimum(face, group.rules ?? NO_RULES);
    return raisedValue === face ? `${face}` : `${face}→${raisedValue}`;
  };
  return faces.map(formatFace).join('+');
}

/** Encloses each dropped or rerolled value in a breakdown, as in Markdown. */
export const STRIKETHROUGH_DELIMITER = '~~';

function formatDice(dice: readonly DieResult[], group: PoolGroup): string {
  const { isFudge } = group;
  const texts = new Array<string>(dice.length);
  for (let index = 0; index < dice.length; index++) {
    const die = dice[index];
    const faces = isFudge || die.faces ? formatDieFaces(die, group) : `${die.value}`;
    const text = die.isExtra ? '!' + faces : faces;
    texts[index] =
      die.status === 'counted' ? text : STRIKETHROUGH_DELIMITER + text + STRIKETHROUGH_DELIMITER;
  }
  return texts.join(', ');
}

/** Returns `success` or `successes` for a success count, and null for a sum. */
export function getTotalUnit({ pool, total }: Pick<RollResult, 'pool' | 'total'>): string | null {
  if (!countsSuccesses(pool)) return null;
  return total === 1 ? 'success' : 'successes';
}

/** Returns `17` or `7 successes`. */
export function formatTotal(result: Pick<RollResult, 'pool' | 'total'>): string {
  const unit = getTotalUnit(result);
  return unit ? `${result.total} ${unit}` : `${result.total}`;
}

/** Returns every value: `2d6 [3, 5] + 1d8 [7] + 2 = 17`. An extra die has the prefix `!`. */
export function formatBreakdown(result: RollResult): string {
  const sum = formatSum(result.pool, (group, groupIndex) => {
    const { draws, dice } = result.groups[groupIndex];
    const showsRawDraws =
      hasRawDrawValues(group) &&
      result.pool.d20Mode === 'normal' &&
      !(group.rules && hasSelectionRule(group.rules));
    return `${formatGroup(group)} [${showsRawDraws ? draws.join(', ') : formatDice(dice, group)}]`;
  });
  return `${sum}${D20_MODE_SUFFIXES[result.pool.d20Mode]} = ${formatTotal(result)}`;
}

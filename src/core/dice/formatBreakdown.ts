import { D20_MODE_SUFFIXES, formatGroup, formatSum } from './formatFormula';
import { countsSuccesses } from './pool';
import { applyMinimum, NO_RULES } from './rules';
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

function formatDie(die: DieResult, group: PoolGroup): string {
  const text = (die.isExtra ? '!' : '') + formatDieFaces(die, group);
  return die.status === 'counted' ? text : STRIKETHROUGH_DELIMITER + text + STRIKETHROUGH_DELIMITER;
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
    const values = result.groups[groupIndex].dice.map((die) => formatDie(die, group));
    return `${formatGroup(group)} [${values.join(', ')}]`;
  });
  return `${sum}${D20_MODE_SUFFIXES[result.pool.d20Mode]} = ${formatTotal(result)}`;
}

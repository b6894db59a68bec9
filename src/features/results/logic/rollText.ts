/** The text of a result: its totals, notes, breakdown and clipboard form. */
import {
  countDice,
  findOutcome,
  formatBreakdown,
  formatCount,
  formatDieValue,
  formatFormula,
  formatGroup,
  formatSum,
  formatTotal,
  getTotalUnit,
  STRIKETHROUGH_DELIMITER,
  type OutcomeRange,
  type RollResult,
} from '@/core';
import type { StageRoll } from '@/data';

import { findNatural } from './dieViews';

const MAX_TALLY_SIDES = 12;
export const TEXT_SEPARATOR = ' · ';

type RollContent = Pick<StageRoll, 'results' | 'preset'>;

/** Returns `6 ×7 · 5 ×6`, in order of first occurrence. No line breaks inside an entry. */
function formatTallies(labels: readonly string[]): string {
  const counts = new Map<string, number>();
  for (const label of labels) counts.set(label, (counts.get(label) ?? 0) + 1);
  return Array.from(counts, ([label, count]) => `${label}\u00A0×${count}`).join(TEXT_SEPARATOR);
}

function formatFaceTallies({ pool, groups }: RollResult): string | null {
  const [{ group, dice }] = groups;
  if (groups.length > 1 || group.sides > MAX_TALLY_SIDES || group.sign) return null;
  const values = dice.filter((die) => die.status === 'counted').map((die) => die.value);
  values.sort((left, right) => right - left);
  const tallies = formatTallies(values.map((value) => formatDieValue(value, group)));
  return pool.modifier === 0 ? tallies : formatSum(pool, () => `[${tallies}]`);
}

/** Lists the breakdowns of one result, from the most detailed to the shortest. */
function listResultBreakdowns(result: RollResult): (string | null)[] {
  const { pool, groups, total } = result;
  const getSubtotal = (index: number) => groups[index].subtotal * (pool.groups[index].sign ?? 1);
  const formatTerm = (value: number) => (value < 0 ? `(${value})` : `${value}`);
  return [
    formatBreakdown(result),
    formatFaceTallies(result),
    `${formatSum(pool, (group, index) => `${formatGroup(group)} (${getSubtotal(index)})`)} = ${total}`,
    `${formatSum(pool, (_, index) => formatTerm(getSubtotal(index)))} = ${total}`,
    formatSum(pool, (_, index) => formatTerm(getSubtotal(index))).replace(/ ([+-]) /g, '\u200B$1'),
    formatCount(countDice(pool), 'die', 'dice') + formatSum({ ...pool, groups: [] }, formatGroup),
  ];
}

function listRepeatBreakdowns({ results, preset }: RollContent): string[] {
  if (preset?.outcomes?.length) {
    const labels = results.map(({ total }) => findOutcome(preset.outcomes, total)?.label ?? '—');
    return [
      labels.join(TEXT_SEPARATOR),
      formatTallies(labels),
      formatCount(labels.length, 'outcome'),
    ];
  }
  const { pool } = results[0];
  const total = results.reduce((sum, result) => sum + result.total, 0);
  const sumText = `${formatTotal({ pool, total })} in all`;
  return [formatFormula(pool) + TEXT_SEPARATOR + sumText, sumText];
}

/** Returns the most detailed breakdown of at most `maxLength` characters, or else the shortest. */
export function fitBreakdown(roll: RollContent, maxLength: number): string {
  const candidates = (
    roll.results.length > 1 ? listRepeatBreakdowns(roll) : listResultBreakdowns(roll.results[0])
  ).filter((text) => text !== null);
  const fitsMaxLength = (text: string) =>
    text.replaceAll(STRIKETHROUGH_DELIMITER, '').length <= maxLength;
  return candidates.find(fitsMaxLength) ?? candidates[candidates.length - 1];
}

export interface ResultNote {
  text: string;
  color: 'textPrimary' | 'textSecondary' | 'accent' | 'success' | 'danger';
}

export function getNaturalNote(result: RollResult): ResultNote | null {
  const natural = findNatural(result);
  if (!natural) return null;
  return { text: `Natural ${natural}`, color: natural === 20 ? 'success' : 'danger' };
}

/** Lists the outcome and the natural 20 or 1 of a result. */
export function listResultNotes(
  result: RollResult,
  outcomes: readonly OutcomeRange[] | undefined,
): ResultNote[] {
  const outcome = findOutcome(outcomes, result.total);
  const outcomeNote: ResultNote | null = outcome ? { text: outcome.label, color: 'accent' } : null;
  return [outcomeNote, getNaturalNote(result)].filter((note) => note !== null);
}

/** Lists the notes beside the stage's total, starting with its unit. A repeat has none. */
export function listTotalNotes({ results, preset }: RollContent): ResultNote[] {
  if (results.length > 1) return [];
  const unit = getTotalUnit(results[0]);
  const notes = listResultNotes(results[0], preset?.outcomes);
  return unit ? [{ text: unit, color: 'textPrimary' }, ...notes] : notes;
}

function listRollLines(roll: RollContent, formatResult: (result: RollResult) => string): string[] {
  const lines = roll.results.map((result) => {
    const notes = listResultNotes(result, roll.preset?.outcomes).map((note) => note.text);
    return [formatResult(result), ...notes].join(', ');
  });
  return roll.preset ? [roll.preset.name, ...lines] : lines;
}

/** Returns what a screen reader announces. */
export function describeRoll(roll: RollContent): string {
  return listRollLines(roll, (result) => `Rolled ${formatTotal(result)}`).join('. ');
}

export function formatClipboardText(roll: RollContent): string {
  const suffix = roll.results[0].groups[0].heldIndices ? ' (partial reroll)' : '';
  return listRollLines(roll, (result) => formatBreakdown(result) + suffix).join('\n');
}

import {
  buildBreakdownSegments,
  countDice,
  formatCount,
  formatFormula,
  formatGroup,
  type BreakdownSegment,
  type GroupResult,
  type PoolGroup,
  type RollEntry,
} from '@/core';

import { listTargetDiceSets } from './outcomeView';

export function createTextSegment(text: string): BreakdownSegment {
  return { kind: 'text', text, isStruck: false, isTarget: false, labelIndex: null };
}

/** Returns `+ 2` or `- 1` for each nonzero value. */
export function listAddends(values: readonly number[]): string[] {
  return values.filter(Boolean).map((value) => `${value < 0 ? '-' : '+'} ${Math.abs(value)}`);
}

/** Returns the unsigned value of a group, also in a dropped member, whose subtotal is 0. */
function getGroupValue({ group, dice, subtotal }: GroupResult): number {
  const isDropped = dice.every((die) => die.status !== 'counted');
  if (!isDropped) return subtotal * (group.sign ?? 1);
  return dice.reduce((sum, die) => sum + (die.status === 'dropped' ? die.value : 0), 0);
}

/** `formatTerm` replaces each group by a text made from its value. */
function buildSegments(
  { result, outcome }: RollEntry,
  formatTerm?: (value: string, group: PoolGroup) => string,
): BreakdownSegment[] {
  const diceSets = listTargetDiceSets(result);
  const formatValue = (groupResult: GroupResult) =>
    diceSets.includes(groupResult)
      ? groupResult.dice.flatMap((die) => (die.status === 'counted' ? die.value : [])).join(', ')
      : `${getGroupValue(groupResult)}`;
  const segments = buildBreakdownSegments(result, {
    adjustedTotal: outcome.total,
    formatTerm:
      formatTerm && ((groupResult) => formatTerm(formatValue(groupResult), groupResult.group)),
  });
  // The last two segments are the target's sum and its equals sign.
  return formatTerm && diceSets.length > 0 ? segments.slice(0, -2) : segments;
}

/** `4d6 (14) + 2 = 16` */
function buildGroupSubtotals(entry: RollEntry): BreakdownSegment[] {
  return buildSegments(entry, (value, group) => `${formatGroup(group)} (${value})`);
}

/** `14 + 2 = 16` */
function buildArithmetic(entry: RollEntry): BreakdownSegment[] {
  return buildSegments(entry, (value) => (value.startsWith('-') ? `(${value})` : value));
}

/** `14+2` */
function buildDenseArithmetic(entry: RollEntry): BreakdownSegment[] {
  const segments = buildArithmetic(entry);
  const equalsSignIndex = segments.findIndex(({ kind }) => kind === 'total') - 1;
  return segments
    .slice(0, equalsSignIndex)
    .filter(({ kind }) => kind !== 'label')
    .map((segment) => ({ ...segment, text: segment.text.replaceAll(' ', '') }));
}

/** `4d6 + 2` */
function buildFormula({ result }: RollEntry): BreakdownSegment[] {
  return [createTextSegment(formatFormula({ ...result.pool, repeatCount: 1 }))];
}

const GROUP_FORM_BUILDERS = [buildSegments, buildGroupSubtotals, buildFormula];
const SUM_FORM_BUILDERS = [
  buildSegments,
  buildGroupSubtotals,
  buildArithmetic,
  buildDenseArithmetic,
];

/**
 * Returns the most detailed breakdown whose text passes `fitsText`, or else the number of dice.
 * A form is built only after the longer ones have failed.
 */
export function fitBreakdown(
  entry: RollEntry,
  fitsText: (text: string) => boolean,
): BreakdownSegment[] {
  const { pool } = entry.result;
  // The arithmetic of a lone group would only repeat the total.
  const isLoneGroup = pool.groups.length === 1 && pool.modifier === 0 && !pool.expression;
  for (const buildForm of isLoneGroup ? GROUP_FORM_BUILDERS : SUM_FORM_BUILDERS) {
    const segments = buildForm(entry);
    if (fitsText(segments.map(getUnbrokenText).join(''))) return segments;
  }
  const dieCount = formatCount(countDice(pool), 'die', 'dice');
  return [createTextSegment([dieCount, ...listAddends([pool.modifier])].join(' '))];
}

/** Joins a group to its values, and a total to its unit, with no-break spaces. */
export function getUnbrokenText({ kind, text }: BreakdownSegment): string {
  return kind === 'group' || kind === 'total' ? text.replaceAll(' ', '\u00A0') : text;
}

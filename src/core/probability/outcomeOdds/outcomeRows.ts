import { GRADES } from '../../outcomes/matchRules';
import { formatRuleLabel } from '../../outcomes/ruleSets/describeRule';
import type { LabelledRule } from '../../outcomes/types';
import { findOutcome, formatOutcomeBounds, type OutcomeRange } from '../../presets';
import { getProbability } from '../queries';
import type { RollOdds } from '../rollOdds';
import type { OutcomeOdds } from './computeOutcomeOdds';

/** The less probable texts of a label with a value in it share one row. */
const MIN_ROW_PROBABILITY = 0.01;

const KIND_ORDER = [...GRADES, undefined, 'note'];

export interface OutcomeRow {
  label: string;
  probability: number;
  /** Absent on a row of the outcome table. */
  kind?: LabelledRule['kind'];
  /** The totals of a row of the outcome table. */
  boundsText?: string;
}

/** Returns null unless the rules tell success from failure, as an attack without a target does not. */
export function getSuccessOdds(odds: OutcomeOdds | null | undefined) {
  if (!odds) return null;
  const successRules = odds.labelOdds.filter(({ rule }) => rule.kind === 'success');
  const canSucceed = successRules.some(({ probabilities }) => probabilities.size > 0);
  if (!odds.isAlwaysGraded && !canSucceed) return null;
  const isAttack = successRules.some(({ rule }) => /\bhit$/i.test(formatRuleLabel(rule)));
  return { probability: odds.successProbability, goal: isAttack ? 'to hit' : 'to succeed' };
}

function listRuleRows({ rule, probabilities }: OutcomeOdds['labelOdds'][number]): OutcomeRow[] {
  const { kind } = rule;
  const allRows = Array.from(probabilities, ([label, probability]) => ({
    kind,
    label,
    probability,
  }));
  const rows = allRows.filter((row) => row.probability >= MIN_ROW_PROBABILITY);
  const rareRows = allRows.filter((row) => row.probability < MIN_ROW_PROBABILITY);
  rows.sort(
    (left, right) => left.label.length - right.label.length || (left.label < right.label ? -1 : 1),
  );
  if (rows.length > 0 && rareRows.length <= 1) return [...rows, ...rareRows];
  const probability = rareRows.reduce((sum, row) => sum + row.probability, 0);
  return [...rows, { kind, label: formatRuleLabel(rule), probability }];
}

function listTableRows(
  { distribution, outcomeOdds }: RollOdds,
  table: readonly OutcomeRange[],
): OutcomeRow[] {
  if (outcomeOdds?.isAlwaysGraded) return [];
  const ungradedProbabilities = new Map<OutcomeRange | undefined, number>();
  outcomeOdds?.ungradedTotals.forEach((probability, total) => {
    const outcome = findOutcome(table, total);
    ungradedProbabilities.set(outcome, (ungradedProbabilities.get(outcome) ?? 0) + probability);
  });
  return table.map((outcome) => ({
    label: outcome.label,
    boundsText: formatOutcomeBounds(outcome),
    probability: outcomeOdds
      ? (ungradedProbabilities.get(outcome) ?? 0)
      : getProbability(distribution, outcome),
  }));
}

/** Lists the outcomes from best to worst, then the table, then the notes. Equal labels merge. */
export function listOutcomeRows(odds: RollOdds, table: readonly OutcomeRange[] = []): OutcomeRow[] {
  const ruleRows = odds.outcomeOdds?.labelOdds.flatMap(listRuleRows) ?? [];
  const rowsByKey = new Map<string, OutcomeRow>();
  for (const row of [...ruleRows, ...listTableRows(odds, table)]) {
    const key = `${row.kind === 'note' ? 'note' : 'outcome'} ${row.label.toLowerCase()}`;
    const previousRow = rowsByKey.get(key) ?? { ...row, probability: 0, boundsText: undefined };
    rowsByKey.set(key, {
      ...(previousRow.probability >= row.probability ? previousRow : row),
      probability: previousRow.probability + row.probability,
      boundsText: [previousRow.boundsText, row.boundsText].filter(Boolean).join(', '),
    });
  }
  const rows = [...rowsByKey.values()];
  // The sum for the only possible outcome can miss 1 by a rounding error.
  const possibleRows = rows.filter(({ kind, probability }) => kind !== 'note' && probability > 0);
  if (odds.outcomeOdds?.isAlwaysGraded && possibleRows.length === 1)
    possibleRows[0].probability = 1;
  return rows.sort((left, right) => KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind));
}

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

type LabelOdds = OutcomeOdds['labelOdds'][number];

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
  if (odds.ungradedProbability > 0 && (odds.lacksTarget || !canSucceed)) return null;
  const isAttack = successRules.some(({ rule }) => /\bhit$/i.test(formatRuleLabel(rule)));
  return { probability: odds.successProbability, verb: isAttack ? 'hit' : 'succeed' };
}

/** `peerOdds` holds the odds of the same rule in each compared roll, and decides the rows. */
function listRuleRows({ rule, probabilities }: LabelOdds, peerOdds: LabelOdds[]): OutcomeRow[] {
  const { kind } = rule;
  const labels = new Set(peerOdds.flatMap((peer) => [...peer.probabilities.keys()]));
  const rows: OutcomeRow[] = [];
  const rareRows: OutcomeRow[] = [];
  for (const label of labels) {
    const isRare = peerOdds.every(
      (peer) => (peer.probabilities.get(label) ?? 0) < MIN_ROW_PROBABILITY,
    );
    (isRare ? rareRows : rows).push({ kind, label, probability: probabilities.get(label) ?? 0 });
  }
  rows.sort(
    (left, right) => left.label.length - right.label.length || (left.label < right.label ? -1 : 1),
  );
  if (rows.length > 0 && rareRows.length <= 1) return [...rows, ...rareRows];
  const probability = rareRows.reduce((sum, row) => sum + row.probability, 0);
  return [...rows, { kind, label: formatRuleLabel(rule), probability }];
}

/** Lists what the rolls without a grade give. */
function listUngradedRows(
  { distribution, outcomeOdds }: RollOdds,
  table: readonly OutcomeRange[],
): OutcomeRow[] {
  if (outcomeOdds?.ungradedProbability === 0) return [];
  if (outcomeOdds?.lacksTarget && table.length === 0) {
    return [{ label: 'Depends on the target', probability: outcomeOdds.ungradedProbability }];
  }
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

function getRowKey({ kind, label }: OutcomeRow): string {
  return `${kind === 'note' ? 'note' : 'outcome'} ${label.toLowerCase()}`;
}

/**
 * Lists the outcomes from best to worst, then the table, then the notes. Equal labels merge.
 *
 * @param peers Odds under the same rules, `odds` included. Each of them gets the same rows.
 */
export function listOutcomeRows(
  odds: RollOdds,
  table: readonly OutcomeRange[] = [],
  peers: readonly RollOdds[] = [odds],
): OutcomeRow[] {
  const ruleRows = (odds.outcomeOdds?.labelOdds ?? []).flatMap((labelOdds, index) =>
    listRuleRows(
      labelOdds,
      peers.flatMap((peer) => peer.outcomeOdds?.labelOdds[index] ?? []),
    ),
  );
  const rowsByKey = new Map<string, OutcomeRow>();
  for (const row of [...ruleRows, ...listUngradedRows(odds, table)]) {
    const key = getRowKey(row);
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
  if (odds.outcomeOdds?.ungradedProbability === 0 && possibleRows.length === 1)
    possibleRows[0].probability = 1;
  return rows.sort((left, right) => KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind));
}

/**
 * Lists the outcomes of rolls that differ only in their dice, with one probability per item of
 * `oddsList`. It is undefined for an item without outcome odds.
 */
export function compareOutcomeRows(
  oddsList: readonly (RollOdds | null | undefined)[],
  table?: readonly OutcomeRange[],
) {
  const peers = oddsList.flatMap((odds) => (odds && odds.outcomeOdds !== null ? [odds] : []));
  const columns = oddsList.map((odds) => {
    const rows = odds && peers.includes(odds) ? listOutcomeRows(odds, table, peers) : [];
    return new Map(rows.map((row) => [getRowKey(row), row]));
  });
  return Array.from(columns[0], ([key, { label, kind }]) => ({
    label,
    kind,
    probabilities: columns.map((rowsByKey) => rowsByKey.get(key)?.probability),
  }));
}

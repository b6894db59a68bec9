/** A roll as plain text: spoken and copied. */
import { formatBreakdown, formatTotal, type RollEntry } from '@/core';

import { sortEntries, type EntryOrder } from './entryOrder';
import {
  buildOutcomeView,
  countSuccessfulEntries,
  formatOutcomeView,
  formatSuccessCount,
} from './outcomeView';
import { formatRollName, isPartialReroll, listChainRolls, type ChainedRoll } from './rollNames';
import { listSubtotalViews } from './subtotalViews';

const MAX_BRIEF_TOTAL_COUNT = 3;

/** Returns the total after the outcome rules, with its unit: `17` or `7 successes`. */
export function formatEntryTotal({ result, outcome }: RollEntry): string {
  return formatTotal({ pool: result.pool, total: outcome.total });
}

/** Returns `17` for a single roll, and `7 of 16`, `12, 4` or `(8 rolls)` for a repeated one. */
export function formatBriefResult(entries: readonly RollEntry[]): string {
  const successes = countSuccessfulEntries(entries);
  if (successes) return `${successes.count} of ${entries.length}`;
  if (entries.length > MAX_BRIEF_TOTAL_COUNT) return `(${entries.length} rolls)`;
  return entries.map(({ outcome }) => outcome.total).join(', ');
}

/** Lists the name, a line per entry that starts with `formatEntry`, and the success count. */
function listReportLines(
  entries: readonly RollEntry[],
  formatEntry: (entry: RollEntry) => string,
  continuesChain: boolean,
): string[] {
  const entryLines = entries.map((entry) => {
    const outcome = buildOutcomeView(entry);
    return [
      formatEntry(entry),
      ...(outcome ? [formatOutcomeView(outcome)] : []),
      ...listSubtotalViews(entry.result).map(({ text }) => text),
    ].join(', ');
  });
  return [
    formatRollName(entries[0].source, continuesChain),
    formatSuccessCount(entries),
    ...entryLines,
  ].filter((line) => line !== null);
}

/** Returns what a screen reader announces. */
export function describeRoll({ entries, previous }: ChainedRoll): string {
  const formatEntry = (entry: RollEntry) => `Rolled ${formatEntryTotal(entry)}`;
  return listReportLines(entries, formatEntry, previous !== null).join('. ');
}

function formatClipboardEntry({ result, outcome, repetition }: RollEntry): string {
  return (
    (repetition ? `#${repetition.index + 1}: ` : '') +
    formatBreakdown(result, { adjustedTotal: outcome.total }) +
    (isPartialReroll(result) ? ' (partial reroll)' : '')
  );
}

/** Returns the whole chain that ends in `roll`. `order` applies to the entries of `roll` itself. */
export function formatClipboardText(roll: ChainedRoll, order: EntryOrder = 'rolled'): string {
  return [...listChainRolls(roll.previous), sortEntries(roll.entries, order)]
    .flatMap((entries, index) => listReportLines(entries, formatClipboardEntry, index > 0))
    .join('\n');
}

/** The title above the dice. */
import {
  formatFormula,
  isSameDieKind,
  type DieType,
  type Pool,
  type RollEntry,
  type RollRequest,
} from '@/core';

import {
  CHAIN_SEPARATOR,
  formatSourceName,
  listChainRolls,
  listSourceEffects,
  type ChainedRoll,
} from './rollNames';
import { formatBriefResult, formatEntryTotal } from './rollReports';
import { fitsTextBox, type TextBox } from './textMetrics';

const TITLE_STYLES = [
  { fontSize: 13, lineCount: 1 },
  { fontSize: 11, lineCount: 2 },
];

export interface TitleSubject extends Pick<RollRequest, 'pool' | 'source'> {
  previous: ChainedRoll | null;
  isPartial: boolean;
  customDice: readonly DieType[];
}

/** Returns the formula without a constant target, which the target button shows. */
function formatPoolTitle(pool: Pool, customDice: readonly DieType[]): string {
  const { groups, target } = pool;
  const formula = formatFormula(
    target?.expression.kind === 'constant' ? { ...pool, target: undefined } : pool,
  );
  const dieLabel =
    groups.length === 1 && customDice.find((die) => isSameDieKind(die, groups[0]))?.label;
  return dieLabel ? `${dieLabel}, ${formula}` : formula;
}

/** Returns an earlier roll of a chain: `Longsword 30`, `Goblins 7 of 16`, `14 successes`. */
function formatChainLink(entries: readonly RollEntry[], chainIndex: number): string {
  const name = formatSourceName(entries[0].source, chainIndex > 0);
  if (name) return `${name} ${formatBriefResult(entries)}`;
  return entries.length > 1 ? formatBriefResult(entries) : formatEntryTotal(entries[0]);
}

/** Lists the titles from the whole chain down to the roll's own name. */
function listTitleForms({ pool, source, previous, isPartial, customDice }: TitleSubject): string[] {
  const sourceName = formatSourceName(source, previous !== null);
  const ownTitle = [
    sourceName ?? formatPoolTitle(pool, customDice),
    ...listSourceEffects(source),
    ...(isPartial ? ['partial reroll'] : []),
  ].join(', ');
  const links = listChainRolls(previous).map(formatChainLink);
  const prefixes = links.map((_, index) => (index === 0 ? links : ['…', ...links.slice(index)]));
  // The text of a table's row says what the dice that it names are for.
  const { grade, label } = previous?.entries[0].outcome ?? {};
  if (!sourceName && !grade && label && previous?.entries.length === 1) prefixes.unshift([label]);
  return [...prefixes, []].map((prefix) => [...prefix, ownTitle].join(CHAIN_SEPARATOR));
}

/** Returns the most complete title that fits `width`, or else the shortest. */
export function fitRollTitle(
  subject: TitleSubject,
  width: number,
): { text: string } & Omit<TextBox, 'width'> {
  const candidates = listTitleForms(subject).flatMap((text) =>
    TITLE_STYLES.map((style) => ({ text, ...style })),
  );
  return (
    candidates.find(({ text, ...style }) => fitsTextBox(text, { ...style, width })) ??
    candidates[candidates.length - 1]
  );
}

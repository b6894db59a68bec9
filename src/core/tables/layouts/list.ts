/** Layouts without ranges, whose items take the totals of the formula in order. */
import { STANDARD_SIDES } from '../../dice/limits';
import { MAX_OUTCOME_COUNT } from '../../presets/limits';
import type { TotalRange } from '../../probability/types';
import { isBlankCell } from '../cleanLabel';
import { countRunTotals, listTotals } from '../coverage';
import { BULLET } from '../rangeSyntax';
import type { Candidate, Entry, Row } from '../types';

type Item = Omit<Entry, 'range'>;

/** A bullet or checkbox, a letter, or the `1.` that Markdown lets every item repeat. */
const ITEM_MARKER = new RegExp(String.raw`^(?:${BULLET}(?:\[[ x]\] )?|[1a-z][.)]\s+)`);
const DICE_TITLE = /\(\d*d(?:\d+|%)\)$|^(?:table|roll)\b.*\d/i;

/** Gives each item `totalsPerItem` consecutive totals of `runs`. */
function numberItems(
  items: readonly Item[],
  runs: readonly TotalRange[],
  totalsPerItem = 1,
): Entry[] {
  const totals = listTotals(runs, items.length * totalsPerItem);
  return items.map(({ row, label }, index) => ({
    row,
    label,
    range: { min: totals[index * totalsPerItem], max: totals[(index + 1) * totalsPerItem - 1] },
  }));
}

/** True when the first row has a word above a column of numbers. */
function namesNumericColumn([firstRow, ...otherRows]: readonly Row[]): boolean {
  return firstRow.cells.some(
    (cell, index) =>
      index > 0 &&
      /^\D+$/.test(cell) &&
      otherRows.every(({ cells }) => /^\d/.test(cells[index] ?? '')),
  );
}

/** Counts the leading rows that are marked as a title or heading, not merely first. */
function countHeadingRows(rows: readonly Row[]): number {
  const firstItemIndex = rows.findIndex(({ text }) => ITEM_MARKER.test(text));
  if (
    firstItemIndex > 0 &&
    rows.length > 2 * firstItemIndex &&
    rows.slice(firstItemIndex).every(({ text }) => ITEM_MARKER.test(text))
  ) {
    return firstItemIndex;
  }
  const isSpaced =
    rows.slice(3).some(({ isAfterBlankLine }) => isAfterBlankLine) || rows.length < 4;
  const isHeading = ({ text, isHeading: isMarked }: Row, index: number) =>
    isMarked ||
    text.endsWith(':') ||
    (index === 0 && namesNumericColumn(rows)) ||
    (index < 2 && !isSpaced && rows[index + 1].isAfterBlankLine) ||
    (index === 0 &&
      (DICE_TITLE.test(text) || new RegExp(`^(?:1?d)?${rows.length - 1} [A-Z]`).test(text)) &&
      !/\d/.test(rows[1].text));
  return (
    rows
      .slice(0, Math.min(4, rows.length - 1))
      .map(isHeading)
      .lastIndexOf(true) + 1
  );
}

/** Where items have markers, a row without one continues the item above. */
function listItems(rows: readonly Row[]): Item[] {
  const markedCount = rows.filter(({ text }) => ITEM_MARKER.test(text)).length;
  const hasMarkers = markedCount > 1 && ITEM_MARKER.test(rows[0].text);
  const items: Item[] = [];
  for (const row of rows) {
    const label = row.text.replace(ITEM_MARKER, '');
    if (hasMarkers && label.length === row.text.length)
      items[items.length - 1].label += ` ${label}`;
    else items.push({ row, label });
  }
  return items;
}

/** Returns the cells of delimited rows, or the comma-separated items of a single line. */
function listCellItems(rows: readonly Row[]): Item[] {
  return rows.flatMap((row) => {
    const isOnlyLine = rows.length === 1 && row.cells.length === 1;
    const cells = isOnlyLine
      ? row.text.split(row.text.includes(';') ? ';' : ',', MAX_OUTCOME_COUNT + 1)
      : row.cells;
    return cells.filter((cell) => !isBlankCell(cell.trim())).map((label) => ({ row, label }));
  });
}

/** Returns the ways to read `rows` as a plain list, likeliest first. Without `runs` it starts at 1. */
export function readLists(
  rows: readonly Row[],
  runs: readonly TotalRange[] | undefined,
): Candidate[] {
  const totalCount = runs && countRunTotals(runs);
  const createCandidate = (
    layoutName: string,
    skippedCount: number,
    getItems = listItems,
  ): Candidate => ({
    layoutName,
    entries: numberItems(getItems(rows.slice(skippedCount)), runs ?? [{ min: 1, max: 1 }]),
    skippedRows: rows.slice(0, skippedCount),
  });

  const isEveryRowNeeded = rows.length === totalCount && !rows[0].isHeading;
  const headingCount = isEveryRowNeeded ? 0 : countHeadingRows(rows);
  const list = createCandidate('A list, numbered in order', headingCount);
  const itemCount = list.entries.length;
  if (itemCount === totalCount) return [list];

  const cellList = createCandidate('A list, numbered across', headingCount, listCellItems);
  if (
    cellList.entries.length === totalCount ||
    (!runs && itemCount === 1 && cellList.entries.length > 2)
  )
    return [cellList];

  // One line too many for the die may be a title that nothing marks as one.
  const mayHaveTitle = runs
    ? itemCount - 1 === totalCount
    : itemCount > 6 && STANDARD_SIDES.includes(itemCount - 1);
  if (!mayHaveTitle || headingCount > 0 || ITEM_MARKER.test(rows[0].text)) return [list];
  return [createCandidate('A title, then a list', 1), list].map((candidate) => ({
    ...candidate,
    needsConfirmation: true,
  }));
}

/** Shares the totals of `runs` equally among the entries of `candidate`, if their count allows. */
export function renumberEntries(candidate: Candidate, runs: readonly TotalRange[]): Candidate[] {
  const totalCount = countRunTotals(runs);
  const totalsPerItem = totalCount / candidate.entries.length;
  if (candidate.entries.length < 2 || totalsPerItem % 1 !== 0 || totalCount > MAX_OUTCOME_COUNT)
    return [];
  return [
    {
      layoutName:
        totalsPerItem === 1
          ? 'Renumbered for this formula'
          : `Renumbered, ${totalsPerItem} totals each`,
      entries: numberItems(candidate.entries, runs, totalsPerItem),
      skippedRows: candidate.skippedRows,
    },
  ];
}

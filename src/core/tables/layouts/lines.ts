/** Layouts with one outcome per line and no delimiter: `1-3 Wolves`, or `Hit 15+`. */
import { findOverlap, sortByMinimum } from '../../presets/presetValidation';
import { startsInLowerCase } from '../cleanLabel';
import {
  collectEntries,
  collectUnwrappedEntries,
  MIN_WRAPPED_LINE_LENGTH,
} from '../collectEntries';
import {
  computeAdjacentFraction,
  isBareNumber,
  isSingleTotal,
  isSuccessor,
  matchLeadingRanges,
  parseRangeCell,
  UNSPACED_DASH,
  type RangeMatch,
} from '../rangeSyntax';
import type { Candidate, Entry, Row } from '../types';

interface NumberedRow {
  row: Row;
  /** Longest first, and never empty. */
  matches: RangeMatch[];
}

const MAX_FOOTNOTE_COUNT = 4;
const MAX_TRAILING_RANGE_LENGTH = 20;

function findCommonestSeparator(matches: readonly RangeMatch[]): string | undefined {
  const counts = new Map<string, number>();
  for (const { separator } of matches) counts.set(separator, (counts.get(separator) ?? 0) + 1);
  return [...counts].sort((left, right) => right[1] - left[1])[0]?.[0];
}

function getLabel(row: Row, match: RangeMatch): string {
  return row.text.slice(match.endIndex);
}

function listNumberedRows(rows: readonly Row[]): NumberedRow[] {
  const numberedRows = rows
    .map((row) => ({ row, matches: matchLeadingRanges(row.text) }))
    .filter(({ matches }) => matches.length > 0);
  const separator = findCommonestSeparator(numberedRows.map(({ matches }) => matches[0]));
  return numberedRows.map(({ row, matches }) => {
    if (matches.length === 1) return { row, matches };
    const [{ range }, totalMatch] = matches;
    if (totalMatch.separator === UNSPACED_DASH && separator !== UNSPACED_DASH) {
      return { row, matches: [matches[0]] };
    }
    const isReversed = (range.min ?? -Infinity) > (range.max ?? Infinity);
    return { row, matches: isReversed ? [totalMatch] : matches };
  });
}

function isRowSuccessor(lower: NumberedRow, upper: NumberedRow | undefined): boolean {
  return lower.matches.some(({ range }) =>
    upper?.matches.some((match) => isSuccessor(range, match.range)),
  );
}

/** A title such as `20 Things in a Pocket` precedes the first row, and repeats a later total. */
function isNumberedTitle([first, ...others]: readonly NumberedRow[]): boolean {
  if (others.length < 3 || !isBareNumber(first.matches[0])) return false;
  const total = first.matches[0].range.min ?? 0;
  return (
    total > 2 &&
    others[0].matches[0].range.min === 1 &&
    others.some(({ matches }) => (matches[0].range.zeroValue ?? matches[0].range.max) === total)
  );
}

/** Returns the index of the first of the last rows that explain marks such as `Longbow1`. */
function findFootnoteIndex(numberedRows: readonly NumberedRow[]): number {
  const index = numberedRows.map(({ matches }) => matches[0].range.max).lastIndexOf(1);
  const isFootnote =
    index >= Math.max(3, numberedRows.length - MAX_FOOTNOTE_COUNT) &&
    numberedRows.some(({ row }) => /[a-z)]1\b/.test(row.text));
  return isFootnote ? index : numberedRows.length;
}

function hasLowerCaseLabel({ row, matches }: NumberedRow): boolean {
  return startsInLowerCase(getLabel(row, matches[matches.length - 1]));
}

function hasLabel({ row, matches }: NumberedRow): boolean {
  return getLabel(row, matches[0]) !== '';
}

/** True when `current` is written unlike `tableRows`, the rows above it. */
function isStyledAsProse(current: NumberedRow, tableRows: readonly NumberedRow[]): boolean {
  const previous = tableRows[tableRows.length - 1];
  const { row, matches } = current;
  const lacksLabel = !hasLabel(current) && hasLabel(previous);
  const isPageNumber = lacksLabel && isBareNumber(matches[0]);
  const mayBeWrapped =
    row.lineNumber > previous.row.lineNumber + 1 ||
    previous.row.text.length >= MIN_WRAPPED_LINE_LENGTH;
  if (isPageNumber || !mayBeWrapped) return isPageNumber;
  const hasOtherCase =
    hasLowerCaseLabel(current) && ![previous, tableRows[0]].some(hasLowerCaseLabel);
  const hasOtherSeparator = matches.every(({ separator }) =>
    previous.matches.every((match) => match.separator !== separator),
  );
  return lacksLabel || hasOtherCase || (hasOtherSeparator && isSingleTotal(matches[0].range));
}

/**
 * Removes the rows whose number is prose, as in the wrapped line `20 silver for help`. Such a row
 * breaks the sequence and is also written unlike the others; a mistyped range does only the first.
 */
function removeProseRows(numberedRows: readonly NumberedRow[]): NumberedRow[] {
  const bodyRows = numberedRows.slice(
    isNumberedTitle(numberedRows) ? 1 : 0,
    findFootnoteIndex(numberedRows),
  );
  const tableRows = bodyRows.slice(0, 1);
  for (let index = 1; index < bodyRows.length; index++) {
    const [previous, current] = [tableRows[tableRows.length - 1], bodyRows[index]];
    const isAscending =
      isRowSuccessor(previous, current) && !isRowSuccessor(previous, bodyRows[index + 1]);
    const isDescending =
      isRowSuccessor(current, previous) &&
      (tableRows.length === 1 || isRowSuccessor(previous, tableRows.at(-2)));
    if (isAscending || isDescending || !isStyledAsProse(current, tableRows))
      tableRows.push(current);
  }
  return tableRows;
}

/** Keeps the match that the next row continues, when only one of the two is continued. */
function narrowMatches(
  { row, matches }: NumberedRow,
  nextRow: NumberedRow | undefined,
): NumberedRow {
  if (matches.length === 1 || !nextRow || matches[0].range.totals) return { row, matches };
  const continuedMatches = matches.filter((match) =>
    isRowSuccessor({ row, matches: [match] }, nextRow),
  );
  return { row, matches: continuedMatches.length === 1 ? continuedMatches : matches };
}

function buildLeadingCandidate(
  rows: readonly Row[],
  numberedRows: readonly NumberedRow[],
  prefersTotal: boolean,
): Candidate {
  const entriesByRow = new Map<Row, Entry>();
  let penalty = prefersTotal ? 0.5 : 0;
  const selectedMatches = numberedRows.map(({ row, matches }) => {
    const match = matches[prefersTotal ? matches.length - 1 : 0];
    // `1 - 1 wolf` is rarely the range from 1 to 1.
    if (!prefersTotal && matches.length > 1 && isSingleTotal(match.range)) penalty += 1;
    entriesByRow.set(row, { row, range: match.range, label: getLabel(row, match) });
    return match;
  });
  const commonestSeparator = findCommonestSeparator(selectedMatches);
  penalty += selectedMatches.filter(({ separator }) => separator !== commonestSeparator).length;
  return {
    ...collectEntries(
      rows,
      rows.map((row) => entriesByRow.get(row) ?? null),
    ),
    layoutName: prefersTotal ? 'One total starts each line' : 'Totals start each line',
    penalty,
    hasBareNumbers:
      selectedMatches.every(isBareNumber) &&
      numberedRows.every(({ row }) => row.cells.length === 1 || !parseRangeCell(row.cells[0])),
  };
}

export function readLeadingRanges(rows: readonly Row[]): Candidate[] {
  const numberedRows = removeProseRows(listNumberedRows(rows)).map((numberedRow, index, all) =>
    narrowMatches(numberedRow, all[index + 1]),
  );
  const isAmbiguous = numberedRows.some(({ matches }) => matches.length > 1);
  return (isAmbiguous ? [false, true] : [false]).map((prefersTotal) =>
    buildLeadingCandidate(rows, numberedRows, prefersTotal),
  );
}

function matchTrailingRange(row: Row): (Entry & { separator: string }) | null {
  const tail = row.text.slice(-MAX_TRAILING_RANGE_LENGTH);
  if (!/\d/.test(tail)) return null;
  for (const { index, 0: boundary } of tail.matchAll(/(?:[\s:=→]|\.{2,}|[-–—]\s)+/g)) {
    const rangeText = tail.slice(index + boundary.length);
    const range = parseRangeCell(rangeText);
    if (!range) continue;
    const label = row.text.slice(0, row.text.length - tail.length + index);
    return { row, range, label, separator: boundary.trim() };
  }
  return null;
}

export function hasLeadingOrTrailingRange(row: Row): boolean {
  return matchLeadingRanges(row.text).length > 0 || matchTrailingRange(row) !== null;
}

export function readTrailingRanges(rows: readonly Row[]): Candidate[] {
  const entries = rows.map(matchTrailingRange).filter((entry) => entry !== null);
  const ranges = entries.map(({ range }) => range);
  // Numbers that repeat in no order are statistics of a list's items.
  const isScattered = computeAdjacentFraction(ranges) < 0.5 && findOverlap(sortByMinimum(ranges));
  if (entries.length < rows.length / 2 || isScattered) return [];
  return [
    {
      ...collectUnwrappedEntries(rows, entries),
      layoutName: 'Totals end each line',
      hasBareNumbers:
        entries.every(({ range }) => isSingleTotal(range)) && entries.some(isBareNumber),
    },
  ];
}

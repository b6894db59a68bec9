/** Layouts in which one die gives the tens of a total and another its units. */
import { collectEntries, collectUnwrappedEntries } from '../collectEntries';
import { computeAdjacentFraction, isSingleTotal, parseRangeCell } from '../rangeSyntax';
import type { Candidate, Entry, RangeToken, Row } from '../types';
import type { RangeColumn } from './columns';

const MAX_HEADING_ROW_COUNT = 8;

/** Returns the digits that a heading such as `3`, `1-2` or `30` stands for. */
function listDigits(range: RangeToken | null): number[] {
  if (!range || range.min === null || range.max === null || range.min < 0) return [];
  const { min, max } = range;
  if (max <= 9) return Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return min === max && min % 10 === 0 && min < 100 ? [min / 10] : [];
}

function createEntries(row: Row, label: string, tens: number[], units: number[]): Entry[] {
  if (units.length === 0) return [];
  return tens.map((digit) => {
    const [min, max] = [digit * 10 + units[0], digit * 10 + units[units.length - 1]];
    return { row, label, range: min === 0 ? { min, max, zeroValue: 100 } : { min, max } };
  });
}

/** Returns the headings of a grid's columns, without its corner cell, or null for any other row. */
function parseGridHeadings({ cells }: Row): RangeToken[] | null {
  const ranges = cells
    .slice(0, 12)
    .filter(Boolean)
    .map((cell) => parseRangeCell(cell));
  const headings = ranges.slice(ranges[0] ? 0 : 1);
  const digits = headings.flatMap(listDigits);
  const isSequence = digits[0] <= 1 && digits.every((digit, index) => digit === digits[0] + index);
  const isValid =
    headings.length > 1 && isSequence && headings.every((range) => listDigits(range).length > 0);
  return isValid ? headings.filter((range) => range !== null) : null;
}

/** Rows give the tens, unless the columns are headed `10`, `20` and so on. */
export function readGrid(rows: readonly Row[]): Candidate[] {
  const rowHeadings = rows.slice(0, MAX_HEADING_ROW_COUNT).map(parseGridHeadings);
  const headings = rowHeadings.find(Boolean);
  if (!headings) return [];
  const hasTensColumns = headings.some(({ min }) => (min ?? 0) >= 10);
  const entries = rows.slice(rowHeadings.indexOf(headings) + 1).flatMap((row) => {
    const rowDigits = listDigits(parseRangeCell(row.cells[0]));
    return headings.flatMap((heading, index) => {
      const label = row.cells[index + 1] ?? '';
      return hasTensColumns
        ? createEntries(row, label, listDigits(heading), rowDigits)
        : createEntries(row, label, rowDigits, listDigits(heading));
    });
  });
  if (entries.filter(({ label }) => label === '').length >= entries.length / headings.length)
    return [];
  return [{ ...collectUnwrappedEntries(rows, entries), layoutName: 'A grid of tens and units' }];
}

/** Reads a tens column beside a units column. A blank tens cell repeats the one above. */
export function readDigitColumns(
  rows: readonly Row[],
  columns: readonly RangeColumn[],
): Candidate[] {
  if (columns[1]?.index !== 1) return [];
  const [tensColumn, unitsColumn] = columns;
  if (!tensColumn.ranges.every(isSingleTotal)) return [];
  let tens: number[] = [];
  const rowEntries = rows.map((row, index) => {
    if (row.cells[0] !== '') tens = listDigits(tensColumn.rowRanges[index]);
    const units = listDigits(unitsColumn.rowRanges[index]);
    return createEntries(row, row.cells.slice(2).join('\t'), tens, units).at(0) ?? null;
  });
  const candidate = collectEntries(rows, rowEntries);
  const isSequence = computeAdjacentFraction(candidate.entries.map(({ range }) => range)) > 0.6;
  return isSequence ? [{ ...candidate, layoutName: 'Tens and units in two columns' }] : [];
}

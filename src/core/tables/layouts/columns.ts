/** Layouts of delimited cells, in which whole columns hold ranges. */
import { quoteExcerpt } from '../../presets/formatOutcome';
import { cleanLabel, isBlankCell } from '../cleanLabel';
import { collectEntries, collectUnwrappedEntries } from '../collectEntries';
import {
  computeAdjacentFraction,
  isSingleTotal,
  isSuccessor,
  parseRangeCell,
} from '../rangeSyntax';
import { MAX_COLUMN_COUNT } from '../splitRows';
import type { Candidate, RangeToken, Row } from '../types';
import { findAmountHeadings } from './amountColumns';

export interface RangeColumn {
  index: number;
  /** Parallel to the rows. */
  rowRanges: (RangeToken | null)[];
  /** `rowRanges` without its nulls. */
  ranges: RangeToken[];
  adjacentFraction: number;
}

/** Bounds the number of candidates in a wide table of numbers. */
const MAX_RANGE_COLUMN_COUNT = 20;
const MAX_HEADING_ROW_COUNT = 3;

/** Returns null unless at least half of the filled cells below the headings are ranges. */
function parseRangeColumn(rows: readonly Row[], index: number): RangeColumn | null {
  const rowRanges: (RangeToken | null)[] = [];
  const ranges: RangeToken[] = [];
  let labelCount = 0;
  for (const { cells } of rows) {
    const cell = cells.length > 1 ? cells[index] : '';
    const range = parseRangeCell(cell);
    const mayBeHeading = ranges.length === 0 && rowRanges.length < MAX_HEADING_ROW_COUNT;
    if (range) ranges.push(range);
    else if (!mayBeHeading && !isBlankCell(cell)) labelCount++;
    if (labelCount > rows.length / 2) return null;
    rowRanges.push(range);
  }
  if (ranges.length === 0 || labelCount > ranges.length) return null;
  return { index, rowRanges, ranges, adjacentFraction: computeAdjacentFraction(ranges) };
}

export function listRangeColumns(rows: readonly Row[]): RangeColumn[] {
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  if (columnCount < 2 || columnCount > MAX_COLUMN_COUNT) return [];
  const columns: RangeColumn[] = [];
  for (let index = 0; index < columnCount && columns.length < MAX_RANGE_COLUMN_COUNT; index++) {
    const column = parseRangeColumn(rows, index);
    if (column) columns.push(column);
  }
  return columns;
}

function joinOtherCells(
  { cells }: Row,
  rangeColumnIndices: readonly number[],
  headings?: ReadonlyMap<number, string>,
): string {
  const labelCells: string[] = [];
  for (let index = 0; index < cells.length; index++) {
    if (rangeColumnIndices.includes(index)) continue;
    const cell = cells[index];
    const heading = headings?.get(index);
    labelCells.push(heading && !isBlankCell(cell) ? `${heading}: ${cell}` : cell);
  }
  return labelCells.join('\t');
}

function getLastRange({ ranges }: RangeColumn): RangeToken {
  return ranges[ranges.length - 1];
}

/** True when both columns divide the same totals differently, as "Day" and "Night" columns do. */
function areAlternatives(left: RangeColumn, right: RangeColumn): boolean {
  return (
    [left, right].every(
      ({ adjacentFraction, ranges }) => adjacentFraction > 0.8 || ranges.length === 1,
    ) &&
    left.ranges[0].min === right.ranges[0].min &&
    (getLastRange(left).zeroValue ?? getLastRange(left).max) ===
      (getLastRange(right).zeroValue ?? getLastRange(right).max) &&
    left.rowRanges.some((range, index) => range?.max !== right.rowRanges[index]?.max)
  );
}

function findHeading(rows: readonly Row[], { index, rowRanges }: RangeColumn): string | undefined {
  const headingRows = rows.slice(0, rowRanges.findIndex(Boolean)).reverse();
  return headingRows.find(({ cells }) => cells.length > 1 && !isBlankCell(cells[index]))?.cells[
    index
  ];
}

function describeColumn(rows: readonly Row[], column: RangeColumn): string {
  const heading = findHeading(rows, column);
  return heading
    ? `Column ${column.index + 1}, ${quoteExcerpt(cleanLabel(heading))}`
    : `Totals in column ${column.index + 1}`;
}

/** Returns one candidate per range column, with the other cells of each row as its label. */
export function readSingleColumns(
  rows: readonly Row[],
  columns: readonly RangeColumn[],
): Candidate[] {
  const keyColumns = columns.filter(
    (column) => column === columns[0] || column.adjacentFraction > 0.5,
  );
  return keyColumns.map((column) => {
    const alternatives = columns.filter((other) => areAlternatives(column, other));
    const rangeColumnIndices = [column, ...alternatives].map(({ index }) => index);
    const headings = findAmountHeadings(
      rows[column.rowRanges.findIndex(Boolean) - 1],
      rows.filter((_, index) => column.rowRanges[index]),
      rangeColumnIndices,
    );
    const rowEntries = rows.map((row, index) => {
      const range = column.rowRanges[index];
      return range && { row, range, label: joinOtherCells(row, rangeColumnIndices, headings) };
    });
    const isOwnRow = (_: unknown, index: number) =>
      rowEntries[index] !== null || !alternatives.some(({ rowRanges }) => rowRanges[index]);
    return {
      ...collectEntries(rows.filter(isOwnRow), rowEntries.filter(isOwnRow)),
      layoutName: describeColumn(rows, column),
      hasAlternatives: alternatives.length > 0,
      // A leading range outranks a later column that happens to count the rows.
      penalty: column.index === 0 ? 0 : 0.25,
      hasBareNumbers:
        column.index > 0 && column.adjacentFraction < 1 && column.ranges.every(isSingleTotal),
    };
  });
}

/** Reads neighbouring minimum and maximum columns. A blank maximum repeats the minimum. */
export function readBoundColumns(
  rows: readonly Row[],
  columns: readonly RangeColumn[],
): Candidate[] {
  return columns.flatMap((minColumn, columnIndex) => {
    const maxColumn = columns.at(columnIndex + 1);
    if (maxColumn?.index !== minColumn.index + 1) return [];
    if (![minColumn, maxColumn].every(({ ranges }) => ranges.every(isSingleTotal))) return [];
    const rowEntries = rows.map((row, index) => {
      const lower = minColumn.rowRanges[index];
      const upper = isBlankCell(row.cells[maxColumn.index]) ? lower : maxColumn.rowRanges[index];
      if (!lower || !upper) return null;
      const max = lower.min === 0 ? upper.max : (upper.zeroValue ?? upper.max);
      return {
        row,
        range: { ...lower, max },
        label: joinOtherCells(row, [minColumn.index, maxColumn.index]),
      };
    });
    const candidate = collectEntries(rows, rowEntries);
    const ranges = candidate.entries.map(({ range }) => range);
    if (computeAdjacentFraction(ranges) < Math.max(minColumn.adjacentFraction, 0.01)) return [];
    return [{ ...candidate, layoutName: 'Lowest and highest total in two columns' }];
  });
}

function continuesBlock(rows: readonly Row[], previous: RangeColumn, column: RangeColumn): boolean {
  const startsHigher = (column.ranges[0].min || Infinity) > (previous.ranges[0].min ?? 0);
  if (column.index < previous.index + 2 || !startsHigher) return false;
  const heading = findHeading(rows, column);
  if (heading !== undefined && heading === findHeading(rows, previous)) return true;
  const [firstRange, previousRange] = [column.ranges[0], getLastRange(previous)];
  const runsAcross = column.rowRanges.every(
    (range, index) => !range || isSuccessor(previous.rowRanges[index] ?? undefined, range),
  );
  if (runsAcross && previous.adjacentFraction < 0.5) return true;
  if (column.ranges.length === 1) return isSuccessor(previousRange, firstRange);
  // A mistyped bound at the seam must yield a message, not a table of the first block alone.
  return (
    column.adjacentFraction > 0.5 &&
    (isSuccessor(previousRange, firstRange) ||
      Math.abs((firstRange.min ?? 0) - (previousRange.max ?? 0) - 1) <= 1)
  );
}

/** Reads blocks that stand side by side, each with its range column first, or each with it last. */
export function readColumnBlocks(
  rows: readonly Row[],
  columns: readonly RangeColumn[],
): Candidate[] {
  const blocks = columns.slice(0, 1);
  for (const column of columns.slice(1)) {
    if (continuesBlock(rows, blocks[blocks.length - 1], column)) blocks.push(column);
  }
  if (blocks.length < 2) return [];

  const firstRow = rows[blocks[0].rowRanges.findIndex(Boolean)];
  const isRangeFirst = firstRow.cells.slice(0, blocks[0].index).every((cell) => cell === '');
  const continuationRows = new Set<Row>();
  const entries = blocks.flatMap((block, blockIndex) => {
    const startIndex = isRangeFirst ? block.index + 1 : (blocks[blockIndex - 1]?.index ?? -1) + 1;
    const endIndex = isRangeFirst ? blocks[blockIndex + 1]?.index : block.index;
    const getLabel = (row: Row) => row.cells.slice(startIndex, endIndex).join('\t');
    return rows.flatMap((row, rowIndex) => {
      const range = block.rowRanges[rowIndex];
      if (!range) return [];
      let label = getLabel(row);
      for (let index = rowIndex + 1; rows[index]?.cells[block.index] === ''; index++) {
        label += ` ${getLabel(rows[index])}`;
        continuationRows.add(rows[index]);
      }
      return [{ row, range, label }];
    });
  });
  if (entries.filter(({ label }) => label.trim() === '').length >= blocks[1].ranges.length)
    return [];
  const otherRows = rows.filter((row) => !continuationRows.has(row));
  return [{ ...collectUnwrappedEntries(otherRows, entries), layoutName: 'Blocks side by side' }];
}

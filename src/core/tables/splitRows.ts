import Papa from 'papaparse';

import { MAX_RANGE_LENGTH, parseRangeCell } from './rangeSyntax';
import type { Row } from './types';

/** A Markdown or ASCII-art rule, such as `|:--|---|` or `+====+`. */
const RULE = /^[\s|:+]*[-=─_][-=─_\s|:+┼]*$/;
/** The lines that decide whether a delimiter is worth applying to the whole text. */
const SAMPLE_LINE_COUNT = 24;
const MAX_SAMPLE_LENGTH = 60_000;
/** A wider row is no row of a table. */
export const MAX_COLUMN_COUNT = 100;

function createRows(records: readonly string[][]): Row[] {
  const rows: Row[] = [];
  let lineNumber = 1;
  let isAfterBlankLine = false;
  const rowsAboveRules: Row[] = [];
  for (const record of records) {
    const cells = record.map((cell) => cell.trim());
    const text = cells.join('\t').trim();
    if (text === '') {
      isAfterBlankLine = true;
    } else if (text.length > 1 && RULE.test(text)) {
      if (rows.length > 0 && !isAfterBlankLine) rowsAboveRules.push(rows[rows.length - 1]);
    } else {
      rows.push({
        lineNumber,
        cells,
        text,
        isAfterBlankLine,
        isHeading: /^#+(?: |[a-z]{2})/i.test(text),
      });
      isAfterBlankLine = false;
    }
    lineNumber += text.includes('\n') ? text.split('\n').length : 1;
  }
  // Rules under most rows are cell borders.
  const hasBorders = rowsAboveRules.length > Math.max(1, rows.length / 2);
  if (!hasBorders) for (const row of rowsAboveRules) row.isHeading = true;
  return rows;
}

function parseRecords(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // Quotes that break the CSV rules are part of the text; `fastMode` ignores them.
  return errors.length === 0
    ? data
    : Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode: true }).data;
}

/** Joins each cell for which `isContinuation` holds to the cell before it. */
function mergeCells(
  cells: readonly string[],
  delimiter: string,
  isContinuation: (previousCell: string, cell: string, previousIndex: number) => boolean,
): string[] {
  const mergedCells = cells.slice(0, 1);
  for (const cell of cells.slice(1)) {
    const index = mergedCells.length - 1;
    if (isContinuation(mergedCells[index], cell, index)) mergedCells[index] += delimiter + cell;
    else mergedCells.push(cell);
  }
  return mergedCells;
}

/** A pipe that is escaped, or inside a `[[page|text]]` link, is no border. A tab is a space. */
function splitMarkdownRow(line: string): string[] {
  const text = line.trim().replaceAll('\t', ' ');
  const content = text.slice(text.startsWith('|') ? 1 : 0, text.endsWith('|') ? -1 : undefined);
  if (!content.includes('\\|') && !content.includes('[[')) return content.split('|');
  return content
    .replace(/\\\||\[\[[^[\]]{0,400}\]\]|\|/g, (match) => (match === '|' ? '\t' : match))
    .split('\t');
}

function isRangeCell(cell: string): boolean {
  return cell.length <= MAX_RANGE_LENGTH && parseRangeCell(cell.trim()) !== null;
}

/** In typed text without quotes, `1, Wolves, hungry` and `2,1,000 gold` have two cells each. */
function splitAtPunctuation(text: string, delimiter: string): string[][] {
  const records = parseRecords(text, delimiter).map((cells) =>
    mergeCells(
      cells,
      delimiter,
      (previousCell, cell) =>
        cell.startsWith(' ') && !isRangeCell(previousCell) && !isRangeCell(cell),
    ),
  );
  const columnCount = Math.min(...records.map(({ length }) => (length > 1 ? length : Infinity)));
  const isThousandsGroup = (previousCell: string, cell: string, previousIndex: number) =>
    previousIndex > 0 && /^\d{3}\b/.test(cell) && /\d/.test(previousCell.slice(-1));
  return records.map((cells) =>
    cells.length > columnCount ? mergeCells(cells, delimiter, isThousandsGroup) : cells,
  );
}

function splitAtSpaces(text: string): string[][] {
  return text.split('\n').map((line) => line.trim().split('  ').filter(Boolean));
}

const SECONDARY_SPLITTERS = [
  (text: string) => splitAtPunctuation(text, ';'),
  (text: string) => splitAtPunctuation(text, ','),
  splitAtSpaces,
];

/** Splits at pipes or tabs, which are never punctuation. Other lines stay whole. */
export function splitRows(lines: readonly string[]): Row[] {
  const filledLines = lines.filter((line) => line.trim() !== '');
  const pipeLines = filledLines.filter((line) => line.includes('|'));
  const hasPipeBorder = pipeLines.some(
    (line) => line.trimStart().startsWith('|') || RULE.test(line),
  );
  const hasPipeAfterRange = pipeLines.some((line) => isRangeCell(line.split('|', 1)[0]));
  const hasPipeBeforeRange = pipeLines.some((line) =>
    isRangeCell(line.slice(line.lastIndexOf('|') + 1)),
  );
  if (
    hasPipeBorder ||
    hasPipeAfterRange ||
    (hasPipeBeforeRange && pipeLines.length > Math.max(1, filledLines.length / 2))
  ) {
    return createRows(lines.map(splitMarkdownRow));
  }
  const hasTabs = lines.some((line) => line.includes('\t'));
  return createRows(hasTabs ? parseRecords(lines.join('\n'), '\t') : lines.map((line) => [line]));
}

/** Returns the rows for each of semicolons, commas and aligning spaces that isolates ranges. */
export function listSecondarySplits(lines: readonly string[]): Row[][] {
  const sample = lines.slice(0, SAMPLE_LINE_COUNT).join('\n').slice(0, MAX_SAMPLE_LENGTH);
  return SECONDARY_SPLITTERS.filter((split) => {
    const records = split(sample).filter(({ length }) => length > 1 && length <= MAX_COLUMN_COUNT);
    const rangeRecords = records.filter((cells) => cells.some(isRangeCell));
    return rangeRecords.length > 0 && rangeRecords.length >= records.length / 2;
  }).map((split) => createRows(split(lines.join('\n'))));
}

/** Splits `1 3 Wolves` into a minimum, a maximum and a label. */
export function splitLeadingBounds(rows: readonly Row[]): Row[] {
  return rows.map((row) => {
    const match = /^(\d+) (\d+) /.exec(row.text);
    return {
      ...row,
      cells: match ? [match[1], match[2], row.text.slice(match[0].length)] : [row.text],
    };
  });
}

/** Returns the rows of a spreadsheet export whose rows have equally many cells, or null for other text. */
export function splitExportedRows(lines: readonly string[]): Row[] | null {
  const isExportedLine = (line: string) =>
    line.startsWith('"') ||
    line.includes(',"') ||
    line.endsWith(',') ||
    /^[^,]+,[a-z]/i.test(line.slice(0, 80));
  if (!lines.some(isExportedLine)) return null;
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), {
    delimiter: ',',
    newline: '\n',
  });
  const rows = createRows(data);
  return errors.length === 0 &&
    rows.length > 1 &&
    rows.every(({ cells }) => cells.length === rows[0].cells.length)
    ? rows
    : null;
}

import { isBlankCell, startsInLowerCase } from './cleanLabel';
import type { Candidate, Entry, Row } from './types';

/** A shorter line was not broken for lack of room. */
export const MIN_WRAPPED_LINE_LENGTH = 28;
const FOOTNOTE = /^(?:\\?[*†‡¹²³^]|\[\^|<sup>|(?:Note|NOTE|Source)s?\b|1 [A-Z][a-z])/;

function endsSentence(text: string): boolean {
  return /[.!?]["”)*_]*$/.test(text.slice(-4));
}

function endsMidPhrase(text: string): boolean {
  return /(?:[,;:(&]|\b(?:an?|the|of|and|or|to|in|on|with|for|by|from))$/.test(text.slice(-6));
}

function isSubheading(row: Row, previousRow: Row, entry: Entry): boolean {
  const { text } = row;
  if (text.length >= MIN_WRAPPED_LINE_LENGTH || endsSentence(text)) return false;
  if (row.isAfterBlankLine || text.endsWith(':')) return true;
  if (previousRow.text.length >= MIN_WRAPPED_LINE_LENGTH && !endsSentence(previousRow.text)) {
    return entry.row.cells.length > 2;
  }
  return entry.row.cells.length > 1 || /^[A-Z ]{4,}$/.test(text);
}

interface WrapContext {
  previousRow: Row;
  entry: Entry;
  isAfterLastEntry: boolean;
  /** True when an earlier entry continues on a second line. */
  hasWrappedEntry: boolean;
}

function isWrappedLine(row: Row, context: WrapContext): boolean {
  const { previousRow, entry, isAfterLastEntry, hasWrappedEntry } = context;
  if (row.cells.length > 1)
    return row.cells[0] === '' && !(isAfterLastEntry && row.isAfterBlankLine);
  if (entry.label.trim() === '') return entry.row.cells.length === 1;
  if (row.isHeading || /^\d+$/.test(row.text)) return false;
  if (isAfterLastEntry && FOOTNOTE.test(row.text)) return false;
  if (isAfterLastEntry && row.isAfterBlankLine) return false;
  if (startsInLowerCase(row.text) || endsMidPhrase(previousRow.text)) return true;
  if (!isAfterLastEntry || hasWrappedEntry) return !isSubheading(row, previousRow, entry);
  return entry.row.cells.length === 1 && previousRow.text.length >= MIN_WRAPPED_LINE_LENGTH;
}

/**
 * Completes `rowEntries`, which is parallel to `rows`. A row without an entry is either a wrapped
 * line, which joins the label above it, or a title, heading, page number or footnote.
 */
export function collectEntries(
  rows: readonly Row[],
  rowEntries: readonly (Entry | null)[],
): Omit<Candidate, 'layoutName'> {
  const entries: Entry[] = [];
  const skippedRows: Row[] = [];
  const headingTexts = new Set<string>();
  const lastEntryIndex = rowEntries.map(Boolean).lastIndexOf(true);
  let openEntry: Entry | null = null;
  let hasWrappedEntry = false;
  let hasParagraphs = false;
  let needsConfirmation = false;

  rows.forEach((sourceRow, index) => {
    const rowEntry = rowEntries[index];
    if (rowEntry) {
      openEntry = { ...rowEntry };
      entries.push(openEntry);
      return;
    }
    if (entries.length === 0) headingTexts.add(sourceRow.text);
    const isHeading = headingTexts.has(sourceRow.text);
    const isAfterLastEntry = index > lastEntryIndex;
    // Where labels have several paragraphs, a blank line does not end the last one.
    const row =
      isAfterLastEntry && hasParagraphs ? { ...sourceRow, isAfterBlankLine: false } : sourceRow;
    const context = { previousRow: rows[index - 1], isAfterLastEntry, hasWrappedEntry };
    if (openEntry && !isHeading && isWrappedLine(row, { ...context, entry: openEntry })) {
      openEntry.label += ` ${row.text}`;
      hasWrappedEntry = true;
      hasParagraphs ||= row.isAfterBlankLine;
      return;
    }
    skippedRows.push(row);
    if (isAfterLastEntry) openEntry = null;
    // Several filled cells make a row of the table, whose range is mistyped.
    const filledCellCount = row.cells.filter((cell) => !isBlankCell(cell)).length;
    needsConfirmation ||=
      !isHeading && !row.isHeading && filledCellCount > 1 && !isBlankCell(row.cells[0]);
  });
  return { entries, skippedRows, needsConfirmation };
}

/** Returns the rows of `rows` that no entry starts on. */
export function listUnusedRows(rows: readonly Row[], entries: readonly Entry[]): Row[] {
  const usedRows = new Set(entries.map(({ row }) => row));
  return rows.filter((row) => !usedRows.has(row));
}

/**
 * Completes a layout that cannot assign wrapped lines: a skipped row among `entries`, other than
 * a repeated heading, may hold part of a label.
 */
export function collectUnwrappedEntries(
  rows: readonly Row[],
  entries: Entry[],
): Omit<Candidate, 'layoutName'> {
  const skippedRows = listUnusedRows(rows, entries);
  const lineNumbers = entries.map(({ row }) => row.lineNumber).sort((left, right) => left - right);
  const headingTexts = new Set(
    skippedRows.filter(({ lineNumber }) => lineNumber < lineNumbers[0]).map(({ text }) => text),
  );
  const needsConfirmation = skippedRows.some(
    ({ lineNumber, text, isHeading }) =>
      !isHeading &&
      !headingTexts.has(text) &&
      (lineNumber < lineNumbers[lineNumbers.length - 1] || startsInLowerCase(text)),
  );
  return { entries, skippedRows, needsConfirmation };
}

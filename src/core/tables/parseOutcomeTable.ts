import type { Pool } from '../dice/types';
import {
  MAX_OUTCOME_COUNT,
  MAX_OUTCOME_LABEL_LENGTH,
  OUTCOME_LIMIT_MESSAGE,
} from '../presets/limits';
import type { TotalRange } from '../probability/types';
import { listUnusedRows } from './collectEntries';
import { listTotalRuns } from './coverage';
import { describeMismatch } from './describeMismatch';
import { buildReading } from './evaluateCandidate';
import {
  listRangeColumns,
  readBoundColumns,
  readColumnBlocks,
  readSingleColumns,
} from './layouts/columns';
import { readInlineBlocks, readInlineSequences } from './layouts/inline';
import { hasLeadingOrTrailingRange, readLeadingRanges, readTrailingRanges } from './layouts/lines';
import { readLists } from './layouts/list';
import { readDigitColumns, readGrid } from './layouts/tensAndUnits';
import { repairSequence } from './repairSequence';
import { isFlawless, selectCandidates, type CandidateSelection } from './selectCandidates';
import { listSecondarySplits, splitExportedRows, splitLeadingBounds, splitRows } from './splitRows';
import type { Candidate, OutcomeTableResult, Row, TableReading } from './types';

/** The largest table, with a quarter more for its ranges and markup. In UTF-16 code units. */
export const MAX_TABLE_TEXT_LENGTH = 1.25 * MAX_OUTCOME_COUNT * MAX_OUTCOME_LABEL_LENGTH;
export const TABLE_TEXT_LIMIT_MESSAGE = `That is too much text. A table can have ${MAX_OUTCOME_COUNT} rows of ${MAX_OUTCOME_LABEL_LENGTH} characters at most.`;
/** Leaves room for wrapped and blank lines. */
const MAX_LINE_COUNT = 10 * MAX_OUTCOME_COUNT;

/** Soft hyphen, zero-width space, directional marks and word joiner: each can hide in a range. */
const INVISIBLE_CHARACTERS = ['\u00ad', '\u200b', '\u200e', '\u200f', '\u2060'];

const EMPTY_READING: TableReading = {
  key: '',
  layoutName: '',
  outcomes: [],
  formula: null,
  title: null,
  gaps: [],
  unreachableOutcomes: [],
  skippedLines: [],
};

/** A quick test for text that no table within the limits can have. */
export function exceedsTableTextLimit(text: string): boolean {
  return (
    text.length > MAX_TABLE_TEXT_LENGTH ||
    text.split('\n', MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT
  );
}

function splitLines(text: string): string[] {
  // Replacing a substring is far cheaper than a pattern in an interpreter.
  const normalizedText = ['\r\n', '\r', '\u2028', '\u2029'].reduce(
    (result, lineBreak) => result.replaceAll(lineBreak, '\n'),
    INVISIBLE_CHARACTERS.reduce((result, character) => result.replaceAll(character, ''), text),
  );
  const lines = normalizedText.split('\n', MAX_LINE_COUNT + 1);
  const filledLines = lines.filter(Boolean);
  const isBlockQuote =
    filledLines.length > 1 && filledLines.every((line) => /^>(?: |$)/.test(line));
  return isBlockQuote ? lines.map((line) => line.slice(1)) : lines;
}

function readCellLayouts(rows: readonly Row[]): Candidate[] {
  const columns = listRangeColumns(rows);
  if (columns.length === 0) return [];
  const layouts = [
    readGrid,
    readColumnBlocks,
    readBoundColumns,
    readDigitColumns,
    readSingleColumns,
  ];
  return layouts.flatMap((readLayout) => readLayout(rows, columns));
}

function repairCandidates(candidates: readonly Candidate[]): Candidate[] {
  return candidates.filter(({ entries }) => entries.length > 0).map(repairSequence);
}

/** Reads `rows`, which are split from `lines`, in each layout that can change the selection. */
function selectLayouts(
  lines: readonly string[],
  rows: readonly Row[],
  runs: readonly TotalRange[] | undefined,
): CandidateSelection {
  const isDelimited = rows.filter(({ cells }) => cells.length > 1).length > rows.length / 2;
  const selectAmong = (candidates: readonly Candidate[]) =>
    selectCandidates(
      candidates,
      () => readLists((isDelimited ? null : splitExportedRows(lines)) ?? rows, runs),
      { runs, rowCount: rows.length },
    );
  const cellCandidates = repairCandidates(
    [rows, ...(isDelimited ? [] : listSecondarySplits(lines))].flatMap(readCellLayouts),
  );
  const inlineCandidates = [...readInlineBlocks(rows), ...readInlineSequences(rows)];

  if (cellCandidates.length > 0 && inlineCandidates.every(({ entries }) => entries.length === 0)) {
    const selection = selectAmong(cellCandidates);
    const [best] = selection.evaluations;
    const { entries } = best.candidate;
    // The other layouts find one entry per row at most, and lose a tie to a layout of cells.
    const isFinal =
      selection.isCertain &&
      cellCandidates.includes(best.candidate) &&
      isFlawless(best) &&
      !listUnusedRows(rows, entries).some(hasLeadingOrTrailingRange);
    if (isFinal) return selection;
  }

  const boundRows = splitLeadingBounds(rows);
  const otherCandidates = repairCandidates([
    ...readLeadingRanges(rows),
    ...inlineCandidates,
    ...readTrailingRanges(rows),
    ...readBoundColumns(boundRows, listRangeColumns(boundRows)),
  ]);
  return selectAmong([...cellCandidates, ...otherCandidates]);
}

/** Returns a message for text that would pass as a plain list with other odds than it means. */
function findUnsupportedFormError(rows: readonly Row[]): string | null {
  if (/^<(?:table|thead|tbody|tr|ol|ul)\b/i.test(rows[0].text)) {
    return 'This is HTML code. Copy the table from the page as it is shown.';
  }
  const percentageSum = rows.reduce(
    (sum, { text }) => sum + Number(/^(\d+) ?%/.exec(text)?.[1] ?? 0),
    0,
  );
  return rows.length > 1 && percentageSum === 100
    ? 'These rows start with percentages. Write each as a range of a D100, such as 1-50.'
    : null;
}

/**
 * Reads typed or pasted `text` as a whole: it tries each layout, and accepts the one whose ranges
 * cover the totals of `pool`. Without `pool`, each layout is tested against the formula that its
 * own ranges suggest. Blank `text` has no outcomes.
 */
export function parseOutcomeTable(text: string, pool?: Pool): OutcomeTableResult {
  if (text.length > MAX_TABLE_TEXT_LENGTH)
    return { ok: false, message: TABLE_TEXT_LIMIT_MESSAGE, readings: [] };
  const lines = splitLines(text);
  if (lines.length > MAX_LINE_COUNT)
    return { ok: false, message: OUTCOME_LIMIT_MESSAGE, readings: [] };
  const rows = splitRows(lines);
  if (rows.length === 0) return { ok: true, ...EMPTY_READING };

  const { evaluations, isCertain } = selectLayouts(lines, rows, pool && listTotalRuns(pool));
  const results = evaluations.map(buildReading);
  const [firstResult] = results;
  const readings = results.filter((result) => 'outcomes' in result);
  if ('error' in firstResult) return { ok: false, message: firstResult.error, readings };
  const formError = findUnsupportedFormError(rows);
  if (formError) return { ok: false, message: formError, readings };
  if (isCertain) return { ok: true, ...firstResult };
  const question =
    readings.length > 1
      ? 'This can be read in more than one way. Pick one.'
      : 'Check that this is how the table should be read.';
  return { ok: false, message: describeMismatch(evaluations[0]) ?? question, readings };
}

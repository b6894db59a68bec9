import { clampNumber } from '../numbers';
import { MAX_OUTCOME_COUNT } from './limits';
import { hasTrailingDash, parseOutcomeLine, startsWithRange } from './parseOutcomeLine';
import { findOutcomeError, findOutcomeTableError } from './presetValidation';
import type { OutcomeRange } from './types';

export type OutcomeTableResult =
  | { ok: true; outcomes: OutcomeRange[]; headerLines: string[]; isAutoNumbered: boolean }
  /** `message` is shown to the user. */
  | { ok: false; message: string };

/** A title and a row of column names. */
const MAX_HEADER_LINE_COUNT = 2;
/** A blank line, or a Markdown rule such as `|:--|---|`. */
const EMPTY_LINE = /^[\s|:=+-]*$/;
const LIST_BULLET = /^[-*•]\s+/;

/** A header has no number, except in a formula such as `d100` or `2d6+1`. */
function isHeaderLine(line: string): boolean {
  return !/\d/.test(line.replace(/\b\d{0,3}d(?:\d+|[%f])(?: ?[+-] ?\d+\b)?/gi, ''));
}

/** The text field shows no line numbers, so a message also quotes the start of its line. */
function abbreviateLine(line: string): string {
  return line.replace(/^(.{20}).+/u, '$1…');
}

/**
 * Parses typed or pasted text with one outcome per line. Blank `text` has no outcomes. If no line
 * starts with a range, the lines are numbered from `minTotal`.
 */
export function parseOutcomeTable(text: string, minTotal = 1): OutcomeTableResult {
  const rows = text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line, index) => ({ line: line.trim(), lineNumber: index + 1 }))
    .filter(({ line }) => !EMPTY_LINE.test(line))
    // One outcome past the limit is enough to refuse the table.
    .slice(0, MAX_HEADER_LINE_COUNT + MAX_OUTCOME_COUNT + 1);
  // Only one range can be open at the low end, so several trailing dashes are list numbering.
  const isDashSeparator = rows.filter(({ line }) => hasTrailingDash(line)).length > 1;
  const isAutoNumbered = !rows.some(({ line }) => startsWithRange(line));
  // Without ranges, a header is indistinguishable from an outcome.
  const firstOutcomeIndex = isAutoNumbered ? 0 : rows.findIndex(({ line }) => !isHeaderLine(line));
  const headerLineCount = clampNumber(firstOutcomeIndex, 0, MAX_HEADER_LINE_COUNT);
  const headerLines = rows.slice(0, headerLineCount).map(({ line }) => abbreviateLine(line));

  const outcomes: OutcomeRange[] = [];
  for (const { line, lineNumber } of rows.slice(headerLineCount)) {
    const total = minTotal + outcomes.length;
    const lineOutcomes = isAutoNumbered
      ? [{ min: total, max: total, label: line.replace(LIST_BULLET, '') }]
      : parseOutcomeLine(line, isDashSeparator);
    const error =
      lineOutcomes.length > 0
        ? findOutcomeError(lineOutcomes[0])
        : 'Start with one total or one range, as in “1-3 Wolves”.';
    if (error) {
      return { ok: false, message: `Line ${lineNumber} (“${abbreviateLine(line)}”): ${error}` };
    }
    outcomes.push(...lineOutcomes);
  }

  const message = findOutcomeTableError(outcomes);
  return message ? { ok: false, message } : { ok: true, outcomes, headerLines, isAutoNumbered };
}

import { normalizeNumericText } from '../numbers';
import type { RangeToken } from './types';

export interface RangeMatch {
  range: RangeToken;
  /** The punctuation between the range and its label, or '' for whitespace alone. */
  separator: string;
  /** The index at which the label starts. */
  endIndex: number;
}

/** The separator of `1-Wolves`. Before a digit it competes with the dash of a range. */
export const UNSPACED_DASH = 'unspaced-dash';
export const BULLET = String.raw`(?:[-*+]\s+|[•●○▪■◦‣·✴★]\ufe0f?\s*)`;

/** Patterns see this many characters only, which keeps the cost of a row constant. */
export const MAX_RANGE_LENGTH = 40;
const NUMBER = String.raw`([+-]?\d+)`;
const PREFIX = String.raw`^(?:${BULLET}|#+ *)?[(\[*_\x60]*(?:on (?:an? )?[*_]*)?`;
const CLOSING_MARKS = String.raw`[)\]*_\x60%†‡¹²³]*`;
const PUNCTUATION = String.raw` *(?:[:|→]|[-=]+>|=)|\.\)| ?\.+(?![.\d])|;|,(?!\d{3})| *-+(?![-\d])`;
const SEPARATOR = String.raw`${CLOSING_MARKS}(?:${PUNCTUATION}|\s|$)(?:[*_]+(?=\s))?`;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

function parseBound(text: string): number {
  // `|| 0` maps -0 to 0.
  return Number(text) || 0;
}

function createClosedRange(minText: string, maxText = minText): RangeToken {
  const min = parseBound(minText);
  const max = parseBound(maxText);
  if (minText === '00' || minText === '000') return { min, max, zeroValue: 10 ** minText.length };
  if (minText.startsWith('+')) return { min, max, hasPlusSign: true };
  if (max !== 0 || min <= 0) return { min, max };
  // `9-0` ends at 10, and `96-00` at 100.
  return { min, max: 10 ** Math.max(maxText.length, String(min).length) };
}

function createEnumeration(text: string): RangeToken | null {
  const totals = text.split(/\D+/).map(Number);
  if (totals.some((total, index) => index > 0 && total <= totals[index - 1])) return null;
  const [min, max] = [totals[0], totals[totals.length - 1]];
  return max - min < totals.length ? { min, max } : { min, max, totals };
}

function defineSyntax(
  source: string,
  createRange: (...numberTexts: string[]) => RangeToken | null,
  separator = SEPARATOR,
) {
  return { source, pattern: new RegExp(`${PREFIX}${source}(${separator})`, 'i'), createRange };
}

function defineMaximumSyntax(source: string, offset = 0) {
  return defineSyntax(source, (text) => ({ min: null, max: parseBound(text) + offset }));
}

function defineMinimumSyntax(source: string, offset = 0, separator?: string) {
  return defineSyntax(source, (text) => ({ min: parseBound(text) + offset, max: null }), separator);
}

/** In order of precedence. */
const RANGE_SYNTAXES = [
  defineSyntax(
    String.raw`(\d+)%? *(?:-+>?|[~…]|\.{2,3}) *(\d+)`,
    createClosedRange,
    `${SEPARATOR}|(?=[a-z]{3})`,
  ),
  defineSyntax(
    String.raw`${NUMBER} *(?:[-~…]|\.{2,3}|to|through|thru|bis|до|à) *${NUMBER}`,
    createClosedRange,
  ),
  defineMaximumSyntax(`${NUMBER} +\\(?(?:or|and|&) +(?:less|lower|fewer|under|below)`),
  defineMinimumSyntax(`${NUMBER} +\\(?(?:or|and|&) +(?:more|higher|greater|better|over|above|up)`),
  defineMaximumSyntax(`(?:<=|≤|up to|at most) *${NUMBER}`),
  defineMinimumSyntax(`(?:>=|≥|at least) *${NUMBER}`),
  defineMaximumSyntax(`(?:<|under|below|less than) *${NUMBER}`, -1),
  defineMinimumSyntax(`(?:>|over|above|more than) *${NUMBER}`, 1),
  defineMinimumSyntax(String.raw`${NUMBER} ?\+`, 0, String.raw`${SEPARATOR}|(?!d?\d)`),
  defineMaximumSyntax(`${NUMBER}-`),
  defineSyntax(String.raw`(\d{1,2}(?:(?: ?[,/&] ?|,? (?:or|and) )\d{1,2})+)`, createEnumeration),
];
/** One test that spares most rows the compilation and the run of every pattern above. */
const RANGE_START = new RegExp(
  `${PREFIX}(?:${RANGE_SYNTAXES.map(({ source }) => source).join('|')})`,
  'i',
);
const TOTAL_SYNTAX = defineSyntax(NUMBER, createClosedRange, String.raw`${SEPARATOR}|-(?=\d)`);

/** Covers each digit that `normalizeRangeText` maps, and is far cheaper than `\p{Nd}`. */
const POSSIBLE_DIGIT = /[\d\u0660-\u09ef\uff10-\uff19]/;

/** Normalizes dashes, spaces, digits and full-width forms, and keeps every index valid for `text`. */
function normalizeRangeText(text: string): string {
  if (/^[\t -~]*$/.test(text)) return text;
  return text
    .replace(
      /[\u00a0\u2002-\u200a\u2010-\u2015\u202f\u2212\u3000\uff01-\uff5e]/g,
      normalizeNumericText,
    )
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u0966-\u096f\u09e6-\u09ef]/g, (digit) => String((digit.charCodeAt(0) % 16) - 6));
}

function matchSyntax(syntax: typeof TOTAL_SYNTAX, text: string): RangeMatch | null {
  const match = syntax.pattern.exec(text);
  const range = match && syntax.createRange(...match.slice(1, -1));
  if (!range) return null;
  const endIndex = match[0].length;
  const separatorText = match[match.length - 1];
  const isUnspacedDash = separatorText === '-' && text[endIndex] !== ' ';
  const separator = isUnspacedDash ? UNSPACED_DASH : separatorText.replace(/[^-.,;:|=>→)\]]/g, '');
  return { range, separator, endIndex };
}

/**
 * Returns the readings of the range that starts `text`, longest first. `4 - 50 gold` has two: the
 * range 4 to 50, and the total 4.
 */
export function matchLeadingRanges(text: string): RangeMatch[] {
  const start = normalizeRangeText(text.slice(0, MAX_RANGE_LENGTH));
  if (!/^\D{0,16}\d/.test(start)) return [];
  let rangeMatch: RangeMatch | null = null;
  if (RANGE_START.test(start)) {
    for (const syntax of RANGE_SYNTAXES) rangeMatch ??= matchSyntax(syntax, start);
  }
  // A range with a word in it, such as `6 or less`, has no other reading.
  if (rangeMatch && /\d +\(?[a-z&]/i.test(start.slice(0, rangeMatch.endIndex))) return [rangeMatch];
  return [rangeMatch, matchSyntax(TOTAL_SYNTAX, start)].filter((match) => match !== null);
}

/** A spreadsheet converts `1-3` to a date, and exports it as `3-Jan` or `Jan-03`. */
function restoreDateRange(text: string): string {
  const match = /^(?:(\d\d?)-([a-z]{3})|([a-z]{3})-(\d\d?))$/i.exec(text);
  const month = match ? MONTHS.indexOf((match[2] || match[3]).toLowerCase()) + 1 : 0;
  if (!match || month === 0) return text;
  const day = Number(match[1] || match[4]);
  return `${Math.min(month, day)}-${Math.max(month, day)}`;
}

/** Returns null unless all of the trimmed `cell` is one range. */
export function parseRangeCell(cell = ''): RangeToken | null {
  if (cell.length > MAX_RANGE_LENGTH || !POSSIBLE_DIGIT.test(cell)) return null;
  if (/^\d+$/.test(cell)) return createClosedRange(cell);
  const text = restoreDateRange(cell.replace(/^'|^="|"$|\\/g, '').replace(/&[nm]dash;/, '-'));
  return matchLeadingRanges(text).find(({ endIndex }) => endIndex === text.length)?.range ?? null;
}

export function isSingleTotal({ min, max }: RangeToken): boolean {
  return min === max;
}

export function isBareNumber({ range, separator }: Omit<RangeMatch, 'endIndex'>): boolean {
  return separator === '' && isSingleTotal(range);
}

/** True when `upper` starts at the total after `lower`. On tens-and-units dice, 21 follows 16. */
export function isSuccessor(lower: RangeToken | undefined, upper: RangeToken | undefined): boolean {
  if (!lower || !upper || lower.max === null || upper.min === null) return false;
  const step = upper.min - lower.max;
  if (step === 1) return true;
  if (upper.min === 0) return lower.max === 9 || lower.max === 99;
  const sides = lower.max % 10;
  if (lower.max < 10 || ![4, 6, 8].includes(sides)) return false;
  return step === (lower.max % 100 === sides * 11 ? 111 - sides * 11 : 11 - sides);
}

/** True when the ranges are consecutive, in either order. */
export function areAdjacent(left: RangeToken | undefined, right: RangeToken | undefined): boolean {
  return isSuccessor(left, right) || isSuccessor(right, left);
}

/** Returns the fraction of neighbouring pairs that are adjacent, or 0 without a pair. */
export function computeAdjacentFraction(ranges: readonly RangeToken[]): number {
  const adjacentCount = ranges.filter(
    (range, index) => index > 0 && areAdjacent(ranges[index - 1], range),
  ).length;
  return adjacentCount / Math.max(1, ranges.length - 1);
}

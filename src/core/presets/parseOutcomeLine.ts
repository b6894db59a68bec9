import { normalizeNumericText } from '../numbers';
import type { OutcomeRange } from './types';

type Bounds = Omit<OutcomeRange, 'label'>;

const NUMBER = String.raw`([+-]?\d+)`;
/** A table border or a list bullet, then an opening bracket or Markdown emphasis. */
const PREFIX = String.raw`^(?:\|\s*|[-*•]\s+)?(?:[([]|\*\*)?`;
/** Punctuation or whitespace. A point or a comma before a digit belongs to a number or a list. */
const SEPARATOR = String.raw`(?:[)\]]|[.:]?\*\*)?(?:\s*(?:[:|→]|[-=]>|=)|\.\)|\.(?!\.|\d)|[,;](?! ?\d)|\s*-(?![\d-])|\s|$)`;
/** Matches `1 or 2`, `1 & 2` and `1 / 2`, which would otherwise be read as 1 and a label. */
const NUMBER_LIST = new RegExp(String.raw`${PREFIX}[-\d]+ +(?:or|and|[&/]) +\d`, 'i');
/** Matches a mistyped range, such as `1-3Wolves`, `1.5` or `1, 2`, but not `1,000`. */
const MALFORMED_RANGE = new RegExp(String.raw`${PREFIX}\d+ *(?:[-.]|,(?!\d{3})) *\d`);

/** Percentile dice show 100 as `00`, and 1000 as `000`. */
function parseBound(text: string): number {
  // `|| 0` maps -0 to 0.
  return /^0{2,3}$/.test(text) ? 10 ** text.length : Number(text) || 0;
}

function createClosedBounds(minText: string, maxText: string): Bounds[] {
  const [min, max] = [parseBound(minText), parseBound(maxText)];
  if (!/^00+$/.test(minText) || max >= min) return [{ min, max }];
  // A table that runs from 00 to 99 wraps around: `00-09` covers 1 to 9, and 100.
  return [
    { min: 1, max },
    { min, max: min },
  ];
}

function defineSyntax(source: string, createBounds: (...numberTexts: string[]) => Bounds[]) {
  return { pattern: new RegExp(PREFIX + source, 'i'), createBounds };
}

function defineMaximumSyntax(source: string, offset = 0) {
  return defineSyntax(source, (text) => [{ min: null, max: parseBound(text) + offset }]);
}

function defineMinimumSyntax(source: string, offset = 0) {
  return defineSyntax(source, (text) => [{ min: parseBound(text) + offset, max: null }]);
}

const TRAILING_DASH_SYNTAX = defineMaximumSyntax(`${NUMBER}-${SEPARATOR}`);

/** In order of precedence. */
const RANGE_SYNTAXES = [
  defineSyntax(
    String.raw`${NUMBER} *(?:[-~…]|\.{2,3}|to) *${NUMBER}${SEPARATOR}`,
    createClosedBounds,
  ),
  defineMaximumSyntax(`${NUMBER} +(?:or|and|&) +(?:less|lower|fewer|under|below)${SEPARATOR}`),
  defineMinimumSyntax(
    `${NUMBER} +(?:or|and|&) +(?:more|higher|greater|better|over|above|up)${SEPARATOR}`,
  ),
  defineMaximumSyntax(`(?:<=|≤|up to) *${NUMBER}${SEPARATOR}`),
  defineMinimumSyntax(`(?:>=|≥) *${NUMBER}${SEPARATOR}`),
  defineMaximumSyntax(`(?:<|under|below) *${NUMBER}${SEPARATOR}`, -1),
  defineMinimumSyntax(`(?:>|over|above) *${NUMBER}${SEPARATOR}`, 1),
  defineMinimumSyntax(String.raw`${NUMBER} ?\+(?:${SEPARATOR}|(?!\d))`),
  TRAILING_DASH_SYNTAX,
  defineSyntax(NUMBER + SEPARATOR, (text) => createClosedBounds(text, text)),
];

/** Normalizes dashes and full-width forms, and keeps every index valid for `line`. */
function normalizeLine(line: string): string {
  return line.replace(/[^\t -~]/g, (character) => {
    const normalized = normalizeNumericText(character);
    return normalized.length === 1 ? normalized : character;
  });
}

/** True when `line` starts with a range, or with an invalid attempt at one. */
export function startsWithRange(line: string): boolean {
  const normalizedLine = normalizeLine(line);
  const patterns = [NUMBER_LIST, MALFORMED_RANGE, ...RANGE_SYNTAXES.map(({ pattern }) => pattern)];
  return patterns.some((pattern) => pattern.test(normalizedLine));
}

/** True when `line` starts as `6- Miss` does. */
export function hasTrailingDash(line: string): boolean {
  const normalizedLine = normalizeLine(line);
  return (
    RANGE_SYNTAXES.find(({ pattern }) => pattern.test(normalizedLine)) === TRAILING_DASH_SYNTAX
  );
}

/**
 * Returns the unvalidated outcomes of a trimmed `line`, or none unless it starts with a range.
 * With `isDashSeparator`, `6- Wolves` means exactly 6 instead of 6 or less.
 */
export function parseOutcomeLine(line: string, isDashSeparator: boolean): OutcomeRange[] {
  const normalizedLine = normalizeLine(line);
  if (NUMBER_LIST.test(normalizedLine)) return [];
  for (const syntax of RANGE_SYNTAXES) {
    const match = syntax.pattern.exec(normalizedLine);
    if (!match || (isDashSeparator && syntax === TRAILING_DASH_SYNTAX)) continue;
    const label = line
      .slice(match[0].length)
      .split(line.startsWith('|') ? '|' : '\t')
      .map((cell) => cell.trim())
      .filter((cell) => cell !== '')
      .join(' · ');
    return syntax.createBounds(...match.slice(1)).map((bounds) => ({ ...bounds, label }));
  }
  return [];
}

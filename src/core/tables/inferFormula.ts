import { formatFormula } from '../dice/formatFormula';
import { STANDARD_SIDES } from '../dice/limits';
import { parseNotation } from '../notation';
import type { TotalBounds, TotalRange } from '../probability/types';
import { computeCoverage, listTotalRuns } from './coverage';
import { listDiceInText, type DiceMention } from './listDiceInText';

export interface InferredFormula {
  formula: string;
  runs: TotalRange[];
}

const MAX_HEADING_COUNT = 4;
const MAX_HEADING_LENGTH = 200;
/** Tried in order for a table with an open end, whose bounds leave the formula undecided. */
const COMMON_FORMULAS = ['2d6', '1d6', '1d10', '1d12', '1d20', '1d100', '4dF'];

/** Returns `1d6 * 10 + 1d6` for 66. */
function formatDigitDice(maxTotal: number): string {
  const digits = Array.from(String(maxTotal));
  const terms = digits.map((sides, index) => `1d${sides} * ${10 ** (digits.length - 1 - index)}`);
  return terms.join(' + ').replace(/ \* 1$/, '');
}

/** Returns the formulas whose lowest and highest totals are `min` and `max`, likeliest first. */
function listMatchingFormulas(min: number, max: number): string[] {
  const formulas: string[] = [];
  if (/^(?:11 [2-8]{2}|111 [2-8]{3})$/.test(`${min} ${max}`)) formulas.push(formatDigitDice(max));
  if (min > 1 && min <= 10 && max > 2 * min && STANDARD_SIDES.includes(max / min))
    formulas.push(`${min}d${max / min}`);
  if (min === -max && max <= 4) formulas.push(`${max}dF`);
  return [...formulas, `1d${max - min + 1} ${min < 1 ? '-' : '+'} ${Math.abs(min - 1)}`];
}

function listHeadingDice(heading: string): DiceMention[] {
  // German and Slavic tables write `W6` and `K6`.
  const diceText = heading.slice(0, MAX_HEADING_LENGTH).replace(/\b(\d*)[wk](\d)/gi, '$1d$2');
  return listDiceInText(diceText);
}

/**
 * Returns the formulas of a `heading` such as `d6 or d8`, if each has an outcome for all its totals
 * and together they reach all of the sorted `ranges`.
 */
export function listAlternativeFormulas(
  ranges: readonly TotalBounds[],
  heading = '',
): InferredFormula[] {
  const alternatives = listHeadingDice(heading)
    .map(({ text, pool }) => ({ formula: text, runs: listTotalRuns(pool) }))
    .filter(({ runs }) => computeCoverage(ranges, runs).gaps.length === 0);
  const unreachableRanges = alternatives.reduce(
    (remainingRanges, { runs }) => computeCoverage(remainingRanges, runs).unreachableRanges,
    ranges,
  );
  return unreachableRanges.length === 0 ? alternatives : [];
}

/**
 * Returns the formula for sorted `ranges`: the first, of those that `headings` name and those that
 * the bounds suggest, which reaches the ranges. The heading nearest the table overrules the bounds
 * even if it leaves gaps, because the table is then incomplete.
 */
export function inferFormula(
  ranges: readonly TotalBounds[],
  headings: readonly string[],
): InferredFormula | null {
  const findFormula = (texts: readonly string[], allowsGaps: boolean, maxUnreachableCount = 0) => {
    for (const text of texts) {
      const notation = parseNotation(text);
      if (!notation.ok) continue;
      const runs = listTotalRuns(notation.pool);
      const { gaps, unreachableRanges } = computeCoverage(ranges, runs);
      if ((allowsGaps || gaps.length === 0) && unreachableRanges.length <= maxUnreachableCount) {
        return { formula: formatFormula(notation.pool), runs };
      }
    }
    return null;
  };

  const namedFormulas = headings
    .slice(-MAX_HEADING_COUNT)
    .reverse()
    .map((heading) => listHeadingDice(heading).map(({ text }) => text));
  const nearestFormulas = namedFormulas[0]?.slice(0, 1) ?? [];
  // Modifiers reach rows such as `21+` that the die cannot, most of all when it heads a column.
  const headsColumn = /^\W*\d*[dwk][\d%]+\W*\t/i.test(headings.at(-1) ?? '');
  const modifierRowCount = headsColumn ? ranges.length - 1 : ranges.length / 3;
  const namedFormula =
    findFormula(namedFormulas.flat(), false) ??
    listAlternativeFormulas(ranges, headings.at(-1)).at(0) ??
    findFormula(nearestFormulas, false, modifierRowCount) ??
    findFormula(nearestFormulas, true);
  if (namedFormula || ranges.length === 1) return namedFormula;

  const [{ min }, { max }] = [ranges[0], ranges[ranges.length - 1]];
  const formulas = min === null || max === null ? COMMON_FORMULAS : listMatchingFormulas(min, max);
  return findFormula(formulas, false) ?? findFormula(formulas, true);
}

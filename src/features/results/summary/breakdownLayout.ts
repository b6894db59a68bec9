/** Decides what the lower row of the result area shows of a roll. */
import {
  formatCount,
  formatFormula,
  formatTotal,
  GRADES,
  type BreakdownSegment,
  type Grade,
  type RollEntry,
} from '@/core';

import { buildFaceTallies, getTallyLengths, type FaceTally } from '../logic/faceTallies';
import { createTextSegment, fitBreakdown, listAddends } from '../logic/fitBreakdown';
import { TEXT_SEPARATOR } from '../logic/outcomeView';
import { estimateTextWidth, fitsTextBox, type TextBox } from '../logic/textMetrics';

const MIN_TALLY_FONT_SIZE = 11;
const NO_LABEL = '—';

export interface BreakdownLayout {
  /** When present, `segments` only hold the modifier that follows them. */
  tallies: FaceTally[] | null;
  tallyFontSize?: number;
  segments: BreakdownSegment[];
}

/** Lists summaries of a repeated roll, from the most detailed to the shortest. */
function listRepeatSummaries(entries: readonly RollEntry[]): string[] {
  const outcomes = entries.map(({ outcome }) => outcome);
  if (outcomes.every(({ label }) => label === null)) {
    const { pool } = entries[0].result;
    const sum = `${formatTotal({ pool, total: outcomes.reduce((total, outcome) => total + outcome.total, 0) })} in all`;
    return [formatFormula(pool) + TEXT_SEPARATOR + sum, sum];
  }
  const getGradeRank = (grade: Grade | null) => (grade ? GRADES.indexOf(grade) : GRADES.length);
  const labels = outcomes
    .sort((left, right) => getGradeRank(left.grade) - getGradeRank(right.grade))
    .map(({ label }) => label ?? NO_LABEL);
  const labelCounts = [...new Set(labels)]
    .filter((label) => label !== NO_LABEL)
    .map((label) => `${label}\u00A0×${labels.filter((other) => other === label).length}`);
  // The captions in the tray already give the grade of each repetition.
  const lists = outcomes.some(({ grade }) => grade) ? [labelCounts] : [labels, labelCounts];
  return [...lists.map((list) => list.join(TEXT_SEPARATOR)), formatCount(labels.length, 'roll')];
}

function fitsTallies(tallies: readonly FaceTally[], otherText: string, box: TextBox): boolean {
  const { faceSize, gap } = getTallyLengths(box.fontSize);
  const widths = tallies.map(
    ({ count }) => faceSize + estimateTextWidth(`×${count}`, box.fontSize) + gap,
  );
  const width = widths.reduce(
    (sum, tallyWidth) => sum + tallyWidth,
    estimateTextWidth(otherText, box.fontSize),
  );
  // Wrapping can leave up to one tally's width unused on every line but the last.
  return width <= box.width * box.lineCount - Math.max(...widths) * (box.lineCount - 1);
}

/** `prefix` is text that precedes the breakdown inside `box`. */
export function computeBreakdownLayout(
  entries: readonly RollEntry[],
  prefix: string,
  box: TextBox,
): BreakdownLayout {
  const fitsText = (text: string) => fitsTextBox(prefix + text, box);
  if (entries.length > 1) {
    const summaries = listRepeatSummaries(entries);
    const summary = summaries.find(fitsText) ?? summaries[summaries.length - 1];
    return { tallies: null, segments: [createTextSegment(summary)] };
  }

  const [entry] = entries;
  const { result, outcome } = entry;
  const tallies = buildFaceTallies(result);
  const additions = listAddends([result.pool.modifier, outcome.total - result.total]).join(' ');
  const tallyBox = [
    { ...box, lineCount: 1 },
    { ...box, fontSize: MIN_TALLY_FONT_SIZE },
  ].find((candidate) => tallies && fitsTallies(tallies, prefix + additions, candidate));
  if (!tallyBox) return { tallies: null, segments: fitBreakdown(entry, fitsText) };
  const segments = additions ? [createTextSegment(additions)] : [];
  return { tallies, tallyFontSize: tallyBox.fontSize, segments };
}

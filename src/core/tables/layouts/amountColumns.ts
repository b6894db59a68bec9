import { cleanLabel, isBlankCell } from '../cleanLabel';
import type { Row } from '../types';

/** A number or dice without a unit: `12`, `4d6 × 10 (140)`. */
const AMOUNT = /^(?=.{1,30}$)[-+(d]*\d[-+\d\s.,()dx×*%]*$/i;

/**
 * Returns the heading of each column that mixes amounts with blank cells. A label
 * drops its blank cells, so with several such columns only the heading tells what an amount counts.
 */
export function findAmountHeadings(
  headingRow: Row | undefined,
  bodyRows: readonly Row[],
  rangeColumnIndices: readonly number[],
): Map<number, string> {
  const headings = new Map<number, string>();
  // A heading row with fewer cells may be shifted against the columns.
  if (!headingRow || bodyRows.some(({ cells }) => cells.length > headingRow.cells.length))
    return headings;
  for (const [index, headingCell] of headingRow.cells.entries()) {
    if (rangeColumnIndices.includes(index)) continue;
    const heading = cleanLabel(headingCell);
    const filledCells = bodyRows
      .map(({ cells }) => cells[index])
      .filter((cell) => !isBlankCell(cell));
    const isSparse = filledCells.length > 0 && filledCells.length < bodyRows.length;
    if (heading && isSparse && filledCells.every((cell) => AMOUNT.test(cell)))
      headings.set(index, heading);
  }
  if (headings.size < 2) headings.clear();
  return headings;
}

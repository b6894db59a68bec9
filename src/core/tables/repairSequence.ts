/** Repairs for entries whose ranges are invalid as written, but have only one valid reading. */
import { STANDARD_SIDES } from '../dice/limits';
import { formatOutcomeBounds } from '../presets/formatOutcome';
import { cleanLabel } from './cleanLabel';
import { computeEntryAdjacency } from './numbering';
import { isSuccessor } from './rangeSyntax';
import type { Candidate, Entry } from './types';

/** Counts the outermost table. Each level cleans the labels below it again. */
const MAX_NESTING_DEPTH = 3;

/** Right-to-left and descending tables write the maximum first in every range: `3-1`, `6-4`. */
function swapReversedBounds(candidate: Candidate): Candidate | null {
  const entries: Entry[] = [];
  for (const entry of candidate.entries) {
    const { min, max } = entry.range;
    if (min === null || max === null || min === max) entries.push(entry);
    else if (min > max) entries.push({ ...entry, range: { min: max, max: min } });
    else return null;
  }
  return { ...candidate, entries };
}

function skipDuplicateRows(candidate: Candidate): Candidate {
  const { entries, skippedRows } = candidate;
  const isDuplicate = ({ row }: Entry, index: number) =>
    index > 0 && row !== entries[index - 1].row && row.text === entries[index - 1].row.text;
  return {
    ...candidate,
    entries: entries.filter((entry, index) => !isDuplicate(entry, index)),
    skippedRows: [...skippedRows, ...entries.filter(isDuplicate).map(({ row }) => row)].sort(
      (left, right) => left.lineNumber - right.lineNumber,
    ),
  };
}

function getSideCount(entries: readonly Entry[]): number {
  const { max, zeroValue } = entries[entries.length - 1].range;
  return zeroValue ?? max ?? Infinity;
}

/** True when `entries`, which start at 1, cover a standard die or have one total each. */
function isCompleteTable(entries: readonly Entry[]): boolean {
  return entries.length > 1 && [...STANDARD_SIDES, entries.length].includes(getSideCount(entries));
}

/** Moves each of `tables` below `depth` into the last label of the one before it. */
function closeSubtables(tables: Entry[][], depth: number): void {
  while (tables.length > depth + 1) {
    const [parentEntries, entries] = tables.slice(-2);
    const outcomes = entries.map(
      ({ range, label }) =>
        `${range.zeroValue ?? formatOutcomeBounds(range)}: ${cleanLabel(label)}`,
    );
    const parent = parentEntries[parentEntries.length - 1];
    const label = `${parent.label}\t1d${getSideCount(entries)} (${outcomes.join('; ')})`;
    parentEntries[parentEntries.length - 1] = { ...parent, label };
    tables.pop();
  }
}

/** Joins each run of rows that restarts at 1 to the label of the row above it. */
function foldSubtables(candidate: Candidate): Candidate | null {
  const { entries } = candidate;
  const tables = [entries.slice(0, 1)];
  // Unless the outer table resumes, a restart may be a second table.
  let hasResumed = false;
  const canResume = (depth: number) => tables.slice(depth + 1).every(isCompleteTable);
  for (let index = 1; index < entries.length; index++) {
    const entry = entries[index];
    const depths = tables.flatMap((table, depth) =>
      isSuccessor(table.at(-1)?.range, entry.range) && canResume(depth) ? [depth] : [],
    );
    if (depths.length === 1) {
      hasResumed ||= depths[0] === 0 && tables.length > 1;
      closeSubtables(tables, depths[0]);
      tables[depths[0]].push(entry);
      continue;
    }
    const startsSubtable =
      entry.range.min === 1 && entry.row.lineNumber === entries[index - 1].row.lineNumber + 1;
    if (!startsSubtable || tables.length === MAX_NESTING_DEPTH) return null;
    tables.push([entry]);
  }
  if (!hasResumed || !canResume(0)) return null;
  closeSubtables(tables, 0);
  return { ...candidate, entries: tables[0] };
}

const REPAIRS = [swapReversedBounds, skipDuplicateRows, foldSubtables];

/** Returns the first repair of `candidate` whose ranges are all consecutive, or else `candidate`. */
export function repairSequence(candidate: Candidate): Candidate {
  // Bare numbers that break the sequence may be the counts in a list.
  if (candidate.hasBareNumbers || candidate.entries.length < 2) return candidate;
  if (computeEntryAdjacency(candidate) === 1) return candidate;
  for (const repair of REPAIRS) {
    const repaired = repair(candidate);
    if (repaired && computeEntryAdjacency(repaired) === 1) return repaired;
  }
  return candidate;
}

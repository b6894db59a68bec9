/** Layouts with several outcomes on an undelimited line. */
import { MAX_OUTCOME_COUNT } from '../../presets/limits';
import { startsInLowerCase } from '../cleanLabel';
import { collectEntries, collectUnwrappedEntries } from '../collectEntries';
import {
  areAdjacent,
  isSingleTotal,
  isSuccessor,
  matchLeadingRanges,
  UNSPACED_DASH,
  type RangeMatch,
} from '../rangeSyntax';
import type { Candidate, Entry, Row } from '../types';

/** A range that may start an outcome. Both indices refer to the text of its row. */
interface Marker extends RangeMatch {
  startIndex: number;
  /** True at the start of a line, and after punctuation, a tab or several spaces. */
  isDelimited: boolean;
  hasLowerCaseLabel: boolean;
}

const MARKER_START = /(?:^|[\s,;])(?=[(\[*_•●✴]{0,3}(?:on (?:an? )?\**)?[<>≤≥]?=?\d)/gi;
const MAX_MARKER_COUNT = 4 * MAX_OUTCOME_COUNT;

function listMarkers({ text }: Row): Marker[] {
  const markers: Marker[] = [];
  let rangeEndIndex = 0;
  for (const { index, 0: boundary } of text.matchAll(MARKER_START)) {
    const startIndex = index + boundary.length;
    if (startIndex < rangeEndIndex) continue;
    if (markers.length > MAX_MARKER_COUNT) break;
    const isDelimited = /^\W?\s?$|[,;./|•·!] ?$|\t$| {2}$/.test(
      text.slice(Math.max(0, startIndex - 3), startIndex),
    );
    matchLeadingRanges(text.slice(startIndex)).forEach((match, matchIndex) => {
      if (matchIndex > 0 && match.separator === UNSPACED_DASH) return;
      const endIndex = startIndex + match.endIndex;
      const hasLowerCaseLabel = startsInLowerCase(text.slice(endIndex, endIndex + 4));
      markers.push({ ...match, startIndex, endIndex, isDelimited, hasLowerCaseLabel });
      rangeEndIndex = Math.max(rangeEndIndex, endIndex);
    });
  }
  return markers;
}

/** `markers` must be in the order of the text. */
function splitAtMarkers(row: Row, markers: readonly Marker[]): Entry[] {
  return markers.map(({ range, endIndex }, index) => {
    const text = row.text.slice(endIndex, markers[index + 1]?.startIndex).trim();
    return { row, range, label: /[,;/|•·]/.test(text.slice(-1)) ? text.slice(0, -1) : text };
  });
}

/** Each decides whether `marker` is written like the `first` of its table. Strictest first. */
const MARKER_FILTERS: ((marker: Marker, first: Marker) => boolean)[] = [
  (marker, first) =>
    marker.isDelimited && (marker.separator === first.separator || !isSingleTotal(marker.range)),
  (marker, first) =>
    marker.separator === first.separator &&
    (marker.separator !== '' || marker.hasLowerCaseLabel === first.hasLowerCaseLabel),
];

function continuesSequence(sequence: readonly Marker[], { range, isDelimited }: Marker): boolean {
  const previousRange = sequence[sequence.length - 1].range;
  // `10+ Hit, 6- Miss` has a gap, but an open range after punctuation is no part of a label.
  const isOpen = range.min === null || range.max === null;
  if (isOpen && isDelimited && !isSingleTotal(previousRange)) return true;
  if (sequence.length === 1) return areAdjacent(previousRange, range);
  const isAscending = (sequence[0].range.min ?? -Infinity) < (sequence[1].range.min ?? -Infinity);
  return isAscending ? isSuccessor(previousRange, range) : isSuccessor(range, previousRange);
}

function readSequence(
  rows: readonly Row[],
  isStyledAlike: (typeof MARKER_FILTERS)[number],
): Candidate[] {
  const sequence: Marker[] = [];
  const splitRows: Row[] = [];
  const rowEntries: (Entry | null)[] = [];
  for (const row of rows) {
    const rowMarkers: Marker[] = [];
    const markers = listMarkers(row);
    for (const marker of markers) {
      // A label lies between two markers, and one space is none.
      if (marker.startIndex <= (rowMarkers.at(-1)?.endIndex ?? -2) + 1) continue;
      const isAccepted =
        sequence.length === 0
          ? marker.isDelimited || row.text[marker.startIndex - 2] === ':'
          : isStyledAlike(marker, sequence[0]) && continuesSequence(sequence, marker);
      if (!isAccepted) continue;
      sequence.push(marker);
      rowMarkers.push(marker);
    }
    if (sequence.length === 1) {
      // A lone range at the start of a line belongs to a table with one outcome per line.
      if (sequence[0].startIndex === 0 || splitRows.length > 8) return [];
      sequence.length = rowMarkers.length = 0;
    }
    const startsOutOfSequence = markers[0]?.startIndex === 0 && rowMarkers[0]?.startIndex !== 0;
    if (startsOutOfSequence && isStyledAlike(markers[0], sequence[0])) return [];
    if (sequence.length === 0 && splitRows.length > 8) return [];

    const text = row.text.slice(0, rowMarkers[0]?.startIndex).trim();
    if (text.length > 1) {
      splitRows.push({ ...row, text, cells: [text] });
      rowEntries.push(null);
    }
    for (const entry of splitAtMarkers(row, rowMarkers)) {
      splitRows.push(row);
      rowEntries.push(entry);
    }
    if (sequence.length > MAX_OUTCOME_COUNT) break;
  }
  const candidate = collectEntries(splitRows, rowEntries);
  // Outcomes on a few of many lines may be a sub-table in one item of a list.
  const usedRowFraction = new Set(candidate.entries.map(({ row }) => row)).size / rows.length;
  const needsConfirmation = sequence.at(0)?.startIndex
    ? usedRowFraction <= 0.5
    : usedRowFraction < 0.5;
  return [{ ...candidate, needsConfirmation, layoutName: 'Several outcomes on a line' }];
}

/** Reads `10+ Success, 7-9 Partial, 6- Miss`: the totals run along each line. */
export function readInlineSequences(rows: readonly Row[]): Candidate[] {
  const [delimited, undelimited] = MARKER_FILTERS.map((filter) => readSequence(rows, filter));
  // Between delimited outcomes, a number without punctuation belongs to a label.
  const firstEntry = delimited.at(0)?.entries.at(0);
  const hasSeparator =
    firstEntry && listMarkers(firstEntry.row).some(({ separator }) => separator !== '');
  return firstEntry && !hasSeparator ? delimited : [...delimited, ...undelimited];
}

/** Returns the likeliest of the markers that could continue a block; several mean a tie. */
function selectLikeliestMarkers(markers: readonly Marker[], first: Marker): Marker[] {
  const matchingMarkers = MARKER_FILTERS.map((filter) =>
    markers.filter((marker) => filter(marker, first)),
  );
  return matchingMarkers.find(({ length }) => length > 0) ?? [];
}

/** Reads `1 Axe 3 Cup` above `2 Bow 4 Drum`: the totals run down each block. */
export function readInlineBlocks(rows: readonly Row[]): Candidate[] {
  const numberedRows = rows.filter(({ text }) => /^\W{0,3}\d/.test(text));
  if (numberedRows.length < 2) return [];
  const lastMarker = listMarkers(numberedRows[numberedRows.length - 1]).at(0);
  if (!listMarkers(numberedRows[0]).some(({ range }) => isSuccessor(lastMarker?.range, range)))
    return [];

  const lines = numberedRows
    .map((row) => ({ row, markers: listMarkers(row) }))
    .filter(({ markers }) => markers.length > 0 && markers[0].startIndex < 3)
    .map((line) => ({ ...line, selectedMarkers: [line.markers[0]] }));
  let previousRange = lastMarker?.range;
  let hasTie = false;
  let addedCount = 0;
  for (; lines.length > 0 && addedCount <= MAX_OUTCOME_COUNT; addedCount++) {
    const { markers, selectedMarkers } = lines[addedCount % lines.length];
    const { endIndex } = selectedMarkers[selectedMarkers.length - 1];
    const successors = markers.filter(
      ({ startIndex, range }) => startIndex > endIndex + 1 && isSuccessor(previousRange, range),
    );
    const likeliestMarkers = selectLikeliestMarkers(successors, lines[0].markers[0]);
    const marker = likeliestMarkers.at(0) ?? (addedCount > 0 ? successors.at(0) : undefined);
    if (!marker) break;
    hasTie ||= likeliestMarkers.some(({ startIndex }) => startIndex > marker.endIndex);
    selectedMarkers.push(marker);
    previousRange = marker.range;
  }
  if (addedCount < lines.length / 2) return [];

  const lineEntries = lines.map(({ row, selectedMarkers }) => splitAtMarkers(row, selectedMarkers));
  const entries = (lineEntries[0] ?? []).flatMap((_, blockIndex) =>
    lineEntries.flatMap((rowEntries) => rowEntries.slice(blockIndex, blockIndex + 1)),
  );
  const candidate = collectUnwrappedEntries(rows, entries);
  const needsConfirmation = hasTie || candidate.needsConfirmation;
  return [{ ...candidate, needsConfirmation, layoutName: 'Blocks side by side' }];
}

import type { OutcomeRange } from '../presets/types';
import type { TotalBounds, TotalRange } from '../probability/types';

/** A non-blank line, or a record of delimited text, which quotes can extend over several lines. */
export interface Row {
  lineNumber: number;
  /** Trimmed. An undelimited line has one cell. */
  cells: string[];
  /** `cells`, joined by tabs and trimmed. */
  text: string;
  isAfterBlankLine: boolean;
  /** True for a Markdown heading, and for the row above a table's first rule. */
  isHeading: boolean;
}

/** A range as written. A bound of 0 may still stand for the highest face of a D10 or D100. */
export interface RangeToken extends TotalBounds {
  /** Present for an enumeration such as `1, 3, 5`. */
  totals?: number[];
  /** Present when `min` is written `00` or `000`: 100 or 1000. */
  zeroValue?: number;
  hasPlusSign?: boolean;
}

export interface Entry {
  range: RangeToken;
  /** Source text, with its markup and with tabs between cells. */
  label: string;
  row: Row;
}

/** The entries that one layout finds in the text, before validation. */
export interface Candidate {
  /** Shown to the user. */
  layoutName: string;
  /** In the layout's reading order. */
  entries: Entry[];
  skippedRows: Row[];
  /** Ranks candidates that fit equally well: the lowest wins. */
  penalty?: number;
  /** True when the user must confirm this candidate, even if it fits. */
  needsConfirmation?: boolean;
  /** True when another column divides the same totals differently. */
  hasAlternatives?: boolean;
  /** True when every range is a number without punctuation, and so may belong to its label. */
  hasBareNumbers?: boolean;
}

export interface TableReading {
  /** Identifies the layout and its coverage, so that a choice outlasts edits to the labels. */
  key: string;
  layoutName: string;
  /** In ascending order. */
  outcomes: OutcomeRange[];
  /** The formula whose totals the ranges match, whichever pool was given. */
  formula: string | null;
  title: string | null;
  /** The runs of totals without an outcome, in ascending order. */
  gaps: TotalRange[];
  unreachableOutcomes: OutcomeRange[];
  /** The text of headings, footnotes and other lines that belong to no outcome. */
  skippedLines: string[];
}

export type OutcomeTableResult =
  | ({ ok: true } & TableReading)
  /** `message` is shown to the user, who may pick one of `readings`. */
  | { ok: false; message: string; readings: TableReading[] };

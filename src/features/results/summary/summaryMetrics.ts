/** The lengths of the result area, at a text scale of 1. */

export const COLUMN_GAP = 10;
export const LINE_HEIGHT_RATIO = 1.15;
export const ICON_GAP = 4;

const REGULAR_METRICS = {
  height: 96,
  padding: 16,
  bottomPadding: 10,
  headRowHeight: 52,
  totalFontSize: 54,
  headlineFontSizes: [20, 17, 15, 13],
  subtotalFontSize: 15,
  captionFontSize: 13,
  captionLineCount: 2,
};

export type SummaryMetrics = typeof REGULAR_METRICS;

const COMPACT_METRICS: SummaryMetrics = {
  height: 57,
  padding: 14,
  bottomPadding: 5,
  headRowHeight: 38,
  totalFontSize: 40,
  headlineFontSizes: [17, 15, 13, 11],
  subtotalFontSize: 13,
  captionFontSize: 12,
  captionLineCount: 1,
};

export function getSummaryMetrics(isCompact: boolean): SummaryMetrics {
  return isCompact ? COMPACT_METRICS : REGULAR_METRICS;
}

/** Decides what the upper row of the result area shows of a roll, and at which sizes. */
import { clampNumber, getTotalUnit, type RollEntry } from '@/core';

import { sortEntries, type EntryOrder } from '../logic/entryOrder';
import {
  buildOutcomeView,
  countSuccessfulEntries,
  TEXT_SEPARATOR,
  type OutcomeView,
} from '../logic/outcomeView';
import type { ChainedRoll } from '../logic/rollNames';
import { formatBriefResult } from '../logic/rollReports';
import { computeScaledTotals } from '../logic/scaledTotals';
import { listSubtotalViews, SUBTOTAL_DOT_WIDTH, type SubtotalView } from '../logic/subtotalViews';
import { estimateTextWidth, fitsTextBox, type TextBox } from '../logic/textMetrics';
import { COLUMN_GAP, ICON_GAP, LINE_HEIGHT_RATIO, type SummaryMetrics } from './summaryMetrics';

const MIN_TOTAL_FONT_SIZE = 22;
/** The total shrinks to leave this much of the row to an outcome or a subtotal. */
const MIN_OUTCOME_WIDTH = 92;
const REPEAT_FONT_SIZES = [32, 28, 24, 20, 18, 16, 13, 11];
const MIN_SINGLE_LINE_FONT_SIZE = 16;
/** A list of totals is not set smaller than this to leave room for the previous totals. */
const MIN_REPEAT_FONT_SIZE_WITH_ASIDE = 18;

export interface FittedText extends TextBox {
  text: string;
}

export interface HeadlineLayout extends Pick<OutcomeView, 'icon' | 'color' | 'isJudged'> {
  title: FittedText;
  caption: FittedText | null;
  width: number;
}

export interface Aside {
  label: string;
  text: string;
}

export interface HeadLayout {
  total: FittedText;
  /** Continues `total` in a graded repeat: `of 16 hit`. */
  totalSuffix: FittedText | null;
  headline: HeadlineLayout | null;
  subtotalColumns: SubtotalView[][];
  subtotalFontSize: number;
  aside: Aside | null;
}

/** Uses the first of `fontSizes` at which `text` fits, or else the last. `width` shrinks to fit. */
function fitText(
  text: string,
  width: number,
  height: number,
  fontSizes: readonly number[],
): FittedText {
  const boxes = fontSizes.map((fontSize) => ({
    width,
    fontSize,
    lineCount: Math.max(1, Math.floor(height / (fontSize * LINE_HEIGHT_RATIO))),
  }));
  const box = boxes.find((candidate) => fitsTextBox(text, candidate)) ?? boxes[boxes.length - 1];
  return { ...box, text, width: Math.min(width, estimateTextWidth(text, box.fontSize)) };
}

function fitTotal(total: number, maxWidth: number, { totalFontSize }: SummaryMetrics): FittedText {
  const text = `${total}`;
  const widthEm = estimateTextWidth(text, 1);
  const fontSize = clampNumber(Math.floor(maxWidth / widthEm), MIN_TOTAL_FONT_SIZE, totalFontSize);
  return { text, fontSize, lineCount: 1, width: widthEm * fontSize };
}

/** The outcome over its margin and notes, or else the unit of the total. */
function fitHeadline(
  entry: RollEntry,
  width: number,
  metrics: SummaryMetrics,
): HeadlineLayout | null {
  const { headRowHeight, headlineFontSizes, captionFontSize, captionLineCount } = metrics;
  const view = buildOutcomeView(entry);
  const text =
    view?.headline ?? getTotalUnit({ pool: entry.result.pool, total: entry.outcome.total });
  if (text === null) return null;

  const { icon = null, color = 'textPrimary', isJudged = false, margin, notes = [] } = view ?? {};
  const captionText = [margin, ...notes].filter(Boolean).join(TEXT_SEPARATOR);
  const captionWidth = estimateTextWidth(captionText, captionFontSize);
  const lineCount = Math.min(captionLineCount, Math.ceil(captionWidth / width));
  const caption = {
    text: captionText,
    fontSize: captionFontSize,
    lineCount,
    width: Math.min(width, captionWidth),
  };
  const titleHeight = headRowHeight - lineCount * captionFontSize * LINE_HEIGHT_RATIO;
  const fitsTitle = (titleWidth: number) =>
    fitsTextBox(text, {
      ...fitText(text, titleWidth, titleHeight, headlineFontSizes),
      width: titleWidth,
    });
  const fullIconWidth = headlineFontSizes[0] + ICON_GAP;
  // The icon is omitted only where that prevents the truncation of the title.
  const showsIcon = icon !== null && (fitsTitle(width - fullIconWidth) || !fitsTitle(width));
  const iconWidth = showsIcon ? fullIconWidth : 0;
  const title = fitText(text, width - iconWidth, titleHeight, headlineFontSizes);
  return {
    icon: showsIcon ? icon : null,
    color,
    isJudged,
    title,
    caption: captionText ? caption : null,
    width: Math.max(title.width + iconWidth, caption.width),
  };
}

/** Fills as many columns as fit `width`. `isFirstRequired` keeps one even if it must be cut. */
function fitSubtotalColumns(
  subtotals: readonly SubtotalView[],
  width: number,
  isFirstRequired: boolean,
  metrics: SummaryMetrics,
) {
  const fontSize = subtotals.length > 2 ? metrics.captionFontSize : metrics.subtotalFontSize;
  const rowCount = Math.floor(metrics.headRowHeight / (fontSize * LINE_HEIGHT_RATIO));
  const columns: SubtotalView[][] = [];
  let remainingWidth = width;
  for (let index = 0; index < subtotals.length; index += rowCount) {
    const column = subtotals.slice(index, index + rowCount);
    const textWidths = column.map(({ text }) => estimateTextWidth(text, fontSize));
    remainingWidth -= SUBTOTAL_DOT_WIDTH + Math.max(...textWidths);
    if (remainingWidth < 0 && !(isFirstRequired && index === 0)) break;
    columns.push(column);
    remainingWidth -= COLUMN_GAP;
  }
  const lastSubtotal = columns.flat().at(-1);
  if (lastSubtotal && lastSubtotal !== subtotals.at(-1)) lastSubtotal.text += ' …';
  return { columns, fontSize, remainingWidth };
}

/** Lists as many whole totals of `previousRolls`, newest first, as fit `width`. */
export function fitPreviousTotals(
  previousRolls: readonly ChainedRoll[],
  width: number,
  { captionFontSize }: SummaryMetrics,
): Aside | null {
  const label = 'Before';
  const fitsWidth = (text: string) => estimateTextWidth(text, captionFontSize) <= width;
  const totals = previousRolls.map(({ entries }) => formatBriefResult(entries));
  const text = totals
    .map((_, index) => totals.slice(0, totals.length - index).join(TEXT_SEPARATOR))
    .find(fitsWidth);
  return text && fitsWidth(label) ? { label, text } : null;
}

export interface HeadConstraints {
  width: number;
  metrics: SummaryMetrics;
  order: EntryOrder;
  previousRolls: readonly ChainedRoll[];
}

/** A step's title already has the earlier totals, so an unjudged sum shows its half instead. */
function fitAside(
  roll: ChainedRoll,
  width: number,
  { metrics, previousRolls }: HeadConstraints,
): Aside | null {
  const [entry] = roll.entries;
  const showsHalf = entry.source.stepName && !entry.repetition && !entry.outcome.label;
  const scaledTotals = showsHalf && computeScaledTotals(entry);
  if (!scaledTotals) return fitPreviousTotals(previousRolls, width, metrics);
  const aside = { label: 'Half', text: `${scaledTotals.half}` };
  const widths = Object.values(aside).map((text) =>
    estimateTextWidth(text, metrics.captionFontSize),
  );
  return Math.max(...widths) <= width ? aside : null;
}

function computeRepeatHeadLayout(roll: ChainedRoll, constraints: HeadConstraints): HeadLayout {
  const { width, metrics, order } = constraints;
  const emptyLayout = {
    totalSuffix: null,
    headline: null,
    subtotalColumns: [],
    subtotalFontSize: metrics.subtotalFontSize,
  };
  const successes = countSuccessfulEntries(roll.entries);
  if (successes) {
    const total = fitTotal(successes.count, width - MIN_OUTCOME_WIDTH, metrics);
    const totalSuffix = fitText(
      ` ${successes.suffix}`,
      width - total.width,
      0,
      metrics.headlineFontSizes,
    );
    const aside = fitAside(roll, width - total.width - totalSuffix.width - COLUMN_GAP, constraints);
    return { ...emptyLayout, total, totalSuffix, aside };
  }

  const text = sortEntries(roll.entries, order)
    .map(({ outcome }) => outcome.total)
    .join(TEXT_SEPARATOR);
  const fitTotals = (maxWidth: number) => {
    const singleLine = fitText(text, maxWidth, 0, REPEAT_FONT_SIZES);
    return singleLine.fontSize >= MIN_SINGLE_LINE_FONT_SIZE
      ? singleLine
      : fitText(text, maxWidth, metrics.headRowHeight, REPEAT_FONT_SIZES);
  };
  const asideWidth = width / 5;
  const aside = fitAside(roll, asideWidth, constraints);
  const narrowTotal = fitTotals(width - asideWidth - COLUMN_GAP);
  return aside && narrowTotal.fontSize >= MIN_REPEAT_FONT_SIZE_WITH_ASIDE
    ? { ...emptyLayout, total: narrowTotal, aside }
    : { ...emptyLayout, total: fitTotals(width), aside: null };
}

/** Gives room to the total, the outcome, the subtotals and the aside, in this order. */
export function computeHeadLayout(roll: ChainedRoll, constraints: HeadConstraints): HeadLayout {
  if (roll.entries.length > 1) return computeRepeatHeadLayout(roll, constraints);
  const { metrics } = constraints;
  const [entry] = roll.entries;
  const subtotals = listSubtotalViews(entry.result);
  const hasText = subtotals.length > 0 || (buildOutcomeView(entry) ?? getTotalUnit(entry.result));
  const maxTotalWidth = constraints.width - (hasText ? MIN_OUTCOME_WIDTH : 0);
  const total = fitTotal(entry.outcome.total, maxTotalWidth, metrics);
  let width = constraints.width - total.width - COLUMN_GAP;
  const headline = fitHeadline(entry, width, metrics);
  if (headline) width -= headline.width + COLUMN_GAP;
  const { columns, fontSize, remainingWidth } = fitSubtotalColumns(
    subtotals,
    width,
    !headline,
    metrics,
  );
  return {
    total,
    totalSuffix: null,
    headline,
    subtotalColumns: columns,
    subtotalFontSize: fontSize,
    aside: fitAside(roll, remainingWidth, constraints),
  };
}

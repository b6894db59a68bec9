/** A text field lays out all of its lines, visible or not, so a long text is edited in pages. */

/** A D100 table with its headings and a few wrapped rows stays in one piece. */
const MAX_UNPAGED_LINE_COUNT = 150;
const PAGE_LINE_COUNT = 50;

/** Counts the lines outside the page, which no edit of the page changes. */
export interface TextPage {
  precedingLineCount: number;
  followingLineCount: number;
}

export const WHOLE_TEXT_PAGE: TextPage = { precedingLineCount: 0, followingLineCount: 0 };

export function needsPages(text: string): boolean {
  return text.split('\n', MAX_UNPAGED_LINE_COUNT + 1).length > MAX_UNPAGED_LINE_COUNT;
}

function countLinesBeyondPage(lineCount: number, skippedLineCount: number): number {
  return Math.max(0, lineCount - skippedLineCount - PAGE_LINE_COUNT);
}

/** Wraps around at both ends of the text. */
export function getAdjacentPage(page: TextPage, lineCount: number, step: -1 | 1): TextPage {
  if (step > 0) {
    const precedingLineCount = (lineCount - page.followingLineCount) % lineCount;
    return {
      precedingLineCount,
      followingLineCount: countLinesBeyondPage(lineCount, precedingLineCount),
    };
  }
  const followingLineCount = (lineCount - page.precedingLineCount) % lineCount;
  return {
    precedingLineCount: countLinesBeyondPage(lineCount, followingLineCount),
    followingLineCount,
  };
}

export function getInitialPage(text: string): TextPage {
  return needsPages(text)
    ? getAdjacentPage(WHOLE_TEXT_PAGE, text.split('\n').length, 1)
    : WHOLE_TEXT_PAGE;
}

export function getPageText(lines: readonly string[], page: TextPage): string {
  return lines.slice(page.precedingLineCount, lines.length - page.followingLineCount).join('\n');
}

/** Returns the whole text. */
export function replacePageText(
  lines: readonly string[],
  page: TextPage,
  pageText: string,
): string {
  return [
    ...lines.slice(0, page.precedingLineCount),
    pageText,
    ...lines.slice(lines.length - page.followingLineCount),
  ].join('\n');
}

/**
 * If a paste made `page` too long, returns the page that ends with the last pasted line. Returns
 * null for a typed line break, which must not move the text under the caret.
 */
export function findPageAfterPaste(
  page: TextPage,
  previousText: string,
  nextText: string,
): TextPage | null {
  if (needsPages(previousText) || !needsPages(nextText)) return null;
  const previousLines = previousText.split('\n').reverse();
  const nextLines = nextText.split('\n').reverse();
  if (nextLines.length === previousLines.length + 1) return null;
  const unchangedLineCount = nextLines.findIndex((line, index) => line !== previousLines[index]);
  // The caret's own line counts as pasted, even if it is empty.
  const trailingLineCount = Math.min(unchangedLineCount, previousLines.length - 1);
  return {
    precedingLineCount:
      page.precedingLineCount + countLinesBeyondPage(nextLines.length, trailingLineCount),
    followingLineCount: page.followingLineCount + trailingLineCount,
  };
}

/**
 * A phone's field holds all of `outerPage` until it receives `page`, so a quick keystroke reports
 * the lines around `page` too. Returns `text` without them, or unchanged if it lacks them.
 */
export function removeOuterLines(
  lines: readonly string[],
  page: TextPage,
  outerPage: TextPage,
  text: string,
): string {
  const prefix = [...lines.slice(outerPage.precedingLineCount, page.precedingLineCount), ''].join(
    '\n',
  );
  const suffix = [
    '',
    ...lines.slice(
      lines.length - page.followingLineCount,
      lines.length - outerPage.followingLineCount,
    ),
  ].join('\n');
  return needsPages(text) && text.startsWith(prefix) && text.endsWith(suffix)
    ? text.slice(prefix.length, text.length - suffix.length)
    : text;
}

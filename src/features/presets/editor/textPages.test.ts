import {
  findPageAfterPaste,
  getAdjacentPage,
  getInitialPage,
  getPageText,
  replacePageText,
  WHOLE_TEXT_PAGE,
} from './textPages';

const createLines = (count: number) =>
  Array.from({ length: count }, (_, index) => `Row ${index + 1}`);
const createText = (lineCount: number) => createLines(lineCount).join('\n');

test('opens a short text whole, and a long one at its first page', () => {
  expect(getInitialPage(createText(150))).toEqual(WHOLE_TEXT_PAGE);
  expect(getPageText(createLines(151), getInitialPage(createText(151)))).toBe(createText(50));
});

test.each([1, -1] as const)('steps of %d visit each line once and then wrap around', (step) => {
  const lines = createLines(170);
  let page = WHOLE_TEXT_PAGE;
  const pageTexts = Array.from({ length: 5 }, () => {
    page = getAdjacentPage(page, lines.length, step);
    return getPageText(lines, page);
  });
  expect(pageTexts.pop()).toBe(pageTexts[0]);
  expect((step > 0 ? pageTexts : pageTexts.reverse()).join('\n')).toBe(lines.join('\n'));
});

test.each(['', '\n', 'Axe', '\nAxe\n\nBow\n'])(
  'replacing a page with %j keeps the other lines',
  (pageText) => {
    const page = { precedingLineCount: 2, followingLineCount: 1 };
    const text = replacePageText(createLines(6), page, pageText);
    expect(text).toBe(`Row 1\nRow 2\n${pageText}\nRow 6`);
    expect(getPageText(text.split('\n'), page)).toBe(pageText);
  },
);

test.each([
  ['an empty field', '', ''],
  ['the end', 'Axe\n', ''],
  ['a blank line', 'Axe\n', '\nBow\nCup'],
])('a long paste into %s ends the page', (_position, prefix, suffix) => {
  const text = prefix + createText(300) + suffix;
  const page = findPageAfterPaste(WHOLE_TEXT_PAGE, prefix + suffix, text) ?? WHOLE_TEXT_PAGE;
  expect(getPageText(text.split('\n'), page)).toBe(createLines(300).slice(-50).join('\n'));
});

test.each([
  ['a short paste', 1, 150],
  ['a typed line break', 150, 151],
  ['a paste while all lines are shown', 200, 400],
])('%s keeps the page', (_edit, previousLineCount, nextLineCount) => {
  expect(
    findPageAfterPaste(WHOLE_TEXT_PAGE, createText(previousLineCount), createText(nextLineCount)),
  ).toBeNull();
});

import { parseNotation } from '@/core';

type Example = [text: string, markedText: string, ...suggestions: string[]];

describe.each<[kind: string, cause: RegExp, examples: Example[]]>([
  [
    'a subtracted lowest or highest die',
    /as “d[hl]\d”/,
    [
      ['4d6-L', '-L', '4d6dl1'],
      ['6x 4d6-H+2', '-H', '6x 4d6dh1 + 2'],
      ['4d6 - the lowest die', '- the lowest die', '4d6dl1'],
      ['4d6 minus highest', 'minus highest', '4d6dh1'],
      ['5d6-2L', '-2L', '5d6dl2'],
      ['5d6 - lowest 2 dice', '- lowest 2 dice', '5d6dl2'],
      ['5d6-L-H', '-L', '5d6dh1dl1'],
      ['5d6-L-L', '-L', '5d6dl2'],
      ['6d6-L-H-2L+1', '-L', '6d6dh1dl3 + 1'],
      ['4d6+2-L', '-L', '4d6dl1 + 2'],
      ['1d20 - low', '- low', '1d20 - @low'],
    ],
  ],
  [
    'a lowest or highest die without keep or drop',
    /keep or drop/,
    [
      ['2d20H', 'H', '2d20kh1', '2d20dh1'],
      ['4d6 lowest 3', 'lowest 3', '4d6kl3', '4d6dl3'],
    ],
  ],
  [
    'a decimal',
    /^Decimals/,
    [
      ['8d6*0.5', '0.5', '8d6 / 2'],
      ['1d8 + @str*1.5', '1.5', '1d8 + @str * 3 / 2'],
      ['1d6*1,25', '1,25', '1d6 * 5 / 4'],
      ['1d6*0,125', '0,125', '1d6 / 8'],
      ['8d6/1.5', '1.5', '8d6 * 2 / 3'],
      ['8d6/0.5[fire]', '0.5', '(8d6 * 2)[fire]'],
      ['.5 * (2d6+3) + 1', '.5', '(2d6 + 3) / 2 + 1'],
      ['1d6*2.0', '2.0', '1d6 * 2'],
      ['1d6*0.0', '0.0'],
      ['1d6/0.0', '0.0'],
      ['1d6+1.5', '1.5'],
      ['0.5d6', '0.5'],
      ['4d6kh1.5*2', '1.5'],
    ],
  ],
  [
    'a percentage',
    /^Percentages/,
    [
      ['8d6*50%', '50%', '8d6 / 2'],
      ['8d6*12.5%', '12.5%', '8d6 / 8'],
      ['1d20+5%', '5%'],
    ],
  ],
  [
    'a thousands separator',
    /without separators/,
    [
      ['1d6*1,000', '1,000', '1d6 * 1000'],
      ['1d6*1.000', '1.000', '1d6 * 1000'],
      ["1'000*1d6", "1'000", '1d6 * 1000'],
      ['1d6*10,000', '10,000', '1d6 * 1000 * 10'],
      ['1d1,000', '1,000', '1d1000'],
      ['20d100 vs 1,050', '1,050', '20d100 vs 1050'],
      ['{1d6*1,000, 1d8}kh1', '1,000', '{1d6 * 1000, 1d8}kh1'],
    ],
  ],
  [
    'such a number after ×',
    /^To multiply, use “\*”\.$/,
    [
      ['2d6+3 ×1.5', '×1.5', '(2d6 + 3) * 3 / 2'],
      ['2d6 × 1,000 gp', '× 1,000', '(2d6 * 1000)[gp]'],
    ],
  ],
  [
    'a factor past the repeat limit',
    /^To multiply, use “\* 21”\.$/,
    [['2d6 × 21', '× 21', '2d6 * 21']],
  ],
])('%s', (_kind, cause, examples) => {
  it.each(examples)('is corrected in %s', (...[text, markedText, ...suggestions]) => {
    const startIndex = text.indexOf(markedText);
    expect(parseNotation(text, { variables: { str: 3, low: 1 } })).toMatchObject({
      error: {
        message: expect.stringMatching(cause) as unknown,
        startIndex,
        endIndex: startIndex + markedText.length,
        suggestions,
      },
    });
  });
});

it.each([
  ['8d6d1dl2', ['8d6dl3']],
  ['8d6kh3kh3', ['8d6kh3']],
  ['8d6dl@n2 dl1', []],
  ['8d6dl@n2 dl@n2', ['8d6dl@n2']],
])('the repeated rule in %s has the suggestions %j', (text, suggestions) => {
  expect(parseNotation(text, { variables: { n2: 3 } })).toMatchObject({ error: { suggestions } });
});

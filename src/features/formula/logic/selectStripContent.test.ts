import { parseNotation } from '@/core';

import { selectStripContent } from './selectStripContent';

it.each([
  ['2D6+3', ['2d6 + 3', '8d6'], 'recent', ['8d6']],
  ['2d6 +', ['2d6 + 3', '8d6'], 'recent', ['2d6 + 3', '8d6']],
  [
    '4d6kh3',
    ['4d6kh3'],
    'example',
    [
      '2d20kh1 + 5',
      '10d10>=8',
      '3d6!',
      '8d6 / 2',
      '1d20 + 5 vs 15',
      '{1d8, 1d6}kh1',
      '1d8 + 2d6[fire]',
    ],
  ],
  ['3d6<=12', ['8d6'], 'suggestion', ['3d6 vs <=12']],
  ['40d6 4+', ['8d6'], 'suggestion', ['40d6>=4']],
])(
  'for %s and the recent formulas %j selects the %s variant',
  (text, recentFormulas, variant, formulas) => {
    expect(selectStripContent(parseNotation(text), recentFormulas)).toEqual({ variant, formulas });
  },
);

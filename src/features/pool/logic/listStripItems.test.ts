import { parsePool } from '@test/parsePool';

import { listStripItems } from './listStripItems';

/** Writes each chip as its signed group index in square brackets. */
function formatStrip(formula: string): string {
  return listStripItems(parsePool(formula))
    .map((item) =>
      typeof item === 'string' ? item : `[${item.isSubtracted ? '-' : ''}${item.groupIndex}]`,
    )
    .join(' ');
}

it.each([
  ['2d6 + 1d8 - 1d4 + 3', '[0] [1] [-2]'],
  ['1d20 + 5 vs 15', '[0]'],
  ['2d6[fire] + 1d8[cold]', '[0] [1]'],
  ['(1d8 + 4)[slashing] + 2d8[radiant]', '[0] + 4 + [1]'],
  ['(2d6 + 6) * 5', '5 × ( [0] + 6 )'],
  ['1d6 * 10 + 1d6', '10 × [0] + [1]'],
  ['8d6 / 2', '1/2 of [0]'],
  ['1d20 - 1d4 * 2', '[0] − ( 2 × [1] )'],
  ['{1d8, 1d6}kh1 + 2', 'Best 1 of [0] [1]'],
  ['{2d8 + 1d6}kl2 + 1d4', 'Worst 2 of ( [0] [1] ) + [2]'],
  ['{1d8 + 1d4, 1d6, 3}dl1', 'Drop worst 1 of [0] + [1] , [2] , 3'],
  ['1d20 + 3 vs 1d20 + 1', '[0] vs [1] + 1'],
])('lists %s as %s', (formula, expectedText) => {
  expect(formatStrip(formula)).toBe(expectedText);
});

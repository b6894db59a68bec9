import { listDiceInText } from './listDiceInText';

test.each([
  ['2d4 wolves', ['2d4']],
  ['d6 bats, 1D6 rats and (3d8+2) gold.', ['1d6', '3d8 + 2']],
  ['Lose 1d4-1 days; 2d6gp', ['1d4 - 1', '2d6']],
  ['1d6 × 1,000 gold or 2d4x10 silver', ['1d6 * 1000', '2d4 * 10']],
  ['1d4 x 10,000 gold', ['1d4']],
  ['Roll d66 again', ['1d6 * 10 + 1d6']],
  ['2d6 + 1d4 damage', ['2d6 + 1d4']],
  ['1d6 + 10% of the hoard', ['1d6']],
  ['A word4 in room R2D2, 500d6 ants, a d1', []],
])('listDiceInText finds the formulas in %j', (label, expectedTexts) => {
  expect(listDiceInText(label).map(({ text }) => text)).toEqual(expectedTexts);
});

import { parsePool } from '@test/parsePool';

import { describePool } from './describePool';

it.each([
  ['4d6kh3', 'Roll 4 D6 and keep the highest 3'],
  ['6x 4d6dl1', 'Roll 4 D6 and drop the lowest 1 (6 separate rolls)'],
  ['d20 + 5 dis', 'Roll 1 D20 with disadvantage, plus 5'],
  ['4dF - 2d4kl1 - 1', 'Roll 4 DF (−, 0 or +), minus 2 D4 (keep the lowest 1), minus 1'],
  ['-3d6dh1dl1', 'Subtract 3 D6 and drop the highest 1 and lowest 1'],
  ['2d6ro<=2min2', 'Roll 2 D6, reroll once on 2 or less and raise lower rolls to 2'],
  ['2d10rr1!!>=9', 'Roll 2 D10, keep rerolling on 1 and explode on 9 or more into the same die'],
  [
    '5d10>=8f1!',
    'Roll 5 D10, explode on 10, count successes on 8 or more and subtract failures on 1',
  ],
  ['(2d6 + 6) * 5', 'Roll (2 D6 plus 6) times 5'],
  ['8d6[fire] / 2 + 1', 'Roll 8 D6 as “fire” divided by 2 (rounded down), plus 1'],
  ['{2d8 + 1d6}kh2', 'Roll 2 D8 and 1 D6 (keep the highest 2 of these dice)'],
  ['{1d8, 1d6 + 1}kl1', 'Roll 1 D8 and (1 D6 plus 1) (keep the lowest 1 of these totals)'],
  ['3d6 vs <=12', 'Roll 3 D6, needing at most 12'],
  ['1d20 adv vs 1d20 + 1', 'Roll 1 D20 with advantage, needing at least (1 D20 plus 1)'],
  [
    '5d10>=7ds10!o',
    'Roll 5 D10, explode on 10 once per die, count successes on 7 or more and count 10 twice',
  ],
])('describes %s', (formula, expectedDescription) => {
  expect(describePool(parsePool(formula))).toBe(expectedDescription);
});

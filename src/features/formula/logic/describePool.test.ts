import { parsePool } from '@test/parsePool';

import { describePool } from './describePool';

it.each([
  ['4d6kh3', 'Roll 4 D6 and keep the highest 3'],
  ['6x 4d6dl1', 'Roll 4 D6 and drop the lowest 1 (6 times)'],
  ['d20 + 5 dis', 'Roll 1 D20 with disadvantage, plus 5'],
  ['4dF - 2d4kl1 - 1', 'Roll 4 DF (−, 0 or +), minus 2 D4 (keep the lowest 1), minus 1'],
  ['-3d6dh1dl1', 'Subtract 3 D6 and drop the highest 1 and lowest 1'],
  ['2d6ro<=2min2', 'Roll 2 D6, reroll once on 2 or less and raise lower rolls to 2'],
  ['2d10rr1!!>=9', 'Roll 2 D10, keep rerolling on 1 and explode on 9 or more into the same die'],
  [
    '5d10>=8f1!',
    'Roll 5 D10, explode on 10, count successes on 8 or more and subtract failures on 1',
  ],
])('describes %s', (formula, expectedDescription) => {
  expect(describePool(parsePool(formula))).toBe(expectedDescription);
});

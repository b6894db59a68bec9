import fc from 'fast-check';

import { parsePool } from '@test/parsePool';
import { createPoolArbitrary, PROPERTY_OPTIONS } from '@test/poolArbitraries';

import { createD20Variation, findPoolFault, formatFormula, type D20Mode } from '../dice';
import { doublePoolDice } from './presetPools';

test.each<[string, D20Mode, string | null]>([
  ['1d20 + 7', 'advantage', '1d20 + 7 (adv)'],
  ['1d20 + 7 (adv)', 'disadvantage', '1d20 + 7 (dis)'],
  ['1d20 + 7 (adv)', 'normal', '1d20 + 7'],
  ['3x 1d20', 'advantage', '3x 1d20 (adv)'],
  ['1d20 + 1d4 + 7', 'advantage', '2d20kh1 + 1d4 + 7'],
  ['1d4 + 1d20', 'disadvantage', '1d4 + 2d20kl1'],
  ['2d20', 'advantage', null],
  ['1d20min10', 'advantage', null],
  ['1d6 - 1d20', 'advantage', null],
])('createD20Variation maps %s in mode %s to %s', (formula, d20Mode, expectedFormula) => {
  const pool = createD20Variation(parsePool(formula), d20Mode);
  expect(pool && formatFormula(pool)).toBe(expectedFormula);
});

test.each([
  ['2d6 + 1d8 + 4', '4d6 + 2d8 + 4'],
  ['2d6ro<=2 - 1d4', '4d6ro<=2 - 2d4'],
  ['6x 4d6kh3', '6x 8d6kh6'],
  ['3d6dh1dl1', '6d6dh2dl2'],
  ['1d20 + 5 (adv)', '4d20kh2 + 5'],
  ['4dF', '8dF'],
])('doublePoolDice maps %s to %s', (formula, expectedFormula) => {
  expect(doublePoolDice(parsePool(formula))).toEqual(parsePool(expectedFormula));
});

test('doubling a valid pool can violate the dice limit only', () => {
  fc.assert(
    fc.property(createPoolArbitrary(), (pool) => {
      expect([undefined, 'dice-limit']).toContain(findPoolFault(doublePoolDice(pool))?.code);
    }),
    PROPERTY_OPTIONS,
  );
});

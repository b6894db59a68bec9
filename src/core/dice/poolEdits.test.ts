import fc from 'fast-check';

import {
  addDie,
  appendTerms,
  computeTotalBounds,
  createD20Variation,
  doublePoolDice,
  editGroup,
  findPoolError,
  formatFormula,
  multiplyPool,
  parseTerms,
  removeGroup,
  setGroupCount,
  setPoolScaling,
  setPoolSelection,
  setPoolTarget,
  type D20Mode,
  type Pool,
  type Scaling,
  type Selection,
} from '@/core';
import { parsePool } from '@test/parsePool';
import {
  createExpressionPoolArbitrary,
  createPoolArbitrary,
  PROPERTY_OPTIONS,
} from '@test/poolArbitraries';

/** Checks the text, and that `pool` is as normalized as a parsed one. */
function expectPool(pool: Pool | null, expectedFormula: string | null): void {
  expect(pool && formatFormula(pool)).toBe(expectedFormula);
  expect(pool).toEqual(expectedFormula && parsePool(expectedFormula));
}

test.each([
  ['13d6>=3', 6, '14d6>=3'],
  ['2d6[fire] + 1d6', 6, '2d6[fire] + 2d6'],
  ['1d20 - 1d4', 4, '1d20 - 1d4 + 1d4'],
  ['1d20 + 2 (adv)', 20, '2d20 + 2'],
  ['1d6 vs 2d10', 10, '1d6 + 1d10 vs 2d10'],
  ['{2d8 + 1d6}kh2 + 1', 4, '{2d8 + 1d6 + 1d4}kh2 + 1'],
  ['(2d6 + 6) * 5', 4, '(2d6 + 1d4 + 6) * 5'],
])('addDie maps %s and a D%i to %s', (formula, sides, expectedFormula) => {
  expectPool(addDie(parsePool(formula), { sides }), expectedFormula);
});

test.each([
  ['1d6 * 10 + 1d6', 0, 3, '3d6 * 10 + 1d6'],
  ['{2d8 + 1d6}kh3', 0, 1, '{1d8 + 1d6}kh2'],
  ['{1d8!! + 1, 1d6!! + 1}kh1 vs 4', 0, 0, '1d6!! + 1 vs 4'],
  ['(1d8 + 4)[slashing] + 2d6[fire] + 1', 0, 0, '2d6[fire] + 1'],
  ['1d20 + 3 vs 1d20 + 1', 1, 0, '1d20 + 3'],
  ['{1d6 + 999, 1d4}kh1 + 999', 1, 0, '1d6 + 999'],
])('setGroupCount maps %s, group %i and count %i to %s', (formula, index, count, expected) => {
  expectPool(setGroupCount(parsePool(formula), index, count), expected);
});

test('removing any group of a valid pool leaves a valid pool', () => {
  fc.assert(
    fc.property(createExpressionPoolArbitrary(), fc.nat(), (pool, index) => {
      const remainder = removeGroup(pool, index % pool.groups.length);
      expect(findPoolError(remainder)).toBeNull();
      expect(remainder.groups.length).toBeLessThan(pool.groups.length);
      if (remainder.groups.length > 0) expectPool(remainder, formatFormula(remainder));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['1d8 + 2d6 + 4', 1, 'fire', '1d8 + 2d6[fire] + 4'],
  ['(1d8 + 4)[slashing]', 0, 'cold', '(1d8 + 4)[cold]'],
  ['1d6 + (2d6 + 1)[fire]', 1, null, '3d6 + 1'],
  ['1d6 vs 2d10', 1, 'challenge', '1d6 vs 2d10[challenge]'],
])('editGroup maps %s, group %i and label %p to %s', (formula, index, label, expectedFormula) => {
  const pool = parsePool(formula);
  expectPool(editGroup(pool, index, pool.groups[index], label), expectedFormula);
});

test('editGroup subtracts a group inside an expression', () => {
  const pool = parsePool('(1d20 + 1d4[bane]) * 2');
  expectPool(editGroup(pool, 1, { ...pool.groups[1], sign: -1 }, 'bane'), '(1d20 - 1d4[bane]) * 2');
});

test.each<[string, Selection | null, string]>([
  ['2d8 + 1d6[wild] + 1', { keepHighest: 2 }, '{2d8 + 1d6[wild]}kh2 + 1'],
  ['(1d8 + 1d6 + 1) * 2', { keepLowest: 1 }, '({1d8 + 1d6}kl1 + 1) * 2'],
  ['{2d8 + 1d6}kh2 vs 9', null, '2d8 + 1d6 vs 9'],
])('setPoolSelection maps %s and %j to %s', (formula, selection, expectedFormula) => {
  expectPool(setPoolSelection(parsePool(formula), selection), expectedFormula);
});

test.each<[string, Scaling | null, string]>([
  ['2d6 + 6', { operator: '*', factor: 5 }, '(2d6 + 6) * 5'],
  ['(2d6 + 6) * 5', { operator: '/', factor: 2 }, '(2d6 + 6) / 2'],
  ['(2d6 + 6) * 5', null, '2d6 + 6'],
  ['3x 1d20 + 1 (adv) vs 9', { operator: '*', factor: 2 }, '3x (1d20 + 1) * 2 (adv) vs 9'],
])('setPoolScaling maps %s and %j to %s', (formula, scaling, expectedFormula) => {
  expectPool(setPoolScaling(parsePool(formula), scaling), expectedFormula);
});

test('setPoolTarget replaces or removes a rolled target with its dice', () => {
  const pool = parsePool('1d20 + 3 (adv) vs 1d20');
  expectPool(setPoolTarget(pool, { value: 9, comparison: '<=' }), '1d20 + 3 (adv) vs <=9');
  expectPool(setPoolTarget(pool, null), '1d20 + 3 (adv)');
});

test.each([
  ['2x 1d20 + 7 (adv) vs 15', '+1d4', '2x 2d20kh1 + 1d4 + 7 vs 15'],
  ['1d20 + 7 (dis)', '-5', '1d20 + 2 (dis)'],
  ['1d20 vs 1d20', '-1d4 + @str', '1d20 - 1d4 + 3 vs 1d20'],
  ['(1d8 + 4)[slashing]', '2d8[radiant]', '(1d8 + 4)[slashing] + 2d8[radiant]'],
  ['1d8', '2[fire]', '1d8 + (2)[fire]'],
  ['8d6>=5', '+1d6', '9d6>=5'],
  ['8d6>=5', '-2d6', '6d6>=5'],
  ['1d6kh1', '+1d6', '2d6kh1'],
  ['4d10>=6 + 2d10>=6[risk]', '1d10[Risk]', '4d10>=6 + 3d10>=6[risk]'],
  ['{2d8 + 1d6}kh2', '1d6', '{2d8 + 2d6}kh2'],
  ['2d6 * 5', '1d6', '2d6 * 5 + 1d6'],
])('appendTerms maps %s and %s to %s', (formula, terms, expectedFormula) => {
  const addend = parseTerms(terms, { variables: { str: 3 } });
  expectPool(addend.ok ? appendTerms(parsePool(formula), addend.pool) : null, expectedFormula);
});

test.each<[string, D20Mode, string | null]>([
  ['1d20 + 7', 'advantage', '1d20 + 7 (adv)'],
  ['1d20 + 7 (adv)', 'disadvantage', '1d20 + 7 (dis)'],
  ['1d20 + 7 (adv)', 'normal', '1d20 + 7'],
  ['3x 1d20 vs 1d20', 'advantage', '3x 1d20 (adv) vs 1d20'],
  ['1d20 + 1d4 + 7', 'advantage', '2d20kh1 + 1d4 + 7'],
  ['1d4 + 2d20kh1[hit]', 'disadvantage', '1d4 + 2d20kl1[hit]'],
  ['1d20min10', 'advantage', '2d20min10kh1'],
  ['2d20', 'advantage', null],
  ['1d6 - 1d20', 'advantage', null],
  ['1d6 vs 1d20', 'advantage', null],
])('createD20Variation maps %s in mode %s to %s', (formula, d20Mode, expectedFormula) => {
  expectPool(createD20Variation(parsePool(formula), d20Mode), expectedFormula);
});

test.each([
  ['2d6 + 1d8 + 4', '4d6 + 2d8 + 4'],
  ['2d6ro<=2 - 1d4', '4d6ro<=2 - 2d4'],
  ['6x 4d6kh3', '6x 8d6kh6'],
  ['3d6dh1dl1', '6d6dh2dl2'],
  ['1d20 + 5 (adv)', '4d20kh2 + 5'],
  ['4dF', '8dF'],
  ['(1d8 + 4)[slashing] vs 1d6', '(2d8 + 4)[slashing] vs 1d6'],
  ['{2d8 + 1d6}kh2', '{4d8 + 2d6}kh4'],
])('doublePoolDice maps %s to %s', (formula, expectedFormula) => {
  expectPool(doublePoolDice(parsePool(formula)), expectedFormula);
});

test('doubling a valid sum of groups can violate the dice limit only', () => {
  fc.assert(
    fc.property(createPoolArbitrary(), (pool) => {
      expect([undefined, 'dice-limit']).toContain(findPoolError(doublePoolDice(pool))?.code);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

test.each([
  ['1d6 + 2', '7d6 + 14'],
  ['2d6>=4ro=1', '14d6>=4ro=1'],
  ['(1d4 + 1)[force] * 2', '(7d4 + 7)[force] * 2'],
  ['1d6 / 2', null],
  ['2d6kh1', null],
  ['{1d6, 1d8}kh1', null],
  ['1d20 (adv)', null],
  ['1d20 vs 12', null],
])('multiplyPool maps %s and 7 to %s', (formula, expectedFormula) => {
  expectPool(multiplyPool(parsePool(formula), 7), expectedFormula);
});

test.each([
  ['1d6 * 10 + 1d6', 11, 66],
  ['(1d4 - 4) / 2 - 4dF', -6, 4],
  ['4d6rr=1kh3', 6, 18],
  ['1d20 + 5 (adv) vs 1d100', 6, 25],
  ['2d4!o', 2, 16],
  ['{2d8 + 1d6min3}kh2', 4, 16],
  ['{1d6!!, 10}kh1', 10, 126],
  ['5d10>=7ds=10f=1', -5, 10],
])('computeTotalBounds of %s is %i to %i', (formula, min, max) => {
  expect(computeTotalBounds(parsePool(formula))).toEqual({ min, max });
});

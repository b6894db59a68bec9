import { parsePool } from '@test/parsePool';
import { rollFormula } from '@test/rollFormula';

import { buildGroupViews, buildUnrolledDice, describeDie, findNatural } from './dieViews';
import { describeRoll, fitBreakdown, formatClipboardText } from './rollText';

describe('findNatural', () => {
  it.each([
    ['1d20 + 1d4', [20, 1], 20],
    ['1d20 dis', [20, 1], 1],
    ['1d20 dis', [20, 5], undefined],
    ['1d20min10', [1], 1],
    ['2d20', [20, 20], undefined],
    ['1d100', [20], undefined],
  ])('reads %s with %j as %p', (formula, values, expectedNatural) => {
    expect(findNatural(rollFormula(formula, values))).toBe(expectedNatural);
  });
});

describe('die views', () => {
  it('sorts successes first and marks extra, failed and rerolled dice', () => {
    const [{ dice }] = buildGroupViews(rollFormula('3d10>=8f=1ro=2!', [2, 1, 10, 8, 5]));
    expect(dice.map(describeDie)).toEqual([
      'D10: 10, success',
      'D10: 8, success, exploded',
      'D10: 5',
      'D10: 1, failure',
      'D10: 2, discarded',
    ]);
  });

  it('keeps the keys of unrolled dice when an earlier group is removed', () => {
    const getKeys = (formula: string) =>
      buildUnrolledDice(parsePool(formula)).map((die) => die.key);
    expect(getKeys('1d4 + 2d6').slice(1)).toEqual(getKeys('2d6'));
    expect(new Set(getKeys('3x 1d20 adv')).size).toBe(6);
  });
});

describe('fitBreakdown', () => {
  it.each([
    ['4d6 - 4d8 + 2', 60, '4d6 [1, 2, 1, 2] - 4d8 [1, 2, 1, 2] + 2 = 2'],
    ['4d6 - 4d8 + 2', 30, '4d6 (6) - 4d8 (6) + 2 = 2'],
    ['4d6 - 4d8 + 2', 15, '6 - 6 + 2 = 2'],
    ['4d6 - 4d8 + 2', 5, '8 dice + 2'],
    ['8d6', 20, '2 ×4 · 1 ×4'],
    ['8d6 + 3', 20, '[2 ×4 · 1 ×4] + 3'],
  ])('fits %s into %i characters as %s', (formula, maxLength, expectedText) => {
    const results = [rollFormula(formula, [1, 2, 1, 2, 1, 2, 1, 2])];
    expect(fitBreakdown({ results, preset: null }, maxLength).replace(/\s/g, ' ')).toBe(
      expectedText,
    );
  });
});

it('includes the name, the outcome and the natural in spoken and copied text', () => {
  const roll = {
    results: [rollFormula('1d20 + 7', [20])],
    preset: { id: 'a', name: 'Attack', outcomes: [{ min: 15, max: null, label: 'Hit' }] },
  };
  expect(describeRoll(roll)).toBe('Attack. Rolled 27, Hit, Natural 20');
  expect(formatClipboardText(roll)).toBe('Attack\n1d20 [20] + 7 = 27, Hit, Natural 20');
});

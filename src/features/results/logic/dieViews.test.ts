import { getRuleSet } from '@/core/outcomes/ruleSets';
import { parsePool } from '@test/parsePool';
import { rollEntries } from '@test/rollEntries';

import { findRerollRestriction, listSelectionShortcuts } from '../details/rerollOptions';
import { buildGroupViews, buildRolledDice, buildUnrolledDice, describeDie } from './dieViews';

describe('die views', () => {
  it('sorts successes first and marks extra, failed and rerolled dice', () => {
    const [{ dice }] = buildGroupViews(rollEntries('3d10>=8f=1ro=2!', [2, 1, 10, 8, 5])[0]);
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

  it('gives labels and the target to rolled and unrolled dice alike, misses included', () => {
    const formula = '1d10>=6 + 1d10>=6[risk] vs 1d4[guard]';
    const expectedDice = [
      { labelIndex: undefined, isTarget: false },
      { labelIndex: 0, isTarget: false },
      { labelIndex: 1, isTarget: true },
    ];
    const entries = rollEntries(formula, [7, 2, 3]);
    expect(buildUnrolledDice(parsePool(formula))).toMatchObject(expectedDice);
    expect(buildRolledDice(entries, 'rolled')).toMatchObject(expectedDice);
    expect(buildGroupViews(entries[0]).map(({ title }) => title)).toEqual([
      '1d10>=6',
      '1d10>=6 risk',
      'vs 1d4 guard',
    ]);
  });

  it('applies advantage to the first group only', () => {
    expect(buildUnrolledDice(parsePool('1d20 (adv) vs 1d20'))).toHaveLength(3);
  });

  it.each([
    ['1d20 + 1d4', [20, 4], '', ['critical', undefined]],
    ['1d20 (dis)', [20, 1], '', [undefined, 'fumble']],
    ['1d20 vs 1d20', [5, 20], '', [undefined, undefined]],
    ['1d20 + 1d4 vs 5', [15, 2], getRuleSet('fourDegrees').text, ['critical', undefined]],
    ['2d6', [1, 2], 'fumble when total < 4: Mishap', ['fumble', 'fumble']],
    [
      '5d6',
      [6, 2, 6, 3, 1],
      'critical when count(=6) > 1: Pair',
      ['critical', undefined, 'critical', undefined, undefined],
    ],
  ])('accents the deciding dice of %s with %j', (formula, values, ruleText, expectedAccents) => {
    const dice = buildRolledDice(rollEntries(formula, values, { ruleText }), 'rolled');
    expect(dice.map((die) => die.accent)).toEqual(expectedAccents);
  });

  it('sorts repetitions without changing a die’s key or cluster', () => {
    const entries = rollEntries('4x 1d20', [7, 15, 7, 3]);
    const [first, second, third, fourth] = buildRolledDice(entries, 'rolled');
    expect(buildRolledDice(entries, 'descending')).toEqual([second, first, third, fourth]);
    expect(buildRolledDice(entries, 'ascending')).toEqual([fourth, first, third, second]);
  });
});

describe('partial reroll options', () => {
  it('offers the misses and each face', () => {
    const shortcuts = listSelectionShortcuts(rollEntries('5d6>=4', [1, 6, 2, 1, 4])[0]);
    expect(shortcuts.map(({ name, dice }) => [name, dice.map((die) => die.dieIndex)])).toEqual([
      ['Misses', [0, 3, 2]],
      ['1s', [0, 3]],
      ['2s', [2]],
      ['4s', [4]],
      ['6s', [1]],
    ]);
  });

  it.each([
    ['2x 1d6', true, /repeated roll/],
    ['2d6!', true, /explodes/],
    ['2d6', false, /left the stage/],
  ])('says why %s has none', (formula, isOnStage, expectedReason) => {
    expect(findRerollRestriction(rollEntries(formula, [1, 2])[0], isOnStage)).toMatch(
      expectedReason,
    );
  });
});

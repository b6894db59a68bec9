import fc from 'fast-check';

import {
  createSuccessPool,
  formatBreakdown,
  formatFormula,
  rerollSelectedDice,
  rollPool,
  supportsPartialReroll,
} from '@/core';
import { parsePool } from '@test/parsePool';
import { createPoolArbitrary, PROPERTY_OPTIONS } from '@test/poolArbitraries';
import { ScriptedRandomSource, SeededRandomSource } from '@test/randomSources';
import { rollFormula } from '@test/rollFormula';

/** Recomputes a total from the text of a breakdown alone, as a player would. */
function sumBreakdown(breakdown: string): number {
  const meetsCondition = (value: number, condition = '') => {
    const target = Number(condition.replace(/\D/g, ''));
    if (condition.startsWith('>')) return value >= target;
    return condition.startsWith('<') ? value <= target : condition !== '' && value === target;
  };
  const groupPattern =
    /(-?) ?\d+d(?:\d+|F)([<>]?=\d+)?(?:ds([<>]?=\d+))?(?:f([<>]?=\d+))?\S* \[(.*?)\]/g;
  let total = Number(/\] ([+-] \d+)(?: \(\w+\))? =/.exec(breakdown)?.[1].replace(' ', '') ?? 0);
  for (const [, sign, success, doubleSuccess, failure, list] of breakdown.matchAll(groupPattern)) {
    for (const dieText of list.split(', ').filter((text) => !text.startsWith('~~'))) {
      const faces = dieText.replace(/!|\d+→/g, '').split('+');
      const value = faces.reduce((sum, face) => sum + Number(face), 0);
      const successScore = meetsCondition(value, success)
        ? 1 + Number(meetsCondition(value, doubleSuccess))
        : -Number(meetsCondition(value, failure));
      total += (sign ? -1 : 1) * (success ? successScore : value);
    }
  }
  return total;
}

describe('rollPool', () => {
  it.each([
    ['adv', Math.max],
    ['dis', Math.min],
  ])('keeps the right D20 of all 400 pairs in mode %s', (mode, selectValue) => {
    for (let pairIndex = 0; pairIndex < 400; pairIndex++) {
      const pair = [Math.floor(pairIndex / 20) + 1, (pairIndex % 20) + 1];
      const { total, groups } = rollFormula(`1d20 + 3 ${mode}`, pair);
      expect(total).toBe(selectValue(...pair) + 3);
      expect(groups[0].draws).toEqual(pair);
      expect(groups[0].dice.filter((die) => die.status === 'dropped')).toHaveLength(1);
    }
  });

  it.each([
    ['2d6 + 1d8 + 2', [3, 5, 7], '2d6 [3, 5] + 1d8 [7] + 2 = 17'],
    ['1d4 - 3', [2], '1d4 [2] - 3 = -1'],
    ['1d20 + 5 adv', [7, 18], '1d20 [~~7~~, 18] + 5 (adv) = 23'],
    ['2d6ro<=2', [1, 2, 5], '2d6ro<=2 [~~1~~, 2, 5] = 7'],
    ['1d20min10', [3], '1d20min10 [3→10] = 10'],
    ['2d6!', [6, 4, 5], '2d6! [6, !4, 5] = 15'],
    ['2d6!!', [6, 4, 5], '2d6!! [6+4, 5] = 15'],
    ['2d6!!kh1', [6, 4, 5], '2d6!!kh1 [6+4, ~~5~~] = 10'],
    ['2d6ro=1min3!!', [6, 1, 2, 4], '2d6ro=1min3!! [6+2→3, ~~!1~~, 4] = 13'],
    ['2d6>=8min3!!', [6, 1, 2], '2d6>=8min3!! [6+1→3, 2→3] = 1 success'],
    ['3dF', [1, 2, 3], '3dF [-1, 0, +1] = 0'],
    ['3d10>=8f=1', [8, 1, 9], '3d10>=8f=1 [8, 1, 9] = 1 success'],
    ['(1d8 + 4)[cold] / 2', [5], '(1d8 [5] + 4) cold / 2 = 4'],
    ['{1d6 + 1, 1d8}kh1', [3, 4], '{~~1d6 [3] + 1~~, 1d8 [4]}kh1 = 4'],
    ['{2dF + 1d4}kl2', [1, 3, 1], '{2dF [-1, +1] + 1d4 [~~1~~]}kl2 = 0'],
    ['1d100 vs <=60', [45], '1d100 [45] = 45 vs <=60'],
    ['1d20 adv vs 1d20 + 1', [9, 3, 14], '1d20 [9, ~~3~~] (adv) = 9 vs 1d20 [14] + 1 = 15'],
  ])('breaks %s with %j down as %s', (formula, values, expectedBreakdown) => {
    expect(formatBreakdown(rollFormula(formula, values))).toBe(expectedBreakdown);
  });

  it('counts a dropped member as 0 in its subtotal, and lists the labels of the target', () => {
    const result = rollFormula(
      '{1d8[trait], 1d6[wild]}kh1 * 2 - 1d4[Wild] vs 1d10[foe]',
      [2, 5, 3, 9],
    );
    expect(result).toMatchObject({ total: 7, targetTotal: 9, margin: -2 });
    expect(result.subtotals).toEqual([
      { label: 'trait', total: 0 },
      { label: 'wild', total: 7 },
      { label: 'foe', total: 9 },
    ]);
  });

  it('always returns the total that its breakdown shows', () => {
    fc.assert(
      fc.property(createPoolArbitrary({ maxSides: 20 }), fc.integer(), (pool, seed) => {
        const result = rollPool(pool, new SeededRandomSource(seed));
        const breakdown = formatBreakdown(result);
        expect(sumBreakdown(breakdown)).toBe(result.total);
        expect(breakdown).toMatch(new RegExp(` = ${result.total}( success(es)?)?$`));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('rerollSelectedDice', () => {
  it('draws only the selected dice and applies the keep rule again', () => {
    const random = new ScriptedRandomSource([6]);
    const previous = rollFormula('3d6kh2 + 1d4', [1, 3, 5, 2]);
    const result = rerollSelectedDice(previous, [{ groupIndex: 0, dieIndex: 0 }], random);
    expect(formatBreakdown(result)).toBe('3d6kh2 [6, ~~3~~, 5] + 1d4 [2] = 13');
    expect(result.groups.map((group) => group.heldIndices)).toEqual([[1, 2], [0]]);
  });

  it('selects among the members of a set again and keeps the dice of the target', () => {
    const previous = rollFormula('{1d6, 1d8}kh1 * 2 vs 1d10', [1, 4, 9]);
    const result = rerollSelectedDice(
      previous,
      [{ groupIndex: 0, dieIndex: 0 }],
      new ScriptedRandomSource([6]),
    );
    expect(result).toMatchObject({ total: 12, margin: 3 });
  });

  it.each(['2d6!', '2d6ro=1', '2x 2d6'])('is not supported for %s', (formula) => {
    expect(supportsPartialReroll(parsePool(formula))).toBe(false);
  });
});

describe('createSuccessPool', () => {
  it.each([
    ['3d6>=4ro=1', [4, 2, 6], '2d6>=4'],
    ['1d6>=8!!', [6, 3], '1d6'],
    ['2d6>=4', [1, 2], null],
    ['2d6', [4, 5], null],
    ['1d6>=4 + 1d8>=4', [4, 5], null],
  ])('turns %s with %j into %p', (formula, values, expectedFormula) => {
    const pool = createSuccessPool(rollFormula(formula, values));
    expect(pool && formatFormula(pool)).toBe(expectedFormula);
  });
});

describe('label subtotals', () => {
  it.each<[formula: string, draws: number[], total: number, subtotals: number[]]>([
    ['-(1d6[a] + 1d8[A] - 1d4[b]) / 2', [3, 5, 1], -3, [-4, 1]],
    ['{-1d6[a], -1d8[b] - 1, 1d4[c] - 9}kh1', [5, 2, 4], -3, [0, -2, 0]],
    ['1d4 - {2d6ro=1[a] + 1d8[b]}kh2', [2, 1, 6, 3, 7], -11, [-6, -7]],
    ['1d6rr=1!![a] vs 1d4[a]', [6, 1, 2, 3], 8, [11]],
  ])('follow the signs, divisions and drops of %s', (formula, draws, total, subtotals) => {
    const result = rollFormula(formula, draws);
    expect(result.total).toBe(total);
    expect(result.subtotals.map((subtotal) => subtotal.total)).toEqual(subtotals);
  });
});

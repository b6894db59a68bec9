import type { RollEntry } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';
import { rollEntries } from '@test/rollEntries';
import { rollFormula } from '@test/rollFormula';

import { fitBreakdown } from './fitBreakdown';
import { findPendingMention } from './mentionedDice';
import { findNatural, formatSuccessCount } from './outcomeView';
import type { ChainedRoll } from './rollNames';
import { describeRoll, formatClipboardText } from './rollReports';
import { fitRollTitle } from './rollTitle';
import { computeScaledTotals } from './scaledTotals';

const ATTACK_RULES = getRuleSet('attack').text;

function createChain(first: RollEntry[], ...laterRolls: RollEntry[][]): ChainedRoll {
  return laterRolls.reduce<ChainedRoll>((previous, entries) => ({ entries, previous }), {
    entries: first,
    previous: null,
  });
}

function getTitle({ entries: [{ result, source }], previous }: ChainedRoll, width: number): string {
  return fitRollTitle(
    { pool: result.pool, source, previous, isPartial: false, customDice: [] },
    width,
  ).text;
}

describe('findNatural', () => {
  it.each([
    ['1d20 + 1d4', [20, 1], 20],
    ['1d20 dis', [20, 1], 1],
    ['1d20 dis', [20, 5], undefined],
    ['1d20min10', [1], 1],
    ['2d20', [20, 20], undefined],
    ['1d100', [20], undefined],
    ['1d20 vs 1d20', [20, 3], 20],
  ])('reads %s with %j as %p', (formula, values, expectedNatural) => {
    expect(findNatural(rollFormula(formula, values))).toBe(expectedNatural);
  });
});

describe('fitBreakdown', () => {
  it.each([
    ['4d6 - 4d8 + 2', 60, '4d6 [1, 2, 1, 2] - 4d8 [1, 2, 1, 2] + 2 = 2'],
    ['4d6 - 4d8 + 2', 30, '4d6 (6) - 4d8 (6) + 2 = 2'],
    ['4d6 - 4d8 + 2', 15, '6 - 6 + 2 = 2'],
    ['4d6 - 4d8 + 2', 5, '6-6+2'],
    ['4d6 - 4d8 + 2', 4, '8 dice + 2'],
    ['(4d6 + 1) * 5', 25, '(4d6 (6) + 1) * 5 = 35'],
    ['1d6 + 2 vs 2d10[foe]', 22, '1 + 2 = 3 vs 2, 1 foe'],
    ['{3d6, 4d8}kh1', 30, '{~~3d6 (4)~~, 4d8 (6)}kh1 = 6'],
  ])('fits %s into %i characters as %s', (formula, maxLength, expectedText) => {
    const [entry] = rollEntries(formula, [1, 2, 1, 2, 1, 2, 1, 2]);
    const segments = fitBreakdown(entry, (text) => text.length <= maxLength);
    const texts = segments.map(({ text, isStruck }) => (isStruck ? `~~${text}~~` : text));
    expect(texts.join('')).toBe(expectedText);
  });
});

describe('describeRoll', () => {
  it.each([
    ['1d20 + 5 vs 15', [14], '', 'Rolled 19, Success by 4'],
    ['1d20 + 5 vs 15', [10], '', 'Rolled 15, Success exactly'],
    ['1d100 vs <=60', [73], '', 'Rolled 73, Failure by 13'],
    ['1d20 + 2 vs 25', [20], ATTACK_RULES, 'Rolled 22, Critical hit, Natural 20'],
    ['1d20', [1], '', 'Rolled 1, Natural 1'],
    [
      '1d6 + 2 vs 2d10[challenge]',
      [3, 9, 9],
      getRuleSet('challengeDice').text,
      'Rolled 5, Miss, Match',
    ],
    ['1d8[slashing] + 2d6[fire]', [5, 3, 4], '', 'Rolled 12, 5 slashing, 7 fire'],
  ])('announces %s with %j', (formula, values, ruleText, expectedText) => {
    expect(describeRoll(createChain(rollEntries(formula, values, { ruleText })))).toBe(
      expectedText,
    );
  });
});

it('reports the adjusted total, its addition and the margin after it', () => {
  const ruleText = getRuleSet('riskDice').text;
  const roll = createChain(rollEntries('3d10>=6 vs 3', [10, 10, 2], { ruleText }));
  expect(describeRoll(roll)).toBe('Rolled 4 successes, Critical by 1');
  expect(formatClipboardText(roll)).toBe(
    '3d10>=6 [10, 10, 2] + 2 = 4 successes vs 3, Critical by 1',
  );
});

it('counts, numbers and sorts the repetitions that it copies', () => {
  const roll = createChain(rollEntries('3x 1d20 vs 10', [4, 20, 12], { ruleText: ATTACK_RULES }));
  expect(formatClipboardText(roll, 'descending').split('\n')).toEqual([
    '2 of 3 hit',
    '#2: 1d20 [20] = 20 vs 10, Critical hit by 10, Natural 20',
    '#3: 1d20 [12] = 12 vs 10, Hit by 2',
    '#1: 1d20 [4] = 4 vs 10, Miss by 6',
  ]);
});

it('counts no hits while repetitions wait for a target', () => {
  const entries = rollEntries('3x 1d20', [20, 9, 1], { ruleText: ATTACK_RULES });
  expect(formatSuccessCount(entries)).toBeNull();
});

describe('a chain of steps', () => {
  const presetName = 'Longsword';
  const chain = createChain(
    rollEntries('1d20 + 7 vs 16', [20], { source: { presetName }, ruleText: ATTACK_RULES }),
    rollEntries('2d8 + 4', [6, 7], {
      source: {
        presetName,
        stepName: 'Damage',
        criticalEffect: 'doubleDice',
        bonusNames: ['Smite'],
      },
    }),
  );

  it('is copied whole', () => {
    expect(formatClipboardText(chain).split('\n')).toEqual([
      'Longsword',
      '1d20 [20] + 7 = 27 vs 16, Critical hit by 11, Natural 20',
      'Damage, doubled dice, with Smite',
      '2d8 [6, 7] + 4 = 17',
    ]);
  });

  it('loses its earlier rolls before its bonus names in a narrow title', () => {
    expect(getTitle(chain, 250)).toBe('Longsword 27 › Damage, doubled dice, with Smite');
    expect(getTitle(chain, 110)).toBe('Damage, doubled dice, with Smite');
  });
});

it('omits a constant target from the title and keeps an opposing roll', () => {
  expect(getTitle(createChain(rollEntries('1d20 + 5 vs 15', [3])), 250)).toBe('1d20 + 5');
  expect(getTitle(createChain(rollEntries('1d20 vs 1d12', [3, 4])), 250)).toBe('1d20 vs 1d12');
});

it('offers each of the dice in a result once, in order', () => {
  const label = '2d4 wolves and 1d6 bats';
  const table = rollEntries('1d8', [3], { outcomes: [{ min: 1, max: 8, label }] });
  const wolves = rollEntries('2d4', [1, 2]);
  expect(findPendingMention(createChain(table))?.text).toBe('2d4');
  expect(findPendingMention(createChain(table, wolves))?.text).toBe('1d6');
  expect(findPendingMention(createChain(table, wolves, rollEntries('1d6', [5])))).toBeUndefined();
  expect(getTitle(createChain(table, wolves), 250)).toBe(`${label} › 2d4`);
});

it.each([
  ['2d6 + 10', { half: 8, double: 34 }],
  ['2d6 - 10', { half: -2, double: -6 }],
  ['2d6>=4', null],
])('scales the total of %s', (formula, expectedTotals) => {
  expect(computeScaledTotals(rollEntries(formula, [3, 4])[0])).toEqual(expectedTotals);
});

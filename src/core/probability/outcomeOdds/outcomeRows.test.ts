import type { OutcomeRange } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';
import { formatProbability, listOutcomeRows, tryComputeRollOdds } from '@/core/probability';
import { parsePool } from '@test/parsePool';
import { parseRules } from '@test/parseRules';

function formatRows(formula: string, rulesText: string, outcomes?: OutcomeRange[]) {
  const request = { pool: parsePool(formula), outcomeRules: parseRules(rulesText), outcomes };
  const odds = tryComputeRollOdds(request, Infinity);
  const rows = odds ? listOutcomeRows(odds, outcomes) : [];
  return rows.map(({ kind, boundsText, label, probability }) =>
    [kind ?? boundsText, label, formatProbability(probability)].join(' | '),
  );
}

test('equal labels merge under the more probable grade', () => {
  expect(formatRows('1d20 + 5 vs 15', getRuleSet('attack').text)).toEqual([
    'critical | Critical hit | 5%',
    'success | Hit | 50%',
    'failure | Miss | 45%',
  ]);
});

test('a label with a value has a row per value, and one for the rare values', () => {
  expect(formatRows('1d20 vs 9', getRuleSet('degreesOfTen').text)).toEqual([
    'success | Success, degree 1 | 50%',
    'success | Success, degree 2 | 10%',
    'failure | Failure, degree 1 | 40%',
  ]);
  expect(formatRows('1d2!', 'success: {dice} dice').slice(5)).toEqual([
    'success | 6 dice | 1.56%',
    'success | … dice | 1.56%',
  ]);
});

test('the table covers only the rolls without a grade', () => {
  const outcomes = [
    { min: 2, max: 3, label: 'Rare' },
    { min: 4, max: 10, label: 'Common' },
    { min: 11, max: null, label: 'Rare' },
  ];
  expect(formatRows('2d6', '', outcomes)).toEqual([
    '2–3, 11+ | Rare | 16.67%',
    '4–10 | Common | 83.33%',
  ]);
  expect(formatRows('2d6', 'critical when matches = 2: Doubles', outcomes)).toEqual([
    'critical | Doubles | 16.67%',
    '2–3, 11+ | Rare | 11.11%',
    '4–10 | Common | 72.22%',
  ]);
});

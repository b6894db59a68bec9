import type { OutcomeRange } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';
import {
  compareOutcomeRows,
  formatProbability,
  listOutcomeRows,
  tryComputeRollOdds,
} from '@/core/probability';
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

test('without a target, the outcomes that need one share a row', () => {
  expect(formatRows('1d20 + 5', getRuleSet('attack').text)).toEqual([
    'critical | Critical hit | 5%',
    'fumble | Miss | 5%',
    ' | Depends on the target | 90%',
  ]);
});

test('compared rolls have the same rows, also where a value is rare in one of them', () => {
  const outcomeRules = parseRules(getRuleSet('degreesOfTen').text);
  const oddsList = ['1d20 vs 10', '2d20kl1 vs 10'].map((formula) =>
    tryComputeRollOdds({ pool: parsePool(formula), outcomeRules }, Infinity),
  );
  const rows = compareOutcomeRows([...oddsList, undefined]).map(({ label, probabilities }) => [
    label,
    ...probabilities.map((probability) => probability?.toFixed(4)),
  ]);
  expect(rows).toEqual([
    ['Success, degree 1', '0.5000', '0.3000', undefined],
    ['Success, degree 2', '0.0500', '0.0025', undefined],
    ['Failure, degree 1', '0.4500', '0.6975', undefined],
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

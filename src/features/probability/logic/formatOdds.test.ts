import { computeOutcomeOdds, type OutcomeRange } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';
import { parsePool } from '@test/parsePool';
import { parseRules } from '@test/parseRules';

import { formatOddsLine } from './formatOdds';

async function formatLine(
  formula: string,
  total: number | null,
  rulesText = '',
  outcomes?: OutcomeRange[],
) {
  const request = {
    pool: parsePool(formula),
    source: {},
    outcomeRules: parseRules(rulesText),
    outcomes,
  };
  const outcomeOdds = await computeOutcomeOdds(request.pool, request.outcomeRules);
  const odds = outcomeOdds && { distribution: outcomeOdds.distribution, outcomeOdds };
  return formatOddsLine(request, total, odds);
}

test.each([
  ['2d6 + 1d8 + 2', null, 'Average 13.5'],
  ['2d6 + 1d8 + 2', 17, '19% to roll 17+'],
  ['4d6kh3', null, 'Average 12.2'],
  ['100d6', 600, '<1% to roll 600+'],
  ['100d6', 101, '>99% to roll 101+'],
  ['1d20', 1, '5% to roll 1'],
  ['10d6>=5', null, 'Avg 3.3 successes'],
  ['2d6>=4', null, 'Avg 1 success'],
  ['40d6>=4', 21, '44% for 21+ successes'],
  ['2d6>=4', 0, '25% for 0 successes'],
  ['1d20 + 5 vs 15', null, '55% to succeed'],
  ['1d20 + 5 vs 15', 19, '55% to succeed'],
  ['1d20 vs 1d20 + 1', 3, '48% to succeed'],
  ['1d20 vs 21', null, '0% to succeed'],
  ['100d1000kh50', null, 'Too big for odds'],
])('formatOddsLine describes %s with total %s as "%s"', async (formula, total, expected) => {
  expect(await formatLine(formula, total)).toBe(expected);
});

test('the odds line gives the probability of the matching outcome', async () => {
  const outcomes = [{ min: 1, max: 12, label: 'Extreme' }];
  expect(await formatLine('1d100', 10, '', outcomes)).toBe('12% to roll 1–12');
});

test('an attack has a chance to hit only with a target', async () => {
  const { text } = getRuleSet('attack');
  expect(await formatLine('1d20 + 1d4 + 7 vs 16', 30, text)).toBe('73% to hit');
  expect(await formatLine('1d20 vs 30', null, text)).toBe('5% to hit');
  expect(await formatLine('1d20 + 7', 18, text)).toBe('50% to roll 18+');
});

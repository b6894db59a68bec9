import { computeDistribution } from '@/core';
import { parsePool } from '@test/parsePool';

import { formatDecimal, formatOddsLine, formatProbability } from './formatOdds';

test.each([
  [0, '0%'],
  [Number.MIN_VALUE, '<0.01%'],
  [0.0001, '0.01%'],
  [1 / 36, '2.78%'],
  [0.5, '50%'],
  [0.9999, '99.99%'],
  [0.99996, '>99.99%'],
  [1, '100%'],
])('formatProbability formats %d as %s', (probability, expected) => {
  expect(formatProbability(probability)).toBe(expected);
});

test('formatDecimal ignores floating-point error at a tie and around zero', () => {
  expect(formatDecimal(13.825 - 1e-13, 2)).toBe('13.83');
  expect(formatDecimal(-13.825 + 1e-13, 2)).toBe('-13.83');
  expect(formatDecimal(-1e-16, 2)).toBe('0');
});

test.each([
  ['2d6 + 1d8 + 2', null, 'Average 13.5'],
  ['2d6 + 1d8 + 2', 17, '19% to roll 17+'],
  ['4d6kh3', null, 'Average 12.2'],
  ['100d6', 600, '<1% to roll 600+'],
  ['100d6', 101, '>99% to roll 101+'],
  ['1d20', 1, '100% to roll 1+'],
  ['10d6>=5', null, 'Avg 3.3 successes'],
  ['2d6>=4', null, 'Avg 1 success'],
  ['40d6>=4', 21, '44% to roll 21+'],
  ['2d6>=4', 0, '100% to roll 0+'],
  ['100d1000kh50', null, 'Too big for odds'],
])('formatOddsLine describes %s with total %s as "%s"', async (formula, total, expected) => {
  const pool = parsePool(formula);
  expect(formatOddsLine(pool, total, await computeDistribution(pool))).toBe(expected);
});

test('the odds line gives the probability of the matching outcome', async () => {
  const pool = parsePool('1d100');
  const outcomes = [{ min: 1, max: 12, label: 'Extreme' }];
  const distribution = await computeDistribution(pool);
  expect(formatOddsLine(pool, 10, distribution, outcomes)).toBe('12% to roll 1–12');
});

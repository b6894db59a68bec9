import { computeDistribution } from '@/core';
import { parsePool } from '@test/parsePool';

import { listChartTotals } from './listChartTotals';

test.each([
  ['8d6', null, { min: 8, max: 48, count: 41 }],
  ['4d6 * 100', null, { min: 400, max: 2400, count: 21 }],
  ['1d6 * 10 + 1d6', null, { min: 11, max: 66, count: 36 }],
  ['2d10>=8!', null, { min: 0, max: 4, count: 5 }],
  ['1d6!', null, { min: 1, max: 23, count: 23 }],
  ['1d6!', 50, { min: 1, max: 50, count: 50 }],
])('%s with the marked total %s charts %j', async (formula, markedTotal, expected) => {
  const distribution = await computeDistribution(parsePool(formula));
  const totals = distribution ? listChartTotals(distribution, markedTotal) : [];
  expect({ min: totals[0], max: totals.at(-1), count: totals.length }).toEqual(expected);
});

import { computeDistribution } from '@/core';
import { parsePool } from '@test/parsePool';

import { computeChartDomain, getValueAtFraction, listTicks, splitIntoBins } from './chartLayout';

async function computeDomain(formula: string, markedTotal: number | null) {
  const distribution = await computeDistribution(parsePool(formula));
  return distribution && computeChartDomain(distribution, markedTotal);
}

test('a narrow range is charted whole', async () => {
  expect(await computeDomain('8d6', null)).toEqual({ min: 8, max: 48 });
});

test('a wide range omits its tail, unless the marked total is there', async () => {
  expect(await computeDomain('1d6!', null)).toEqual({ min: 1, max: 29 });
  expect(await computeDomain('1d6!', 50)).toEqual({ min: 1, max: 50 });
});

test('bins cover the domain without gaps', () => {
  const bins = splitIntoBins({ min: -10, max: 990 });
  expect(bins).toHaveLength(59);
  expect([...bins.map((bin) => bin.min), 991]).toEqual([-10, ...bins.map((bin) => bin.max + 1)]);
});

test('a position outside the chart selects the nearest end', () => {
  const values = [-0.2, 0.5, 1].map((fraction) =>
    getValueAtFraction({ min: 2, max: 12 }, fraction),
  );
  expect(values).toEqual([2, 7, 12]);
});

test('ticks are round values', () => {
  expect(listTicks({ min: -7, max: 22 }, 8)).toEqual([-5, 0, 5, 10, 15, 20]);
});

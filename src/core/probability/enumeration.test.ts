/** Compares the engine with an exhaustive enumeration of draws through the roller. */
import fc from 'fast-check';

import { computeDistribution, type Pool } from '@/core';
import { countRolls, enumerateRolls } from '@test/enumerateRolls';
import { parsePool } from '@test/parsePool';
import { createPoolArbitrary, PROPERTY_OPTIONS } from '@test/poolArbitraries';
import { SMALL_FORMULA_ARBITRARY } from '@test/smallFormulaArbitrary';

import { getProbability } from './queries';

async function expectEnumeratedDistribution(pool: Pool) {
  const expectedTotals = new Map<number, number>();
  enumerateRolls(pool, ({ total }, probability) =>
    expectedTotals.set(total, (expectedTotals.get(total) ?? 0) + probability),
  );
  const distribution = await computeDistribution(pool);
  if (!distribution) throw new Error('pool exceeds the work limit');
  const { minTotal, probabilities, range } = distribution;
  expect(range).toEqual({
    min: Math.min(...expectedTotals.keys()),
    max: Math.max(...expectedTotals.keys()),
  });

  const mismatchedTotals = [];
  for (let total = range.min; total <= range.max; total++) {
    const expected = expectedTotals.get(total) ?? 0;
    const actual = total < minTotal ? 0 : (probabilities.at(total - minTotal) ?? 0);
    const isReportedImpossible = getProbability(distribution, { min: total, max: total }) === 0;
    const isClose = Math.abs(actual - expected) < 1e-13;
    if (!isClose || (isReportedImpossible && expected > 0)) mismatchedTotals.push(total);
  }
  expect(mismatchedTotals).toEqual([]);
}

test('generated pools match the enumeration', async () => {
  // A die with several exploding faces has too many scripts to combine with other dice.
  const pools = createPoolArbitrary({ maxSides: 5, maxCount: 4, maxGroupCount: 2 }).filter((pool) =>
    pool.groups.every(({ sides, rules }) => (rules?.explode?.threshold ?? sides) === sides),
  );
  const property = fc.asyncProperty(pools, async (pool) => {
    fc.pre(countRolls(pool) <= 2000);
    await expectEnumeratedDistribution(pool);
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
});

test('generated expressions match the enumeration', async () => {
  const property = fc.asyncProperty(SMALL_FORMULA_ARBITRARY, (formula) =>
    expectEnumeratedDistribution(parsePool(formula)),
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
});

test.each([
  '1d2!',
  '1d2!!',
  '1d2!kl1',
  '1d6!>=4kl1',
  '1d4=3f=4!>=3kh1',
  '1d6=6!!',
  '1d6rr=6!',
  '2d3!kh2',
  '2d3!kl2',
  '2d3!dl1',
  '2d3!dh1',
  '3d2!dh1dl1',
  '2d2=1f=2!dh1',
  '2d4ro=1min3!kl1',
  '2d3>=7f<=2!!kh1',
  '5d4dh1dl2',
  '5d4>=4f=1dh1dl1',
  '4dF - 3d4ro<=2kh2',
  '1d4 - 2d2!dl1 - 7',
  '4d4!okh2',
  '4d4!o>=3dl1',
  '3d4>=3ds=4f=1!o',
  '{1d4! + 1d20}kl2',
  '{1d4! + 1d20min15}kl2',
  '{2d3!o + 1d4!!}dh1dl1',
  '{1d4 * 3, 2d3 - 1, 1d6 / 2, 4}dh1dl1',
  '1d4 - {1d3!, 1d4}kh1 * 2',
])('%s matches the enumeration', (formula) => expectEnumeratedDistribution(parsePool(formula)));

import fc from 'fast-check';

import {
  computeDistribution,
  computePlainMean,
  findQuantile,
  getProbability,
  tryComputeDistribution,
  type PoolDistribution,
} from '@/core/probability';
import referenceCases from '@test/fixtures/distributions.json';
import expressionCases from '@test/fixtures/expressionDistributions.json';
import { parsePool } from '@test/parsePool';
import { createPoolArbitrary, PROPERTY_OPTIONS } from '@test/poolArbitraries';

const TOLERANCE = 1e-9;

async function computeFormula(formula: string): Promise<PoolDistribution> {
  const distribution = await computeDistribution(parsePool(formula));
  if (!distribution) throw new Error(`formula ${formula} exceeds the work limit`);
  return distribution;
}

function expectNormalized({ probabilities }: PoolDistribution): void {
  expect(probabilities.every((probability) => probability >= 0)).toBe(true);
  expect(Math.abs(probabilities.reduce((sum, value) => sum + value) - 1)).toBeLessThan(TOLERANCE);
}

describe('accuracy', () => {
  test.each([...referenceCases, ...expressionCases])(
    '$formula matches exact arithmetic',
    async (referenceCase) => {
      const { formula, mean, atLeast } = referenceCase;
      const distribution = await computeFormula(formula);
      expect(Math.abs(distribution.mean - mean)).toBeLessThan(TOLERANCE * Math.max(1, mean));
      for (const [min, expected] of atLeast) {
        const actual = getProbability(distribution, { min, max: null });
        expect(Math.abs(actual - expected)).toBeLessThan(TOLERANCE);
      }
    },
  );

  test('probabilities are nonnegative and sum to 1', async () => {
    const pools = createPoolArbitrary({ maxSides: 12, maxCount: 6, maxGroupCount: 3 });
    const property = fc.asyncProperty(pools, async (pool) => {
      const distribution = await computeDistribution(pool);
      expect(distribution).not.toBeNull();
      if (distribution) expectNormalized(distribution);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 150 });
  });

  test.each([
    ['30d20', '30d20kl5 + 30d20dh10dl5 + 30d20kh10'],
    ['8d6!>=4', '8d6!>=4kl2 + 8d6!>=4dh3dl2 + 8d6!>=4kh3'],
    ['9d10ro<=3!>=8', '9d10ro<=3!>=8dl4 + 9d10ro<=3!>=8kl4'],
    ['9d10min3!>=8', '9d10min3!>=8dh4 + 9d10min3!>=8kh4'],
    ['30d4!o', '30d4!odl4 + 30d4!okl4'],
    ['5d6!!', '5d6!!kl1 + 5d6!!dh1dl1 + 5d6!!kh1'],
  ])('the mean of %s is the mean of its parts, %s', async (whole, parts) => {
    expect((await computeFormula(parts)).mean).toBeCloseTo((await computeFormula(whole)).mean, 10);
  });

  test('describes one repetition', async () => {
    expect(await computeFormula('6x 4d6kh3')).toEqual(await computeFormula('4d6kh3'));
  });
});

describe('work limit', () => {
  test.each([
    '100d1000',
    '13d1000 + 13d999 + 13d998 + 13d997 + 12d996 + 12d995 + 12d994 + 12d993 - 999',
    '100d20kh50',
    '20d100kh10',
    '10d10!!kh5',
    '100d6>=5!',
    '100d6 * 1000',
    '1d1000 * 1000 + 1d1000',
    '{50d100, 50d100}kh1',
    '100d4!o>=3kh10',
  ])('admits %s', async (formula) => {
    expectNormalized(await computeFormula(formula));
  });

  test.each([
    '100d1000kh50',
    '100d100dh10dl10',
    '20d1000!dl1',
    '100d1000!>=501kh50',
    '100d99 * 1000',
    '{30d100 + 30d99 + 30d98}dl1',
  ])('refuses %s from the estimate alone', async (formula) => {
    expect(tryComputeDistribution(parsePool(formula), 200_000)).toBeNull();
    expect(await computeDistribution(parsePool(formula))).toBeNull();
  });
});

describe('scheduling', () => {
  test('a timer can abort the computation, and a later call completes it', async () => {
    const pool = parsePool('100d100kh50');
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    // Every slice ends after a few steps, however fast the machine is.
    let clockMs = 0;
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => clockMs++);
    const abortedRun = computeDistribution(pool, { signal: controller.signal });
    await expect(abortedRun).rejects.toThrow('signal aborted the task');
    clock.mockRestore();
    expect((await computeDistribution(pool))?.range).toEqual({ min: 50, max: 5000 });
  });

  test('a change of modifier reuses the cached probabilities', async () => {
    expect(tryComputeDistribution(parsePool('17d19 + 4'), 0)).toBeUndefined();
    const { probabilities } = await computeFormula('17d19');
    const shifted = tryComputeDistribution(parsePool('17d19 + 4'), 0);
    expect(shifted?.probabilities).toBe(probabilities);
    expect(shifted).toMatchObject({ minTotal: 21, range: { min: 21, max: 327 } });
  });

  test('the cache evicts its oldest entries', async () => {
    for (let sides = 2; sides <= 40; sides++) await computeFormula(`1d${sides}`);
    expect(tryComputeDistribution(parsePool('1d40'), 0)).toBeDefined();
    expect(tryComputeDistribution(parsePool('1d2'), 0)).toBeUndefined();
  });
});

describe('queries', () => {
  test('a trimmed total stays possible, and its complement uncertain', async () => {
    const distribution = await computeFormula('100d100');
    expect(distribution.minTotal).toBeGreaterThan(100);
    expect(getProbability(distribution, { min: 100, max: 100 })).toBeGreaterThan(0);
    expect(getProbability(distribution, { min: 101, max: null })).toBeLessThan(1);
    expect(getProbability(distribution, { min: 100, max: null })).toBe(1);
    expect(getProbability(distribution, { min: null, max: 99 })).toBe(0);
  });

  test.each(['1d6!', '2d6!!kh1', '1d8rr=6'])('%s cannot total 6', async (formula) => {
    expect(getProbability(await computeFormula(formula), { min: 6, max: 6 })).toBe(0);
  });

  test.each([
    ['1d100!', 100],
    ['1d100!', 2000],
    ['2d100!!kh1', 200],
    ['4d6 * 100', 1450],
    ['100d100 * 2 + 1', 204],
    ['99d20 * 10 + 1d4', 10_507],
  ])('%s cannot total %d', async (formula, total) => {
    expect(getProbability(await computeFormula(formula), { min: total, max: total })).toBe(0);
  });

  test('findQuantile inverts the cumulative probabilities', async () => {
    const distribution = await computeFormula('2d6 + 1');
    expect([0, 0.5, 0.95, 1].map((level) => findQuantile(distribution, level))).toEqual([
      3, 8, 12, 13,
    ]);
  });

  test('computePlainMean covers pools without rules only', () => {
    expect(computePlainMean(parsePool('3d6 - 1d4 + 4dF + 2'))).toBe(10);
    expect(computePlainMean(parsePool('4d6kh3'))).toBeUndefined();
    expect(computePlainMean(parsePool('1d20 (adv)'))).toBeUndefined();
  });
});

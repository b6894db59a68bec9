import {
  createRollRecord,
  drawDieValue,
  rerollSelectedDice,
  rollPool,
  type RandomSource,
  type RollResult,
} from '@/core';
import {
  assessFairness,
  computeChiSquarePValue,
  SIGNIFICANCE_LEVEL,
  sumCounts,
  tallyRecords,
  tallyTestDraws,
} from '@/core/fairness';
import { parsePool } from '@test/parsePool';
import { ScriptedRandomSource, SeededRandomSource } from '@test/randomSources';

function rollScript(formula: string, values: number[]): RollResult {
  return rollPool(parsePool(formula), new ScriptedRandomSource(values));
}

function tallyResults(results: RollResult[]) {
  const metadata = { id: 'record', createdAt: '2027-01-08T20:00:00.000Z' };
  return tallyRecords(results.map((result) => createRollRecord(result, metadata)));
}

describe('computeChiSquarePValue', () => {
  test.each([
    [3.841459, 1, 0.05],
    [6.634897, 1, 0.01],
    [9.21034, 2, 0.01],
    [15.086272, 5, 0.01],
    [10.117013, 19, 0.95],
    [134.641617, 99, 0.01],
    [0, 999, 1],
    [1e8, 999, 0],
  ])('statistic %d with %d degrees of freedom has p = %d', (statistic, degrees, expected) => {
    expect(computeChiSquarePValue(statistic, degrees)).toBeCloseTo(expected, 6);
  });
});

describe('assessFairness', () => {
  test('needs 5 draws per face', () => {
    expect(assessFairness([19, 0, 0, 0])).toEqual({
      verdict: 'insufficient',
      requiredDrawCount: 20,
    });
    expect(assessFairness([20, 0, 0, 0])).toMatchObject({ verdict: 'unusual', statistic: 60 });
    expect(assessFairness([5, 5, 5, 5])).toMatchObject({ verdict: 'fair', pValue: 1 });
  });

  test.each([2, 1000])('flags a D%d that turns 2%% of its draws into 1', async (sides) => {
    const fairSource = new SeededRandomSource(sides);
    const biasedSource: RandomSource = {
      drawUint32: () => (drawDieValue(50, fairSource) === 1 ? 0 : fairSource.drawUint32()),
    };
    const biasedTally = await tallyTestDraws({ sides }, biasedSource);
    expect(sumCounts(biasedTally.faceCounts)).toBe(100_000);
    expect(assessFairness(biasedTally.faceCounts).verdict).toBe('unusual');
    const fairTally = await tallyTestDraws({ sides }, fairSource);
    expect(assessFairness(fairTally.faceCounts).verdict).toBe('fair');
  });

  test.each([6, 20])('flags fair D%d sources at the significance level', (sides) => {
    const sourceCount = 5000;
    let flaggedCount = 0;
    for (let seed = 0; seed < sourceCount; seed++) {
      const random = new SeededRandomSource(seed);
      const faceCounts = new Array<number>(sides).fill(0);
      for (let index = 0; index < 120; index++) faceCounts[drawDieValue(sides, random) - 1]++;
      if (assessFairness(faceCounts).verdict === 'unusual') flaggedCount++;
    }
    const expectedCount = sourceCount * SIGNIFICANCE_LEVEL;
    expect(Math.abs(flaggedCount - expectedCount)).toBeLessThan(3 * Math.sqrt(expectedCount));
  });
});

describe('tallyRecords', () => {
  test('counts raw draws: dropped, rerolled, raised and compounded', async () => {
    const tallies = await tallyResults([
      rollScript('2d4kh1', [1, 4]),
      rollScript('1d4ro=1', [1, 2]),
      rollScript('1d4min3', [1]),
      rollScript('1d4!!', [4, 3]),
    ]);
    expect(tallies).toEqual([{ sides: 4, faceCounts: [3, 1, 1, 2], drawCount: 7 }]);
  });

  test('counts both dice of an advantage roll', async () => {
    const [{ faceCounts, drawCount }] = await tallyResults([rollScript('1d20 adv', [3, 18])]);
    expect([faceCounts[2], faceCounts[17], drawCount]).toEqual([1, 1, 2]);
  });

  test('counts a held die once', async () => {
    const firstResult = rollScript('3d4', [1, 2, 3]);
    const selection = [{ groupIndex: 0, dieIndex: 0 }];
    const partialResult = rerollSelectedDice(firstResult, selection, new ScriptedRandomSource([4]));
    const [{ faceCounts }] = await tallyResults([partialResult, firstResult]);
    expect(faceCounts).toEqual([1, 1, 1, 1]);
  });

  test('separates dF from d3, most drawn first', async () => {
    expect(await tallyResults([rollScript('1d3 + 2dF', [2, 1, 3])])).toEqual([
      { sides: 3, isFudge: true, faceCounts: [1, 0, 1], drawCount: 2 },
      { sides: 3, faceCounts: [0, 1, 0], drawCount: 1 },
    ]);
  });
});

/** Compares the engine with an exhaustive enumeration of draws through the roller. */
import fc from 'fast-check';

import {
  applyD20Mode,
  computeDistribution,
  EMPTY_POOL,
  getProbability,
  rollPool,
  type Pool,
  type PoolGroup,
} from '@/core';
import { parsePool } from '@test/parsePool';
import { createPoolArbitrary, PROPERTY_OPTIONS } from '@test/poolArbitraries';
import { ScriptedRandomSource } from '@test/randomSources';

/** One sequence of draws, standing for all sequences that yield the same values. */
interface Script {
  draws: number[];
  probability: number;
}

const EMPTY_SCRIPT: Script = { draws: [], probability: 1 };

function concatenateScripts(left: Script, right: Script): Script {
  return {
    draws: left.draws.concat(right.draws),
    probability: left.probability * right.probability,
  };
}

function mergeScript(scripts: Map<string, Script>, key: string, script: Script): void {
  const probability = script.probability + (scripts.get(key)?.probability ?? 0);
  scripts.set(key, { draws: script.draws, probability });
}

/** Extends scripts by each of `segments` until the roller needs no more draws for one die. */
function enumerateDie(group: PoolGroup, segments: readonly Script[]): Script[] {
  const pool = { ...EMPTY_POOL, groups: [{ ...group, count: 1 }] };
  const finished = new Map<string, Script>();
  let prefixes = [EMPTY_SCRIPT];
  while (prefixes.length > 0) {
    const unfinished = new Map<string, Script>();
    for (const prefix of prefixes) {
      for (const segment of segments) {
        const script = concatenateScripts(prefix, segment);
        const { draws } = script;
        let drawCount = 0;
        // Past the script the source cycles through the faces, which ends any reroll.
        const random = { drawUint32: () => (draws.at(drawCount++) ?? drawCount) - 1 };
        const [{ dice }] = rollPool(pool, random).groups;
        const values = dice.filter((die) => die.status === 'counted').map((die) => die.value);
        const key = values.sort().join();
        if (drawCount > draws.length) mergeScript(unfinished, `${draws.length}:${key}`, script);
        else mergeScript(finished, key, script);
      }
    }
    prefixes = [...unfinished.values()].filter((prefix) => prefix.probability > 1e-40);
  }
  return [...finished.values()];
}

/** Returns the possible scripts of each starting die of `pool`, in roll order. */
function listDieScripts(pool: Pool): Script[][] {
  return pool.groups.flatMap((poolGroup) => {
    const group = applyD20Mode(poolGroup, pool.d20Mode);
    const { sides, count, rules: { reroll, minimum, explode } = {} } = group;
    const faces = Array.from({ length: sides }, (_, index) => ({
      draws: [index + 1],
      probability: 1 / sides,
    }));
    const acceptedDraws = enumerateDie({ ...group, rules: { reroll, minimum } }, faces);
    const scripts = enumerateDie({ ...group, rules: { reroll, minimum, explode } }, acceptedDraws);
    return new Array<Script[]>(count).fill(scripts);
  });
}

function enumerateTotals(pool: Pool, dieScripts: readonly Script[][]): Map<number, number> {
  const totals = new Map<number, number>();
  const visitDie = (dieIndex: number, prefix: Script) => {
    if (dieIndex < dieScripts.length) {
      for (const script of dieScripts[dieIndex]) {
        visitDie(dieIndex + 1, concatenateScripts(prefix, script));
      }
      return;
    }
    const { total } = rollPool(pool, new ScriptedRandomSource(prefix.draws));
    totals.set(total, (totals.get(total) ?? 0) + prefix.probability);
  };
  visitDie(0, EMPTY_SCRIPT);
  return totals;
}

async function expectEnumeratedDistribution(pool: Pool, dieScripts = listDieScripts(pool)) {
  const expectedTotals = enumerateTotals(pool, dieScripts);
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
    const dieScripts = listDieScripts(pool);
    fc.pre(dieScripts.reduce((product, scripts) => product * scripts.length, 1) <= 2000);
    await expectEnumeratedDistribution(pool, dieScripts);
  });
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
])('%s matches the enumeration', (formula) => expectEnumeratedDistribution(parsePool(formula)));

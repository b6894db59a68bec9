/** Exhaustive enumeration of draws through the roller: the reference for the exact odds. */
import {
  compilePool,
  EMPTY_POOL,
  rollPool,
  type Pool,
  type PoolGroup,
  type RollResult,
} from '@/core';

import { ScriptedRandomSource } from './randomSources';

/** One sequence of draws, standing for all sequences that yield the same values. */
interface Script {
  draws: number[];
  probability: number;
}

const EMPTY_SCRIPT: Script = { draws: [], probability: 1 };

const scriptCache = new Map<string, Script[]>();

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
  return compilePool(pool).groups.flatMap((group) => {
    const { sides, count, rules: { reroll, minimum, explode } = {} } = group;
    const faces = Array.from({ length: sides }, (_, index) => ({
      draws: [index + 1],
      probability: 1 / sides,
    }));
    const key = JSON.stringify([sides, reroll, minimum, explode]);
    const scripts =
      scriptCache.get(key) ??
      enumerateDie(
        { ...group, rules: { reroll, minimum, explode } },
        enumerateDie({ ...group, rules: { reroll, minimum } }, faces),
      );
    scriptCache.set(key, scripts);
    return new Array<Script[]>(count).fill(scripts);
  });
}

/** Returns the number of rolls that `enumerateRolls` visits. */
export function countRolls(pool: Pool): number {
  return listDieScripts(pool).reduce((product, scripts) => product * scripts.length, 1);
}

export function enumerateRolls(
  pool: Pool,
  visitRoll: (result: RollResult, probability: number) => void,
): void {
  const dieScripts = listDieScripts(pool);
  const visitDie = (dieIndex: number, prefix: Script) => {
    if (dieIndex === dieScripts.length) {
      visitRoll(rollPool(pool, new ScriptedRandomSource(prefix.draws)), prefix.probability);
      return;
    }
    for (const script of dieScripts[dieIndex]) {
      visitDie(dieIndex + 1, concatenateScripts(prefix, script));
    }
  };
  visitDie(0, EMPTY_SCRIPT);
}

/** The dice of one or more groups as the input of a sweep. */
import { getExplosionLimit, NO_RULES, scoreValue } from '../dice/rules';
import { sumKeptValues } from '../dice/selection';
import type { PoolGroup, Selection } from '../dice/types';
import { CALL_COST, listFaces, type Face } from './convolution';
import { FACE_COST, listDrawFaces, sumExplosionChain, sumProbabilities } from './dieModel';
import { generateDieCounts, MIN_CASE_PROBABILITY } from './separateExplosions';
import type { Steps } from './slicedTask';
import type { DieCountCase, Sweep, SweepFace } from './sweep';
import type { TotalRange } from './types';
import { enforceLimit } from './workLimit';

/** Each case is a state of the sweep, which sorts its states at every face. */
const MAX_CASE_COUNT = 20_000;

export interface GroupFace extends SweepFace {
  groupIndex: number;
}

/** Dice that explode into separate dice form two sources: the terminal and the exploding dice. */
function* listSources(group: PoolGroup): Steps<{ sources: Face[][]; cases: DieCountCase[] }> {
  const { count, rules = NO_RULES } = group;
  const values = listDrawFaces(group);
  const cases = [{ dieCounts: [count], probability: 1 }];
  if (values.exploding.length === 0) return { sources: [values.terminal], cases };
  if (rules.explode?.mode === 'compound') {
    const chain = yield* sumExplosionChain(values, getExplosionLimit(rules));
    return { sources: [listFaces(chain)], cases };
  }
  return {
    sources: [values.terminal, values.exploding],
    cases: Array.from(generateDieCounts(values, count, rules), (dieCountCase) => ({
      dieCounts: [dieCountCase.terminalCount, dieCountCase.explodingCount],
      probability: dieCountCase.probability,
    })),
  };
}

export function* createGroupSweep(
  groups: readonly PoolGroup[],
  groupIndices: readonly number[],
  selection: Selection,
): Steps<Sweep<GroupFace>> {
  const faces: GroupFace[] = [];
  let cases: DieCountCase[] = [{ dieCounts: [], probability: 1 }];
  let sourceIndex = 0;
  for (const groupIndex of groupIndices) {
    const { rules = NO_RULES } = groups[groupIndex];
    const group = yield* listSources(groups[groupIndex]);
    for (const source of group.sources) {
      const mass = sumProbabilities(source);
      for (const { score: value, probability } of source) {
        const score = scoreValue(value, rules);
        faces.push({ score, probability: probability / mass, value, sourceIndex, groupIndex });
      }
      sourceIndex++;
      yield 2 * source.length * FACE_COST;
    }
    const previousCases = cases;
    cases = [];
    for (const left of previousCases) {
      for (const right of group.cases) {
        const probability = left.probability * right.probability;
        if (probability < MIN_CASE_PROBABILITY) continue;
        cases.push({ dieCounts: left.dieCounts.concat(right.dieCounts), probability });
      }
      yield* enforceLimit(cases.length, MAX_CASE_COUNT);
      yield group.cases.length * FACE_COST + CALL_COST;
    }
  }
  return { faces, cases, selection };
}

/**
 * Lists the die values of `group` in the rolls that can give a selection its lowest or highest
 * sum. Extra dice can move that sum either way, so there are rolls with none and with the most.
 */
function listExtremeRolls(group: PoolGroup, bound: keyof TotalRange): number[][] {
  const { count, rules = NO_RULES } = group;
  const { terminal, exploding } = listDrawFaces(group);
  const pickValue = (faces: Face[]) => faces[bound === 'min' ? 0 : faces.length - 1].score;
  const chains = [[pickValue(terminal)]];
  if (exploding.length > 0) {
    const chain = new Array<number>(getExplosionLimit(rules)).fill(pickValue(exploding));
    chain.push(pickValue(bound === 'min' ? terminal : exploding));
    chains.push(rules.explode?.mode === 'compound' ? [sumKeptValues(chain, NO_RULES)] : chain);
  }
  return chains.map((chain) => new Array<number[]>(count).fill(chain).flat());
}

/** Returns the lowest and highest possible sum of the dice of `groups` that `selection` keeps. */
export function* computeDiceSetRange(
  groups: readonly PoolGroup[],
  selection: Selection,
): Steps<TotalRange> {
  const range = { min: Infinity, max: -Infinity };
  for (const bound of ['min', 'max'] as const) {
    let rolls: number[][] = [[]];
    for (const group of groups) {
      const groupRolls = listExtremeRolls(group, bound);
      rolls = rolls.flatMap((values) =>
        groupRolls.map((groupValues) => values.concat(groupValues)),
      );
    }
    for (const values of rolls) {
      range[bound] = Math[bound](range[bound], sumKeptValues(values, selection));
      yield values.length * FACE_COST;
    }
  }
  return range;
}

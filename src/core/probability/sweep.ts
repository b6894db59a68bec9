/**
 * Dynamic programming over the faces of mixed dice, in order of value. Each step decides how many
 * of the remaining dice of one source show the next face, which fixes their rank and so whether
 * they are kept. A source is a number of independent, identically distributed dice.
 */
import { getDropCounts } from '../dice/rules';
import type { Selection } from '../dice/types';
import { clampNumber } from '../numbers';
import { getBinomialCoefficient } from './binomial';
import { CALL_COST, type Face } from './convolution';
import { OPERATIONS_PER_STEP, type Steps } from './slicedTask';
import { enforceLimit, MAX_STAGE_OPERATION_COUNT } from './workLimit';

/** The probabilities of the faces of one source sum to 1. */
export interface SweepFace extends Face {
  /** Ranks the face. On a tie, the lower `sourceIndex` has the lower rank. */
  value: number;
  sourceIndex: number;
}

export interface DieCountCase {
  /** By source. */
  dieCounts: readonly number[];
  probability: number;
}

export interface Sweep<FaceType extends SweepFace = SweepFace> {
  faces: readonly FaceType[];
  /** Mutually exclusive. There are several only when dice explode into separate dice. */
  cases: readonly DieCountCase[];
  selection: Selection;
}

/** What a sweep computes. A `Sum` is a weighted sum of distributions over the assigned dice. */
export interface SweepAccumulator<Sum, FaceType> {
  /** True when dropped dice affect nothing, so that the last kept die completes a state. */
  ignoresDroppedDice: boolean;
  createInitial: (probability: number) => Sum;
  createEmpty: (keptCount: number) => Sum;
  /** The operations of `addHits` from `source`. Absent when a plan has estimated the sweep. */
  measureSource?: (source: Sum) => number;
  /** Adds `source`, extended by `hits`, into `target`. Returns the number of operations. */
  addHits: (target: Sum, source: Sum, hits: Hits<FaceType>) => number;
}

/** `hitCount` dice show `face`, and `keptCount` of them are kept. */
interface Hits<FaceType> {
  face: FaceType;
  hitCount: number;
  keptCount: number;
  weight: number;
}

interface State<Sum> {
  /** The dice without a face yet, by source. */
  dieCounts: readonly number[];
  /** Of those, the next `skipCount` are dropped, and the `keepCount` after them are kept. */
  skipCount: number;
  keepCount: number;
  keptCount: number;
  sum: Sum;
}

/** A sweep starts at the end with fewer dropped dice. */
export function partitionDice({ dieCounts }: DieCountCase, selection: Selection) {
  const dieCount = dieCounts.reduce((sum, count) => sum + count, 0);
  const { lowest, highest } = getDropCounts(dieCount, selection);
  return {
    dieCount,
    skipCount: isAscending(selection) ? lowest : highest,
    keepCount: dieCount - lowest - highest,
  };
}

function isAscending({ keepLowest, dropHighest = 0, dropLowest = 0 }: Selection): boolean {
  return keepLowest !== undefined || dropHighest > dropLowest;
}

export function compareFaces(left: SweepFace, right: SweepFace): number {
  return left.value - right.value || left.sourceIndex - right.sourceIndex;
}

/** Index `i` is the probability, by source, of the faces after `faces[i]`. */
function listRemainingMasses(faces: readonly SweepFace[], sourceCount: number): number[][] {
  const masses = new Array<number>(sourceCount).fill(0);
  const remainingMasses = new Array<number[]>(faces.length);
  for (let index = faces.length - 1; index >= 0; index--) {
    remainingMasses[index] = masses.slice();
    masses[faces[index].sourceIndex] += faces[index].probability;
  }
  return remainingMasses;
}

/** Counts the faces of the source of `faces[faceIndex]` from there until any source's last face. */
function countRepeatedSteps(
  faces: readonly SweepFace[],
  remainingMasses: readonly number[][],
  faceIndex: number,
): number {
  let stepCount = 0;
  for (let index = faceIndex; remainingMasses[index][faces[index].sourceIndex] > 0; index++) {
    if (faces[index].sourceIndex === faces[faceIndex].sourceIndex) stepCount++;
  }
  return stepCount;
}

/**
 * Adds every assignment of faces to the dice of `sweep` into `result`. The weight of a state leaves
 * out its remaining dice, so a step in which none of them shows the face leaves it unchanged.
 */
export function* runSweep<Sum, FaceType extends SweepFace>(
  sweep: Sweep<FaceType>,
  accumulator: SweepAccumulator<Sum, FaceType>,
  result: Sum,
): Steps<Sum> {
  const faces = [...sweep.faces].sort(compareFaces);
  if (!isAscending(sweep.selection)) faces.reverse();
  const remainingMasses = listRemainingMasses(faces, sweep.cases[0].dieCounts.length);
  const states = new Map<string, State<Sum>>();
  for (const dieCountCase of sweep.cases) {
    const { dieCounts, probability } = dieCountCase;
    const { skipCount, keepCount } = partitionDice(dieCountCase, sweep.selection);
    const sum = accumulator.createInitial(probability);
    states.set(dieCounts.join(), { dieCounts, skipCount, keepCount, keptCount: 0, sum });
  }

  const applyHits = (state: State<Sum>, faceIndex: number, hitCount: number): number => {
    const face = faces[faceIndex];
    const dieCounts = state.dieCounts.slice();
    let weight =
      getBinomialCoefficient(dieCounts[face.sourceIndex], hitCount) * face.probability ** hitCount;
    dieCounts[face.sourceIndex] -= hitCount;
    const keptCount = clampNumber(hitCount - state.skipCount, 0, state.keepCount);
    const keepCount = state.keepCount - keptCount;
    let target = result;
    if (keepCount === 0 && (accumulator.ignoresDroppedDice || Math.max(...dieCounts) === 0)) {
      for (let sourceIndex = 0; sourceIndex < dieCounts.length; sourceIndex++) {
        weight *= remainingMasses[faceIndex][sourceIndex] ** dieCounts[sourceIndex];
      }
    } else {
      const skipCount = Math.max(0, state.skipCount - hitCount);
      const nextKeptCount = state.keptCount + keptCount;
      const key = `${dieCounts.join()} ${skipCount} ${keepCount} ${nextKeptCount}`;
      target = states.get(key)?.sum ?? accumulator.createEmpty(nextKeptCount);
      states.set(key, { dieCounts, skipCount, keepCount, keptCount: nextKeptCount, sum: target });
    }
    return accumulator.addHits(target, state.sum, { face, hitCount, keptCount, weight });
  };

  let operationCount = 0;
  for (let faceIndex = 0; faceIndex < faces.length; faceIndex++) {
    const { sourceIndex } = faces[faceIndex];
    const isLastOfSource = remainingMasses[faceIndex][sourceIndex] === 0;
    // In this order each state is read before another state adds into it.
    const entries = [...states].sort(
      (left, right) => left[1].dieCounts[sourceIndex] - right[1].dieCounts[sourceIndex],
    );
    operationCount += entries.length;
    if (accumulator.measureSource) {
      // No state shrinks before a last face, so each later step costs at least as much as this one.
      let stepCost = 0;
      for (const [, { dieCounts, sum }] of entries) {
        stepCost += dieCounts[sourceIndex] * (accumulator.measureSource(sum) + CALL_COST);
      }
      const stepCount = countRepeatedSteps(faces, remainingMasses, faceIndex);
      yield* enforceLimit(stepCost * stepCount, MAX_STAGE_OPERATION_COUNT);
    }
    for (const [key, state] of entries) {
      const dieCount = state.dieCounts[sourceIndex];
      if (dieCount === 0) continue;
      if (isLastOfSource) states.delete(key);
      for (let hitCount = isLastOfSource ? dieCount : 1; hitCount <= dieCount; hitCount++) {
        operationCount += applyHits(state, faceIndex, hitCount) + CALL_COST;
        if (operationCount < OPERATIONS_PER_STEP) continue;
        yield operationCount;
        operationCount = 0;
      }
    }
  }
  yield operationCount;
  return result;
}

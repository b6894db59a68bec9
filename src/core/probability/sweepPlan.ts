import { CALL_COST } from './convolution';
import {
  addScaled,
  allocateDistribution,
  countTotals,
  createPointMass,
  mergeRanges,
  scaleRange,
} from './distribution';
import type { Plan } from './plan';
import {
  partitionDice,
  runSweep,
  type DieCountCase,
  type Sweep,
  type SweepAccumulator,
  type SweepFace,
} from './sweep';
import type { Distribution, TotalRange } from './types';

const EMPTY_RANGE: TotalRange = { min: Infinity, max: -Infinity };

/** A distribution whose probabilities are 0 outside `min` to `max`. */
interface PartialSum extends Distribution, TotalRange {}

function allocatePartialSum(bounds: TotalRange): PartialSum {
  return { ...allocateDistribution(bounds), ...EMPTY_RANGE };
}

function createAccumulator(scoreRange: TotalRange): SweepAccumulator<PartialSum, SweepFace> {
  return {
    ignoresDroppedDice: true,
    createInitial: (probability) => ({ ...createPointMass(0, probability), min: 0, max: 0 }),
    createEmpty: (keptCount) => allocatePartialSum(scaleRange(scoreRange, keptCount)),
    addHits(target, { minTotal, probabilities, min, max }, { face, keptCount, weight }) {
      const shift = keptCount * face.score;
      const view = probabilities.subarray(min - minTotal, max - minTotal + 1);
      addScaled(target, { minTotal: min, probabilities: view }, weight, shift);
      target.min = Math.min(target.min, min + shift);
      target.max = Math.max(target.max, max + shift);
      return view.length;
    },
  };
}

/** Index `n` is the number of ways to take `n` dice from the sources, for each `n` below `length`. */
function countStates({ dieCounts }: DieCountCase, length: number): Float64Array {
  const stateCounts = new Float64Array(length);
  stateCounts[0] = 1;
  for (const dieCount of dieCounts) {
    for (let index = 1; index < length; index++) stateCounts[index] += stateCounts[index - 1];
    for (let index = length - 1; index > dieCount; index--) {
      stateCounts[index] -= stateCounts[index - dieCount - 1];
    }
  }
  return stateCounts;
}

/** Plans the sum of the scores of the dice that `sweep` keeps. */
export function planSweep(sweep: Sweep): Plan {
  const { faces, cases, selection } = sweep;
  let scoreRange = EMPTY_RANGE;
  for (const { score } of faces) scoreRange = mergeRanges(scoreRange, { min: score, max: score });
  const bounds = cases
    .map((dieCountCase) => scaleRange(scoreRange, partitionDice(dieCountCase, selection).keepCount))
    .reduce(mergeRanges);

  // The estimate covers the case without explosions. The task itself counts the other cases.
  const { dieCount, skipCount, keepCount } = partitionDice(cases[0], selection);
  let cost = countTotals(bounds);
  countStates(cases[0], skipCount + keepCount).forEach((stateCount, assignedCount) => {
    const meanDieCount = (dieCount - assignedCount) / cases[0].dieCounts.length;
    const hitCount = Math.min(meanDieCount, skipCount + keepCount - assignedCount);
    const length = Math.max(0, assignedCount - skipCount) * countTotals(scoreRange);
    cost += stateCount * (length + faces.length * hitCount * (length / 2 + CALL_COST));
  });
  return {
    bounds,
    length: countTotals(bounds),
    supportSize: faces.length ** partitionDice(cases[cases.length - 1], selection).keepCount,
    cost,
    execute: () => runSweep(sweep, createAccumulator(scoreRange), allocatePartialSum(bounds)),
  };
}

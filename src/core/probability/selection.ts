/** Keep and drop rules over independent, identically distributed dice. */
import { computeBinomialProbability, getBinomialCoefficient } from './binomial';
import {
  appendFace,
  CALL_COST,
  convolveKernel,
  createKernel,
  DoubleBuffer,
  type Face,
} from './convolution';
import type { DieModel } from './dieModel';
import {
  addScaled,
  allocateDistribution,
  countTotals,
  createPointMass,
  mergeRanges,
  scaleRange,
} from './distribution';
import { planConstant, planDiceSum, type Plan } from './plan';
import type { Steps } from './slicedTask';
import { planSweep } from './sweepPlan';
import type { Distribution } from './types';

/** The cost of one `computeBinomialProbability` call, in operations. */
const BINOMIAL_COST = 10;

/** A partition of sorted dice: `lowest` are dropped, `kept` count, and `highest` are dropped. */
export interface Partition {
  lowest: number;
  kept: number;
  highest: number;
}

/** Index `i` is the probability of the faces after `faces[i]`. */
function computeRemainingMasses(faces: readonly Face[]): Float64Array {
  const masses = new Float64Array(faces.length);
  for (let index = faces.length - 1; index > 0; index--) {
    masses[index - 1] = masses[index] + faces[index].probability;
  }
  return masses;
}

/**
 * Adds into `result` the sum of the `keptCount` dice that come first in the order of `faces`.
 *
 * It conditions on the pivot, the face of the last kept die, and on the number of leading dice,
 * which show an earlier face. Those are independent and every other kept die shows the pivot, so
 * the sum is a polynomial in the kernel of the earlier faces, evaluated by Horner's method.
 */
function* accumulateOneSided(
  result: Distribution,
  faces: readonly Face[],
  keptCount: number,
  dropCount: number,
): Steps<void> {
  const dieCount = keptCount + dropCount;
  const remainingMasses = computeRemainingMasses(faces);
  const leadingKernel = createKernel([]);
  const buffers = new DoubleBuffer();
  for (const [faceIndex, pivot] of faces.entries()) {
    const { score, probability } = pivot;
    const laterMass = remainingMasses[faceIndex];
    const otherMass = laterMass + probability;
    // The bounds include the pivot, so that each convolution has an index for the next coefficient.
    const kernel = { ...leadingKernel, ...mergeRanges(leadingKernel, { min: score, max: score }) };

    // The probability that at most `dropCount` of the non-leading dice show a later face.
    let pivotProbability = 0;
    for (let laterCount = 0; laterCount <= dropCount; laterCount++) {
      pivotProbability += computeBinomialProbability(dieCount, laterCount, laterMass, probability);
    }
    const coefficients: number[] = [];
    for (let otherCount = dieCount; otherCount > dropCount; otherCount--) {
      coefficients.push(
        getBinomialCoefficient(dieCount, otherCount) * otherMass ** otherCount * pivotProbability,
      );
      pivotProbability +=
        (laterMass / otherMass) *
        computeBinomialProbability(otherCount - 1, dropCount, laterMass, probability);
    }

    let sum = createPointMass(score, coefficients[keptCount - 1]);
    for (let pivotCount = 2; pivotCount <= keptCount; pivotCount++) {
      sum = yield* convolveKernel(sum, kernel, buffers);
      sum.probabilities[pivotCount * score - sum.minTotal] += coefficients[keptCount - pivotCount];
    }
    addScaled(result, sum, 1);
    appendFace(leadingKernel, pivot);
    yield sum.probabilities.length + dieCount * BINOMIAL_COST + CALL_COST;
  }
}

function estimateOneSidedCost({ faces, kernel }: DieModel, partition: Partition): number {
  const { lowest, kept, highest } = partition;
  const meanSpan = countTotals(kernel) / 2;
  const convolutionCost = meanSpan * ((kernel.passCount * (kept - 2)) / 2 + 2) + CALL_COST;
  const coefficientCost = (lowest + kept + highest) * BINOMIAL_COST + CALL_COST;
  return faces.length * ((kept - 1) * convolutionCost + coefficientCost);
}

/** Plans the sum of the scores of the kept dice. */
export function planSelection(die: DieModel, partition: Partition): Plan {
  const { faces, kernel } = die;
  const { lowest, kept, highest } = partition;
  const bounds = scaleRange(kernel, kept);
  if (bounds.min === bounds.max) return planConstant(bounds.min);
  if (lowest + highest === 0) return planDiceSum(planConstant(0), die, kept);
  if (lowest > 0 && highest > 0) {
    return planSweep({
      faces: faces.map((face, rank) => ({ ...face, value: rank, sourceIndex: 0 })),
      cases: [{ dieCounts: [lowest + kept + highest], probability: 1 }],
      selection: { dropLowest: lowest, dropHighest: highest },
    });
  }
  return {
    bounds,
    length: countTotals(bounds),
    cost: estimateOneSidedCost(die, partition),
    *execute() {
      const result = allocateDistribution(bounds);
      if (highest > 0) yield* accumulateOneSided(result, faces, kept, highest);
      else yield* accumulateOneSided(result, [...faces].reverse(), kept, lowest);
      return result;
    },
  };
}

import { applyScaling } from '../dice/expression';
import type { Scaling } from '../dice/types';
import {
  CALL_COST,
  convolveKernel,
  convolveSymmetric,
  createKernel,
  DoubleBuffer,
  listFaces,
} from './convolution';
import type { DieModel } from './dieModel';
import {
  addRanges,
  addScaled,
  allocateDistribution,
  applyRangeScaling,
  countTotals,
  createPointMass,
  getStoredRange,
  MAX_UNTRIMMED_LENGTH,
  mergeRanges,
  scaleRange,
  trimTails,
} from './distribution';
import { OPERATIONS_PER_STEP, type Steps } from './slicedTask';
import type { Distribution, TotalRange } from './types';

/** The width of a trimmed normal distribution, in standard deviations. */
const TRIMMED_DEVIATION_COUNT = 17;

/** A deferred computation, whose cost is known before it runs. */
export interface Plan {
  /** Contains every total of the result. */
  bounds: TotalRange;
  /** The estimated length of the result after trimming. */
  length: number;
  /** The estimated number of possible totals, where that is below `length`. */
  supportSize?: number;
  /** The estimated number of operations. One operation is about one multiply-add. */
  cost: number;
  /** True when the result is known to equal its own mirror image and to rise to its middle. */
  isSymmetric?: boolean;
  execute: () => Steps<Distribution>;
}

export function planConstant(total: number): Plan {
  return {
    bounds: { min: total, max: total },
    length: 1,
    cost: CALL_COST,
    isSymmetric: true,
    *execute() {
      yield CALL_COST;
      return createPointMass(total);
    },
  };
}

/** Plans the sum of `base` and `dieCount` independent dice. */
export function planDiceSum(base: Plan, { kernel, variance }: DieModel, dieCount: number): Plan {
  const dieSpan = kernel.max - kernel.min;
  const isSymmetric = base.isSymmetric && kernel.runs.length === 1;
  const passCount = isSymmetric ? kernel.passCount / 2 : kernel.passCount;
  let { length, cost } = base;
  for (let addedCount = 1; addedCount <= dieCount; addedCount++) {
    cost += length * passCount + dieSpan + CALL_COST;
    const normalLength = TRIMMED_DEVIATION_COUNT * Math.sqrt(addedCount * variance);
    const trimmedLength = Math.hypot(base.length, normalLength) + dieSpan;
    length = Math.min(length + dieSpan, Math.max(trimmedLength, MAX_UNTRIMMED_LENGTH));
  }
  return {
    bounds: addRanges(base.bounds, scaleRange(kernel, dieCount)),
    length,
    cost,
    isSymmetric,
    *execute() {
      const buffers = new DoubleBuffer();
      let sum = yield* base.execute();
      for (let dieIndex = 0; dieIndex < dieCount; dieIndex++) {
        sum = yield* isSymmetric
          ? convolveSymmetric(trimTails(sum), kernel.runs[0], buffers)
          : convolveKernel(trimTails(sum), kernel, buffers);
      }
      return sum;
    },
  };
}

function getSupportSize({ supportSize, length }: Plan): number {
  return Math.min(supportSize ?? length, length);
}

/** Plans the sum of two independent results. */
export function planSum(left: Plan, right: Plan): Plan {
  // A convolution makes one pass over its source per possible total of its kernel.
  const isLeftKernel = getSupportSize(left) * right.length < getSupportSize(right) * left.length;
  const [kernelPlan, sourcePlan] =
    isLeftKernel || left.length === 1 ? [left, right] : [right, left];
  const kernelCost = kernelPlan.length + CALL_COST;
  return {
    bounds: addRanges(left.bounds, right.bounds),
    length: left.length + right.length - 1,
    supportSize: getSupportSize(left) * getSupportSize(right),
    cost: left.cost + right.cost + getSupportSize(kernelPlan) * sourcePlan.length + kernelCost,
    *execute() {
      const kernel = createKernel(listFaces(trimTails(yield* kernelPlan.execute())));
      const source = yield* sourcePlan.execute();
      const isShift = kernel.min === kernel.max;
      return yield* convolveKernel(
        isShift ? source : trimTails(source),
        kernel,
        new DoubleBuffer(),
      );
    },
  };
}

/** Plans a multiplication or a division of `operand`. A factor of -1 negates it. */
export function planScaling(operand: Plan, scaling: Scaling): Plan {
  const length = Math.abs(applyScaling(operand.length - 1, scaling)) + 1;
  return {
    bounds: applyRangeScaling(operand.bounds, scaling),
    length,
    supportSize: getSupportSize(operand),
    cost: operand.cost + operand.length + length + CALL_COST,
    *execute() {
      const source = yield* operand.execute();
      const result = allocateDistribution(applyRangeScaling(getStoredRange(source), scaling));
      for (let index = 0; index < source.probabilities.length; index++) {
        const total = applyScaling(source.minTotal + index, scaling);
        result.probabilities[total - result.minTotal] += source.probabilities[index];
        if ((index + 1) % OPERATIONS_PER_STEP === 0) yield OPERATIONS_PER_STEP;
      }
      return result;
    },
  };
}

export interface WeightedPlan {
  weight: number;
  plan: Plan;
}

/** Plans the weighted sum of the distributions of mutually exclusive cases. */
export function planMixture(components: readonly WeightedPlan[]): Plan {
  const bounds = components.map(({ plan }) => plan.bounds).reduce(mergeRanges);
  const length = countTotals(bounds);
  return {
    bounds,
    length,
    cost: components.reduce((sum, { plan }) => sum + plan.cost + plan.length, length),
    *execute() {
      const mixture = allocateDistribution(bounds);
      for (const { weight, plan } of components) addScaled(mixture, yield* plan.execute(), weight);
      return mixture;
    },
  };
}

import { addScaled, countTotals } from './distribution';
import { OPERATIONS_PER_STEP, type Steps } from './slicedTask';
import type { Distribution, TotalRange } from './types';
import { enforceLimit } from './workLimit';

/** The fixed cost of a function call with its allocations, in operations. */
export const CALL_COST = 40;

/** One outcome of a die. `score` is its signed contribution to the total. */
export interface Face {
  score: number;
  probability: number;
}

/** Consecutive scores that each have `probability`. */
interface Run extends TotalRange {
  probability: number;
}

/** A run-length encoded distribution. A plain die of any size is one run. */
export interface Kernel extends TotalRange {
  runs: Run[];
  /** The passes over the source that one convolution makes. */
  passCount: number;
}

export function appendFace(kernel: Kernel, { score, probability }: Face): void {
  const run = kernel.runs.at(-1);
  if (run?.probability === probability && (score === run.max + 1 || score === run.min - 1)) {
    if (run.min === run.max) kernel.passCount++;
    if (score > run.max) run.max = score;
    else run.min = score;
  } else {
    kernel.runs.push({ min: score, max: score, probability });
    kernel.passCount++;
  }
  kernel.min = Math.min(kernel.min, score);
  kernel.max = Math.max(kernel.max, score);
}

export function createKernel(faces: readonly Face[]): Kernel {
  const kernel: Kernel = { min: Infinity, max: -Infinity, runs: [], passCount: 0 };
  for (const face of faces) appendFace(kernel, face);
  return kernel;
}

/** Lists the totals with a nonzero probability, in ascending order. */
export function listFaces({ minTotal, probabilities }: Distribution): Face[] {
  const faces: Face[] = [];
  for (let index = 0; index < probabilities.length; index++) {
    const probability = probabilities[index];
    if (probability > 0) faces.push({ score: minTotal + index, probability });
  }
  return faces;
}

/** The sliced form of `listFaces`. It ends the enclosing task past `maxFaceCount` faces. */
export function* collectFaces(distribution: Distribution, maxFaceCount: number): Steps<Face[]> {
  const faces: Face[] = [];
  for (let start = 0; start < distribution.probabilities.length; start += OPERATIONS_PER_STEP) {
    const probabilities = distribution.probabilities.subarray(start, start + OPERATIONS_PER_STEP);
    faces.push(...listFaces({ minTotal: distribution.minTotal + start, probabilities }));
    yield* enforceLimit(faces.length, maxFaceCount);
    yield probabilities.length;
  }
  return faces;
}

/** Two buffers used alternately, so that a chain of convolutions does not allocate at each step. */
export class DoubleBuffer {
  private front = new Float64Array(0);
  private back = new Float64Array(0);

  /** Returns a zeroed view, which stays valid until the second call after this one. */
  acquireView(length: number): Float64Array {
    const buffer = this.back.length < length ? new Float64Array(2 * length) : this.back;
    this.back = this.front;
    this.front = buffer;
    return buffer.subarray(0, length).fill(0);
  }
}

/**
 * Adds the convolution of `source` with `run` into `target`. Each sliding window is the suffix of
 * one block plus the prefix of the next, so nothing is subtracted and no sum can turn negative.
 */
function addWindowSums(target: Distribution, source: Distribution, run: Run): void {
  const input = source.probabilities;
  const output = target.probabilities;
  const { probability } = run;
  const width = countTotals(run);
  const prefixOffset = source.minTotal + run.min - target.minTotal;
  const suffixOffset = prefixOffset + width - 1;
  for (let start = 0; start < input.length; start += width) {
    const end = Math.min(start + width, input.length);
    let sum = 0;
    for (let index = start; index < end; index++) {
      sum += input[index];
      output[prefixOffset + index] += probability * sum;
    }
    for (let index = end; index < start + width; index++) {
      output[prefixOffset + index] += probability * sum;
    }
    sum = 0;
    for (let index = end - 1; index > start; index--) {
      sum += input[index];
      output[suffixOffset + index] += probability * sum;
    }
  }
}

/**
 * As `convolveKernel` with the one `run`, for a `source` that is symmetric and rises to its middle.
 * Up to there a sliding sum only grows, so its subtraction is safe; the other half is a mirror image.
 */
export function* convolveSymmetric(
  { minTotal, probabilities: input }: Distribution,
  run: Run,
  buffers: DoubleBuffer,
): Steps<Distribution> {
  const { probability } = run;
  const width = countTotals(run);
  const inputLength = input.length;
  const output = buffers.acquireView(inputLength + width - 1);
  const halfLength = Math.ceil(output.length / 2);
  let sum = 0;
  for (let index = 0; index < halfLength; index++) {
    if (index < inputLength) sum += input[index];
    if (index >= width) sum -= input[index - width];
    output[index] = probability * sum;
  }
  output.copyWithin(halfLength, 0).subarray(halfLength).reverse();
  yield output.length + CALL_COST;
  return { minTotal: minTotal + run.min, probabilities: output };
}

/** Returns the distribution of the sum of `source` and `kernel`, as a view into `buffers`. */
export function* convolveKernel(
  source: Distribution,
  kernel: Kernel,
  buffers: DoubleBuffer,
): Steps<Distribution> {
  const input = source.probabilities;
  const output = buffers.acquireView(input.length + countTotals(kernel) - 1);
  const target = { minTotal: source.minTotal + kernel.min, probabilities: output };
  let operationCount = CALL_COST;
  for (const run of kernel.runs) {
    if (run.min === run.max) {
      addScaled(target, source, run.probability, run.min);
      operationCount += input.length;
    } else {
      addWindowSums(target, source, run);
      operationCount += 2 * input.length + countTotals(run);
    }
    if (operationCount >= OPERATIONS_PER_STEP) {
      yield operationCount;
      operationCount = 0;
    }
  }
  yield operationCount;
  return target;
}

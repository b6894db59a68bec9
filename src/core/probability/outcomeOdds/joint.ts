/** Sparse joint distributions over vectors of integers. */
import type { Steps } from '../slicedTask';
import { enforceLimit, MAX_STAGE_OPERATION_COUNT } from '../workLimit';

/** The cost of building, hashing and merging one vector, in operations. */
export const STATE_COST = 40;

/** Bounds the memory of one joint distribution at about 30 MB. */
export const MAX_STATE_COUNT = 150_000;

const STATES_PER_STEP = 250;

export type Vector = readonly number[];

export interface JointState {
  vector: Vector;
  probability: number;
}

/** States by the text of their vectors. */
export type Joint = Map<string, JointState>;

export function addState(joint: Joint, vector: Vector, probability: number): void {
  const key = vector.join();
  const state = joint.get(key);
  if (state) state.probability += probability;
  else joint.set(key, { vector, probability });
}

export function createJoint(vector: Vector, probability = 1): Joint {
  return new Map([[vector.join(), { vector, probability }]]);
}

/** Returns the operations of `stateCount` additions to `joint`: Infinity once it is too large. */
export function measureWork(joint: Joint, stateCount: number): number {
  return joint.size > MAX_STATE_COUNT ? Infinity : stateCount * STATE_COST;
}

/** Calls `visitState` on each of `states` in slices. Each call costs `cost` operations. */
export function* visitStates<State>(
  states: Iterable<State>,
  cost: number,
  visitState: (state: State) => void,
): Steps<void> {
  let stateCount = 0;
  for (const state of states) {
    visitState(state);
    if (++stateCount % STATES_PER_STEP === 0) yield STATES_PER_STEP * cost;
  }
  yield (stateCount % STATES_PER_STEP) * cost;
}

/** Returns the distribution of the vectors that `getVector` derives from `states`. */
export function* collectJoint<State extends { probability: number }>(
  states: readonly State[],
  getVector: (state: State) => Vector,
): Steps<Joint> {
  const joint: Joint = new Map();
  yield* visitStates(states, STATE_COST, (state) =>
    addState(joint, getVector(state), state.probability),
  );
  return joint;
}

export function mapJoint(joint: Joint, transform: (vector: Vector) => Vector): Steps<Joint> {
  return collectJoint([...joint.values()], ({ vector }) => transform(vector));
}

/** Counts the pairs of states whose probability is at least `minProbability`. */
function countPairs(left: Joint, right: Joint, minProbability: number): number {
  if (minProbability === 0) return left.size * right.size;
  const sortProbabilities = (joint: Joint) =>
    Float64Array.from(joint.values(), (state) => state.probability).sort();
  const rightProbabilities = sortProbabilities(right);
  let rightIndex = right.size;
  let pairCount = 0;
  for (const probability of sortProbabilities(left)) {
    while (rightIndex > 0 && probability * rightProbabilities[rightIndex - 1] >= minProbability) {
      rightIndex--;
    }
    pairCount += right.size - rightIndex;
  }
  return pairCount;
}

/**
 * Returns the distribution of `combine` over two independent distributions, without the pairs
 * that are less probable than `minProbability`.
 */
export function* multiplyJoints(
  left: Joint,
  right: Joint,
  combine: (left: Vector, right: Vector) => Vector,
  minProbability: number,
): Steps<Joint> {
  const cost = left.size * right.size + countPairs(left, right, minProbability) * STATE_COST;
  yield* enforceLimit(cost, MAX_STAGE_OPERATION_COUNT);
  const product: Joint = new Map();
  const rightStates = [...right.values()];
  let stateCount = 0;
  for (const leftState of left.values()) {
    for (let index = 0; index < rightStates.length; index++) {
      const probability = leftState.probability * rightStates[index].probability;
      if (probability < minProbability) continue;
      addState(product, combine(leftState.vector, rightStates[index].vector), probability);
      if (++stateCount % STATES_PER_STEP === 0) yield measureWork(product, STATES_PER_STEP);
    }
    if (rightStates.length > STATES_PER_STEP) yield rightStates.length;
  }
  yield measureWork(product, stateCount % STATES_PER_STEP);
  return product;
}

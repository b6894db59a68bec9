/** The joint distribution of the quantities that outcome rules read, by a walk over the tree. */
import { compilePool, listChildren, listGroupIndices } from '../../dice/expression';
import { getDropCounts, NO_RULES } from '../../dice/rules';
import type { Expression, Pool, PoolGroup, SetExpression, SumTerm } from '../../dice/types';
import { collectFaces } from '../convolution';
import { computeExpressionDistribution, flattenSum } from '../expressionPlan';
import { createGroupSweep, type GroupFace } from '../groupSweep';
import type { Steps } from '../slicedTask';
import { compareFaces, runSweep, type SweepAccumulator } from '../sweep';
import {
  addState,
  collectJoint,
  createJoint,
  mapJoint,
  MAX_STATE_COUNT,
  measureWork,
  multiplyJoints,
  STATE_COST,
  type Joint,
  type Vector,
} from './joint';
import { TARGET_INDEX, VALUE_INDEX, type VectorLayout } from './VectorLayout';

/** In a pool with explosions, a less probable combination of states is omitted. */
const MIN_EXPLODING_PROBABILITY = 1e-16;

/** Given to each end of a range, so that an outcome in a trimmed tail stays possible. */
const TRIMMED_TOTAL_PROBABILITY = 1e-100;

interface Context {
  groups: readonly PoolGroup[];
  layout: VectorLayout;
  minProbability: number;
  /** False when nothing reads the value of the node at hand. Its component is then 0. */
  readsValue: boolean;
}

function setComponent(vector: Vector, index: number, component: number): Vector {
  const copy = vector.slice();
  copy[index] = component;
  return copy;
}

/** Copies the value to the component at `index`, and clears it unless `keepsValue`. */
function storeValue(vector: Vector, index: number | undefined, keepsValue: boolean): Vector {
  const stored = index === undefined ? vector : setComponent(vector, index, vector[VALUE_INDEX]);
  return keepsValue ? stored : setComponent(stored, VALUE_INDEX, 0);
}

/** True when the rules read more of `node` than its value. */
function isInspected(node: Expression, layout: VectorLayout): boolean {
  if (node.kind === 'group') return layout.readsDice(node.groupIndex);
  if (node.kind === 'label' && layout.findLabelIndex(node.label) !== undefined) return true;
  return listChildren(node).some((child) => isInspected(child, layout));
}

/** For a `node` whose vector is a function of its value, which has a much faster algorithm. */
function* computeValueJoint(
  node: Expression,
  groups: readonly PoolGroup[],
  getVector: (value: number) => Vector,
): Steps<Joint> {
  const distribution = yield* computeExpressionDistribution(node, groups);
  const faces = yield* collectFaces(distribution, MAX_STATE_COUNT);
  for (const score of [distribution.range.min, distribution.range.max]) {
    faces.push({ score, probability: TRIMMED_TOTAL_PROBABILITY });
  }
  return yield* collectJoint(faces, ({ score }) => getVector(score));
}

/** Merges each run of faces of one source that the rules cannot tell apart. */
function mergeFaces(faces: readonly GroupFace[], getKey: (face: GroupFace) => string): GroupFace[] {
  const mergedFaces: GroupFace[] = [];
  let previousKey: string | undefined;
  for (const face of [...faces].sort(compareFaces)) {
    const key = `${face.sourceIndex} ${getKey(face)}`;
    if (key === previousKey) mergedFaces[mergedFaces.length - 1].probability += face.probability;
    else mergedFaces.push({ ...face });
    previousKey = key;
  }
  return mergedFaces;
}

/** Each member of `set` is a group or a labelled group. */
function* computeDiceJoint(set: SetExpression, context: Context): Steps<Joint> {
  const { groups, layout, minProbability, readsValue } = context;
  const groupIndices = listGroupIndices(set);
  const labelIndices = set.members.map((member) =>
    member.kind === 'label' ? layout.findLabelIndex(member.label) : undefined,
  );
  const measureHits = (face: GroupFace, hitCount: number, keptCount: number) => {
    const labelIndex = labelIndices[face.groupIndex - groupIndices[0]];
    return storeValue(layout.measureHits(face, hitCount, keptCount), labelIndex, readsValue);
  };
  const sweep = yield* createGroupSweep(groups, groupIndices, set.selection);
  const faces = mergeFaces(
    sweep.faces.filter((face) => face.probability >= minProbability),
    (face) =>
      layout.hasStatistic(face.groupIndex, 'matches')
        ? `${face.value}`
        : measureHits(face, 1, 1).join(),
  );
  const accumulator: SweepAccumulator<Joint, GroupFace> = {
    ignoresDroppedDice: !groupIndices.some((groupIndex) => layout.hasStatistic(groupIndex)),
    createInitial: (probability) => createJoint(layout.identity, probability),
    createEmpty: () => new Map(),
    measureSource: (source) => (source.size + 1) * STATE_COST,
    addHits(target, source, { face, hitCount, keptCount, weight }) {
      const hitVector = measureHits(face, hitCount, keptCount);
      for (const state of source.values()) {
        const probability = state.probability * weight;
        if (probability < minProbability) continue;
        addState(target, layout.addVectors(state.vector, hitVector), probability);
      }
      return measureWork(target, source.size + 1);
    },
  };
  return yield* runSweep({ ...sweep, faces }, accumulator, new Map());
}

/**
 * Adds one member at a time. A partial state is the vector of the statistics so far, followed by
 * the sums of each member that can still be kept, in ascending order of value.
 */
function* computeTotalSetJoint(
  { members, selection }: SetExpression,
  context: Context,
): Steps<Joint> {
  const { layout, minProbability, readsValue } = context;
  const { identity, firstStatisticIndex: memberLength } = layout;
  const { lowest, highest } = getDropCounts(members.length, selection);
  const discardsLowest = lowest >= highest;
  const maxLength = identity.length + (members.length - Math.max(lowest, highest)) * memberLength;

  const insertMember = (state: Vector, member: Vector) => {
    let offset = identity.length;
    while (offset < state.length && state[offset] <= member[VALUE_INDEX]) offset += memberLength;
    const nextState = layout
      .addVectors(state, member)
      .fill(0, 0, memberLength)
      .concat(
        state.slice(identity.length, offset),
        member.slice(0, memberLength),
        state.slice(offset),
      );
    if (nextState.length > maxLength) {
      nextState.splice(discardsLowest ? identity.length : maxLength, memberLength);
    }
    return nextState;
  };
  let joint = createJoint(identity);
  for (const member of members) {
    const memberJoint = yield* computeJoint(member, { ...context, readsValue: true });
    joint = yield* multiplyJoints(joint, memberJoint, insertMember, minProbability);
  }

  const keptStart = identity.length + (discardsLowest ? 0 : lowest) * memberLength;
  const keptLength = (members.length - lowest - highest) * memberLength;
  return yield* mapJoint(joint, (state) => {
    const vector = state.slice(0, identity.length);
    for (let index = 0; index < keptLength; index++) {
      vector[index % memberLength] += state[keptStart + index];
    }
    return storeValue(vector, undefined, readsValue);
  });
}

function* computeSumJoint(node: Expression, context: Context): Steps<Joint> {
  const { layout, minProbability } = context;
  const plainTerms: SumTerm[] = [];
  const joints: Joint[] = [];
  for (const term of flattenSum(node, (label) => layout.findLabelIndex(label) !== undefined)) {
    const { sign, operand } = term;
    const negation = { kind: 'scale', operator: '*', factor: -1, operand } as const;
    if (!isInspected(operand, layout)) plainTerms.push(term);
    else joints.push(yield* computeJoint(sign === 1 ? operand : negation, context));
  }
  let sum = yield* computeJoint({ kind: 'sum', terms: plainTerms }, context);
  for (const joint of joints) {
    sum = yield* multiplyJoints(sum, joint, layout.addVectors, minProbability);
  }
  return sum;
}

function* computeJoint(node: Expression, context: Context): Steps<Joint> {
  const { groups, layout, readsValue } = context;
  if (!isInspected(node, layout)) {
    if (!readsValue) return createJoint(layout.identity);
    return yield* computeValueJoint(node, groups, (value) =>
      setComponent(layout.identity, VALUE_INDEX, value),
    );
  }
  switch (node.kind) {
    case 'group': {
      const { groupIndex } = node;
      const { rules = NO_RULES } = groups[groupIndex];
      if (rules.success || layout.hasStatistic(groupIndex)) {
        return yield* computeDiceJoint(
          { kind: 'diceSet', members: [node], selection: rules },
          context,
        );
      }
      // Only the natural roll is read, and it equals the value.
      return yield* computeValueJoint(node, groups, (value) =>
        layout.measureHits({ score: readsValue ? value : 0, value, groupIndex }, 1, 1),
      );
    }
    case 'diceSet':
      return yield* computeDiceJoint(node, context);
    case 'totalSet':
      return yield* computeTotalSetJoint(node, context);
    case 'scale': {
      const joint = yield* computeJoint(node.operand, context);
      return yield* mapJoint(joint, (vector) => layout.scaleVector(vector, node));
    }
    case 'label': {
      const labelIndex = layout.findLabelIndex(node.label);
      if (labelIndex === undefined) return yield* computeJoint(node.operand, context);
      const joint = yield* computeJoint(node.operand, { ...context, readsValue: true });
      return yield* mapJoint(joint, (vector) => storeValue(vector, labelIndex, readsValue));
    }
    default:
      return yield* computeSumJoint(node, context);
  }
}

/** @param requiresTotal True to make the value component the total even if no rule reads it. */
export function* computePoolJoint(
  pool: Pool,
  layout: VectorLayout,
  requiresTotal: boolean,
): Steps<Joint> {
  const { groups, total, target } = compilePool(pool);
  const minProbability = groups.some(({ rules }) => rules?.explode) ? MIN_EXPLODING_PROBABILITY : 0;
  const computeRoot = (node: Expression, readsValue: boolean) =>
    computeJoint(node, { groups, layout, minProbability, readsValue });
  const readsTotal = requiresTotal || layout.readsMetric('total');
  if (!target) return yield* computeRoot(total, readsTotal);

  const readsTarget = layout.readsMetric('target');
  const readsMargin = layout.readsMetric('margin');
  if (!readsTotal && !readsTarget && !isInspected(target.expression, layout)) {
    // The margin is that of the difference against a target of 0, which needs one dimension less.
    const terms: SumTerm[] = [
      { sign: 1, operand: total },
      { sign: -1, operand: target.expression },
    ];
    return yield* computeRoot({ kind: 'sum', terms }, readsMargin);
  }
  const targetJoint = yield* computeRoot(target.expression, readsTarget || readsMargin);
  return yield* multiplyJoints(
    yield* mapJoint(targetJoint, (vector) => storeValue(vector, TARGET_INDEX, false)),
    yield* computeRoot(total, readsTotal || readsMargin),
    layout.addVectors,
    minProbability,
  );
}

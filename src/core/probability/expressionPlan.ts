/** The distribution of the value of an expression tree. */
import { listGroupIndices } from '../dice/expression';
import { sumKeptValues } from '../dice/selection';
import type { Expression, PoolGroup, SetExpression, SumTerm } from '../dice/types';
import { collectFaces } from './convolution';
import { FACE_COST, type DieModel } from './dieModel';
import { addRanges, applyRangeScaling, scaleRange } from './distribution';
import { modelGroup, type TermModel } from './groupModel';
import { computeDiceSetRange, createGroupSweep } from './groupSweep';
import { planConstant, planDiceSum, planScaling, planSum, type Plan } from './plan';
import type { Steps } from './slicedTask';
import type { SweepFace } from './sweep';
import { planSweep } from './sweepPlan';
import type { Distribution, TotalRange } from './types';
import { enforceLimit } from './workLimit';

/** Bounds the memory of one distribution at 16 MB. */
export const MAX_DISTRIBUTION_LENGTH = 2_000_000;

/** Bounds the possible totals of the members of one set, which are sorted in a single step. */
const MAX_MEMBER_FACE_COUNT = 50_000;

interface ExpressionPlan {
  plan: Plan;
  /** The lowest and highest possible values, including those in trimmed tails. */
  range: TotalRange;
}

type Groups = readonly PoolGroup[];

/** Lists the signed operands of nested sums. A label is an operand only if `isOpaque` says so. */
export function flattenSum(
  node: Expression,
  isOpaque?: (label: string) => boolean,
  sign: SumTerm['sign'] = 1,
): SumTerm[] {
  if (node.kind === 'label' && !isOpaque?.(node.label)) {
    return flattenSum(node.operand, isOpaque, sign);
  }
  if (node.kind !== 'sum') return [{ sign, operand: node }];
  return node.terms.flatMap((term) =>
    flattenSum(term.operand, isOpaque, term.sign === sign ? 1 : -1),
  );
}

/** Each member is one die, whose faces are its possible totals. */
function* planTotalSet(
  { members, selection }: SetExpression,
  groups: Groups,
): Steps<ExpressionPlan> {
  const faces: SweepFace[] = [];
  const ranges: TotalRange[] = [];
  for (const [sourceIndex, member] of members.entries()) {
    const distribution = yield* computeExpressionDistribution(member, groups);
    const memberFaces = yield* collectFaces(distribution, MAX_MEMBER_FACE_COUNT - faces.length);
    for (const { score, probability } of memberFaces) {
      faces.push({ score, probability, value: score, sourceIndex });
    }
    ranges.push(distribution.range);
    yield 2 * memberFaces.length * FACE_COST;
  }
  const sumBounds = (bound: keyof TotalRange) =>
    sumKeptValues(
      ranges.map((range) => range[bound]),
      selection,
    );
  const cases = [{ dieCounts: members.map(() => 1), probability: 1 }];
  return {
    plan: planSweep({ faces, cases, selection }),
    range: { min: sumBounds('min'), max: sumBounds('max') },
  };
}

function* planDiceSet(set: SetExpression, groups: Groups): Steps<ExpressionPlan> {
  const groupIndices = listGroupIndices(set);
  const memberGroups = groupIndices.map((groupIndex) => groups[groupIndex]);
  return {
    plan: planSweep(yield* createGroupSweep(groups, groupIndices, set.selection)),
    range: yield* computeDiceSetRange(memberGroups, set.selection),
  };
}

function* modelTerm({ sign, operand }: SumTerm, groups: Groups): Steps<TermModel> {
  if (operand.kind === 'group') {
    const group = groups[operand.groupIndex];
    return yield* modelGroup(sign === 1 ? group : { ...group, sign });
  }
  const { plan, range } = yield* planExpression(operand, groups);
  if (sign === 1) return { plan, range };
  return { plan: planScaling(plan, { operator: '*', factor: -1 }), range: scaleRange(range, -1) };
}

function* planTerms(terms: readonly SumTerm[], groups: Groups): Steps<ExpressionPlan> {
  const models: TermModel[] = [];
  let constant = 0;
  for (const term of terms) {
    if (term.operand.kind === 'constant') constant += term.sign * term.operand.value;
    else models.push(yield* modelTerm(term, groups));
  }

  // A convolution costs a multiple of the length so far, so the ones with many passes come first.
  let plan = constant === 0 ? null : planConstant(constant);
  for (const model of models) {
    if ('plan' in model) plan = plan ? planSum(plan, model.plan) : model.plan;
  }
  plan ??= planConstant(0);
  const getGrowthPerPass = ({ variance, kernel }: DieModel) => variance / kernel.passCount;
  const diceModels = models
    .filter((model) => 'die' in model)
    .sort((left, right) => getGrowthPerPass(left.die) - getGrowthPerPass(right.die));
  for (const { die, dieCount } of diceModels) plan = planDiceSum(plan, die, dieCount);

  const ranges = models.map((model) => model.range);
  return { plan, range: ranges.reduce(addRanges, { min: constant, max: constant }) };
}

function* planExpression(node: Expression, groups: Groups): Steps<ExpressionPlan> {
  switch (node.kind) {
    case 'totalSet':
      return yield* planTotalSet(node, groups);
    case 'diceSet':
      return yield* planDiceSet(node, groups);
    case 'scale': {
      const { plan, range } = yield* planExpression(node.operand, groups);
      yield* enforceLimit(plan.length, MAX_DISTRIBUTION_LENGTH);
      return { plan: planScaling(plan, node), range: applyRangeScaling(range, node) };
    }
    default:
      return yield* planTerms(flattenSum(node), groups);
  }
}

/** `groups` are those of `compilePool`. */
export function* computeExpressionDistribution(
  node: Expression,
  groups: Groups,
): Steps<Distribution & { range: TotalRange }> {
  const { plan, range } = yield* planExpression(node, groups);
  yield* enforceLimit(plan.cost);
  yield* enforceLimit(plan.length, MAX_DISTRIBUTION_LENGTH);
  const { minTotal, probabilities } = yield* plan.execute();
  return { minTotal, probabilities, range };
}

import { applyD20Mode, getDropCounts, hasSelectionRule, NO_RULES } from '../dice/rules';
import type { Pool, PoolGroup } from '../dice/types';
import { listFaces } from './convolution';
import {
  createDieModel,
  FACE_COST,
  listDrawFaces,
  scoreFaces,
  sumExplosionChain,
  type DieModel,
  type DrawFaces,
} from './dieModel';
import { addRanges, getStoredRange, scaleRange, trimTails } from './distribution';
import { planConstant, planDiceSum, planSum, type Plan } from './plan';
import { planSelection } from './selection';
import { computeExplodingRange, planExplodingSelection } from './separateExplosions';
import type { Steps } from './slicedTask';
import type { TotalRange } from './types';

/** A group is a sum of independent dice, or has a keep or drop rule and so a plan of its own. */
type GroupModel = { range: TotalRange; omitsCases?: boolean } & (
  { die: DieModel; dieCount: number } | { plan: Plan }
);

export interface PoolPlan {
  plan: Plan;
  /** The lowest and highest possible totals. */
  range: TotalRange;
  /** True when the plan omits cases of negligible probability. */
  omitsCases: boolean;
}

function* modelSeparateExplosions(group: PoolGroup, values: DrawFaces): Steps<GroupModel> {
  const { count, rules = NO_RULES } = group;
  const faces = {
    terminal: scoreFaces(values.terminal, group),
    exploding: scoreFaces(values.exploding, group),
  };
  const range = computeExplodingRange(faces, count, rules);
  if (hasSelectionRule(rules)) {
    return { range, omitsCases: true, plan: yield* planExplodingSelection(faces, count, rules) };
  }
  const chainFaces = listFaces(trimTails(yield* sumExplosionChain(faces)));
  yield chainFaces.length * FACE_COST;
  return { range, die: createDieModel(chainFaces), dieCount: count };
}

/** Models one die of a group whose number of dice is fixed, with the exact range of its score. */
function* modelDie(group: PoolGroup, values: DrawFaces): Steps<[DieModel, TotalRange]> {
  if (values.exploding.length === 0) {
    const die = createDieModel(scoreFaces(values.terminal, group));
    return [die, die.kernel];
  }
  const chain = yield* sumExplosionChain(values);
  // A success may need a value in the tail, and scoring merges the tail into a few faces.
  const isSummed = !group.rules?.success;
  const valueFaces = listFaces(isSummed ? trimTails(chain) : chain);
  yield valueFaces.length * FACE_COST;
  const faces = scoreFaces(valueFaces, group);
  yield valueFaces.length * FACE_COST;
  const die = createDieModel(faces);
  return [die, isSummed ? scaleRange(getStoredRange(chain), group.sign ?? 1) : die.kernel];
}

function* modelGroup(group: PoolGroup): Steps<GroupModel> {
  const { count, sides, rules = NO_RULES } = group;
  const values = listDrawFaces(group);
  yield 3 * sides * FACE_COST;
  if (rules.explode?.mode === 'separate' && values.exploding.length > 0) {
    return yield* modelSeparateExplosions(group, values);
  }
  const [die, scoreRange] = yield* modelDie(group, values);
  const { lowest, highest } = getDropCounts(count, rules);
  const kept = count - lowest - highest;
  const range = scaleRange(scoreRange, kept);
  if (kept === count) return { range, die, dieCount: count };
  return { range, plan: planSelection(die, { lowest, kept, highest }) };
}

/** Plans the sum of the groups of a valid pool, without its modifier. */
export function* planPool({ groups, d20Mode }: Pool): Steps<PoolPlan> {
  const models: GroupModel[] = [];
  for (const group of groups) models.push(yield* modelGroup(applyD20Mode(group, d20Mode)));

  // A convolution costs a multiple of the length so far, so the ones with many passes come first.
  let plan = planConstant(0);
  for (const model of models) if ('plan' in model) plan = planSum(plan, model.plan);
  const getGrowthPerPass = ({ variance, kernel }: DieModel) => variance / kernel.passCount;
  const diceModels = models
    .filter((model) => 'die' in model)
    .sort((left, right) => getGrowthPerPass(left.die) - getGrowthPerPass(right.die));
  for (const { die, dieCount } of diceModels) plan = planDiceSum(plan, die, dieCount);

  return {
    plan,
    range: models.map((model) => model.range).reduce(addRanges, { min: 0, max: 0 }),
    omitsCases: models.some((model) => model.omitsCases),
  };
}

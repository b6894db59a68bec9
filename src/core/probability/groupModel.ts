import { getDropCounts, getExplosionLimit, hasSelectionRule, NO_RULES } from '../dice/rules';
import type { PoolGroup } from '../dice/types';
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
import { getStoredRange, scaleRange, trimTails } from './distribution';
import type { Plan } from './plan';
import { planSelection } from './selection';
import { computeExplodingRange, planExplodingSelection } from './separateExplosions';
import type { Steps } from './slicedTask';
import type { TotalRange } from './types';

/** A term is a sum of independent dice, or has a plan of its own. `range` is exact. */
export type TermModel = { range: TotalRange } & (
  { die: DieModel; dieCount: number } | { plan: Plan }
);

function* modelSeparateExplosions(group: PoolGroup, values: DrawFaces): Steps<TermModel> {
  const { count, rules = NO_RULES } = group;
  const faces = {
    terminal: scoreFaces(values.terminal, group),
    exploding: scoreFaces(values.exploding, group),
  };
  const range = computeExplodingRange(faces, count, rules);
  if (hasSelectionRule(rules)) {
    return { range, plan: yield* planExplodingSelection(faces, count, rules) };
  }
  const chain = yield* sumExplosionChain(faces, getExplosionLimit(rules));
  const chainFaces = listFaces(count > 1 ? trimTails(chain) : chain);
  yield chainFaces.length * FACE_COST;
  return { range, die: createDieModel(chainFaces), dieCount: count };
}

/** Models one die of a group whose number of dice is fixed, with the exact range of its score. */
function* modelDie(group: PoolGroup, values: DrawFaces): Steps<[DieModel, TotalRange]> {
  if (values.exploding.length === 0) {
    const die = createDieModel(scoreFaces(values.terminal, group));
    return [die, die.kernel];
  }
  const chain = yield* sumExplosionChain(values, getExplosionLimit(group.rules ?? NO_RULES));
  // A success may need a value in the tail, and scoring merges the tail into a few faces.
  const isSummed = !group.rules?.success;
  const valueFaces = listFaces(isSummed && group.count > 1 ? trimTails(chain) : chain);
  yield valueFaces.length * FACE_COST;
  const faces = scoreFaces(valueFaces, group);
  yield valueFaces.length * FACE_COST;
  const die = createDieModel(faces);
  return [die, isSummed ? scaleRange(getStoredRange(chain), group.sign ?? 1) : die.kernel];
}

export function* modelGroup(group: PoolGroup): Steps<TermModel> {
  const { count, sides, rules = NO_RULES } = group;
  const values = listDrawFaces(group);
  yield 3 * sides * FACE_COST;
  if (rules.explode?.mode !== 'compound' && values.exploding.length > 0) {
    return yield* modelSeparateExplosions(group, values);
  }
  const [die, scoreRange] = yield* modelDie(group, values);
  const { lowest, highest } = getDropCounts(count, rules);
  const kept = count - lowest - highest;
  const range = scaleRange(scoreRange, kept);
  if (kept === count) return { range, die, dieCount: count };
  return { range, plan: planSelection(die, { lowest, kept, highest }) };
}

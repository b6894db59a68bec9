/**
 * Keep and drop rules over dice that explode into separate dice.
 *
 * Every exploding face outranks every terminal face. Given how many dice show each kind, the dice
 * are independent and the selection splits into one selection per kind. A starting die ends on one
 * terminal face, unless it is capped: all of its draws show exploding faces.
 */
import { MAX_EXPLOSION_COUNT } from '../dice/limits';
import { getDropCounts } from '../dice/rules';
import type { GroupRules } from '../dice/types';
import { clampNumber } from '../numbers';
import { computeBinomialProbability } from './binomial';
import { CALL_COST, createKernel, listFaces } from './convolution';
import { createDieModel, sumProbabilities, type DrawFaces } from './dieModel';
import { addRanges, mergeRanges, scaleRange } from './distribution';
import {
  planConstant,
  planDiceSum,
  planMixture,
  planSum,
  type Plan,
  type WeightedPlan,
} from './plan';
import { planSelection, type Selection } from './selection';
import type { Steps } from './slicedTask';
import type { TotalRange } from './types';

const MAX_CHAIN_LENGTH = MAX_EXPLOSION_COUNT + 1;

/** A less probable combination of die counts is omitted. */
const MIN_CASE_PROBABILITY = 1e-17;

function splitSelection(
  terminalCount: number,
  explodingCount: number,
  rules: GroupRules,
): Record<keyof DrawFaces, Selection> {
  const drops = getDropCounts(terminalCount + explodingCount, rules);
  const selectDice = (dieCount: number, lowerCount: number, higherCount: number): Selection => {
    const lowest = clampNumber(drops.lowest - lowerCount, 0, dieCount);
    const highest = clampNumber(drops.highest - higherCount, 0, dieCount);
    return { lowest, kept: dieCount - lowest - highest, highest };
  };
  return {
    terminal: selectDice(terminalCount, 0, explodingCount),
    exploding: selectDice(explodingCount, terminalCount, 0),
  };
}

/** Returns the lowest and highest possible subtotal, with or without a keep or drop rule. */
export function computeExplodingRange(
  faces: DrawFaces,
  dieCount: number,
  rules: GroupRules,
): TotalRange {
  const terminalScores = createKernel(faces.terminal);
  const explodingScores = createKernel(faces.exploding);
  const ranges: TotalRange[] = [];
  for (let terminalCount = 0; terminalCount <= dieCount; terminalCount++) {
    const minCount = (dieCount - terminalCount) * MAX_CHAIN_LENGTH;
    const maxCount = minCount + terminalCount * MAX_EXPLOSION_COUNT;
    // Each bound is monotonic in the number of exploding dice on either side of `dropHighest`.
    const breakpoint = clampNumber(rules.dropHighest ?? 0, minCount, maxCount);
    for (const explodingCount of [minCount, breakpoint, maxCount]) {
      const { terminal, exploding } = splitSelection(terminalCount, explodingCount, rules);
      const terminalRange = scaleRange(terminalScores, terminal.kept);
      ranges.push(addRanges(terminalRange, scaleRange(explodingScores, exploding.kept)));
    }
  }
  return ranges.reduce(mergeRanges);
}

export function* planExplodingSelection(
  faces: DrawFaces,
  dieCount: number,
  rules: GroupRules,
): Steps<Plan> {
  const terminalDie = createDieModel(faces.terminal);
  const explodingDie = createDieModel(faces.exploding);
  const explosionProbability = sumProbabilities(faces.exploding);
  const capMass = explosionProbability ** MAX_CHAIN_LENGTH;
  // Its score is the number of explosions of a starting die that is not capped.
  const counterDie = createDieModel(
    Array.from({ length: MAX_CHAIN_LENGTH }, (_, score) => ({
      score,
      probability: explosionProbability ** score,
    })),
  );

  // Cases with the same terminal selection share one convolution.
  const branches = new Map<string, { terminal: Selection; cases: WeightedPlan[] }>();
  for (let cappedCount = 0; cappedCount <= dieCount; cappedCount++) {
    const capWeight = computeBinomialProbability(dieCount, cappedCount, capMass, 1 - capMass);
    if (capWeight < MIN_CASE_PROBABILITY) break;
    const terminalCount = dieCount - cappedCount;
    const counts = yield* planDiceSum(planConstant(0), counterDie, terminalCount).execute();
    for (const { score: explosionCount, probability } of listFaces(counts)) {
      const weight = capWeight * probability;
      if (weight < MIN_CASE_PROBABILITY) continue;
      const explodingCount = cappedCount * MAX_CHAIN_LENGTH + explosionCount;
      const { terminal, exploding } = splitSelection(terminalCount, explodingCount, rules);
      const key = `${terminal.lowest},${terminal.kept},${terminal.highest}`;
      const branch = branches.get(key) ?? { terminal, cases: [] };
      branch.cases.push({ weight, plan: planSelection(explodingDie, exploding) });
      branches.set(key, branch);
      yield CALL_COST + exploding.kept;
    }
  }
  return planMixture(
    Array.from(branches.values(), ({ terminal, cases }) => ({
      weight: 1,
      plan: planSum(planSelection(terminalDie, terminal), planMixture(cases)),
    })),
  );
}

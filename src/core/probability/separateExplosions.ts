/**
 * Keep and drop rules over dice that explode into separate dice.
 *
 * Every exploding face outranks every terminal face. Given how many dice show each kind, the dice
 * are independent and the selection splits into one selection per kind. A starting die ends on one
 * terminal face, unless it is capped: all of its draws show exploding faces.
 */
import { getDropCounts, getExplosionLimit } from '../dice/rules';
import type { GroupRules } from '../dice/types';
import { clampNumber } from '../numbers';
import { getBinomialCoefficient } from './binomial';
import { CALL_COST, createKernel } from './convolution';
import { createDieModel, sumProbabilities, type DrawFaces } from './dieModel';
import { addRanges, mergeRanges, scaleRange, trimTails } from './distribution';
import { planMixture, planSum, type Plan, type WeightedPlan } from './plan';
import { planSelection, type Partition } from './selection';
import type { Steps } from './slicedTask';
import type { TotalRange } from './types';

/** A less probable combination of die counts is omitted. */
export const MIN_CASE_PROBABILITY = 1e-17;

function splitSelection(
  terminalCount: number,
  explodingCount: number,
  rules: GroupRules,
): Record<keyof DrawFaces, Partition> {
  const drops = getDropCounts(terminalCount + explodingCount, rules);
  const selectDice = (dieCount: number, lowerCount: number, higherCount: number): Partition => {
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
  const explosionLimit = getExplosionLimit(rules);
  const ranges: TotalRange[] = [];
  for (let terminalCount = 0; terminalCount <= dieCount; terminalCount++) {
    const minCount = (dieCount - terminalCount) * (explosionLimit + 1);
    const maxCount = minCount + terminalCount * explosionLimit;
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

/** Counts the ways to distribute explosions over uncapped dice, by inclusion-exclusion. */
function countArrangements(
  explosionCount: number,
  dieCount: number,
  explosionLimit: number,
): number {
  // The alternating sum would cancel catastrophically for a limit of 1.
  if (dieCount === 0 || explosionLimit === 1)
    return getBinomialCoefficient(dieCount, explosionCount);
  let arrangementCount = 0;
  for (let excessCount = 0; excessCount * (explosionLimit + 1) <= explosionCount; excessCount++) {
    const freeCount = explosionCount - excessCount * (explosionLimit + 1);
    arrangementCount +=
      (-1) ** excessCount *
      getBinomialCoefficient(dieCount, excessCount) *
      getBinomialCoefficient(freeCount + dieCount - 1, freeCount);
  }
  return arrangementCount;
}

/** Generates the joint distribution of the numbers of terminal and exploding dice. */
export function* generateDieCounts(faces: DrawFaces, dieCount: number, rules: GroupRules) {
  const explosionProbability = sumProbabilities(faces.exploding);
  const explosionLimit = getExplosionLimit(rules);
  for (let cappedCount = 0; cappedCount <= dieCount; cappedCount++) {
    const terminalCount = dieCount - cappedCount;
    const cappedDrawCount = cappedCount * (explosionLimit + 1);
    const capWeight =
      getBinomialCoefficient(dieCount, cappedCount) * explosionProbability ** cappedDrawCount;
    if (capWeight < MIN_CASE_PROBABILITY) return;
    for (let extraCount = 0; extraCount <= terminalCount * explosionLimit; extraCount++) {
      const probability =
        capWeight *
        countArrangements(extraCount, terminalCount, explosionLimit) *
        explosionProbability ** extraCount *
        (1 - explosionProbability) ** terminalCount;
      if (probability >= MIN_CASE_PROBABILITY) {
        yield { terminalCount, explodingCount: cappedDrawCount + extraCount, probability };
      } else if (extraCount > terminalCount) {
        // This is past the mode, because `explosionProbability` is at most 1/2.
        break;
      }
    }
  }
}

export function* planExplodingSelection(
  faces: DrawFaces,
  dieCount: number,
  rules: GroupRules,
): Steps<Plan> {
  const terminalDie = createDieModel(faces.terminal);
  const explodingDie = createDieModel(faces.exploding);
  const dieCounts = generateDieCounts(faces, dieCount, rules);

  // Cases with the same terminal selection share one convolution.
  const branches = new Map<string, { terminal: Partition; cases: WeightedPlan[] }>();
  for (const { terminalCount, explodingCount, probability } of dieCounts) {
    const { terminal, exploding } = splitSelection(terminalCount, explodingCount, rules);
    const key = `${terminal.lowest},${terminal.kept},${terminal.highest}`;
    const branch = branches.get(key) ?? { terminal, cases: [] };
    branch.cases.push({ weight: probability, plan: planSelection(explodingDie, exploding) });
    branches.set(key, branch);
    yield CALL_COST + exploding.kept;
  }
  const mixture = planMixture(
    Array.from(branches.values(), ({ terminal, cases }) => ({
      weight: 1,
      plan: planSum(planSelection(terminalDie, terminal), planMixture(cases)),
    })),
  );
  return {
    ...mixture,
    *execute() {
      // The omitted cases leave zeros in the far tail, which would read as impossible totals.
      return trimTails(yield* mixture.execute(), 100 * MIN_CASE_PROBABILITY);
    },
  };
}

import { compilePool } from '../../dice/expression';
import type { Pool } from '../../dice/types';
import { clampNumber } from '../../numbers';
import { getMarginSign } from '../../outcomes/evaluateOutcome';
import {
  appendDefaultRules,
  hasGradedRule,
  isSuccessGrade,
  matchRules,
} from '../../outcomes/matchRules';
import { requiresTarget } from '../../outcomes/ruleMetrics';
import type { LabelledRule, OutcomeRule } from '../../outcomes/types';
import {
  computeTotalDistribution,
  summarizeDistribution,
  type ComputationOptions,
} from '../computeDistribution';
import { allocateDistribution, countTotals, mergeRanges } from '../distribution';
import { MAX_DISTRIBUTION_LENGTH } from '../expressionPlan';
import type { Steps } from '../slicedTask';
import type { PoolDistribution } from '../types';
import { enforceLimit, TaskCache } from '../workLimit';
import { STATE_COST, visitStates } from './joint';
import { computePoolJoint } from './poolJoint';
import { VALUE_INDEX, VectorLayout } from './VectorLayout';

/** The cost of testing one rule, in operations. */
const RULE_COST = 10;

export interface OutcomeOdds {
  /** One per labelled rule: the probability that it gives the outcome, or adds its note. */
  ruleProbabilities: number[];
  /** Of the total after the `add` rules. */
  distribution: PoolDistribution;
  successProbability: number;
  ungradedProbability: number;
  /** True when a graded rule needs a target and the pool has none. */
  lacksTarget: boolean;
  /** The probability of each text of each applicable rule, implicit pass or fail included. */
  labelOdds: { rule: LabelledRule; probabilities: ReadonlyMap<string, number> }[];
  /** With `listsUngradedTotals`: the probability of each total together with no grade. */
  ungradedTotals: ReadonlyMap<number, number>;
}

export interface OutcomeOddsOptions extends ComputationOptions {
  listsUngradedTotals?: boolean;
}

const cache = new TaskCache<OutcomeOdds>();

function addProbability<Key>(sums: Map<Key, number>, key: Key, probability: number): void {
  sums.set(key, (sums.get(key) ?? 0) + probability);
}

/** Sums the probabilities of states by key. */
class Tally<Key> {
  private readonly sums = new Map<Key, number>();
  private readonly stateCounts = new Map<Key, number>();

  constructor(private readonly totalStateCount: number) {}

  addState(key: Key, probability: number): void {
    addProbability(this.sums, key, probability);
    this.stateCounts.set(key, (this.stateCounts.get(key) ?? 0) + 1);
  }

  /** Returns exactly 0 for a key of no state and exactly 1 for a key of every state. */
  getProbability(key: Key): number {
    const sum = this.sums.get(key);
    if (sum === undefined) return 0;
    if (this.stateCounts.get(key) === this.totalStateCount) return 1;
    return clampNumber(sum, Number.MIN_VALUE, 1 - Number.EPSILON);
  }
}

function* summarizeTotals(totals: ReadonlyMap<number, number>): Steps<PoolDistribution> {
  const range = Array.from(totals.keys(), (total) => ({ min: total, max: total })).reduce(
    mergeRanges,
  );
  yield* enforceLimit(countTotals(range), MAX_DISTRIBUTION_LENGTH);
  const distribution = allocateDistribution(range);
  totals.forEach((probability, total) => {
    distribution.probabilities[total - range.min] = probability;
  });
  return yield* summarizeDistribution(distribution, range);
}

function* computeOdds(
  pool: Pool,
  explicitRules: readonly OutcomeRule[],
  listsUngradedTotals: boolean,
): Steps<OutcomeOdds> {
  const rules = pool.target ? appendDefaultRules(explicitRules) : explicitRules;
  const hasAddition = rules.some((rule) => rule.kind === 'add');
  const plainDistribution = hasAddition ? null : yield* computeTotalDistribution(pool);
  const layout = new VectorLayout(pool, rules);
  const joint = yield* computePoolJoint(pool, layout, hasAddition || listsUngradedTotals);

  const marginSign = getMarginSign(pool);
  const events = new Tally<number | 'succeeded' | 'ungraded'>(joint.size);
  const totals = new Map<number, number>();
  const ungradedTotals = new Map<number, number>();
  const labelProbabilities = rules.map(() => new Map<string, number>());
  const stateCost = STATE_COST + rules.length * RULE_COST;
  yield* visitStates(joint.values(), stateCost, ({ vector, probability }) => {
    const match = matchRules(rules, (metric) => layout.readMetric(metric, vector), marginSign);
    const total = vector[VALUE_INDEX] + match.addition;
    for (const { ruleIndex, label } of match.lines) {
      events.addState(ruleIndex, probability);
      addProbability(labelProbabilities[ruleIndex], label, probability);
    }
    if (isSuccessGrade(match.grade)) events.addState('succeeded', probability);
    if (!match.grade) events.addState('ungraded', probability);
    if (!match.grade && listsUngradedTotals) addProbability(ungradedTotals, total, probability);
    if (hasAddition) addProbability(totals, total, probability);
  });

  const inapplicableRules = pool.target ? [] : rules.filter(requiresTarget);
  return {
    ruleProbabilities: explicitRules.flatMap((rule, ruleIndex) =>
      rule.kind === 'add' ? [] : [events.getProbability(ruleIndex)],
    ),
    distribution: plainDistribution ?? (yield* summarizeTotals(totals)),
    successProbability: events.getProbability('succeeded'),
    ungradedProbability: events.getProbability('ungraded'),
    lacksTarget: hasGradedRule(inapplicableRules),
    labelOdds: rules.flatMap((rule, ruleIndex) =>
      rule.kind === 'add' || inapplicableRules.includes(rule)
        ? []
        : [{ rule, probabilities: labelProbabilities[ruleIndex] }],
    ),
    ungradedTotals,
  };
}

function acquireTask(pool: Pool, rules: readonly OutcomeRule[], listsUngradedTotals = false) {
  const key = JSON.stringify([compilePool(pool), rules, listsUngradedTotals]);
  return cache.acquireTask(key, computeOdds(pool, rules, listsUngradedTotals));
}

/**
 * Computes the exact odds of each outcome of one repetition of a valid pool, yielding to the event
 * loop between slices. Resolves to null past the work limit. The result is shared with the cache.
 */
export function computeOutcomeOdds(
  pool: Pool,
  rules: readonly OutcomeRule[],
  { signal, listsUngradedTotals }: OutcomeOddsOptions = {},
): Promise<OutcomeOdds | null> {
  return acquireTask(pool, rules, listsUngradedTotals).runToCompletion(signal);
}

/** The synchronous form of `computeOutcomeOdds`, with the results of `tryComputeDistribution`. */
export function tryComputeOutcomeOdds(
  pool: Pool,
  rules: readonly OutcomeRule[],
  maxOperationCount: number,
  { listsUngradedTotals }: OutcomeOddsOptions = {},
): OutcomeOdds | null | undefined {
  return acquireTask(pool, rules, listsUngradedTotals).runWithinBudget(maxOperationCount);
}

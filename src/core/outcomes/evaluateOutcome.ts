import { computeMargin } from '../dice/expression';
import { isSameLabel, listGroupInfo, type GroupInfo } from '../dice/groupInfo';
import type { Pool, RollResult } from '../dice/types';
import { appendDefaultRules, compareNumbers, matchRules } from './matchRules';
import type { DiceMetric, Metric, OutcomeRule, RollOutcome } from './types';

/** True when `metric` reads the dice of the group that `groupInfo` describes. */
export function readsGroup({ label }: DiceMetric, groupInfo: GroupInfo): boolean {
  return label === undefined ? !groupInfo.isTarget : isSameLabel(label, groupInfo.label);
}

/** Returns the change of the margin when the total of `pool` grows by 1. */
export function getMarginSign({ target }: Pool): number {
  return target ? computeMargin(1, 0, target.comparison) : 0;
}

function readDiceMetric(result: RollResult, metric: DiceMetric): number | null {
  const groupInfos = listGroupInfo(result.pool);
  const values = result.groups
    .filter((_, groupIndex) => readsGroup(metric, groupInfos[groupIndex]))
    .flatMap(({ dice }) => dice.filter((die) => die.status !== 'rerolled'))
    .map((die) => die.value);
  switch (metric.name) {
    case 'dice':
      return values.length;
    case 'count':
      return values.filter((value) => compareNumbers(value, metric.operator, metric.value)).length;
    case 'highest':
      return values.length > 0 ? Math.max(...values) : null;
    case 'lowest':
      return values.length > 0 ? Math.min(...values) : null;
    case 'matches': {
      const counts = new Map<number, number>();
      for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
      return Math.max(0, ...counts.values());
    }
  }
}

function readMetric(result: RollResult, metric: Metric): number | null {
  switch (metric.name) {
    case 'total': {
      const { label } = metric;
      if (label === undefined) return result.total;
      return result.subtotals.find((subtotal) => isSameLabel(subtotal.label, label))?.total ?? 0;
    }
    case 'target':
      return result.targetTotal ?? null;
    case 'margin':
      return result.margin ?? null;
    case 'natural': {
      const dice = result.groups.at(0)?.dice ?? [];
      return dice.reduce((sum, die) => (die.status === 'counted' ? sum + die.value : sum), 0);
    }
    default:
      return readDiceMetric(result, metric);
  }
}

/** Judges one repetition. A roll with a target and no graded rule is pass or fail. */
export function evaluateOutcome(result: RollResult, rules: readonly OutcomeRule[]): RollOutcome {
  const allRules = appendDefaultRules(rules);
  const { addition, grade, lines } = matchRules(
    allRules,
    (metric) => readMetric(result, metric),
    getMarginSign(result.pool),
  );
  const outcome: RollOutcome = { total: result.total + addition, grade, label: null, notes: [] };
  for (const { ruleIndex, label } of lines) {
    if (allRules[ruleIndex].kind === 'note') outcome.notes.push(label);
    else outcome.label = label;
  }
  return outcome;
}

/** Returns the margin after the `add` rules, or undefined without a target. */
export function getOutcomeMargin(result: RollResult, outcome: RollOutcome): number | undefined {
  if (result.margin === undefined) return undefined;
  return result.margin + getMarginSign(result.pool) * (outcome.total - result.total);
}

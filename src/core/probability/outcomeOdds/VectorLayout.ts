import { applyScaling, computeMargin } from '../../dice/expression';
import { isSameLabel, listGroupInfo, listLabels } from '../../dice/groupInfo';
import type { Pool, Scaling } from '../../dice/types';
import { readsGroup } from '../../outcomes/evaluateOutcome';
import { listRuleMetrics } from '../../outcomes/ruleMetrics';
import type { DiceMetric, Metric, OutcomeRule } from '../../outcomes/types';
import type { GroupFace } from '../groupSweep';
import { createDiceStatistic, type DiceStatistic } from './diceStatistics';
import type { Vector } from './joint';

export const VALUE_INDEX = 0;
export const TARGET_INDEX = 1;
const NATURAL_INDEX = 2;
const FIRST_LABEL_INDEX = 3;

interface TrackedStatistic extends DiceStatistic {
  metric: DiceMetric;
  /** By group index. */
  isGroupRead: readonly boolean[];
}

function isDiceMetric(metric: Metric): metric is DiceMetric {
  return !['total', 'target', 'margin', 'natural'].includes(metric.name);
}

const getMetricKey = (metric: Metric) => JSON.stringify(metric).toLowerCase();

/** Returns the lowest count from which every higher count of `metric` gives the same outcome. */
function findSaturationLimit(metric: Metric, rules: readonly OutcomeRule[]): number {
  const key = getMetricKey(metric);
  const bounds = rules
    .flatMap((rule) => (rule.kind === 'add' ? [] : rule.comparisons))
    .flatMap(({ left, operator, right }) =>
      left.kind === 'metric' && right.kind === 'constant' && getMetricKey(left.metric) === key
        ? [operator === '>=' || operator === '<' ? right.value : right.value + 1]
        : [],
    );
  const uses = rules.flatMap(listRuleMetrics).filter((use) => getMetricKey(use) === key);
  return bounds.length === uses.length ? Math.max(1, ...bounds) : Infinity;
}

/**
 * Assigns a vector component to each quantity that the rules read. In order: the value of the
 * expression at hand, the target, the natural roll, the label subtotals and the dice statistics.
 * A quantity that no rule reads stays 0, so it does not multiply the states.
 */
export class VectorLayout {
  /** The vector of no dice. */
  readonly identity: Vector;
  /** The components below this index are sums, to which a dropped member adds nothing. */
  readonly firstStatisticIndex: number;
  private readonly metrics: readonly Metric[];
  private readonly labels: readonly string[];
  private readonly statistics: readonly TrackedStatistic[];
  private readonly readsNatural: boolean;
  private readonly readers: ReadonlyMap<Metric, (vector: Vector) => number | null>;

  constructor(
    private readonly pool: Pool,
    rules: readonly OutcomeRule[],
  ) {
    const metrics = rules.flatMap(listRuleMetrics);
    const groupInfos = listGroupInfo(pool);
    const diceMetrics = new Map(
      metrics.filter(isDiceMetric).map((use) => [getMetricKey(use), use]),
    );
    this.metrics = metrics;
    this.readsNatural = this.readsMetric('natural');
    this.labels = listLabels(pool).filter((label) =>
      metrics.some((metric) => metric.name === 'total' && isSameLabel(metric.label ?? null, label)),
    );
    this.statistics = Array.from(diceMetrics.values(), (metric) => {
      const isGroupRead = groupInfos.map((groupInfo) => readsGroup(metric, groupInfo));
      const groups = pool.groups.filter((_, groupIndex) => isGroupRead[groupIndex]);
      const limit = findSaturationLimit(metric, rules);
      return { ...createDiceStatistic(metric, groups, limit), metric, isGroupRead };
    });
    this.firstStatisticIndex = FIRST_LABEL_INDEX + this.labels.length;
    this.identity = new Array<number>(this.firstStatisticIndex)
      .fill(0)
      .concat(this.statistics.map((statistic) => statistic.identity));
    this.readers = new Map(metrics.map((metric) => [metric, this.createReader(metric)]));
  }

  /** True when a rule reads the metric `name` without a label. */
  readsMetric(name: Metric['name']): boolean {
    return this.metrics.some((metric) => metric.name === name && metric.label === undefined);
  }

  /** True when a rule reads more of the group than its contribution to the value. */
  readsDice(groupIndex: number): boolean {
    if (this.readsNatural && groupIndex === 0) return true;
    return this.hasStatistic(groupIndex);
  }

  /** True when a statistic, or the statistic `name`, reads the group. */
  hasStatistic(groupIndex: number, name?: DiceMetric['name']): boolean {
    return this.statistics.some(
      ({ metric, isGroupRead }) => isGroupRead[groupIndex] && metric.name === (name ?? metric.name),
    );
  }

  /** Returns the component of the subtotal of `label`, or undefined when no rule reads it. */
  findLabelIndex(label: string): number | undefined {
    const index = this.labels.findIndex((candidate) => isSameLabel(candidate, label));
    return index < 0 ? undefined : FIRST_LABEL_INDEX + index;
  }

  /** Returns the vector of `hitCount` dice that show `face`, of which `keptCount` are kept. */
  measureHits(
    { score, value, groupIndex }: Pick<GroupFace, 'score' | 'value' | 'groupIndex'>,
    hitCount: number,
    keptCount: number,
  ): Vector {
    const vector = this.identity.slice();
    vector[VALUE_INDEX] = keptCount * score;
    if (this.readsNatural && groupIndex === 0) vector[NATURAL_INDEX] = keptCount * value;
    this.statistics.forEach((statistic, index) => {
      if (!statistic.isGroupRead[groupIndex]) return;
      vector[this.firstStatisticIndex + index] = statistic.measureDice(value, hitCount);
    });
    return vector;
  }

  /** Returns the vector of the sum of two terms. */
  readonly addVectors = (left: Vector, right: Vector): number[] => {
    const { firstStatisticIndex, statistics } = this;
    const sum = right.slice();
    for (let index = 0; index < firstStatisticIndex; index++) sum[index] += left[index];
    for (let index = firstStatisticIndex; index < sum.length; index++) {
      sum[index] = statistics[index - firstStatisticIndex].mergeStates(left[index], right[index]);
    }
    return sum;
  };

  /** Scales the value and each label subtotal. */
  scaleVector(vector: Vector, scaling: Scaling): Vector {
    return vector.map((component, index) =>
      index !== NATURAL_INDEX && index < this.firstStatisticIndex
        ? applyScaling(component, scaling) || 0
        : component,
    );
  }

  /** `metric` is an object of the rules, and `vector` describes a whole roll. */
  readMetric(metric: Metric, vector: Vector): number | null {
    return this.readers.get(metric)?.(vector) ?? null;
  }

  private createReader(metric: Metric): (vector: Vector) => number | null {
    const { target } = this.pool;
    switch (metric.name) {
      case 'natural':
        return (vector) => vector[NATURAL_INDEX];
      case 'target':
        return (vector) => (target ? vector[TARGET_INDEX] : null);
      case 'margin':
        return (vector) =>
          target
            ? computeMargin(vector[VALUE_INDEX], vector[TARGET_INDEX], target.comparison)
            : null;
      case 'total': {
        const index = metric.label === undefined ? VALUE_INDEX : this.findLabelIndex(metric.label);
        return (vector) => (index === undefined ? 0 : vector[index]);
      }
      default: {
        const key = getMetricKey(metric);
        const index = this.statistics.findIndex((item) => getMetricKey(item.metric) === key);
        const { readMetric } = this.statistics[index];
        return (vector) => readMetric(vector[this.firstStatisticIndex + index]);
      }
    }
  }
}

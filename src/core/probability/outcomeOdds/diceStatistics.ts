/** Each metric of die values as a statistic that merges over disjoint sets of dice. */
import { getMaxDieValue } from '../../dice/ruleValidation';
import { NO_RULES } from '../../dice/rules';
import type { PoolGroup } from '../../dice/types';
import { compareNumbers } from '../../outcomes/matchRules';
import type { DiceMetric } from '../../outcomes/types';

export interface DiceStatistic {
  /** The state of no dice. */
  identity: number;
  /** Returns the state of `dieCount` dice, at least one, that all show `value`. */
  measureDice: (value: number, dieCount: number) => number;
  mergeStates: (left: number, right: number) => number;
  readMetric: (state: number) => number | null;
}

const readFiniteState = (state: number) => (Number.isFinite(state) ? state : null);

interface MatchState {
  largestCount: number;
  /** Ascending. The dice that a die of another group can still match. */
  values: readonly number[];
}

/** Matches can span groups, so a state is the index of an interned `MatchState`. */
function createCrossGroupMatches(groups: readonly PoolGroup[], limit: number): DiceStatistic {
  const [, maxSharedValue] = groups
    .map(({ sides, rules = NO_RULES }) => getMaxDieValue(sides, rules))
    .sort((left, right) => right - left);
  const states: MatchState[] = [];
  const stateIndices = new Map<string, number>();
  const internState = (minCount: number, allValues: readonly number[]) => {
    let largestCount = minCount;
    for (let index = largestCount; index < allValues.length; index++) {
      if (allValues[index] === allValues[index - largestCount]) largestCount++;
    }
    largestCount = Math.min(largestCount, limit);
    const values = allValues.filter((value) => largestCount < limit && value <= maxSharedValue);
    const key = `${largestCount} ${values.join()}`;
    const stateIndex = stateIndices.get(key) ?? states.push({ largestCount, values }) - 1;
    stateIndices.set(key, stateIndex);
    return stateIndex;
  };
  return {
    identity: internState(0, []),
    measureDice: (value, dieCount) =>
      internState(dieCount, new Array<number>(dieCount).fill(value)),
    mergeStates: (left, right) =>
      internState(
        Math.max(states[left].largestCount, states[right].largestCount),
        states[left].values.concat(states[right].values).sort((first, second) => first - second),
      ),
    readMetric: (state) => states[state].largestCount,
  };
}

/**
 * @param groups The groups that `metric` reads.
 * @param limit A number of dice above it reads as `limit`, which keeps the number of states low.
 */
export function createDiceStatistic(
  metric: DiceMetric,
  groups: readonly PoolGroup[],
  limit: number,
): DiceStatistic {
  switch (metric.name) {
    case 'highest':
    case 'lowest': {
      const mergeStates = metric.name === 'highest' ? Math.max : Math.min;
      const measureDice = (value: number) => value;
      return { identity: mergeStates(), measureDice, mergeStates, readMetric: readFiniteState };
    }
    case 'matches':
      if (groups.length > 1) return createCrossGroupMatches(groups, limit);
      return {
        identity: 0,
        measureDice: (_, dieCount) => Math.min(dieCount, limit),
        mergeStates: Math.max,
        readMetric: readFiniteState,
      };
    default:
      return {
        identity: 0,
        measureDice: (value, dieCount) =>
          metric.name !== 'count' || compareNumbers(value, metric.operator, metric.value)
            ? Math.min(dieCount, limit)
            : 0,
        mergeStates: (left, right) => (left + right < limit ? left + right : limit),
        readMetric: readFiniteState,
      };
  }
}

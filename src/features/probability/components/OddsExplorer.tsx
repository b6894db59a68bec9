import { useState } from 'react';
import { View } from 'react-native';

import { AppText, IntegerStepper, useAnnouncement } from '@/components';
import { BarChart, splitIntoBins } from '@/components/chart';
import { clampNumber, countsSuccesses, getPoolTarget, hasD20, type RollRequest } from '@/core';
import {
  findQuantile,
  formatProbability,
  getProbability,
  type PoolDistribution,
} from '@/core/probability';

import { formatComparison, getComparisonBounds, type Comparison } from '../logic/comparisons';
import { listChartTotals } from '../logic/listChartTotals';
import { ComparisonPicker } from './ComparisonPicker';
import { D20ModeComparison } from './D20ModeComparison';

/** Slightly above one half, so that an even split selects the upper median: 11 on a D20. */
const INITIAL_TARGET_QUANTILE = 0.5 + 1e-9;

const MAX_BAR_COUNT = 60;

interface OddsExplorerProps {
  request: RollRequest;
  distribution: PoolDistribution;
  /** The result of rolling `request`, or null before a roll. */
  total: number | null;
  /** False below the chance to succeed, which then has the large type and the D20 modes. */
  isPrimary: boolean;
}

/** The chart of the totals, with the probability of any comparison with one of them. */
export function OddsExplorer({ request, distribution, total, isPrimary }: OddsExplorerProps) {
  const { pool } = request;
  const { range, totalStep } = distribution;
  const [target, setTarget] = useState(() => {
    const value =
      getPoolTarget(pool)?.value ?? total ?? findQuantile(distribution, INITIAL_TARGET_QUANTILE);
    return clampNumber(value, range.min, range.max);
  });
  const [comparison, setComparison] = useState((): Comparison => {
    // A certain event says nothing about the roll.
    if (pool.target?.comparison === '<=') return target < range.max ? 'atMost' : 'exactly';
    return target > range.min ? 'atLeast' : 'exactly';
  });
  const totals = listChartTotals(distribution, total);
  const bounds = getComparisonBounds(comparison, target);
  const percentText = formatProbability(getProbability(distribution, bounds));
  const comparisonText = formatComparison(comparison, target, countsSuccesses(pool));
  useAnnouncement(`${percentText} to roll ${comparisonText}`);

  const bars = splitIntoBins(totals, MAX_BAR_COUNT).map((bin) => ({
    ...bin,
    magnitude: getProbability(distribution, bin) / bin.valueCount,
    isHighlighted: bin.max >= (bounds.min ?? -Infinity) && bin.min <= (bounds.max ?? Infinity),
  }));

  return (
    <>
      <View accessible role="status">
        <AppText variant={isPrimary ? 'totalCompact' : 'heading'} color="accent">
          {percentText}
        </AppText>
        <AppText variant="button">to roll {comparisonText}</AppText>
      </View>
      <BarChart
        label={`Chart of the chances from ${totals[0]} to ${totals[totals.length - 1]}${total === null ? '' : `. You rolled ${total}`}`}
        values={totals}
        bars={bars}
        marker={total === null ? undefined : { value: total, label: `You rolled ${total}` }}
        onSelectValue={setTarget}
      />
      <IntegerStepper
        label="Total"
        value={target}
        {...range}
        step={totalStep}
        onChange={setTarget}
      />
      <ComparisonPicker
        distribution={distribution}
        target={target}
        value={comparison}
        onChange={setComparison}
      />
      {isPrimary && hasD20(pool) && (
        <D20ModeComparison
          label={`To roll ${comparisonText}`}
          request={request}
          getProbability={(odds) => getProbability(odds.distribution, bounds)}
        />
      )}
    </>
  );
}

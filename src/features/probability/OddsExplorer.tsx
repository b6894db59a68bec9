import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IntegerStepper, useAnnouncement } from '@/components';
import {
  countsSuccesses,
  countTotals,
  findQuantile,
  getProbability,
  supportsD20Mode,
  type OutcomeRange,
  type Pool,
  type PoolDistribution,
} from '@/core';
import { useTheme } from '@/theme';

import { BarChart } from './BarChart';
import { computeChartDomain, splitIntoBins } from './chartLayout';
import { ComparisonPicker } from './ComparisonPicker';
import { formatComparison, getComparisonBounds, type Comparison } from './comparisons';
import { D20ModeComparison } from './D20ModeComparison';
import { Figure, FigureRow } from './Figures';
import { formatDecimal, formatProbability } from './formatOdds';
import { OutcomeOdds } from './OutcomeOdds';

/** Slightly above one half, so that an even split selects the upper median: 11 on a D20. */
const INITIAL_TARGET_QUANTILE = 0.5 + 1e-9;

function OddsSection({ title, children }: { title?: string; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.section, { borderColor: colors.border }]}>
      {title ? (
        <AppText role="heading" aria-level={2} variant="label" color="textSecondary">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

export interface OddsExplorerProps {
  pool: Pool;
  distribution: PoolDistribution;
  /** The result of rolling `pool`, or null before a roll. */
  total: number | null;
  outcomes: readonly OutcomeRange[] | undefined;
}

export function OddsExplorer({ pool, distribution, total, outcomes }: OddsExplorerProps) {
  const [comparison, setComparison] = useState<Comparison>('atLeast');
  const [target, setTarget] = useState(
    total ?? findQuantile(distribution, INITIAL_TARGET_QUANTILE),
  );
  const { mean, range } = distribution;
  const bounds = getComparisonBounds(comparison, target);
  const percentText = formatProbability(getProbability(distribution, bounds));
  const comparisonText = formatComparison(comparison, target, countsSuccesses(pool));
  useAnnouncement(`${percentText} to roll ${comparisonText}`);

  const domain = computeChartDomain(distribution, total);
  const bars = splitIntoBins(domain).map((bin) => ({
    ...bin,
    magnitude: getProbability(distribution, bin) / countTotals(bin),
    isHighlighted: bin.max >= (bounds.min ?? -Infinity) && bin.min <= (bounds.max ?? Infinity),
  }));

  return (
    <>
      <View accessible role="status">
        <AppText variant="totalCompact" color="accent">
          {percentText}
        </AppText>
        <AppText variant="button">to roll {comparisonText}</AppText>
      </View>
      <BarChart
        label={`Chart of the chances from ${domain.min} to ${domain.max}${total === null ? '' : `. You rolled ${total}`}`}
        bars={bars}
        marker={total === null ? undefined : { value: total, label: `You rolled ${total}` }}
        onSelectValue={setTarget}
      />
      <IntegerStepper label="Target" value={target} {...range} onChange={setTarget} />
      <ComparisonPicker
        distribution={distribution}
        target={target}
        value={comparison}
        onChange={setComparison}
      />
      {outcomes?.length ? (
        <OddsSection title="Outcomes">
          {outcomes.map((outcome, index) => (
            <OutcomeOdds key={index} distribution={distribution} outcome={outcome} />
          ))}
        </OddsSection>
      ) : null}
      {supportsD20Mode(pool) && (
        <OddsSection title={`To roll ${comparisonText}`}>
          <D20ModeComparison pool={pool} bounds={bounds} />
        </OddsSection>
      )}
      <OddsSection>
        <FigureRow>
          <Figure label="Average" value={formatDecimal(mean, 2)} />
          <Figure label="Range" value={`${range.min} to ${range.max}`} />
        </FigureRow>
      </OddsSection>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 12, borderTopWidth: 1 },
});

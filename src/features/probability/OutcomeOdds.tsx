import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import {
  formatOutcomeBounds,
  getProbability,
  type OutcomeRange,
  type PoolDistribution,
} from '@/core';
import { RADII, useTheme } from '@/theme';

import { formatProbability } from './formatOdds';

interface OutcomeOddsProps {
  distribution: PoolDistribution;
  outcome: OutcomeRange;
}

export function OutcomeOdds({ distribution, outcome }: OutcomeOddsProps) {
  const { colors } = useTheme();
  const probability = getProbability(distribution, outcome);
  return (
    <View accessible style={styles.outcome}>
      <View style={styles.row}>
        <AppText variant="button" style={styles.label}>
          {outcome.label}
          <AppText variant="caption" color="textSecondary">
            {`  ${formatOutcomeBounds(outcome)}`}
          </AppText>
        </AppText>
        <AppText variant="strong">{formatProbability(probability)}</AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <View style={{ flexGrow: probability, backgroundColor: colors.accent }} />
        <View style={{ flexGrow: 1 - probability }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: 4, paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  label: { flex: 1 },
  track: { flexDirection: 'row', height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
});

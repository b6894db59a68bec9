import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, EmptyState, Icon, Sheet } from '@/components';
import { formatFormula } from '@/core';
import { useTheme } from '@/theme';

import { OddsExplorer, type OddsExplorerProps } from './OddsExplorer';
import { useDistribution } from './useDistribution';

interface OddsSheetProps extends Omit<OddsExplorerProps, 'distribution'> {
  onClose: () => void;
}

export function OddsSheet({ pool, total, outcomes, onClose }: OddsSheetProps) {
  const { colors } = useTheme();
  const distribution = useDistribution(pool);
  const formula = formatFormula({ ...pool, repeatCount: 1 });
  return (
    <Sheet title="Odds" onClose={onClose}>
      <View style={styles.subtitle}>
        <AppText color="textSecondary" style={styles.formula}>
          {pool.repeatCount ? `${formula}, for each of the ${pool.repeatCount} rolls` : formula}
        </AppText>
        {distribution && (
          <AppText aria-hidden variant="caption" color="textSecondary">
            Drag the chart
          </AppText>
        )}
      </View>
      {distribution === undefined && (
        <EmptyState
          illustration={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
          title="Working out the odds…"
        />
      )}
      {distribution === null && (
        <EmptyState
          illustration={<Icon name="infinite" size={40} color="accent" />}
          title="Too many combinations"
          message="This roll has too many combinations to work out exactly. You can still roll it. For odds, try fewer dice or fewer rules."
        />
      )}
      {distribution && (
        <OddsExplorer
          key={formula}
          pool={pool}
          distribution={distribution}
          total={total}
          outcomes={outcomes}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  formula: { flexGrow: 1, flexShrink: 1 },
});

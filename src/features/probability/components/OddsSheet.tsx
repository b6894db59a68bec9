import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, EmptyState, Icon, Sheet } from '@/components';
import { formatFormula, hasD20, type RollRequest } from '@/core';
import {
  formatDecimal,
  formatProbability,
  getSuccessOdds,
  listOutcomeRows,
  type RollOdds,
} from '@/core/probability';
import { OutcomeOddsList, useRollOdds } from '@/features/rollOdds';
import { useTheme } from '@/theme';

import { D20ModeComparison } from './D20ModeComparison';
import { Figure, FigureRow } from './Figures';
import { OddsExplorer } from './OddsExplorer';
import { OddsSection } from './OddsSection';

interface OddsSubject {
  request: RollRequest;
  /** The result of rolling `request`, or null before a roll. */
  total: number | null;
}

function OddsReport({ request, total, odds }: OddsSubject & { odds: RollOdds }) {
  const { distribution, outcomeOdds } = odds;
  const success = getSuccessOdds(outcomeOdds);
  const rows = listOutcomeRows(odds, request.outcomes);
  const explorer = (
    <OddsExplorer
      request={request}
      distribution={distribution}
      total={total}
      isPrimary={!success}
    />
  );
  return (
    <>
      {success ? (
        <View accessible>
          <AppText variant="totalCompact" color="accent">
            {formatProbability(success.probability)}
          </AppText>
          <AppText variant="button">to {success.verb}</AppText>
        </View>
      ) : (
        explorer
      )}
      {(rows.length > 0 || outcomeOdds === null) && (
        <OddsSection title="Outcomes">
          {outcomeOdds === null ? (
            <AppText color="textSecondary">Too many combinations to work out exactly.</AppText>
          ) : (
            <OutcomeOddsList rows={rows} />
          )}
        </OddsSection>
      )}
      {success && hasD20(request.pool) && (
        <D20ModeComparison
          label={`To ${success.verb}`}
          request={request}
          getProbability={(modeOdds) => getSuccessOdds(modeOdds.outcomeOdds)?.probability}
        />
      )}
      {success && <OddsSection title="Totals">{explorer}</OddsSection>}
      <OddsSection>
        <FigureRow>
          <Figure label="Average" value={formatDecimal(distribution.mean, 2)} />
          <Figure label="Range" value={`${distribution.range.min} to ${distribution.range.max}`} />
        </FigureRow>
      </OddsSection>
    </>
  );
}

export function OddsSheet({ request, total, onClose }: OddsSubject & { onClose: () => void }) {
  const { colors } = useTheme();
  const { pool } = request;
  const odds = useRollOdds(request);
  const formula = formatFormula({ ...pool, repeatCount: 1 });
  return (
    <Sheet title="Odds" onClose={onClose}>
      <View style={styles.subtitle}>
        <AppText color="textSecondary" style={styles.formula}>
          {pool.repeatCount ? `${formula}, for each of the ${pool.repeatCount} rolls` : formula}
        </AppText>
        {odds && !getSuccessOdds(odds.outcomeOdds) && (
          <AppText aria-hidden variant="caption" color="textSecondary">
            Drag the chart
          </AppText>
        )}
      </View>
      {odds === undefined && (
        <EmptyState
          illustration={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
          title="Working out the odds…"
        />
      )}
      {odds === null && (
        <EmptyState
          illustration={<Icon name="infinite" size={40} color="accent" />}
          title="Too many combinations"
          message="This roll has too many combinations to work out exactly. You can still roll it. For odds, try fewer dice or fewer rules."
        />
      )}
      {odds && <OddsReport key={formula} request={request} total={total} odds={odds} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  formula: { flexGrow: 1, flexShrink: 1 },
});

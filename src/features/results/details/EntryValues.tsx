import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import type { RollEntry } from '@/core';

import { buildFaceTallies } from '../logic/faceTallies';
import { fitBreakdown } from '../logic/fitBreakdown';
import { listSubtotalViews } from '../logic/subtotalViews';
import { BreakdownText } from '../components/BreakdownText';
import { FaceTallies } from '../components/FaceTallies';
import { ResultDice, type DieSelectionProps } from './ResultDice';
import { Subtotal } from '../components/Subtotal';

const MAX_BREAKDOWN_LENGTH = 140;

export function EntryBreakdown({ entry }: { entry: RollEntry }) {
  return (
    <AppText variant="caption" color="textSecondary">
      <BreakdownText
        segments={fitBreakdown(entry, (text) => text.length <= MAX_BREAKDOWN_LENGTH)}
      />
    </AppText>
  );
}

/** An entry's named subtotals or face tallies, every die and the breakdown. */
export function EntryValues({
  entry,
  ...selectionProps
}: DieSelectionProps & { entry: RollEntry }) {
  const subtotals = listSubtotalViews(entry.result);
  const tallies = buildFaceTallies(entry.result) ?? [];
  return (
    <View style={styles.column}>
      {subtotals.length + tallies.length > 0 && (
        <View style={styles.row}>
          {subtotals.map((subtotal) => (
            <Subtotal key={subtotal.labelIndex} {...subtotal} />
          ))}
          <FaceTallies tallies={tallies} />
        </View>
      )}
      <ResultDice entry={entry} {...selectionProps} />
      <EntryBreakdown entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
});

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
/** The breakdown of a group this small fits beside its dice. */
const MAX_INLINE_DIE_COUNT = 2;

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
  const tallies = buildFaceTallies(entry.result);
  const { groups } = entry.result;
  const isInline = groups.length === 1 && groups[0].dice.length <= MAX_INLINE_DIE_COUNT;
  return (
    <View style={styles.column}>
      {subtotals.length > 0 && (
        <View style={[styles.row, styles.spaced]}>
          {subtotals.map((subtotal) => (
            <Subtotal key={subtotal.labelIndex} {...subtotal} />
          ))}
        </View>
      )}
      {tallies && (
        <View style={styles.row}>
          <FaceTallies tallies={tallies} />
        </View>
      )}
      <View style={isInline ? [styles.row, styles.spaced] : styles.column}>
        <ResultDice entry={entry} {...selectionProps} />
        <EntryBreakdown entry={entry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 4 },
  spaced: { columnGap: 14 },
});

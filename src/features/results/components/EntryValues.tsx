import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import type { RollEntry } from '@/core';

import { fitBreakdown } from '../logic/rollText';
import { listSubtotalViews } from '../logic/subtotalViews';
import { BreakdownText } from './BreakdownText';
import { ResultDice } from './ResultDice';
import { Subtotal } from './Subtotal';

const MAX_BREAKDOWN_LENGTH = 140;

/** An entry's named subtotals, every die and the breakdown. */
export function EntryValues({ entry }: { entry: RollEntry }) {
  const subtotals = listSubtotalViews(entry.result);
  return (
    <View style={styles.column}>
      {subtotals.length > 0 && (
        <View style={styles.subtotals}>
          {subtotals.map((subtotal) => (
            <Subtotal key={subtotal.labelIndex} {...subtotal} />
          ))}
        </View>
      )}
      <ResultDice result={entry.result} />
      <AppText variant="caption" color="textSecondary">
        <BreakdownText
          text={fitBreakdown({ results: [entry.result], preset: null }, MAX_BREAKDOWN_LENGTH)}
        />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  subtotals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components';
import type { Pool, RollEntry } from '@/core';
import { useTheme } from '@/theme';

import { OutcomeText } from '../components/OutcomeText';
import { listMentionedDice } from '../logic/mentionedDice';
import { TEXT_SEPARATOR } from '../logic/outcomeView';
import { formatEntryTotal } from '../logic/rollReports';
import { computeScaledTotals } from '../logic/scaledTotals';

interface EntrySectionProps {
  entry: RollEntry;
  /** Called with the dice that the entry's outcome names. */
  onRollPool: (pool: Pool) => void;
  children: ReactNode;
}

/** An entry's total and its whole outcome, above `children`. */
export function EntrySection({ entry, onRollPool, children }: EntrySectionProps) {
  const { colors } = useTheme();
  const scaledTotals = computeScaledTotals(entry);
  const mentions = listMentionedDice(entry);
  return (
    <View
      style={[
        styles.section,
        entry.repetition && [styles.repetition, { borderColor: colors.border }],
      ]}
    >
      <View accessible style={styles.totals}>
        {entry.repetition && (
          <AppText variant="button" color="textSecondary">
            #{entry.repetition.index + 1}
          </AppText>
        )}
        <AppText variant="title" style={styles.total}>
          {formatEntryTotal(entry)}
        </AppText>
        {scaledTotals && (
          <AppText variant="caption" color="textSecondary">
            Half <AppText variant="strong">{scaledTotals.half}</AppText>
            {TEXT_SEPARATOR}Double <AppText variant="strong">{scaledTotals.double}</AppText>
          </AppText>
        )}
      </View>
      <OutcomeText entry={entry} />
      {mentions.length > 0 && (
        <View style={styles.mentions}>
          {mentions.map(({ text, pool }) => (
            <Button
              key={text}
              variant="accent"
              icon="dice-outline"
              label={`Roll ${text}`}
              onPress={() => onRollPool(pool)}
            />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  repetition: { gap: 2, paddingBottom: 8, borderBottomWidth: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  total: { flexGrow: 1 },
  mentions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

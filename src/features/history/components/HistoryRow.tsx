import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText, Button, Card, Touchable, useRevealOnLayout } from '@/components';
import { getRecordEntry, type RollEntry, type RollRecord } from '@/core';
import { useActions, usePresetCollections } from '@/data';
import { EntryValues, OutcomeText } from '@/features/results';
import { RADII, useTheme } from '@/theme';

import type { RecordedRoll } from '../logic/groupRecords';
import { RollSummary } from './RollSummary';

function Repetition({ entry }: { entry: RollEntry }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.repetition, { borderTopColor: colors.border }]}>
      <View accessible style={styles.repetitionTotal}>
        <AppText
          variant="small"
          color="textSecondary"
        >{`#${(entry.repetition?.index ?? 0) + 1}`}</AppText>
        <AppText variant="heading">{entry.outcome.total}</AppText>
      </View>
      <View style={styles.repetitionValues}>
        <OutcomeText entry={entry} />
        <EntryValues entry={entry} />
      </View>
    </View>
  );
}

interface HistoryRowProps {
  roll: RecordedRoll;
  timeText: string;
  isExpanded: boolean;
  /** The rows of a chain of steps join into one card, the latest step on top. */
  hasNextStep: boolean;
  hasPreviousStep: boolean;
  onToggle: (recordId: string) => void;
  onReroll: (record: RollRecord) => void;
}

function RollRow({
  roll,
  timeText,
  isExpanded,
  hasNextStep,
  hasPreviousStep,
  onToggle,
  onReroll,
}: HistoryRowProps) {
  const { deleteRollRecords } = useActions();
  const collections = usePresetCollections();
  const [record] = roll;
  const entries = roll.map((repetitionRecord) => getRecordEntry(repetitionRecord, collections));
  const actionsRef = useRef<View>(null);
  const { requestReveal, revealProps } = useRevealOnLayout(actionsRef);

  return (
    <Card
      {...revealProps}
      style={[styles.card, hasNextStep && styles.joinedTop, hasPreviousStep && styles.joinedBottom]}
    >
      <Touchable
        aria-expanded={isExpanded}
        onPress={(event) => {
          requestReveal(event);
          onToggle(record.id);
        }}
        style={styles.summary}
      >
        <RollSummary
          record={record}
          entries={entries}
          timeText={timeText}
          isExpanded={isExpanded}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.expansion}>
          {entries.length === 1 ? (
            <EntryValues entry={entries[0]} />
          ) : (
            entries.map((entry, index) => <Repetition key={roll[index].id} entry={entry} />)
          )}
          <View ref={actionsRef} collapsable={false} style={styles.actions}>
            <Button
              variant="accent"
              icon="refresh"
              label={record.repetition ? `Re-roll all ${record.repetition.count}` : 'Re-roll'}
              onPress={() => onReroll(record)}
              style={styles.action}
            />
            <Button
              variant="danger"
              icon="trash-outline"
              label="Delete"
              onPress={() => deleteRollRecords(roll.map(({ id }) => id))}
              style={styles.action}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

/** Grouping creates a new `roll` array for every row whenever any record changes. */
export const HistoryRow = memo(
  RollRow,
  ({ roll: previousRoll, ...previousProps }, { roll, ...props }) =>
    shallow(previousRoll, roll) && shallow(previousProps, props),
);

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  joinedTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { marginBottom: -1, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.medium,
  },
  expansion: { gap: 12, paddingHorizontal: 16, paddingBottom: 12 },
  repetition: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 12,
    borderTopWidth: 1,
  },
  repetitionTotal: { minWidth: 36 },
  repetitionValues: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});

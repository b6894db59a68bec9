import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  EmptyState,
  RevealingScrollView,
  SCREEN_CONTENT_STYLE,
  SectionHeading,
} from '@/components';
import type { RollRecord } from '@/core';
import { DieGlyph } from '@/features/dice';

import { useDateFormatter } from '../hooks/useDateFormatter';
import { groupRecords, type RecordedRoll } from '../logic/groupRecords';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  records: readonly RollRecord[];
  onReroll: (record: RollRecord) => void;
}

export function HistoryList({ records, onReroll }: HistoryListProps) {
  const { formatDay, formatTime } = useDateFormatter();
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const listRef = useRef<FlatList<RecordedRoll>>(null);
  const rolls = groupRecords(records);
  const newestId = records.at(0)?.id;
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [newestId]);

  const toggleRoll = (recordId: string) =>
    setExpandedIds((ids) =>
      ids.includes(recordId) ? ids.filter((id) => id !== recordId) : [...ids, recordId],
    );
  /** Whether `rolls[index]` is the next step of the roll below it. */
  const continuesChain = (index: number) =>
    index >= 0 &&
    rolls.at(index + 1)?.some(({ id }) => id === rolls[index][0].previousRecordId) === true;

  return (
    <FlatList
      ref={listRef}
      renderScrollComponent={(props) => <RevealingScrollView {...props} />}
      data={rolls}
      keyExtractor={([{ id }]) => id}
      windowSize={5}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListEmptyComponent={
        <EmptyState
          illustration={<DieGlyph die={{ sides: 20, value: 20 }} size={96} />}
          title="No rolls yet — your rolls appear here."
        />
      }
      renderItem={({ item: roll, index }) => {
        const [{ id, createdAt }] = roll;
        const day = formatDay(createdAt);
        return (
          <>
            {(index === 0 || day !== formatDay(rolls[index - 1][0].createdAt)) && (
              <View style={styles.heading}>
                <SectionHeading title={day} />
              </View>
            )}
            <HistoryRow
              roll={roll}
              timeText={formatTime(createdAt)}
              isExpanded={expandedIds.includes(id)}
              hasNextStep={continuesChain(index - 1)}
              hasPreviousStep={continuesChain(index)}
              onToggle={toggleRoll}
              onReroll={onReroll}
            />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: 8 } });

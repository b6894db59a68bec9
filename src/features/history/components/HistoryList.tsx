import { useScrollToTop } from '@react-navigation/native';
import { startTransition, useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  EmptyState,
  RevealingScrollView,
  SCREEN_CONTENT_STYLE,
  SectionHeading,
} from '@/components';
import type { RollRecord } from '@/core';
import { useServices } from '@/data';
import { DieGlyph } from '@/features/dice';

import { getDayHeading } from '../logic/recordDates';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  records: readonly RollRecord[];
  onReroll: (record: RollRecord) => void;
}

export function HistoryList({ records, onReroll }: HistoryListProps) {
  const { getCurrentDate } = useServices();
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const listRef = useRef<FlatList<RollRecord>>(null);
  const newestId = records.at(0)?.id;
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [newestId]);

  // A transition lets React render a row of several hundred dice in slices.
  const toggleRecord = (recordId: string) =>
    startTransition(() =>
      setExpandedIds((ids) =>
        ids.includes(recordId) ? ids.filter((id) => id !== recordId) : [...ids, recordId],
      ),
    );

  // The rows render in slices, after the task that opens the screen.
  if (!useDeferredValue(true, false)) return null;
  return (
    <FlatList
      ref={listRef}
      renderScrollComponent={(props) => <RevealingScrollView {...props} />}
      data={records}
      initialNumToRender={10}
      maxToRenderPerBatch={5}
      windowSize={5}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListEmptyComponent={
        <EmptyState
          illustration={<DieGlyph die={{ sides: 20, value: 20 }} size={96} />}
          title="No rolls yet — your rolls appear here."
        />
      }
      renderItem={({ item, index }) => {
        const heading = getDayHeading(records, index, getCurrentDate());
        return (
          <View style={styles.item}>
            {heading !== null && <SectionHeading title={heading} />}
            <HistoryRow
              record={item}
              isExpanded={expandedIds.includes(item.id)}
              onToggle={toggleRecord}
              onReroll={onReroll}
            />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: 8, paddingBottom: 8 } });

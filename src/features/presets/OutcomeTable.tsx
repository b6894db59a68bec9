import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, LiveText, useSurfaceStyle } from '@/components';
import { formatOutcomeBounds, sortByMinimum, type OutcomeRange } from '@/core';
import { RADII } from '@/theme';

/** A page holds a whole D20 table, and bounds the cost of a render. */
const PAGE_SIZE = 20;

interface OutcomeTableProps {
  outcomes: readonly OutcomeRange[];
  /** Shown as rows without an outcome. */
  gaps?: readonly Omit<OutcomeRange, 'label'>[];
}

export function OutcomeTable({ outcomes, gaps = [] }: OutcomeTableProps) {
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const rows = sortByMinimum([...outcomes, ...gaps.map((gap) => ({ ...gap, label: null }))]);
  const pageCount = Math.ceil(rows.length / PAGE_SIZE);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const pageRows = rows.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
  // Paging wraps around, so that the last page is one tap away.
  const turnPage = (step: number) =>
    setRequestedPageIndex((pageIndex + step + pageCount) % pageCount);
  return (
    <View style={[styles.table, useSurfaceStyle('surfaceRaised')]}>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            variant="plain"
            icon="chevron-back"
            label="Previous page"
            onPress={() => turnPage(-1)}
          />
          <LiveText variant="captionStrong" color="textSecondary" style={styles.label}>
            {`Page ${pageIndex + 1} of ${pageCount}`}
          </LiveText>
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label="Next page"
            onPress={() => turnPage(1)}
          />
        </View>
      )}
      <View role="list" aria-label="Outcome table" style={styles.rows}>
        {pageRows.map((row) => (
          <OutcomeRow
            key={String(row.min)}
            boundsText={formatOutcomeBounds(row)}
            label={row.label}
          />
        ))}
      </View>
    </View>
  );
}

function OutcomeRow({ boundsText, label }: { boundsText: string; label: string | null }) {
  return (
    <View role="listitem" accessible style={styles.row}>
      <AppText
        variant="captionStrong"
        color={label === null ? 'danger' : 'accent'}
        style={styles.bounds}
      >
        {boundsText}
      </AppText>
      <AppText variant="caption" color={label === null ? 'danger' : undefined} style={styles.label}>
        {label ?? 'No outcome'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderRadius: RADII.small },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -12,
  },
  rows: { gap: 8, paddingHorizontal: 16, marginVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  bounds: { minWidth: 56 },
  label: { flexShrink: 1 },
});

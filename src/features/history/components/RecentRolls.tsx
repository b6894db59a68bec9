import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, SectionHeading } from '@/components';
import type { RollRecord } from '@/core';
import { useRollRecords, useStageState } from '@/data';
import { formatRollName, TEXT_SEPARATOR } from '@/features/results';
import { RADII } from '@/theme';

const ROW_HEIGHT = 40;

function RecentRoll({ record }: { record: RollRecord }) {
  const { formula, outcomeLabel, total, adjustedTotal = total } = record;
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" numberOfLines={1} style={styles.description}>
        {[formatRollName(record) ?? formula, outcomeLabel].filter(Boolean).join(TEXT_SEPARATOR)}
      </AppText>
      <AppText variant="heading">{adjustedTotal}</AppText>
    </View>
  );
}

/** As many of the latest rolls as fit, for the spare height of a tablet or a desktop. */
export function RecentRolls() {
  const [rowCount, setRowCount] = useState(0);
  // A roll is recorded at the tap, but its total must not show before the dice land.
  const hiddenCount = useStageState(({ roll, isRolling }) =>
    roll && isRolling ? roll.entries.length : 0,
  );
  const records = useRollRecords().slice(hiddenCount, hiddenCount + rowCount);
  return (
    <Card style={styles.card}>
      <SectionHeading title="Recent rolls" />
      <View
        onLayout={(event) => setRowCount(Math.floor(event.nativeEvent.layout.height / ROW_HEIGHT))}
        style={styles.list}
      >
        {records.length === 0 && (
          <View style={styles.row}>
            <AppText color="textSecondary">Nothing rolled yet.</AppText>
          </View>
        )}
        {records.map((record) => (
          <RecentRoll key={record.id} record={record} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 4, padding: 8, borderRadius: RADII.large },
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, height: ROW_HEIGHT },
  description: { flex: 1, textAlign: 'left' },
});

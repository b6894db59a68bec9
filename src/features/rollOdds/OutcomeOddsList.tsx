import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon } from '@/components';
import { formatProbability, type OutcomeRow } from '@/core/probability';
import { GRADE_MARKS } from '@/features/results';
import { RADII, useTheme } from '@/theme';

/** An outcome table can have a thousand rows. */
const PAGE_SIZE = 100;

const NOTE_MARK = { icon: 'pricetag-outline', color: 'textSecondary' } as const;

export function getOutcomeMark(kind: NonNullable<OutcomeRow['kind']>) {
  return kind === 'note' ? NOTE_MARK : GRADE_MARKS[kind];
}

function OutcomeBar({ label, probability, kind, boundsText }: OutcomeRow) {
  const { colors } = useTheme();
  const mark = kind && getOutcomeMark(kind);
  return (
    <View accessible style={styles.outcome}>
      <View style={styles.row}>
        {mark && <Icon name={mark.icon} size={16} color={mark.color} />}
        <AppText variant="button" style={styles.label}>
          {label}
          {boundsText ? (
            <AppText variant="caption" color="textSecondary">{`  ${boundsText}`}</AppText>
          ) : null}
        </AppText>
        <AppText variant="strong">{formatProbability(probability)}</AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <View style={{ flexGrow: probability, backgroundColor: colors[mark?.color ?? 'accent'] }} />
        <View style={{ flexGrow: 1 - probability }} />
      </View>
    </View>
  );
}

export function OutcomeOddsList({ rows }: { rows: readonly OutcomeRow[] }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {rows.slice(0, visibleCount).map((row, index) => (
        <OutcomeBar key={index} {...row} />
      ))}
      {rows.length > visibleCount && (
        <Button label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: 4, paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  track: { flexDirection: 'row', height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
});

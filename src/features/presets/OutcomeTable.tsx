import { StyleSheet, View } from 'react-native';

import { AppText, useSurfaceStyle } from '@/components';
import { formatOutcomeBounds, type OutcomeRange } from '@/core';
import { RADII } from '@/theme';

export function OutcomeTable({ outcomes }: { outcomes: readonly OutcomeRange[] }) {
  return (
    <View
      role="list"
      aria-label="Outcome table"
      style={[styles.table, useSurfaceStyle('surfaceRaised')]}
    >
      {outcomes.map((outcome) => (
        <View key={String(outcome.min)} role="listitem" accessible style={styles.row}>
          <AppText variant="captionStrong" color="accent" style={styles.bounds}>
            {formatOutcomeBounds(outcome)}
          </AppText>
          <AppText variant="caption" style={styles.label}>
            {outcome.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 8, paddingHorizontal: 16, paddingVertical: 12, borderRadius: RADII.small },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  bounds: { minWidth: 64 },
  label: { flexShrink: 1 },
});

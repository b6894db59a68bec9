import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { formatCount } from '@/core';
import { MAX_STAGE_FONT_SCALE, useTheme, type ColorRole } from '@/theme';

import { TALLY_FACE_SIZE, type FaceTally } from '../logic/faceTallies';

const FACE_COLORS: Record<FaceTally['appearance'], ColorRole> = {
  normal: 'textSecondary',
  success: 'success',
  failure: 'danger',
};

/** One small die face per value, each followed by its count. The parent lays them out in a row. */
export function FaceTallies({ tallies }: { tallies: readonly FaceTally[] }) {
  const { colors } = useTheme();
  return tallies.map(({ face, count, appearance }) => (
    <View
      key={face}
      accessible
      role="img"
      aria-label={`${face} on ${formatCount(count, 'die', 'dice')}`}
      style={styles.tally}
    >
      <AppText
        variant="small"
        color="textInverse"
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
        style={[styles.face, { backgroundColor: colors[FACE_COLORS[appearance]] }]}
      >
        {face}
      </AppText>
      <AppText variant="small" maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}>
        ×{count}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  face: {
    minWidth: TALLY_FACE_SIZE,
    lineHeight: TALLY_FACE_SIZE,
    paddingHorizontal: 1,
    borderRadius: 4,
    overflow: 'hidden',
    textAlign: 'center',
  },
});

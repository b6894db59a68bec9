import { StyleSheet, View } from 'react-native';

import { AppText, ErrorText, LiveText } from '@/components';
import { formatFormula, type Pool } from '@/core';
import { RADII, useLayoutMode, useTheme } from '@/theme';

import { describePool } from '../logic/describePool';

interface GroupSummaryProps {
  pool: Pool;
  /** Replaces the reading of `pool`. */
  notice: string | null;
}

/** The resulting formula, pinned in the sheet's footer so that a notice is never scrolled away. */
export function GroupSummary({ pool, notice }: GroupSummaryProps) {
  const { colors } = useTheme();
  const { isSplit, isCompact } = useLayoutMode();
  const layoutStyle = isCompact ? isSplit && styles.inline : styles.regular;
  return (
    <View style={[styles.summary, layoutStyle, { backgroundColor: colors.background }]}>
      <LiveText
        spokenText={describePool(pool)}
        variant="strong"
        color="accent"
        numberOfLines={3}
        style={styles.text}
      >
        {formatFormula(pool)}
      </LiveText>
      {notice !== null && <ErrorText style={styles.text}>{notice}</ErrorText>}
      {notice === null && !isCompact && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
          {describePool(pool)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexBasis: '100%',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.small,
  },
  // Fits a second line of text, so that the controls above do not move.
  regular: { minHeight: 68 },
  inline: { flexBasis: 0, flexGrow: 6 },
  text: { textAlign: 'center' },
});

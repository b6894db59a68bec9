import { StyleSheet, View } from 'react-native';

import { AppText, ErrorText } from '@/components';
import { EMPTY_POOL, formatFormula, type Pool, type PoolGroup } from '@/core';
import { RADII, useLayoutMode, useTheme } from '@/theme';

import { describePool } from '../logic/describePool';

interface GroupSummaryProps {
  pool: Pool;
  group: PoolGroup;
  /** Replaces the reading of `group`. */
  notice: string | null;
}

/** The resulting formula, pinned in the sheet's footer so that a notice is never scrolled away. */
export function GroupSummary({ pool, group, notice }: GroupSummaryProps) {
  const { colors } = useTheme();
  const { isSplit, isCompact } = useLayoutMode();
  const layoutStyle = isCompact ? isSplit && styles.inline : styles.regular;
  return (
    <View style={[styles.summary, layoutStyle, { backgroundColor: colors.background }]}>
      <AppText
        aria-live="polite"
        variant="strong"
        color="accent"
        numberOfLines={3}
        style={styles.text}
      >
        {formatFormula(pool)}
      </AppText>
      {notice !== null && <ErrorText style={styles.text}>{notice}</ErrorText>}
      {notice === null && !isCompact && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {describePool({ ...EMPTY_POOL, groups: [group] })}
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

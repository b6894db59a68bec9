import { StyleSheet, View } from 'react-native';

import { AppText, Icon, useAnnouncement } from '@/components';
import { assessFairness, type DieTally } from '@/core/fairness';
import { formatDecimal, formatProbability } from '@/core/probability';

import { formatQuantity, formatRollCount } from './formatFairness';

const VERDICT_STYLES = {
  insufficient: {
    title: 'Too few rolls to judge',
    icon: 'hourglass-outline',
    color: 'textPrimary',
  },
  fair: { title: 'Looks fair', icon: 'checkmark-circle', color: 'success' },
  unusual: { title: 'Looks unusual', icon: 'alert-circle', color: 'danger' },
} as const;

const MIN_DISPLAYED_P_VALUE = 0.001;

/** The chi-square test of `tally` in plain words, with its figures in small type. */
export function Verdict({ tally }: { tally: DieTally }) {
  const assessment = assessFairness(tally.faceCounts);
  const { title, icon, color } = VERDICT_STYLES[assessment.verdict];
  const rollsText = formatRollCount(tally.drawCount);
  useAnnouncement(title);
  return (
    <View accessible style={styles.verdict}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={22} color={color} />
        <AppText variant="heading" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      {assessment.verdict === 'insufficient' ? (
        <AppText>
          History has {rollsText} of this die, and a verdict takes at least{' '}
          {formatQuantity(assessment.requiredDrawCount)}.
        </AppText>
      ) : (
        <>
          <AppText>
            Over {rollsText}, a fair die comes out at least this uneven{' '}
            {formatProbability(Math.max(assessment.pValue, Number.MIN_VALUE), 0)} of the time.
            {assessment.verdict === 'unusual' &&
              ' That is rare, but it does happen. Test the die to see if it repeats.'}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Chi-square {formatQuantity(assessment.statistic)} · df {assessment.degreesOfFreedom} ·{' '}
            {assessment.pValue < MIN_DISPLAYED_P_VALUE
              ? `p < ${MIN_DISPLAYED_P_VALUE}`
              : `p = ${formatDecimal(assessment.pValue, 3)}`}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components';
import type { RollEntry } from '@/core';
import { RADII } from '@/theme';

import { BreakdownText } from '../components/BreakdownText';
import { FaceTallies } from '../components/FaceTallies';
import { sortEntries, type EntryOrder } from '../logic/entryOrder';
import type { ChainedRoll } from '../logic/rollNames';
import { estimateTextWidth } from '../logic/textMetrics';
import { computeBreakdownLayout } from './breakdownLayout';
import { computeHeadLayout, fitPreviousTotals, type Aside } from './headLayout';
import { SummaryHead } from './SummaryHead';
import { COLUMN_GAP, type SummaryMetrics } from './summaryMetrics';
import { SummaryText } from './SummaryText';

const LINK_LABEL = 'Details';
const LINK_GAP = 6;

function AsideColumn({ label, text, fontSize }: Aside & { fontSize: number }) {
  return (
    <View style={styles.aside}>
      <SummaryText color="textSecondary" fontSize={fontSize}>
        {label}
      </SummaryText>
      <SummaryText variant="button" color="textSecondary" fontSize={fontSize}>
        {text}
      </SummaryText>
    </View>
  );
}

interface BreakdownLineProps {
  entries: readonly RollEntry[];
  status: string | null;
  width: number;
  metrics: SummaryMetrics;
}

function BreakdownLine({ entries, status, width, metrics }: BreakdownLineProps) {
  const { captionFontSize: fontSize, captionLineCount: lineCount } = metrics;
  const { tallies, tallyFontSize, segments } = computeBreakdownLayout(
    entries,
    status ? `${status}  ` : '',
    {
      width,
      fontSize,
      lineCount,
    },
  );
  const statusText = status && (
    <SummaryText variant="button" fontSize={fontSize}>
      {status}
    </SummaryText>
  );
  if (tallies) {
    return (
      <View testID="roll-breakdown" style={styles.tallies}>
        {statusText && <View style={styles.tallyStatus}>{statusText}</View>}
        <FaceTallies tallies={tallies} fontSize={tallyFontSize} />
        {segments.length > 0 && (
          <SummaryText color="textSecondary" fontSize={fontSize}>
            <BreakdownText segments={segments} />
          </SummaryText>
        )}
      </View>
    );
  }
  return (
    <SummaryText color="textSecondary" fontSize={fontSize} numberOfLines={lineCount}>
      {statusText}
      {status && '  '}
      <BreakdownText testID="roll-breakdown" segments={segments} />
    </SummaryText>
  );
}

interface ResultSummaryProps {
  /** Null while the dice are in flight. */
  roll: ChainedRoll | null;
  previousRolls: readonly ChainedRoll[];
  /** Precedes the breakdown: `Last roll`. */
  status: string | null;
  order: EntryOrder;
  metrics: SummaryMetrics;
  fontScale: number;
  /** The widths of the upper and the lower row, in points. */
  headWidth: number;
  breakdownWidth: number;
  onPress: () => void;
}

/** The total, the outcome and the breakdown: one button that opens the details. */
export function ResultSummary(props: ResultSummaryProps) {
  const { roll, previousRolls, status, order, metrics, fontScale, headWidth, breakdownWidth } =
    props;
  const fontSize = metrics.captionFontSize;
  const linkWidth = estimateTextWidth(LINK_LABEL, fontSize) + fontSize + LINK_GAP;
  // The system enlarges the text, so the layout works in the proportionally smaller width.
  const width = headWidth / fontScale;
  const layout = roll && computeHeadLayout(roll, { width, metrics, order, previousRolls });
  const aside = layout ? layout.aside : fitPreviousTotals(previousRolls, width, metrics);
  return (
    <Touchable
      onPress={props.onPress}
      style={[styles.summary, { width: breakdownWidth, paddingBottom: metrics.bottomPadding }]}
    >
      <View style={[styles.head, { width: headWidth, height: metrics.headRowHeight * fontScale }]}>
        {layout && <SummaryHead layout={layout} />}
        {aside && <AsideColumn {...aside} fontSize={fontSize} />}
      </View>
      <View style={styles.foot}>
        {roll && (
          <BreakdownLine
            entries={sortEntries(roll.entries, order)}
            status={status}
            width={breakdownWidth / fontScale - linkWidth}
            metrics={metrics}
          />
        )}
        <View style={styles.link}>
          <SummaryText variant="button" color="accent" fontSize={fontSize}>
            {LINK_LABEL}
          </SummaryText>
          <Icon name="chevron-forward" size={fontSize} color="accent" />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, borderRadius: RADII.small, outlineOffset: -2 },
  head: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  aside: { marginLeft: 'auto', alignItems: 'flex-end' },
  foot: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: LINK_GAP },
  tallies: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 2,
  },
  tallyStatus: { marginRight: 6 },
  link: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
});

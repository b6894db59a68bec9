import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components';
import { getEffectiveD20Mode, type D20Mode, type RollEntry, type RollRecord } from '@/core';
import { useCustomDice } from '@/data';
import { formatRollName, GRADE_MARKS, OutcomeText, TEXT_SEPARATOR } from '@/features/results';

import { getRowFigure, listCustomDieNames } from '../logic/rowText';

const MODE_LABELS: Record<D20Mode, string> = {
  normal: 'Normal',
  advantage: 'Advantage',
  disadvantage: 'Disadvantage',
};

interface RollSummaryProps {
  /** The record of the first entry. */
  record: RollRecord;
  entries: readonly RollEntry[];
  timeText: string;
  isExpanded: boolean;
}

/** The part of a row that shows while it is collapsed. */
export function RollSummary({ record, entries, timeText, isExpanded }: RollSummaryProps) {
  const [entry] = entries;
  const dieNames = listCustomDieNames(record, useCustomDice());
  const title = [formatRollName(entry.source), ...dieNames].filter(Boolean).join(TEXT_SEPARATOR);
  const d20Mode = getEffectiveD20Mode(entry.result.pool);
  const { value, unit } = getRowFigure(entries);
  const numberOfLines = isExpanded ? undefined : 2;
  return (
    <>
      <View style={styles.description}>
        {title !== '' && (
          <AppText
            variant="captionStrong"
            color="textSecondary"
            numberOfLines={numberOfLines}
            style={styles.userText}
          >
            {title}
          </AppText>
        )}
        <AppText variant="strong" numberOfLines={numberOfLines}>
          {record.formula}
        </AppText>
        {entries.length === 1 ? (
          <OutcomeText entry={entry} numberOfLines={numberOfLines} />
        ) : (
          <AppText color="textSecondary">
            {entries.map(({ outcome: { total, grade } }, index) => (
              <Fragment key={index}>
                {index > 0 && ', '}
                <AppText variant="button" color={grade ? GRADE_MARKS[grade].color : 'accent'}>
                  {total}
                </AppText>
              </Fragment>
            ))}
          </AppText>
        )}
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {timeText}
          </AppText>
          <Badge
            label={MODE_LABELS[d20Mode]}
            color={d20Mode === 'normal' ? 'textSecondary' : 'accent'}
          />
          {record.isPartial && <Badge label="Partial reroll" color="accent" />}
        </View>
      </View>
      <View style={styles.figure}>
        <AppText variant="title">{value}</AppText>
        {unit !== null && (
          <AppText variant="small" color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: 2 },
  userText: { alignSelf: 'flex-start' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    paddingTop: 2,
  },
  figure: { alignItems: 'flex-end' },
  unit: { maxWidth: 120, textAlign: 'right' },
});

import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Card, Touchable, useRevealOnLayout } from '@/components';
import {
  getEffectiveD20Mode,
  getTotalUnit,
  replayRecord,
  type D20Mode,
  type RollRecord,
} from '@/core';
import { useActions } from '@/data';
import { BreakdownText, ResultDice } from '@/features/results';
import { fitBreakdown, getNaturalNote, TEXT_SEPARATOR } from '@/features/results/logic/rollText';
import { RADII } from '@/theme';

import { formatRecordTime } from '../logic/recordDates';

const MAX_BREAKDOWN_LENGTH = 140;

const MODE_LABELS: Record<D20Mode, string> = {
  normal: 'Normal',
  advantage: 'Advantage',
  disadvantage: 'Disadvantage',
};

interface HistoryRowProps {
  record: RollRecord;
  isExpanded: boolean;
  onToggle: (recordId: string) => void;
  onReroll: (record: RollRecord) => void;
}

export function HistoryRow({ record, isExpanded, onToggle, onReroll }: HistoryRowProps) {
  const { deleteRollRecord } = useActions();
  const { formula, total, repetition, presetName, outcomeLabel } = record;
  const result = replayRecord(record);
  const d20Mode = getEffectiveD20Mode(result.pool);
  const natural = getNaturalNote(result);
  const unit = getTotalUnit(result);
  const details = [
    formatRecordTime(record),
    repetition && `${repetition.index + 1} of ${repetition.count}`,
  ];
  const { requestReveal, revealProps } = useRevealOnLayout();
  const handlePress = () => {
    requestReveal();
    onToggle(record.id);
  };

  return (
    <Card {...revealProps}>
      <Touchable aria-expanded={isExpanded} onPress={handlePress} style={styles.row}>
        <View style={styles.description}>
          {presetName !== undefined && (
            <AppText variant="captionStrong" color="textSecondary" style={styles.userText}>
              {presetName}
            </AppText>
          )}
          <AppText variant="strong" numberOfLines={isExpanded ? undefined : 2}>
            {formula}
          </AppText>
          {outcomeLabel !== undefined && (
            <AppText variant="button" color="accent" style={styles.userText}>
              {outcomeLabel}
            </AppText>
          )}
          <View style={styles.details}>
            <AppText variant="caption" color="textSecondary">
              {details.filter(Boolean).join(TEXT_SEPARATOR)}
            </AppText>
            <Badge
              label={MODE_LABELS[d20Mode]}
              color={d20Mode === 'normal' ? 'textSecondary' : 'accent'}
            />
            {natural && <Badge label={natural.text} color={natural.color} />}
            {record.isPartial && <Badge label="Partial reroll" color="accent" />}
          </View>
        </View>
        <View style={styles.total}>
          <AppText variant="title">{total}</AppText>
          {unit !== null && (
            <AppText variant="small" color="textSecondary">
              {unit}
            </AppText>
          )}
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.expansion}>
          <ResultDice result={result} />
          <AppText variant="caption" color="textSecondary">
            <BreakdownText
              text={fitBreakdown({ results: [result], preset: null }, MAX_BREAKDOWN_LENGTH)}
            />
          </AppText>
          <View style={styles.actions}>
            <Button
              variant="accent"
              icon="refresh"
              label={repetition ? `Re-roll all ${repetition.count}` : 'Re-roll'}
              onPress={() => onReroll(record)}
              style={styles.action}
            />
            <Button
              variant="danger"
              icon="trash-outline"
              label="Delete"
              onPress={() => deleteRollRecord(record.id)}
              style={styles.action}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.medium,
  },
  description: { flex: 1, gap: 2 },
  userText: { alignSelf: 'flex-start' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  total: { alignItems: 'flex-end' },
  expansion: { gap: 12, paddingHorizontal: 16, paddingBottom: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon } from '@/components';
import { createD20Variation, getEffectiveD20Mode, type D20Mode, type RollRequest } from '@/core';
import { compareOutcomeRows, formatProbability, type RollOdds } from '@/core/probability';
import { getOutcomeMark, useRollOdds } from '@/features/rollOdds';
import { useLayoutMode } from '@/theme';

import { OddsSection } from './OddsSection';

const COLUMNS: readonly { d20Mode: D20Mode; name: string; shortName: string }[] = [
  { d20Mode: 'normal', name: 'Normal', shortName: 'Normal' },
  { d20Mode: 'advantage', name: 'Advantage', shortName: 'Adv' },
  { d20Mode: 'disadvantage', name: 'Disadvantage', shortName: 'Dis' },
];

const MIN_FULL_NAME_WIDTH = 380;

/** A longer list is a random table, which is not rolled with advantage. */
const MAX_ROW_COUNT = 12;

interface D20ModeComparisonProps {
  /** Its pool satisfies `hasD20`. */
  request: RollRequest;
  /** The label of the first row, whose probability `getProbability` returns. */
  label: string;
  getProbability: (odds: RollOdds) => number | undefined;
}

function useModeOdds(request: RollRequest, d20Mode: D20Mode) {
  const pool = createD20Variation(request.pool, d20Mode) ?? request.pool;
  return useRollOdds({ ...request, pool });
}

/** A table of one probability, and that of each outcome, under each D20 mode. */
export function D20ModeComparison({ request, label, getProbability }: D20ModeComparisonProps) {
  const { hasLargeText } = useLayoutMode();
  const hasFullNames = useWindowDimensions().width >= MIN_FULL_NAME_WIDTH && !hasLargeText;
  const modeOdds = [
    useModeOdds(request, COLUMNS[0].d20Mode),
    useModeOdds(request, COLUMNS[1].d20Mode),
    useModeOdds(request, COLUMNS[2].d20Mode),
  ];
  const outcomeRows = compareOutcomeRows(modeOdds, request.outcomes);
  const isPassOrFail = outcomeRows.map(({ kind }) => kind).join() === 'success,failure';
  const rows = [
    { label, kind: undefined, probabilities: modeOdds.map((odds) => odds && getProbability(odds)) },
    ...(isPassOrFail || outcomeRows.length > MAX_ROW_COUNT ? [] : outcomeRows),
  ];
  const activeMode = getEffectiveD20Mode(request.pool);
  const cellStyle = hasLargeText ? styles.flexibleCell : { width: hasFullNames ? 80 : 56 };
  const rowStyle = !hasLargeText && styles.row;

  return (
    <OddsSection title="What advantage changes">
      <View aria-hidden style={styles.cells}>
        {COLUMNS.map(({ d20Mode, name, shortName }) => (
          <AppText
            key={d20Mode}
            variant="small"
            color={d20Mode === activeMode ? 'accent' : 'textSecondary'}
            style={[styles.cell, cellStyle]}
          >
            {hasFullNames ? name : shortName}
          </AppText>
        ))}
      </View>
      {rows.map((row, rowIndex) => {
        const mark = row.kind && getOutcomeMark(row.kind);
        const texts = row.probabilities.map((probability) =>
          typeof probability === 'number' ? formatProbability(probability) : '…',
        );
        const cellNames = COLUMNS.map(({ name }, index) => `${name} ${texts[index]}`);
        return (
          <View
            key={rowIndex}
            accessible
            role="group"
            aria-label={`${row.label}: ${cellNames.join(', ')}`}
            style={rowStyle}
          >
            <View style={[styles.row, styles.label]}>
              {mark && <Icon name={mark.icon} size={14} color={mark.color} />}
              <AppText variant={rowIndex === 0 ? 'strong' : 'captionStrong'} style={styles.label}>
                {row.label}
              </AppText>
            </View>
            <View style={styles.cells}>
              {COLUMNS.map(({ d20Mode }, index) => (
                <AppText
                  key={d20Mode}
                  variant={rowIndex === 0 && hasFullNames ? 'strong' : 'captionStrong'}
                  color={d20Mode === activeMode ? 'accent' : 'textPrimary'}
                  style={[styles.cell, cellStyle]}
                >
                  {texts[index]}
                </AppText>
              ))}
            </View>
          </View>
        );
      })}
    </OddsSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexGrow: 1, flexShrink: 1 },
  cells: { flexDirection: 'row', justifyContent: 'flex-end' },
  cell: { textAlign: 'right' },
  flexibleCell: { flex: 1 },
});

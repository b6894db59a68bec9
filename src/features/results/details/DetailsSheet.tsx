import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, SegmentedControl, Sheet, type SegmentOption } from '@/components';
import {
  countDice,
  createSuccessPool,
  formatCount,
  formatFormula,
  type Pool,
  type RollEntry,
} from '@/core';
import { useActions, useStageState, type StageRoll } from '@/data';
import { useTheme } from '@/theme';

import { EntryBreakdown, EntryValues } from './EntryValues';
import type { RolledDieView } from '../logic/dieViews';
import { sortEntries, type EntryOrder } from '../logic/entryOrder';
import { formatSuccessCount, TEXT_SEPARATOR } from '../logic/outcomeView';
import { formatSourceName, listChainRolls, listSourceEffects } from '../logic/rollNames';
import { formatClipboardText, formatEntryTotal } from '../logic/rollReports';
import { CopyButton } from './CopyButton';
import { EntrySection } from './EntrySection';
import { LateBonusButtons } from './LateBonusButtons';
import { NextTargetSheet } from './NextTargetSheet';
import { findRerollRestriction } from './rerollOptions';
import { SelectionShortcuts } from './SelectionShortcuts';

/** More dice would push the selection shortcuts out of view. */
const MAX_DIE_COUNT_ABOVE_SHORTCUTS = 12;

const ORDER_OPTIONS: readonly SegmentOption<EntryOrder>[] = [
  { value: 'rolled', label: 'As rolled' },
  { value: 'descending', label: 'Highest first' },
  { value: 'ascending', label: 'Lowest first' },
];

/** A roll's formula, what changed it and its count of successful repetitions. */
function RollCaption({ entries }: { entries: readonly RollEntry[] }) {
  const [{ result, source }] = entries;
  const parts = [
    formatFormula(result.pool),
    ...listSourceEffects(source),
    formatSuccessCount(entries),
  ];
  return <AppText color="textSecondary">{parts.filter(Boolean).join(TEXT_SEPARATOR)}</AppText>;
}

interface DetailsSheetProps {
  roll: StageRoll;
  order: EntryOrder;
  onChangeOrder: (order: EntryOrder) => void;
  onOpenOdds: () => void;
  onClose: () => void;
}

/** Every value of a roll, the rolls that led to it and the rolls that can follow it. */
export function DetailsSheet({
  roll,
  order,
  onChangeOrder,
  onOpenOdds,
  onClose,
}: DetailsSheetProps) {
  const { colors } = useTheme();
  const { rerollDice, rollDetachedPool } = useActions();
  const [selection, setSelection] = useState<readonly RolledDieView[]>([]);
  const [isAskingTarget, setIsAskingTarget] = useState(false);
  const [firstEntry] = roll.entries;
  const isRepeat = roll.entries.length > 1;
  const isOnStage = useStageState((state) => state.showsRolledDice);
  const rerollRestriction = findRerollRestriction(firstEntry, isOnStage);
  const successPool = isRepeat
    ? null
    : createSuccessPool({ ...firstEntry.result, total: firstEntry.outcome.total });

  const toggleDie = (die: RolledDieView) =>
    setSelection((current) => {
      const otherDice = current.filter(({ key }) => key !== die.key);
      return otherDice.length < current.length ? otherDice : [...current, die];
    });
  const selectDice = (dice: readonly RolledDieView[]) =>
    setSelection((current) => [
      ...current.filter(({ key }) => dice.every((die) => die.key !== key)),
      ...dice,
    ]);
  const rerollSelection = () => {
    onClose();
    rerollDice(roll, selection);
  };
  const rollNextPool = (pool: Pool) => {
    onClose();
    rollDetachedPool(pool);
  };

  const hasManyDice = countDice(firstEntry.result.pool) > MAX_DIE_COUNT_ABOVE_SHORTCUTS;
  const shortcuts = !rerollRestriction && (
    <SelectionShortcuts entry={firstEntry} onSelect={selectDice} onClear={() => setSelection([])} />
  );
  const footer = (
    <>
      {!rerollRestriction && (
        <Button
          variant={selection.length > 0 ? 'primary' : 'neutral'}
          label={
            selection.length > 0
              ? `Reroll ${formatCount(selection.length, 'die', 'dice')}`
              : 'Select dice to reroll'
          }
          disabled={selection.length === 0}
          onPress={rerollSelection}
          style={styles.wideAction}
        />
      )}
      {successPool && (
        <Button
          variant="accent"
          label={`Roll the ${formatEntryTotal(firstEntry)}`}
          onPress={() => setIsAskingTarget(true)}
          style={styles.wideAction}
        />
      )}
      <View style={[styles.wideAction, styles.actionPair]}>
        <CopyButton text={formatClipboardText(roll, order)} style={styles.pairedAction} />
        <Button
          label="Odds"
          icon="stats-chart-outline"
          onPress={onOpenOdds}
          style={styles.pairedAction}
        />
      </View>
    </>
  );

  return (
    <>
      <Sheet
        title={formatSourceName(firstEntry.source) ?? 'Details'}
        onClose={onClose}
        footer={footer}
      >
        <RollCaption entries={roll.entries} />
        {isRepeat && (
          <SegmentedControl
            label="Order"
            options={ORDER_OPTIONS}
            value={order}
            onChange={onChangeOrder}
          />
        )}
        {sortEntries(roll.entries, order).map((entry) => (
          <EntrySection key={entry.repetition?.index ?? 0} entry={entry} onRollPool={rollNextPool}>
            {hasManyDice && shortcuts}
            <EntryValues
              entry={entry}
              selection={selection}
              onToggle={rerollRestriction ? undefined : toggleDie}
            />
            {!hasManyDice && shortcuts}
          </EntrySection>
        ))}
        {rerollRestriction && (
          <AppText variant="caption" color="textSecondary">
            {rerollRestriction}
          </AppText>
        )}
        {isOnStage && roll.origin === 'preset' && (
          <LateBonusButtons roll={roll} onAdded={onClose} />
        )}
        {listChainRolls(roll.previous)
          .reverse()
          .map((entries, chainIndex) => (
            <View key={chainIndex} style={[styles.earlierRoll, { borderColor: colors.border }]}>
              <AppText role="heading" aria-level={2} variant="strong">
                After {formatSourceName(entries[0].source, true) ?? 'this roll'}
              </AppText>
              <RollCaption entries={entries} />
              {entries.map((entry, index) => (
                <EntrySection key={index} entry={entry} onRollPool={rollNextPool}>
                  <EntryBreakdown entry={entry} />
                </EntrySection>
              ))}
            </View>
          ))}
      </Sheet>
      {isAskingTarget && successPool && (
        <NextTargetSheet
          pool={successPool}
          onRollPool={rollNextPool}
          onClose={() => setIsAskingTarget(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideAction: { flexGrow: 1, flexBasis: 170, paddingHorizontal: 8 },
  actionPair: { flexDirection: 'row', gap: 8, paddingHorizontal: 0 },
  pairedAction: { flex: 1, paddingHorizontal: 8 },
  earlierRoll: { gap: 8, paddingTop: 12, borderTopWidth: 1 },
});

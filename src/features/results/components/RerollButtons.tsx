import { StyleSheet, View } from 'react-native';

import { Button } from '@/components';
import { formatCount, type RollResult } from '@/core';

import { buildGroupViews, type RolledDieView } from '../logic/dieViews';

/** Lists the sets of at least two dice that games commonly reroll together. */
function listSelectionShortcuts(result: RollResult) {
  const dice = buildGroupViews(result).flatMap((group) => group.dice);
  const misses = dice.filter(
    ({ appearance }) => appearance === 'dimmed' || appearance === 'failure',
  );
  return [
    { label: 'Select misses', dice: misses },
    { label: 'Select 1s', dice: dice.filter((die) => die.value === 1 && !die.isFudge) },
  ].filter((shortcut) => shortcut.dice.length > 1);
}

interface RerollButtonsProps {
  result: RollResult;
  selectedCount: number;
  onSelect: (dice: readonly RolledDieView[]) => void;
  onReroll: () => void;
}

/** Offers ways to select dice, and then the reroll of the selection. */
export function RerollButtons({ result, selectedCount, onSelect, onReroll }: RerollButtonsProps) {
  const hasSelection = selectedCount > 0;
  const shortcuts = hasSelection ? [] : listSelectionShortcuts(result);
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, dice }) => (
        <Button key={label} label={label} onPress={() => onSelect(dice)} style={styles.button} />
      ))}
      {shortcuts.length === 0 && (
        <Button
          variant={hasSelection ? 'primary' : 'neutral'}
          label={
            hasSelection
              ? `Reroll ${formatCount(selectedCount, 'die', 'dice')}`
              : 'Select dice to reroll'
          }
          disabled={!hasSelection}
          onPress={onReroll}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, flexBasis: 280, gap: 8 },
  button: { flexGrow: 1 },
});

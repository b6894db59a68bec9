import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components';
import type { RollEntry } from '@/core';

import type { RolledDieView } from '../logic/dieViews';
import { listSelectionShortcuts } from './rerollOptions';

interface SelectionShortcutsProps {
  entry: RollEntry;
  onSelect: (dice: readonly RolledDieView[]) => void;
  onClear: () => void;
}

/** The buttons are the same for every selection, and a second tap on one changes nothing. */
export function SelectionShortcuts({ entry, onSelect, onClear }: SelectionShortcutsProps) {
  const shortcuts = listSelectionShortcuts(entry);
  if (shortcuts.length === 0) return null;
  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="label" color="textSecondary" style={styles.heading}>
        Select to reroll
      </AppText>
      {shortcuts.map(({ name, dice }) => (
        <Button
          key={name}
          label={name}
          aria-label={`Select ${name.toLowerCase()}`}
          onPress={() => onSelect(dice)}
          style={styles.button}
        />
      ))}
      <Button label="None" aria-label="Select none" onPress={onClear} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  heading: { width: '100%' },
  button: { paddingHorizontal: 12 },
});

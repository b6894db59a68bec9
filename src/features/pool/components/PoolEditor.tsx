import { StyleSheet, View } from 'react-native';

import { useLayoutMode } from '@/theme';

import { D20ModeToggle } from './D20ModeToggle';
import { DiePalette } from './DiePalette';
import { ModifierStepper } from './ModifierStepper';
import { PoolMessage } from './PoolMessage';
import { PoolStrip } from './PoolStrip';

interface PoolEditorProps {
  onEditGroup: (groupIndex: number) => void;
  onEditRepeat: () => void;
  onOpenCustomDice: () => void;
}

export function PoolEditor({ onEditGroup, onEditRepeat, onOpenCustomDice }: PoolEditorProps) {
  const { gutter } = useLayoutMode();
  return (
    <View style={styles.editor}>
      <PoolStrip onEditGroup={onEditGroup} onEditRepeat={onEditRepeat} />
      <PoolMessage />
      <DiePalette onOpenCustomDice={onOpenCustomDice} />
      <View style={[styles.modifierRow, { marginTop: gutter }]}>
        <ModifierStepper />
        <D20ModeToggle />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, justifyContent: 'space-evenly' },
  modifierRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

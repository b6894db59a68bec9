import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components';
import { usePoolState } from '@/data';
import { useLayoutMode } from '@/theme';

import { useDismissHint } from '../hooks/usePoolHint';
import { CONTROL_GAP } from '../logic/editorMetrics';
import { D20ModeToggle } from './D20ModeToggle';
import { DiePalette } from './DiePalette';
import { ModifierStepper } from './ModifierStepper';
import { CustomDiceButton } from './PaletteTile';
import { PoolMessage } from './PoolMessage';
import { PoolStrip } from './PoolStrip';

interface PoolEditorProps {
  /** Shown beside a two-row palette. */
  formulaButton: ReactNode;
  onEditGroup: (groupIndex: number) => void;
  onEditFormula: () => void;
  onSave: () => void;
  onOpenCustomDice: () => void;
}

export function PoolEditor({
  formulaButton,
  onEditGroup,
  onEditFormula,
  onSave,
  onOpenCustomDice,
}: PoolEditorProps) {
  const { isCompact, paletteRowCount } = useLayoutMode();
  const isPoolEmpty = usePoolState(({ pool }) => pool.groups.length === 0);
  const dismissHint = useDismissHint();
  const hasButtonColumn = paletteRowCount === 2;
  const editGroup = (groupIndex: number) => {
    dismissHint('group-rules');
    onEditGroup(groupIndex);
  };
  return (
    <View style={styles.editor}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <PoolStrip onEditGroup={editGroup} onEditFormula={onEditFormula} />
        </View>
        {!(isCompact && isPoolEmpty) && (
          <Button
            isStacked
            testID="save-preset-button"
            icon="bookmark-outline"
            label="Save"
            aria-label="Save this roll"
            onPress={onSave}
          />
        )}
      </View>
      <PoolMessage />
      <View style={styles.row}>
        <View style={styles.fill}>
          <DiePalette onOpenCustomDice={hasButtonColumn ? undefined : onOpenCustomDice} />
        </View>
        {hasButtonColumn && (
          <View style={styles.buttonColumn}>
            <CustomDiceButton onPress={onOpenCustomDice} />
            {formulaButton}
          </View>
        )}
      </View>
      <View style={[styles.row, styles.modifierRow]}>
        <ModifierStepper />
        <D20ModeToggle />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, justifyContent: 'space-evenly' },
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: CONTROL_GAP },
  buttonColumn: { minWidth: 64, gap: CONTROL_GAP },
  modifierRow: { flexWrap: 'wrap', marginTop: CONTROL_GAP },
});

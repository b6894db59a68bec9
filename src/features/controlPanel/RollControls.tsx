import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useActions, usePoolState, useSetting } from '@/data';
import { RecentRolls } from '@/features/history';
import { useLayoutMode } from '@/theme';

import { ControlPanel } from './ControlPanel';
import { PoolSheets, type PoolSheet } from './PoolSheets';
import { RollBar } from './RollBar';
import { useRollShortcuts } from './useRollShortcuts';

interface RollControlsProps {
  onOpenCustomDice: () => void;
  onManagePresets: () => void;
}

/** The control panel, the Roll button and the sheets that they open. */
export function RollControls(props: RollControlsProps) {
  const { commitModifierDraft, rollCurrentPool, rollStageDice } = useActions();
  const { hasLargeText, isExpanded } = useLayoutMode();
  const panelView = useSetting('panelView');
  const isPoolEmpty = usePoolState(({ pool }) => pool.groups.length === 0);
  const [sheet, setSheet] = useState<PoolSheet | null>(null);

  const openSheet = (newSheet: PoolSheet) => {
    commitModifierDraft();
    setSheet(newSheet);
  };
  const openFormulaSheet = () => openSheet({ kind: 'formula' });
  useRollShortcuts({
    isEnabled: useIsFocused(),
    onRoll: isPoolEmpty ? rollStageDice : rollCurrentPool,
    onOpenFormula: openFormulaSheet,
  });

  const panel = <ControlPanel {...props} onOpenSheet={openSheet} />;
  return (
    <>
      {isExpanded && panelView === 'dice' && <RecentRolls />}
      {hasLargeText && panelView === 'dice' ? (
        <ScrollView persistentScrollbar keyboardShouldPersistTaps="handled" style={styles.scroller}>
          {panel}
        </ScrollView>
      ) : (
        panel
      )}
      <RollBar onOpenFormula={openFormulaSheet} />
      {sheet && <PoolSheets sheet={sheet} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });

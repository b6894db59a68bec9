import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useActions, useSetting, useStageState } from '@/data';
import { RecentRolls } from '@/features/history';
import { PromptSheet } from '@/features/presets';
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
  const { cancelPrompt, commitModifierDraft, rollPanelSelection } = useActions();
  const { isExpanded } = useLayoutMode();
  const panelView = useSetting('panelView');
  const prompt = useStageState((state) => state.pendingPrompt);
  const [sheet, setSheet] = useState<PoolSheet | null>(null);

  const openSheet = (newSheet: PoolSheet) => {
    commitModifierDraft();
    setSheet(newSheet);
  };
  const openFormulaSheet = () => openSheet({ kind: 'formula' });
  useRollShortcuts({
    isEnabled: useIsFocused(),
    onRoll: rollPanelSelection,
    onOpenFormula: openFormulaSheet,
  });

  return (
    <>
      {isExpanded && panelView === 'dice' && <RecentRolls />}
      <ControlPanel {...props} onOpenSheet={openSheet} />
      <RollBar onOpenFormula={openFormulaSheet} />
      {sheet && <PoolSheets sheet={sheet} onClose={() => setSheet(null)} />}
      {prompt && <PromptSheet key={prompt.variable.name} prompt={prompt} onClose={cancelPrompt} />}
    </>
  );
}

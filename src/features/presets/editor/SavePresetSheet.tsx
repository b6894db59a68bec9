import { formatFormula, type Pool } from '@/core';
import { usePoolState } from '@/data';

import { PresetEditorSheet } from './PresetEditorSheet';

interface SavePresetSheetProps {
  /** May be empty; the formula is then typed. */
  pool: Pool;
  onClose: () => void;
  onSaved: () => void;
}

export function SavePresetSheet({ pool, ...callbacks }: SavePresetSheetProps) {
  const outcomeRules = usePoolState((state) => state.chosenRules) ?? undefined;
  const definition =
    pool.groups.length > 0 ? { formula: formatFormula(pool), outcomeRules } : { formula: '' };
  return <PresetEditorSheet preset={{ name: '', ...definition }} {...callbacks} />;
}

import { formatFormula, type Pool } from '@/core';

import { PresetEditorSheet } from './PresetEditorSheet';

interface SavePresetSheetProps {
  /** May be empty; the formula is then typed. */
  pool: Pool;
  onClose: () => void;
  onSaved: () => void;
}

export function SavePresetSheet({ pool, ...callbacks }: SavePresetSheetProps) {
  const formula = pool.groups.length > 0 ? formatFormula(pool) : '';
  return <PresetEditorSheet preset={{ name: '', formula }} {...callbacks} />;
}

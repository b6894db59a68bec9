import { formatFormula, listPromptedVariables, type Preset } from '@/core';
import { usePresetPreview } from '@/data';

import { useActiveCollection } from '../collections/useActiveCollection';

/** Returns the texts that a tile or a row shows for `preset`. */
export function usePresetCaption(preset: Preset) {
  const preview = usePresetPreview(preset);
  const promptedNames = listPromptedVariables(useActiveCollection(), [preset]).map(
    ({ name }) => name,
  );
  const stepNames = preset.steps?.map(({ name }) => name) ?? [];
  const notes = [
    promptedNames.length > 0 && `Asks for ${promptedNames.join(', ')}`,
    stepNames.length > 0 && `Then ${stepNames.join(', ')}`,
  ];
  return {
    isValid: preview.ok,
    isPrompted: promptedNames.length > 0,
    /** The formula that a tap would roll, or the reason why it cannot roll. */
    caption: preview.ok ? formatFormula(preview.request.pool) : preview.message,
    note: notes.filter(Boolean).join(' · '),
  };
}

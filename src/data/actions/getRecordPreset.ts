import {
  findPreset,
  getRecordPool,
  includesPresetDice,
  type PresetCollection,
  type RollRecord,
} from '@/core';

import type { PresetReference } from '../stores/sessionState';

/** A record keeps its name. The preset's outcomes apply while it still describes the same dice. */
export function getRecordPreset(
  record: RollRecord,
  collections: readonly PresetCollection[],
): PresetReference | null {
  const { presetId, presetName } = record;
  if (!presetId || !presetName) return null;
  const preset = findPreset(collections, presetId);
  const isApplicable = preset && includesPresetDice(getRecordPool(record), preset);
  return { id: presetId, name: presetName, outcomes: isApplicable ? preset.outcomes : undefined };
}

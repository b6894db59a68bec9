import { locatePreset } from '../presets/collectionEdits';
import type { Preset, PresetCollection, PresetStep } from '../presets/types';
import type { RollSource } from './rollSource';

/** Identifies the first roll of a preset, or with `stepIndex` one of its steps. */
export interface PresetRollId {
  presetId: string;
  stepIndex?: number;
}

export interface PresetRoll {
  collection: PresetCollection;
  preset: Preset;
  stepIndex?: number;
  /** The step at `stepIndex`, or else `preset`. */
  definition: PresetStep;
}

export function findPresetRoll(
  collections: readonly PresetCollection[],
  { presetId, stepIndex }: Partial<PresetRollId>,
): PresetRoll | null {
  const location = presetId === undefined ? null : locatePreset(collections, presetId);
  if (!location) return null;
  const { preset } = location;
  const definition = stepIndex === undefined ? preset : preset.steps?.at(stepIndex);
  return definition ? { ...location, stepIndex, definition } : null;
}

export function createPresetSource({ preset, stepIndex, definition }: PresetRoll): RollSource {
  const source = { presetId: preset.id, presetName: preset.name };
  return stepIndex === undefined ? source : { ...source, stepIndex, stepName: definition.name };
}

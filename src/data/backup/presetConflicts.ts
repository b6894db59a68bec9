import { mapPresetLists, type Preset, type PresetCollection } from '@/core';

import type { Backup } from './backupFormat';

/** Two versions of one preset id that differ in name, formula or outcomes. */
export interface PresetConflict {
  local: Preset;
  imported: Preset;
}

function serializeContent({ name, formula, outcomes = [] }: Preset): string {
  return JSON.stringify([name, formula, outcomes], ['min', 'max', 'label']);
}

export function findPresetConflicts(
  localCollections: readonly PresetCollection[],
  backup: Backup,
): PresetConflict[] {
  const importedPresets = backup.presets.flatMap(({ presets }) => presets);
  const importedPresetsById = new Map(importedPresets.map((preset) => [preset.id, preset]));
  return localCollections
    .flatMap(({ presets }) => presets)
    .flatMap((local) => {
      const imported = importedPresetsById.get(local.id);
      return imported && serializeContent(imported) !== serializeContent(local)
        ? [{ local, imported }]
        : [];
    });
}

/** Each replaced preset keeps its collection and its index. */
export function replaceConflictingPresets(
  collections: readonly PresetCollection[],
  conflicts: readonly PresetConflict[],
): readonly PresetCollection[] {
  const replacementsById = new Map(conflicts.map(({ imported }) => [imported.id, imported]));
  return mapPresetLists(collections, ({ presets }) =>
    presets.map((preset) => replacementsById.get(preset.id) ?? preset),
  );
}

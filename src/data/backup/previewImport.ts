import { appendCustomDice, EMPTY_POOL, formatFormula, type DieType } from '@/core';

import type { DataLayer } from '../createDataLayer';
import { exceedsPresetStorageLimit } from '../repositories/presetRepository';
import { exceedsRowLimit } from '../repositories/repository';
import { DEFAULT_SETTINGS, type Settings } from '../repositories/settingsRepository';
import { BackupError, type Backup } from './backupFormat';
import { mergeCollections, type CollectionAddition } from './mergeCollections';
import { mergeHistory, type HistoryMerge } from './mergeHistory';
import { findPresetConflicts, type PresetConflict } from './presetConflicts';

/** The parts of an import that replace or remove local data. */
export interface ImportOptions {
  replacesPresets?: boolean;
  replacesSettings: boolean;
  evictsOldRecords: boolean;
}

export interface ImportPreview {
  backup: Backup;
  collectionAdditions: readonly CollectionAddition[];
  addedDice: readonly DieType[];
  historyWithoutEviction: HistoryMerge;
  historyWithEviction: HistoryMerge;
  /** The imported settings that differ from the local ones. */
  settingChanges: Partial<Settings>;
  presetConflicts: readonly PresetConflict[];
  /** The local dice that differ from their copy in the file. They are always kept. */
  conflictingDice: readonly DieType[];
  /** Replaces no theme or switch that the user chose, and removes nothing. */
  defaultOptions: ImportOptions;
}

export function mergeCustomDice(localDice: readonly DieType[], backup: Backup): DieType[] {
  const localIds = new Set(localDice.map(({ id }) => id));
  const importedDice = backup.dieTypes.filter(({ id }) => !localIds.has(id));
  return appendCustomDice(localDice, importedDice);
}

function diffSettings(base: Settings, target: Settings): Partial<Settings> {
  const getComparableValue = (settings: Settings, name: keyof Settings) =>
    name === 'lastPool' ? formatFormula(settings.lastPool ?? EMPTY_POOL) : settings[name];
  const changedNames = (Object.keys(target) as (keyof Settings)[]).filter(
    (name) => getComparableValue(base, name) !== getComparableValue(target, name),
  );
  return Object.fromEntries(changedNames.map((name) => [name, target[name]]));
}

/** Ignores the settings that only record the state of the Roll screen. */
function hasDefaultPreferences(settings: Settings): boolean {
  const { theme, ...changes } = diffSettings(DEFAULT_SETTINGS, settings);
  return !theme && !Object.values(changes).some((value) => typeof value === 'boolean');
}

function findConflictingDice(localDice: readonly DieType[], backup: Backup): DieType[] {
  return localDice.filter((die) =>
    backup.dieTypes.some(({ id, sides, label }) =>
      sides === die.sides ? label !== die.label : id === die.id,
    ),
  );
}

/** Changes nothing. Throws a `BackupError` if the merged data would exceed a storage limit. */
export function previewImport({ stores, services }: DataLayer, backup: Backup): ImportPreview {
  const localCollections = stores.presets.getValue();
  const localDice = stores.customDice.getValue();
  const localRecords = stores.history.getValue();
  const localSettings = stores.settings.getValue();

  const { collections, additions } = mergeCollections(localCollections, backup, services.createId);
  if (additions.length > 0 && exceedsPresetStorageLimit(collections)) {
    throw new BackupError(
      'This file would take your saved rolls past their limit of 1.5 MB. Delete some first.',
    );
  }
  const historyMerges = [0, Infinity].map((maxEvictedCount) =>
    mergeHistory(localRecords, backup.rolls, maxEvictedCount),
  );
  if (historyMerges.some(({ records }) => exceedsRowLimit(JSON.stringify(records)))) {
    throw new BackupError('This file would take your history past its limit of 2 MB.');
  }
  return {
    backup,
    collectionAdditions: additions,
    addedDice: mergeCustomDice(localDice, backup).slice(localDice.length),
    historyWithoutEviction: historyMerges[0],
    historyWithEviction: historyMerges[1],
    settingChanges: diffSettings(localSettings, backup.settings ?? localSettings),
    presetConflicts: findPresetConflicts(localCollections, backup),
    conflictingDice: findConflictingDice(localDice, backup),
    defaultOptions: {
      replacesPresets: false,
      replacesSettings: hasDefaultPreferences(localSettings),
      evictsOldRecords: false,
    },
  };
}

/** Resolves the parts of `preview` that depend on `options`. */
export function selectImportChanges(preview: ImportPreview, options: ImportOptions) {
  const { collectionAdditions, addedDice } = preview;
  const history = options.evictsOldRecords
    ? preview.historyWithEviction
    : preview.historyWithoutEviction;
  const changesSettings =
    options.replacesSettings && Object.keys(preview.settingChanges).length > 0;
  const addsItems = collectionAdditions.length + addedDice.length + history.addedCount > 0;
  const changesPresets = Boolean(options.replacesPresets) && preview.presetConflicts.length > 0;
  const hasChanges = addsItems || changesSettings || changesPresets;
  return { history, changesSettings, changesPresets, addsItems, hasChanges };
}

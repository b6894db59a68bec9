import {
  appendCustomDice,
  EMPTY_POOL,
  formatFormula,
  MAX_VARIABLE_COUNT,
  type DieType,
  type PresetCollection,
} from '@/core';
import { listChangedFields } from '@/core/guards';

import type { DataLayer } from '../createDataLayer';
import { exceedsPresetStorageLimit } from '../repositories/presetRepository';
import { exceedsRowLimit } from '../repositories/repository';
import { DEFAULT_PREFERENCES, type Settings } from '../repositories/settingsRepository';
import { BackupError, type Backup } from './backupFormat';
import { assignLocalIds } from './collectionIds';
import { mergeCollections, type CollectionAddition, type ItemConflict } from './mergeCollections';
import { mergeHistory, type HistoryMerge } from './mergeHistory';

/** The parts of an import that replace or remove local data. */
export interface ImportOptions {
  replacesItems: boolean;
  replacesSettings: boolean;
  evictsOldRecords: boolean;
}

export interface ImportPreview {
  /** The file, with the ids that its collections have on this device. */
  backup: Backup;
  collectionAdditions: readonly CollectionAddition[];
  addedDice: readonly DieType[];
  historyWithoutEviction: HistoryMerge;
  historyWithEviction: HistoryMerge;
  /** The imported settings that differ from the local ones. */
  settingChanges: Partial<Settings>;
  itemConflicts: readonly ItemConflict[];
  /** The local dice that differ from their copy in the file. They are always kept. */
  conflictingDice: readonly DieType[];
  /** Replaces no preference that the user chose, and removes nothing. */
  defaultOptions: ImportOptions;
}

export function mergeCustomDice(localDice: readonly DieType[], backup: Backup): DieType[] {
  const localIds = new Set(localDice.map(({ id }) => id));
  const importedDice = backup.dieTypes.filter(({ id }) => !localIds.has(id));
  return appendCustomDice(localDice, importedDice);
}

/** Throws a `BackupError` if merged `collections` exceed a limit. */
export function validateCollectionLimits(collections: readonly PresetCollection[]): void {
  if (exceedsPresetStorageLimit(collections)) {
    throw new BackupError(
      'This file would take your saved rolls past their limit of 1.5 MB. Delete some first.',
    );
  }
  const fullCollection = collections.find(
    ({ variables = [] }) => variables.length > MAX_VARIABLE_COUNT,
  );
  if (fullCollection) {
    throw new BackupError(
      `This file would take “${fullCollection.name}” past its limit of ${MAX_VARIABLE_COUNT} stats.`,
    );
  }
}

function diffSettings(base: Settings, target: Settings): Partial<Settings> {
  const [comparableBase, comparableTarget] = [base, target].map((settings) => ({
    ...settings,
    lastPool: formatFormula(settings.lastPool ?? EMPTY_POOL),
  }));
  const changedNames = listChangedFields(comparableBase, comparableTarget);
  return Object.fromEntries(changedNames.map((name) => [name, target[name]]));
}

function findConflictingDice(localDice: readonly DieType[], backup: Backup): DieType[] {
  return localDice.filter((die) =>
    backup.dieTypes.some(({ id, sides, label }) =>
      sides === die.sides ? label !== die.label : id === die.id,
    ),
  );
}

function convertToLocalIds({ stores, services }: DataLayer, file: Backup): Backup {
  const presets = assignLocalIds(stores.presets.getValue(), file, services.createId);
  const activeIndex = file.presets.findIndex(({ id }) => id === file.settings?.activeCollectionId);
  const activeFields = activeIndex >= 0 && { activeCollectionId: presets[activeIndex].id };
  return { ...file, presets, settings: file.settings && { ...file.settings, ...activeFields } };
}

/** Changes nothing. Throws a `BackupError` if the merged data would exceed a limit. */
export function previewImport(dataLayer: DataLayer, file: Backup): ImportPreview {
  const { stores } = dataLayer;
  const backup = convertToLocalIds(dataLayer, file);
  const localDice = stores.customDice.getValue();
  const localSettings = stores.settings.getValue();

  const { collections, additions, conflicts } = mergeCollections(
    stores.presets.getValue(),
    backup.presets,
  );
  if (additions.length > 0) validateCollectionLimits(collections);
  const historyMerges = [0, Infinity].map((maxEvictedCount) =>
    mergeHistory(stores.history.getValue(), backup.rolls, maxEvictedCount),
  );
  if (historyMerges.some(({ records }) => exceedsRowLimit(JSON.stringify(records)))) {
    throw new BackupError('This file would take your history past its limit of 2 MB.');
  }
  const chosenPreferences = listChangedFields(localSettings, {
    ...localSettings,
    ...DEFAULT_PREFERENCES,
  });
  return {
    backup,
    collectionAdditions: additions,
    addedDice: mergeCustomDice(localDice, backup).slice(localDice.length),
    historyWithoutEviction: historyMerges[0],
    historyWithEviction: historyMerges[1],
    settingChanges: diffSettings(localSettings, backup.settings ?? localSettings),
    itemConflicts: conflicts,
    conflictingDice: findConflictingDice(localDice, backup),
    defaultOptions: {
      replacesItems: false,
      replacesSettings: chosenPreferences.length === 0,
      evictsOldRecords: false,
    },
  };
}

/** Resolves the parts of `preview` that depend on `options`. */
export function selectImportChanges(preview: ImportPreview, options: ImportOptions) {
  const { collectionAdditions, addedDice, itemConflicts } = preview;
  const history = options.evictsOldRecords
    ? preview.historyWithEviction
    : preview.historyWithoutEviction;
  const changesSettings =
    options.replacesSettings && Object.keys(preview.settingChanges).length > 0;
  const addsItems = collectionAdditions.length + addedDice.length + history.addedCount > 0;
  const replacements = new Set(
    options.replacesItems ? itemConflicts.map(({ imported }) => imported) : [],
  );
  const hasChanges = addsItems || changesSettings || replacements.size > 0;
  return { history, changesSettings, replacements, addsItems, hasChanges };
}

import {
  formatCount,
  formatDieName,
  formatFormula,
  formatList,
  formatPresetForm,
  MAX_HISTORY_LENGTH,
} from '@/core';
import type { Settings, SwitchName } from '@/data';
import {
  selectImportChanges,
  type Backup,
  type ImportOptions,
  type ImportPreview,
} from '@/data/backup';

const MAX_LISTED_NAME_COUNT = 6;
const MAX_PREVIEWED_PRESET_COUNT = 4;

const SWITCH_LABELS: Record<SwitchName, string> = {
  animation: 'Animation',
  dice3d: '3D dice',
  sound: 'Sound',
  haptics: 'Haptics',
  showOdds: 'Show odds',
  keepScreenOn: 'Keep screen on',
  telemetry: 'Reporting',
};

export interface AdditionDescription {
  category: 'presets' | 'dice' | 'history';
  label: string;
  caption: string;
}

/** The text of the import preview. A null caption hides its switch. */
interface ImportDescription {
  summary: string;
  additions: AdditionDescription[];
  conflictCaption: string | null;
  settingsCaption: string | null;
  evictionCaption: string | null;
  notes: string[];
  hasChanges: boolean;
}

function quoteName(name: string): string {
  return `“${name}”`;
}

function describeContents({ exportedAt, presets, dieTypes, rolls, settings }: Backup): string {
  const presetCount = presets.reduce((sum, collection) => sum + collection.presets.length, 0);
  const contents = [
    `${formatCount(presetCount, 'saved roll')} in ${formatCount(presets.length, 'bag')}`,
  ];
  if (dieTypes.length > 0) contents.push(formatCount(dieTypes.length, 'custom die', 'custom dice'));
  if (rolls.length > 0) contents.push(formatCount(rolls.length, 'past roll'));
  if (settings) contents.push('settings');
  const date = new Date(exportedAt).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
  return `Exported ${date}, with ${formatList(contents)}.`;
}

function describeAdditions(
  { collectionAdditions, addedDice }: ImportPreview,
  addedRecordCount: number,
): AdditionDescription[] {
  const additions = collectionAdditions.map(
    ({ name, isNewCollection, presetNames }): AdditionDescription => {
      const countText = isNewCollection
        ? `New bag, ${formatCount(presetNames.length, 'saved roll')}`
        : `${formatCount(presetNames.length, 'more saved roll')} in your bag`;
      const nameList = formatList(presetNames.map(quoteName), MAX_PREVIEWED_PRESET_COUNT);
      const caption = presetNames.length > 0 ? `${countText}: ${nameList}` : 'New bag, empty';
      return { category: 'presets', label: name, caption };
    },
  );
  if (addedDice.length > 0) {
    additions.push({
      category: 'dice',
      label: formatCount(addedDice.length, 'custom die', 'custom dice'),
      caption: formatList(addedDice.map(formatDieName), MAX_LISTED_NAME_COUNT),
    });
  }
  if (addedRecordCount > 0) {
    additions.push({
      category: 'history',
      label: formatCount(addedRecordCount, 'past roll'),
      caption: 'In History, by date',
    });
  }
  return additions;
}

function describeConflicts({ presetConflicts }: ImportPreview): string | null {
  const descriptions = presetConflicts.map(({ local, imported }) => {
    const changes: string[] = [];
    if (local.name !== imported.name) changes.push(`renamed ${quoteName(imported.name)}`);
    if (local.formula !== imported.formula)
      changes.push(`${local.formula} becomes ${imported.formula}`);
    const [localTable, importedTable] = [local, imported].map(
      (preset) => formatPresetForm(preset).outcomes,
    );
    if (localTable !== importedTable) changes.push('different outcomes');
    return `${quoteName(local.name)} (${changes.join('; ')})`;
  });
  return descriptions.length > 0
    ? `Replaces ${formatList(descriptions, MAX_PREVIEWED_PRESET_COUNT)}.`
    : null;
}

function describeSettingChanges(changes: Partial<Settings>): string | null {
  const { theme, lastPool, panelView, activeCollectionId } = changes;
  const parts: string[] = [];
  if (theme) parts.push(`Theme: ${theme}`);
  for (const name of Object.keys(SWITCH_LABELS) as SwitchName[]) {
    if (name in changes) parts.push(`${SWITCH_LABELS[name]}: ${changes[name] ? 'on' : 'off'}`);
  }
  if (lastPool !== undefined) {
    parts.push(`Pool: ${lastPool?.groups.length ? formatFormula(lastPool) : 'empty'}`);
  }
  if (panelView) parts.push(`Roll tab: ${panelView === 'dice' ? 'Dice' : 'Saved'}`);
  if (activeCollectionId !== undefined) parts.push('Which bag is open');
  return parts.join(' · ') || null;
}

export function describeImport(preview: ImportPreview, options: ImportOptions): ImportDescription {
  const { history, addsItems, hasChanges } = selectImportChanges(preview, options);
  const { presetConflicts, conflictingDice } = preview;
  const { evictedCount } = preview.historyWithEviction;
  const hasConflicts = presetConflicts.length + conflictingDice.length > 0;
  const keptNames = [
    ...(options.replacesPresets ? [] : presetConflicts.map(({ local }) => quoteName(local.name))),
    ...conflictingDice.map(formatDieName),
  ];
  const settingsCaption = describeSettingChanges(preview.settingChanges);

  const notes: string[] = [];
  if (!addsItems && !hasConflicts && history.omittedCount === 0) {
    notes.push(`You already have everything ${settingsCaption ? 'else ' : ''}in this file.`);
  }
  if (history.omittedCount > 0) {
    const omittedRolls = formatCount(history.omittedCount, 'past roll');
    notes.push(
      `Leaves out ${omittedRolls} from the file, because History holds ${MAX_HISTORY_LENGTH} at most.`,
    );
  }
  if (keptNames.length > 0) {
    notes.push(`Keeps your version of ${formatList(keptNames, MAX_LISTED_NAME_COUNT)}.`);
  }
  return {
    summary: describeContents(preview.backup),
    additions: describeAdditions(preview, history.addedCount),
    conflictCaption: describeConflicts(preview),
    settingsCaption,
    evictionCaption:
      evictedCount > 0
        ? `Deletes your ${formatCount(evictedCount, 'oldest roll')} to fit newer ones from the file.`
        : null,
    notes,
    hasChanges,
  };
}

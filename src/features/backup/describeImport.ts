import { formatCount, formatDieName, formatFormula, MAX_HISTORY_LENGTH } from '@/core';
import type { Settings, SwitchName } from '@/data';
import {
  formatList,
  selectImportChanges,
  type Backup,
  type ImportOptions,
  type ImportPreview,
} from '@/data/backup';

const MAX_LISTED_NAME_COUNT = 6;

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
  settingsCaption: string | null;
  evictionCaption: string | null;
  notes: string[];
  hasChanges: boolean;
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
    ({ name, isNewCollection, presetCount }): AdditionDescription => ({
      category: 'presets',
      label: name,
      caption: isNewCollection
        ? `New bag, ${presetCount > 0 ? formatCount(presetCount, 'saved roll') : 'empty'}`
        : `${formatCount(presetCount, 'more saved roll')} in your bag`,
    }),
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
  const {
    conflictNames,
    historyWithEviction: { evictedCount },
  } = preview;
  const settingsCaption = describeSettingChanges(preview.settingChanges);

  const notes: string[] = [];
  if (!addsItems && history.omittedCount === 0) {
    notes.push(`You already have everything ${settingsCaption ? 'else ' : ''}in this file.`);
  }
  if (history.omittedCount > 0) {
    const omittedRolls = formatCount(history.omittedCount, 'past roll');
    notes.push(
      `Leaves out ${omittedRolls} from the file, because History holds ${MAX_HISTORY_LENGTH} at most.`,
    );
  }
  if (conflictNames.length > 0) {
    notes.push(`Keeps your version of ${formatList(conflictNames, MAX_LISTED_NAME_COUNT)}.`);
  }
  return {
    summary: describeContents(preview.backup),
    additions: describeAdditions(preview, history.addedCount),
    settingsCaption,
    evictionCaption:
      evictedCount > 0
        ? `Deletes your ${formatCount(evictedCount, 'oldest roll')} to fit newer ones from the file.`
        : null,
    notes,
    hasChanges,
  };
}

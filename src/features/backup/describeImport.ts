import { formatCount, formatDieName, formatFormula, formatList, MAX_HISTORY_LENGTH } from '@/core';
import type { Settings, SwitchName } from '@/data';
import {
  selectImportChanges,
  type Backup,
  type CollectionAddition,
  type ImportOptions,
  type ImportPreview,
  type ItemConflict,
  type ItemFieldName,
} from '@/data/backup';

const MAX_LISTED_NAME_COUNT = 6;
const MAX_PREVIEWED_ITEM_COUNT = 4;

const SWITCH_LABELS: Record<SwitchName, string> = {
  animation: 'Animation',
  dice3d: '3D dice',
  sound: 'Sound',
  haptics: 'Haptics',
  showOdds: 'Show odds',
  keepScreenOn: 'Keep screen on',
  telemetry: 'Reporting',
};

/** The settings that the preview names without their value. */
const STATE_LABELS: Record<
  Exclude<keyof Settings, SwitchName | 'theme' | 'lastPool' | 'panelView'>,
  string
> = {
  diceSetId: 'Dice set',
  lastPresetId: "The pool's name and outcomes",
  lastStepIndex: "The pool's name and outcomes",
  lastOutcomeRules: "The pool's name and outcomes",
  activeCollectionId: 'Which bag is open',
  activeBonusIds: 'Which bonuses are on',
  recentTargets: 'Recent targets',
  seenHintIds: "Which tips you've seen",
};

const FIELD_LABELS: Record<ItemFieldName, string> = {
  id: 'identity',
  name: 'name',
  formula: 'formula',
  value: 'value',
  outcomes: 'outcomes',
  outcomeRules: 'result rules',
  steps: 'next rolls',
  color: 'colour',
  scope: 'rolls to apply to',
  isPersistent: 'duration',
  isPrompted: '“Ask when rolled”',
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

function describeCollectionAddition(addition: CollectionAddition): AdditionDescription {
  const { name, isNewCollection, presets, variables, bonuses } = addition;
  const lists = [
    { items: presets, singular: 'saved roll', plural: 'saved rolls' },
    { items: variables, singular: 'stat', plural: 'stats' },
    { items: bonuses, singular: 'bonus', plural: 'bonuses' },
  ];
  const contents = lists
    .filter(({ items }) => items.length > 0)
    .map(({ items, singular, plural }) => {
      const names = items.map((item) => quoteName(item.name));
      return `${formatCount(items.length, singular, plural)}: ${formatList(names, MAX_PREVIEWED_ITEM_COUNT)}`;
    });
  const caption = `${isNewCollection ? 'New bag' : 'Into your bag'}, ${contents.join('\n') || 'empty'}`;
  return { category: 'presets', label: name, caption };
}

function describeAdditions(
  { collectionAdditions, addedDice }: ImportPreview,
  addedRecordCount: number,
): AdditionDescription[] {
  const additions = collectionAdditions.map(describeCollectionAddition);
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

function describeConflict({ local, imported, changedFields }: ItemConflict): string {
  const [localValue, importedValue] = [local, imported].map((item) =>
    'value' in item ? item.value : item.formula,
  );
  const otherLabels = changedFields
    .filter((field) => !['name', 'formula', 'value'].includes(field))
    .map((field) => FIELD_LABELS[field]);
  const changes: string[] = [];
  if (local.name !== imported.name) changes.push(`renamed ${quoteName(imported.name)}`);
  if (localValue !== importedValue) changes.push(`${localValue} becomes ${importedValue}`);
  if (otherLabels.length > 0) changes.push(`different ${formatList(otherLabels)}`);
  return `${quoteName(local.name)} (${changes.join('; ')})`;
}

function describeConflicts({ itemConflicts }: ImportPreview): string | null {
  const descriptions = itemConflicts.map(describeConflict);
  return descriptions.length > 0
    ? `Replaces ${formatList(descriptions, MAX_PREVIEWED_ITEM_COUNT)}.`
    : null;
}

function describeSettingChanges(changes: Partial<Settings>): string | null {
  const { theme, lastPool, panelView } = changes;
  const parts: string[] = [];
  if (theme) parts.push(`Theme: ${theme}`);
  for (const name of Object.keys(SWITCH_LABELS) as SwitchName[]) {
    if (name in changes) parts.push(`${SWITCH_LABELS[name]}: ${changes[name] ? 'on' : 'off'}`);
  }
  if (lastPool !== undefined) {
    parts.push(`Pool: ${lastPool?.groups.length ? formatFormula(lastPool) : 'empty'}`);
  }
  if (panelView) parts.push(`Roll tab: ${panelView === 'dice' ? 'Dice' : 'Saved'}`);
  for (const [name, label] of Object.entries(STATE_LABELS)) {
    if (name in changes) parts.push(label);
  }
  return [...new Set(parts)].join(' · ') || null;
}

export function describeImport(preview: ImportPreview, options: ImportOptions): ImportDescription {
  const { history, addsItems, hasChanges } = selectImportChanges(preview, options);
  const { itemConflicts, conflictingDice } = preview;
  const { evictedCount } = preview.historyWithEviction;
  const hasConflicts = itemConflicts.length + conflictingDice.length > 0;
  const keptNames = [
    ...(options.replacesItems ? [] : itemConflicts.map(({ local }) => quoteName(local.name))),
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
  if (preview.backup.unreadable) {
    notes.push(
      "The file also holds data that couldn't be read when it was exported. That part stays in the file.",
    );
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

/** Unlike the repositories, which omit an invalid item, an import refuses the file and names it. */
import { isIntegerInRange, type DieType, type PresetCollection, type RollRecord } from '@/core';
import {
  getUniqueKey,
  hasInvalidField,
  isSameJson,
  isObject,
  isOneOf,
  isText,
  isTimestamp,
  parseJson,
} from '@/core/guards';

import { decodeDieType } from '../repositories/dieTypeRepository';
import {
  decodeBonus,
  decodePreset,
  decodePresetCollection,
  decodeVariable,
} from '../repositories/presetRepository';
import { decodeRollRecord, OPTIONAL_RECORD_GUARDS } from '../repositories/rollRepository';
import { settingsRepository, type Settings } from '../repositories/settingsRepository';
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError, type Backup } from './backupFormat';
import type { CollectionItem } from './mergeCollections';

const MAX_QUOTED_NAME_LENGTH = 64;

function createDamageError(subject: string, fault = "can't be read"): BackupError {
  return new BackupError(`This file is damaged: ${subject} ${fault}.`);
}

/** Returns the quoted name of an item, or its one-based position if it has no usable name. */
function formatItemReference(json: unknown, index: number): string {
  const name = isObject(json) && json.name;
  return isText(name, MAX_QUOTED_NAME_LENGTH) ? `“${name}”` : `${index + 1}`;
}

interface ListSchema<Item> {
  listName: string;
  formatItemName: (reference: string) => string;
  decodeItem: (json: unknown) => Item | null;
  /** A value besides the id that no two items may share. */
  getSecondaryKey?: (item: Item) => number;
}

function parseList<Item extends { id: string } | { name: string }>(
  json: unknown,
  schema: ListSchema<Item>,
): Item[] {
  if (!Array.isArray(json)) throw createDamageError(schema.listName);
  const seenKeys = new Set<string | number>();
  return json.map((itemJson, index) => {
    const itemName = schema.formatItemName(formatItemReference(itemJson, index));
    const item = schema.decodeItem(itemJson);
    if (!item) throw createDamageError(itemName);
    for (const key of [getUniqueKey(item), schema.getSecondaryKey?.(item)]) {
      if (key === undefined) continue;
      if (seenKeys.has(key)) throw createDamageError(itemName, 'repeats an earlier one');
      seenKeys.add(key);
    }
    return item;
  });
}

const DIE_LIST_SCHEMA: ListSchema<DieType> = {
  listName: 'its custom dice',
  formatItemName: (reference) => `custom die ${reference}`,
  decodeItem: decodeDieType,
  getSecondaryKey: (die) => die.sides,
};

const RECORD_LIST_SCHEMA: ListSchema<RollRecord> = {
  listName: 'its history',
  formatItemName: (reference) => `roll ${reference} of its history`,
  decodeItem: (json) => {
    const record = decodeRollRecord(json);
    if (!record || !isObject(json)) return null;
    return hasInvalidField(json, OPTIONAL_RECORD_GUARDS) ? null : record;
  },
};

const COLLECTION_ITEM_LISTS = [
  { field: 'presets', singular: 'saved roll', plural: 'saved rolls', decodeItem: decodePreset },
  { field: 'variables', singular: 'stat', plural: 'stats', decodeItem: decodeVariable },
  { field: 'bonuses', singular: 'bonus', plural: 'bonuses', decodeItem: decodeBonus },
];

const COLLECTION_LIST_SCHEMA: ListSchema<PresetCollection> = {
  listName: 'its saved rolls',
  formatItemName: (reference) => `bag ${reference}`,
  decodeItem: (json) => {
    if (!isObject(json)) return null;
    const collection = decodePresetCollection({ id: json.id, name: json.name, presets: [] });
    if (!collection) return null;
    for (const { field, singular, plural, decodeItem } of COLLECTION_ITEM_LISTS) {
      if (field !== 'presets' && (json[field] ?? null) === null) continue;
      parseList<CollectionItem>(json[field], {
        listName: `the ${plural} in “${collection.name}”`,
        formatItemName: (reference) => `${singular} ${reference} in “${collection.name}”`,
        decodeItem,
      });
    }
    return decodePresetCollection(json);
  },
};

/** An absent setting takes its default. */
function parseSettings(json: unknown): Settings | null {
  if (json === null) return null;
  const settings = settingsRepository.decode(json);
  if (!settings || !isObject(json)) throw createDamageError('its settings');
  const { lastPool, ...scalarSettings } = settings;
  if (json.lastPool && !lastPool) throw createDamageError('its dice pool');
  for (const [name, value] of Object.entries(scalarSettings)) {
    if (name in json && !isSameJson(json[name], value))
      throw createDamageError(`the setting “${name}”`);
  }
  return settings;
}

/** Validates the whole of `fileText`. Throws a `BackupError` for its first fault. */
export function parseBackup(fileText: string): Backup {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') throw new BackupError('This file is empty.');
  const json = parseJson(text);
  if (json === undefined && text.startsWith('{')) {
    throw new BackupError('This file is incomplete or damaged. Copy or export it again.');
  }
  if (!isObject(json) || json.format !== BACKUP_FORMAT) {
    throw new BackupError("This isn't a Tumblewick file. Choose one that Tumblewick exported.");
  }

  const { version, kind, exportedAt } = json;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new BackupError('This file is from a newer version of Tumblewick. Update the app first.');
  }
  if (!isIntegerInRange(version, 1, BACKUP_VERSION)) throw createDamageError('its version number');
  if (!isOneOf(kind, ['full', 'collection'])) throw createDamageError('its kind');
  if (!isTimestamp(exportedAt)) throw createDamageError('its export date');
  return {
    kind,
    exportedAt,
    settings: parseSettings(json.settings),
    dieTypes: parseList(json.dieTypes, DIE_LIST_SCHEMA),
    presets: parseList(json.presets, COLLECTION_LIST_SCHEMA),
    rolls: parseList(json.rolls, RECORD_LIST_SCHEMA),
    ...(isObject(json.unreadable) && { unreadable: json.unreadable }),
  };
}

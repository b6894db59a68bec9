import {
  findNameError,
  findOutcomeError,
  findOutcomeTableError,
  MAX_PRESET_BYTE_COUNT,
  parseNotation,
  type OutcomeRange,
  type Preset,
  type PresetCollection,
} from '@/core';

import { decodeEveryItem, decodeItems, isId, isObject } from './guards';
import { countUtf8Bytes, type Repository } from './repository';

const DEFAULT_COLLECTIONS: readonly PresetCollection[] = [
  { id: 'default', name: 'My rolls', presets: [] },
];

function isName(value: unknown): value is string {
  return typeof value === 'string' && findNameError(value) === null;
}

function isBound(value: unknown): value is number | null {
  return value === null || typeof value === 'number';
}

function decodeOutcome(json: unknown): OutcomeRange | null {
  if (!isObject(json)) return null;
  const { min, max, label } = json;
  if (!isBound(min) || !isBound(max) || typeof label !== 'string') return null;
  const outcome = { min, max, label };
  return findOutcomeError(outcome) ? null : outcome;
}

/** A preset is valid only as a whole, with all of its outcomes. */
export function decodePreset(json: unknown): Preset | null {
  if (!isObject(json)) return null;
  const { id, name, formula } = json;
  if (!isId(id) || !isName(name)) return null;
  if (typeof formula !== 'string' || !parseNotation(formula).ok) return null;
  const outcomes = decodeEveryItem(json.outcomes ?? [], decodeOutcome);
  if (!outcomes || findOutcomeTableError(outcomes)) return null;
  return { id, name, formula, ...(outcomes.length > 0 && { outcomes }) };
}

/** Omits invalid presets. */
export function decodePresetCollection(json: unknown): PresetCollection | null {
  if (!isObject(json) || !isId(json.id) || !isName(json.name)) return null;
  const presets = decodeItems(json.presets, decodePreset);
  return presets && { id: json.id, name: json.name, presets };
}

/** True when the stored JSON of `collections` is larger than 1.5 MB in UTF-8. */
export function exceedsPresetStorageLimit(collections: readonly PresetCollection[]): boolean {
  return countUtf8Bytes(JSON.stringify(collections)) > MAX_PRESET_BYTE_COUNT;
}

/** The value always holds at least one collection. */
export const presetRepository: Repository<readonly PresetCollection[]> = {
  key: 'presets',
  displayName: 'saved rolls',
  defaultValue: DEFAULT_COLLECTIONS,
  decode: (json) => {
    const collections = decodeItems(json, decodePresetCollection);
    return collections?.length === 0 ? DEFAULT_COLLECTIONS : collections;
  },
};

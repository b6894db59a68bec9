import { parseNotation, type Preset, type PresetCollection } from '@/core';

import { decodeItems, isId, isObject, isText } from './guards';
import type { Repository } from './repository';

export function decodePreset(json: unknown): Preset | null {
  if (!isObject(json)) return null;
  const { id, name, formula } = json;
  if (!isId(id) || !isText(name, 32) || typeof formula !== 'string') return null;
  return parseNotation(formula).ok ? { id, name, formula } : null;
}

export function decodePresetCollection(json: unknown): PresetCollection | null {
  if (!isObject(json) || !isId(json.id) || !isText(json.name, 32)) return null;
  const presets = decodeItems(json.presets, decodePreset);
  return presets && { id: json.id, name: json.name, presets };
}

export const presetRepository: Repository<readonly PresetCollection[]> = {
  key: 'presets',
  displayName: 'saved rolls',
  defaultValue: [{ id: 'default', name: 'My rolls', presets: [] }],
  decode: (json) => decodeItems(json, decodePresetCollection),
};

import type { Pool } from '@/core';

import { decodePool } from './decodePool';
import { isId, isObject, isOneOf } from './guards';
import type { Repository } from './repository';

const DEFAULT_SWITCHES = {
  animation: true,
  sound: true,
  haptics: true,
  telemetry: true,
  dice3d: true,
  showOdds: true,
  keepScreenOn: false,
};

export type SwitchName = keyof typeof DEFAULT_SWITCHES;

export interface Settings extends Record<SwitchName, boolean> {
  theme: 'light' | 'dark' | 'system';
  lastPool: Pool | null;
  /** The selected side of the control panel's Dice | Saved switch. */
  panelView: 'dice' | 'presets';
  /** Null, or an id that no longer exists, selects the first collection. */
  activeCollectionId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  ...DEFAULT_SWITCHES,
  lastPool: null,
  panelView: 'dice',
  activeCollectionId: null,
};

function decodeSettings(json: unknown): Settings | null {
  if (!isObject(json)) return null;
  const settings = { ...DEFAULT_SETTINGS, lastPool: decodePool(json.lastPool) };
  if (isOneOf(json.theme, ['light', 'dark'])) settings.theme = json.theme;
  if (json.panelView === 'presets') settings.panelView = json.panelView;
  if (isId(json.activeCollectionId)) settings.activeCollectionId = json.activeCollectionId;
  for (const name of Object.keys(DEFAULT_SWITCHES) as SwitchName[]) {
    const value = json[name];
    if (typeof value === 'boolean') settings[name] = value;
  }
  return settings;
}

export const settingsRepository: Repository<Settings> = {
  key: 'settings',
  displayName: 'settings',
  defaultValue: DEFAULT_SETTINGS,
  decode: decodeSettings,
};

import { isIntegerInRange, MAX_TOTAL, type ConstantTarget, type Pool } from '@/core';
import { isId, isObject, isOneOf } from '@/core/guards';

import { decodePool } from './decodePool';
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
  /** The preset that `lastPool` was loaded from. */
  lastPresetId: string | null;
  /** The step of that preset; null for its first roll. */
  lastStepIndex: number | null;
  /** The outcome rules chosen for `lastPool`, in place of its preset's. */
  lastOutcomeRules: string | null;
  /** The selected side of the control panel's Dice | Saved switch. */
  panelView: 'dice' | 'presets';
  /** Null, or an id that no longer exists, selects the first collection. */
  activeCollectionId: string | null;
  /** The bonuses that are switched on, in any collection. */
  activeBonusIds: readonly string[];
  /** Null, or an unknown id, selects the default dice set. */
  diceSetId: string | null;
  /** Newest first. */
  recentTargets: readonly ConstantTarget[];
  /** The one-time hints that have been shown. */
  seenHintIds: readonly string[];
}

/** What the Settings screen edits. The other settings record the state of the Roll screen. */
export const DEFAULT_PREFERENCES = {
  theme: 'system',
  ...DEFAULT_SWITCHES,
  diceSetId: null,
} satisfies Partial<Settings>;

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PREFERENCES,
  lastPool: null,
  lastPresetId: null,
  lastStepIndex: null,
  lastOutcomeRules: null,
  panelView: 'dice',
  activeCollectionId: null,
  activeBonusIds: [],
  recentTargets: [],
  seenHintIds: [],
};

function isConstantTarget(json: unknown): json is ConstantTarget {
  return (
    isObject(json) &&
    isIntegerInRange(json.value, -MAX_TOTAL, MAX_TOTAL) &&
    isOneOf(json.comparison, ['>=', '<='])
  );
}

function decodeSettings(json: unknown): Settings | null {
  if (!isObject(json)) return null;
  const settings = { ...DEFAULT_SETTINGS, lastPool: decodePool(json.lastPool) };
  if (isOneOf(json.theme, ['light', 'dark'])) settings.theme = json.theme;
  if (json.panelView === 'presets') settings.panelView = json.panelView;
  if (isIntegerInRange(json.lastStepIndex, 0, Infinity))
    settings.lastStepIndex = json.lastStepIndex;
  if (typeof json.lastOutcomeRules === 'string') settings.lastOutcomeRules = json.lastOutcomeRules;
  if (Array.isArray(json.recentTargets)) {
    settings.recentTargets = json.recentTargets.filter(isConstantTarget);
  }
  for (const name of ['lastPresetId', 'activeCollectionId', 'diceSetId'] as const) {
    const value = json[name];
    if (isId(value)) settings[name] = value;
  }
  for (const name of ['activeBonusIds', 'seenHintIds'] as const) {
    const value = json[name];
    if (Array.isArray(value)) settings[name] = value.filter(isId);
  }
  for (const name of Object.keys(DEFAULT_SWITCHES) as SwitchName[]) {
    const value = json[name];
    if (typeof value === 'boolean') settings[name] = value;
  }
  return settings;
}

export const settingsRepository: Repository<Settings> = {
  key: 'settings',
  displayName: 'settings',
  createDefaultValue: () => DEFAULT_SETTINGS,
  decode: decodeSettings,
};

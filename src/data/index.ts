export * from './createDataLayer';
export * from './hooks';
export * from './rollHooks';
export type { Settings, SwitchName } from './repositories/settingsRepository';
export type {
  PendingPrompt,
  PoolState,
  PresetRollOptions,
  StageRoll,
  StageState,
  ToastAction,
} from './stores/sessionState';
